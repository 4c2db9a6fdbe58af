import { BottleScreen } from './BottleScreen';
import { BottleFormScreen } from './BottleFormScreen';
import { CellarScreen } from './CellarScreen';

/**
 * @typedef {object} Params
 * @property {undefined} Cellar
 * @property {{id: string}} Bottle
 * @property {{id: string} | undefined} BottleForm
 */

export const routes = {
  pages: { Cellar: () => CellarScreen, Bottle: () => BottleScreen },
  forms: { BottleForm: () => BottleFormScreen },
};
