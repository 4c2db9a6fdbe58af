import { isSame } from '../../common/collections.js';
import { formatDay, isDay } from '../../common/dates.js';
import { capitalize, listWords, plural, shortened } from '../../common/text.js';
import { formatVolume } from '../../common/volume.js';
import { PEAT_NAMES } from '../../whisky/label.js';
import { inStrengthUnit } from '../../whisky/strengthWords.js';
import { fieldsOf } from '../base/stamps.js';
import { shownLevel } from '../kinds/bottleLevel.js';
import { bottleNoun } from '../kinds/bottles.js';
import { WHEEL_AXES } from '../kinds/tastings.js';
import { guessInWords, QUESTIONS } from '../round/questions.js';
import { kindOf, recordsById } from './journal.js';
import { aliasesOf } from './visible.js';

// Records and their changes in words, for a restore's preview and Recently deleted. Nothing here
// tells what is in a glass of a round that is not revealed.

/** @import { Journal, Kind } from './journal.js' */

/** @type {(journal: Journal, list: string, id: string) => string | undefined} Deleted or not. */
const nameIn = (journal, list, id) =>
  /** @type {any} */ (recordsById(journal, kindOf(list)).get(id))?.name;

/** @type {(note: any, journal: Journal) => string} */
const bottleName = ({ bottleId, bottleNameSnapshot }, journal) =>
  nameIn(journal, 'bottles', bottleId) ?? bottleNameSnapshot ?? 'A deleted bottle';

/** @type {(letter: string, flightId: string, journal: Journal) => string} */
const glassName = (letter, flightId, journal) =>
  `Glass ${letter} of ${nameIn(journal, 'flights', flightId) ?? 'a deleted round'}`;

/** @type {(seat: any, journal: Journal) => string} */
const seatName = ({ flightId, personId, pour }, journal) =>
  `${nameIn(journal, 'people', personId) ?? 'A guest'} on ${nameIn(journal, 'bottles', pour) ?? glassName(pour, flightId, journal)}`;

/** @type {Record<string, ((record: any, journal: Journal) => string) | undefined>} */
const TITLES = {
  tastings: (tasting, journal) => `${bottleName(tasting, journal)}, ${formatDay(tasting.date)}`,
  pairings: (pairing, journal) => `${bottleName(pairing, journal)} with ${pairing.subject}`,
  pours: (pour, journal) =>
    `${formatVolume(pour.ml, journal.settings.volumeUnit)} of ${bottleName(pour, journal)}`,
  guesses: ({ label, flightId }, journal) => glassName(label, flightId, journal),
  unfinishedNotes: (note, journal) =>
    note.glass ? glassName(note.glass, note.flightId, journal) : bottleName(note, journal),
  unfinishedBottles: ({ form }) => form.name,
  terms: ({ term }) => term,
  scores: seatName,
  guestGuesses: seatName,
};

/** @type {(kind: Kind, record: any, journal: Journal) => string} */
export const titleOf = ({ list }, record, journal) =>
  (TITLES[list]?.(record, journal) ?? record.name) || 'No name';

/** @type {(kind: Kind, record: any) => string} */
export function nounOf({ list, noun }, record) {
  if (list === 'bottles') return bottleNoun(record);
  return list === 'flights' && record.round ? 'blind round' : noun;
}

/**
 * "20 tastings and 3 bottles", the most first.
 * @param {{kind: Kind, record: unknown}[]} records
 */
export function tally(records) {
  /** @type {Map<string, number>} */
  const counts = new Map();
  for (const { kind, record } of records) {
    const noun = nounOf(kind, record);
    counts.set(noun, (counts.get(noun) ?? 0) + 1);
  }
  return listWords(
    [...counts].sort((a, b) => b[1] - a[1]).map(([noun, count]) => plural(count, noun)),
  );
}

/** Fields that the user never sees, or sees only through another. */
const UNSEEN = new Set(
  `createdAt joinedTo levelAt bottleNameSnapshot newDram glass step bottleIds bottleSnapshots handPicked
  size lowered actualBottleId points waterMeasure openLevel opensToday buy typed copyOf wishId sourceId`.split(
    /\s+/,
  ),
);

/** @type {Record<string, string | undefined>} Where a field's own name won't do. */
const LABELS = {
  ...Object.fromEntries(QUESTIONS.map(({ field, title }) => [field, title])),
  abv: 'Strength',
  ageYears: 'Age',
  bottleId: 'Bottle',
  boughtOn: 'Bought',
  cameFrom: 'From',
  caskType: 'Cask',
  estPrice: 'Estimated price',
  flightId: 'Flight',
  guessAbvBand: 'Strength',
  guestIds: 'Guests',
  levelPct: 'Level',
  openedAt: 'Opened',
  peatLevel: 'Peat',
  personId: 'Person',
  photoName: 'Photo',
  pourMl: 'Pour',
  pourOrder: 'Lineup',
  spiritType: 'Spirit',
  volumeMl: 'Volume',
  waterMl: 'Water',
};

/** @param {string} name */
const spelledOut = (name) => capitalize(name.replace(/[A-Z]/g, ' $&').toLowerCase());

/** @param {string} path */
const fieldOf = (path) => path.replace('form.', '');

/** @param {string} path */
export const labelOf = (path) => LABELS[fieldOf(path)] ?? spelledOut(fieldOf(path));

/** @type {Record<string, ((value: any, record: any, journal: Journal) => string) | undefined>} */
const VALUES = {
  // A draft holds it as it was typed.
  abv: (abv, _, { settings }) =>
    typeof abv === 'number' ? inStrengthUnit(`${abv}%`, settings.strengthUnit) : abv,
  checklist: (/** @type {{done: boolean}[]} */ tasks) =>
    `${tasks.filter(({ done }) => done).length} ticked`,
  levelPct: (level) => `${shownLevel(Number(level))}%`,
  peatLevel: (level) => PEAT_NAMES[level],
  photoName: () => 'a photo',
  pourOrder: (/** @type {number[]} */ order, { round, bottleSnapshots }) =>
    round ? '' : listWords(order.map((at) => bottleSnapshots[at].name)),
  round: ({ stage }) => stage,
  theme: spelledOut,
  wheel: (wheel) =>
    WHEEL_AXES.flatMap((axis, at) => (wheel[at] ? `${axis} ${wheel[at]}` : [])).join(', '),
};

/** @type {(kind: Kind, record: any, path: string, journal: Journal) => string} */
export function valueInWords(kind, record, path, journal) {
  const [field, value] = [fieldOf(path), fieldsOf(kind, record)[path]];
  const link = kind.links?.[field];
  if ((value ?? '') === '') return 'none';
  if (link) {
    const nameOf = (/** @type {string} */ id) =>
      nameIn(journal, link.to, id) ?? `a deleted ${kindOf(link.to).noun}`;
    return listWords([value].flat().map(nameOf)) || 'none';
  }
  if (VALUES[field]) return VALUES[field](value, record, journal) || 'none';
  if (field.endsWith('Ml')) return formatVolume(value, journal.settings.volumeUnit);
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return isDay(value)
    ? formatDay(value)
    : String(guessInWords(field, value, journal.settings.strengthUnit));
}

/**
 * The fields in which a user can see that a record has changed.
 * @type {(kind: Kind, old: any, record: any, journal: Journal) => string[]}
 */
export function changedPaths(kind, old, record, journal) {
  const [before, after] = [fieldsOf(kind, old), fieldsOf(kind, record)];
  /** @param {string} path */
  function differs(path) {
    const link = kind.links?.[path];
    if (link && aliasesOf(journal, kindOf(link.to)).get(before[path]) === after[path]) return false;
    // A lineup's order may be the same for other bottles, and a round holds more than it shows.
    if (path !== 'pourOrder' && path !== 'round') return !isSame(before[path], after[path]);
    return valueInWords(kind, old, path, journal) !== valueInWords(kind, record, path, journal);
  }
  return Object.keys(after).filter((path) => !UNSEEN.has(fieldOf(path)) && differs(path));
}

/** How much of a long text is shown, and how much of that comes before the first difference. */
const [EXCERPT, LEAD_IN] = [160, 30];

/** @type {(from: string, to: string) => {from: string, to: string}} */
function fromDifference(from, to) {
  let same = 0;
  while (same < from.length && from[same] === to[same]) same += 1;
  const start = same > EXCERPT / 2 ? from.lastIndexOf(' ', same - LEAD_IN) + 1 : 0;
  const excerpt = (/** @type {string} */ text) =>
    (start ? '…' : '') + shortened(text.slice(start), EXCERPT);
  return { from: excerpt(from), to: excerpt(to) };
}

/**
 * Each changed field with its old and its new value.
 * @type {(kind: Kind, old: any, record: any, journal: Journal) => {label: string, from: string, to: string}[]}
 */
export const changesInWords = (kind, old, record, journal) =>
  changedPaths(kind, old, record, journal).map((path) => {
    const [from, to] = [old, record].map((one) => valueInWords(kind, one, path, journal));
    const isRetaken = from === 'a photo' && to === from;
    return { label: labelOf(path), ...fromDifference(from, isRetaken ? 'another photo' : to) };
  });
