import { stampAfter } from '../../common/dates.js';
import { perRecord } from '../../common/memo.js';
import { KINDS } from './journal.js';

/** @import { Stored } from '../base/defineKind.js' */
/** @import { Journal } from './journal.js' */

const latestIn = perRecord((/** @type {Stored[]} */ records) => {
  let latest = '';
  for (const { updatedAt } of records) if (updatedAt > latest) latest = updatedAt;
  return latest;
});

/**
 * The stamp for a change made `at`. It is later than any that the journal holds, whatever the
 * device's clock says, so a change always outranks those that the user had seen.
 * @param {Journal} journal
 * @param {string} at
 */
export function nextStamp(journal, at) {
  const stamps = KINDS.map(({ list }) => latestIn(journal[list]));
  return stampAfter([...stamps, journal.settings.backedUpTo ?? ''].sort().at(-1) ?? '', at);
}

/**
 * A record as an import or a restore stores it. If its stamps are older than the last backup,
 * `arrivedAfter` tells that it is not in it. Another device's tells nothing here.
 * @type {<T extends Stored>(record: T, settings: Journal['settings']) => T}
 */
export function asArrival(record, { backedUpTo }) {
  const arrivedAfter =
    backedUpTo !== null && record.updatedAt < backedUpTo ? backedUpTo : undefined;
  return record.arrivedAfter === arrivedAfter ? record : { ...record, arrivedAfter };
}
