import { labelsByKey } from './table.js';

/** @import { Label } from './table.js' */

/** @typedef {{label: Label, start: number, end: number}} Mention A label in a run of words. */

const LONGEST_NAME = 5;
const CASK = /^(?:(?:quarter|bourbon|rye|whiske?y) )?(?:casks?|barrels?|finish)\b ?(.*)/;
const OWN_CASK = /^(?:strength|proof|select|no\b|\d)/;

/**
 * The labels that the words spell, from the left, each as long as it can be.
 * @param {string[]} words
 * @param {Map<string, Label>} labels
 */
function mentionsIn(words, labels) {
  /** @type {Mention[]} */
  const mentions = [];
  for (let start = 0; start < words.length; start += 1) {
    let key = '';
    let longest;
    for (let at = start; at < words.length && at < start + LONGEST_NAME; at += 1) {
      const label = labels.get((key += words[at]));
      if (label) longest = { label, start, end: at + 1 };
    }
    if (!longest) continue;
    mentions.push(longest);
    start = longest.end - 1;
  }
  return mentions;
}

/**
 * Whether the name only says whose cask it was: "ex-Laphroaig", but not "Laphroaig Quarter Cask".
 * @param {string[]} words
 * @param {Mention} mention
 */
function lendsCask(words, { start, end }) {
  if (words[start - 1] === 'ex' || words[start - 1] === 'in') return true;
  const after = words.slice(end).join(' ');
  if (start === 0) return /^casks?(?: finish| matured)?$/.test(after);
  const cask = CASK.exec(after);
  if (!cask || OWN_CASK.test(cask[1])) return false;
  return (
    /^(?:casks?|barrels?|finish)\b/.test(after) || /(?:casks|barrels|finish|matured)$/.test(after)
  );
}

/**
 * The mention that says what is in the bottle: the first, or a line of the same maker. There is
 * none if two makers stand side by side, as in a vatting.
 * @param {string[]} words
 * @param {Mention[]} mentions
 */
function chooseMention(words, mentions) {
  const firm = mentions.filter(({ label }) => !label.givesWay);
  const [first, second] = firm.length ? firm : mentions;
  if (second && second.label.maker !== first.label.maker) {
    if (/^(?:and|x|vs)$/.test(words.slice(first.end, second.start).join(' '))) return undefined;
  }
  return firm.find(({ label }) => label.isLine && label.maker === first.label.maker) ?? first;
}

/**
 * What the table knows of a bottle.
 * @param {string[]} words Of its name.
 * @param {Label} [given] Of the distillery that the user gave. It outranks another in the name.
 * @returns {{label?: Label, mention?: Mention, others: Label[]}} `others` are other makers' labels.
 */
export function findLabel(words, given) {
  const all = mentionsIn(words, labelsByKey());
  const trusted = given?.maker.isDistillery ? given.maker : undefined;
  /** @type {Mention | undefined} */
  const mention = chooseMention(
    words,
    all.filter((one) => (trusted ? one.label.maker === trusted : !lendsCask(words, one))),
  );
  const named = mention && (mention.label.isLine || !trusted) ? mention.label : given;
  if (!named) return { others: [] };
  const { maker } = named;
  const variant = named.isLine ? undefined : mentionsIn(words, maker.variants)[0];
  const others = all
    .map(({ label }) => label)
    .filter((label) => label.maker !== maker && !label.givesWay);
  return { label: variant?.label ?? named, mention, others };
}
