import { CountedBottlesScreen } from './CountedBottlesScreen';
import { CountedTastingsScreen } from './CountedTastingsScreen';
import { DashboardScreen } from './DashboardScreen';
import { YearScreen } from './YearScreen';

/** @import { BottleQuery, TastingQuery } from '../../redux/features/dashboard/lists' */

/**
 * @typedef {object} Params
 * @property {undefined} Dashboard
 * @property {{year: string}} Year
 * @property {{title: string, query: BottleQuery}} CountedBottles
 * @property {{title: string, query: TastingQuery}} CountedTastings
 */

export const routes = {
  pages: {
    Dashboard: () => DashboardScreen,
    Year: () => YearScreen,
    CountedBottles: () => CountedBottlesScreen,
    CountedTastings: () => CountedTastingsScreen,
  },
  forms: {},
};
