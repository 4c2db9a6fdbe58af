import { aBottle } from '../../../../test/records.js';
import { filterBottles, valuesInUse } from './search.js';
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

test('suggestions put the cellar first, each meaning once and as the user spells it', () => {
  const inUse = valuesInUse([...bottles, aBottle({ region: 'Highlands' })], 'region');
  expect(suggest('region', inUse, '').slice(0, 4)).toEqual([
    'Highland',
    'Speyside',
    'Ireland',
    'Islay',
  ]);
  expect(suggest('region', inUse, 'LANDS')).toEqual(['Highland', 'Islands', 'Lowlands']);
  expect(suggest('region', inUse, 'highland')).toEqual([]);
  expect(suggest('region', inUse, 'Campbletown')).toEqual(['Campbeltown']);
  expect(suggest('caskType', ['Fino sherry'], 'sherry')).toHaveLength(4);
});
