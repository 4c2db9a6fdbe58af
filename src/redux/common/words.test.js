import * as fc from 'fast-check';
import { findMatches, matchesWords, queryWords, searchForm } from './words.js';

const finds = (query, text) => matchesWords(query)(searchForm(text));
const marked = (text, query) => findMatches(text, query).map((range) => text.slice(...range));

test.each([
  ['makers mark', 'Maker’s Mark'],
  ["maker's mark", 'Maker´s Mark'],
  ['abunadh', "A'bunadh"],
  ['a bunadh', 'A’bunadh'],
  ['wl weller', 'W.L. Weller'],
  ['wl weller', 'W. L. Weller'],
  ['gordon and macphail', 'Gordon & MacPhail'],
  ['glengrant', 'Glen Grant'],
  ['caolila', 'Caol Ila'],
  ['the glenlivet', 'Glenlivet'],
  ['glenlivet 12yo', 'Glenlivet 12'],
  ['glenlivet 12 y.o.', 'The Glenlivet 12-Year-Old'],
  ['"the beast" ex-bourbon', '“The Beast” ex–bourbon'],
  ['46,3', '46.3%'],
  ['no7', 'No. 7'],
  ['山崎12年', '山崎 １２'],
  ['イチローズモルト', 'ｲﾁﾛｰｽﾞ・もると'],
  ['oysters', 'Oyster'],
  ['peaches', 'Peach'],
  ['cherries', 'Cherry'],
  ['B&B', 'B and B'],
  ['springbank 10 46% ABV', 'Springbank 10 46'],
  ['HOST ximenez', 'Ximénez Høst'],
])('"%s" and "%s" find each other', (a, b) => {
  expect([finds(a, b), finds(b, a)]).toEqual([true, true]);
});

test.each([
  ['fiddich', 'Glenfiddich', true],
  ['gleng', 'Glen Grant', true],
  ['glenlivet 12 ye', 'Glenlivet 12', true],
  ['余市', 'シングルモルト余市', true],
  [' ? ', 'anything', true],
  ['the', 'Oban', false],
  ['tar', 'sweet aroma', false],
  ['ash', 'a sherry bomb', false],
  ['rum', 'apple crumble', false],
  ['glengrant', 'Glen\nGrant', false],
  ['16', 'Stagg 2016', false],
  ['12', 'Batch 1 2', false],
  ['15.3', 'Octomore 15.2, batch 3', false],
  ['springbank 10', 'Springbank 15\n100% Oloroso', false],
  ['glenfarclas 10', 'Glenfarclas 105', false],
  ['3', '46.3%', false],
  ['octomore 15', 'Octomore 15.2', true],
  ['shelf a', 'Shelf A', true],
  ['shelf a', 'Ardbeg\nShelf B\na gift', false],
  ['glen g', 'Glen Grant', true],
  ['gordon & m', 'Gordon & MacPhail', true],
  ['w l weller', 'WL Weller', true],
  ['B&B', 'big and bold, like bread', false],
  ['B&B', 'BBQ and rhubarb bitters', false],
  ['pear', 'spearmint that disappears', false],
  ['pear', 'Pears', true],
  ['peated', 'unpeated', false],
  ['berry', 'blackberry', true],
  ['mists', 'mistletoe', false],
  ['12 yellow', 'Green Spot 12', false],
])('"%s" in %j: %s', (query, text, found) => expect(finds(query, text)).toBe(found));

test('a query’s words leave out fillers and the unit of an age', () => {
  expect(queryWords('The Glenlivet 12 years old & Maker’s')).toEqual(['glenlivet', '12', 'makers']);
});

test.each([
  ['Maker’s Mark', 'makers', ['Maker’s']],
  ['G & M: Glen Grant', 'glengrant', ['Glen Grant']],
  ['🥃 Œillet, cafe\u0301 and CAFÉ', 'cafe oeil', ['Œil', 'cafe\u0301', 'CAFÉ']],
  ['tar, custard', 'tar', ['tar']],
  ['smoke', 'smo smoke', ['smoke']],
  ['甘いバニラの香り', 'ばにら', ['バニラ']],
  ['smoke', '', []],
])('in "%s", "%s" marks %j', (text, query, words) => expect(marked(text, query)).toEqual(words));

test('any line finds itself, and marks something if it has a word', () => {
  const unit = fc.constantFrom(...'aby o12.,-&’é山ガ🥃');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(finds(text, text)).toBe(true);
      expect(marked(text, text).length > 0).toBe(queryWords(text).length > 0);
    }),
    { seed: 1815, numRuns: 1000 },
  );
});
