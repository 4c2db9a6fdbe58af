/**
 * @typedef {object} Params
 * @property {undefined} Tastings
 * @property {{id: string}} Tasting
 * @property {{title: string, bottleIds: string[]}} TastingList
 * @property {undefined} ChooseBottle
 * @property {import('../../redux/features/tastings/form').NoteLinks} TastingForm
 */

/** @type {import('../../navigation/routes').FeatureRoutes<Params>} */
export const routes = {
  pages: ['Tastings', 'Tasting', 'TastingList'],
  forms: ['ChooseBottle', 'TastingForm'],
};
