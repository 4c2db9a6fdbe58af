// docs/reference.md gives the source of every figure.

/** @type {import('./pages.js').Page[]} */
export const FAMILY_PAGES = [
  {
    id: 'bourbon',
    title: 'Bourbon casks',
    summary: 'Vanilla, coconut and toffee',
    intro:
      'Bourbon must age in new charred oak, so each barrel serves once and is sold on. That has made it the everyday cask of Scotland. It sweetens gently, leaves the whisky straw to gold, and lets the distillery’s own character show.',
    sections: [
      {
        title: 'On the label',
        terms: {
          Barrel: 'Shipped whole from America. It holds about 200 litres.',
          Hogshead: 'Rebuilt larger from barrel staves, to about 250 litres.',
          'American oak': 'Names the wood only. The cask may have held sherry, or nothing.',
        },
      },
    ],
    related: ['fills', 'charring', 'new oak'],
  },
  {
    id: 'sherry',
    title: 'Sherry casks',
    summary: 'Raisin, walnut and warm spice',
    intro:
      'Sherry once reached Britain in casks that distillers then reused. Since the early 1980s it has been bottled in Spain, so most of today’s casks are built for whisky and seasoned with sherry to order, seldom for more than two years. European oak makes them darker and spicier, and American oak softer.',
    sections: [
      {
        title: 'Which sherry',
        terms: {
          Oloroso: 'The usual one: dried fruit, nuts and leather.',
          'Pedro Ximénez (PX)': 'From sun-dried grapes: dates, figs and syrup.',
          Amontillado: 'Drier and lighter, with hazelnut.',
          'Fino and manzanilla': 'Pale and dry, with almond and a salty edge.',
        },
      },
    ],
    related: ['oak', 'fills', 'sizes'],
  },
  {
    id: 'port',
    title: 'Port casks',
    summary: 'Red berries, plum and chocolate',
    intro:
      'Port is the sweet fortified wine of Portugal’s Douro valley. Its long casks, called pipes, hold 500 to 650 litres and mostly serve as a finish. Tasted blind, port is easily taken for sherry. Look for fresh berries rather than dried fruit, and for a pink or copper tint.',
    sections: [
      {
        title: 'Which port',
        terms: {
          Ruby: 'Young and dark: cherry, bramble and the reddest color.',
          Tawny: 'Aged longer in wood: nuts, toffee and dried fruit.',
          White: 'Golden raisin and tropical fruit, with no red tint.',
        },
      },
    ],
    related: ['finishes', 'sherry', 'wine'],
  },
  {
    id: 'Madeira',
    title: 'Madeira casks',
    summary: 'Baked fruit, caramel and candied peel',
    intro:
      'Madeira is a fortified wine that is warmed and exposed to air on purpose, and keeps a sharp acidity. Its casks give whisky a cooked sweetness with a tang, lighter than sherry’s. The traditional one is the squat drum of up to 650 litres, used mostly as a finish.',
    sections: [
      {
        title: 'Which Madeira',
        terms: {
          'Malmsey and Bual': 'The sweet styles: toffee, fig and coffee.',
          'Verdelho and Sercial': 'The drier styles: citrus peel and almond.',
        },
      },
    ],
    related: ['finishes', 'sherry', 'port'],
  },
  {
    id: 'wine',
    title: 'Wine casks',
    summary: 'Berries or honey, and a dry grip',
    intro:
      'The widest family, and the hardest to guess. Most are barriques of 225 litres, often of French oak, toasted rather than charred. The wine brings the fruit, and the oak brings pepper and tannin. Here the family also takes in Marsala and Moscatel.',
    sections: [
      {
        title: 'Which wine',
        terms: {
          Red: 'Strawberry, cherry and a drying finish.',
          'Sweet white': 'Sauternes and Tokaji give honey and apricot.',
          'Dry white': 'Grape, apple and citrus, with little color.',
          STR: 'A red wine cask that is shaved, toasted and re-charred. It works fast, and keeps some of the fruit.',
        },
      },
    ],
    related: ['charring', 'oak', 'finishes'],
  },
  {
    id: 'rum',
    title: 'Rum casks',
    summary: 'Banana, pineapple and brown sugar',
    intro:
      'Most rum ages in old bourbon barrels, so a rum cask is usually American oak in its third job. The wood has little left to give and the color barely moves. What changes is the fruit, which turns sweeter and more tropical.',
    sections: [
      {
        title: 'Which rum',
        terms: {
          Jamaican: 'Pungent, with overripe banana.',
          Demerara: 'Dark sugar, molasses and licorice.',
          Agricole: 'Made from cane juice, and grassier.',
        },
      },
    ],
    related: ['bourbon', 'finishes', 'fills'],
  },
  {
    id: 'brandy',
    title: 'Brandy casks',
    summary: 'Grape, baked apple and soft spice',
    intro:
      'Brandy casks are usually French oak, and have often seen long service. They add fruit and polish more than weight, so they suit a delicate spirit and get lost under peat.',
    sections: [
      {
        title: 'Which brandy',
        terms: {
          Cognac: 'Grape, apricot and flowers.',
          Armagnac: 'Earthier, with prune.',
          Calvados: 'Apple and pear. Scotch has been free to use its casks since 2019.',
        },
      },
    ],
    related: ['oak', 'finishes', 'wine'],
  },
  {
    id: 'beer',
    title: 'Beer casks',
    summary: 'Cocoa and coffee, or hops and citrus',
    intro:
      'A beer cask is often a whisky cask on loan: a brewer ages beer in it and sends it back. The effect is light, and shows most in the texture and the finish. Scotch may not use a cask whose beer was flavored or sweetened after fermentation.',
    sections: [
      {
        title: 'Which beer',
        terms: {
          'Stout and porter': 'Roasted malt, cocoa and a creamy feel.',
          IPA: 'Grapefruit, herbs and a little bitterness.',
        },
      },
    ],
    related: ['finishes', 'bourbon'],
  },
  {
    id: 'new oak',
    title: 'New oak casks',
    summary: 'Caramel, cinnamon and fresh wood',
    intro:
      'A new, or virgin, cask has held nothing before, so all that it gives comes from the wood and the fire. It gives a great deal, and quickly: deep color, vanilla, spice and tannin.',
    sections: [
      {
        title: 'Who uses it',
        terms: {
          America: 'Bourbon and straight rye must age in new charred oak.',
          Scotland:
            'Seldom, and mostly as a short finish or a small share of a vatting, since it can swamp a malt.',
        },
      },
    ],
    related: ['charring', 'oak', 'bourbon'],
  },
  {
    id: 'Mizunara',
    title: 'Mizunara casks',
    summary: 'Sandalwood, incense and coconut',
    intro:
      'Japan’s distillers turned to their native oak when the Second World War cut off imported casks. Young whisky from it can be harsh and woody. The incense for which it is prized comes with long aging, so expect only a hint from a short finish.',
    sections: [
      {
        title: 'Why it is rare',
        text: 'A tree needs about 200 years to reach a useful size. It grows crooked and yields few staves, and its porous wood makes casks that leak.',
      },
    ],
    related: ['oak', 'age', 'finishes'],
  },
];
