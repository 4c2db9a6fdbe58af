import { CompareScreen } from './compare/CompareScreen';
import { FlightsScreen } from './list/FlightsScreen';
import { NewLineupScreen } from './picker/NewLineupScreen';
import { PlanScreen } from './plan/PlanScreen';

/**
 * @typedef {object} Params
 * @property {{segment?: import('../../redux/records/kinds/flights').Flight['kind']} | undefined} Flights
 * @property {{id: string}} Compare
 * @property {{kind: 'planned' | 'comparative'}} NewLineup
 * @property {{id: string, theme?: import('../../redux/whisky/flights').ThemeId}} Plan
 */

export const routes = {
  pages: { Flights: () => FlightsScreen, Plan: () => PlanScreen, Compare: () => CompareScreen },
  forms: { NewLineup: () => NewLineupScreen },
};
