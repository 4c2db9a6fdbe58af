import { isUnset } from '../../records/base/stamps.js';
import { recordsJoined } from '../../records/journal/journal.js';
import { visibleJournal } from '../../records/journal/visible.js';
import { bottles, WHISKY_FIELDS } from '../../records/kinds/bottles.js';

/** @import { Journal } from '../../records/journal/journal.js' */
/** @import { Bottle } from '../../records/kinds/bottles.js' */

/**
 * Makes a tried dram one with another record of the same whisky, which keeps its name and details
 * and gains those that it lacks. They are written to it, so they stay if another device deletes the dram.
 * @type {(dram: Bottle, kept: Bottle) => import('@reduxjs/toolkit').UnknownAction}
 */
export function dramJoined(dram, kept) {
  const lacking = WHISKY_FIELDS.filter((field) => isUnset(kept[field]));
  return recordsJoined(bottles, [dram.id, kept.id], {
    ...Object.fromEntries(lacking.map((field) => [field, dram[field]])),
    notes: [...new Set([kept.notes, dram.notes])].filter(Boolean).join('\n\n'),
  });
}

/**
 * What a dram can be joined with: other drams, then bottles. Two glasses of one flight are two whiskies.
 * @type {(journal: Journal, dram: Bottle) => Bottle[]}
 */
export function joinableWith(journal, { id }) {
  const shown = visibleJournal(journal);
  const together = shown.flights.filter(({ bottleIds }) => bottleIds.includes(id));
  const apart = new Set([id, ...together.flatMap(({ bottleIds }) => bottleIds)]);
  return shown.bottles
    .filter((other) => !apart.has(other.id))
    .sort((a, b) => Number(a.owned) - Number(b.owned));
}
