import { Device } from '../../../../test/device.js';
import { imported } from '../../../../test/importing.js';
import { aBottle, after, journalOf, shown } from '../../../../test/records.js';
import { afterReveal, withRound } from '../../../../test/rounds.js';
import { flightDeleted } from '../../records/kinds/flights.js';
import { personAdded } from '../../records/kinds/people.js';
import { scoreChanged } from '../../records/kinds/scores.js';
import { journalToCsv } from '../export/csv.js';

const WIDE = `Date,Whisky,Anna,Ben,Cleo,Average
2025-02-07,Oban 14,90,70,72.5,77.5
2025-02-07,Jura 10,78,,85,81.5
2025-03-07,Oban 14,,80,,80`;
const LONG = `Date,Whisky,Member,Score
2025-02-07,Oban 14,Anna,90
2025-02-07,Oban 14,Ben,70
2025-02-07,Oban 14,Cleo,72.5
2025-02-07,Jura 10,anna,78
2025-02-07,Jura 10,Cleo,85
2025-03-07,Oban 14,Ben,80`;
const AS_ANNA = { answers: { taster: 'Anna' } };

/** Each score as "day guest dram rating". */
function scoresIn(journal) {
  const { scores, flights, people } = shown(journal);
  const find = (records, id) => records.find((record) => record.id === id);
  return scores
    .map(({ flightId, personId, pour, rating }) => {
      const { date, bottleSnapshots } = find(flights, flightId);
      return `${date} ${find(people, personId).name} ${find(bottleSnapshots, pour).name} ${rating}`;
    })
    .sort();
}

const GUESTS = [
  '2025-02-07 Ben Oban 14 70',
  '2025-02-07 Cleo Jura 10 85',
  '2025-02-07 Cleo Oban 14 72.5',
  '2025-03-07 Ben Oban 14 80',
];

describe.each([
  ['a column for each taster', WIDE],
  ['a column that says who tasted', LONG],
])('a sheet with %s', (_, text) => {
  test('asks who the user is, and until then gives them no rating', async () => {
    const { questions, tastings, scores } = await imported(text);
    const options = questions.find(({ id }) => id === 'taster').options.map(({ title }) => title);
    expect(options).toEqual(['Anna', 'Ben', 'Cleo', 'None of them']);
    expect([tastings.length, scores.length]).toEqual([0, 6]);
  });

  test('gives the user’s tastings, and an evening for each day with the guests’ scores', async () => {
    const { journal } = await imported(text, AS_ANNA);
    expect(scoresIn(journal)).toEqual(GUESTS);
    expect(journal.flights).toMatchObject([
      { date: '2025-03-07', status: 'done', people: 2 },
      {
        date: '2025-02-07',
        bottleSnapshots: [{ name: 'Oban 14' }, { name: 'Jura 10' }],
        people: 3,
      },
    ]);
    const { id } = journal.flights[1];
    const own = journal.tastings.map(({ rating, flightId }) => [rating, flightId]).sort();
    expect(own).toEqual([78, 90].map((rating) => [rating, id]));
    expect((await imported(text, { journal })).journal).toBe(journal);
  });

  test('leaves a deleted evening deleted', async () => {
    const first = (await imported(text, AS_ANNA)).journal;
    const journal = after(first, flightDeleted(first.flights[0].id));
    const again = await imported(text, { journal });
    expect([again.journal, again.leftOut.length]).toEqual([journal, 1]);
  });
});

test('a later sheet adds to its evening and corrects a score, but not one changed in the app', async () => {
  const first = (await imported(LONG, AS_ANNA)).journal;
  const { flightId, personId, pour } = first.scores.find(({ rating }) => rating === 85);
  const journal = after(first, scoreChanged({ flightId, personId, pour }, 60));
  const later = `${LONG.replace('Ben,70', 'Ben,71')}\n2025-03-07,Arran 10,Dev,88`;
  expect(scoresIn((await imported(later, { journal })).journal)).toEqual([
    '2025-02-07 Ben Oban 14 71',
    '2025-02-07 Cleo Jura 10 60',
    ...GUESTS.slice(2),
    '2025-03-07 Dev Arran 10 88',
  ]);
});

test('a user who came in as a guest before is told so', async () => {
  const { journal } = await imported(LONG);
  expect((await imported(LONG, { journal, ...AS_ANNA })).said).toContain('A guest has your name');
});

test('an evening has no limit of six, and scores with no day are kept too', async () => {
  const rows = Array.from({ length: 230 }, (_, at) => `Cask no ${at},8,9`);
  const { journal } = await imported(`Whisky,Anna's score,Ben's score\n${rows.join('\n')}`);
  expect(journal.flights.map(({ bottleIds }) => bottleIds.length).sort()).toEqual([200, 30]);
  expect(scoresIn(journal).at(-1)).toBe('null Ben Cask no 99 90');
});

test('what a guest said is kept under their name', async () => {
  const { bottles, tastings } = await imported(
    'Whisky,Taster,Score,Nose\nOban 14,Anna,90,salt\nOban 14,Ben,70,soap',
    AS_ANNA,
  );
  expect([bottles[0].notes, tastings.map(({ nose }) => nose)]).toEqual(['Ben: soap', ['salt']]);
});

test.each([
  'Name,Nose,Taste,Balance,Total\nOban 14,22,21,42,85',
  'Name,Body,Smoky,Honey,Rating\nOban 14,2,2,1,85',
  'Name,Reviewer,Score\nOban 14,Anna,85',
  'Name,Score,Boxes,Views\nOban 14,85,2,70',
])('%j is one person’s', async (text) => {
  expect(await imported(text)).toMatchObject({ tastings: [{ rating: 85 }], scores: [] });
});

test('ages and prices under headers that the app does not know are no tasters', async () => {
  const { scores, asked } = await imported('Name;Ikä;Hinta\nOban 14;14;72\nJura 10;10;35');
  expect([scores, asked.taster]).toEqual([[], undefined]);
});

describe('scores.csv', () => {
  test('is exported only when guests have scored, and keeps them out of tastings.csv', async () => {
    const fileNames = async (journal) => (await journalToCsv(journal)).map(({ name }) => name);
    expect(await fileNames(journalOf())).toEqual(['tastings.csv', 'bottles.csv']);
    const { journal } = await imported(LONG, AS_ANNA);
    const [tastings, , scores] = await journalToCsv(journal);
    expect([scores.name, scores.text.split('\r\n').length]).toEqual(['scores.csv', 6]);
    expect(tastings.text.split('\r\n')).toHaveLength(4);
  });

  test('tells a blind glass’s bottle only after the reveal, and comes back as an open evening', async () => {
    const poured = ['Oban 14', 'Jura 10', 'Arran 10'].map((name) => aBottle({ name }));
    const hidden = after(
      withRound(journalOf({ bottles: poured }), poured, { date: '2025-02-07' }),
      personAdded({ id: 'ben', name: 'Ben' }),
      scoreChanged({ flightId: 'round', personId: 'ben', pour: 'B' }, 88),
    );
    const scoresOf = async (journal) => (await journalToCsv(journal))[2].text;
    expect(await scoresOf(hidden)).toContain('Ben,,,B,88');

    const revealed = afterReveal(hidden);
    const text = await scoresOf(revealed);
    expect((await imported(text, { journal: revealed })).journal).toBe(revealed);
    const { journal } = await imported(text);
    expect(scoresIn(journal)).toEqual(['2025-02-07 Ben Jura 10 88']);
    expect(journal.flights[0].id).not.toBe('round');
  });

  test('comes back with the other files or alone, and adds nothing twice', async () => {
    const original = (await imported(LONG, AS_ANNA)).journal;
    const files = await new Device(original).exportCsv();
    for (const picked of [files, files[2]]) {
      const { journal } = await imported(picked);
      expect(scoresIn(journal)).toEqual(GUESTS);
      expect(journal.flights.map(({ id }) => id)).toEqual(original.flights.map(({ id }) => id));
      expect((await imported(picked, { journal })).journal).toBe(journal);
    }
    expect((await imported(files, { journal: original })).journal).toBe(original);
  });
});
