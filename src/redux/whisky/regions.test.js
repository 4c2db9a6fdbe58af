import { COMMON_REGIONS, isInRegion, isPlace, regionKey, regionOf } from './regions.js';

const MEANINGS = [
  ['Highlands', 'Highland', 'The Scottish Highlands', 'highland region', 'Highlands, Scotland, UK'],
  ['Islay', ' ISLÁY', 'Islay, Scotland', 'Isle of Islay', 'Scotland / Islay', 'アイラ'],
  ['Islands', 'Island', 'The Isles', 'Highlands (Islands)'],
  ['Skye', 'Isle of Skye', 'Islands – Skye'],
  ['Speyside', 'Spey-side', 'Highland (Speyside)', 'Speyside single malt Scotch whisky'],
  ['Campbeltown', 'Campbletown', 'Campbelltown'],
  ['Scotland', 'Scotch', 'Écosse'],
  ['Ireland', 'Irish', 'Éire', 'Irish whiskey', 'Republic of Ireland'],
  ['Northern Ireland', 'Northern Irish'],
  ['USA', 'U.S.A.', 'American', 'United States of America'],
  ['Kentucky', 'Kentucky, USA', 'KY'],
  ['Japan', 'Japanese', '日本'],
  ['India', 'Indian'],
  ['Indiana'],
  ['Wales', 'Welsh'],
  ['New South Wales'],
  ['Jalisco Highlands', 'Highlands, Jalisco, Mexico'],
  ['Trelawny', 'trelawny '],
  ['?'],
];

test.each(MEANINGS.map((spellings) => [spellings]))('%j are one region', (spellings) => {
  expect(new Set(spellings.map(regionKey)).size).toBe(1);
});

test('different regions have different keys, and only no region has none', () => {
  for (const regions of [MEANINGS.map(([first]) => first), COMMON_REGIONS]) {
    expect(new Set(['', ...regions.map(regionKey)]).size).toBe(regions.length + 1);
  }
  expect([null, '', '  '].map(regionKey)).toEqual(['', '', '']);
});

test.each([
  ['Orkney', 'Islands'],
  ['Isle of Skye', 'Islands'],
  ['Kirkwall, Orkney Islands, Scotland', 'Islands'],
  ['Lewis and Harris', 'Islands'],
  ['Isle of Tiree', 'Islands'],
  ['Isle of Islay', 'Islay'],
  ['Islands (Islay)', 'Islay'],
  ['Jura, France', 'Jura, France'],
  ['Rhode Island', 'Rhode Island'],
  ['Speyside', 'Speyside'],
  [null, null],
])('%s counts as %s', (place, region) => expect(regionOf(place)).toBe(region));

test.each([
  ['Orkney', 'The Isles', true],
  ['Orkney', 'Orkney Islands', true],
  ['Orkney', 'Skye', false],
  ['Islands', 'Orkney', false],
  ['Islay', 'Islands', false],
  ['Speyside', 'Highlands', false],
  ['Skye', 'Highlands', false],
])('%s is in %s: %s', (place, region, isIn) => expect(isInRegion(place, region)).toBe(isIn));

test('a place is told from a whisky that is named after one', () => {
  const texts = ['Isle of Skye', 'Kentucky, USA', 'Highland Park', 'Jura 10', ''];
  expect(texts.map(isPlace)).toEqual([true, true, false, false, false]);
});
