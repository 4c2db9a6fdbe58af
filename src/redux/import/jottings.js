import { formatDay, isDay } from '../common/dates.js';
import { cannotHold, noteLine } from './cells.js';

/** @import { Cell, ReadRow, Remark } from './cells.js' */

/** Hands out a row's values, and gathers those that no field takes, so that none is dropped. */
export class Jottings {
  /** @type {string[]} */
  lines = [];
  /** @type {Remark[]} */
  remarks = [];

  /** @param {ReadRow['cells']} cells */
  constructor(cells) {
    this.cells = cells;
  }

  /**
   * The field's value. It is undefined if the cell is blank, or is one for the notes.
   * @param {string} field
   */
  take(field) {
    const cell = this.cells[field];
    if (!cell) return undefined;
    if (cell.error) return this.refuse(cell);
    if (cell.keep) this.jot(cell);
    if (cell.remark) this.remarks.push([cell.remark]);
    return cell.value ?? undefined;
  }

  /**
   * Writes a cell under its header. A day is spelled so that it can't be mistaken.
   * @param {Cell | undefined} cell
   */
  jot(cell) {
    if (!cell) return;
    const { column, value, text } = cell;
    this.lines.push(noteLine(column.header, isDay(value) ? formatDay(value) : text));
  }

  /**
   * Jots a cell that its field can't hold, and has the preview say so.
   * @param {Cell | undefined} cell
   * @returns {undefined}
   */
  refuse(cell) {
    this.jot(cell);
    if (cell) this.remarks.push(cannotHold(cell));
  }
}
