import { round } from '../volume.js';

/**
 * What a field's text means: a value (null when the field is empty), or why it has none. `offers`
 * are texts that the user may have meant, since a number pad can't type a unit.
 * @typedef {{value: number | null, error?: undefined, offers?: undefined}
 *   | {value?: undefined, error: string, offers?: string[], isNoNumber?: boolean}} Reading
 */

/**
 * @typedef {object} NumberRule
 * @property {string} name Starts each message.
 * @property {string} example
 * @property {RegExp} unit What may follow the number.
 * @property {number} min
 * @property {number} max
 * @property {number} decimals
 * @property {string} [range] The limits in words, where the bare numbers won't do.
 * @property {string} [missing] The message for an empty field, if it must be filled.
 * @property {(value: number) => string} [hint] Follows the range message.
 */

const NUMBER_THEN_REST = /^([-+]?(?:\d+[.,]?\d*|[.,]\d+))\s*(.*)$/;
export const LONGEST_NUMBER = 40;

/**
 * Reads a number as people type it: with a comma or a point, spaces around it and its unit.
 * @param {string} text
 * @param {NumberRule} rule
 * @returns {Reading}
 */
export function readNumber(text, rule) {
  const typed = text.trim();
  if (!typed) return rule.missing ? { error: rule.missing } : { value: null };

  const parts = typed.length <= LONGEST_NUMBER && NUMBER_THEN_REST.exec(typed);
  if (!parts || (parts[2] && !rule.unit.test(parts[2]))) {
    return { error: `${rule.name} must be a number, like ${rule.example}.`, isNoNumber: true };
  }
  // Adding 0 turns "-0" into 0.
  const value = Number(parts[1].replace(',', '.')) + 0;
  if (value < rule.min || value > rule.max) {
    const range = rule.range ?? `between ${rule.min} and ${rule.max}`;
    return { error: `${rule.name} must be ${range}.${rule.hint?.(value) ?? ''}` };
  }
  if (round(value, rule.decimals) !== value) {
    const need = rule.decimals ? `have ${rule.decimals} decimals at most` : 'be a whole number';
    return { error: `${rule.name} must ${need}.` };
  }
  return { value };
}
