/** @import { Sense } from './descriptors.js' */

/**
 * The descriptors of spirits other than whisky, each with the wheel's axis that it speaks for, if
 * any. Terms and axes are model-labelled.
 * @type {Record<string, Record<Sense, Record<string, string | null>>>}
 */
export const SPIRIT_DESCRIPTORS = {
  rum: {
    nose: {
      funk: null,
      molasses: 'sweet',
      'cane juice': 'sweet',
      'overripe banana': 'fruity',
      'fermented pineapple': 'fruity',
      'nail varnish': null,
      'green olive': 'briny',
      petrol: null,
    },
    palate: {
      funk: null,
      molasses: 'sweet',
      demerara: 'sweet',
      'banana bread': 'fruity',
      guava: 'fruity',
      papaya: 'fruity',
      cola: 'sweet',
      'salted licorice': 'briny',
    },
    finish: { funk: null, molasses: 'sweet', 'burnt rubber': null, 'sugar cane': 'sweet' },
  },
  agave: {
    nose: {
      'cooked agave': 'sweet',
      'raw agave': null,
      'green pepper': 'spicy',
      'lime zest': 'citrus',
      'wet clay': null,
      mesquite: 'smoky',
      lactic: null,
      funk: null,
    },
    palate: {
      'cooked agave': 'sweet',
      'agave syrup': 'sweet',
      jalapeño: 'spicy',
      'roasted squash': 'sweet',
      'grilled pineapple': 'fruity',
      vegetal: null,
      'pit smoke': 'smoky',
      saline: 'briny',
    },
    finish: { 'cooked agave': 'sweet', mineral: null, herbal: null, 'pit smoke': 'smoky' },
  },
  brandy: {
    nose: {
      rancio: 'nutty',
      'fresh grape': 'fruity',
      'vine blossom': 'floral',
      jasmine: 'floral',
      'dried apricot': 'fruity',
      quince: 'fruity',
      'cigar box': 'woody',
      'forest floor': null,
    },
    palate: {
      rancio: 'nutty',
      'tarte Tatin': 'fruity',
      muscat: 'fruity',
      mirabelle: 'fruity',
      'candied orange': 'citrus',
      praline: 'nutty',
      gingerbread: 'spicy',
    },
    finish: { rancio: 'nutty', 'grape skin': 'fruity', 'old oak': 'woody', truffle: null },
  },
  gin: {
    nose: {
      juniper: null,
      'pine needles': 'woody',
      'coriander seed': 'spicy',
      lavender: 'floral',
      orris: 'floral',
      cucumber: null,
      bergamot: 'citrus',
    },
    palate: {
      juniper: null,
      angelica: null,
      cassia: 'spicy',
      'pink pepper': 'spicy',
      lemongrass: 'citrus',
      rosemary: null,
      fennel: 'spicy',
    },
    finish: { juniper: null, resinous: 'woody', 'bitter orange': 'citrus', herbal: null },
  },
};

/** The general descriptors that only peat or grain can give, and so no other spirit is offered. */
export const WHISKY_ONLY = new Set([
  'peat smoke',
  'earthy peat',
  'iodine',
  'bandages',
  'kippers',
  'dunnage',
  'malted barley',
  'porridge',
  'rye bread',
  'sweetcorn',
  'barley sugar',
  'malt loaf',
  'oatcake',
]);
