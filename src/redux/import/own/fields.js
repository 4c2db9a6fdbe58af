import { capitalize } from '../../common/text.js';
import { BOTTLE_COLUMNS, TASTING_COLUMNS } from '../../export/columns.js';
import { NO_FIELD, SHEET_FIELDS } from '../fields.js';

/** @import { Field } from '../fields.js' */

/** @type {Record<string, string>} */
const TITLES = {
  bottleNameSnapshot: 'Bottle name then',
  bottleName: 'Bottle name now',
  updatedAt: 'Last changed',
  exactLevelPct: 'Exact level',
  exactVolumeMl: 'Exact size',
  waterMl: 'Water',
  photoName: 'Photo',
};

/** @param {string} column */
const titleOf = (column) =>
  TITLES[column] ??
  SHEET_FIELDS[column]?.title ??
  capitalize(column.replace(/[A-Z]/g, ' $&').toLowerCase());

/** @type {(columns: readonly string[], group: string) => Record<string, Field>} */
const fieldsOf = (columns, group) => ({
  ...Object.fromEntries(
    columns.map((name) => [name, { title: titleOf(name), group, names: [name.toLowerCase()] }]),
  ),
  ...NO_FIELD,
});

export const BOTTLE_FIELDS = fieldsOf(BOTTLE_COLUMNS, 'A bottle');
export const TASTING_FIELDS = fieldsOf(TASTING_COLUMNS, 'A tasting');
