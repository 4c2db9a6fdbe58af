import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { grouped, Refusal } from './refusal.js';

// hucre would unpack and lay out whatever a workbook asks for: 4 KB can take 500 MB. So it gets a
// copy with only the parts that hold cells, once their size and their extent are known to fit.

const MOST_UNPACKED_MB = 30;
const MOST_CELLS = 1000000;

const XLSX_PART =
  /^(\[Content_Types\]\.xml|_rels\/\.rels|xl\/(_rels\/)?[^/]+\.(xml|rels)|xl\/(work|chart)sheets\/[^/]+\.xml)$/;
const SHEET_LIST = 'xl/_rels/workbook.xml.rels';
const ODS_PART = /^(mimetype|content\.xml)$/;

/** @param {string} limit */
const tooLarge = (limit) =>
  new Refusal(`This workbook ${limit}. Save the sheet that you need as CSV, and import that.`);

/** @param {number} cells */
function checkExtent(cells) {
  if (cells > MOST_CELLS) throw tooLarge(`spreads over more than ${grouped(MOST_CELLS)} cells`);
}

/** @param {Uint8Array} bytes */
function partsOf(bytes) {
  /** @param {{name: string}} entry */
  const holdsCells = ({ name }) => XLSX_PART.test(name) || ODS_PART.test(name);
  let size = 0;
  /** @type {import('fflate').UnzipFileFilter} */
  function measure(entry) {
    if (holdsCells(entry)) size += Math.max(entry.originalSize, entry.size);
    return false;
  }
  unzipSync(bytes, { filter: measure });
  if (size > MOST_UNPACKED_MB * 2 ** 20) throw tooLarge(`unpacks to over ${MOST_UNPACKED_MB} MB`);
  // No part is unpacked beyond the size that it has declared.
  return unzipSync(bytes, { filter: holdsCells });
}

/** @param {string} letters */
const columnNumber = (letters) =>
  [...letters].reduce((number, letter) => 26 * number + parseInt(letter, 36) - 9, 0);

/**
 * An .xlsx sheet without the empty cells that only have a format, and how many cells it then spans.
 * @param {string} xml
 */
function xlsxSheet(xml) {
  const bare = xml.replace(/<(?:\w+:)?c\b[^<>]*(?:\/>|><\/(?:\w+:)?c>)/g, (cell) =>
    cell.includes(' r=') ? '' : cell,
  );
  let [row, column, rows, columns] = [0, 0, 0, 0];
  for (const [, tag, attributes] of bare.matchAll(/<(?:\w+:)?(row|c)\b([^<>]*)>/g)) {
    const [, letters, digits] = /\br=["']([A-Za-z]*)(\d+)/.exec(attributes) ?? [];
    row = digits ? Number(digits) : row + Number(tag === 'row');
    column = tag === 'row' ? 0 : letters ? columnNumber(letters) : column + 1;
    if (column) [rows, columns] = [Math.max(rows, row), Math.max(columns, column)];
  }
  return { xml: bare, cells: rows * columns };
}

/** @type {(attributes: string) => number} */
const repeatsIn = (attributes) => Number(/-repeated=["']([^"']*)/.exec(attributes)?.[1] ?? 1) || 1;

/**
 * An .ods file's sheets, and how many cells they span. hucre skips rows that are grouped or repeat
 * on each page, and lays out every cell that has a style. Numbers become the text that they show.
 * @param {string} xml
 */
function odsContent(xml) {
  const bare = xml
    .replace(/<\/?table:table-(?:header-rows|row-group|rows)\b[^<>]*>| text:c="\d{3,}"/g, '')
    .replace(/<table:table-cell\b[^<>]*/g, (cell) =>
      cell
        .replace(/ table:style-name="[^"]*"/, '')
        .replace(/ office:value-type="(?:float|percentage|currency|time)"/, (type) =>
          cell.endsWith('/') ? type : ' office:value-type="string"',
        ),
    );
  let [cells, rowRepeats, emptyRows, emptyCells] = [0, 0, 0, 0];
  const tags = /<table:(table|table-row|(?:covered-)?table-cell)(?=[\s/>])([^<>]*)>/g;
  for (const [, tag, attributes] of bare.matchAll(tags)) {
    const repeats = Math.abs(repeatsIn(attributes));
    if (tag === 'table') emptyRows = 0;
    else if (tag === 'table-row')
      [rowRepeats, emptyRows, emptyCells] = [repeats, emptyRows + repeats, 0];
    else if (attributes.endsWith('/') && !/value|spanned|formula/.test(attributes))
      emptyCells += repeats;
    else {
      cells += emptyRows + rowRepeats * (emptyCells + repeats);
      [emptyRows, emptyCells] = [0, 0];
    }
  }
  return { xml: bare, cells };
}

/**
 * hucre does not tell which sheets of an .ods file are hidden.
 * @param {string} xml
 * @returns {boolean[]} For each sheet.
 */
function hiddenSheets(xml) {
  const hiding = /style:name="([^"]*)"[^<>]*>\s*<style:table-properties[^<>]*display="false"/g;
  const styles = [...xml.matchAll(hiding)].map(([, name]) => `style-name="${name}"`);
  const tables = xml.match(/<table:table(?=[\s>])[^<>]*/g) ?? [];
  return tables.map((table) => styles.some((style) => table.includes(style)));
}

/**
 * @param {Uint8Array} bytes A zip.
 * @returns {{isOds: boolean, zip: Uint8Array, hidden: boolean[]}}
 */
export function unpack(bytes) {
  const parts = partsOf(bytes);
  const isOds = Boolean(parts.mimetype) && strFromU8(parts.mimetype).includes('spreadsheet');
  const names = Object.keys(parts).filter((name) =>
    isOds ? name === 'content.xml' : /^xl\/\w+sheets\//.test(name),
  );
  if (names.length === 0) {
    throw new Refusal(
      'This is no .xlsx or .ods workbook. Export a Numbers or other file as Excel or CSV first. ' +
        'If it is a backup, open it with Restore.',
    );
  }
  let [cells, hidden] = [0, /** @type {boolean[]} */ ([])];
  for (const name of names) {
    const part = (isOds ? odsContent : xlsxSheet)(strFromU8(parts[name]));
    checkExtent((cells += part.cells));
    parts[name] = strToU8(part.xml);
    if (isOds) hidden = hiddenSheets(part.xml);
  }
  // hucre gives up at a sheet that holds only a chart, so it is told that this is an empty one.
  if (parts[SHEET_LIST]) {
    parts[SHEET_LIST] = strToU8(
      strFromU8(parts[SHEET_LIST]).replaceAll('/chartsheet"', '/worksheet"'),
    );
  }
  return { isOds, zip: zipSync(parts, { level: 0 }), hidden };
}
