import { findRecord } from '../../common/collections.js';
import { fieldsOf } from '../../records/base/stamps.js';
import { kindOf, recordsJoined } from '../../records/journal/journal.js';
import { liveJournal, visibleJournal } from '../../records/journal/visible.js';
import { bottles } from '../../records/kinds/bottles.js';

/** @import { Journal } from '../../records/journal/journal.js' */
/** @import { Bottle } from '../../records/kinds/bottles.js' */

/** What a dram can tell about its whisky that another record of it may lack. */
const DETAILS = /** @type {const} */ ([
  'distillery',
  'style',
  'batch',
  'region',
  'caskType',
  'ageYears',
  'abv',
  'peatLevel',
  'bottler',
  'vintage',
  'photoName',
]);

/**
 * Makes a tried dram one with another record of the same whisky, which keeps its name and details
 * and gains those that it lacks.
 * @type {(journal: Journal, dram: Bottle, kept: Bottle) => import('@reduxjs/toolkit').UnknownAction}
 */
export function dramJoined(journal, dram, kept) {
  // As it is stored, so that its pours still count from its last reading.
  const stored = findRecord(liveJournal(journal).bottles, kept.id);
  const { joinedTo, ...fields } = fieldsOf(kindOf('bottles'), stored);
  return recordsJoined(bottles, [dram.id, kept.id], {
    ...fields,
    ...Object.fromEntries(DETAILS.map((field) => [field, kept[field] ?? dram[field]])),
    favorite: kept.favorite || dram.favorite,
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
