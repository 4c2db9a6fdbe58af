// If two journals differ only in a secret and the app shows the same for both, it has not told it.
import { act, screen } from '@testing-library/react-native';
import { isOffered, launchWith, pressBack, settle, tab, tap, type } from '../../../../test/app';
import { printer } from '../../../../test/native/expo-print';
import {
  aBottle,
  after,
  aRecord,
  aTasting,
  bottleDeleted,
  journalOf,
} from '../../../../test/records';
import { afterReveal, answers, seeded, withRound } from '../../../../test/rounds';
import { selectRound } from '../../../redux/features/blind/selectors';
import { nextGlassShown } from '../../../redux/features/blind/steps';
import { journalToCsv } from '../../../redux/features/export/csv';
import { blindNoteLinks } from '../../../redux/features/tastings/blindNotes';
import { journalReducer } from '../../../redux/records/journal/reducer';
import { scoreChanged } from '../../../redux/records/kinds/scores';
import { lettersOf } from '../../../redux/whisky/flights';

const ardbeg = aBottle({ name: 'Ardbeg Ten', region: 'Islay', caskType: 'Bourbon', ageYears: 10 });
const kavalan = aBottle({ name: 'Kavalan Solist', region: 'Yilan', abv: 62, status: 'sealed' });
const oban = aBottle({ name: 'Oban 14', region: 'Highland', abv: 43, status: 'sealed' });
const stauning = aBottle({ name: 'Stauning Rye', region: 'Denmark', levelPct: 12 });
const guest = aBottle({ name: 'Guest’s Mackmyra', region: 'Sweden', owned: false });
const tasting = aTasting(ardbeg, { nose: 'tar' });

const aRound = (poured, options) =>
  withRound(
    journalOf({ bottles: [ardbeg, kavalan, oban, stauning, guest], tastings: [tasting], people }),
    poured,
    {
      guesses: { A: answers('Islay', 'sherry', null, null, kavalan) },
      notes: { A: { nose: 'tar and fig', rating: '88' }, B: { nose: 'tar' } },
      ...options,
    },
  );

const people = ['Anna', 'Ben'].map((name) => aRecord('people', { id: name, name }));

/** Guests have guessed and scored by letter. */
const aClubRound = (poured, options) =>
  after(
    aRound(poured, {
      people: 3,
      guestIds: ['Anna', 'Ben'],
      guestGuesses: { Anna: { B: answers('Yilan', null, 'over60', null, kavalan) } },
      ...options,
    }),
    ...lettersOf(poured.length).map((pour, glass) =>
      scoreChanged({ flightId: 'round', personId: 'Anna', pour }, 95 - 5 * glass),
    ),
  );

// React numbers the ids in `aria-describedby` anew for each app.
const TOLD = /^(aria-(?!describedby)|accessibility|role$|value$|placeholder$|style$|d$)/;

/** All that can be seen or heard, in its order. */
function perceived(node) {
  if (node === null || typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(perceived);
  const props = Object.entries(node.props).filter(([name]) => TOLD.test(name));
  return [JSON.stringify(props), ...(node.children ?? []).flatMap(perceived)];
}

const ROUND = { id: 'round' };
const LIST = { title: 'List', ids: [ardbeg.id, kavalan.id, guest.id] };

/** The parameters to open each route with. One that is not listed takes none. */
const paramsFor = (state) => ({
  BlindRound: [ROUND],
  BlindKey: [ROUND],
  BlindTurn: [{ ...ROUND, personId: 'Anna' }],
  BlindGuess: [null, 'Anna'].map((personId) => ({ ...ROUND, glass: 1, personId })),
  Bottle: [ardbeg, kavalan, guest].map(({ id }) => ({ id })),
  BottleList: [LIST],
  Compare: [ROUND],
  CountedBottles: [{ title: 'Opened', query: { list: 'opened', year: '2026' } }],
  CountedTastings: [{ title: 'All', query: { list: 'tastings' } }],
  Flights: ['planned', 'comparative', 'blind'].map((segment) => ({ segment })),
  NewLineup: [{ kind: 'comparative' }],
  Person: [{ id: 'Anna' }],
  Plan: [ROUND, { id: 'new', theme: 'openBottleRescue' }],
  ReferencePage: [{ id: 'bourbon' }],
  Result: [ROUND],
  Scores: [ROUND],
  Tasting: [{ id: tasting.id }, { id: 'round-note-A' }],
  TastingForm: ['A', 'B'].map((letter) => blindNoteLinks(state, 'round', letter)),
  TastingList: [{ title: 'List', bottleIds: LIST.ids }],
  Year: [{ year: '2026' }],
  // These show a picked file or a term, and are reached only with one.
  Import: [],
  OpenedBackup: [],
  Restore: [],
  TermForm: [],
});

/** Opens every route, and the round's folds, questions and papers. Resolves to what each showed. */
async function allThatShows(journal) {
  jest.spyOn(Math, 'random').mockImplementation(seeded(1));
  const errors = jest.spyOn(console, 'error');
  const app = await launchWith(journal);
  const seen = { csv: await journalToCsv(app.storedJournal()) };
  const look = (name) => (seen[name] = perceived(screen.toJSON()));
  look('launch');
  if (isOffered('Later')) await tap('Later');

  const { navigation } = screen.UNSAFE_root.find(
    ({ props }) => props.route?.name === 'Cellar' && props.navigation,
  ).props;
  async function open(route, params) {
    act(() => navigation.push(route, params));
    await settle();
  }
  const params = paramsFor(app.store.getState());
  const stacks = [navigation, navigation.getParent().getParent()];
  const routes = stacks.flatMap((stack) => stack.getState().routeNames);
  for (const route of routes.filter((name) => name !== 'Tabs')) {
    for (const [at, given] of (params[route] ?? [undefined]).entries()) {
      await open(route, given);
      look(`${route} ${at}`);
      if (isOffered('Share')) {
        await tap('Share');
        look(`${route} ${at}, shared`);
        await pressBack();
      }
      await pressBack();
    }
  }

  await open('BlindRound', ROUND);
  for (const name of ['Pouring', 'Mat and score sheet', 'A mat for each person', 'Delete round']) {
    if (isOffered(name)) await tap(name);
    look(name);
  }
  seen.paper = printer.jobs.splice(0).map(({ html }) => html);
  await tap('Cancel');
  await pressBack();
  for (const name of ['Cellar', 'Tastings']) {
    await tab(name);
    for (const query of ['tar', 'Kavalan', 'Kavalen', 'Glass A']) {
      await type('Search', query);
      look(`${name}: ${query}`);
    }
  }
  // A screen that broke, for want of its parameters above, would look the same in any journal.
  expect(errors).not.toHaveBeenCalled();
  screen.unmount();
  return seen;
}

/** The names of whatever tells the two journals apart. */
async function differences(one, other) {
  const [first, second] = [await allThatShows(one), await allThatShows(other)];
  return Object.keys(first).filter(
    (name) => JSON.stringify(first[name]) !== JSON.stringify(second[name]),
  );
}

const ORDERS = [
  [ardbeg, kavalan, guest, oban],
  [oban, guest, ardbeg, kavalan],
];

jest.setTimeout(120000);

test('two shuffles of one lineup look the same everywhere', async () => {
  expect(await differences(...ORDERS.map((poured) => aRound(poured)))).toEqual([]);
});

test('so do two shuffles that guests have guessed and scored', async () => {
  expect(await differences(...ORDERS.map((poured) => aClubRound(poured)))).toEqual([]);
});

test('a reveal glass by glass tells nothing of the glasses to come, even of a surprise', async () => {
  const journals = [
    [ardbeg, kavalan, oban],
    [ardbeg, stauning, kavalan],
  ]
    .map((poured) => aClubRound(poured, { surprise: true }))
    .map((journal) => after(journal, nextGlassShown(selectRound({ journal }, 'round'))));
  expect(await differences(...journals)).toEqual([]);
});

test('two surprises look the same everywhere, even when a poured bottle is deleted', async () => {
  const deleted = bottleDeleted({ bottle: stauning, keepTastings: true });
  const journals = [
    [stauning, kavalan],
    [ardbeg, oban],
  ].map((poured) => journalReducer(aRound(poured, { surprise: true, stage: 'pouring' }), deleted));
  expect(await differences(...journals)).toEqual([]);
});

test('once revealed, the same two shuffles are told apart', async () => {
  const found = await differences(...ORDERS.map((poured) => afterReveal(aClubRound(poured))));
  expect(found).toEqual(
    expect.arrayContaining([
      'csv',
      'BlindRound 0',
      'BlindRound 0, shared',
      'Bottle 0',
      'Compare 0',
      'Flights 2',
      'Person 0',
      'Result 0',
      'Tastings: tar',
    ]),
  );
});
