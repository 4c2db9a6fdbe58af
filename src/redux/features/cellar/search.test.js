import { aBottle } from '../../../../test/records.js';
import { filterBottles, regionsInUse, valuesInUse } from './search.js';
import { suggest } from './suggestions.js';

const bottles = [
  aBottle({
    name: 'A’bunadh',
    distillery: 'Aberlour',
    region: 'Speyside',
    caskType: 'Pedro Ximénez',
  }),
  aBottle({ name: '山崎 12', distillery: 'Høst', region: ' SPEYSIDE', notes: 'A gift from Mei' }),
  aBottle({ name: 'Oban (14)', region: 'Highland' }),
  aBottle({ name: 'Lagavulin', ageYears: 16, bottler: 'Gordon & MacPhail', location: 'Attic' }),
  aBottle({ name: 'Hampden', spiritType: 'rum', vintage: '2016' }),
  aBottle({ name: 'Redbreast', region: 'Ireland' }),
];

test.each([
  [{ query: 'XIMENEZ   aberlour' }, [0]],
  [{ query: "a'bunadh spéyside" }, [0]],
  [{ query: '山崎 host' }, [1]],
  [{ query: '(14' }, [2]],
  [{ query: 'aberlour oban' }, []],
  [{ query: '  ' }, [0, 1, 2, 3, 4, 5]],
  [{ query: 'gift' }, [1]],
  [{ query: 'lagavulin 16' }, [3]],
  [{ query: '16yo' }, [3]],
  [{ query: 'gordon and macphail attic' }, [3]],
  [{ query: 'rum 2016' }, [4]],
  [{ query: 'irish whiskey' }, [5]],
  [{ query: 'oban highlands' }, [2]],
  [{ query: 'Éire' }, [5]],
  [{ query: 'abunadhaberlour' }, []],
  [{ query: 'null' }, []],
  [{ query: 'undefined' }, []],
  [{ query: '', region: 'speyside' }, [0, 1]],
  [{ query: '', region: 'The Highlands' }, [2]],
])('%j', (filter, found) => {
  expect(filterBottles(bottles, filter)).toEqual(found.map((at) => bottles[at]));
});

describe('a collector’s cellar', () => {
  const cellar = [
    { name: 'Springbank 10', location: 'Shelf A', region: 'Campbeltown' },
    { name: 'Springbank 15', caskType: '100% Oloroso', location: 'Shelf B', notes: 'a gift' },
    {
      name: 'Scapa',
      abv: 40.5,
      region: 'Orkney',
      location: ' shelf a',
      sample: true,
      cameFrom: 'Mei',
    },
    { name: 'Talisker', abv: null, region: 'Isle of Skye', location: 'Shelf A2' },
    { name: 'Fortaleza', spiritType: 'agave', style: 'Reposado', batch: 'Lot 148' },
  ].map(aBottle);

  test.each([
    [{ query: 'springbank 10' }, [0]],
    [{ query: 'springbank 10 46%' }, [0]],
    [{ query: '40.5%' }, [2]],
    [{ query: 'springbank shelf a' }, [0]],
    [{ query: 'reposado 148' }, [4]],
    [{ query: 'samples mei' }, [2]],
    [{ query: 'talisker islands' }, [3]],
    [{ region: 'Islands' }, [2, 3]],
    [{ region: 'Orkney' }, [2]],
    [{ location: 'Shelf A' }, [0, 2]],
    [{ spirit: 'agave' }, [4]],
    [{ status: 'sample' }, [2]],
  ])('%j', (filter, found) => {
    expect(filterBottles(cellar, { query: '', ...filter })).toEqual(found.map((at) => cellar[at]));
  });

  test('offers the Islands once, beside each island', () => {
    expect(regionsInUse(cellar)).toEqual(['Campbeltown', 'Islands', 'Isle of Skye', 'Orkney']);
  });
});

test('suggestions put the cellar first, each meaning once and as the user spells it', () => {
  const inUse = valuesInUse([...bottles, aBottle({ region: 'Highlands' })], 'region');
  expect(suggest('region', inUse, '').slice(0, 4)).toEqual([
    'Highland',
    'Speyside',
    'Ireland',
    'Islay',
  ]);
  expect(suggest('region', inUse, 'highland')).toEqual([]);
  expect(suggest('region', inUse, 'Campbletown')).toEqual(['Campbeltown']);
  expect(suggest('caskType', ['Fino sherry'], 'sherry')).toHaveLength(4);
});
