// Whether a stored value is safe to show. These run on every record at launch, where a schema
// library would cost many times the parsing itself. Unknown fields are let through.

/** @typedef {(value: any) => boolean} Shape */
/** @typedef {{min: number, max: number}} Limits */

/** In characters. An emoji is one character but two code units, so the shapes allow twice these. */
export const LINE_LIMIT = 120;
export const NOTE_LIMIT = 20000;

/** @type {Shape} */
export const isLine = (value) => typeof value === 'string' && value.length <= 2 * LINE_LIMIT;

/** @type {Shape} */
export const isLineOrNull = (value) => value === null || isLine(value);

/** @type {Shape} Short enough that a record of several stays under Android's 2 MiB a row. */
export const isNote = (value) => typeof value === 'string' && value.length <= 2 * NOTE_LIMIT;

/** @type {Shape} */
export const isFlag = (value) => typeof value === 'boolean';

/** @type {(value: any, limits: Limits) => boolean} */
export const isWithin = (value, { min, max }) =>
  typeof value === 'number' && value >= min && value <= max;

/** @type {(value: any, limits: Limits) => boolean} */
export const isWhole = (value, limits) => Number.isInteger(value) && isWithin(value, limits);

/** @type {(value: any, shape: Shape) => boolean} */
export const isListOf = (value, shape) => Array.isArray(value) && value.every(shape);
