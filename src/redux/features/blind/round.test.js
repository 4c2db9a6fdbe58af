import { Device } from '../../../../test/device.js';
import {
  aBottle,
  aFlight,
  after,
  bottleDeleted,
  journalOf,
  shown,
} from '../../../../test/records.js';
import { afterReveal, answers, withRound } from '../../../../test/rounds.js';
import { journalPatched, KINDS } from '../../records/journal/journal.js';
import { bottleEdited } from '../../records/kinds/bottles.js';
import { flightDeleted, flights } from '../../records/kinds/flights.js';
import { guesses } from '../../records/kinds/guesses.js';
import { scoreOf } from '../../records/round/score.js';
import { selectBottlesById } from '../../records/selectors/bottles.js';
import { COMMON_REGIONS } from '../../whisky/regions.js';
import { dropsFor, dropsPoured } from '../flights/done.js';
import { keyOf } from './key.js';
import { selectChoices } from './selectors.js';
import { levelsLowered, numberEntered } from './steps.js';

const ardbeg = aBottle({ name: 'Ardbeg Ten', region: 'Islay', caskType: 'Bourbon', ageYears: 10 });
const mackmyra = aBottle({ name: 'Mackmyra', region: 'Sweden', caskType: 'Sherry', abv: 41.4 });
const oban = aBottle({ name: 'Oban 14', region: 'Highland', abv: 43, ageYears: 14 });
const penderyn = aBottle({ name: 'Penderyn', region: 'Wales' });
const cellar = journalOf({ bottles: [ardbeg, mackmyra, oban, penderyn] });

const RIGHT = {
  A: answers('Sweden', 'sherry', 'under46', 'nas', mackmyra),
  B: answers('Islay', 'bourbon', 'from46', 'from10', ardbeg),
};
const play = (options, journal = cellar) =>
  withRound(journal, [mackmyra, ardbeg], { guesses: RIGHT, ...options });
const deleting = (bottle) => bottleDeleted({ bottle, keepTastings: false });
const roundIn = (journal) => shown(journal).flights[0].round;
const scoreIn = (journal) => scoreOf(roundIn(journal).results);
const choicesIn = (journal) => selectChoices({ journal }, shown(journal).flights[0]);
const titles = (options) => options.map(({ title }) => title);

describe('the choices', () => {
  test('are the common regions, then the cellar’s and the guests’, each meaning once', () => {
    const guest = aBottle({ name: 'Amrut', owned: false, region: 'Bangalore' });
    const tried = aBottle({ name: 'Kyrö', owned: false, region: 'Finland' });
    const journal = withRound(after(cellar, journalPatched({ put: { bottles: [guest, tried] } })), [
      oban,
      guest,
    ]);
    const { region, bottle } = choicesIn(journal);
    expect(titles(region)).toEqual([...COMMON_REGIONS, 'Bangalore', 'Sweden', 'Wales']);
    expect(titles(bottle)).toEqual(['Amrut', 'Oban 14']);
  });

  test('list twins once, and tell other namesakes apart', () => {
    const bottles = [60.8, 61.2, 61.2].map((abv) => aBottle({ name: 'A’bunadh', abv }));
    const { bottle } = choicesIn(withRound(journalOf({ bottles }), bottles));
    expect(titles(bottle)).toEqual(['A’bunadh (60.8% ABV)', 'A’bunadh (61.2% ABV)']);
  });

  test('of a surprise are the cellar, and stay so whichever bottle is deleted', () => {
    const journal = play({ surprise: true });
    const choices = choicesIn(journal);
    expect(titles(choices.bottle)).toEqual(['Ardbeg Ten', 'Mackmyra', 'Oban 14', 'Penderyn']);
    for (const bottle of [mackmyra, penderyn]) {
      expect(choicesIn(after(journal, deleting(bottle)))).toEqual(choices);
    }
  });

  test('of a surprise lose an erased bottle, whether or not it was poured', () => {
    const choicesWithout = (bottle) => {
      const device = new Device(after(play({ surprise: true }), deleting(bottle)));
      device.emptyRecentlyDeleted();
      return titles(choicesIn(device.journal).bottle);
    };
    expect(choicesWithout(mackmyra)).toEqual(['Ardbeg Ten', 'Oban 14', 'Penderyn']);
    expect(choicesWithout(penderyn)).toEqual(['Ardbeg Ten', 'Mackmyra', 'Oban 14']);
  });
});

describe('the reveal', () => {
  test('stores each glass’s bottle and points, and the true pour order', () => {
    const journal = afterReveal(play({ guesses: { A: RIGHT.A }, date: '2999-01-01' }));
    const [{ status, date, bottleIds, pourOrder }] = journal.flights;
    expect(pourOrder.map((at) => bottleIds[at])).toEqual([mackmyra.id, ardbeg.id]);
    expect(status).toBe('done');
    expect(date < '2999').toBe(true);
    expect(journal.guesses).toMatchObject([
      { label: 'A', actualBottleId: mackmyra.id, points: 10 },
      { label: 'B', actualBottleId: ardbeg.id, points: 0 },
    ]);
    for (const kind of KINDS) expect(journal[kind.list].every(kind.isValid)).toBe(true);
  });

  test('makes tastings of rated notes, and keeps the others as unfinished', () => {
    const journal = afterReveal(play({ notes: { A: { rating: '88' }, B: { nose: 'tar' } } }));
    expect(journal.tastings).toMatchObject([
      { bottleId: mackmyra.id, rating: 88, blind: true, flightId: 'round' },
    ]);
    expect(journal.unfinishedNotes).toMatchObject([
      { bottleId: ardbeg.id, glass: null, form: { nose: 'tar' } },
    ]);
  });

  test('counts a twin as the bottle, also one deleted meanwhile', () => {
    const spare = { ...ardbeg, id: 'spare', name: 'ARDBEG TEN' };
    const journal = play(
      { surprise: true, guesses: { B: answers(null, null, null, null, spare) } },
      after(cellar, journalPatched({ put: { bottles: [spare] } })),
    );
    for (const played of [journal, after(journal, deleting(spare))]) {
      expect(roundIn(afterReveal(played)).results[1]).toMatchObject({
        guessBottleName: 'ARDBEG TEN',
        truth: { twinIds: ['spare'] },
        marks: { bottle: 2 },
      });
    }
  });

  test('goes by a bottle as it was last edited, even if it has been deleted since', () => {
    const fields = { region: 'Speyside', ageYears: 21 };
    const edited = after(
      play({ notes: { A: { rating: '80' } } }),
      bottleEdited(mackmyra.id, fields),
    );
    const deleted = after(edited, deleting({ ...mackmyra, ...fields }));
    for (const journal of [edited, deleted].map((played) => afterReveal(played))) {
      expect(roundIn(journal).results[0].truth).toMatchObject(fields);
      expect(journal.flights[0].bottleSnapshots[1].region).toBe('Speyside');
      expect(scoreIn(journal).points).toBe(16);
    }
    expect(afterReveal(deleted).tastings).toMatchObject([
      { bottleId: mackmyra.id, bottleNameSnapshot: 'Mackmyra' },
    ]);
  });

  test('falls back on the set-up’s facts for a bottle that a restore took away', () => {
    const journal = after(play(), journalPatched({ remove: { bottles: [mackmyra.id] } }));
    expect(titles(choicesIn(journal).region)).toContain('Sweden');
    expect(scoreIn(afterReveal(journal)).percent).toBe(100);
  });

  test('is for good, whatever happens to the bottles', () => {
    const journal = play({ stage: 'revealed' });
    const later = after(
      journal,
      bottleEdited(mackmyra.id, { name: 'Other', region: null, abv: 70 }),
      deleting({ ...ardbeg, name: 'Renamed' }),
    );
    expect(roundIn(later)).toBe(roundIn(journal));
    expect(afterReveal(later)).toBe(later);
  });
});

describe('on one’s own', () => {
  const locked = withRound(cellar, [oban, ardbeg, mackmyra], { way: 'solo', stage: 'locked' });

  test('a number that is taken changes places', () => {
    expect(roundIn(locked).key).toEqual([2, 0, 1]);
    expect(roundIn(after(locked, numberEntered(locked.flights[0], 0, 1))).key).toEqual([1, 0, 2]);
  });

  test('there is no number before the lock, and no reveal without the numbers', () => {
    const journal = play({ way: 'solo' });
    expect(after(journal, numberEntered(journal.flights[0], 0, 1))).toBe(journal);
    expect(afterReveal(journal)).toBe(journal);
  });
});

test('the helper’s key says which of two namesakes to take, and where it stands', () => {
  const open = { ...oban, location: 'Attic' };
  const sealed = aBottle({ name: 'Oban 14', abv: 43, status: 'sealed' });
  const ten = aBottle({ name: 'Ten', distillery: 'Ardbeg' });
  const journal = withRound(journalOf({ bottles: [open, sealed, ten] }), [ten, open]);
  expect(keyOf(roundIn(journal), selectBottlesById({ journal }))).toMatchObject([
    { letter: 'A', hints: ['Ardbeg'] },
    { letter: 'B', hints: ['open', 'Attic'] },
  ]);
});

test('a round and its plan take from a bottle once, even if each recorded the pour', () => {
  const plan = aFlight([mackmyra, ardbeg]);
  const planned = after(cellar, journalPatched({ put: { flights: [plan] } }));
  const journal = play({ stage: 'revealed', planId: plan.id, people: 7, pourMl: 10 }, planned);
  const flight = shown(journal).flights.find(({ round }) => round);
  const drops = dropsFor([ardbeg.id], selectBottlesById({ journal }), flight);
  const both = after(
    journal,
    levelsLowered(flight, drops),
    ...dropsPoured(drops, plan.id, flight.date),
  );
  expect(selectBottlesById({ journal: both }).get(ardbeg.id).levelPct).toBe(40);
});

test('a round of format 2, whose facts have no batch, is whole', () => {
  const [flight] = play({ stage: 'revealed' }).flights;
  const old = JSON.parse(JSON.stringify(flight), (key, value) =>
    key === 'batch' ? undefined : value,
  );
  expect(flights.isValid(old)).toBe(true);
});

test('two batches of one whisky are two choices, and one is not right for the other', () => {
  const batches = ['83', '84'].map((batch) => aBottle({ name: 'A’bunadh', batch }));
  const guesses = { A: answers(null, null, null, null, batches[1]) };
  const journal = withRound(journalOf({ bottles: batches }), batches, { guesses });
  expect(titles(choicesIn(journal).bottle)).toEqual(['A’bunadh (No. 83)', 'A’bunadh (No. 84)']);
  expect(scoreIn(afterReveal(journal)).points).toBe(0);
});

test('a deleted round takes its guesses and unrevealed notes along, but no tasting', () => {
  const notes = { A: { rating: '88' } };
  const [open, done] = ['guessing', 'revealed'].map((stage) =>
    shown(after(play({ stage, notes }), flightDeleted('round'))),
  );
  expect([open.guesses, open.unfinishedNotes, open.tastings, done.guesses]).toEqual([
    [],
    [],
    [],
    [],
  ]);
  expect(done.tastings).toMatchObject([{ blind: true }]);
});

describe('a damaged record fails its shape', () => {
  const journal = play({ stage: 'revealed' });
  const [flight] = journal.flights;
  const { round } = flight;
  const [result, other] = round.results;
  const withResult = (fields) => ({ results: [{ ...result, ...fields }, other] });

  test.each([
    ...Object.keys(round).map((name) => [`round without ${name}`, { [name]: undefined }]),
    ...Object.keys(result).map((name) => [
      `result without ${name}`,
      withResult({ [name]: undefined }),
    ]),
    // Rounds of format 2 have no batch.
    ...Object.keys(result.truth)
      .filter((name) => name !== 'batch')
      .map((name) => [
        `truth without ${name}`,
        withResult({ truth: { ...result.truth, [name]: undefined } }),
      ]),
    ['a batch that is no text', withResult({ truth: { ...result.truth, batch: 7 } })],
    ['one bottle in two glasses', { key: [0, 0] }],
    ['a glass beyond the lineup', { key: [0, 2] }],
    ['an unknown glass', { key: [0, null] }],
    ['too few results', { results: [result] }],
    ['results before the reveal', { stage: 'guessing' }],
    ['a helper’s round that is locked', { stage: 'locked', results: [] }],
    ['a reveal that has named no glass', { stage: 'revealing', shown: 0, results: [] }],
    ['a plan that is no id', { planId: 7 }],
    ['a surprise on one’s own', { way: 'solo', surprise: true }],
    ['three points', withResult({ marks: { ...result.marks, cask: 3 } })],
    ['an unscored bottle', withResult({ marks: { ...result.marks, bottle: null } })],
  ])('%s', (_, fields) => {
    expect(flights.isValid(flight)).toBe(true);
    expect(flights.isValid({ ...flight, round: { ...round, ...fields } })).toBe(false);
  });

  test.each([
    ...Object.keys(journal.guesses[0]).map((name) => ({ [name]: { odd: true } })),
    { label: 'G' },
    { guessCask: 'plastic' },
    { guessAbvBand: '46' },
    { guessAgeBand: '12' },
    { points: 11 },
  ])('a guess with %j', (fields) => {
    expect(guesses.isValid({ ...journal.guesses[0], ...fields })).toBe(false);
  });
});
