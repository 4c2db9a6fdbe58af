// A picker greys out every file of another type, and mail and cloud apps label files loosely.
// Browsers go by the endings as well.

export const CSV_TYPES = [
  '.csv',
  '.tsv',
  '.txt',
  'text/*',
  'application/csv',
  'application/x-csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export const ZIP_TYPES = [
  '.zip',
  'application/zip',
  'application/x-zip',
  'application/x-zip-compressed',
  'multipart/x-zip',
  'application/octet-stream',
];
