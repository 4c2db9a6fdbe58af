import { CompareScreen } from './CompareScreen';
import { FlightsScreen } from './FlightsScreen';
import { NewLineupScreen } from './NewLineupScreen';
import { PlanScreen } from './PlanScreen';

/**
 * @typedef {object} Params
 * @property {{segment?: import('../../redux/flights/kind').Flight['kind']} | undefined} Flights
 * @property {{id: string}} Compare
 * @property {{kind: 'planned' | 'comparative'}} NewLineup
 * @property {{id: string, theme?: import('../../redux/planner/themes').ThemeId}} Plan
 */

export const routes = {
  pages: { Flights: () => FlightsScreen, Plan: () => PlanScreen, Compare: () => CompareScreen },
  forms: { NewLineup: () => NewLineupScreen },
};
