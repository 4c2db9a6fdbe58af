import { byId } from '../../../common/collections.js';
import { fold } from '../../../common/text.js';
import { isImported } from '../../../records/kinds/importedFiles.js';
import { bottlingKey, nameKey } from '../../../whisky/twins.js';
import { noteLine } from '../rows/cells.js';
import { digest, idMaker, partsOf } from '../rows/identity.js';
import { RecordIndex } from '../rows/recordIndex.js';
import { unscaledPoints } from '../values/amounts.js';
import {
  agree,
  asTasted,
  cellsInBottle,
  cellsInComment,
  formerNames,
  isMisnamed,
  rowAgrees,
  valueInLine,
} from './earlier.js';
import { mostFactsFirst } from './whiskies.js';
import { hasAllWords, hasSameWords, sharedWordsFinder } from './words.js';

/** @import { Tasting } from '../../../records/kinds/tastings.js' */
/** @import { Sheet } from '../planFile.js' */
/** @import { Entry } from './entry.js' */
/** @import { Note } from './whiskies.js' */

/** @type {(bottleId: string | null, day: string) => string} A list's row has one tasting a day. */
const listId = (bottleId, day) => `t-${digest(`${bottleId} ${day}`)}`;

/**
 * Whether its row had no day. An earlier version then gave it one.
 * @param {Tasting} tasting
 */
function hadNoDay({ id, date, bottleId }) {
  const { name, what, state } = partsOf(id);
  return (
    date === null || (what ? what === digest(`${name}|${state}`) : id === listId(bottleId, ''))
  );
}

/**
 * A log's tasting is known by its whisky and its day, and by all its words if it has no day.
 * @type {(entry: Entry, makeId: ReturnType<typeof idMaker>) => string}
 */
function logId({ name, ownDay, cells }, makeId) {
  const words = [cells.nose, cells.palate, cells.finish].map((cell) => cell?.value).join('|');
  const state = digest(`${cells.rating?.text}|${cells.place?.value ?? null}|${words}`);
  return makeId(name.digest, digest(`${name.digest}|${ownDay || state}`), state);
}

/** @type {(entry: Entry) => (number | undefined)[]} Also as it was read on no scale. */
const ratingsOf = ({ tasting, cells }) => [
  tasting?.rating,
  Math.round(unscaledPoints(cells.rating?.text ?? '')),
];

/**
 * Finds the rows' tastings in the journal. It does so at once for those whose id is there. The
 * function that it returns finds the rest, once their bottles have been found.
 * @param {Note[]} all
 * @param {Sheet} sheet
 */
export async function tastingMatcher(all, sheet) {
  const { pending, each, joins, isEdited, staysDeleted } = sheet;
  const notes = all.filter(({ entry }) => entry.tasting);
  const bottles = byId(pending.shown('bottles'));
  const index = /** @type {RecordIndex<Tasting>} */ (new RecordIndex());
  /** @type {(tasting: Tasting, field: string) => boolean} */
  const isRewritten = (tasting, field) =>
    isImported(tasting) && isEdited('tastings', tasting, field, { isImported: true });
  /** @type {(tasting: Tasting) => boolean} No row has given it one yet. */
  const lacksDay = (tasting) =>
    isImported(tasting) &&
    hadNoDay(tasting) &&
    (!tasting.stamps?.date || isRewritten(tasting, 'date'));
  const isNeeded = all.some(({ entry }) => entry.tasting || entry.guests.length > 0);
  await each(isNeeded ? pending.shown('tastings') : [], (tasting) => {
    const bottle = bottles.get(tasting.bottleId ?? '');
    const name = bottle ? bottlingKey(bottle) : nameKey(tasting.bottleNameSnapshot);
    const days = [tasting.date, lacksDay(tasting) ? '' : null];
    const { name: named, what, state } = partsOf(tasting.id);
    const madeAs = partsOf(tasting.bottleId ?? '').name;
    index.add(tasting, [tasting.id, what]);
    for (const day of days.filter((one) => one !== null)) {
      index.add(tasting, [`${name}|${day}`, `${name}|${day}|${tasting.rating}`]);
      if (state) index.add(tasting, [`${state}@${day}`, `${named}-${state}@${day}`]);
      const rated = `${day}|${tasting.rating}`;
      if (madeAs && isImported(tasting)) index.add(tasting, [rated, `${madeAs}|${rated}`]);
    }
  });

  const shareWords = sharedWordsFinder(isRewritten);
  const makeId = idMaker();
  await each(joins || index.queues.size > 0 ? all : [], (note) => {
    // Guests' rows count among the equal ones, since 0.2.0 made tastings of them too.
    const id = logId(note.entry, makeId);
    if (!note.entry.tasting) return;
    note.id = id;
    note.found = index.take([note.id], (tasting) => shareWords(note.entry, tasting) !== false);
  });
  const isSameLog = sheet.isRemembered || index.taken.size > notes.length / 2;

  /**
   * Namesakes may have equal tastings, and a row's own has kept most of its cells.
   * @type {(entry: Entry, keys: string[], fits: (tasting: Tasting) => boolean) => Tasting | undefined}
   */
  const takeClosest = (entry, keys, fits) =>
    index.take(keys, fits, (tasting) => {
      const bottle = bottles.get(tasting.bottleId ?? '');
      return cellsInComment(entry, tasting) + (bottle ? cellsInBottle(sheet, entry)(bottle) : 0);
    });
  /**
   * The tasting that was made of this very row while its name or its day was read otherwise.
   * @type {(note: Note, day: string) => Tasting | undefined}
   */
  function takeMisread({ id, entry }, day) {
    const key = `${partsOf(id ?? '').state}@${day}`;
    if (!index.find(key)) return undefined;
    const keys = [entry.name.digest, ...formerNames(entry)].map((name) => `${name}-${key}`);
    return takeClosest(entry, keys, (tasting) => {
      const bottle = bottles.get(tasting.bottleId ?? '');
      if (!bottle || !rowAgrees(entry, bottle)) return false;
      const row = fold(entry.texts.join('\n'));
      return (
        (partsOf(tasting.id).name === entry.name.digest || isMisnamed(sheet, entry, bottle)) &&
        tasting.comment.includes(entry.cells.comment?.text ?? '') &&
        tasting.comment.split('\n').every((line) => row.includes(valueInLine(line)))
      );
    });
  }
  const allInTurn = index.queues.size > 0 ? mostFactsFirst(all, ({ entry }) => entry) : [];
  const inTurn = allInTurn.filter(({ entry }) => entry.tasting);
  await each(inTurn, (note) => {
    note.found ??= takeMisread(note, note.entry.tasting?.date ?? '');
  });
  await each(inTurn, (note) => {
    note.found ??= takeMisread(note, '');
    note.whisky.tastedFrom ??= note.found?.bottleId;
  });

  /** @type {(note: Note) => string} */
  const nameOf = ({ entry, whisky }) => (whisky.found ? bottlingKey(whisky.found) : entry.name.key);
  /** @type {(note: Note, tasting: Tasting) => boolean} */
  function isOfItsWhisky({ whisky }, tasting) {
    const { found } = whisky;
    const bottle = bottles.get(tasting.bottleId ?? '');
    if (!bottle) return joins;
    // A new bottle on the shelf has its own tasting, whatever its twins were given.
    return (
      bottle === found ||
      ((Boolean(found) || !bottle.owned) && agree(whisky, asTasted(bottle, tasting)))
    );
  }
  /**
   * An earlier import may have put a row with another bottle than the one that its whisky has today.
   * @type {(note: Note, tasting: Tasting) => boolean}
   */
  function isOfItsFormerBottle({ entry, whisky }, tasting) {
    const bottle = bottles.get(tasting.bottleId ?? '');
    if (!bottle || !isImported(tasting)) return false;
    if (!rowAgrees(entry, asTasted(bottle, tasting))) return false;
    const isFromLog = Boolean(partsOf(tasting.id).what);
    // A list's row had a bottle to itself, with its ABV.
    if (!isFromLog && !((joins || whisky.found) && bottle.abv === entry.label.abv)) return false;
    return (
      isMisnamed(sheet, entry, bottle) ||
      ((joins || isFromLog) && bottlingKey(bottle) === entry.name.key)
    );
  }
  /** @type {(note: Note, tasting: Tasting) => boolean} */
  const isIts = (note, tasting) =>
    isOfItsWhisky(note, tasting) || isOfItsFormerBottle(note, tasting);
  /** @type {(note: Note, day: string) => Tasting | undefined} */
  function takeEqual(note, day) {
    const { entry, whisky } = note;
    const rated = ratingsOf(entry).map((rating) => `${day}|${rating}`);
    // Former names are costly, and a long log's whiskies are mostly there under their own.
    const hasItsName = joins && whisky.found && whisky.how !== 'shared';
    const former = !hasItsName && rated.some((key) => index.find(key)) ? formerNames(entry) : [];
    const keys = [...new Set([...former, nameOf(note), entry.name.key])].flatMap((name) =>
      rated.map((key) => `${name}|${key}`),
    );
    /** @param {Tasting} one */
    const mayHaveWords = (one) => shareWords(entry, one) !== false;
    return (
      takeClosest(
        entry,
        keys,
        (one) => !joins && one.bottleId === whisky.found?.id && mayHaveWords(one),
      ) ??
      takeClosest(entry, keys, (one) => hasSameWords(entry, one) && isIts(note, one)) ??
      takeClosest(entry, keys, (one) => hasAllWords(entry, one) && isIts(note, one)) ??
      takeClosest(entry, keys, (one) => mayHaveWords(one) && isIts(note, one))
    );
  }
  /**
   * The same note, though its rating or its words have changed. If both have, it is a second note.
   * @type {(note: Note, tasting: Tasting) => boolean}
   */
  function isEarlierState({ entry }, tasting) {
    const shares = shareWords(entry, tasting);
    const isRatedAlike =
      ratingsOf(entry).includes(tasting.rating) || isRewritten(tasting, 'rating');
    if (shares || (isRatedAlike && shares === undefined)) return true;
    return isSameLog && isImported(tasting) && (isRatedAlike || shares === undefined);
  }

  /** @type {((note: Note) => Tasting | undefined)[]} The surest first. */
  const ways = [
    ({ entry, whisky }) =>
      whisky.found && !joins ? index.take([listId(whisky.found.id, entry.ownDay)]) : undefined,
    (note) => takeEqual(note, note.entry.tasting?.date ?? ''),
    (note) =>
      index.take([partsOf(note.id ?? '').what ?? ''], (one) => isEarlierState(note, one)) ??
      index.take(
        [`${nameOf(note)}|${note.entry.tasting?.date ?? ''}`],
        (one) => isOfItsWhisky(note, one) && isEarlierState(note, one),
      ),
    (note) => takeEqual(note, ''),
  ];

  /**
   * The tasting of the user's that an earlier version made of a guest's row.
   * @type {(note: Note) => Tasting | undefined}
   */
  function takeGuests(note) {
    const { entry } = note;
    const { date, rating, taster } = entry.cells;
    if (!taster || entry.guests.length === 0) return undefined;
    const ratings = [rating?.value, ...ratingsOf(entry)];
    const line = `\n${noteLine(taster.column.header, taster.text)}\n`;
    /** @param {Tasting} tasting */
    const fits = (tasting) =>
      isImported(tasting) &&
      ratings.includes(tasting.rating) &&
      isIts(note, tasting) &&
      `\n${tasting.comment}\n${bottles.get(tasting.bottleId ?? '')?.notes}\n`.includes(line);
    // No row gives a guest's tasting its day, so one that still lacks it is the likelier.
    const keys = ['', date?.value ?? ''].map((day) => `${nameOf(note)}|${day}`);
    return (
      takeClosest(entry, keys, (one) => fits(one) && hasAllWords(entry, one)) ??
      takeClosest(entry, keys, fits)
    );
  }

  return async function matchTheRest() {
    // Guests first, or one of the user's own rows could write over what a guest said.
    await each(allInTurn, (note) => void (note.isHeldAsOwn = Boolean(takeGuests(note))));
    for (const way of ways) await each(inTurn, (note) => void (note.found ??= way(note)));
    await each(notes, (note) => {
      const { entry, whisky, found } = note;
      if (found) return;
      if (!joins) note.id = listId(whisky.found?.id ?? whisky.id, entry.ownDay);
      // A second note of one day may differ only in what its id leaves out.
      while (joins && index.queues.has(String(note.id))) note.id = logId(entry, makeId);
      const isDeleted = staysDeleted('tastings', String(note.id));
      if (isDeleted) [note.id, note.isDeleted] = [undefined, joins];
      else whisky.isTasted = true;
    });
  };
}
