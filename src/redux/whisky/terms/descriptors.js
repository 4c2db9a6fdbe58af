import { namesIn } from './phrases.js';
import { SPIRIT_DESCRIPTORS } from './spirits.js';

export const SENSES = /** @type {const} */ (['nose', 'palate', 'finish']);

/** @typedef {typeof SENSES[number]} Sense */

/** Color names from pale to dark, each with the shade of its swatch. */
export const COLORS = {
  Clear: '#F8F6EC',
  'White wine': '#F6EFC0',
  'Pale straw': '#F4E49A',
  'Pale gold': '#F2D771',
  Gold: '#EDC244',
  'Old gold': '#E2AA2E',
  Amber: '#D68F1E',
  Copper: '#C4721C',
  Tawny: '#AC581A',
  Auburn: '#923F16',
  Mahogany: '#6F2A13',
  Treacle: '#42190E',
};

/**
 * The swatch of the first color that a text names, if it names any.
 * @param {string} color
 */
export const shadeOf = (color) =>
  /** @type {Record<string, string | undefined>} */ (COLORS)[
    namesIn(color, Object.keys(COLORS))[0]
  ];

/** @type {Record<Sense, Record<string, string[]>>} Descriptors, by group. */
export const DESCRIPTORS = {
  nose: {
    'Fresh fruit': [
      'green apple',
      'pear drops',
      'apricot',
      'lemon zest',
      'orange peel',
      'pineapple',
      'banana',
      'melon',
      'gooseberry',
    ],
    'Dried fruit': ['raisin', 'fig', 'date', 'prune', 'fruitcake', 'dried mango'],
    'Flowers and herbs': [
      'heather',
      'rose',
      'violet',
      'elderflower',
      'cut grass',
      'hay',
      'mint',
      'eucalyptus',
    ],
    Sweet: ['honey', 'vanilla pod', 'toffee', 'butterscotch', 'marzipan', 'coconut', 'honeycomb'],
    Grain: ['malted barley', 'porridge', 'shortbread', 'rye bread', 'sweetcorn', 'brioche'],
    'Wood and spice': [
      'cedar',
      'sandalwood',
      'pencil shavings',
      'cinnamon',
      'clove',
      'nutmeg',
      'pine resin',
    ],
    'Smoke and sea': [
      'peat smoke',
      'bonfire',
      'iodine',
      'tar',
      'smoked bacon',
      'seaweed',
      'sea spray',
      'bandages',
      'oyster shell',
    ],
    'Age and earth': [
      'leather',
      'pipe tobacco',
      'beeswax',
      'dunnage',
      'farmyard',
      'struck match',
      'linseed oil',
      'mushroom',
    ],
  },
  palate: {
    Texture: ['oily', 'waxy', 'creamy', 'silky', 'chewy', 'thin', 'prickly', 'syrupy'],
    Fruit: [
      'baked apple',
      'poached pear',
      'peach',
      'mango',
      'grapefruit',
      'marmalade',
      'black cherry',
      'bramble',
      'sultana',
      'blackcurrant',
      'lime',
    ],
    Sweet: [
      'heather honey',
      'caramel',
      'fudge',
      'custard',
      'maple syrup',
      'brown sugar',
      'treacle',
      'nougat',
    ],
    'Nuts and roast': [
      'almond',
      'hazelnut',
      'walnut',
      'milk chocolate',
      'dark chocolate',
      'espresso',
      'pecan',
    ],
    Grain: ['barley sugar', 'malt loaf', 'oatcake', 'buttered toast', 'digestive biscuit'],
    'Wood and spice': [
      'black pepper',
      'ginger',
      'chili',
      'allspice',
      'licorice',
      'toasted oak',
      'cardamom',
      'dill',
    ],
    'Smoke and savory': [
      'earthy peat',
      'soot',
      'kippers',
      'brine',
      'olive',
      'cured ham',
      'soy sauce',
      'miso',
    ],
  },
  finish: {
    Length: ['short', 'medium', 'long', 'lingering'],
    Feel: ['warming', 'drying', 'mouthwatering', 'tannic', 'clean', 'hot', 'chalky', 'numbing'],
    'Sweet and fruit': [
      'burnt sugar',
      'golden syrup',
      'candied peel',
      'stewed plum',
      'passion fruit',
      'apple skin',
      'cherry stone',
    ],
    'Bitter and spice': [
      'cocoa',
      'black tea',
      'citrus pith',
      'white pepper',
      'aniseed',
      'menthol',
      'charred oak',
      'coffee grounds',
    ],
    'Smoke and mineral': [
      'ash',
      'embers',
      'cigar leaf',
      'medicinal',
      'sea salt',
      'wet stone',
      'graphite',
      'wood smoke',
    ],
  },
};

/** The bundled descriptors that speak for each axis of the wheel. Model-labelled. */
const TERMS_BY_AXIS = {
  fruity: `green apple, pear drops, apricot, pineapple, banana, melon, gooseberry, raisin, fig, date,
    prune, fruitcake, dried mango, baked apple, poached pear, peach, mango, black cherry, bramble,
    sultana, blackcurrant, stewed plum, passion fruit, apple skin`,
  floral: 'heather, rose, violet, elderflower',
  sweet: `honey, toffee, butterscotch, honeycomb, syrupy, heather honey, caramel, fudge, maple syrup,
    brown sugar, treacle, nougat, milk chocolate, barley sugar, burnt sugar, golden syrup`,
  spicy: `cinnamon, clove, nutmeg, black pepper, ginger, chili, allspice, licorice, cardamom,
    white pepper, aniseed`,
  woody: 'cedar, sandalwood, pencil shavings, pine resin, toasted oak, tannic, charred oak',
  smoky: 'bonfire, smoked bacon, soot, kippers, ash, embers, wood smoke',
  peaty: 'peat smoke, iodine, tar, bandages, earthy peat, medicinal',
  nutty: 'marzipan, almond, hazelnut, walnut, pecan, cherry stone',
  malty: `malted barley, porridge, shortbread, rye bread, brioche, malt loaf, oatcake,
    buttered toast, digestive biscuit`,
  vanilla: 'vanilla pod, coconut, custard',
  citrus: 'lemon zest, orange peel, grapefruit, marmalade, lime, candied peel, citrus pith',
  briny: 'seaweed, sea spray, oyster shell, brine, olive, sea salt',
};

/** Everyday words that are understood in a note, though too broad for a chip. Model-labelled. */
const PLAIN_WORDS_BY_AXIS = {
  fruity: 'fruit, fruity, dried fruit, tropical fruit, apple, pear, cherry, plum, berry',
  floral: 'floral, flowers',
  sweet: 'sweet, sweetness, sugar, chocolate',
  spicy: 'spice, spicy, pepper, peppery',
  woody: 'oak, oaky, woody',
  smoky: 'smoke, smoky, smokey, campfire',
  peaty: 'peat, peaty',
  nutty: 'nuts, nutty',
  malty: 'malty, cereal, biscuit',
  vanilla: 'vanilla',
  citrus: 'citrus, lemon, orange',
  briny: 'salt, salty, briny',
};

/** @type {(byAxis: Record<string, string>) => {term: string, axis: string | null}[]} */
const withAxes = (byAxis) =>
  Object.entries(byAxis).flatMap(([axis, terms]) =>
    terms.split(/,\s+/).map((term) => ({ term, axis })),
  );

export const PLAIN_WORDS = withAxes(PLAIN_WORDS_BY_AXIS).concat(
  ['sherry', 'coffee', 'tobacco', 'sulfur', 'sulphur'].map((term) => ({ term, axis: null })),
);

/** Of every bundled descriptor that has an axis. */
export const AXIS_OF_TERM = new Map([
  ...withAxes(TERMS_BY_AXIS).map(({ term, axis }) => /** @type {const} */ ([term, axis])),
  ...Object.values(SPIRIT_DESCRIPTORS)
    .flatMap((bySense) => Object.values(bySense).flatMap((terms) => Object.entries(terms)))
    .filter(([, axis]) => axis),
]);
