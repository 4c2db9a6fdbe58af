import { fieldsOf, groupOf } from '../../records/base/stamps.js';
import { batchActions, kindOf, recordsJoined } from '../../records/journal/journal.js';
import { visibleJournal } from '../../records/journal/visible.js';
import { bottles, STOCK_GROUPS } from '../../records/kinds/bottles.js';
import { LABEL_FACTS } from '../../whisky/label.js';

/** @import { Journal } from '../../records/journal/journal.js' */
/** @import { Bottle } from '../../records/kinds/bottles.js' */

/** What a dram can tell about its whisky that another record of it may lack. */
const DETAILS = /** @type {const} */ ([...LABEL_FACTS, 'photoName']);

/**
 * Makes a tried dram one with another record of the same whisky, which keeps its name and details
 * and gains those that it lacks.
 * @type {(dram: Bottle, kept: Bottle) => import('@reduxjs/toolkit').UnknownAction}
 */
export function dramJoined(dram, kept) {
  const kind = kindOf('bottles');
  // The stock is not written, since that would outrank a level that another device has set.
  const fields = Object.fromEntries(
    Object.entries(fieldsOf(kind, kept)).filter(
      ([path]) => path !== 'joinedTo' && !STOCK_GROUPS.includes(groupOf(kind, path)),
    ),
  );
  const gains = {
    ...Object.fromEntries(DETAILS.map((field) => [field, kept[field] ?? dram[field]])),
    favorite: kept.favorite || dram.favorite,
    notes: [...new Set([kept.notes, dram.notes])].filter(Boolean).join('\n\n'),
  };
  return batchActions(
    // Written to the kept record itself, they stay if another device deletes the dram.
    bottles.edited(kept.id, gains),
    recordsJoined(bottles, [dram.id, kept.id], { ...fields, ...gains }),
  );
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
