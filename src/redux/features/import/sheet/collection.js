import { noteProblem } from '../../../common/input/fields.js';
import { factsAgree } from '../../../whisky/twins.js';
import { digest, idMaker, partsOf } from '../rows/identity.js';
import { tastingLikeness } from './known.js';
import { LABEL_FACTS } from './label.js';
import { bottlingDigest, joinParagraphs, newBottle, newTasting } from './records.js';

/** @import { Bottle } from '../../../records/kinds/bottles.js' */
/** @import { Sheet } from '../planFile.js' */
/** @import { Entry } from './entry.js' */
/** @import { Known } from './known.js' */

/** @typedef {{entry: Entry, id: string, what: string, found?: Bottle}} Match */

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
 * A bottle of this row's bottling that was typed in, or came from another file.
 * @param {Match} match
 * @param {Known['bottles']} index
 */
function takeTwin({ entry: { name, label, stock }, id }, index) {
  const numbered = partsOf(id).source === 'w';
  /** @type {(bottle: Bottle) => boolean} Two numbers at Whiskybase are two bottles. */
  const fits = (bottle) =>
    !(numbered && partsOf(bottle.id).source === 'w') && factsAgree(label, bottle);
  return (
    index.takeAlike(
      Object.values(name),
      (one) => one.owned && one.status === stock.status && fits(one),
    ) ??
    index.takeAlike(Object.values(name), (one) => one.owned && fits(one)) ??
    index.takeAlike(Object.values(name), fits)
  );
}

/**
 * A dram that was only tried becomes the bottle, as with "I bought it". What it has, it keeps.
 * @param {Bottle} dram
 * @param {Entry} entry
 */
function bought(dram, { label, stock, notes }) {
  const has = LABEL_FACTS.filter((fact) => dram[fact] !== null).map((fact) => [fact, dram[fact]]);
  const changes = {
    ...stock,
    ...label,
    ...Object.fromEntries(has),
    name: dram.name,
    favorite: dram.favorite || stock.favorite,
    createdAt: dram.createdAt,
    notes: dram.notes.includes(notes) ? dram.notes : joinParagraphs(dram.notes, notes),
  };
  return noteProblem(changes.notes, 'Notes') ? undefined : { ...dram, ...changes };
}

/**
 * Adds a list in which each row is one bottle.
 * @param {Known} known
 * @param {Sheet} sheet
 */
export function collectionAdder(known, { each, outcome, ask, at, staysDeleted }) {
  const makeId = idMaker();
  /** @type {Match[]} Rows that may be in the journal, in another state or by another way. */
  const unsure = [];

  /** @type {(entry: Entry, id: string, found?: Bottle) => void} */
  function add(entry, id, found) {
    const { row, label, tasting, ownDay } = entry;
    if (!found && staysDeleted('bottles', id)) return outcome.leaveDeleted(row, label.name);
    let bottle = found?.owned ? found : found && bought(found, entry);
    const isKnown = Boolean(found?.owned);
    if (!bottle) outcome.bottles.push((bottle = newBottle(id, entry, at)));
    else if (!isKnown) {
      outcome.changed.set(bottle.id, bottle);
      outcome.remark(row, [['A dram that you had tried becomes the bottle, with its tastings.']]);
    }
    if (!isKnown) outcome.remark(row, entry.remarks);

    if (tasting) {
      const tastingId = `t-${digest(`${bottle.id} ${ownDay}`)}`;
      const isThere =
        known.tastings.byId.has(tastingId) ||
        (found && known.tastings.takeAlike([tastingLikeness(bottle.id, tasting)]));
      if (!isThere && !staysDeleted('tastings', tastingId)) {
        outcome.tastings.push(newTasting(tastingId, bottle, tasting, at));
        return outcome.remark(row, entry.tastingRemarks);
      }
    }
    if (isKnown) outcome.haveAlready(row, label.name, bottle.name);
  }

  /** @param {Entry} entry */
  function take(entry) {
    const { row, name, label, cells } = entry;
    const number = cells.rowId?.value;
    const what = number ? digest(`#${number}`) : bottlingDigest(name.digest, label);
    const id = makeId(name.digest, what, stateDigest(entry), number ? 'w' : 'i');
    if (
      !known.bottles.byWhat.has(what) &&
      !Object.values(name).some((one) => known.bottles.byLikeness.has(one))
    ) {
      return add(entry, id);
    }
    const unchanged = known.bottles.take(known.bottles.byId.get(id));
    if (unchanged) outcome.haveAlready(row, label.name, unchanged.name);
    else unsure.push({ entry, id, what });
  }

  /** The surest matches come first, or a new twin would take the place of the row below it. */
  async function finish() {
    await each(unsure, (match) => {
      match.found = known.bottles.takeEarlier(match.what);
    });
    await each(unsure, (match) => {
      const twin = match.found ? undefined : takeTwin(match, known.bottles);
      const isAnother = twin?.owned && ask('twins') === 'new';
      add(match.entry, match.id, isAnother ? undefined : (match.found ?? twin));
    });
  }
  return { take, finish };
}
