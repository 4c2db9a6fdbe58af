import { fold } from '../../../common/text.js';
import { noteLine } from '../rows/cells.js';
import { digest, idMaker } from '../rows/identity.js';
import { joinLines } from './entry.js';
import { tastingLikeness } from './known.js';
import { abvProblem, LABEL_FACTS } from './label.js';
import { newTasting } from './records.js';
import { homeOf, whiskyFinder } from './whiskies.js';

/** @import { Bottle } from '../../../records/kinds/bottles.js' */
/** @import { Tasting } from '../../../records/kinds/tastings.js' */
/** @import { Sheet } from '../planFile.js' */
/** @import { Entry, Impressions } from './entry.js' */
/** @import { Known } from './known.js' */
/** @import { Whisky } from './whiskies.js' */

/** @typedef {{entry: Entry, whisky: Whisky, id: string, what: string, found?: Tasting, isDeleted?: boolean}} Match */

const FACTS = /** @type {const} */ ([...LABEL_FACTS, 'price', 'location']);

/**
 * The comment, with what the row says of the bottle and the bottle itself does not.
 * @param {Entry} entry
 * @param {Impressions} tasting
 * @param {Bottle} bottle
 */
function commentFor({ label, stock, cells }, { comment }, bottle) {
  let text = comment;
  for (const fact of FACTS) {
    const cell = cells[fact];
    const said = cell && (fact === 'price' || fact === 'location' ? stock[fact] : label[fact]);
    if (!cell || (said ?? bottle[fact]) === bottle[fact]) continue;
    if (fold(String(said)) === fold(String(bottle[fact]))) continue;
    text = joinLines(text, noteLine(cell.column.header, cell.text));
  }
  return text;
}

/**
 * A tasting is known by its whisky and its day, and by all its words if it has no day.
 * @param {Entry} entry
 * @param {Impressions} tasting
 */
function digestsOf({ name, ownDay, cells }, { place, nose, palate, finish }) {
  const state = digest(`${cells.rating?.text}|${place}|${nose}|${palate}|${finish}`);
  return { state, what: digest(`${name.digest}|${ownDay || state}`) };
}

/**
 * Adds a list in which the rows of one whisky share a bottle.
 * @param {Known} known
 * @param {Sheet} sheet
 */
export function logAdder(known, sheet) {
  const { each, outcome, at, staysDeleted } = sheet;
  const makeId = idMaker();
  const whiskyOf = whiskyFinder();
  /** @type {Match[]} */
  const matches = [];

  /** @param {Entry} entry */
  function take(entry) {
    const whisky = whiskyOf(entry);
    if (!entry.tasting) return void matches.push({ entry, whisky, id: '', what: '' });
    const { what, state } = digestsOf(entry, entry.tasting);
    const id = makeId(entry.name.digest, what, state);
    const found = known.tastings.take(known.tastings.byId.get(id));
    matches.push({ entry, whisky, id, what, found });
  }

  /** @param {Match} match */
  function add({ entry, whisky, id, found, isDeleted }) {
    const { row, label, tasting, cells } = entry;
    if (isDeleted) return outcome.leaveDeleted(row, label.name);
    if (found) return outcome.haveAlready(row, label.name);
    const home = (whisky.home ??= homeOf(whisky, known.bottles, makeId, sheet));
    const { bottle, isNew, noted } = home;
    if (home.isDeleted) return outcome.leaveDeleted(row, label.name);
    if (!bottle) return outcome.leaveOut(row, label.name, abvProblem(cells));
    const problem = noted.get(entry);
    if (problem) return outcome.leaveOut(row, label.name, problem);

    const tasted =
      tasting && (isNew || !known.tastings.takeAlike([tastingLikeness(bottle.id, tasting)]));
    if (!tasted && !isNew && !noted.has(entry)) {
      return outcome.haveAlready(row, label.name, bottle.name);
    }
    outcome.remark(row, entry.remarks);
    if (!isNew) outcome.remark(row, [['A row joins the bottle of that name in your journal.']]);
    else if (entry !== whisky.entries[0]) {
      outcome.remark(row, [['A row joins the bottle of an earlier row with that name.']]);
    }
    if (!tasted) return;
    tasting.comment = commentFor(entry, tasting, bottle);
    outcome.tastings.push(newTasting(id, bottle, tasting, at));
    outcome.remark(row, entry.tastingRemarks);
  }

  async function finish() {
    await each(matches, (match) => {
      match.found ??= known.tastings.takeEarlier(match.what);
      match.whisky.tastedFrom ??= match.found?.bottleId;
      if (!match.id || match.found) return;
      match.isDeleted = staysDeleted('tastings', match.id);
      match.whisky.isTasted ||= !match.isDeleted;
    });
    await each(matches, add);
  }
  return { take, finish };
}
