/**
 * @typedef {object} Params
 * @property {import('../../../redux/features/blind/thunks').Origin | undefined} BlindSetUp
 * @property {{id: string}} BlindRound
 * @property {{id: string}} BlindKey
 * @property {{id: string, personId: string | null}} BlindTurn The owner has no `personId`.
 * @property {{id: string, glass: number, personId?: string | null}} BlindGuess
 * @property {undefined} PastRounds
 */

/** @type {import('../../../navigation/routes').FeatureRoutes<Params>} */
export const routes = {
  pages: ['BlindSetUp', 'BlindRound', 'PastRounds'],
  forms: ['BlindKey', 'BlindTurn', 'BlindGuess'],
};
