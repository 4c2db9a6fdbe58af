import { perText } from '../common/memo.js';
import { fold } from '../common/text.js';
import { searchForm, singular, wordsOf } from '../common/words.js';
import { FALSE_FRIENDS, FAMILY_WORDS, JAPANESE_WORDS, OTHER_WOOD_WORDS } from './caskWords.js';

/** @param {string} list */
function anyOf(list) {
  const alternatives = list.replace(/,\s+|\|\s+/g, '|');
  return new RegExp(`\\b(?:ex)?(?:${alternatives})(?:s|wood|casks?|fass|fasser|finish)?\\b`);
}

export const CASK_FAMILIES = Object.keys(FAMILY_WORDS);

const FAMILY_PATTERNS = Object.values(FAMILY_WORDS).map(anyOf);
const OTHER_WOOD = anyOf(OTHER_WOOD_WORDS);

/** Words that tell no cask from another. */
const FILLERS = new Set([
  'cask',
  'wood',
  'ex',
  'and',
  'in',
  'the',
  'matured',
  'finish',
  'finished',
]);

/** @param {string} form */
function inEnglish(form) {
  if (!/[\u3040-\u9fff]/.test(form)) return form;
  return Object.entries(JAPANESE_WORDS).reduce(
    (rest, [word, meaning]) => rest.split(searchForm(word)).join(` ${meaning} `),
    form,
  );
}

/**
 * Text of no family, without what only differs in spelling: "Re-fill butts" and "refill butt".
 * @param {string} form
 */
const ownWords = (form) =>
  wordsOf(form.replace(/\bre +(?=fill|char)/g, 're'))
    .map(singular)
    .filter((word) => !FILLERS.has(word))
    .sort()
    .join(' ');

/**
 * What a cask's text names. Two casks are the same if their keys are, and overlap if their masks
 * share a bit. Text that names no family is compared by its own words. It may still name a wood
 * ("Acacia"), or none at all ("Undisclosed casks", "Hogshead").
 */
export const readCask = perText((text) => {
  const form = inEnglish(searchForm(text));
  const plain = FALSE_FRIENDS.reduce(
    (rest, [phrase, meaning]) => rest.replace(phrase, meaning),
    form.replace(/[^a-z]+/g, ' '),
  );
  /** @type {string[]} */
  const families = [];
  let mask = 0;
  FAMILY_PATTERNS.forEach((pattern, bit) => {
    if (!pattern.test(plain)) return;
    families.push(CASK_FAMILIES[bit]);
    mask |= 1 << bit;
  });
  const key = families.join(' + ') || ownWords(form) || singular(fold(text));
  return { families, mask, key, namesWood: mask !== 0 || OTHER_WOOD.test(key) };
});
