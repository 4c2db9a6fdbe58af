import { object } from 'yup';
import { changedFields } from '../../common/collections.js';
import { formatDay, isDay } from '../../common/dates.js';
import { dayProblem, field, lineField, noteField, numberField } from '../../common/input/fields.js';
import { priceText, readPrice } from '../../common/input/prices.js';
import { fromMl, POUR_ML } from '../../common/volume.js';
import { abvText, readAbv, readAge, readBottleVolume, readLevel } from '../../whisky/fields.js';
import { toldBy } from './nameSuggestion.js';
import { formToStock, openingDayOf, stockToForm } from './stockForm.js';

/** @import { Reading } from '../../common/input/numbers.js' */
/** @import { VolumeUnit } from '../../common/volume.js' */
/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { Units } from '../../whisky/label.js' */
/** @import { FormStart } from './formStart.js' */

/** @typedef {ReturnType<typeof bottleToForm>} BottleForm */

/** @type {(ml: number, unit: VolumeUnit) => string} */
const sizeText = (ml, unit) => String(fromMl(ml, unit));

/**
 * @param {string} text
 * @param {Bottle} original
 * @param {VolumeUnit} unit
 * @returns {Reading}
 */
export const readSize = (text, original, unit) =>
  // The field shows a rounded figure, which must not replace the exact one.
  text === sizeText(original.volumeMl, unit)
    ? { value: original.volumeMl }
    : readBottleVolume(text, unit);

/**
 * What a tap on Sample changes in a new bottle. Nobody has a sample of 700 ml, so a size that the
 * form filled in goes along.
 * @type {(form: BottleForm, original: Bottle, unit: VolumeUnit) => Partial<BottleForm>}
 */
export function sampleToggled({ sample, volume }, original, unit) {
  const [ofBottle, ofSample] = [original.volumeMl, POUR_ML].map((ml) => sizeText(ml, unit));
  const [from, to] = sample ? [ofSample, ofBottle] : [ofBottle, ofSample];
  return { sample: !sample, ...(volume === from && !original.sample && { volume: to }) };
}

/** @type {(day: string | null, stored: string | null) => string | undefined} */
const optionalDayProblem = (day, stored) => (day === null ? undefined : dayProblem(day, stored));

/**
 * Two days that are already stored pass, so that they block no other edit.
 * @type {(form: BottleForm, original: Bottle) => string | undefined}
 */
function openingProblem(form, original) {
  const [opened, bought] = [openingDayOf(form), form.boughtOn];
  if (opened === original.openedAt && bought === original.boughtOn) return undefined;
  return (
    optionalDayProblem(opened, original.openedAt) ??
    (opened && isDay(bought) && opened < bought
      ? `That is before it was bought, on ${formatDay(bought)}.`
      : undefined)
  );
}

/**
 * @param {Bottle} bottle
 * @param {Units} units
 */
export const bottleToForm = (bottle, { volumeUnit, strengthUnit }) => ({
  name: bottle.name,
  abv: abvText(bottle.abv, strengthUnit),
  distillery: bottle.distillery ?? '',
  spiritType: bottle.spiritType,
  style: bottle.style ?? '',
  batch: bottle.batch ?? '',
  region: bottle.region ?? '',
  caskType: bottle.caskType ?? '',
  ageYears: String(bottle.ageYears ?? ''),
  volume: sizeText(bottle.volumeMl, volumeUnit),
  peatLevel: bottle.peatLevel,
  favorite: bottle.favorite,
  keepSealed: bottle.keepSealed,
  notes: bottle.notes,
  photoName: bottle.photoName,
  bottler: bottle.bottler ?? '',
  vintage: bottle.vintage ?? '',
  price: bottle.price === null ? '' : priceText(bottle.price),
  currency: bottle.currency ?? '',
  boughtOn: bottle.boughtOn,
  location: bottle.location ?? '',
  sample: bottle.sample,
  cameFrom: bottle.cameFrom ?? '',
  ...stockToForm(bottle),
});

/**
 * An import may have brought a bottle with no ABV, and an edit must not force anyone to invent one.
 * @param {FormStart} start
 */
const needsStrength = ({ original, stored }) =>
  original.owned && !(stored?.owned && stored.abv === null);

/**
 * A strength that is needed and left blank is the one that the name states, as "Lagavulin 16 43%" does.
 * @type {(form: BottleForm, start: FormStart, units: Units) => BottleForm}
 */
export const withStatedStrength = (form, start, { strengthUnit }) =>
  needsStrength(start) && !form.abv.trim()
    ? { ...form, abv: toldBy(form, strengthUnit).abv ?? '' }
    : form;

/**
 * @param {FormStart} start
 * @param {Units} units
 */
export function bottleSchema(start, units) {
  const { original } = start;
  const { volumeUnit, strengthUnit } = units;
  const required = needsStrength(start);
  return object({
    name: lineField('Name', `Give the ${original.owned ? 'bottle' : 'dram'} a name.`),
    abv: field(
      (_, form) =>
        readAbv(withStatedStrength(form, start, units).abv, strengthUnit, { required }).error,
    ),
    price: numberField((text) => readPrice(text)),
    caskType: lineField('Cask'),
    style: lineField('Style'),
    distillery: lineField('Distillery'),
    ageYears: numberField(readAge),
    region: lineField('Region'),
    bottler: lineField('Bottler'),
    vintage: lineField('Vintage'),
    batch: lineField('Batch or barrel'),
    volume: numberField((text) => readSize(text, original, volumeUnit)),
    levelPct: numberField(readLevel),
    boughtOn: field((_, form) => optionalDayProblem(form.boughtOn, original.boughtOn)),
    openedAt: field((_, form) => openingProblem(form, original)),
    currency: lineField('Currency'),
    location: lineField('Location'),
    cameFrom: lineField('From'),
    notes: noteField('The note'),
  });
}

/**
 * What a form says of the whisky, as far as it can be read.
 * @param {BottleForm} form
 * @param {Units} units
 */
export const labelIn = (form, { strengthUnit }) => ({
  name: form.name.trim(),
  distillery: form.distillery.trim() || null,
  spiritType: form.spiritType,
  style: form.style.trim() || null,
  batch: form.batch.trim() || null,
  region: form.region.trim() || null,
  caskType: form.caskType.trim() || null,
  ageYears: readAge(form.ageYears).value ?? null,
  abv: readAbv(form.abv, strengthUnit).value ?? null,
  peatLevel: form.peatLevel,
  bottler: form.bottler.trim() || null,
  vintage: form.vintage.trim() || null,
});

/**
 * @param {BottleForm} form One that passed {@link bottleSchema}.
 * @param {Bottle} original
 * @param {Units} units
 */
export function formToBottle(form, original, units) {
  const stock = formToStock(form, original);
  const { value: price = null, currency } = readPrice(form.price);
  return {
    ...labelIn(form, units),
    volumeMl: Number(readSize(form.volume, original, units.volumeUnit).value),
    ...stock,
    keepSealed: form.keepSealed && stock.status === 'sealed',
    favorite: form.favorite,
    notes: form.notes.trim(),
    photoName: form.photoName,
    price,
    // A sign typed with the amount wins, as a volume's unit does.
    currency: price === null ? null : (currency ?? (form.currency.trim() || null)),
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
 * @param {Units} units
 */
export function changesIn(form, original, units) {
  const fields = formToBottle(form, original, units);
  const before = formToBottle(bottleToForm(original, units), original, units);
  const changes = changedFields(before, fields);
  const { levelPct, status, openedAt, keepSealed } = fields;
  const opening = { status, openedAt, keepSealed };
  if ('levelPct' in changes || 'volumeMl' in changes) return { ...changes, ...opening, levelPct };
  return Object.keys(opening).some((name) => name in changes)
    ? { ...changes, ...opening }
    : changes;
}
