import { perText } from '../common/memo.js';
import { fold } from '../common/text.js';

/** @param {string} alternatives */
const words = (alternatives) => new RegExp(`\\b(?:${alternatives})(?:s|wood|casks?)?\\b`);

const OAK_QUALITY = 'american|french|european|spanish|hungarian|white|charred|toasted|heavily';

/** Each family, and the words that name it in folded text without punctuation. */
const FAMILIES = Object.entries({
  bourbon: words('(?:ex)?bourbon'),
  sherry: words(
    '(?:ex)?sherry|sherried|oloroso|px|p x|pedro [xj]imene[sz]|fino|manzanilla|amontillado|' +
      'amoroso|palo cortado|jerez',
  ),
  port: words('port|porto|tawny|ruby|colheita'),
  Madeira: words('madeira|malmsey'),
  wine: words(
    'wine|vin|vino|vinho|str|pinot|cabernet|merlot|shiraz|syrah|malbec|zinfandel|tempranillo|' +
      'sangiovese|chardonnay|sauvignon|riesling|bordeaux|claret|burgundy|bourgogne|pauillac|' +
      'margaux|saint emilion|sauternes?|barolo|amarone|chianti|rioja|marsala|tokaji|tokay|' +
      'moscatel|muscat|champagne',
  ),
  rum: words('rum|rhum'),
  brandy: words('brandy|cognac|armagnac|calvados'),
  beer: words('beer|ale|ipa|stout|porter|lager'),
  'new oak': words(`virgin|new(?: (?:${OAK_QUALITY}))* (?:oak|barrel|cask|wood)`),
  Mizunara: words('mizunara|japanese oak'),
});

/** @type {[RegExp, string][]} Phrases in which a family's word means something else. */
const FALSE_FRIENDS = [
  [/\bport (?:charlotte|ellen|askaig|dundas|mourant)\b/g, ''],
  [/\b(port|porto|sherry|oloroso|px|ximenez|madeira) wine\b/g, '$1'],
  [/\b(?:moscatel|muscat) sherry\b/g, 'sherry'],
  [/\bvinho do porto\b/g, 'port'],
  [/\b(?:vino|vinho) d[ae] (jerez|madeira)\b/g, '$1'],
  [/\bbarley ?wine\b/g, 'beer'],
  [/\b(?:grande|petite|fine) champagne\b/g, 'cognac'],
  [/\b(?:brandy de jerez|sherry brandy)\b/g, 'brandy'],
];

/**
 * What a cask's text names. Two casks are the same if their keys are, and overlap if their masks
 * share a bit. Text that names no family is its own key.
 */
export const readCask = perText((text) => {
  const folded = fold(text);
  const plain = FALSE_FRIENDS.reduce(
    (rest, [phrase, meaning]) => rest.replace(phrase, meaning),
    folded.replace(/[^a-z]+/g, ' '),
  );
  /** @type {string[]} */
  const families = [];
  let mask = 0;
  FAMILIES.forEach(([family, pattern], bit) => {
    if (!pattern.test(plain)) return;
    families.push(family);
    mask |= 1 << bit;
  });
  return { families, mask, key: families.join(' + ') || folded };
});
