import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';
import { RestoreScreen } from './RestoreScreen';

/**
 * @typedef {object} Params
 * @property {{pickId: string}} Restore
 * @property {{pickId: string}} OpenedBackup The same screen over the tabs, for a file from another app.
 * @property {undefined} RecentlyDeleted
 */

export const routes = {
  pages: { Restore: () => RestoreScreen, RecentlyDeleted: () => RecentlyDeletedScreen },
  forms: { OpenedBackup: () => RestoreScreen },
};
