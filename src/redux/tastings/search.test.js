import * as fc from 'fast-check';
import { aBottle, aTasting } from '../../../test/records.js';
import { matchesWords, searchForm } from '../common/words.js';
import { createNoteSearch, READ_IN_A_STEP } from './search.js';
import { createWordIndex } from './wordIndex.js';

// Few pieces, so that words often meet: inside one another, in a row, and across punctuation.
const PIECES = [
  ...'glen grant caol ila peat s a ta r tar W L the and é Ø 12 1 2 yo 46.3 46,3 山 崎 ピー ト 🥃'.split(
    ' ',
  ),
  ...[' ', ' ', ' ', ' ', ', ', '.', '-', '’', '&', '\n', '\u00a0'],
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

function finish(step, more = 3) {
  for (;;) {
    const { found, done } = step(more);
    if (done) return found;
  }
}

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
      const search = createNoteSearch();
      let list = [];
      for (const { names, added, dropped, queries } of rounds) {
        list = [...added, ...list.slice(dropped)];
        const bottles = new Map(['a', 'b'].map((id, at) => [id, { name: names[at] }]));
        const formOf = ({ bottleId, bottleNameSnapshot, ...texts }) =>
          [bottles.get(bottleId)?.name ?? bottleNameSnapshot, ...Object.values(texts)]
            .map(searchForm)
            .join('\n');
        for (const query of queries.filter(Boolean)) {
          const expected = list.filter((note) => matchesWords(query)(formOf(note)));
          expect(finish(search(list, bottles, query))).toEqual(expected);
          matched += expected.length;
        }
      }
    }),
    { seed: 10, numRuns: 400 },
  );
  expect(matched).toBeGreaterThan(1000);
});

test.each([
  ['iodine', []],
  ['ey', []],
  ['tarb', []],
  ['hon', [0]],
  ['glengrant', [1]],
  ['tar barley', [2]],
])('the index leaves only the likely texts for %j', (query, left) => {
  const index = createWordIndex();
  const numbers = ['honey', 'glen grant', 'tar barley', 'glen scotia'].map(index.add);
  const isRuledOut = index.ruledOut(query);
  expect(numbers.filter((number) => !isRuledOut(number))).toEqual(left);
});

test('a step reads a bounded share of the notes, and after an edit only that note is read', () => {
  const bottle = aBottle();
  const bottles = new Map([[bottle.id, bottle]]);
  let reads = 0;
  const counted = (nose) =>
    Object.defineProperty(aTasting(bottle), 'nose', {
      get() {
        reads += 1;
        return nose;
      },
    });
  const list = Array.from({ length: 1000 }, () => counted('fig'));
  const search = createNoteSearch();
  const step = search(list, bottles, 'tar');
  expect([step(20).done, reads]).toEqual([false, READ_IN_A_STEP]);
  finish(step);

  const edited = list.map((note, at) => (at === 700 ? counted('tar') : note));
  const { found, done } = search(edited, bottles, 'tar')(20);
  expect([found.length, done, reads]).toEqual([1, true, 1001]);
});
