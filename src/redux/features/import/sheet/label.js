import { lineProblem } from '../../../common/input/fields.js';
import { isWithin, LINE_LIMIT } from '../../../common/shapes.js';
import { abvInName } from '../../../whisky/distilleries/numbersInName.js';
import { readName } from '../../../whisky/distilleries/readName.js';
import { BOTTLE_LIMITS, LABEL_FACTS } from '../../../whisky/label.js';
import { isPlace } from '../../../whisky/regions.js';
import { namesMaker } from '../columns/names.js';
import { noteLine } from '../rows/cells.js';
import { readStrength } from '../values/amounts.js';
import { plainFigures } from '../values/text.js';
import { readSpirit } from '../values/words.js';

/** @import { Bottle } from '../../../records/kinds/bottles.js' */
/** @import { ReadRow, RowValues } from '../rows/cells.js' */

/** @typedef {{name: string} & Partial<Pick<Bottle, typeof LABEL_FACTS[number]>>} Label */

const ONLY_AN_AGE = /^\d\d?[ -]?(y|yo|yrs?|years?)?([ -]old)?$/i;
const ONLY_MARKS = /^[ -/:-@[-`{-~]*(csv)?$/;

/** @type {(cells: ReadRow['cells']) => boolean} Such a row belongs to the distillery above it. */
export const isOnlyAnAge = ({ brand, maker, name, series, distillery }) =>
  !brand &&
  !maker &&
  !distillery &&
  !(name && series) &&
  ONLY_AN_AGE.test((name ?? series)?.text ?? '');

/**
 * Brand, name and series in one. The maker or the distillery stands in where they would name no whisky.
 * @param {ReadRow['cells']} cells
 */
export function nameOf({ brand, maker: apart, name, series, distillery, ageYears }) {
  const own = name && !ONLY_MARKS.test(name.text) ? name.text : '';
  const maker = brand?.text ?? ((!own || ONLY_AN_AGE.test(own)) && (apart ?? distillery)?.text);
  const rest = own && series ? `${own} ${series.text}` : own || (series?.text ?? '');
  if (!maker) return rest;
  if (!rest) return ageYears?.value ? `${maker} ${ageYears.value}` : maker;
  return namesMaker(rest, maker) ? rest : `${maker} ${rest}`;
}

/**
 * The strength from its column, else from the proof, else from the name.
 * @param {string} name
 * @param {RowValues} row
 * @returns {number | undefined}
 */
function abvOf(name, row) {
  const { abv: cell, strengthUnit, proof } = row.cells;
  if (cell && strengthUnit?.value) {
    const { text, column } = cell;
    row.cells.abv = { text, column, ...readStrength(plainFigures(text), strengthUnit.value) };
  }
  const abv = row.take('abv');
  if (abv === undefined) return row.take('proof') ?? abvInName(name);
  if (proof && !(Math.abs(proof.value - abv) < 0.1)) row.keepInNotes(proof);
  return abv;
}

/** @type {(row: RowValues) => string | undefined} */
function batchOf(row) {
  const [batch, barrel] = [row.take('batch'), row.take('barrel')];
  const both = batch && barrel && `${batch}, barrel ${barrel}`;
  if (both && lineProblem(both, 'Batch')) return (row.refuse(row.cells.barrel), batch);
  return both || batch || barrel;
}

/**
 * A type such as "Bourbon" tells both the spirit and its style.
 * @type {(row: RowValues) => {spiritType?: Bottle['spiritType'], style?: string, region?: string}}
 */
function kindOf(row) {
  const [type, style] = [row.take('spiritType'), row.take('style')];
  if (style && type?.style) row.keepInNotes(row.cells.spiritType);
  const kind = style ?? type?.style;
  const spiritType = type?.spirit ?? (style && readSpirit(style).value.spirit);
  // Many lists have "Bourbon" and "Islay" in one column.
  const isRegion = kind && !spiritType && !row.cells.region && isPlace(kind);
  return isRegion ? { spiritType, style: undefined, region: kind } : { spiritType, style: kind };
}

/**
 * @param {string} name
 * @param {RowValues} row
 * @returns {Label} With only the facts that the row gives.
 */
export function labelOf(name, row) {
  /** @type {Label} */
  const label = { name };
  if (lineProblem(name, 'Name')) {
    label.name = `${[...name].slice(0, LINE_LIMIT - 1).join('')}…`;
    row.lines.push(noteLine('Name', name));
    row.remarks.push(['A name that is too long is cut, and kept whole in the notes.']);
  }
  const read = { abv: abvOf(label.name, row), batch: batchOf(row), ...kindOf(row) };
  for (const fact of LABEL_FACTS) {
    const value = fact in read ? read[/** @type {keyof typeof read} */ (fact)] : row.take(fact);
    if (value !== undefined) label[fact] = value;
  }
  return label;
}

/**
 * An owned bottle with no age reads as NAS, which is not true of a "Glenfarclas 15". This stays out
 * of the label, whose facts make the id.
 * @param {Label} label
 * @param {RowValues} row
 * @returns {number | null}
 */
export function impliedAge({ name, distillery }, row) {
  if (row.cells.ageYears) return null;
  const { ageYears = null } = readName(name, distillery);
  if (!isWithin(ageYears, BOTTLE_LIMITS.ageYears)) return null;
  row.remarks.push(['A bottle with no age of its own takes the one in its name.', name]);
  return ageYears;
}
