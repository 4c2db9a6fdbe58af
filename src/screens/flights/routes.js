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

/** @type {import('../../navigation/routes').FeatureRoutes<Params>} */
export const routes = {
  pages: ['Flights', 'Plan', 'Compare', 'Result', 'People', 'Person'],
  forms: ['NewLineup', 'Scores'],
};
