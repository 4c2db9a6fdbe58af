import { BottleScreen } from './bottle/BottleDetail';
import { FillInDetailsScreen } from './details/FillInDetailsScreen';
import { BottleFormScreen } from './form/BottleFormScreen';
import { CellarScreen } from './list/CellarScreen';

/** @import { FormPurpose } from '../../redux/features/cellar/formStart' */

/**
 * @typedef {object} Params
 * @property {undefined} Cellar
 * @property {{id: string}} Bottle
 * @property {{ids?: string[]} | undefined} FillInDetails
 * @property {(FormPurpose & {resumeId?: string}) | undefined} BottleForm `resumeId` is that of an
 *   unfinished bottle.
 */

export const routes = {
  pages: {
    Cellar: () => CellarScreen,
    Bottle: () => BottleScreen,
  },
  forms: { BottleForm: () => BottleFormScreen, FillInDetails: () => FillInDetailsScreen },
};
