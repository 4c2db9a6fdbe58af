import { noteProblem } from '../../input/fields.js';
import { digest, idMaker, partsOf } from '../identity.js';
import { factsAgree, tastingLikeness } from './known.js';
import { bottlingDigest, changedBottle, joinParagraphs, newBottle, newTasting } from './records.js';

/** @import { Bottle } from '../../bottles/kind.js' */
/** @import { Sheet } from '../planFile.js' */
/** @import { Entry } from './entry.js' */
/** @import { Known } from './known.js' */

/** @typedef {{entry: Entry, id: string, what: string, unchanged: boolean, found?: Bottle}} Match */

/**
 * The parts of a row that change as its bottle is drunk. They are the row's own values, so that
 * other answers give the same digest.
 * @param {Entry} entry
 */
const stateDigest = ({ cells: { status, levelPct, openedAt, boughtOn, price, rating, date } }) =>
  digest(
    `${status?.value}|${levelPct?.value?.pct}|${openedAt?.value}|${boughtOn?.value}|` +
      `${price?.value?.price}|${rating?.value}|${date?.value}`,
  );

/**
 * A bottle of this row's bottling that was typed in, or came from another file.
 * @param {Match} match
 * @param {Known['bottles']} shelf
 */
function takeTwin({ entry: { nameKey, label, stock }, id }, shelf) {
  const numbered = partsOf(id).source === 'w';
  /** @type {(bottle: Bottle) => boolean} Two numbers at Whiskybase are two bottles. */
  const fits = (bottle) =>
    !(numbered && partsOf(bottle.id).source === 'w') && factsAgree(label, bottle);
  return (
    shelf.takeAlike(nameKey, (one) => one.owned && one.status === stock.status && fits(one)) ??
    shelf.takeAlike(nameKey, (one) => one.owned && fits(one)) ??
    shelf.takeAlike(nameKey, fits)
  );
}

/**
 * A dram that was only tried becomes the bottle, as with "I bought it". What it has, it keeps.
 * @param {Bottle} dram
 * @param {Entry} entry
 * @param {string} at
 */
function bought(dram, { label, stock, notes }, at) {
  const has = Object.entries(dram).filter(([field, value]) => field in label && value !== null);
  const changes = {
    ...label,
    ...Object.fromEntries(has),
    ...stock,
    favorite: dram.favorite || stock.favorite,
    createdAt: dram.createdAt,
    notes: dram.notes.includes(notes) ? dram.notes : joinParagraphs(dram.notes, notes),
  };
  return noteProblem(changes.notes, 'Notes') ? undefined : changedBottle(dram, changes, at);
}

/**
 * Adds a list in which each row is one bottle.
 * @param {Entry[]} entries
 * @param {Known} known
 * @param {Sheet} sheet
 */
export async function addCollection(entries, known, { each, outcome, ask, at }) {
  const makeId = idMaker();
  /** @type {Match[]} */
  const matches = [];
  // The surest matches come first, or a new twin would take the place of the row below it.
  await each(entries, (entry) => {
    const number = entry.cells.rowId?.value;
    const what = number ? digest(`#${number}`) : bottlingDigest(entry.nameKey, entry.label);
    const id = makeId(entry.nameKey, what, stateDigest(entry), number ? 'w' : 'i');
    const found = known.bottles.take(known.bottles.byId.get(id));
    matches.push({ entry, id, what, found, unchanged: Boolean(found) });
  });
  await each(matches, (match) => {
    match.found ??= known.bottles.takeEarlier(match.what);
  });

  await each(matches, (match) => {
    const { entry, id, unchanged } = match;
    const { row, label, tasting, ownDay } = entry;
    let found = match.found ?? takeTwin(match, known.bottles);
    if (found?.owned && !match.found && ask('twins') === 'new') found = undefined;

    let bottle = found?.owned || unchanged ? found : found && bought(found, entry, at);
    const isKnown = Boolean(bottle) && bottle === found;
    if (!bottle) outcome.bottles.push((bottle = newBottle(id, entry, at)));
    else if (!isKnown) {
      outcome.changed.set(bottle.id, bottle);
      outcome.remark(row, [['A dram that you had tried becomes the bottle, with its tastings.']]);
    }
    if (!isKnown) outcome.remark(row, entry.remarks);

    if (tasting && !unchanged) {
      const tastingId = `t-${digest(`${bottle.id} ${ownDay}`)}`;
      const isThere =
        known.tastings.byId.has(tastingId) ||
        known.tastings.takeAlike(tastingLikeness(bottle.id, tasting));
      if (!isThere) {
        outcome.tastings.push(newTasting(tastingId, bottle, tasting, at));
        return outcome.remark(row, entry.tastingRemarks);
      }
    }
    if (isKnown) outcome.haveAlready(row, label.name, bottle.name);
  });
}
