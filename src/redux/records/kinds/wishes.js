import { byName } from '../../common/collections.js';
import { isLineOrNull, isNote, isWhole } from '../../common/shapes.js';
import { defineKind } from '../base/defineKind.js';
import { hasLabel, isPriceOrNull } from './bottles.js';

/** @import { KindDefinition, Stored } from '../base/defineKind.js' */
/** @import { Bottle } from './bottles.js' */

const WISH_LIMITS = { priority: { min: 1, max: 3 } };

/**
 * @typedef {object} WishFields
 * @property {number | null} estPrice
 * @property {string | null} currency
 * @property {number} priority 1 is the highest.
 * @property {string} note
 * @property {string | null} sourceId The tried dram or empty bottle that it was wished from.
 */

/**
 * @typedef {Stored & WishFields
 *   & Pick<Bottle, 'name' | 'distillery' | 'region' | 'caskType' | 'abv' | 'peatLevel'>} Wish
 */

export const wishes = defineKind(
  /** @type {KindDefinition<Wish>} */ ({
    prefix: 'wish:',
    noun: 'wish',
    defaults: {
      name: '',
      distillery: null,
      region: null,
      caskType: null,
      abv: null,
      peatLevel: null,
      estPrice: null,
      currency: null,
      priority: 2,
      note: '',
      sourceId: null,
    },
    hasShape: (wish) =>
      hasLabel(wish) &&
      isPriceOrNull(wish.estPrice) &&
      isLineOrNull(wish.currency) &&
      isWhole(wish.priority, WISH_LIMITS.priority) &&
      isNote(wish.note) &&
      isLineOrNull(wish.sourceId),
    order: (a, b) => a.priority - b.priority || byName(a, b),
    links: { sourceId: { to: 'bottles' } },
    groups: { cost: ['estPrice', 'currency'] },
    words: ['note'],
  }),
);

export const { added: wishAdded, deleted: wishDeleted } = wishes;

/**
 * Whether a wish is for a sort of whisky, as the planner's are: "A Speyside whisky".
 * @param {Pick<Wish, 'name'>} wish
 */
export const isIdea = ({ name }) =>
  /^An? (?:[\w -]+ )?whiske?y(?: at [\d.]+%| from .+ casks)?$/.test(name);
