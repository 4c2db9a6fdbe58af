import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import {
  control,
  isOffered,
  launchWith,
  settle,
  shows,
  tab,
  tap,
  TODAY,
  type,
} from '../../../../test/app';
import { printer } from '../../../../test/native/expo-print';
import {
  aBottle,
  aFlight,
  aTasting,
  bottleDeleted,
  journalOf,
  realCellar,
} from '../../../../test/records';
import { answers, withRound } from '../../../../test/rounds';

const ardbeg = aBottle({ name: 'Ardbeg Ten', region: 'Islay', caskType: 'Bourbon', ageYears: 10 });
const glenfarclas = aBottle({
  name: 'Glenfarclas 105',
  region: 'Speyside',
  caskType: 'Oloroso',
  abv: 60,
  status: 'sealed',
});
const bottles = [ardbeg, glenfarclas];
const RIGHT = {
  'Ardbeg Ten': ['Islay', 'Bourbon', '46–55%', '10–14', 'Ardbeg Ten'],
  'Glenfarclas 105': ['Speyside', 'Sherry', '55.1–60%', 'NAS', 'Glenfarclas 105'],
};

const aRound = (options) => withRound(journalOf({ bottles }), [glenfarclas, ardbeg], options);

async function toBlind() {
  await tab('Flights');
  await tab('Blind');
}
async function open(journal) {
  const app = await launchWith(journal);
  await toBlind();
  await tap('Friday blind');
  return app;
}
async function pick(...names) {
  await tap('Choose bottles');
  for (const name of names) await tap(name, 'checkbox');
  await tap('Use these');
}
async function guess(choices) {
  for (const choice of choices) await tap(choice, 'radio');
}
/** Taps a button, and the one of the same name in its question. */
async function confirm(label) {
  await tap(label);
  await tap(label);
}
const isChosen = (name, role = 'radio') => control(name, role).props.accessibilityState.checked;
const textsOf = (node) => (typeof node === 'string' ? node : node.children.map(textsOf).join(''));
const lines = (testID) => screen.queryAllByTestId(testID).map(textsOf);
async function hold(event) {
  fireEvent(control('Hold to see the key'), event);
  await settle();
}

describe('acceptance 8: all of A and the region of B score 12/20, 60%', () => {
  test('when a helper pours', async () => {
    const app = await launchWith({ bottles });
    await toBlind();
    await tap('New blind round');
    await pick('Glenfarclas', 'Ardbeg');
    await tap('Start round');
    await tap('Label glasses A to B', 'checkbox');
    await tap('Hand over to the helper');
    await hold('pressIn');
    const [a, b] = lines('key-line').map((line) =>
      Object.keys(RIGHT).find((name) => line.includes(name)),
    );
    await hold('pressOut');
    await tap('Done pouring');

    await guess(RIGHT[a]);
    await tap('Next glass');
    await guess(RIGHT[b].slice(0, 1));
    await tap('Reveal');
    expect(shows('You left out guesses for B.')).toBe(true);
    await tap('Reveal');

    expect(isOffered('Score 12/20 (60%)', 'heading')).toBe(true);
    expect(lines('revealed-glass')).toEqual([`A ${a} 10/10`, `B ${b} 2/10`]);
    expect(app.journal().guesses.map(({ points }) => points)).toEqual([10, 2]);
    expect(isOffered('Sherry casks')).toBe(true);
  });

  test('on one’s own, with a slip and a restart at every stage', async () => {
    let app = await launchWith({ bottles });
    async function restart() {
      app = await app.restart();
      await toBlind();
      await tap('Blind round 1');
    }
    await toBlind();
    await tap('New blind round');
    await tap('On my own', 'radio');
    expect(isOffered('Surprise me')).toBe(false);
    await pick('Glenfarclas', 'Ardbeg');
    await tap('Start round');
    await tap('Label glasses 1 to 2', 'checkbox');
    await restart();
    expect(isChosen('Label glasses', 'checkbox')).toBe(true);
    expect(lines('pour-name')).toEqual(['Ardbeg Ten', 'Glenfarclas 105']);

    await tap('Start guessing');
    await guess(RIGHT['Glenfarclas 105']);
    await restart();
    await tap('Continue');
    await guess(['Islay']);
    await tap('Lock guesses');
    await tap('Keep guessing');
    await confirm('Lock guesses');
    await restart();
    expect(isOffered('Continue')).toBe(false);

    await tap('Under glass A 1', 'radio');
    await tap('Reveal');
    expect(shows('Enter this glass’s number.')).toBe(true);
    await restart();
    await tap('Under glass B 2', 'radio');
    await tap('Reveal');
    expect(shows('A is 1 and B is 2.')).toBe(true);
    expect(shows('Ardbeg') || shows('Glenfarclas')).toBe(false);
    await tap('Check again');
    await tap('Under glass A 2', 'radio');
    expect(isChosen('Under glass B 1')).toBe(true);
    await confirm('Reveal');
    await restart();

    expect(isOffered('Score 12/20 (60%)', 'heading')).toBe(true);
    expect(isOffered('Region: Islay. You said Islay, 2 points', 'img')).toBe(true);
    expect(isOffered('Age: 10 years. No guess, 0 points', 'img')).toBe(true);
  });
});

describe('the helper’s key', () => {
  const KEY = ['A Glenfarclas 105sealed', 'B Ardbeg Ten'];

  test('is there only while held, also after a restart', async () => {
    await (await open(aRound({ stage: 'pouring', surprise: true }))).restart();
    await toBlind();
    await tap('Friday blind');
    await tap('Hand over');
    await tap('Hold to see the key');
    expect(shows('Ardbeg')).toBe(false);
    await hold('pressIn');
    expect(lines('key-line')).toEqual(KEY);
    await hold('pressOut');
    expect(shows('Ardbeg')).toBe(false);
    await tab(/^B$/);
    await hold('pressIn');
    expect(lines('key-line')).toEqual([KEY[1]]);
  });

  test('goes when the app does, and is spoken or printed without being shown', async () => {
    const listen = jest.spyOn(AppState, 'addEventListener');
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await open(aRound({ stage: 'pouring' }));
    listen.mockClear();
    await tap('Hand over');
    await hold('pressIn');
    act(() => listen.mock.calls.forEach(([, listener]) => listener('inactive')));
    expect(lines('key-line')).toEqual([]);

    await hold('accessibilityAction');
    expect(announce).toHaveBeenCalledWith('Glass A: Glenfarclas 105, sealed. Glass B: Ardbeg Ten.');
    await tap('Print the key');
    expect(printer.jobs[0].html).toMatch(/Glenfarclas 105.*Ardbeg Ten/s);
    expect(lines('key-line')).toEqual([]);
  });
});

describe('set-up', () => {
  test('fills in what could not be scored, a guest’s bottle too, and stores it with the round', async () => {
    const bare = aBottle({ name: 'Bare', caskType: 'Hogshead' });
    const app = await launchWith({ bottles: [bare] });
    await toBlind();
    await tap('New blind round');
    await tap('Choose bottles');
    await tap('Bare', 'checkbox');
    await tap('Add a guest’s bottle');
    await type('Name', 'Kims cask');
    await type('ABV', '58');
    await tap('Add to the flight');
    await tap('Use these');
    expect(shows('Region, cask and age unknown, so not scored')).toBe(true);

    await tap('Fill in: Bare');
    expect(shows('it must say what the cask held')).toBe(true);
    await type('Cask type', 'Sherry hogshead');
    await tap('Done');
    await tap('Fill in: Kims cask');
    await type('Region', 'Bavaria');
    await type('Age', '99');
    await tap('Done');
    expect(shows('between 0 and 60')).toBe(true);
    await type('Age', '8');
    await tap('Done');
    await tap('Back');
    await tap('Keep editing');
    expect(app.journal().bottles).toEqual([bare]);

    await tap('Start round');
    expect(app.journal().bottles).toMatchObject([
      { caskType: 'Sherry hogshead', region: null },
      { owned: false, region: 'Bavaria', ageYears: 8, abv: 58 },
    ]);
    await tap('Hand over');
    await tap('Done pouring');
    await guess(['Bavaria']);
    await tab('Glass B');
    await guess(['Bavaria']);
    await confirm('Reveal');
    expect(isOffered('Score 2/16 (13%)', 'heading')).toBe(true);
    expect(isOffered('Region: unknown. You said Bavaria, not scored', 'img')).toBe(true);
  });

  test('a surprise names no bottle, and is guessed from the whole cellar', async () => {
    const cellar = realCellar();
    const app = await launchWith({ bottles: cellar });
    const named = () => cellar.filter(({ name }) => shows(name));
    await toBlind();
    await tap('New blind round');
    await tap('Surprise me');
    await tap('Increase Glasses');
    expect(named()).toEqual([]);
    await tap('Start round');
    expect(named()).toEqual([]);
    const { lineup, key } = app.journal().flights[0].round;
    expect(lineup).toHaveLength(4);

    await tap('Hand over');
    await tap('Done pouring');
    await tap('Choose from the cellar');
    await type('Search', lineup[key[0]].name);
    await tap(lineup[key[0]].name);
    expect(isChosen(lineup[key[0]].name)).toBe(true);
    await tab('Glass D');
    await confirm('Reveal');
    expect(app.journal().guesses.map(({ points }) => points)).toEqual([2, 0, 0, 0]);
  });

  test('says why a cellar is too small for a surprise', async () => {
    await launchWith({ bottles: [ardbeg, { ...ardbeg, id: 'twin' }] });
    await toBlind();
    await tap('New blind round');
    await tap('Surprise me');
    expect(shows('Too few bottles for a surprise')).toBe(true);
    expect(isOffered('Start round')).toBe(false);
  });
});

test('a guess is one tap to make, change or take back, and stays with its glass', async () => {
  const app = await open(aRound());
  await tap('Glass A');
  await guess(['Islay', 'Speyside', 'Port', 'Port', 'Ardbeg Ten']);
  await tab('Glass B');
  expect(isChosen('Speyside')).toBe(false);
  expect(isOffered('Ardbeg Ten (your guess for A)', 'radio')).toBe(true);
  expect(isOffered('Glass A, 2 of 5 guessed', 'tab')).toBe(true);
  expect(app.journal().guesses).toMatchObject([answers('Speyside', null, null, null, ardbeg)]);
});

test('notes survive a restart and a deleted bottle, and levels are offered once', async () => {
  let app = await open(aRound({ people: 4, pourMl: 35 }));
  await tap('Glass A');
  await tap('Notes');
  await tab('Rating');
  await type('Rating', '91');
  await tab(/^Glass B$/);
  await tab('Nose');
  await type('Nose', 'tar');
  await tap('Save');
  expect(app.journal().tastings).toEqual([]);
  act(() => void app.store.dispatch(bottleDeleted({ bottle: ardbeg, keepTastings: false })));
  await settle();

  app = await app.restart();
  await toBlind();
  await tap('Friday blind');
  expect(shows('Rated 91')).toBe(true);
  await confirm('Reveal');
  expect(app.journal().tastings).toMatchObject([{ bottleId: glenfarclas.id, blind: true }]);
  expect(app.journal().unfinishedNotes).toMatchObject([
    { bottleNameSnapshot: 'Ardbeg Ten', glass: null, form: { nose: 'tar' } },
  ]);
  expect(app.journal().bottles).toEqual([glenfarclas]);

  await tap('Lower the levels');
  await tap('Save levels');
  expect(app.journal().bottles).toMatchObject([{ levelPct: 80, status: 'open', openedAt: TODAY }]);
  expect(isOffered('Lower the levels')).toBe(false);
  await tap('Compare side by side');
  expect(shows('Glenfarclas 105')).toBe(true);
  expect(isOffered('Delete round')).toBe(false);
});

test('a round can be renamed, and deleted with an Undo', async () => {
  const app = await open(
    aRound({ guesses: { A: answers('Islay') }, notes: { B: { nose: 'tar' } } }),
  );
  await tap('Rename round');
  await type('Name', 'Sherry or not');
  await tap('Save');
  const before = app.journal();
  expect(before.flights[0].name).toBe('Sherry or not');
  await tap('Delete round');
  await tap('Delete');
  expect(shows('Taste without the label')).toBe(true);
  await tap('Undo');
  expect({ ...app.journal(), deletions: [] }).toEqual(before);
});

test('the segment shows progress, and leads to every past round', async () => {
  let journal = journalOf({ bottles, tastings: [aTasting(ardbeg, { rating: 90 })] });
  for (const month of [1, 2, 3]) {
    journal = withRound(journal, bottles, {
      id: `r${month}`,
      name: `Month ${month}`,
      date: `2026-0${month}-02`,
      stage: 'revealed',
      guesses: { A: answers(month > 1 ? 'Islay' : null, 'sherry') },
      notes: { A: { rating: '86' } },
    });
  }
  await launchWith(journal);
  await toBlind();
  expect(
    isOffered('Score over rounds. 2 Jan 2026: 0%, 2 Feb 2026: 10%, 2 Mar 2026: 10%', 'img'),
  ).toBe(true);
  expect(isOffered('Region, 2 of 6: 33%', 'img')).toBe(true);
  expect(shows('bourbon taken for sherry, 3 times')).toBe(true);
  expect(shows('86 blind, 90 open')).toBe(true);
  await tap('All 3 past rounds');
  await tap('Month 1');
  expect(isOffered('Score 0/20 (0%)', 'heading')).toBe(true);
});

describe('a saved plan', () => {
  const guest = aBottle({ name: 'Rab’s Ledaig', owned: false, abv: 46.3 });
  const [emptied, deleted] = ['Jura', 'Oban'].map((name) => aBottle({ name }));
  const evening = { date: '2026-01-25', people: 8, pourMl: 15 };
  const plan = aFlight([glenfarclas, emptied, guest, deleted, ardbeg], evening);
  const planIn = (app) => app.journal().flights.find(({ id }) => id === plan.id);

  async function pourBlind() {
    const app = await launchWith({
      bottles: [...bottles, guest, { ...emptied, status: 'empty', levelPct: 0 }],
      flights: [plan],
    });
    await tab('Flights');
    await tap('Burns Night');
    await tap('Pour it blind');
    return app;
  }

  test('is poured blind with its evening, and says which bottles are left out', async () => {
    const app = await pourBlind();
    expect(shows('Jura is left out: it is empty')).toBe(true);
    expect(shows('Oban is left out: it has been deleted')).toBe(true);
    await tap('Start round');
    const { flights } = (await app.restart()).journal();
    expect(flights.find(({ kind }) => kind === 'blind')).toMatchObject({
      ...evening,
      bottleIds: [ardbeg.id, glenfarclas.id, guest.id],
    });
  });

  test('is finished by its round, so the evening takes from each bottle once', async () => {
    const app = await pourBlind();
    await tap('Start round');
    expect(planIn(app).status).toBe('done');
    await tap('Hand over');
    await tap('Done pouring');
    await tap('Cancel');
    await confirm('Reveal');
    await tap('Lower the levels');
    await tap('Save levels');
    await tap('Back');
    expect(isOffered('Mark done')).toBe(false);
    expect(app.journal().pours.map(({ ml }) => ml)).toEqual([120, 120]);
  });

  test('is open again if its round is given up', async () => {
    const app = await pourBlind();
    await tap('Start round');
    await tap('Delete round');
    await tap('Delete');
    expect(planIn(app).status).toBe('draft');
    expect(isOffered('Pour it blind')).toBe(true);
  });

  test('is left alone by a surprise', async () => {
    const app = await pourBlind();
    await tap('Surprise me');
    await tap('Start round');
    expect(planIn(app)).toEqual(plan);
  });
});

describe('a bottle that runs short', () => {
  const low = { ...ardbeg, levelPct: 15 };
  const aLowRound = (options) =>
    withRound(journalOf({ bottles: [low, glenfarclas] }), [glenfarclas, low], {
      stage: 'pouring',
      people: 3,
      ...options,
    });

  test('is named with the amounts as soon as more people come', async () => {
    await open(aLowRound());
    expect(shows('may not pour')).toBe(false);
    await tap('The evening');
    await tap('Increase People');
    await tap('Done');
    expect(shows('Ardbeg Ten may not pour: 105 ml left, 120 needed')).toBe(true);
  });

  test('is named only on the key of a surprise', async () => {
    await open(aLowRound({ people: 4, surprise: true }));
    expect(shows('105 ml left')).toBe(false);
    await tap('Hand over');
    await hold('pressIn');
    expect(lines('key-line')[1]).toBe('B Ardbeg TenMay not pour: 105 ml left, 120 needed');
  });
});

test('namesakes are told apart on the key, in the choices, in the reveal and in the mix-ups', async () => {
  const [one, other] = ['Signatory', 'Cadenhead'].map((bottler) =>
    aBottle({ name: 'Caol Ila 12', bottler }),
  );
  await open(withRound(journalOf({ bottles: [one, other] }), [one, other], { stage: 'pouring' }));
  await tap('Hand over');
  await tap('Print the key');
  expect(printer.jobs[0].html).toMatch(/Caol Ila 12 \(Signatory\).*Caol Ila 12 \(Cadenhead\)/s);
  await tap('Done pouring');
  await guess(['Caol Ila 12 (Cadenhead)']);
  await tap('Cancel');
  await confirm('Reveal');
  const wrong = 'Bottle: Caol Ila 12 (Signatory). You said Caol Ila 12 (Cadenhead), 0 points';
  expect(isOffered(wrong, 'img')).toBe(true);
  await tap('Back');
  expect(shows('Caol Ila 12 (Signatory) taken for Caol Ila 12 (Cadenhead)')).toBe(true);
});

test('a rating that can’t be saved is pointed out before the reveal', async () => {
  await open(aRound({ notes: { B: { rating: '87.5' } } }));
  expect(shows('Needs correcting')).toBe(true);
  await tap('Reveal');
  expect(shows('Glass B’s note can’t be saved yet: Rating must be a whole number')).toBe(true);
});

test('one player’s reveal can go glass by glass, and is shared with its score', async () => {
  await open(aRound({ guesses: { A: answers('Speyside', 'sherry') } }));
  await tap('Reveal');
  await tap('Glass by glass');
  expect(isOffered('Cask: Oloroso. You said sherry, 2 points', 'img')).toBe(true);
  expect(shows('Ardbeg')).toBe(false);
  await tap('Reveal glass B');
  await tap('See the result');
  await tap('Share');
  await tab('Text');
  expect(shows('Friday blind: 4/20')).toBe(true);
  expect(shows('A. Glenfarclas 105: 4/10')).toBe(true);
});

test('a long reveal draws its lower cards when they are asked for', async () => {
  const six = realCellar().slice(0, 6);
  await open(withRound(journalOf({ bottles: six }), six, { stage: 'revealed' }));
  expect(lines('revealed-glass')).toHaveLength(6);
  expect(lines('pour-name')).not.toContain(six[2].name);
  await tap('More glasses');
  expect(lines('pour-name')).toEqual(six.map(({ name }) => name));
});

test('a bottle of unknown ABV is asked for it, and is never drawn for a surprise', async () => {
  const app = await launchWith({ bottles: [ardbeg, { ...glenfarclas, abv: null }] });
  await toBlind();
  await tap('New blind round');
  await tap('Surprise me');
  expect(shows('Too few bottles for a surprise')).toBe(true);
  await tap('Choose bottles');
  await tap('Ardbeg', 'checkbox');
  await tap('Glenfarclas', 'checkbox');
  await type('ABV', '60');
  await tap('Add to the flight');
  await tap('Use these');
  await tap('Start round');
  expect(app.journal().flights[0].round.lineup.map(({ abv }) => abv)).toEqual([46, 60]);
});

test('a mix-up leads to a round that sets its two sides next to each other', async () => {
  const app = await launchWith(
    aRound({ stage: 'revealed', guesses: { A: answers(null, 'bourbon') } }),
  );
  await toBlind();
  await tap('Practice sherry against bourbon');
  await tap('Start round');
  const round = app.journal().flights.find(({ status }) => status === 'draft');
  expect(round.bottleIds).toEqual([ardbeg.id, glenfarclas.id]);
});
