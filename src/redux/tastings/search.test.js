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
  ...[' ', ' ', ' ', ' ', ', ', '.', '-', '’', "'", '&', '\n', '\u00a0'],
];
// An unread note is passed over only if all of it is plain.
const PLAIN_PIECES = PIECES.filter((piece) => /^[\n -~]+$/.test(piece));
const textOf = (maxLength) =>
  fc
    .constantFrom(PIECES, PLAIN_PIECES, PLAIN_PIECES)
    .chain((from) => fc.array(fc.constantFrom(...from), { maxLength }))
    .map((pieces) => pieces.join(''));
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

test('the search finds exactly what the matcher finds, read or unread, through edits and renamings', () => {
  const aRound = fc.record({
    names: fc.tuple(textOf(3), textOf(3)),
    added: fc.array(aNote, { maxLength: 10 }),
    dropped: fc.nat(3),
    isRead: fc.boolean(),
    queries: fc.array(textOf(4), { minLength: 8, maxLength: 8 }),
  });
  let matched = 0;
  fc.assert(
    fc.property(fc.array(aRound, { minLength: 1, maxLength: 3 }), (rounds) => {
      const search = createNoteSearch();
      let list = [];
      for (const { names, added, dropped, isRead, queries } of rounds) {
        list = [...added, ...list.slice(dropped)];
        const bottles = new Map(['a', 'b'].map((id, at) => [id, { name: names[at] }]));
        if (isRead) search.read(list, bottles)();
        const formOf = ({ bottleId, bottleNameSnapshot, ...texts }) =>
          [bottles.get(bottleId)?.name ?? bottleNameSnapshot, ...Object.values(texts)]
            .map(searchForm)
            .join('\n');
        for (const query of queries.filter(Boolean)) {
          const expected = list.filter((note) => matchesWords(query)(formOf(note)));
          expect(finish(search.find(list, bottles, query))).toEqual(expected);
          matched += expected.length;
        }
      }
    }),
    { seed: 10, numRuns: 600 },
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
  ['wlweller', [4]],
])('the index leaves only the likely texts for %j', (query, left) => {
  const index = createWordIndex();
  const numbers = ['honey', 'glen grant', 'tar barley', 'glen scotia', 'w l weller'].map(index.add);
  const isRuledOut = index.ruledOut(query);
  expect(numbers.filter((number) => !isRuledOut(number))).toEqual(left);
});

test('a step has a bounded share of the notes, and after an edit only that note is looked at', () => {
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
  const list = Array.from({ length: 3000 }, () => counted('fig'));
  const search = createNoteSearch();
  expect(search.find(list, bottles, 'tar')(20).done).toBe(false);

  reads = 0;
  const readMore = search.read(list, bottles);
  expect([readMore(), reads]).toEqual([false, READ_IN_A_STEP]);
  while (!readMore());

  reads = 0;
  const edited = list.with(2700, aTasting(bottle, { nose: 'tar' }));
  expect(search.find(edited, bottles, 'tar')(20)).toEqual({ found: [edited[2700]], done: true });
  expect([search.read(edited, bottles)(), reads]).toEqual([true, 0]);
});
