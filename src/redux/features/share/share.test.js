import * as fc from 'fast-check';
import { aBottle, aTasting } from '../../../../test/records.js';
import { toCards } from './cards.js';
import { noteToShare } from './note.js';
import { toText } from './shareable.js';

const settings = { volumeUnit: 'ml', strengthUnit: 'abv' };
const bottle = aBottle({
  name: 'Lagavulin 16',
  region: 'Islay',
  ageYears: 16,
  abv: 43,
  price: 79.9,
  currency: 'EUR',
  location: 'Attic',
  notes: 'Hidden from Sam',
});
const tasting = aTasting(bottle, {
  date: '2026-02-20',
  nose: 'Iodine, *tar*',
  finish: 'Long',
  place: 'Home',
  wheel: [0, 0, 2, 0, 0, 5, 0, 0, 0, 0, 0, 0],
  rating: 91,
});

test('a note’s text has what was written, and nothing private', () => {
  expect(toText(noteToShare({ tasting, bottle, settings }, []))).toBe(
    [
      'Lagavulin 16: 91/100\nIslay · 16 years · 43% ABV',
      'Nose: Iodine, *tar*',
      'Finish: Long',
      'Flavors: smoky 5, sweet 2',
      '20 Feb 2026',
    ].join('\n\n'),
  );
});

test.each([
  ['Place', 'Place: Home'],
  ['Price', 'Price: 79.90 EUR'],
  ['Location', 'Location: Attic'],
])('the switch %s adds only its own fact', (name, fact) => {
  expect(noteToShare({ tasting, bottle, settings }, [name]).footnote).toBe(`20 Feb 2026 · ${fact}`);
});

test('a bare note with no day and no bottle is a name and a rating, even of 0', () => {
  const bare = aTasting(aBottle({ name: 'Oban' }), { date: null, rating: 0 });
  const shareable = noteToShare({ tasting: bare, settings }, ['Price']);
  expect(toText(shareable)).toBe('Oban: 0/100');
  expect(toCards(shareable)).toEqual([{ ...shareable, sections: [] }]);
});

test('rows read as a list, and a score of 0 is shown', () => {
  const rows = [
    { place: 1, name: 'Oban', value: 88.5, detail: '8 scores' },
    { place: 2, name: 'Jura', value: 0 },
    { name: 'Scapa', value: null },
  ];
  expect(
    toText({ heading: 'Flight', title: 'Friday', sections: [{ title: 'Ranking', rows }] }),
  ).toBe('Friday\n\nRanking:\n1. Oban: 88.5 (8 scores)\n2. Jura: 0\nScapa');
});

test('the longest note runs on over ten numbered cards, with the wheel on the first', () => {
  const long = 'peat and brine '.repeat(1333);
  const note = { ...tasting, nose: long, palate: long, finish: long, comment: long };
  const cards = toCards(noteToShare({ tasting: note, bottle, settings }, []));
  expect(cards.map(({ heading, wheel }) => [heading, Boolean(wheel)])).toEqual(
    Array.from({ length: 10 }, (_, at) => [`Tasting note · ${at + 1} of 10`, at === 0]),
  );
});

test('cards hold every character once, in order, and part no emoji', () => {
  const unit = fc.constantFrom('peat ', 'a', '\n', '煙の香り', '🥃', 'e\u0301', 'دخان ');
  const text = fc.string({ unit, maxLength: 3000, size: 'max' });
  const ink = (sections) => sections.map((section) => section.text.replace(/\s/g, '')).join('');
  fc.assert(
    fc.property(text, text, (nose, palate) => {
      const sections = [{ text: nose }, { text: palate }];
      const parts = toCards({ heading: '', title: '', sections }).flatMap((card) => card.sections);
      expect(ink(parts)).toBe(ink(sections));
      expect(parts.filter((part) => /^[\udc00-\udfff\u0301]/.test(part.text))).toEqual([]);
    }),
    { seed: 1816, numRuns: 60 },
  );
});
