import { ChooseBottleScreen } from './form/ChooseBottleScreen';
import { TastingFormScreen } from './form/TastingFormScreen';
import { TastingScreen } from './list/TastingDetail';
import { TastingListScreen } from './list/TastingListScreen';
import { TastingsScreen } from './list/TastingsScreen';

/**
 * @typedef {object} Params
 * @property {undefined} Tastings
 * @property {{id: string}} Tasting
 * @property {{title: string, bottleIds: string[]}} TastingList
 * @property {undefined} ChooseBottle
 * @property {import('../../redux/features/tastings/form').NoteLinks} TastingForm
 */

export const routes = {
  pages: {
    Tastings: () => TastingsScreen,
    Tasting: () => TastingScreen,
    TastingList: () => TastingListScreen,
  },
  forms: { ChooseBottle: () => ChooseBottleScreen, TastingForm: () => TastingFormScreen },
};
