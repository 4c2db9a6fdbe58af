import { DilutionScreen } from './DilutionScreen';
import { MoreScreen } from './MoreScreen';

/**
 * @typedef {object} Params
 * @property {undefined} More
 * @property {undefined} Dilution
 */

export const routes = {
  pages: { More: () => MoreScreen, Dilution: () => DilutionScreen },
  forms: {},
};
