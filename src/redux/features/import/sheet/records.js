import { fold } from '../../../common/text.js';
import { linkTo } from '../../../records/kinds/bottleLink.js';
import { blankBottle, blankTasting } from '../rows/blanks.js';
import { digest } from '../rows/identity.js';

/** @import { Bottle } from '../../../records/kinds/bottles.js' */
/** @import { Entry, Impressions } from './entry.js' */
/** @import { Label } from './label.js' */

/**
 * What makes a bottle this bottling.
 * @param {string} name Its digest.
 * @param {Label} label
 */
export const bottlingDigest = (name, { abv, ageYears, distillery, bottler, vintage }) =>
  digest(`${name}|${abv}|${ageYears}|${fold(distillery)}|${fold(bottler)}|${fold(vintage)}`);

/** @type {(id: string, from: Pick<Entry, 'label' | 'stock' | 'notes'>, at: string) => Bottle} */
export const newBottle = (id, { label, stock, notes }, at) =>
  Object.assign(blankBottle(), { id, notes, createdAt: at, updatedAt: at }, stock, label);

/**
 * @param {string} id
 * @param {Bottle} bottle
 * @param {Impressions} impressions
 * @param {string} at
 */
export const newTasting = (id, bottle, impressions, at) =>
  Object.assign(blankTasting(), { id, updatedAt: at }, linkTo(bottle), impressions);

/** @type {(...paragraphs: string[]) => string} */
export const joinParagraphs = (...paragraphs) => paragraphs.filter(Boolean).join('\n\n');
