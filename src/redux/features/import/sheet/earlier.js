import { addTo } from '../../../common/collections.js';
import { perRecord, perText } from '../../../common/memo.js';
import { fold } from '../../../common/text.js';
import { factsAgree } from '../../../whisky/twins.js';
import { meaningsOf } from '../columns/headers.js';
import { noteLine } from '../rows/cells.js';
import { nameDigest } from '../rows/identity.js';

// An earlier import may have read a row otherwise: 0.2.0 knew fewer headers, and the user may have
// chosen other columns.

/** @import { Bottle } from '../../../records/kinds/bottles.js' */
/** @import { Tasting } from '../../../records/kinds/tastings.js' */
/** @import { Sheet } from '../planFile.js' */
/** @import { Entry } from './entry.js' */
/** @import { Label } from './label.js' */
/** @import { Whisky } from './whiskies.js' */

const meansVintage = perText((header) => meaningsOf(String(header))[0]?.field === 'vintage');

/**
 * Whether a bottle may be what a row is about. 0.2.0 took an age under "Year" for a vintage, and
 * listed a dram's batches in its notes.
 * @param {Entry} entry
 * @param {Bottle} bottle
 * @param {Label} [label] What all rows of its whisky say between them.
 */
export function rowAgrees({ cells, label: own }, bottle, label = own) {
  const year =
    !cells.vintage && /^\d\d?$/.test(bottle.vintage ?? '') ? Number(bottle.vintage) : null;
  // Beside such a vintage, the bottle may have taken another age from its name.
  const isYear = year !== null && meansVintage(cells.ageYears?.column.header ?? '');
  const ageYears = isYear && !bottle.stamps?.ageYears ? year : (bottle.ageYears ?? year);
  const isListed = label.batch && `${bottle.notes}\n`.includes(`: ${label.batch}\n`);
  const batch = isListed ? null : bottle.batch;
  return factsAgree(label, { ...bottle, ageYears, batch });
}

/** @type {(whisky: Whisky, bottle: Bottle) => boolean} */
export const agree = ({ label, entries }, bottle) => rowAgrees(entries[0], bottle, label);

/**
 * A bottle as {@link agree} should see it for one tasting, whose comment may list a batch too.
 * @type {(bottle: Bottle, tasting: {comment: string}) => Bottle}
 */
export const asTasted = (bottle, { comment }) =>
  bottle.batch ? { ...bottle, notes: `${bottle.notes}\n${comment}` } : bottle;

/** @type {(entry: Entry) => string[]} Without any, the name is the distillery and the age. */
function partsOfName({ cells: { brand, name, series, ageYears } }) {
  const parts = brand || name || series ? [brand, name, series] : [ageYears];
  return parts.flatMap((cell) => cell?.text ?? []);
}

/** The digests of what may have been taken for a row's name. */
export const formerNames = perRecord((/** @type {Entry} */ entry) => {
  const { label, cells, texts } = entry;
  const parts = partsOfName(entry);
  const withAge = [cells.brand?.text ?? label.distillery, label.ageYears].join(' ');
  const names = [...parts, parts.join(' '), withAge, label.distillery ?? '', ...texts.slice(0, 12)];
  return names.filter((name) => name && name.length < 200).map(nameDigest);
});

/** @type {(line: string) => string} Without the header that an import wrote before it. */
export const valueInLine = (line) => fold(line.slice(line.indexOf(': ') + 1).trim());

/**
 * Gives the cells that an import may have left with a bottle: in its label, or in a line of its
 * notes or of its tastings' comments.
 * @type {(sheet: Sheet) => (bottle: Bottle) => Set<string>}
 */
const keptCellsFinder = perRecord((/** @type {Sheet} */ { pending }) => {
  /** @type {Map<string | null, string[]>} */
  const comments = new Map();
  for (const { bottleId, comment } of pending.shown('tastings')) addTo(comments, bottleId, comment);
  return perRecord((/** @type {Bottle} */ { id, name, distillery, vintage, notes }) => {
    const lines = [notes, ...(comments.get(id) ?? [])].join('\n').split('\n');
    const label = [name, name.replace(/ \d+$/, ''), distillery, vintage];
    return new Set([...label.map(fold), ...lines.map(valueInLine)]);
  });
});

/**
 * Whether a bottle has another name than a row, and yet has kept all of the row's name somewhere.
 * @type {(sheet: Sheet, entry: Entry, bottle: Bottle) => boolean}
 */
export function isMisnamed(sheet, entry, bottle) {
  const parts = partsOfName(entry);
  if (parts.length === 0 || fold(bottle.name) === fold(entry.label.name)) return false;
  const kept = keptCellsFinder(sheet)(bottle);
  return parts.concat(entry.label.distillery ?? []).every((text) => kept.has(fold(text)));
}

const filledCellsOf = perRecord((/** @type {Entry} */ { texts }) =>
  texts.map((text) => fold(text.trim())).filter(Boolean),
);

/** @type {(entry: Entry, kept: Set<string>) => number} */
const countAmong = (entry, kept) => filledCellsOf(entry).filter((text) => kept.has(text)).length;

/**
 * How many of a row's cells a bottle has kept. Of namesakes, the one made of that row has most.
 * @type {(sheet: Sheet, entry: Entry) => (bottle: Bottle) => number}
 */
export const cellsInBottle = (sheet, entry) => (bottle) =>
  countAmong(entry, keptCellsFinder(sheet)(bottle));

const commentedCellsOf = perRecord(
  (/** @type {Tasting} */ { comment }) => new Set(comment.split('\n').map(valueInLine)),
);

/** @type {(entry: Entry, tasting: Tasting) => number} */
export const cellsInComment = (entry, tasting) => countAmong(entry, commentedCellsOf(tasting));

const linesOf = perRecord((/** @type {Bottle} */ { notes }) => notes.split('\n').filter(Boolean));

/**
 * Tells whether a bottle has a row's ABV, and notes that all come from that row. An import keeps
 * there the cells that it can't place, so they tell twins apart.
 * @type {(sheet: Sheet, entry: Entry) => (bottle: Bottle) => boolean}
 */
export function notedFrom({ headers }, { texts, label, notes }) {
  const cells = texts.map((text, at) => noteLine(headers?.[at] ?? '', text.trim()));
  const lines = new Set([notes, ...cells].join('\n').split('\n'));
  return (bottle) =>
    bottle.abv === (label.abv ?? null) &&
    bottle.notes !== '' &&
    linesOf(bottle).every((line) => lines.has(line));
}
