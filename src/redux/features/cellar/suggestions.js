import { fold } from '../../common/text.js';
import { matchesWords, searchForm } from '../../common/words.js';
import { COMMON_REGIONS } from '../../whisky/regions.js';
import { regionSearchForm, VALUE_KEYS } from './search.js';

const COMMON = {
  region: COMMON_REGIONS,
  caskType: [
    'Ex-bourbon',
    'Oloroso sherry',
    'Bourbon and sherry',
    'PX sherry',
    'New charred oak',
    'Port',
    'Madeira',
    'Red wine',
    'Sauternes',
    'Rum',
    'Cognac',
    'Mizunara',
  ],
};

const MOST_SUGGESTIONS = 6;

/**
 * Completions for a region or cask: the user's own values, then common ones.
 * @param {keyof typeof COMMON} key
 * @param {string[]} inUse
 * @param {string} typed
 */
export function suggest(key, inUse, typed) {
  const matches = matchesWords(typed);
  const keyOf = VALUE_KEYS[key];
  const formOf = key === 'region' ? regionSearchForm : searchForm;
  const seen = new Set();
  return [...inUse, ...COMMON[key]]
    .filter((text) => !seen.has(keyOf(text)) && seen.add(keyOf(text)))
    .filter((text) => matches(formOf(text)) || keyOf(text) === keyOf(typed))
    .filter((text) => fold(text) !== fold(typed))
    .slice(0, MOST_SUGGESTIONS);
}
