import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';
import { RestoreScreen } from './RestoreScreen';

/**
 * @typedef {object} Params
 * @property {{pickId: string}} Restore
 * @property {undefined} RecentlyDeleted
 */

export const routes = {
  pages: { Restore: () => RestoreScreen, RecentlyDeleted: () => RecentlyDeletedScreen },
  forms: {},
};
