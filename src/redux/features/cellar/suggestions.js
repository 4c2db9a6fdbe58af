import { fold } from '../../common/text.js';
import { matchesWords, searchForm } from '../../common/words.js';
import { usualValuesOf } from '../../whisky/spirits.js';
import { regionSearchForm, VALUE_KEYS } from './search.js';

const MOST_SUGGESTIONS = 6;

/**
 * Labels word their casks at length and in many ways, which would crowd out the usual ones.
 * @param {string[]} inUse
 */
const casksAtFirst = (inUse) => inUse.filter((text) => text.length <= 20).slice(0, 2);

/**
 * Completions for a field of a bottle: the user's own values, then those usual for its spirit.
 * @param {keyof typeof VALUE_KEYS} key
 * @param {string[]} inUse
 * @param {string} typed
 * @param {Parameters<typeof usualValuesOf>[0]} [bottle]
 */
export function suggest(key, inUse, typed, bottle = {}) {
  const matches = matchesWords(typed);
  const keyOf = VALUE_KEYS[key];
  const formOf = key === 'region' ? regionSearchForm : searchForm;
  const seen = new Set();
  const own = key === 'caskType' && !typed ? casksAtFirst(inUse) : inUse;
  return [...own, ...(usualValuesOf(bottle)[key] ?? [])]
    .filter((text) => !seen.has(keyOf(text)) && seen.add(keyOf(text)))
    .filter((text) => matches(formOf(text)) || keyOf(text) === keyOf(typed))
    .filter((text) => fold(text) !== fold(typed))
    .slice(0, MOST_SUGGESTIONS);
}
