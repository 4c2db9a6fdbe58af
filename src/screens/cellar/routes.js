import { BottleScreen } from './BottleScreen';
import { BottleFormScreen } from './BottleFormScreen';
import { BottleListScreen } from './BottleListScreen';
import { CellarScreen } from './CellarScreen';

/**
 * @typedef {object} Params
 * @property {undefined} Cellar
 * @property {{id: string}} Bottle
 * @property {{title: string, ids: string[]}} BottleList
 * @property {{ids?: string[]} | undefined} FillInDetails
 * @property {{id?: string, buy?: boolean, copyOf?: string, wishId?: string} | undefined} BottleForm
 */

export const routes = {
  pages: {
    Cellar: () => CellarScreen,
    Bottle: () => BottleScreen,
    BottleList: () => BottleListScreen,
  },
  forms: { BottleForm: () => BottleFormScreen },
};
