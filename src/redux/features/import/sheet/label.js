import { lineProblem } from '../../../common/input/fields.js';
import { isWithin, LINE_LIMIT } from '../../../common/shapes.js';
import { fold } from '../../../common/text.js';
import { abvInName } from '../../../whisky/distilleries/numbersInName.js';
import { readName } from '../../../whisky/distilleries/readName.js';
import { BOTTLE_LIMITS } from '../../../whisky/label.js';
import { noteLine } from '../rows/cells.js';
import { readStrength } from '../values/amounts.js';
import { plainFigures } from '../values/text.js';

/** @import { Bottle } from '../../../records/kinds/bottles.js' */
/** @import { ReadRow, RowValues } from '../rows/cells.js' */

export const LABEL_FACTS = /** @type {const} */ ([
  'distillery',
  'bottler',
  'spiritType',
  'region',
  'caskType',
  'ageYears',
  'vintage',
  'peatLevel',
  'abv',
]);

/** @typedef {{name: string} & Partial<Pick<Bottle, typeof LABEL_FACTS[number]>>} Label */

const ONLY_AN_AGE = /^\d\d?[ -]?(y|yo|yrs?|years?)?([ -]old)?$/i;
const ONLY_MARKS = /^[ -/:-@[-`{-~]*(csv)?$/;

/**
 * Brand, name and series in one. The distillery stands in where they would name no whisky.
 * @param {ReadRow['cells']} cells
 */
export function nameOf({ brand, name, series, distillery, ageYears }) {
  const own = name && !ONLY_MARKS.test(name.text) ? name.text : '';
  const maker = brand?.text ?? ((!own || ONLY_AN_AGE.test(own)) && distillery?.text);
  const rest = own && series ? `${own} ${series.text}` : own || (series?.text ?? '');
  if (!maker) return rest;
  if (!rest) return ageYears?.value ? `${maker} ${ageYears.value}` : maker;
  return fold(rest).includes(fold(maker)) ? rest : `${maker} ${rest}`;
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
  for (const fact of LABEL_FACTS) {
    const value = fact === 'abv' ? abvOf(label.name, row) : row.take(fact);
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

/**
 * Why a row with no ABV can't be an owned bottle.
 * @param {ReadRow['cells']} cells
 */
export function abvProblem({ abv, proof }) {
  const cell = abv ?? proof;
  if (!cell?.error) return 'It has no ABV, which a bottle that you own needs.';
  const typed = `“${cell.text.slice(0, 40)}”`;
  return cell.isNoNumber
    ? `Its ABV, ${typed}, is not a number.`
    : `Its ABV is ${typed}. ${cell.error}`;
}
