import { noteProblem } from '../../../common/input/fields.js';
import { factsAgree } from '../../../whisky/twins.js';
import { digest } from '../rows/identity.js';
import { bottlingDigest, joinParagraphs, newBottle } from './records.js';

/** @import { Bottle } from '../../../records/kinds/bottles.js' */
/** @import { Sheet } from '../planFile.js' */
/** @import { idMaker } from '../rows/identity.js' */
/** @import { Entry } from './entry.js' */
/** @import { Known } from './known.js' */
/** @import { Label } from './label.js' */

/**
 * The rows of a log that are about one whisky.
 * @typedef {object} Whisky
 * @property {Label} label What they say of it between them.
 * @property {Entry[]} entries
 * @property {string | null} [tastedFrom] The bottle of one of its tastings in the journal.
 * @property {boolean} [isTasted] Whether one of its rows adds a tasting.
 * @property {Home} [home]
 */

/**
 * Where a whisky's rows go.
 * @typedef {object} Home
 * @property {Bottle | null} bottle Null if it would be owned but has no ABV, or stays deleted.
 * @property {boolean} [isDeleted]
 * @property {boolean} isNew
 * @property {Map<Entry, string | undefined>} noted Rows whose notes are new, with why they don't fit.
 */

/** Of several bottles with one name, the first is the most likely to have been poured. */
const POURED_FROM = ['open', 'empty', 'dram', 'sealed'];

/** @param {Bottle} bottle */
const rank = ({ owned, status }) => POURED_FROM.indexOf(owned ? status : 'dram');

/** Gives the rows of one name the same whisky, unless a fact such as the ABV tells them apart. */
export function whiskyFinder() {
  /** @type {Map<string, Whisky[]>} */
  const byName = new Map();
  /** @param {Entry} entry */
  return (entry) => {
    const namesakes = byName.get(entry.name.key) ?? [];
    let whisky = namesakes.find(({ label }) => factsAgree(label, entry.label));
    if (!whisky) {
      namesakes.push((whisky = { label: { ...entry.label }, entries: [] }));
      byName.set(entry.name.key, namesakes);
    }
    const label = /** @type {Record<string, unknown>} */ (whisky.label);
    for (const fact in entry.label) label[fact] ??= entry.label[/** @type {keyof Label} */ (fact)];
    whisky.entries.push(entry);
    return whisky;
  };
}

/**
 * @param {string} before
 * @param {Entry[]} entries
 */
function withNotesOf(before, entries) {
  let notes = before;
  /** @type {Home['noted']} */
  const noted = new Map();
  for (const entry of entries) {
    if (!entry.notes || `\n${notes}\n`.includes(`\n${entry.notes}\n`)) continue;
    const more = joinParagraphs(notes, entry.notes);
    const problem = noteProblem(more, "Its bottle's note");
    if (!problem) notes = more;
    noted.set(entry, problem);
  }
  return { notes, noted };
}

/**
 * Finds or makes a whisky's bottle, and gives it the notes that it lacks.
 * @param {Whisky} whisky
 * @param {Known['bottles']} index
 * @param {ReturnType<typeof idMaker>} makeId
 * @param {Sheet} sheet
 * @returns {Home}
 */
export function homeOf(
  { label, entries, tastedFrom, isTasted },
  index,
  makeId,
  { outcome, at, staysDeleted },
) {
  const [{ name, stock }] = entries;
  const what = bottlingDigest(name.digest, label);
  const id = makeId(name.digest, what, digest(entries.map(({ notes }) => notes).join('')));
  // These very notes came in before, and are the user's to edit since.
  const unchanged = index.byId.get(id);
  if (unchanged) return { bottle: unchanged, isNew: false, noted: new Map() };

  const found =
    index.byId.get(tastedFrom ?? '') ??
    index
      .alike(Object.values(name))
      .filter((bottle) => factsAgree(label, bottle))
      .sort((a, b) => rank(a) - rank(b))[0] ??
    index.byWhat.get(what)?.[0];
  if (found) {
    const latest = outcome.changed.get(found.id) ?? found;
    const { notes, noted } = withNotesOf(latest.notes, entries);
    if (notes !== latest.notes) outcome.changed.set(found.id, { ...found, notes });
    return { bottle: found, isNew: false, noted };
  }

  // A new tasting needs its bottle, deleted or not.
  if (!isTasted && staysDeleted('bottles', id))
    return { bottle: null, isNew: false, isDeleted: true, noted: new Map() };
  if (stock.owned && !label.abv) return { bottle: null, isNew: false, noted: new Map() };
  const { notes, noted } = withNotesOf('', entries);
  const favorite = entries.some((entry) => entry.stock.favorite);
  const bottle = newBottle(id, { label, stock: { ...stock, favorite }, notes }, at);
  outcome.bottles.push(bottle);
  return { bottle, isNew: true, noted };
}
