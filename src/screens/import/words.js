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

/**
 * What a plan adds, as in "5 bottles and 1 tasting". Empty if it adds nothing.
 * @param {Plan} plan
 */
export function additions({ files }) {
  /** @param {(file: Plan['files'][number]) => unknown[]} listOf */
  const sum = (listOf) => files.reduce((count, file) => count + listOf(file).length, 0);
  const owned = sum(({ bottles }) => bottles.filter((bottle) => bottle.owned));
  const drams = sum(({ bottles }) => bottles) - owned;
  const tastings = sum((file) => file.tastings);
  const changed = sum((file) => file.changed);
  return listWords(
    [
      owned ? counted(owned, 'bottle') : '',
      drams ? counted(drams, 'dram') : '',
      tastings ? counted(tastings, 'tasting') : '',
      changed ? `details for ${counted(changed, 'bottle')}` : '',
    ].filter(Boolean),
  );
}
