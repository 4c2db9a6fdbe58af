import { listWords } from '../../redux/common/text';

/** @import { Plan } from '../../redux/features/import/readImport' */

const ROWS_NAMED = 3;

/** @type {(count: number, noun: string) => string} */
export const counted = (count, noun) =>
  `${String(count).replace(/\B(?=(\d{3})+$)/g, ',')} ${noun}${count === 1 ? '' : 's'}`;

/**
 * "Row 4", or "Rows 4, 7, 9 and 12 more".
 * @param {number[]} rows
 */
export function rowNumbers(rows) {
  const more = rows.length - ROWS_NAMED;
  const named = more > 1 ? [...rows.slice(0, ROWS_NAMED), `${more} more`] : rows;
  return `${rows.length === 1 ? 'Row' : 'Rows'} ${listWords(named)}`;
}

/** @type {Record<string, string>} */
const NOUNS = {
  bottles: 'bottle',
  drams: 'dram',
  tastings: 'tasting',
  scores: 'guest score',
  evenings: 'evening',
  updates: 'update',
};

/** @param {Record<string, number>} counts */
const inWords = (counts) =>
  listWords(
    Object.entries(counts).flatMap(([key, count]) => (count ? counted(count, NOUNS[key]) : [])),
  );

/** @type {(records: {list: string, record: any}[]) => string} "5 bottles and 1 tasting" */
export function tally(records) {
  /** @type {Record<string, number>} */
  const counts = { bottles: 0, drams: 0, tastings: 0, scores: 0 };
  for (const { list, record } of records) counts[record.owned === false ? 'drams' : list] += 1;
  return inWords(counts);
}

/**
 * What a plan adds, as in "5 bottles and 1 tasting". Empty if it adds nothing.
 * @param {Plan} plan
 */
export function additions({ files }) {
  /** @param {(file: Plan['files'][number]) => unknown[]} listOf */
  const sum = (listOf) => files.reduce((count, file) => count + listOf(file).length, 0);
  const bottles = sum((file) => file.bottles.filter(({ owned }) => owned));
  return inWords({
    bottles,
    drams: sum((file) => file.bottles) - bottles,
    tastings: sum((file) => file.tastings),
    scores: sum((file) => file.scores),
    evenings: sum((file) => file.flights),
    updates: files.reduce((count, { updatedCount }) => count + updatedCount, 0),
  });
}
