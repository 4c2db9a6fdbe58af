import { createSlice } from '@reduxjs/toolkit';
import { isStamp } from '../../common/dates.js';
import { readNumber } from '../../common/input/numbers.js';
import { readVolume } from '../../common/input/volumes.js';
import { perRecord } from '../../common/memo.js';
import { isFlag, isLineOrNull, isWhole, isWithin } from '../../common/shapes.js';
import { fromMl, POUR_LIMITS, POUR_ML, toMl, VOLUME_UNITS } from '../../common/volume.js';
import { LEVEL } from '../../whisky/fields.js';
import { BOTTLE_LIMITS, STRENGTH_UNITS } from '../../whisky/label.js';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { VolumeUnit } from '../../common/volume.js' */
/** @import { State } from '../../store.js' */

export const CELLAR_SORTS = /** @type {const} */ ([
  'name',
  'rating',
  'level',
  'abv',
  'age',
  'lastTasted',
  'added',
  'price',
  'value',
]);

const TASTING_SORTS = /** @type {const} */ (['date', 'rating']);

/**
 * @typedef {object} Settings
 * @property {boolean} ageConfirmed
 * @property {VolumeUnit} volumeUnit
 * @property {import('../../whisky/label.js').StrengthUnit} strengthUnit
 * @property {number} bottleMl The size of a new bottle.
 * @property {number} lowLevelPct
 * @property {number} pourMl The usual pour.
 * @property {typeof CELLAR_SORTS[number]} cellarSort
 * @property {typeof TASTING_SORTS[number]} tastingSort
 * @property {string | null} lastBackupAt
 * @property {string | null} backedUpTo A stamp that is later than every change in that backup.
 */

/** @type {Settings} */
export const DEFAULT_SETTINGS = {
  ageConfirmed: false,
  volumeUnit: 'ml',
  strengthUnit: 'abv',
  bottleMl: 700,
  lowLevelPct: 20,
  pourMl: POUR_ML,
  cellarSort: 'name',
  tastingSort: 'date',
  lastBackupAt: null,
  backedUpTo: null,
};

/** @param {any} settings */
export const isSettings = (settings) =>
  isFlag(settings?.ageConfirmed) &&
  VOLUME_UNITS.includes(settings.volumeUnit) &&
  STRENGTH_UNITS.includes(settings.strengthUnit) &&
  isWithin(settings.bottleMl, BOTTLE_LIMITS.volumeMl) &&
  TASTING_SORTS.includes(settings.tastingSort) &&
  isWhole(settings.lowLevelPct, BOTTLE_LIMITS.levelPct) &&
  isWithin(settings.pourMl, POUR_LIMITS) &&
  CELLAR_SORTS.includes(settings.cellarSort) &&
  isLineOrNull(settings.lastBackupAt) &&
  (settings.backedUpTo === null || isStamp(settings.backedUpTo));

const slice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(settings, /** @type {PayloadAction<Partial<Settings>>} */ { payload }) {
      Object.assign(settings, payload);
    },
  },
});

export const { settingsChanged } = slice.actions;
export const settingsReducer = slice.reducer;

/** A pour that reads "1 oz" takes one ounce, even if it was stored as 30 ml. */
const withPourAsShown = perRecord((/** @type {Settings} */ settings) => {
  const { pourMl, volumeUnit } = settings;
  const shown = toMl(fromMl(pourMl, volumeUnit), volumeUnit);
  return isWithin(shown, POUR_LIMITS) ? { ...settings, pourMl: shown } : settings;
});

/** @param {State} state */
export const selectSettings = (state) => withPourAsShown(state.journal.settings);

/** @param {State} state */
export const selectUnit = (state) => selectSettings(state).volumeUnit;

/** @param {State} state */
export const selectStrengthUnit = (state) => selectSettings(state).strengthUnit;

/** @param {string} text */
export const readLowLevel = (text) =>
  readNumber(text, {
    ...LEVEL,
    name: 'Low level',
    example: '20',
    missing: 'Enter a level from 0 to 100.',
  });

/**
 * The size of one pour, in ml.
 * @param {string} text
 * @param {VolumeUnit} unit
 */
export const readPour = (text, unit) =>
  readVolume(text, unit, {
    name: 'Pour',
    example: String(fromMl(POUR_ML, unit)),
    ...POUR_LIMITS,
    missing: 'Enter the size of a pour.',
  });
