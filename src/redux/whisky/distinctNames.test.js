import { aBottle } from '../../../test/records.js';
import { distinctNames } from './distinctNames.js';

function namesOf(differences, unit) {
  const bottles = differences.map((fields) => aBottle({ name: 'Caol Ila 12', abv: 43, ...fields }));
  return bottles.map(distinctNames(bottles, unit));
}

test('names that do not collide, and those of bottles that differ in nothing, stay', () => {
  expect(namesOf([{}, {}, { name: 'Oban 14', bottler: 'Diageo' }])).toEqual([
    'Caol Ila 12',
    'Caol Ila 12',
    'Oban 14',
  ]);
});

test('each gets as few facts as tell it apart', () => {
  expect(
    namesOf([
      {},
      { bottler: 'Signatory', abv: 46 },
      { bottler: 'Signatory', abv: 57.1 },
      { bottler: 'Cadenhead', abv: 46, vintage: '2010' },
    ]),
  ).toEqual([
    'Caol Ila 12',
    'Caol Ila 12 (Signatory, 46% ABV)',
    'Caol Ila 12 (Signatory, 57.1% ABV)',
    'Caol Ila 12 (Cadenhead)',
  ]);
});

test.each([
  [[{ batch: '24' }, { batch: 'C923' }], 'abv', ['No. 24', 'C923']],
  [[{ vintage: '2009' }, { vintage: '2010' }], 'abv', ['2009', '2010']],
  [[{ abv: 50 }, { abv: 58.4 }], 'proof', ['100 proof', '116.8 proof']],
  [[{ caskType: 'Sherry' }, { caskType: 'Bourbon' }], 'abv', ['Sherry', 'Bourbon']],
])('%j', (differences, unit, facts) => {
  expect(namesOf(differences, unit)).toEqual(facts.map((fact) => `Caol Ila 12 (${fact})`));
});

test('spellings of one name collide, and a strength in the name is not repeated', () => {
  expect(namesOf([{ name: 'Caol Ila Twelve' }, { name: 'Caol Ila 12 46%', abv: 46 }])).toEqual([
    'Caol Ila Twelve (43% ABV)',
    'Caol Ila 12 46%',
  ]);
});

test('a record that is listed twice gets each fact once', () => {
  const [a, b] = ['Signatory', 'Cadenhead'].map((bottler) => aBottle({ name: 'Ledaig', bottler }));
  expect(distinctNames([a, b, a])(a)).toBe('Ledaig (Signatory)');
});
