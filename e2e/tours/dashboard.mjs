import { aBottle, aTasting, entriesOf, realCellar } from '../../test/records.js';
import { seeded } from '../../test/rounds.js';
import { userOf } from '../browser.mjs';
import { sampleJournal } from '../sampleJournal.mjs';

const WORDS = [
  ['vanilla', 'cut grass', 'toffee', 'green apple', 'honey'],
  ['raisin', 'vanilla', 'orange peel', 'beeswax', 'honey'],
  ['peat smoke', 'brine', 'lemon zest', 'tar', 'dark chocolate'],
];

/** Two years of someone who likes peat, and buys in two currencies. */
function collector() {
  const random = seeded(3);
  const pick = (items) => items[Math.floor(random() * items.length)];
  const bottles = realCellar().map((bottle, at) => ({
    ...bottle,
    favorite: at % 4 === 0,
    price: at % 9 === 8 ? null : 30 + 6 * (bottle.ageYears ?? 5) + (at % 2) * 0.9,
    currency: at % 7 === 6 ? '£' : '€',
    boughtOn: at % 10 === 9 ? null : `${2023 + (at % 3)}-02-01`,
  }));
  const tastings = Array.from({ length: 140 }, () => {
    const bottle = pick(bottles.slice(0, 26));
    const rating = 76 + 3 * bottle.peatLevel + Math.floor(7 * random());
    const words = WORDS[Math.floor((rating - 76) / 7)];
    const month = pick([1, 1, 2, 3, 4, 5, 6, 8, 9, 10, 10, 11, 11, 12, 12, 12]);
    return aTasting(bottle, {
      date: `${random() < 0.08 ? 2024 : 2025}-${String(month).padStart(2, '0')}-14`,
      rating,
      color: pick(['Gold', 'Amber', 'Pale straw']),
      nose: [...new Set([pick(words), pick(words), pick(words)])].join(', '),
      wheel: [3, 1, 3, 2, 2, 0, 0, 1, 3, 2, 2, 1]
        .with(5, bottle.peatLevel)
        .with(6, bottle.peatLevel),
    });
  });
  const others = [
    aBottle({ name: 'Port Ellen 1982', sample: true, volumeMl: 30, status: 'sealed' }),
    aBottle({ name: 'Bunnahabhain Toiteach a Dhà', levelPct: 12, openedAt: '2020-05-01' }),
  ];
  return entriesOf({ bottles: [...bottles, ...others], tastings });
}

export async function tour(walk) {
  await walk(entriesOf(), async (page, visit) => {
    await userOf(page).tab('Dashboard');
    await visit('dashboard-empty');
  });
  await walk(sampleJournal(), async (page, visit) => {
    const { tab, see } = userOf(page);
    await tab('Dashboard');
    await see('Cellar health');
    await visit('dashboard-few-notes');
  });
  await walk(collector(), async (page, visit) => {
    const { find, tap, tab, see } = userOf(page);
    const scrollTo = (heading) =>
      find('heading', heading).evaluate((node) => node.scrollIntoView());
    await tab('Dashboard');
    await see('Cellar health');
    await visit('dashboard');
    for (const [heading, name] of [
      ['What you like', 'likes'],
      ['Palate profile', 'palate'],
      ['Money', 'money'],
      ['Regions', 'charts'],
    ]) {
      await scrollTo(heading);
      await visit(`dashboard-${name}`);
    }
    await tap('Still on the shelf');
    await visit('bottle-list');
    await tap('Back');
    await tap('2025 in whisky');
    await see('Words of the year');
    await visit('year');
    await scrollTo('Words of the year');
    await visit('year-words');
    await tap(/new\sdistilleries/);
    await visit('tasting-list');
    await tap('Back');
    await tap('Share');
    await visit('year-share');
  });
}
