import { Device, fakeClock } from '../../../../test/device.js';
import {
  aBottle,
  after,
  aRecord,
  aTasting,
  bottleDeleted,
  journalOf,
} from '../../../../test/records.js';
import { seeded, withRound } from '../../../../test/rounds.js';
import { levelSet } from '../../records/kinds/bottles.js';
import { pourAdded } from '../../records/kinds/pours.js';
import { tastingDeleted } from '../../records/kinds/tastings.js';
import { toText } from '../share/shareable.js';
import { selectListedBottles, selectListedTastings } from './lists.js';
import {
  selectBestOfYear,
  selectCoverYear,
  selectDrams,
  selectWordsOfYear,
  selectYears,
} from './year.js';
import { yearToShare } from './yearInWords.js';

const ids = (records) => records.map(({ id }) => id);
const named = (name, fields) => aBottle({ id: name, name, ...fields });

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 2, 14, 20, 30) }));

test.each([1, 2, 3])('each figure of a year equals a count of the records (seed %i)', (seed) => {
  const random = seeded(seed);
  const pick = (items) => items[Math.floor(random() * items.length)];
  const YEARS = ['2023', '2024', '2025'];
  const WORDS = ['tar', 'honey', 'fig', 'clove'];
  const aDay = () =>
    random() < 0.05 ? null : `${pick(YEARS)}-${pick(['01-01', '06-15', '12-31'])}`;
  const bottles = Array.from({ length: 60 }, (_, at) =>
    aBottle({
      name: `Whisky ${at % 50}`,
      distillery: at % 50 < 45 ? `Maker ${(at % 50) % 40}` : null,
      owned: random() < 0.8,
      sample: random() < 0.1,
      openedAt: aDay(),
    }),
  );
  const notes = Array.from({ length: 150 }, () =>
    aTasting(pick(bottles), {
      date: aDay(),
      rating: 70 + Math.floor(random() * 25),
      blind: random() < 0.2,
      nose: pick(WORDS),
      palate: pick(WORDS),
    }),
  );
  const [keptNotes, withNotes] = [bottles.slice(0, 4), bottles.slice(4, 8)];
  const state = {
    journal: after(
      journalOf({ bottles, tastings: notes }),
      ...notes.slice(0, 10).map(({ id }) => tastingDeleted(id)),
      ...keptNotes.map((bottle) => bottleDeleted({ bottle, keepTastings: true })),
      ...withNotes.map((bottle) => bottleDeleted({ bottle, keepTastings: false })),
    ),
  };

  const live = notes.slice(10).filter(({ bottleId }) => !ids(withNotes).includes(bottleId));
  const bottleOf = ({ bottleId }) => bottles.find(({ id }) => id === bottleId);
  expect(selectYears(state)).toEqual([...YEARS].reverse());
  for (const year of YEARS) {
    const listed = (list, more) => selectListedTastings(state, { list, year, ...more });
    const drams = live.filter(({ date }) => date?.startsWith(year));
    expect(ids(listed('drams')).sort()).toEqual(ids(drams).sort());
    const inMonth = (month) => drams.filter(({ date }) => date.slice(5, 7) === month).length;
    expect(selectDrams(state, year).months).toEqual([
      ...[inMonth('01'), 0, 0, 0, 0, inMonth('06')],
      ...[0, 0, 0, 0, 0, inMonth('12')],
    ]);

    const makersOf = (tastings) => tastings.flatMap((note) => bottleOf(note).distillery ?? []);
    const known = makersOf(live.filter(({ date }) => !date || date < year));
    const fresh = new Set(makersOf(drams).filter((maker) => !known.includes(maker)));
    expect(makersOf(listed('newDistilleries')).sort()).toEqual([...fresh].sort());

    const opened = bottles
      .filter(({ id }, at) => at >= 8 || live.some(({ bottleId }) => bottleId === id))
      .filter(({ owned, sample, openedAt }) => owned && !sample && openedAt?.startsWith(year));
    expect(ids(selectListedBottles(state, { list: 'opened', year })).sort()).toEqual(ids(opened));

    const bestOf = (name) =>
      Math.max(...drams.filter((note) => bottleOf(note).name === name).map(({ rating }) => rating));
    const ratings = [...new Set(drams.map((note) => bottleOf(note).name))].map(bestOf);
    expect(selectBestOfYear(state, year).map(({ tasting }) => tasting.rating)).toEqual(
      ratings.sort((a, b) => b - a).slice(0, 5),
    );

    expect(selectWordsOfYear(state, year)).toHaveLength(WORDS.length);
    for (const { word, count } of selectWordsOfYear(state, year)) {
      const using = drams.filter(({ nose, palate }) => nose === word || palate === word);
      expect([count, listed('yearWord', { word }).length]).toEqual([using.length, using.length]);
    }
  }
});

test('a bottle is finished in the year of its last pour or reading, and otherwise in none', () => {
  const bottles = [
    named('poured', { levelPct: 4 }),
    named('set'),
    named('came empty', { levelPct: 0 }),
    named('sample', { sample: true }),
  ];
  const state = {
    journal: after(
      journalOf({ bottles }),
      pourAdded({ bottleId: 'poured', day: '2025-12-31', ml: 30 }),
      levelSet('set', 0),
      levelSet('sample', 0),
    ),
  };
  const finished = (year) => ids(selectListedBottles(state, { list: 'finished', year }));
  expect([finished('2025'), finished('2026')]).toEqual([['poured'], ['set']]);
});

test('a deleted bottle stays in its years with its tastings, erased or on another device', async () => {
  fakeClock(new Date(2026, 2, 14));
  const bottles = ['kept', 'not kept', 'untasted'].map((name) =>
    named(name, { status: 'sealed', levelPct: 100, openedAt: null }),
  );
  const tastings = bottles.slice(0, 2).map((bottle) => aTasting(bottle, { date: '2026-01-01' }));
  const [phone, tablet] = [0, 1].map(() => new Device(journalOf({ bottles, tastings })));
  for (const bottle of bottles) {
    phone.dispatch(pourAdded({ bottleId: bottle.id, day: '2024-05-01', ml: 30 }));
    phone.dispatch(pourAdded({ bottleId: bottle.id, day: '2025-06-01', ml: 700 }));
    phone.dispatch(bottleDeleted({ bottle, keepTastings: bottle.id !== 'not kept' }));
  }
  const figuresOf = ({ state }) => ({
    years: selectYears(state),
    opened: ids(selectListedBottles(state, { list: 'opened', year: '2024' })),
    finished: ids(selectListedBottles(state, { list: 'finished', year: '2025' })),
  });
  const figures = { years: ['2026', '2025', '2024'], opened: ['kept'], finished: ['kept'] };
  expect(figuresOf(phone)).toEqual(figures);

  // The tablet never learns of the pours, and its backup has the bottle sealed.
  phone.emptyRecentlyDeleted();
  await phone.restore(await tablet.backUp());
  await tablet.restore(await phone.backUp());
  expect([figuresOf(phone), figuresOf(tablet)]).toEqual([figures, figures]);
});

test('the dashboard opens with the latest year, but in January with the one that has ended', () => {
  const coverOn = (today, ...dates) => {
    const tastings = dates.map((date) => aTasting(aBottle(), { date }));
    return selectCoverYear({ journal: journalOf({ tastings }) }, today);
  };
  expect(coverOn('2026-01-31', '2026-01-02', '2025-05-05')).toBe('2025');
  expect(coverOn('2026-02-01', '2026-01-02', '2025-05-05')).toBe('2026');
  expect(coverOn('2026-01-31', '2026-01-02', '2023-05-05')).toBe('2026');
  expect(coverOn('2026-06-01', '2023-05-05', null)).toBe('2023');
  expect(coverOn('2026-06-01', null)).toBeUndefined();
});

describe('a shared year', () => {
  const bottles = [
    named('Ardbeg Ten', {
      distillery: 'Ardbeg',
      openedAt: '2026-01-05',
      price: 55,
      location: 'Loft',
    }),
    named('own', { name: 'Caol Ila 12', distillery: 'Caol Ila', bottler: 'Diageo' }),
    named('other', { name: 'Caol Ila 12', distillery: 'Caol Ila', bottler: 'Signatory' }),
  ];
  const tastings = [
    [0, 91, 'tar, lemon zest'],
    [0, 88, 'tar'],
    [1, 91, 'tar, lemon zest'],
    [2, 84, ''],
  ].map(([at, rating, nose], day) =>
    aTasting(bottles[at], { date: `2026-02-0${9 - day}`, rating, nose, place: 'Home' }),
  );
  const textOf = (journal) => toText(yearToShare({ journal }, '2026'));
  const journal = journalOf({ bottles, tastings });

  test('has its figures, and no price, location or place', () => {
    expect(textOf(journal).split('\n')).toEqual([
      ...['My 2026 in whisky', 'Rated 88.5 on average', ''],
      ...['4 drams', '2 new distilleries', '1 bottle opened', ''],
      'The best:',
      '1. Ardbeg Ten: 91',
      '1. Caol Ila 12 (Diageo): 91',
      '3. Caol Ila 12 (Signatory): 84',
      '',
      'Words of the year: tar, lemon zest',
    ]);
  });

  test('takes in a blind round only once it is revealed, and never a guest’s score', () => {
    const guest = aRecord('people', { name: 'Ann' });
    const score = aRecord('scores', {
      flightId: 'round',
      personId: guest.id,
      pour: 'A',
      rating: 100,
    });
    const withGuest = journalOf({ bottles, tastings, people: [guest], scores: [score] });
    const notes = { A: { nose: 'fig', rating: '97' }, B: { nose: 'fig', rating: '60' } };
    const at = (stage) => textOf(withRound(withGuest, bottles.slice(0, 2), { notes, stage }));
    expect(at('guessing')).toBe(textOf(journal));
    expect(at('revealed')).toMatch(/6 drams[^]*1\. Ardbeg Ten: 97[^]*fig/);
  });
});
