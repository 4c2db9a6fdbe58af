import { isLine } from '../../common/shapes.js';
import { compareText, fold } from '../../common/text.js';
import { defineKind } from '../base/defineKind.js';
import { WHEEL_AXES } from './tastings.js';

/** @import { KindDefinition, Stored } from '../base/defineKind.js' */

export const TERM_CATEGORIES = /** @type {const} */ (['nose', 'palate', 'finish', 'color']);

/**
 * A descriptor of the user's own. The bundled ones are not stored.
 * @typedef {Stored & {term: string, category: typeof TERM_CATEGORIES[number], axis: string | null}} Term
 */

export const terms = defineKind(
  /** @type {KindDefinition<Term>} */ ({
    prefix: 'term:',
    noun: 'term',
    defaults: { term: '', category: 'nose', axis: null },
    hasShape: ({ term, category, axis }) =>
      isLine(term) &&
      TERM_CATEGORIES.includes(category) &&
      (axis === null || WHEEL_AXES.includes(axis)),
    order: (a, b) => compareText(fold(a.term), fold(b.term)) || compareText(a.id, b.id),
    identity: ({ category, term }) => `${category} ${fold(term)}`,
  }),
);
