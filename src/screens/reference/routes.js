import { ReferencePageScreen } from './ReferencePageScreen';
import { ReferenceScreen } from './ReferenceScreen';

/**
 * @typedef {object} Params
 * @property {undefined} Reference
 * @property {{id: string}} ReferencePage A cask family's name, or a topic's id.
 */

export const routes = {
  pages: { Reference: () => ReferenceScreen, ReferencePage: () => ReferencePageScreen },
  forms: {},
};
