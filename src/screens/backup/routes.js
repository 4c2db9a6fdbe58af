/**
 * @typedef {object} Params
 * @property {{pickId: string}} Restore
 * @property {{pickId: string}} OpenedBackup The same screen over the tabs, for a file from another app.
 * @property {undefined} RecentlyDeleted
 */

/** @type {import('../../navigation/routes').FeatureRoutes<Params>} */
export const routes = { pages: ['Restore', 'RecentlyDeleted'], forms: ['OpenedBackup'] };
