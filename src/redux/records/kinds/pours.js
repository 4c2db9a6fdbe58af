import { changeRecords, newId, removeRecords } from '../../common/collections.js';
import { isDay } from '../../common/dates.js';
import { memoizeList } from '../../common/memo.js';
import { isLine, isLineOrNull, isWithin } from '../../common/shapes.js';
import { compareText } from '../../common/text.js';
import { POUR_ML } from '../../common/volume.js';
import { defineKind } from '../base/defineKind.js';

/** @import { Day } from '../../common/dates.js' */
/** @import { KindDefinition, Stored } from '../base/defineKind.js' */

/**
 * What was taken from a bottle. It is never edited, so `updatedAt` tells whether it came after the
 * bottle's last reading.
 * @typedef {Stored & {bottleId: string, day: Day, ml: number, tastingId: string | null,
 *   flightId: string | null, personId: string | null}} PourRecord
 */

/** As much as the largest bottle holds. */
const ML_LIMITS = { min: 0, max: 30000 };

/**
 * A tasting or an evening takes from a bottle once, even if two devices each recorded it. The first
 * record stands, since a reading may have been taken between the two.
 */
const withoutRepeats = memoizeList((/** @type {PourRecord[]} */ all) => {
  /** @type {Map<string, PourRecord>} */
  const first = new Map();
  /** @param {PourRecord} pour */
  const keyOf = ({ id, bottleId, flightId, tastingId }) =>
    `${bottleId} ${flightId ?? tastingId ?? id}`;
  for (const pour of all) if (!first.has(keyOf(pour))) first.set(keyOf(pour), pour);
  return removeRecords(all, (pour) => first.get(keyOf(pour)) !== pour);
});

/** The pours as screens see them. A note's pour follows the note when its day is corrected. */
export const shownPours = memoizeList(
  /** @type {(all: PourRecord[], tastings: {id: string, date: Day | null}[]) => PourRecord[]} */
  (all, tastings) => {
    const noted = new Set(all.flatMap(({ tastingId }) => tastingId ?? []));
    const notes = noted.size > 0 ? tastings.filter(({ id }) => noted.has(id)) : [];
    const days = new Map(notes.map(({ id, date }) => [id, date]));
    const dayOf = (/** @type {PourRecord} */ pour) => days.get(pour.tastingId ?? '') ?? pour.day;
    return changeRecords(
      withoutRepeats(all),
      (pour) => dayOf(pour) !== pour.day,
      (pour) => ({ ...pour, day: dayOf(pour) }),
    );
  },
);

export const pours = defineKind(
  /** @type {KindDefinition<PourRecord>} */ ({
    prefix: 'pour:',
    noun: 'pour',
    defaults: {
      bottleId: '',
      day: '1900-01-01',
      ml: POUR_ML,
      tastingId: null,
      flightId: null,
      personId: null,
    },
    hasShape: ({ bottleId, day, ml, tastingId, flightId, personId }) =>
      isLine(bottleId) &&
      isDay(day) &&
      isWithin(ml, ML_LIMITS) &&
      isLineOrNull(tastingId) &&
      isLineOrNull(flightId) &&
      isLineOrNull(personId),
    order: (a, b) => compareText(a.updatedAt, b.updatedAt) || compareText(a.id, b.id),
    links: {
      bottleId: { to: 'bottles', isPart: () => true },
      tastingId: { to: 'tastings' },
      flightId: { to: 'flights' },
      personId: { to: 'people' },
    },
    derive: (records, { tastings }) => shownPours(records, tastings),
  }),
);

/** @param {Pick<PourRecord, 'bottleId' | 'day' | 'ml'> & Partial<Pick<PourRecord, 'tastingId' | 'flightId' | 'personId'>>} pour */
export const pourAdded = (pour) => pours.added({ id: newId(), ...pour });

export const { deleted: pourDeleted } = pours;
