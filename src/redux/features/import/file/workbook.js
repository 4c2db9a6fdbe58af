import { formatValue, readOds, readXlsx } from 'hucre';
import { Refusal } from './refusal.js';
import { unpack } from './unpack.js';

/** @import { Cell, CellValue, Sheet } from 'hucre' */

/**
 * A number as its format shows it. hucre would drop a currency that is written as `[$€-407]`, and
 * multiply by a percent sign that is only a label.
 * @type {(number: number, format: string) => string}
 */
function numberText(number, format) {
  if (/^(general|@)$/i.test(format)) return String(Number(number.toPrecision(15)));
  const [, amount, label] = /^([^%;]*?)(?:\\%|"( ?%[^"]*)")$/.exec(format) ?? [];
  if (amount) return numberText(number, amount) + (label ?? '%');
  return formatValue(number, format.replace(/\[\$([^\]-]*)[^\]]*\]/g, '"$1"')).trim();
}

/**
 * A cell as the spreadsheet shows it, except that a day is spelled so that it can't be mistaken.
 * @param {CellValue} value
 * @param {Cell | undefined} cell
 */
function textOf(value, cell) {
  const format = cell?.style?.numFmt ?? 'General';
  // A program that writes a workbook may leave its formulas for the spreadsheet to work out.
  if (value === null) return cell?.formula ? `=${cell.formula}` : '';
  if (typeof value === 'number') return numberText(value, format);
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  if (typeof value === 'string') return value;
  const showsDay = /d|general/i.test(format.replace(/\[[^\]]*\]/g, ''));
  return showsDay ? value.toISOString().slice(0, 10) : formatValue(value, format);
}

/**
 * @param {Sheet} sheet
 * @returns {(row: number) => string[]}
 */
function rowReader({ rows, cells, merges = [] }) {
  /** @type {(row: number, column: number) => string} */
  const textAt = (row, column) => textOf(rows[row][column] ?? null, cells?.get(`${row},${column}`));
  const tall = merges.filter(({ startRow, endRow }) => endRow > startRow && rows[startRow]);
  tall.sort((a, b) => b.startRow - a.startRow);
  /** @type {Map<number, typeof tall[number]>} By column. Rows are read from the top. */
  const open = new Map();
  return (row) => {
    for (let next; (next = tall.at(-1)) && next.startRow < row; tall.pop()) {
      open.set(next.startCol, next);
    }
    const texts = rows[row].map((_, column) => textAt(row, column));
    // A date or a distillery that is merged down over several rows belongs to each of them.
    for (const [column, { startRow, endRow }] of texts.some(Boolean) ? open : []) {
      if (row <= endRow && column < texts.length) texts[column] = textAt(startRow, column);
    }
    return texts;
  };
}

/**
 * The sheets of an .xlsx or .ods file that are not hidden.
 * @param {Uint8Array} bytes
 */
export async function readWorkbook(bytes) {
  try {
    const { isOds, zip, hidden } = unpack(bytes);
    const { sheets } = await (isOds ? readOds(zip) : readXlsx(zip, { readStyles: true }));
    return sheets
      .filter((sheet, at) => !(sheet.hidden || sheet.veryHidden || hidden[at]))
      .map((sheet) => ({ name: sheet.name, rows: sheet.rows, cellsOf: rowReader(sheet) }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      'This workbook is damaged, or has a password. Save it again from a spreadsheet, without one.',
      { cause: error },
    );
  }
}
