import { aBottle, aFlight, aRecord, aTasting, journalOf } from '../../../test/records.js';
import { bottleDeleted } from '../bottles/kind.js';
import { linkTo } from '../bottles/link.js';
import { flightDeleted } from '../flights/kind.js';
import { journalPatched, journalReducer } from '../journal.js';
import { merge } from './merge.js';

const LATER = '2025-09-01T00:00:00.000Z';

async function merged(here, there, damaged = {}) {
  const result = await merge(here, damaged, { lists: there, settings: there.settings });
  const count = (outcome) => [...result.counts[outcome].values()].reduce((a, b) => a + b, 0);
  const journal = journalReducer(here, journalPatched(result.patch));
  const again = await merge(journal, damaged, { lists: there, settings: there.settings });
  expect(journalReducer(journal, journalPatched(again.patch))).toBe(journal);
  return { ...result, journal, count };
}

const oban = aBottle({ name: 'Oban' });
const talisker = aBottle({ name: 'Talisker' });
const flight = aFlight([oban, talisker]);
const tasting = aTasting(oban, { flightId: flight.id });
const pairing = aRecord('pairings', linkTo(oban));
const whole = journalOf({
  bottles: [oban, talisker],
  flights: [flight],
  tastings: [tasting],
  pairings: [pairing],
});
const withoutBoth = [
  bottleDeleted({ bottle: oban, keepTastings: true }),
  flightDeleted(flight.id),
].reduce(journalReducer, whole);

test('the later edit wins, a tie stays, and nothing is removed', async () => {
  const [a, b, c, d, e] = [...'abcde'].map((name) => aBottle({ name }));
  const edited = (bottle, notes) => ({ ...bottle, notes, updatedAt: LATER });
  const { journal, count } = await merged(
    journalOf({ bottles: [edited(a, 'here'), b, edited(c, 'here'), d] }),
    journalOf({ bottles: [a, edited(b, 'there'), edited(c, 'there'), e] }),
  );
  expect(journal.bottles).toEqual([edited(a, 'here'), edited(b, 'there'), edited(c, 'here'), d, e]);
  expect(['added', 'newer', 'kept', 'same'].map(count)).toEqual([1, 1, 1, 1]);
});

test('only a journal without records takes the settings, and the age gate stays passed', async () => {
  const there = journalOf({ bottles: [oban], settings: { volumeUnit: 'oz', ageConfirmed: false } });
  const fresh = await merged(journalOf(), there);
  expect(fresh.journal.settings).toMatchObject({ volumeUnit: 'oz', ageConfirmed: true });
  const used = await merged(journalOf({ bottles: [talisker] }), there);
  expect(used.journal.settings.volumeUnit).toBe('ml');
});

describe('links', () => {
  test('records get their bottle and flight back', async () => {
    const { journal, joined } = await merged(withoutBoth, whole);
    expect([journal, joined]).toEqual([whole, 2]);
  });

  test('so does a record that was edited since, or that the backup lacks', async () => {
    const edited = { ...withoutBoth.tastings[0], rating: 91, updatedAt: LATER };
    const here = { ...withoutBoth, tastings: [edited] };
    const { journal } = await merged(here, { ...whole, pairings: [] });
    expect(journal.tastings).toEqual([{ ...tasting, rating: 91, updatedAt: LATER }]);
    expect(journal.pairings).toEqual([pairing]);
  });

  test('a newer copy from a journal that had lost them keeps the links here', async () => {
    const edited = { ...withoutBoth.tastings[0], rating: 91, updatedAt: LATER };
    const { journal } = await merged(whole, { ...withoutBoth, tastings: [edited] });
    expect(journal.tastings).toEqual([{ ...tasting, rating: 91, updatedAt: LATER }]);
  });

  test('where format 1 forgot the bottle, the other copy remembers it', async () => {
    const here = { ...withoutBoth, tastings: [{ ...withoutBoth.tastings[0], pourId: null }] };
    expect((await merged(here, whole)).journal.tastings).toEqual([tasting]);
  });

  test('a record that was taken out of a flight on purpose stays out', async () => {
    const here = { ...whole, tastings: [{ ...tasting, flightId: null, updatedAt: LATER }] };
    expect((await merged(here, whole)).journal).toBe(here);
  });

  test('links to what is nowhere are cut, and a later restore joins them', async () => {
    const cut = await merged(journalOf(), journalOf({ tastings: [tasting] }));
    expect(cut.journal.tastings).toEqual([{ ...tasting, bottleId: null, flightId: null }]);
    expect((await merged(cut.journal, whole)).journal).toEqual(whole);
  });
});

describe('what must not come back or be doubled', () => {
  test.each([
    ['unfinishedNotes', 'tastings', tasting],
    ['unfinishedBottles', 'bottles', oban],
  ])('one of the %s that has been saved since', async (list, finished, record) => {
    const there = journalOf({ [list]: [aRecord(list, { id: record.id })] });
    const savedSince = journalOf({ [finished]: [{ ...record, updatedAt: LATER }] });
    const { journal, count } = await merged(savedSince, there);
    expect([journal[list], count('kept')]).toEqual([[], 1]);

    const editUnderWay = journalOf({ [list]: [{ ...there[list][0], updatedAt: LATER }] });
    const resumed = await merged(journalOf({ [finished]: [record] }), editUnderWay);
    expect(resumed.journal[list]).toEqual(editUnderWay[list]);
  });

  test('a term in another case is the same term, whose later edit wins', async () => {
    const own = aRecord('terms', { term: 'Crème brûlée' });
    const twin = aRecord('terms', { term: 'creme brulee', axis: 'sweet', updatedAt: LATER });
    const other = aRecord('terms', { term: 'Crème brûlée', category: 'finish' });
    const { journal } = await merged(
      journalOf({ terms: [own] }),
      journalOf({ terms: [twin, other] }),
    );
    expect(journal.terms).toEqual([{ ...twin, id: own.id }, other]);
  });

  test('a glass that was guessed on both sides has one guess', async () => {
    const own = aRecord('guesses', { flightId: flight.id, guessRegion: 'Islay', updatedAt: LATER });
    const there = journalOf({ guesses: [aRecord('guesses', { flightId: flight.id })] });
    expect((await merged(journalOf({ guesses: [own] }), there)).journal.guesses).toEqual([own]);
  });

  test('of two records with one id in a file, the later counts', async () => {
    const later = { ...oban, notes: 'later', updatedAt: LATER };
    const { journal } = await merged(journalOf(), { ...journalOf(), bottles: [later, oban] });
    expect(journal.bottles).toEqual([later]);
  });
});

test('wants the photos of the records that stay, and not of those that lose', async () => {
  const [same, lost] = [aBottle({ photoName: 'same.jpg' }), aBottle({ photoName: 'old.jpg' })];
  const { photos } = await merged(
    journalOf({ bottles: [same, { ...lost, photoName: 'new.jpg', updatedAt: LATER }] }),
    journalOf({ bottles: [same, lost, aBottle({ photoName: 'added.jpg' })] }),
  );
  expect([...photos].sort()).toEqual(['added.jpg', 'same.jpg']);
});
