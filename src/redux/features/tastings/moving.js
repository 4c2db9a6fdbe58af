import { batchActions, KINDS, recordsOf } from '../../records/journal/journal.js';
import { selectJournal } from '../../records/journal/visible.js';
import { isSinceReading } from '../../records/kinds/bottleLevel.js';
import { linkTo } from '../../records/kinds/bottleLink.js';
import { bottlesDeleted, isBareDram } from '../../records/kinds/bottles.js';
import { pourAdded, pourDeleted } from '../../records/kinds/pours.js';
import { tastingDeleted, tastingEdited } from '../../records/kinds/tastings.js';
import { selectBottle } from '../../records/selectors/bottles.js';
import { selectRatingsByBottle } from '../../records/selectors/tastings.js';
import { dramAdded } from './drams.js';
import { couldHavePoured } from './level.js';

// What happens to the records around a tasting when it leaves its bottle, for another or for good.

/** @import { UnknownAction } from '@reduxjs/toolkit' */
/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Tasting } from '../../records/kinds/tastings.js' */
/** @import { State } from '../../store.js' */

/**
 * A tasting's dram, if the tasting is all that the journal has of it.
 * @type {(state: State, tasting: Tasting) => Bottle | undefined}
 */
export function selectDramOnlyOf(state, tasting) {
  const dram = selectBottle(state, tasting.bottleId);
  if (!dram || !isBareDram(dram)) return undefined;
  if (selectRatingsByBottle(state).get(dram.id)?.count !== 1) return undefined;
  const journal = selectJournal(state);
  const isNeeded = KINDS.filter(({ list }) => list !== 'tastings').some((kind) =>
    Object.entries(kind.links ?? {}).some(
      ([field, { to }]) =>
        to === 'bottles' &&
        recordsOf(journal, kind).some(
          (/** @type {any} */ { id, [field]: link }) =>
            id !== tasting.id && (Array.isArray(link) ? link.includes(dram.id) : link === dram.id),
        ),
    ),
  );
  return isNeeded ? undefined : dram;
}

/**
 * Deletes a tasting, and with it the dram that has nothing else. They come back together too.
 * @type {(tasting: Tasting, dram: Bottle | undefined) => UnknownAction}
 */
export const tastingRemoved = (tasting, dram) =>
  dram ? bottlesDeleted(dram.id, { withLinked: true, unasked: true }) : tastingDeleted(tasting.id);

/**
 * The tasting's pour goes back into its old bottle. It is taken from the new one only if that is
 * open, and its level has not been read since.
 * @type {(state: State, tasting: Tasting, to: Bottle | undefined) => UnknownAction[]}
 */
const pourMoved = (state, tasting, to) =>
  selectJournal(state)
    .pours.filter(({ tastingId }) => tastingId === tasting.id)
    .flatMap((pour) => [
      pourDeleted(pour.id),
      ...(to?.status === 'open' && couldHavePoured(to, pour.day) && isSinceReading(pour, to)
        ? [pourAdded({ bottleId: to.id, day: pour.day, ml: pour.ml, tastingId: tasting.id })]
        : []),
    ]);

/**
 * Moves a tasting to another bottle, or to a dram that is added for it.
 * @type {(state: State, tasting: Tasting, to: {id: string, name: string}) => UnknownAction}
 */
export function tastingMoved(state, tasting, to) {
  const bottle = selectBottle(state, to.id);
  const left = selectDramOnlyOf(state, tasting);
  return batchActions(
    ...(bottle ? [] : [dramAdded(to)]),
    tastingEdited(tasting.id, linkTo(to)),
    ...pourMoved(state, tasting, bottle),
    ...(left ? [bottlesDeleted(left.id, { unasked: true })] : []),
  );
}
