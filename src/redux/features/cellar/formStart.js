import { changedFields, findRecord, newId } from '../../common/collections.js';
import { isFlag } from '../../common/shapes.js';
import { groupOf, isUnset, stampOf } from '../../records/base/stamps.js';
import { batchActions, kindOf } from '../../records/journal/journal.js';
import { selectJournal } from '../../records/journal/visible.js';
import { bottleAdded, bottleEdited, bottles } from '../../records/kinds/bottles.js';
import { purposeOf, unfinishedBottleDropped } from '../../records/kinds/unfinishedBottles.js';
import { isIdea, wishDeleted } from '../../records/kinds/wishes.js';
import { readName } from '../../whisky/distilleries/readName.js';
import { areTwins, bottlingKey, findTwin } from '../../whisky/twins.js';
import { byCurrency } from './cost.js';
import { bottleToForm, changesIn, formToBottle, labelIn } from './form.js';
import { stockToForm } from './stockForm.js';

/** @import { Journal } from '../../records/journal/journal.js' */
/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { UnfinishedBottle } from '../../records/kinds/unfinishedBottles.js' */
/** @import { Wish } from '../../records/kinds/wishes.js' */
/** @import { State } from '../../store.js' */
/** @import { Units } from '../../whisky/label.js' */
/** @import { BottleForm } from './form.js' */

/**
 * What the bottle form is opened for. With none of these, it is a new bottle.
 * @typedef {object} FormPurpose
 * @property {string} [id] The bottle or dram to edit.
 * @property {boolean} [buy] That dram moves into the cellar.
 * @property {string} [copyOf] Another bottle like this one.
 * @property {string} [wishId] The wish that has come true.
 */

/**
 * @typedef {object} FormStart
 * @property {Bottle} original What the form shows at first.
 * @property {Bottle} [stored] The record that Save changes, if it adds none.
 * @property {Wish} [wish] Save removes it.
 */

/**
 * What the journal already has of a bottle that is being added.
 * @typedef {object} Matches
 * @property {Bottle} [dram] A dram that was tried. It becomes the bottle, and so brings its notes.
 * @property {Wish} [wish] Save removes it.
 */

/** @satisfies {Partial<Bottle>} */
const JUST_BOUGHT = {
  owned: true,
  status: 'sealed',
  levelPct: 100,
  openedAt: null,
  keepSealed: false,
  boughtOn: null,
  cameFrom: null,
};

/** @type {(notes: string, more: string) => string} */
const withNote = (notes, more) =>
  notes.includes(more) ? notes : [notes, more].filter(Boolean).join('\n\n');

/**
 * A bottle with what its wish knows. An estimate is not what was paid, so it gives no price.
 * @type {(bottle: Bottle, wish: Wish) => Bottle}
 */
const withWish = (bottle, wish) => ({
  ...bottle,
  // "A whisky at 46%" is no name, and whatever was bought for it has a strength of its own.
  name: isIdea(wish) ? '' : wish.name,
  abv: isIdea(wish) ? null : (wish.abv ?? bottle.abv),
  distillery: wish.distillery ?? bottle.distillery,
  region: wish.region ?? bottle.region,
  caskType: wish.caskType ?? bottle.caskType,
  peatLevel: wish.peatLevel ?? bottle.peatLevel,
  notes: withNote(bottle.notes, wish.note),
});

/**
 * The bottle that a wish is for, before the wish's own details.
 * @type {(journal: Journal, wish: Wish, blank: Bottle) => Bottle}
 */
function wishedBottle(journal, wish, blank) {
  const source = findRecord(journal.bottles, wish.sourceId);
  // A wish that was renamed is for another whisky than the one that it came from.
  if (!source || !areTwins(source, wish)) {
    return { ...blank, spiritType: readName(wish.name).spiritType ?? blank.spiritType };
  }
  const { id, price, currency, location, sample } = blank;
  return {
    ...source,
    ...JUST_BOUGHT,
    ...{ id, price, currency, location, sample },
    batch: source.owned ? null : source.batch,
    volumeMl: source.owned && !source.sample ? source.volumeMl : blank.volumeMl,
  };
}

/**
 * @param {Journal} journal
 * @param {FormPurpose} purpose
 * @param {string} newId For the bottle, if it is a new one.
 * @returns {FormStart}
 */
export function formStartOf(journal, { id, buy, copyOf, wishId }, newId) {
  const volumeMl = journal.settings.bottleMl;
  const source = findRecord(journal.bottles, id ?? copyOf);
  if (source && copyOf) return { original: { ...source, ...JUST_BOUGHT, id: newId } };
  if (source && (source.owned || !buy)) return { original: source, stored: source };
  if (source) {
    const bought = { ...source, ...JUST_BOUGHT, volumeMl };
    const wish = findTwin(journal.wishes, source);
    const original = wish ? { ...withWish(bought, wish), name: source.name } : bought;
    return { original, stored: source, wish };
  }

  const blank = bottles.create({ id: newId, owned: true, volumeMl });
  const wish = findRecord(journal.wishes, wishId);
  return { original: wish ? withWish(wishedBottle(journal, wish, blank), wish) : blank, wish };
}

/**
 * Format 2 did not note what was typed, so that is every field that has not changed in the bottle
 * since. With a form unfinished, 0.2.0 could only pour from the bottle, star it and fill its blanks.
 * @type {(unfinished: UnfinishedBottle, bottle: Bottle, journal: Journal) => string[]}
 */
function presumedTyped({ form, updatedAt }, bottle, { pours }) {
  const isNewer = (/** @type {string} */ group) => stampOf(bottle, group) > updatedAt;
  const isPoured =
    ['level', 'opening'].some(isNewer) ||
    pours.some((pour) => pour.bottleId === bottle.id && pour.updatedAt > updatedAt);
  return Object.entries(form).flatMap(([name, value]) => {
    if (name in stockToForm(bottle)) return isPoured ? [] : name;
    const group = groupOf(kindOf('bottles'), name === 'volume' ? 'volumeMl' : name);
    const mayBeStale = bottle.stamps?.[group] || isUnset(value) || isFlag(value);
    return isNewer(group) && mayBeStale ? [] : name;
  });
}

/**
 * What was typed in an edit, laid over today's bottle, which may have been poured from since.
 * @type {(form: BottleForm, typed: string[], today: BottleForm) => BottleForm}
 */
const resumedEdit = (form, typed, today) => ({
  ...today,
  ...Object.fromEntries(Object.entries(form).filter(([name]) => typed.includes(name))),
});

/**
 * What the form opens with, for a purpose or for the unfinished form that is taken up again. Editing
 * a bottle takes up its unfinished form too, since Save ends that.
 * @type {(state: State, params?: FormPurpose & {resumeId?: string, name?: string}) =>
 *   {start: FormStart, initial: BottleForm, purpose: FormPurpose, resumed?: BottleForm}}
 */
export function selectBottleFormStart(state, params = {}) {
  const journal = selectJournal(state);
  const unfinished = findRecord(journal.unfinishedBottles, params.resumeId ?? params.id);
  const purpose = unfinished && params.resumeId ? purposeOf(unfinished) : params;
  const start = formStartOf(journal, purpose, unfinished?.id ?? newId());
  const initial = bottleToForm(start.original, journal.settings);
  if (params.name) initial.name = params.name;
  // The price's label shows it, and it is stored only with a price.
  if (!initial.price) initial.currency ||= byCurrency(journal.bottles)[0]?.currency ?? '';
  if (!unfinished || !start.stored) return { start, initial, purpose, resumed: unfinished?.form };
  const typed = unfinished.typed ?? presumedTyped(unfinished, start.stored, journal);
  return { start, initial, purpose, resumed: resumedEdit(unfinished.form, typed, initial) };
}

/**
 * The tried dram and the wish that a form describes, beyond those that it was opened for.
 * @type {(journal: Journal, form: BottleForm, start: FormStart, units: Units) => Matches}
 */
export function matchesFor(journal, form, { stored, wish }, units) {
  const label = labelIn(form, units);
  if (stored || !label.name) return {};
  // This runs on every keystroke, and a record's key is remembered.
  const key = bottlingKey(label);
  const namesakes = journal.bottles.filter((one) => !one.owned && bottlingKey(one) === key);
  return {
    dram: findTwin(namesakes, label),
    // A sample is how people make up their mind about a wish.
    wish: wish || form.sample ? undefined : findTwin(journal.wishes, label),
  };
}

/**
 * The edit that makes a tried dram the new bottle. The dram keeps what the form leaves blank,
 * but not whoever brought it.
 * @type {(dram: Bottle, fields: ReturnType<typeof formToBottle>) => Partial<Bottle>}
 */
const dramBought = (dram, { volumeMl, levelPct, status, openedAt, notes, ...label }) => ({
  ...JUST_BOUGHT,
  ...changedFields(bottles.create({ id: dram.id }), label),
  ...{ volumeMl, levelPct, status, openedAt },
  notes: withNote(notes, dram.notes),
});

/**
 * The one change that saves a form.
 * @param {BottleForm} form One that passed its schema.
 * @param {FormStart} start
 * @param {Units} units
 * @param {Matches} [matches] Those that the user agrees with.
 */
export function formSaved(form, { original, stored, wish }, units, matches = {}) {
  const { id } = original;
  const typed = formToBottle(form, original, units);
  const fields = { ...typed, notes: withNote(typed.notes, matches.wish?.note ?? '') };
  const granted = wish ?? matches.wish;

  function saved() {
    if (stored) {
      const changes = { ...changedFields(stored, original), ...changesIn(form, original, units) };
      return bottleEdited(id, changes);
    }
    if (matches.dram) return bottleEdited(matches.dram.id, dramBought(matches.dram, fields));
    return bottleAdded({ id, owned: true, ...fields });
  }
  return batchActions(
    unfinishedBottleDropped(id),
    saved(),
    ...(granted ? [wishDeleted(granted.id)] : []),
  );
}
