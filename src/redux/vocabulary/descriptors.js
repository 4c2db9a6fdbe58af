import { hasPhrase, phrasesOf } from './phrases.js';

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
 * The swatch for a color, picked or typed, if it has one.
 * @param {string} color
 */
export function shadeOf(color) {
  const phrases = phrasesOf(color);
  return Object.entries(COLORS).find(([name]) => hasPhrase(phrases, name))?.[1];
}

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
