/** @import { FormPurpose } from '../../redux/features/cellar/formStart' */

/**
 * @typedef {object} Params
 * @property {undefined} Cellar
 * @property {{id: string}} Bottle
 * @property {{ids?: string[]} | undefined} FillInDetails
 * @property {(FormPurpose & {resumeId?: string, name?: string}) | undefined} BottleForm `resumeId` is that of an
 *   unfinished bottle, and `name` one to start with.
 */

/** @type {import('../../navigation/routes').FeatureRoutes<Params>} */
export const routes = { pages: ['Cellar', 'Bottle'], forms: ['BottleForm', 'FillInDetails'] };
