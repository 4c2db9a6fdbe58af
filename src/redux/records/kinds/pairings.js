import { isLine, isNote, isWhole } from '../../common/shapes.js';
import { compareText } from '../../common/text.js';
import { defineKind } from '../base/defineKind.js';
import { BOTTLE_LINK_FIELDS, hasBottleLink, NO_BOTTLE, withLastNames } from './bottleLink.js';

/** @import { KindDefinition, Stored } from '../base/defineKind.js' */
/** @import { BottleLink } from './bottleLink.js' */

export const PAIRING_TYPES = /** @type {const} */ (['food', 'cigar', 'music']);
const PAIRING_LIMITS = { rating: { min: 1, max: 5 } };

/**
 * @typedef {Stored & BottleLink
 *   & {type: typeof PAIRING_TYPES[number], subject: string, rating: number, note: string}} Pairing
 */

export const pairings = defineKind(
  /** @type {KindDefinition<Pairing>} */ ({
    prefix: 'pairing:',
    noun: 'pairing',
    defaults: { ...NO_BOTTLE, type: 'food', subject: '', rating: 1, note: '' },
    hasShape: (pairing) =>
      hasBottleLink(pairing) &&
      PAIRING_TYPES.includes(pairing.type) &&
      isLine(pairing.subject) &&
      isWhole(pairing.rating, PAIRING_LIMITS.rating) &&
      isNote(pairing.note),
    order: (a, b) => b.rating - a.rating || compareText(b.id, a.id),
    links: { bottleId: { to: 'bottles', mayGoAlong: true } },
    groups: { bottle: BOTTLE_LINK_FIELDS },
    words: ['subject', 'note'],
    derive: withLastNames(),
  }),
);
