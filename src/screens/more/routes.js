import { InstallScreen } from '../install/InstallScreen';
import { DilutionScreen } from './DilutionScreen';
import { MoreScreen } from './MoreScreen';

/**
 * @typedef {object} Params
 * @property {undefined} More
 * @property {undefined} Dilution
 * @property {undefined} Install
 */

export const routes = {
  pages: { More: () => MoreScreen, Dilution: () => DilutionScreen, Install: () => InstallScreen },
  forms: {},
};
