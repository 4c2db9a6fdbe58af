import { FAMILY_PAGES } from './families.js';

// docs/reference.md gives the source of every figure.

/** @type {Page[]} */
export const TOPIC_PAGES = [
  {
    id: 'sizes',
    title: 'Cask sizes',
    summary: 'From the octave to the pipe',
    intro:
      'A small cask has more wood for each litre, so it flavors faster and loses more to the air. A large one suits a long wait. Casks are built by hand, and every size is approximate. Scotch may use none over 700 litres.',
    sections: [
      {
        title: 'What they hold',
        litres: {
          Octave: [45, 68],
          'Quarter cask': [127, 159],
          'American barrel': [180, 200],
          Barrique: [225],
          Hogshead: [225, 305],
          Puncheon: [450, 500],
          Butt: [500],
          'Port pipe': [500, 650],
          'Madeira drum': [600, 650],
        },
      },
    ],
    related: ['age', 'bourbon', 'sherry'],
  },
  {
    id: 'fills',
    title: 'First fill and refill',
    summary: 'How much a cask has left to give',
    intro:
      'Fills count only the times that a cask has held this kind of whisky. Each takes less from the wood than the one before. That is no fault: a quiet cask lets the spirit speak, and can hold it for decades without turning it bitter.',
    sections: [
      {
        title: 'On the label',
        terms: {
          'First fill': 'The first whisky after the bourbon, sherry or wine. Not a new cask.',
          'Second fill':
            'By one estimate, a bourbon barrel keeps 25 to 30% of its first effect, and a sherry cask about half.',
          Refill: 'Any fill after the first.',
          Rejuvenated: 'A tired cask, scraped to fresh wood and fired again.',
        },
      },
    ],
    related: ['new oak', 'charring', 'color'],
  },
  {
    id: 'finishes',
    title: 'Finishes',
    summary: 'A last spell in a second cask',
    intro:
      'To finish a whisky is to move it, already mature, into another kind of cask, commonly for six months to two years. Balvenie’s Classic of 1983, moved from American oak into sherry butts, was among the first. A good finish adds a layer and leaves the spirit recognizable.',
    sections: [
      {
        title: 'On the label',
        terms: {
          'Finished in': 'Only the last stretch was in the cask named.',
          'Fully matured in': 'It was in that kind of cask from the start.',
          'Double or triple cask':
            'Either one cask after another, or whiskies aged apart and then mixed. The words alone don’t say which.',
        },
      },
    ],
    related: ['port', 'wine', 'rum'],
  },
  {
    id: 'charring',
    title: 'Toasting and charring',
    summary: 'What fire does to oak',
    intro:
      'Heat breaks oak down into things that spirit can dissolve. Its hemicellulose turns to sugars, for caramel and color, and its lignin to vanilla and spice. A charred cask does not make whisky peaty: that smoke comes from the malt.',
    sections: [
      {
        title: 'How much fire',
        terms: {
          Toasted: 'Browned slowly, without burning. Usual for wine and sherry.',
          Charred: 'Set alight inside, as for bourbon. The charcoal draws sulfur from the spirit.',
          'Char 1': 'The lightest of the four usual grades: 15 seconds of flame.',
          'Char 4': 'The “alligator” char, named for its cracked skin: 55 seconds.',
        },
      },
    ],
    related: ['new oak', 'bourbon', 'wine'],
  },
  {
    id: 'oak',
    title: 'Oak species',
    summary: 'American, European and Japanese',
    intro:
      'The wood and what it last held are two separate facts: many sherry casks are American oak. Scotch must mature in oak, while Ireland and Canada allow other woods too.',
    sections: [
      {
        title: 'The oaks',
        terms: {
          'American white oak': 'Quercus alba. Rich in lactones: coconut, vanilla and sweetness.',
          'European oak': 'Quercus robur. More tannin: clove, dried fruit and a dry grip.',
          'Sessile oak': 'Quercus petraea. The fine-grained French oak of many wine casks.',
          Mizunara: 'Quercus crispula, from Japan. Sandalwood and incense.',
        },
      },
    ],
    related: ['sherry', 'new oak', 'Mizunara'],
  },
  {
    id: 'age',
    title: 'Age and climate',
    summary: 'Why a year is not the same everywhere',
    intro:
      'An age statement gives the youngest whisky in the bottle, and only time in wood counts. Scotch needs three years, and straight bourbon two. Warmth speeds the exchange with the wood, so ages from different climates don’t compare.',
    sections: [
      {
        title: 'The angels’ share',
        terms: {
          Scotland: 'About 2% of a cask evaporates each year.',
          India: 'As much as 12% a year.',
          'Damp air': 'Alcohol leaves faster than water, and the strength falls.',
          'Dry air': 'Water leaves faster, and the strength rises.',
        },
      },
    ],
    related: ['sizes', 'fills'],
  },
  {
    id: 'color',
    title: 'Color and chill filtering',
    summary: 'What the look of a dram can tell you',
    intro:
      'Spirit leaves the still as clear as water, and takes all its natural color from the cask. Color says more about the cask than about age: a young first fill can be darker than an old refill.',
    sections: [
      {
        title: 'Added color',
        text: 'Scotch may be tinted with plain caramel, E150a, so that batches look alike. Straight bourbon may not. “Natural color” on a label means that none was added.',
      },
      {
        title: 'Chill filtering',
        text: 'Below about 46% ABV, fatty acids and esters can cloud a whisky when it is cold. Chilling it to near freezing and filtering removes them. Whether that also thins the texture is much disputed. A haze after water or ice is harmless.',
      },
    ],
    related: ['fills', 'sherry'],
  },
];

/**
 * @typedef {object} Section
 * @property {string} title
 * @property {string} [text]
 * @property {Record<string, string>} [terms] Words, and what each means.
 * @property {Record<string, number[]>} [litres] Casks, and the size or range of sizes of each.
 */

/**
 * @typedef {object} Page
 * @property {string} id A cask family's name, or a topic's own.
 * @property {string} title
 * @property {string} summary For a family, what it tends to taste of.
 * @property {string} intro
 * @property {Section[]} sections
 * @property {string[]} related The ids of pages on related matters.
 */

/** @type {Record<string, Page>} By id. */
export const PAGES = Object.fromEntries(
  [...FAMILY_PAGES, ...TOPIC_PAGES].map((page) => [page.id, page]),
);
