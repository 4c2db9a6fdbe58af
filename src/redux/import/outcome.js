/** @import { Bottle } from '../bottles/kind.js' */
/** @import { Tasting } from '../tastings/kind.js' */
/** @import { Remark } from './cells.js' */

/** @typedef {{row: number, name: string, reason: string}} SkippedRow */
/** @typedef {{text: string, example?: string, rows: number[]}} Notice */

/** What the rows of one file come to. */
export class Outcome {
  /** @type {Bottle[]} */
  bottles = [];
  /** @type {Map<string, Bottle>} Bottles of the journal that gain something, by id. */
  changed = new Map();
  /** @type {Tasting[]} */
  tastings = [];
  /** @type {SkippedRow[]} */
  leftOut = [];
  /** @type {SkippedRow[]} Rows that the journal has already. */
  known = [];
  /** @type {Map<string, Notice>} */
  notices = new Map();

  /** @type {(row: number, name: string, reason: string) => void} */
  leaveOut(row, name, reason) {
    this.leftOut.push({ row, name, reason });
  }

  /** @type {(row: number, name: string) => void} */
  leaveDeleted(row, name) {
    this.leaveOut(row, name, 'You have deleted it.');
  }

  /** @type {(row: number, name: string, nameInJournal?: string) => void} */
  haveAlready(row, name, nameInJournal = name) {
    const reason = nameInJournal === name ? '' : `In your journal as ${nameInJournal}.`;
    this.known.push({ row, name, reason });
  }

  /** @type {(row: number, remarks: Remark[]) => void} */
  remark(row, remarks) {
    for (const [text, example] of remarks) {
      const notice = this.notices.get(text);
      if (!notice) this.notices.set(text, { text, example, rows: [row] });
      else if (notice.rows.at(-1) !== row) notice.rows.push(row);
    }
  }
}
