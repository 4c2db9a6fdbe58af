import { ChooseBottleScreen } from './ChooseBottleScreen';
import { TastingFormScreen } from './TastingFormScreen';
import { TastingListScreen } from './TastingListScreen';
import { TastingScreen } from './TastingScreen';
import { TastingsScreen } from './TastingsScreen';

/**
 * @typedef {object} Params
 * @property {undefined} Tastings
 * @property {{id: string}} Tasting
 * @property {{title: string, ids: string[]}} TastingList
 * @property {undefined} ChooseBottle
 * @property {import('../../redux/tastings/form').NoteLinks} TastingForm
 */

export const routes = {
  pages: {
    Tastings: () => TastingsScreen,
    Tasting: () => TastingScreen,
    TastingList: () => TastingListScreen,
  },
  forms: { ChooseBottle: () => ChooseBottleScreen, TastingForm: () => TastingFormScreen },
};
