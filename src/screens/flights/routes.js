import { FlightsScreen } from './FlightsScreen';
import { PlanScreen } from './PlanScreen';

/**
 * @typedef {object} Params
 * @property {undefined} Flights
 * @property {{id: string, theme?: import('../../redux/planner/themes').ThemeId}} Plan
 */

export const routes = {
  pages: { Flights: () => FlightsScreen, Plan: () => PlanScreen },
  forms: {},
};
