/** @import { Lists } from '../../../records/journal/journal.js' */
/** @import { Remark } from './cells.js' */

/** The lists that an import adds to. */
export const LISTS = /** @type {const} */ (['bottles', 'tastings', 'people', 'flights', 'scores']);

/** @typedef {typeof LISTS[number]} List */
/** @typedef {{row: number, name: string, reason: string}} SkippedRow */
/** @typedef {{text: string, example?: string, rows: number[]}} Notice */
/** @typedef {{row: number, list: List, old: any, record: any}} Change A record, and what a row makes of it. */

/** @type {(a: {row: number}, b: {row: number}) => number} */
const byRow = (a, b) => a.row - b.row;

/** What one file's rows add, change or leave out. */
export class Outcome {
  /** @type {Pick<Lists, List>} */
  added = { bottles: [], tastings: [], people: [], flights: [], scores: [] };
  /** @type {Record<string, Map<string, any>>} Records of the journal that change, by list and id. */
  changed = Object.fromEntries(LISTS.map((list) => [list, new Map()]));
  /** @type {Change[]} */
  updates = [];
  /** @type {Change[]} Where a row differs from what the user has set in the app. */
  conflicts = [];
  /** @type {Map<number, SkippedRow>} */
  leftOut = new Map();
  /** @type {Map<number, SkippedRow>} Rows that the journal has already. */
  known = new Map();
  /** @type {Map<string, Notice>} */
  notices = new Map();

  /** @type {(row: number, name: string, reason: string) => void} */
  leaveOut(row, name, reason) {
    this.leftOut.set(row, { row, name, reason });
  }

  /** @type {(row: number, name: string) => void} */
  leaveDeleted(row, name) {
    this.leaveOut(row, name, 'You have deleted it.');
  }

  /** @type {(row: number, name: string, reason?: string) => void} */
  haveAlready(row, name, reason = '') {
    this.known.set(row, { row, name, reason });
  }

  /** @type {(row: number, remarks: Remark[]) => void} */
  remark(row, remarks) {
    for (const [text, example] of remarks) {
      const notice = this.notices.get(text);
      if (!notice) this.notices.set(text, { text, example, rows: [row] });
      else if (notice.rows.at(-1) !== row) notice.rows.push(row);
    }
  }

  /** As a file's plan holds it. */
  listed() {
    const updated = new Set(this.updates.map(({ row }) => row));
    return {
      ...this.added,
      changed: /** @type {Lists['bottles']} */ ([...this.changed.bottles.values()]),
      updatedCount:
        this.changed.bottles.size + this.changed.tastings.size + this.changed.scores.size,
      updates: this.updates.sort(byRow),
      conflicts: this.conflicts.sort(byRow),
      leftOut: [...this.leftOut.values()].sort(byRow),
      known: [...this.known.values()].filter(({ row }) => !updated.has(row)).sort(byRow),
      notices: [...this.notices.values()],
    };
  }
}
