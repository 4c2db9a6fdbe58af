import { isPlace } from '../../../whisky/regions.js';
import { bareNumber } from '../values/text.js';
import { findTasters } from './club.js';
import { columnFor, hasAny, isLog, isStock } from './columns.js';
import { FIELDS, SHEET_FIELDS } from './fields.js';
import { byRank, isOwnFormat, keyOf, meaningsOf, meansNoField, wordsOfHeader } from './headers.js';
import { settleName } from './names.js';
import * as is from './values.js';

/** @import { Row } from '../file/table.js' */
/** @import { Column } from './columns.js' */
/** @import { Format } from './fields.js' */

/** Whiskybase's ids, shop prices, community rating and picture link. */
const NOT_THE_USERS =
  /^(id|collectionid|sammlungsid|rating|bewertung|averageshopprice|mittlererpreis|auctionprice|auktionspreis|currencywhisky|wahrungwhisky|photo|bild)$/;

/** @type {(least: number, most: number) => is.Test} */
const between = (least, most) => (value) => {
  const number = bareNumber(value.replace(/ ?%$/, ''));
  return number >= least && number <= most;
};

/** @type {Record<string, [is.Test, instead: string][] | undefined>} Where values overrule a header. */
const OVERRULED = {
  vintage: [[(value) => is.age(value) && !/^0\d/.test(value), 'ageYears']],
  ageYears: [[between(1800, 2200), 'vintage']],
  caskType: [[is.serial, 'barrel']],
  abv: [[between(80.1, 160), 'proof']],
  proof: [[(value) => value.endsWith('%') || between(35, 64)(value), 'abv']],
  volumeMl: [[(value) => value.endsWith('%'), 'abv']],
  status: [[isPlace, 'region']],
  location: [[isPlace, 'region']],
  name: [[between(1800, 2200), 'extra']],
  brand: [[is.figure, 'extra']],
  nose: [[is.figure, 'extra']],
  palate: [[is.figure, 'extra']],
  finish: [[is.figure, 'extra']],
};

/** @type {[field: string, test: is.Test, needsNoHeader?: boolean][]} What values tell by themselves. */
const TELLING = [
  ['date', is.writtenDay],
  ['status', is.status],
  ['region', isPlace],
  ['spiritType', (value) => is.spirit(value) && !is.knownWhisky(value), true],
  ['price', (value) => /[$€£]/.test(value) && is.figure(value), true],
  ['volumeMl', (value) => /^[\d.,]+ ?[mc]?l$|^(700|750)$/i.test(value), true],
  ['abv', between(35, 72), true],
];

/**
 * The field that a column's header and values agree on, and how strong its claim is.
 * @param {Column} column
 */
function claimOf(column) {
  const { header, hasHeader, values } = column;
  const meaning = meaningsOf(hasHeader ? header : '').find(
    ({ field, needsValues }) => !needsValues || is.mostly(values, SHEET_FIELDS[field].fits),
  );
  if (!meaning) return [];
  const [, instead] = OVERRULED[meaning.field]?.find(([test]) => is.mostly(values, test)) ?? [];
  const field = instead ?? meaning.field;
  const rank = [
    values.length > 0,
    !instead,
    // "Name" may be that of the taster.
    field === 'name' && is.mostly(values, is.knownWhisky, 0.3),
    wordsOfHeader(header).some((word) => /^(my|mine|own|personal|meine?)$/.test(word)),
    meaning.isWhole,
    -meaning.order,
  ].map(Number);
  return [{ column, field, rank }];
}

/** @param {Column[]} columns */
function assignByValues(columns) {
  for (const [field, test, needsNoHeader] of TELLING) {
    const [only, another] = columns.filter(
      ({ field: taken, header, hasHeader, values }) =>
        taken === 'extra' &&
        !(hasHeader && (needsNoHeader || meansNoField(header) || /^bottled/i.test(header))) &&
        is.mostly(values, test, 0.8),
    );
    if (only && !another && !columnFor(columns, field)) only.field = field;
  }
}

/**
 * Some headers mean one thing in a list of bottles and another in a log.
 * @param {Column[]} columns
 */
function readInContext(columns) {
  const [finish, location, place] = ['finish', 'location', 'place'].map((field) =>
    columnFor(columns, field),
  );
  if (finish && !hasAny(columns, ['nose', 'palate']) && !isLog(columns)) finish.field = 'extra';
  if (location && isLog(columns) && !columnFor(columns, 'place')) location.field = 'place';
  const isShelves =
    (isStock(columns) || hasAny(columns, ['volumeMl'])) &&
    !hasAny(columns, ['date', 'nose', 'palate']);
  if (place && keyOf(place.header) === 'where' && isShelves && !location) place.field = 'location';
}

/**
 * Takes each column for the field that its words and its values suggest. The rest go into the notes.
 * @param {Column[]} found
 * @param {{format: Format, rows: Row[], nameColumn?: string}} file `nameColumn` is the user's answer.
 * @returns {{columns: Column[], naming?: import('./names.js').Naming}}
 */
export function recognize(found, { format, rows, nameColumn }) {
  const columns = found.map((column) => ({ ...column }));
  if (isOwnFormat(format)) {
    for (const field of Object.keys(FIELDS[format])) {
      const column = columns.find(({ header }) => keyOf(header) === field.toLowerCase());
      if (column) column.field = field;
    }
    return { columns };
  }

  for (const column of format === 'whiskybase' ? columns : []) {
    if (NOT_THE_USERS.test(keyOf(column.header))) column.field = 'skip';
  }
  const claims = columns.filter(({ field }) => field === 'extra').flatMap(claimOf);
  for (const { column, field } of claims.sort((a, b) => byRank(a.rank, b.rank))) {
    if (!columnFor(columns, field)) column.field = field;
  }
  if (format === 'whiskybase') return { columns };

  assignByValues(columns);
  const naming = settleName(columns, rows, nameColumn);
  findTasters(columns, rows);
  readInContext(columns);
  return { columns, naming };
}
