import { PairingFormScreen } from './PairingFormScreen';
import { PairingsScreen } from './PairingsScreen';

/**
 * @typedef {object} Params
 * @property {undefined} Pairings
 * @property {{id?: string, bottleId?: string} | undefined} PairingForm
 */

export const routes = {
  pages: { Pairings: () => PairingsScreen },
  forms: { PairingForm: () => PairingFormScreen },
};
