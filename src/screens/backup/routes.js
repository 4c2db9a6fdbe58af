import { RestoreScreen } from './RestoreScreen';

/**
 * @typedef {object} Params
 * @property {{pickId: string}} Restore
 */

export const routes = { pages: { Restore: () => RestoreScreen }, forms: {} };
