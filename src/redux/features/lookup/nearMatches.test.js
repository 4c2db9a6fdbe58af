import * as fc from 'fast-check';
import { collection } from '../../../../test/collection.js';
import { nearMatches } from './nearMatches.js';

const named = (...names) => names.map((name) => ({ name }));
const found = (records, query) => nearMatches(records, query).map(({ record }) => record.name);

const journal = [
  ...named('Lagavulin 16', 'Ardbeg 10', 'Laphroaig 10', 'Glendronach 15', 'Glen Grant 15'),
  ...named('Highland Park 12', 'Elijah Craig Barrel Proof B523', 'Aberlour 12 Double Cask'),
  { name: 'Springbank Cask Strength', ageYears: 12, batch: '24' },
  { name: 'Uigeadail', distillery: 'Ardbeg' },
];

test.each([
  ['Ardbeg Ten', ['Ardbeg 10']],
  ['Laphroig', ['Laphroaig 10']],
  ['laphroig single malt whisky', ['Laphroaig 10']],
  ['Glendronach 15 Revival', ['Glendronach 15']],
  ['glen dronach fifteen 46% 70cl', ['Glendronach 15']],
  ['higland prak', ['Highland Park 12']],
  ['ardbeg uigedail', ['Uigeadail']],
  ['Aberlour 12 Double Wood', ['Aberlour 12 Double Cask']],
  ['sprinbank 12 batch 24', ['Springbank Cask Strength']],
  ['Lagavulin 8', []],
  ['Lagavulim 8', []],
  ['Springbank Cask Strength 10', []],
  ['Springbank 12 Cask Strength batch 23', []],
  ['Elijah Craig Barrel Proof C523', []],
  ['Laphroaig Lore', []],
  ['Highland Park Fire', []],
  ['Glen Scotia 15', []],
  ['Macallan 12 Double Cask', []],
  ['Talisker 10', []],
  ['10', []],
  ['?', []],
])('"%s" may mean %j', (query, names) => expect(found(journal, query)).toEqual(names));

describe('over real names', () => {
  const records = collection().bottles;
  const SPELLED = { 10: 'ten', 12: 'twelve', 15: 'fifteen', 18: 'eighteen', 21: 'twenty-one' };

  /** Changes one letter of one of the name's longer words. */
  const typo = (change) => (name, pick) => {
    const words = name.match(/[a-z]{4,}/gi);
    const word = words[pick % words.length];
    const at = Math.floor(pick / 7) % (word.length - 1);
    return name.replace(
      word,
      word.slice(0, at) + change(word[at], word[at + 1]) + word.slice(at + 2),
    );
  };
  const SLIPS = [
    typo((a, b) => b),
    typo((a, b) => b + a),
    typo((a, b) => a + a + b),
    typo((a, b) => (a === 'e' ? 'a' : 'e') + b),
    (name) => name.replace(/\b\d\d\b(?!\.)/, (number) => SPELLED[number] ?? `${number}yo`),
    (name, pick) => `${name} ${['Original', 'Limited Release', 'Gift Box'][pick % 3]}`,
    (name) => name.replace(/^(\S+ \S+ \S+.*) [a-z]+$/i, '$1').replace(/^The /, ''),
    (name) => name.replace(/^(\S+ \S+ \S+.*) [a-z]+$/i, '$1 Edition'),
  ];

  test('a name with one slip finds its own record first, 95 times in 100', () => {
    const picks = fc.sample(fc.nat(9999), { seed: 2027, numRuns: records.length });
    const tries = records.flatMap(({ name }, at) =>
      SLIPS.map((slip) => found(records, slip(name, picks[at]))[0] === name),
    );
    expect(tries.filter(Boolean).length / tries.length).toBeGreaterThanOrEqual(0.95);
  });

  test('the same slips with another age never find it', () => {
    const aged = records.filter(({ name, ageYears }) => name.includes(` ${ageYears}`));
    const mistaken = aged.flatMap(({ name, ageYears }) =>
      SLIPS.map((slip) => slip(name.replace(ageYears, ageYears + 1), 11)).filter((query) =>
        found(records, query).includes(name),
      ),
    );
    expect(aged.length).toBeGreaterThan(10);
    expect(mistaken).toEqual([]);
  });
});
