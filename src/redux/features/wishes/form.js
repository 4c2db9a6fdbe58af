import { object } from 'yup';
import { lineField, noteField, numberField } from '../../common/input/fields.js';
import { priceText, readPrice } from '../../common/input/prices.js';
import { abvText, readAbv } from '../../whisky/fields.js';

/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Wish } from '../../records/kinds/wishes.js' */
/** @import { StrengthUnit } from '../../whisky/label.js' */

/** @typedef {ReturnType<typeof wishToForm>} WishForm */

/**
 * @param {Wish} wish
 * @param {StrengthUnit} unit
 */
export const wishToForm = (wish, unit) => ({
  name: wish.name,
  distillery: wish.distillery ?? '',
  region: wish.region ?? '',
  caskType: wish.caskType ?? '',
  abv: abvText(wish.abv, unit),
  peatLevel: wish.peatLevel,
  estPrice: wish.estPrice === null ? '' : priceText(wish.estPrice),
  currency: wish.currency ?? '',
  priority: wish.priority,
  note: wish.note,
});

/** @param {StrengthUnit} unit */
export const wishSchema = (unit) =>
  object({
    name: lineField('Name', 'Give the wish a name.'),
    estPrice: numberField((text) => readPrice(text)),
    currency: lineField('Currency'),
    note: noteField('The note'),
    distillery: lineField('Distillery'),
    abv: numberField((text) => readAbv(text, unit)),
    region: lineField('Region'),
    caskType: lineField('Cask'),
  });

/**
 * @param {WishForm} form One that passed {@link wishSchema}.
 * @param {StrengthUnit} unit
 */
export function formToWish(form, unit) {
  const price = readPrice(form.estPrice);
  return {
    name: form.name.trim(),
    distillery: form.distillery.trim() || null,
    region: form.region.trim() || null,
    caskType: form.caskType.trim() || null,
    abv: readAbv(form.abv, unit).value ?? null,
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
