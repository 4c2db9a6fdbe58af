import { fold } from '../common/text.js';
import { foldLabel, matchesWords } from './search.js';

const COMMON = {
  region: [
    'Speyside',
    'Islay',
    'Highlands',
    'Islands',
    'Campbeltown',
    'Lowlands',
    'Kentucky',
    'Tennessee',
    'Ireland',
    'Japan',
    'Canada',
    'Taiwan',
    'India',
    'Australia',
  ],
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
  const seen = new Set([fold(typed)]);
  return [...inUse, ...COMMON[key]]
    .filter((text) => {
      const folded = foldLabel(text);
      return matches(folded) && !seen.has(folded) && seen.add(folded);
    })
    .slice(0, MOST_SUGGESTIONS);
}
