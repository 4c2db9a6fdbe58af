import { object } from 'yup';
import { changedFields } from '../../common/collections.js';
import { dayProblem, field, lineField, noteField, numberField } from '../../common/input/fields.js';
import { readNumber } from '../../common/input/numbers.js';
import { formatPrice, readPrice } from '../../common/input/prices.js';
import { fromMl } from '../../common/volume.js';
import { ABV, readAge, readBottleVolume, readLevel } from '../../whisky/fields.js';
import { formToStock, openingDayOf, stockToForm } from './stockForm.js';

/** @import { Reading } from '../../common/input/numbers.js' */
/** @import { VolumeUnit } from '../../common/volume.js' */
/** @import { Bottle } from '../../records/kinds/bottles.js' */

/** @typedef {ReturnType<typeof bottleToForm>} BottleForm */

/**
 * @param {string} text
 * @param {Bottle} original
 * @param {VolumeUnit} unit
 * @returns {Reading}
 */
export const readSize = (text, original, unit) =>
  // The field shows a rounded figure, which must not replace the exact one.
  text === String(fromMl(original.volumeMl, unit))
    ? { value: original.volumeMl }
    : readBottleVolume(text, unit);

/** @type {(text: string, bottle: Bottle) => Reading} */
const readAbv = (text, { owned }) => readNumber(text, owned ? ABV : { ...ABV, missing: undefined });

/** @type {(day: string | null, stored: string | null) => string | undefined} */
const optionalDayProblem = (day, stored) => (day === null ? undefined : dayProblem(day, stored));

/**
 * @param {Bottle} bottle
 * @param {VolumeUnit} unit
 */
export const bottleToForm = (bottle, unit) => ({
  name: bottle.name,
  abv: String(bottle.abv ?? ''),
  distillery: bottle.distillery ?? '',
  spiritType: bottle.spiritType,
  style: bottle.style ?? '',
  batch: bottle.batch ?? '',
  region: bottle.region ?? '',
  caskType: bottle.caskType ?? '',
  ageYears: String(bottle.ageYears ?? ''),
  volume: String(fromMl(bottle.volumeMl, unit)),
  peatLevel: bottle.peatLevel,
  favorite: bottle.favorite,
  keepSealed: bottle.keepSealed,
  notes: bottle.notes,
  photoName: bottle.photoName,
  bottler: bottle.bottler ?? '',
  vintage: bottle.vintage ?? '',
  price: bottle.price === null ? '' : formatPrice(bottle.price, null),
  currency: bottle.currency ?? '',
  boughtOn: bottle.boughtOn,
  location: bottle.location ?? '',
  sample: bottle.sample,
  cameFrom: bottle.cameFrom ?? '',
  ...stockToForm(bottle),
});

/**
 * @param {Bottle} original
 * @param {VolumeUnit} unit
 */
export const bottleSchema = (original, unit) =>
  object({
    name: lineField('Name', `Give the ${original.owned ? 'bottle' : 'dram'} a name.`),
    abv: numberField((text) => readAbv(text, original)),
    ageYears: numberField(readAge),
    distillery: lineField('Distillery'),
    style: lineField('Style'),
    batch: lineField('Batch or barrel'),
    region: lineField('Region'),
    caskType: lineField('Cask'),
    volume: numberField((text) => readSize(text, original, unit)),
    levelPct: numberField(readLevel),
    openedAt: field((_, form) => optionalDayProblem(openingDayOf(form), original.openedAt)),
    notes: noteField('The note'),
    bottler: lineField('Bottler'),
    vintage: lineField('Vintage'),
    price: numberField((text) => readPrice(text)),
    currency: lineField('Currency'),
    boughtOn: field((_, form) => optionalDayProblem(form.boughtOn, original.boughtOn)),
    location: lineField('Location'),
    cameFrom: lineField('From'),
  });

/**
 * @param {BottleForm} form One that passed {@link bottleSchema}.
 * @param {Bottle} original
 * @param {VolumeUnit} unit
 */
export function formToBottle(form, original, unit) {
  const stock = formToStock(form, original);
  const price = readPrice(form.price);
  return {
    name: form.name.trim(),
    distillery: form.distillery.trim() || null,
    spiritType: form.spiritType,
    style: form.style.trim() || null,
    batch: form.batch.trim() || null,
    region: form.region.trim() || null,
    caskType: form.caskType.trim() || null,
    ageYears: readAge(form.ageYears).value ?? null,
    abv: readAbv(form.abv, original).value ?? null,
    volumeMl: Number(readSize(form.volume, original, unit).value),
    ...stock,
    keepSealed: form.keepSealed && stock.status === 'sealed',
    peatLevel: form.peatLevel,
    favorite: form.favorite,
    notes: form.notes.trim(),
    photoName: form.photoName,
    bottler: form.bottler.trim() || null,
    vintage: form.vintage.trim() || null,
    price: price.value ?? null,
    // A sign typed with the amount wins, as a volume's unit does.
    currency: price.currency ?? (form.currency.trim() || null),
    boughtOn: form.boughtOn,
    location: form.location.trim() || null,
    sample: form.sample,
    cameFrom: form.cameFrom.trim() || null,
  };
}

/**
 * What the user changed. A level is a reading, which takes the place of the pours so far, so it is
 * given only if it was changed, or if another size would move it.
 * @param {BottleForm} form One that passed {@link bottleSchema}.
 * @param {Bottle} original
 * @param {VolumeUnit} unit
 */
export function changesIn(form, original, unit) {
  const fields = formToBottle(form, original, unit);
  const changes = changedFields(formToBottle(bottleToForm(original, unit), original, unit), fields);
  const { levelPct, status, openedAt, keepSealed } = fields;
  const opening = { status, openedAt, keepSealed };
  if ('levelPct' in changes || 'volumeMl' in changes) return { ...changes, ...opening, levelPct };
  return Object.keys(opening).some((name) => name in changes)
    ? { ...changes, ...opening }
    : changes;
}
