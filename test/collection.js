// A collector's cellar: 150 bottlings by their real names. Levels, prices and notes are made up.
import { readFileSync } from 'node:fs';
import { readName } from '../src/redux/whisky/distilleries/readName.js';
import { aBottle, aTasting, realCellar } from './records.js';

const LEVELS = [100, 72, 45, 100, 88, 15, 60, 100, 33, 95, 0, 52, 8];
const COLORS = ['Pale straw', 'Gold', 'Amber', 'Mahogany', 'Copper', 'White wine', 'Tawny'];
const LOCATIONS = ['Shelf A', 'Shelf B', 'Under the stairs'];

/** Each line is a name and an ABV, and perhaps a spirit other than whisky. */
const moreBottles = () =>
  readFileSync('test/fixtures/collection.txt', 'utf8')
    .trim()
    .split('\n')
    .map((line, at) => {
      const [name, abv, spiritType = 'whisky'] = line.split('|');
      const levelPct = LEVELS[at % LEVELS.length];
      const stock = levelPct === 100 ? { status: 'sealed' } : { levelPct };
      return aBottle({ ...readName(name), name, abv: Number(abv), spiritType, ...stock });
    });

export function collection() {
  const bottles = [...realCellar(), ...moreBottles()].map((bottle, at) => ({
    ...bottle,
    location: LOCATIONS[at % LOCATIONS.length],
    favorite: at % 9 === 0,
    ...(at % 5 > 0 && { price: 30 + ((at * 37) % 140), currency: at % 11 ? '£' : 'EUR' }),
    ...(at % 37 === 33 && { sample: true, volumeMl: 50, cameFrom: 'Mei', price: null }),
  }));
  const tastings = bottles
    .filter(({ status }, at) => status !== 'sealed' && at % 4 !== 2)
    .map((bottle, at) =>
      aTasting(bottle, {
        date: `2025-0${3 + (at % 7)}-1${at % 10}`,
        color: COLORS[at % COLORS.length],
        nose: 'orange peel, beeswax, a little smoke',
        rating: 78 + ((at * 7) % 17),
      }),
    );
  return { bottles, tastings };
}
