// A picker greys out every file of another type, and mail and cloud apps label files loosely.
// Browsers go by the endings as well.

/** Those that can't be read are offered too, so that their owner can be told how to save them. */
const WORKBOOK_TYPES = [
  '.xlsx',
  '.xlsm',
  '.xls',
  '.ods',
  '.numbers',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel.sheet.macroEnabled.12',
  'application/vnd.oasis.opendocument.spreadsheet',
  'application/vnd.apple.numbers',
  'application/x-iwork-numbers-sffnumbers',
];

export const CSV_TYPES = [
  '.csv',
  '.tsv',
  '.txt',
  'text/*',
  'application/csv',
  'application/x-csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
  ...WORKBOOK_TYPES,
];

export const ZIP_TYPES = [
  '.zip',
  'application/zip',
  'application/x-zip',
  'application/x-zip-compressed',
  'multipart/x-zip',
  'application/octet-stream',
];
