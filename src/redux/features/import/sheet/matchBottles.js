import { addTo } from '../../../common/collections.js';
import { perRecord } from '../../../common/memo.js';
import { fold } from '../../../common/text.js';
import { isImported } from '../../../records/kinds/importedFiles.js';
import { bottlingKey, factsAgree } from '../../../whisky/twins.js';
import { nameDigest, partsOf } from '../rows/identity.js';
import { RecordIndex } from '../rows/recordIndex.js';

/** @import { Bottle } from '../../../records/kinds/bottles.js' */
/** @import { Sheet } from '../planFile.js' */
/** @import { Whisky } from './whiskies.js' */

/** @typedef {RecordIndex<Bottle>} Index */
/** @typedef {[how: Whisky['how'], find: (whisky: Whisky) => Bottle | undefined]} Way */

/** Of several bottles with one name, the first is the most likely to have been poured. */
const POURED_FROM = ['open', 'empty', 'dram', 'sealed'];

/** @param {Bottle} bottle */
const stateOf = ({ owned, status }) => (owned ? status : 'dram');

/** @type {(whisky: Whisky) => string[]} Its name as it is spelled today, and as an id keeps it. */
const namesOf = ({ entries: [{ name }] }) => [name.key, name.digest];

/** @type {(whisky: Whisky) => string} */
const whatOf = ({ id }) => partsOf(id).what ?? '';

/** @type {(whisky: Whisky, bottle: Bottle) => boolean} 0.2.0 took an age under "Year" for a vintage. */
const agree = ({ label }, bottle) =>
  factsAgree(
    bottle.vintage === String(label.ageYears) ? { ...label, ageYears: null } : label,
    bottle,
  );

/** @type {(index: Index, sheet: Sheet) => Way[]} */
function waysInList(index, { isEdited }) {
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
    const { stock, assumed } = whisky.entries[0];
    const status = whisky.isSpare ? 'sealed' : (stock.status ?? assumed.status);
    const fits = isTwin(whisky);
    return (
      index.take(namesOf(whisky), (one) => stateOf(one) === status && fits(one)) ??
      index.take(namesOf(whisky), (one) => one.owned && fits(one)) ??
      index.take(namesOf(whisky), fits)
    );
  }
  return [
    [
      'self',
      (whisky) => {
        const { source, name, state } = partsOf(whisky.id);
        if (source === 'w') return index.take([whatOf(whisky)]);
        // The same row, of which more is read today, such as its barrel.
        return index.take([`${name}-${state}`], isTwin(whisky));
      },
    ],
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

/** @type {(index: Index) => Way[]} */
const waysInLog = (index) => [
  ['twin', ({ tastedFrom }) => index.take([tastedFrom ?? ''])],
  ['shared', ({ tastedFrom }) => index.under(tastedFrom ?? '')[0]],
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
];

/**
 * Finds the bottle that an import made of a row while it took another column for the name. All of
 * today's name is then in that record somewhere: in its name, its distillery or a line of its notes.
 * @type {(index: Index, sheet: Sheet) => Way[1]}
 */
function underFormerName(index, { pending, joins }) {
  /** @type {Map<string | null, string[]>} */
  const comments = new Map();
  for (const { bottleId, comment } of pending.shown('tastings')) addTo(comments, bottleId, comment);
  const textsOf = perRecord((/** @type {Bottle} */ { id, name, distillery, notes }) => {
    const lines = [notes, ...(comments.get(id) ?? [])].join('\n').split('\n');
    const values = lines.map((line) => line.slice(line.indexOf(': ') + 1));
    return new Set([name, distillery, ...values].map((text) => fold(text?.trim())));
  });
  return ({ id, label, entries: [{ cells, texts }] }) => {
    const parts = [cells.brand, cells.name, cells.series].flatMap((cell) => cell?.text ?? []);
    const withAge = [label.distillery, label.ageYears].join(' ');
    const names = [...parts, parts.join(' '), withAge, ...texts.slice(0, 12)];
    const keys = names.filter((name) => name && name.length < 200).map(nameDigest);
    const needed = parts.concat(label.distillery ?? []).map(fold);
    /** @param {Bottle} bottle */
    const fits = (bottle) =>
      parts.length > 0 &&
      fold(bottle.name) !== fold(label.name) &&
      needed.every((text) => textsOf(bottle).has(text));
    const inSameState = keys.map((key) => `${key}-${partsOf(id).state}`);
    // A dram may have been made of many rows.
    return (
      index.take([...inSameState, ...keys], fits) ??
      keys.flatMap((key) => index.under(key)).find((one) => (joins || !one.owned) && fits(one))
    );
  };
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

  /** @param {Way} way */
  const match = ([how, find]) =>
    each(whiskies, (whisky) => {
      if (!whisky.found && (whisky.found = find(whisky))) whisky.how = how;
    });
  await match(['self', ({ id }) => index.take([id])]);
  const isSameList = sheet.isRemembered || index.taken.size > whiskies.length / 2;
  for (const way of joins ? waysInLog(index) : waysInList(index, sheet)) await match(way);
  if (whiskies.some(({ found }) => !found)) await match(['shared', underFormerName(index, sheet)]);

  const shared = new Set(whiskies.flatMap(({ how, found }) => (how === 'shared' ? found : [])));
  await each(whiskies, (whisky) => {
    const { id, found, how } = whisky;
    // A row of another list may well be another bottle of the same whisky.
    const isSure = joins || found?.id === id || how === 'shared' || (how === 'self' && isSameList);
    if (found?.owned && !isSure && sheet.ask('twins') === 'new') whisky.found = undefined;
    else if (shared.has(found)) whisky.how = 'shared';
    const [{ row, cells }] = whisky.entries;
    if (!joins && cells.quantity && index.find(whatOf(whisky), (one) => one.status !== 'empty')) {
      outcome.remark(row, [['Your cellar has more bottles than a row says. They all stay.']]);
    }
  });
  return isSameList;
}
