import { object } from 'yup';
import { today } from '../common/dates.js';
import { fromMl } from '../common/volume.js';
import { dayProblem, field, lineField, noteField, numberField } from '../input/fields.js';
import { ABV, LEVEL_LIMITS, readNumber, readVolume } from '../input/numbers.js';
import { withLevel, withStatus } from './bottle.js';

/** @import { VolumeUnit } from '../common/volume.js' */
/** @import { Reading } from '../input/numbers.js' */
/** @import { Bottle, Stock, Status } from './bottle.js' */

/** @typedef {ReturnType<typeof bottleToForm>} BottleForm */

/**
 * What a new bottle's form starts from. Its name and ABV are yet to be typed.
 * @param {string} id
 * @returns {Bottle}
 */
export const blankBottle = (id) => ({
  id,
  name: '',
  distillery: null,
  spiritType: 'whisky',
  region: null,
  caskType: null,
  ageYears: null,
  abv: 0,
  volumeMl: 700,
  levelPct: 100,
  status: 'sealed',
  peatLevel: 0,
  openedAt: null,
  favorite: false,
  notes: '',
  createdAt: '',
  updatedAt: '',
});

/** @param {string} text */
export const readLevel = (text) =>
  readNumber(text, {
    name: 'Level',
    example: '70',
    ...LEVEL_LIMITS,
    missing: 'Enter the level, from 0 to 100.',
  });

/** @param {string} text */
const readAge = (text) =>
  readNumber(text.replace(/^\s*nas\s*$/i, ''), {
    name: 'Age',
    example: '12',
    unit: /^(y|yo|y\.o\.|yrs?|years?( old)?)$/i,
    min: 0,
    max: 60,
    decimals: 0,
  });

/**
 * @param {string} text
 * @param {Bottle} original
 * @param {VolumeUnit} unit
 * @returns {Reading}
 */
function readBottleVolume(text, original, unit) {
  // The field shows a rounded figure, which must not replace the exact one.
  if (text === String(fromMl(original.volumeMl, unit))) return { value: original.volumeMl };
  const reading = readVolume(text, unit, {
    name: 'Volume',
    example: String(fromMl(700, unit)),
    minMl: 5,
    maxMl: 30000,
    missing: 'Enter the size of the bottle.',
  });
  if (!reading.value) return reading;
  const value = Math.round(reading.value);
  return unit === 'ml' && value !== reading.value
    ? { error: 'Volume must be a whole number of ml.' }
    : { value };
}

/** @param {Stock} stock */
const stockToForm = ({ status, levelPct, openedAt }) => ({
  status,
  levelPct: String(levelPct),
  openedAt,
});

/**
 * @param {Bottle} bottle
 * @param {VolumeUnit} unit
 */
export const bottleToForm = (bottle, unit) => ({
  name: bottle.name,
  abv: String(bottle.abv || ''),
  distillery: bottle.distillery ?? '',
  spiritType: bottle.spiritType,
  region: bottle.region ?? '',
  caskType: bottle.caskType ?? '',
  ageYears: String(bottle.ageYears ?? ''),
  volume: String(fromMl(bottle.volumeMl, unit)),
  peatLevel: bottle.peatLevel,
  favorite: bottle.favorite,
  notes: bottle.notes,
  ...stockToForm(bottle),
});

/**
 * The stock that the form stands for. It is derived rather than written back, so that typing
 * "100" does not open a sealed bottle on the way through "1".
 * @param {BottleForm} form
 * @returns {Stock}
 */
export function stockOf({ status, levelPct, openedAt }) {
  const level = readLevel(levelPct).value ?? (status === 'empty' ? 0 : 100);
  return withLevel({ status, openedAt, levelPct: level }, level, today());
}

/**
 * The form after a tap on a status. Tapping the stored status again undoes a slip.
 * @param {BottleForm} form
 * @param {Status} status
 * @param {Bottle} original
 * @returns {BottleForm}
 */
export function formWithStatus(form, status, original) {
  const stock = stockOf(form);
  if (status === stock.status) return form;
  const next = status === original.status ? original : withStatus(stock, status, today());
  return { ...form, ...stockToForm(next) };
}

/**
 * The form after a day is picked. A bottle with an opening day is no longer sealed.
 * @param {BottleForm} form
 * @param {string} openedAt Empty while the day is incomplete.
 * @returns {BottleForm}
 */
export const formWithOpeningDay = (form, openedAt) => ({
  ...form,
  openedAt,
  status: form.status === 'sealed' && openedAt ? 'open' : form.status,
});

/**
 * @param {Bottle} original
 * @param {VolumeUnit} unit
 */
export const bottleSchema = (original, unit) =>
  object({
    name: lineField('Name', 'Give the bottle a name.'),
    abv: numberField((text) => readNumber(text, ABV)),
    ageYears: numberField(readAge),
    distillery: lineField('Distillery'),
    region: lineField('Region'),
    caskType: lineField('Cask'),
    volume: numberField((text) => readBottleVolume(text, original, unit)),
    levelPct: numberField(readLevel),
    openedAt: field((day, form) =>
      // Null is a day never given, which becomes today. One that was cleared must be given again.
      day || (form.openedAt !== null && stockOf(form).status === 'open')
        ? dayProblem(day, original.openedAt)
        : undefined,
    ),
    notes: noteField('The note'),
  });

/**
 * @param {BottleForm} form One that passed {@link bottleSchema}.
 * @param {Bottle} original
 * @param {VolumeUnit} unit
 * @returns {Bottle}
 */
export function formToBottle(form, original, unit) {
  const now = new Date().toISOString();
  return {
    ...original,
    name: form.name.trim(),
    distillery: form.distillery.trim() || null,
    spiritType: form.spiritType,
    region: form.region.trim() || null,
    caskType: form.caskType.trim() || null,
    ageYears: readAge(form.ageYears).value ?? null,
    abv: Number(readNumber(form.abv, ABV).value),
    volumeMl: Number(readBottleVolume(form.volume, original, unit).value),
    ...stockOf({ ...form, openedAt: form.openedAt || null }),
    peatLevel: form.peatLevel,
    favorite: form.favorite,
    notes: form.notes.trim(),
    createdAt: original.createdAt || now,
    updatedAt: now,
  };
}
