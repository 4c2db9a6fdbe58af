import { DashboardScreen } from './DashboardScreen';

/** @typedef {{Dashboard: undefined}} Params */

export const routes = { pages: { Dashboard: () => DashboardScreen }, forms: {} };
