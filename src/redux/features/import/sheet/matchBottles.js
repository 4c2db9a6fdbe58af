import { isImported } from '../../../records/kinds/importedFiles.js';
import { bottlingKey } from '../../../whisky/twins.js';
import { partsOf } from '../rows/identity.js';
import { RecordIndex } from '../rows/recordIndex.js';
import { agree, cellsInBottle, formerNames, isMisnamed, notedFrom } from './earlier.js';
import { mostFactsFirst } from './whiskies.js';

/** @import { Bottle } from '../../../records/kinds/bottles.js' */
/** @import { Sheet } from '../planFile.js' */
/** @import { Entry } from './entry.js' */
/** @import { Whisky } from './whiskies.js' */

/** @typedef {RecordIndex<Bottle>} Index */
/** @typedef {[how: Whisky['how'], find: (whisky: Whisky) => Bottle | undefined]} Way */

/** Of several bottles with one name, the first is the most likely to have been poured. */
const POURED_FROM = ['open', 'empty', 'dram', 'sealed'];

/** @param {Bottle} bottle */
const stateOf = ({ owned, status }) => (owned ? status : 'dram');

/** @type {(whisky: Whisky, bottle: Bottle) => boolean} */
const hasItsState = ({ isSpare, entries: [{ stock, assumed }] }, bottle) =>
  stateOf(bottle) === (isSpare ? 'sealed' : (stock.status ?? assumed.status));

/** @type {(whisky: Whisky) => string[]} Its name as it is spelled today, and as an id keeps it. */
const namesOf = ({ entries: [{ name }] }) => [name.key, name.digest];

/** @type {(whisky: Whisky) => string} */
const whatOf = ({ id }) => partsOf(id).what ?? '';

/** @type {(index: Index, sheet: Sheet) => Way[]} */
function waysInList(index, sheet) {
  const { isEdited } = sheet;
  /** @type {(whisky: Whisky) => (bottle: Bottle) => boolean} One bought on another day is another. */
  const boughtAlike =
    ({ entries: [{ cells }] }) =>
    (bottle) =>
      !bottle.boughtOn ||
      !cells.boughtOn?.value ||
      [cells.boughtOn.value, cells.boughtOn.key].includes(bottle.boughtOn) ||
      (isImported(bottle) && isEdited('bottles', bottle, 'boughtOn', { isImported: true }));
  /** @type {(whisky: Whisky) => (bottle: Bottle) => boolean} Two numbers at Whiskybase are two bottles. */
  const isTwin = (whisky) => (bottle) =>
    !(partsOf(whisky.id).source === 'w' && partsOf(bottle.id).source === 'w') &&
    agree(whisky, bottle) &&
    boughtAlike(whisky)(bottle);
  /** @type {(whisky: Whisky) => Bottle | undefined} */
  function twinOf(whisky) {
    const [entry] = whisky.entries;
    const fits = isTwin(whisky);
    const isAlike = (/** @type {Bottle} */ one) => hasItsState(whisky, one) && fits(one);
    const [names, kept] = [namesOf(whisky), cellsInBottle(sheet, entry)];
    return (
      index.take(names, (one) => one.notes.includes(entry.notes) && isAlike(one), kept) ??
      index.take(names, isAlike, kept) ??
      index.take(names, (one) => one.owned && fits(one), kept) ??
      index.take(names, fits, kept)
    );
  }
  /** @type {(whisky: Whisky) => Bottle | undefined} */
  function madeOfItsRow(whisky) {
    const [entry] = whisky.entries;
    if (whisky.isSpare || !index.find(entry.name.digest)) return undefined;
    const [isNoted, fits] = [notedFrom(sheet, entry), isTwin(whisky)];
    /** @param {Bottle} one */
    const isMade = (one) => isNoted(one) && fits(one);
    const kept = cellsInBottle(sheet, entry);
    return (
      index.take([entry.name.digest], (one) => hasItsState(whisky, one) && isMade(one), kept) ??
      index.take([entry.name.digest], isMade, kept)
    );
  }
  return [
    [
      'self',
      (whisky) => {
        const { source, name, state } = partsOf(whisky.id);
        if (source === 'w') return index.take([whatOf(whisky)]);
        // The same row, of which more is read today, such as its barrel.
        return index.take(
          [`${name}-${state}`],
          isTwin(whisky),
          cellsInBottle(sheet, whisky.entries[0]),
        );
      },
    ],
    ['self', madeOfItsRow],
    [
      'self',
      (whisky) =>
        index.take(
          [`${whatOf(whisky)} ${whisky.entries[0].stock.boughtOn}`, whatOf(whisky)],
          boughtAlike(whisky),
        ),
    ],
    ['twin', twinOf],
  ];
}

/** @type {(index: Index, fits: (whisky: Whisky, bottle: Bottle) => boolean) => Way[]} */
const waysByTasting = (index, fits) => [
  ['twin', (whisky) => index.take([whisky.tastedFrom ?? ''], (one) => fits(whisky, one))],
  ['shared', (whisky) => index.under(whisky.tastedFrom ?? '').find((one) => fits(whisky, one))],
];

/** @type {(index: Index) => Way[]} */
const waysInLog = (index) => [
  // A row with few facts may once have been put with a namesake, so that bottle waits for its own rows.
  ...waysByTasting(index, agree),
  [
    'twin',
    (whisky) =>
      POURED_FROM.reduce(
        (found, state) =>
          found ??
          index.take(namesOf(whisky), (one) => stateOf(one) === state && agree(whisky, one)),
        /** @type {Bottle | undefined} */ (undefined),
      ),
  ],
  ['self', (whisky) => index.take([whatOf(whisky)])],
  ...waysByTasting(index, () => true),
];

/**
 * Finds the bottle that an import made of a row while it took another column for the name.
 * @type {(index: Index, sheet: Sheet) => Way[1][]}
 */
function underFormerName(index, sheet) {
  const { joins } = sheet;
  /** @type {(whisky: Whisky, entry: Entry) => string[]} */
  const inSameState = ({ id }, entry) =>
    formerNames(entry).map((name) => `${name}-${partsOf(id).state}`);

  /** @type {Way[1]} 0.2.0 left out a list's rows that had no ABV, so those must wait their turn. */
  function surely(whisky) {
    const [entry] = whisky.entries;
    const isNoted = notedFrom(sheet, entry);
    const fits = (/** @type {Bottle} */ one) => agree(whisky, one) && isMisnamed(sheet, entry, one);
    const kept = cellsInBottle(sheet, entry);
    return (
      index.take(
        inSameState(whisky, entry),
        (one) => one.abv === entry.label.abv && fits(one),
        kept,
      ) ?? index.take(formerNames(entry), (one) => isNoted(one) && fits(one), kept)
    );
  }
  /** @type {(whisky: Whisky, entry?: Entry) => Bottle | undefined} */
  function byRow(whisky, entry) {
    if (!entry) return undefined;
    const names = formerNames(entry);
    const kept = cellsInBottle(sheet, entry);
    // A dram may have been made of many rows.
    const among = (/** @type {(bottle: Bottle) => boolean} */ fits) =>
      index.take([...inSameState(whisky, entry), ...names], fits, kept) ??
      names.flatMap((name) => index.under(name)).find((one) => (joins || !one.owned) && fits(one));
    return (
      among((one) => agree(whisky, one) && isMisnamed(sheet, entry, one)) ??
      among((one) => isMisnamed(sheet, entry, one))
    );
  }
  return [
    surely,
    (whisky) => byRow(whisky, whisky.entries[0]),
    (whisky) =>
      byRow(
        whisky,
        whisky.entries.find(({ label }, at) => at > 0 && label.abv),
      ),
  ];
}

/**
 * Finds each whisky's bottle in the journal. The surest matches come first, or a new twin would take
 * the place of the row below it.
 * @param {Whisky[]} whiskies
 * @param {Sheet} sheet
 * @returns {Promise<boolean>} Whether this is a list that has been imported before.
 */
export async function matchBottles(whiskies, sheet) {
  const { pending, each, joins, outcome } = sheet;
  const bottles = pending.shown('bottles');
  if (bottles.length === 0) return false;
  /** @type {Index} */
  const index = new RecordIndex();
  await each(bottles, (bottle) => {
    const { name, what, state } = partsOf(bottle.id);
    const ofImport = what ? [name, what, `${name}-${state}`, `${what} ${bottle.boughtOn}`] : [];
    index.add(bottle, [bottle.id, bottlingKey(bottle), ...ofImport]);
  });

  const inTurn = mostFactsFirst(whiskies, (whisky) => whisky);
  /** @param {Way} way */
  const match = ([how, find]) =>
    each(inTurn, (whisky) => {
      if (!whisky.found && (whisky.found = find(whisky))) whisky.how = how;
    });
  await match(['self', ({ id }) => index.take([id])]);
  const isSameList = sheet.isRemembered || index.taken.size > whiskies.length / 2;
  for (const way of joins ? waysInLog(index) : waysInList(index, sheet)) await match(way);
  for (const find of underFormerName(index, sheet)) await match(['shared', find]);

  const shared = new Set(whiskies.flatMap(({ how, found }) => (how === 'shared' ? found : [])));
  await each(whiskies, (whisky) => {
    const { id, found, how } = whisky;
    // A row of another list may well be another bottle of the same whisky.
    const isSure = joins || found?.id === id || how === 'shared' || (how === 'self' && isSameList);
    if (found?.owned && !isSure && sheet.ask('twins') === 'new') whisky.found = undefined;
    else if (
      shared.has(found) ||
      (found && how === 'twin' && isMisnamed(sheet, whisky.entries[0], found))
    )
      whisky.how = 'shared';
    const [{ row, cells }] = whisky.entries;
    if (!joins && cells.quantity && index.find(whatOf(whisky), (one) => one.status !== 'empty')) {
      outcome.remark(row, [['Your cellar has more bottles than a row says. They all stay.']]);
    }
  });
  return isSameList;
}
