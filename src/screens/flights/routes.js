import { PeopleScreen } from './club/PeopleScreen';
import { PersonScreen } from './club/PersonScreen';
import { ResultScreen } from './club/ResultScreen';
import { ScoresScreen } from './club/ScoresScreen';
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
 * @property {{id: string}} Scores
 * @property {{id: string}} Result
 * @property {undefined} People
 * @property {{id: string}} Person
 */

export const routes = {
  pages: {
    Flights: () => FlightsScreen,
    Plan: () => PlanScreen,
    Compare: () => CompareScreen,
    Result: () => ResultScreen,
    People: () => PeopleScreen,
    Person: () => PersonScreen,
  },
  forms: { NewLineup: () => NewLineupScreen, Scores: () => ScoresScreen },
};
