import { TermFormScreen } from './TermFormScreen';
import { VocabularyScreen } from './VocabularyScreen';

/**
 * @typedef {object} Params
 * @property {undefined} Vocabulary
 * @property {{id: string} | {term: string, category: import('../../redux/features/vocabulary/bank').Category}} TermForm
 *   A term to edit, or what a new one starts with.
 */

export const routes = {
  pages: { Vocabulary: () => VocabularyScreen },
  forms: { TermForm: () => TermFormScreen },
};
