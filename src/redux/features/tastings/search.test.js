import * as fc from 'fast-check';
import { aBottle, aTasting } from '../../../../test/records.js';
import { matchesWords, searchForm } from '../../common/words.js';
import { searchNotes } from './search.js';

// Few pieces, so that words often meet: inside one another, in a row, and across punctuation.
const PIECES = [
  ...'glen grant caol ila peat s a ta r tar W L the and é Ø 12 1 2 yo 46.3 46,3 山 崎 ピー ト 🥃'.split(
    ' ',
  ),
  ...[' ', ' ', ' ', ' ', ', ', '.', '-', '’', "'", '&', '\n', '\u00a0'],
];
const textOf = (maxLength) =>
  fc.array(fc.constantFrom(...PIECES), { maxLength }).map((pieces) => pieces.join(''));
const aNote = fc.record({
  bottleId: fc.constantFrom('a', 'b', 'damaged', null),
  bottleNameSnapshot: textOf(3),
  place: fc.option(textOf(3)),
  ...Object.fromEntries(
    ['nose', 'palate', 'finish', 'comment', 'color'].map((field) => [field, textOf(8)]),
  ),
});

test('the search finds exactly what the matcher finds, through edits and renamings', () => {
  const aRound = fc.record({
    names: fc.tuple(textOf(3), textOf(3)),
    added: fc.array(aNote, { maxLength: 10 }),
    dropped: fc.nat(3),
    queries: fc.array(textOf(4), { minLength: 8, maxLength: 8 }),
  });
  let matched = 0;
  fc.assert(
    fc.property(fc.array(aRound, { minLength: 1, maxLength: 3 }), (rounds) => {
      let list = [];
      for (const { names, added, dropped, queries } of rounds) {
        list = [...added.map((note) => ({ ...note, date: null })), ...list.slice(dropped)];
        const bottles = new Map(
          ['a', 'b'].map((id, at) => [
            id,
            aBottle({ name: names[at], spiritType: 'other', abv: null }),
          ]),
        );
        const formOf = ({ bottleId, bottleNameSnapshot, date, ...texts }) =>
          [bottles.get(bottleId)?.name ?? bottleNameSnapshot, ...Object.values(texts)]
            .map(searchForm)
            .join('\n');
        for (const query of queries.filter(Boolean)) {
          const expected = list.filter((note) => matchesWords(query)(formOf(note)));
          expect(searchNotes(list, query, bottles)).toEqual(expected);
          matched += expected.length;
        }
      }
    }),
    { seed: 10, numRuns: 600 },
  );
  expect(matched).toBeGreaterThan(1000);
});

test('a note is read once, however often it is searched', () => {
  const bottle = aBottle();
  const bottles = new Map([[bottle.id, bottle]]);
  const read = jest.fn(() => 'fig');
  const list = [1, 2, 3].map(() => Object.defineProperty(aTasting(bottle), 'nose', { get: read }));
  expect(searchNotes(list, 'fig', bottles)).toHaveLength(3);

  const edited = list.with(1, aTasting(bottle, { nose: 'tar' }));
  expect(searchNotes(edited, 'tar', bottles)).toEqual([edited[1]]);
  expect(read).toHaveBeenCalledTimes(3);
});
