import { fold } from '../../common/text.js';
import { matchesWords, searchForm } from '../../common/words.js';
import { usualValuesOf } from '../../whisky/spirits.js';
import { regionSearchForm, VALUE_KEYS } from './search.js';

/** @import { SpiritType } from '../../whisky/spirits.js' */

const MOST_SUGGESTIONS = 6;

/**
 * Completions for a field of a bottle: the user's own values, then those usual for its spirit.
 * @param {keyof typeof VALUE_KEYS} key
 * @param {string[]} inUse
 * @param {string} typed
 * @param {{spiritType?: SpiritType, style?: string | null}} [bottle]
 */
export function suggest(key, inUse, typed, bottle = {}) {
  const matches = matchesWords(typed);
  const keyOf = VALUE_KEYS[key];
  const formOf = key === 'region' ? regionSearchForm : searchForm;
  const seen = new Set();
  return [...inUse, ...(usualValuesOf(bottle)[key] ?? [])]
    .filter((text) => !seen.has(keyOf(text)) && seen.add(keyOf(text)))
    .filter((text) => matches(formOf(text)) || keyOf(text) === keyOf(typed))
    .filter((text) => fold(text) !== fold(typed))
    .slice(0, MOST_SUGGESTIONS);
}
