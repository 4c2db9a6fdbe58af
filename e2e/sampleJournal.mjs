import { aTasting, entriesOf, realCellar } from '../test/records.js';

/** The stored entries of the real cellar with a few notes. `more` may add records to it. */
export function sampleJournal(more = () => ({})) {
  const bottles = realCellar();
  for (const at of [0, 11, 19]) bottles[at].favorite = true;
  bottles[0].notes = 'Bought at the distillery. Better after a month open.';
  const tastings = [
    aTasting(bottles[0], {
      date: '2025-11-21',
      color: 'Pale straw',
      nose: 'peat smoke, lemon zest, seaweed, tar',
      palate: 'oily, brine, black pepper. Sweeter than the nose lets on.',
      finish: 'long, ash, sea salt',
      wheel: [1, 0, 2, 2, 1, 5, 5, 0, 2, 3, 4, 4],
      glassware: 'glencairn',
      waterMl: 0.15,
      rating: 89,
    }),
    aTasting(bottles[0], { date: '2025-08-02', rating: 86 }),
    aTasting(bottles[19], { date: '2025-10-30', nose: 'raisin, fruitcake, clove', rating: 91 }),
    aTasting({ id: null, name: 'Clynelish 14' }, { nose: 'beeswax, orange peel', rating: 87 }),
  ];
  return entriesOf({ bottles, tastings, ...more({ bottles, tastings }) });
}
