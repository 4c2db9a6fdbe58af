import { addTo } from '../../../common/collections.js';
import { fold } from '../../../common/text.js';
import { countTellingFacts, factsAgree } from '../../../whisky/twins.js';
import { grouped, MOST_ROWS, Refusal } from '../file/refusal.js';
import { digest, idMaker } from '../rows/identity.js';

/** @import { Bottle } from '../../../records/kinds/bottles.js' */
/** @import { Tasting } from '../../../records/kinds/tastings.js' */
/** @import { Sheet } from '../planFile.js' */
/** @import { Entry } from './entry.js' */
/** @import { Label } from './label.js' */

/**
 * One bottle or dram, with the rows that are about it.
 * @typedef {object} Whisky
 * @property {string} id What it has if it is new.
 * @property {Label} label What the rows say of it between them.
 * @property {Entry[]} entries
 * @property {boolean} [isSpare] It is a further bottle of a row's quantity.
 * @property {string | null} [tastedFrom] The bottle of one of its tastings in the journal.
 * @property {boolean} [isTasted] Whether one of its rows adds a tasting.
 * @property {Bottle} [found] In the journal.
 * @property {'self' | 'twin' | 'shared'} [how] Whether an earlier state of its rows made that bottle,
 *   something else did, or it stands for other rows as well.
 * @property {Bottle} [bottle] As it will be. There is none if it stays deleted.
 * @property {Map<Entry, string>} [unnoted] Why a row's words don't fit into its notes.
 */

/**
 * A row, as one that may hold a tasting.
 * @typedef {object} Note
 * @property {Entry} entry
 * @property {Whisky} whisky
 * @property {string} [id] What its tasting has if it is new. In a list, the bottle settles it.
 * @property {Tasting} [found] In the journal.
 * @property {boolean} [isDeleted]
 * @property {boolean} [isHeldAsOwn] It is a guest's, of which an earlier version made a tasting.
 */

/** Bounds the work for one row, however many bottlings share its name. */
const MOST_NAMESAKES = 50;

/** @type {(label: Label) => string} What makes a bottle this bottling. */
const factsOf = ({ abv, ageYears, distillery, bottler, vintage, batch }) =>
  `${abv}|${ageYears}|${fold(distillery)}|${fold(bottler)}|${fold(vintage)}` +
  (batch ? `|${fold(batch)}` : '');

/** @typedef {Pick<Whisky, 'label' | 'isSpare'>} Labeled A whisky or a row. */

/** @type {(one: Labeled) => number} */
const factCount = ({ label, isSpare }) => (isSpare ? -1 : countTellingFacts(label));

/**
 * The order in which to look for their records. One with few facts fits any namesake, so it chooses last.
 * @type {<T>(items: T[], labeled: (item: T) => Labeled) => T[]}
 */
export const mostFactsFirst = (items, labeled) =>
  items
    .map((item) => ({ item, facts: factCount(labeled(item)) }))
    .sort((a, b) => b.facts - a.facts)
    .map(({ item }) => item);

/** @type {(whisky: Pick<Whisky, 'label' | 'entries'>) => string} */
const bottlingDigest = ({ label, entries }) =>
  digest(`${entries[0].name.digest}|${factsOf(label)}`);

/**
 * The parts of a row that change as its bottle is drunk. They are the row's own values, so that
 * other answers give the same digest.
 * @param {Entry} entry
 */
const stateDigest = ({ cells: { status, levelPct, openedAt, boughtOn, price, rating, date } }) =>
  digest(
    `${status?.value}|${levelPct?.value?.pct}|${openedAt?.key}|${boughtOn?.key}|` +
      `${price?.value?.price}|${rating?.text}|${date?.key}`,
  );

/**
 * In a list, each row is as many bottles as its quantity says.
 * @param {Whisky[]} whiskies
 * @returns {(entry: Entry) => Whisky}
 */
function lister(whiskies) {
  const makeId = idMaker();
  return (entry) => {
    const { name, label, cells, copies } = entry;
    const number = cells.rowId?.value;
    const entries = [entry];
    const what = number ? digest(`#${number}`) : bottlingDigest({ label, entries });
    const state = stateDigest(entry);
    for (let copy = 0; copy < copies; copy += 1) {
      // A spare must not take the id of an equal row below.
      const id = makeId(name.digest, what, copy > 0 ? digest(state) : state, number ? 'w' : 'i');
      whiskies.push({ id, label, entries, isSpare: copy > 0 });
    }
    if (whiskies.length > MOST_ROWS) {
      throw new Refusal(`This file holds more than ${grouped(MOST_ROWS)} bottles. Split it.`);
    }
    return whiskies[whiskies.length - copies];
  };
}

/**
 * In a log, the rows of one name share a whisky, unless a fact such as the ABV tells them apart.
 * @param {Whisky[]} whiskies
 * @returns {(entry: Entry) => Whisky}
 */
function joiner(whiskies) {
  /** @type {Map<string, Whisky[]>} */
  const byName = new Map();
  /** @type {Map<string, Whisky>} */
  const byFacts = new Map();
  return (entry) => {
    const name = `${entry.name.key}|${entry.variant}`;
    const facts = `${name}|${factsOf(entry.label)}`;
    let whisky =
      byFacts.get(facts) ??
      byName
        .get(name)
        ?.slice(0, MOST_NAMESAKES)
        .find(({ label }) => factsAgree(label, entry.label));
    if (!whisky) {
      whiskies.push((whisky = { id: '', label: { ...entry.label }, entries: [] }));
      addTo(byName, name, whisky);
    }
    byFacts.set(facts, whisky);
    const label = /** @type {Record<string, unknown>} */ (whisky.label);
    for (const fact in entry.label) label[fact] ??= entry.label[/** @type {keyof Label} */ (fact)];
    whisky.entries.push(entry);
    return whisky;
  };
}

/**
 * @param {Entry[]} entries
 * @param {Sheet} sheet
 */
export async function whiskiesOf(entries, { joins, each }) {
  /** @type {Whisky[]} */
  const whiskies = [];
  /** @type {Note[]} */
  const notes = [];
  const whiskyOf = (joins ? joiner : lister)(whiskies);
  await each(entries, (entry) => notes.push({ entry, whisky: whiskyOf(entry) }));
  const makeId = idMaker();
  await each(joins ? whiskies : [], (whisky) => {
    const state = digest(whisky.entries.map((entry) => entry.notes).join(''));
    whisky.id = makeId(whisky.entries[0].name.digest, bottlingDigest(whisky), state);
  });
  return { whiskies, notes };
}
