import { object } from 'yup';
import { today } from '../common/dates.js';
import { fromMl } from '../common/volume.js';
import { dayProblem, field, lineField, noteField, numberField } from '../input/fields.js';
import { readNumber } from '../input/numbers.js';
import { ABV, readAge, readBottleVolume, readLevel } from './fields.js';
import { shownLevel, withLevel, withStatus } from './level.js';

/** @import { VolumeUnit } from '../common/volume.js' */
/** @import { Reading } from '../input/numbers.js' */
/** @import { Bottle, Status } from './kind.js' */
/** @import { Stock } from './level.js' */

/** @typedef {ReturnType<typeof bottleToForm>} BottleForm */

/**
 * @param {string} text
 * @param {Bottle} original
 * @param {VolumeUnit} unit
 * @returns {Reading}
 */
const readSize = (text, original, unit) =>
  // The field shows a rounded figure, which must not replace the exact one.
  text === String(fromMl(original.volumeMl, unit))
    ? { value: original.volumeMl }
    : readBottleVolume(text, unit);

/** @param {Stock} stock */
const stockToForm = ({ status, levelPct, openedAt }) => ({
  status,
  levelPct: String(shownLevel(levelPct)),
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
    volume: numberField((text) => readSize(text, original, unit)),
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
 */
export function formToBottle(form, original, unit) {
  return {
    name: form.name.trim(),
    distillery: form.distillery.trim() || null,
    spiritType: form.spiritType,
    region: form.region.trim() || null,
    caskType: form.caskType.trim() || null,
    ageYears: readAge(form.ageYears).value ?? null,
    abv: Number(readNumber(form.abv, ABV).value),
    volumeMl: Number(readSize(form.volume, original, unit).value),
    ...stockOf({ ...form, openedAt: form.openedAt || null }),
    peatLevel: form.peatLevel,
    favorite: form.favorite,
    notes: form.notes.trim(),
  };
}
