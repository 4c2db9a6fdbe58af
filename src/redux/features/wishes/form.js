import { object } from 'yup';
import { lineField, noteField, numberField } from '../../common/input/fields.js';
import { readNumber } from '../../common/input/numbers.js';
import { formatPrice, readPrice } from '../../common/input/prices.js';
import { ABV } from '../../whisky/fields.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Wish } from '../../records/kinds/wishes.js' */

/** @typedef {ReturnType<typeof wishToForm>} WishForm */

/** @param {string} text */
const readAbv = (text) => readNumber(text, { ...ABV, missing: undefined });

/** @param {Wish} wish */
export const wishToForm = (wish) => ({
  name: wish.name,
  distillery: wish.distillery ?? '',
  region: wish.region ?? '',
  caskType: wish.caskType ?? '',
  abv: String(wish.abv ?? ''),
  peatLevel: wish.peatLevel,
  estPrice: wish.estPrice === null ? '' : formatPrice(wish.estPrice, null),
  currency: wish.currency ?? '',
  priority: wish.priority,
  note: wish.note,
});

export const WISH_SCHEMA = object({
  name: lineField('Name', 'Give the wish a name.'),
  estPrice: numberField((text) => readPrice(text)),
  currency: lineField('Currency'),
  note: noteField('The note'),
  distillery: lineField('Distillery'),
  abv: numberField(readAbv),
  region: lineField('Region'),
  caskType: lineField('Cask'),
});

/** @param {WishForm} form One that passed {@link WISH_SCHEMA}. */
export function formToWish(form) {
  const price = readPrice(form.estPrice);
  return {
    name: form.name.trim(),
    distillery: form.distillery.trim() || null,
    region: form.region.trim() || null,
    caskType: form.caskType.trim() || null,
    abv: readAbv(form.abv).value ?? null,
    peatLevel: form.peatLevel,
    estPrice: price.value ?? null,
    currency: price.currency ?? (form.currency.trim() || null),
    priority: form.priority,
    note: form.note.trim(),
  };
}

/** @param {Bottle} bottle */
export const wishFor = ({ id, name, distillery, region, caskType, abv, peatLevel }) => ({
  sourceId: id,
  name,
  distillery,
  region,
  caskType,
  abv,
  peatLevel,
});
