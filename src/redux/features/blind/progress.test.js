import { aBottle, aTasting, bottleDeleted, journalOf } from '../../../../test/records.js';
import { answers, withRound } from '../../../../test/rounds.js';
import { journalReducer } from '../../records/journal/reducer.js';
import { mixUpText } from './progress.js';
import { selectBlindAgainstOpen, selectPastRounds, selectProgress } from './selectors.js';

const port = aBottle({ name: 'Quinta Ruban', region: 'Highland', caskType: 'Ruby port' });
const spare = { ...port, id: 'spare', region: 'The Highlands' };
const bare = aBottle({ name: 'Mystery', ageYears: 18 });

const revealedAs = (journal, id, poured, options) =>
  withRound(journal, poured, { id, stage: 'revealed', date: `2025-0${id}-01`, ...options });

test('accuracy and mix-ups count revealed rounds only, and no unknown fact', () => {
  let journal = journalOf({ bottles: [port, spare, bare] });
  journal = withRound(journal, [port, bare], { guesses: { A: answers('Islay', 'rum') } });
  expect(selectProgress({ journal })).toBeNull();

  const B = answers('Japan', 'wine', null, 'under10', port);
  journal = revealedAs(journal, '3', [port, bare], {
    guesses: { A: answers('Speyside', 'sherry', 'from46'), B },
  });
  journal = revealedAs(journal, '1', [spare, bare], {
    guesses: { A: answers('Speyside', 'sherry', 'over60', 'nas', port) },
  });
  journal = revealedAs(journal, '2', [port, bare], {
    guesses: { A: answers('Highlands', 'sherry') },
  });

  const { score, accuracy, mixUps } = selectProgress({ journal });
  expect(selectPastRounds({ journal }).map(({ id }) => id)).toEqual(['3', '2', '1']);
  expect(score).toEqual({ points: 8, most: 48, percent: 17 });
  expect(accuracy.map(({ title, right, scored }) => `${title} ${right}/${scored}`)).toEqual([
    'Region 1/3',
    'Cask 0/3',
    'ABV 1/6',
    'Age 1/6',
    'Bottle 1/6',
  ]);
  expect(mixUps.map(mixUpText)).toEqual([
    'port taken for sherry, 3 times',
    'Highland taken for Speyside, 2 times',
    '46–55% taken for over 60%, once',
    'age 15–20 taken for age under 10, once',
    'Mystery taken for Quinta Ruban, once',
  ]);

  const next = withRound(journal, [port, bare], { id: 'another' });
  expect(selectProgress({ journal: next })).toBe(selectProgress({ journal }));
});

test('blind ratings are set against the open ones of the same bottling', () => {
  const neverOpen = aBottle();
  const tastings = [
    aTasting(port, { rating: 90 }),
    aTasting(spare, { rating: 87 }),
    aTasting(bare, { rating: 80 }),
    aTasting(aBottle(), { rating: 10 }),
  ];
  let journal = journalOf({ bottles: [port, spare, bare, neverOpen], tastings });
  const rated = (...ratings) => ({
    notes: Object.fromEntries(ratings.map((rating, at) => ['ABC'[at], { rating: `${rating}` }])),
  });
  journal = revealedAs(journal, '1', [port, bare, neverOpen], rated(84, 81, 99));
  journal = revealedAs(journal, '2', [spare, bare], rated(82));
  journal = journalReducer(journal, bottleDeleted({ bottle: bare, keepTastings: true }));

  expect(selectBlindAgainstOpen({ journal })).toMatchObject({
    bottles: [
      { name: 'Quinta Ruban', blind: 83, open: 88.5, gap: -5.5 },
      { name: 'Mystery', blind: 81, open: 80, gap: 1 },
    ],
    meanGap: -2.3,
  });
});
