import { changedFields, findRecord, newId } from '../../common/collections.js';
import { batchActions } from '../../records/journal/journal.js';
import { selectJournal } from '../../records/journal/visible.js';
import { bottleAdded, bottleEdited, bottles } from '../../records/kinds/bottles.js';
import { purposeOf, unfinishedBottleDropped } from '../../records/kinds/unfinishedBottles.js';
import { wishDeleted } from '../../records/kinds/wishes.js';
import { changesIn, formToBottle } from './form.js';

/** @import { VolumeUnit } from '../../common/volume.js' */
/** @import { Journal } from '../../records/journal/journal.js' */
/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { UnfinishedBottle } from '../../records/kinds/unfinishedBottles.js' */
/** @import { Wish } from '../../records/kinds/wishes.js' */
/** @import { State } from '../../store.js' */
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

const IN_THE_CELLAR = /** @type {const} */ ({
  owned: true,
  status: 'sealed',
  levelPct: 100,
  openedAt: null,
});

/**
 * A bottle with what its wish knows.
 * An estimate is not what was paid, so the price stays as it is.
 * @param {Bottle} bottle
 * @param {Wish} wish
 * @returns {Bottle}
 */
const withWish = (bottle, wish) => ({
  ...bottle,
  name: wish.name,
  distillery: wish.distillery ?? bottle.distillery,
  region: wish.region ?? bottle.region,
  caskType: wish.caskType ?? bottle.caskType,
  abv: wish.abv ?? bottle.abv,
  peatLevel: wish.peatLevel ?? bottle.peatLevel,
  notes: [...new Set([bottle.notes, wish.note])].filter(Boolean).join('\n\n'),
});

/**
 * @param {Journal} journal
 * @param {FormPurpose} purpose
 * @param {string} newId For the bottle, if it is a new one.
 * @returns {FormStart}
 */
export function formStartOf(journal, { id, buy, copyOf, wishId }, newId) {
  const wish = journal.wishes.find((one) => (buy ? one.sourceId === id : one.id === wishId));
  const source = findRecord(journal.bottles, id ?? copyOf ?? wish?.sourceId);
  if (source && id && !(buy && !source.owned)) return { original: source, stored: source };

  const stored = source && !source.owned ? source : undefined;
  const copy = { ...(source ?? bottles.create({ id: newId })), id: newId, boughtOn: null };
  const bottle = { ...(stored ?? copy), ...IN_THE_CELLAR, keepSealed: false };
  return { original: wish ? withWish(bottle, wish) : bottle, stored, wish };
}

/**
 * What the form opens with, for a purpose or for the unfinished form that is taken up again.
 * @type {(state: State, params?: FormPurpose & {resumeId?: string}) =>
 *   {start: FormStart, purpose: FormPurpose, unfinished?: UnfinishedBottle}}
 */
export function selectBottleFormStart(state, params = {}) {
  const journal = selectJournal(state);
  const unfinished = findRecord(journal.unfinishedBottles, params.resumeId);
  const purpose = unfinished ? purposeOf(unfinished) : params;
  return { start: formStartOf(journal, purpose, unfinished?.id ?? newId()), purpose, unfinished };
}

/**
 * The one change that saves a form.
 * @param {BottleForm} form One that passed its schema.
 * @param {FormStart} start
 * @param {VolumeUnit} unit
 */
export function formSaved(form, { original, stored, wish }, unit) {
  const { id } = original;
  return batchActions(
    unfinishedBottleDropped(id),
    stored
      ? bottleEdited(id, { ...changedFields(stored, original), ...changesIn(form, original, unit) })
      : bottleAdded({ id, owned: true, ...formToBottle(form, original, unit) }),
    ...(wish ? [wishDeleted(wish.id)] : []),
  );
}
