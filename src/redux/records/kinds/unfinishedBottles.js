import { changedFields } from '../../common/collections.js';
import { isFlag, isLine, isLineOrNull, isListOf, isNote, isWhole } from '../../common/shapes.js';
import { compareText } from '../../common/text.js';
import { BOTTLE_LIMITS, SPIRIT_TYPES, STATUSES } from '../../whisky/label.js';
import { defineKind } from '../base/defineKind.js';

/** @import { BottleForm } from '../../features/cellar/form.js' */
/** @import { FormPurpose } from '../../features/cellar/formStart.js' */
/** @import { KindDefinition, Stored } from '../base/defineKind.js' */

/**
 * A bottle form as typed, kept from when the camera opens, since Android may end the app behind it.
 * It has the id of its bottle, so it is an edit if that bottle exists.
 * @typedef {Stored & {buy: boolean, copyOf: string | null, wishId: string | null,
 *   form: BottleForm, typed?: string[]}} UnfinishedBottle `typed` names the fields that the user
 *   changed. Format 2 did not tell.
 */

/** @type {BottleForm} A stored form has every one of these fields. */
const BLANK_FORM = {
  name: '',
  abv: '',
  distillery: '',
  spiritType: 'whisky',
  style: '',
  batch: '',
  region: '',
  caskType: '',
  ageYears: '',
  volume: '700',
  peatLevel: null,
  favorite: false,
  keepSealed: false,
  notes: '',
  photoName: null,
  bottler: '',
  vintage: '',
  price: '',
  currency: '',
  boughtOn: null,
  location: '',
  sample: false,
  cameFrom: '',
  status: 'sealed',
  levelPct: '100',
  openLevel: '100',
  openedAt: null,
  opensToday: true,
};

/** @param {any} form */
const isForm = (form) =>
  SPIRIT_TYPES.includes(form?.spiritType) &&
  STATUSES.includes(form.status) &&
  (form.peatLevel === null || isWhole(form.peatLevel, BOTTLE_LIMITS.peatLevel)) &&
  [form.openedAt, form.boughtOn, form.photoName].every(isLineOrNull) &&
  Object.entries(BLANK_FORM).every(
    ([name, blank]) => blank === null || (isFlag(blank) ? isFlag : isNote)(form[name]),
  );

export const unfinishedBottles = defineKind(
  /** @type {KindDefinition<UnfinishedBottle>} */ ({
    prefix: 'bottleDraft:',
    noun: 'unfinished bottle',
    defaults: { buy: false, copyOf: null, wishId: null, form: BLANK_FORM },
    hasShape: ({ buy, copyOf, wishId, form, typed = [] }) =>
      isFlag(buy) &&
      isLineOrNull(copyOf) &&
      isLineOrNull(wishId) &&
      isForm(form) &&
      isListOf(typed, isLine),
    order: (a, b) => compareText(b.updatedAt, a.updatedAt) || compareText(b.id, a.id),
    photoOf: ({ form }) => form.photoName,
    draftOf: 'bottles',
    links: { copyOf: { to: 'bottles' }, wishId: { to: 'wishes' } },
    words: ['form.notes', 'form.photoName'],
  }),
);

/** @param {string} id */
export const unfinishedBottleDropped = (id) => unfinishedBottles.deleted(id, { erase: true });

/**
 * @param {string} id
 * @param {FormPurpose} purpose
 * @param {BottleForm} form
 * @param {BottleForm} initial The form before anything was typed.
 */
export function unfinishedBottleKept(id, { buy = false, copyOf, wishId }, form, initial) {
  const typed = Object.keys(changedFields(initial, form));
  return unfinishedBottles.added(
    { id, buy, copyOf: copyOf ?? null, wishId: wishId ?? null, form, typed },
    { base: {} },
  );
}

/** @type {(unfinished: UnfinishedBottle) => FormPurpose} */
export const purposeOf = ({ id, buy, copyOf, wishId }) =>
  copyOf ? { copyOf } : wishId ? { wishId } : { id, buy };
