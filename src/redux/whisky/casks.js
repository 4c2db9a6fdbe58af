import { perText } from '../common/memo.js';
import { fold } from '../common/text.js';
import { searchForm, singular, wordsOf } from '../common/words.js';

// What labels call each kind of cask, model-labelled: regular expressions, apart by commas, for
// lower-case text without accents or punctuation.

const FAMILY_WORDS = {
  bourbon: 'bo?urbon, borbon, boubon, bourban, tennessee whiske?y',
  sherry: `sherr?y, sherrie[sd], olorr?oss?o, olorozo, olosoro, px, p x, (?:pedro )?[xj]im[ei]n[ei][sz],
    fino, manzanill?a, amontill?ado, amoroso, palo cortado, [jx]ere[sz], montilla, apera, matusalem,
    apostoles, pa[jx]arett?e`,
  port: 'port, o?porto, tawny, ruby, colheita, lbv',
  Madeira: 'madeira, madiera, mader[ae], malmsey, malvasia, bual, boal, sercial, verdelho',
  wine: `(?:red|white|ice|dessert)?wine, (?:rot|weiss|suss|eis)?wein, vin, vino, vinho, str, chateau,
    (?:grand|premier) cru, pinot, cabernet, merlot, shiraz, syrah, malbec, zinfandel, primitivo,
    tempranillo, sangiovese, nebbiolo, barbera, grenache, garnacha, mourvedre, monastrell, pinotage,
    carmenere, touriga, gamay, spatburgunder, dornfelder, zweigelt, chardonnay, sauvignon, riesling,
    semillon, chenin, viognier, gewurztraminer, s[iy]lvaner, bordeaux?, claret, medoc, pauillac,
    margaux, pomerol, (?:saint|st) (?:emilion|julien|estephe), pessac, graves, sauterne, barsac,
    yquem, monbazillac, jurancon, burgundy, bourgogne, burgunder, beaune, cotes? d[eu] \\w+,
    cote rotie, meursault, montrachet, chablis, pommard, romanee, beaujolais, rhone, hermitage,
    chateauneuf, rivesalte, banyuls, maury, rasteau, pineau, macvin, layon, champagne, barolo,
    barbaresco, amarone, valpolicella, recioto, ripasso, chianti, brunello, montepulciano, sassicaia,
    ornellaia, tignanello, (?:super ?)?tuscan, marsala, passito, vinsanto, rioja, ribera del duero,
    priorat, malaga, douro, tokaj[iy]?, tokay, m[ou]scatel+, muscat, moscato, muskat, vermouth`,
  rum: 'rh?um, ron, cachaca',
  brandy: 'brandy, brandies, cognac, armagnac, calvados, grappa, pisco, weinbrand',
  beer: 'beer, bier, biere, ale, ipa, stout, porter, lager, (?:doppel)?bock',
  'new oak': `virgin, (?:futs?|chene) neuf, new(?: (?:american|french|european|spanish|hungarian|
    scottish|irish|swedish|oregon|missouri|white|char|charred|uncharred|toasted|heavily|heavy|
    lightly|medium|deep|deeply|alligator|seasoned|small|and|no|level|gallons?|gal|litres?|liters?|
    l))* (?:oak|barrel|barrique|cask|wood|hogshead)`,
  Mizunara: 'mi[zs]unara, japanese oak',
};

/** Woods and earlier fillings of no family, each a single word. */
const OTHER_WOOD_WORDS = `american, french, european, spanish, portuguese, hungarian, scottish,
  irish, swedish, german, colombian, mongolian, andean, limousin, oregon, garryana, chinkapin,
  chinquapin, quercus, acacia, chestnut, cherry, sakura, cedar, amburana, maple, mulberry, ash,
  birch, hickory, juniper, apple, cider, pomona, tequila, mezcal, rye, gin, sake, shochu, umeshu,
  mead, honey, coffee, peated, islay`;

/** @type {[RegExp, string][]} Phrases in which a family's word means something else. */
const FALSE_FRIENDS = [
  [/\bport (?:charlotte|ellen|askaig|dundas|mourant)\b/g, ''],
  [/\b(port|porto|tawny|sherry|oloroso|px|ximenez|madeira) ?(?:fortified )?(?:wine|wein)/g, '$1'],
  [/\b(?:m[ou]scatel|muscat) sherry\b/g, 'sherry'],
  [/\b(?:vin|vino|vinho) d[aeo] (porto|jerez|xeres|madeira|madere)\b/g, '$1'],
  [/\b(?:barley ?wine|ruby ale)\b/g, 'beer'],
  [/\b(?:grande|petite|fine) champagne\b/g, 'cognac'],
  [/\b(?:brandy de jerez|sherry brandy)\b/g, 'brandy'],
  [/\bchateau (?=.*(?:armagnac|cognac|calvados))/g, ''],
  [/\bdouro (?=.*port)/g, ''],
  [/\b(?:virgin|new) (?=mizunara|japanese oak|islands)/g, ''],
];

/** Japanese is written without spaces, so these are found anywhere in a text. */
const JAPANESE_WORDS = {
  バーボン: 'bourbon',
  シェリー: 'sherry',
  ポート: 'port',
  マデイラ: 'madeira',
  ワイン: 'wine',
  ラム: 'rum',
  ブランデー: 'brandy',
  ビール: 'beer',
  新樽: 'virgin',
  ミズナラ: 'mizunara',
};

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
