import { screen } from '@testing-library/react-native';
import { control, isOffered, launchWith, pressBack, shows, tab, tap } from '../../../../test/app';
import { display } from '../../../../test/native/expo-keep-awake';
import { printer } from '../../../../test/native/expo-print';
import { aBottle, aFlight, aRecord, journalOf } from '../../../../test/records';
import { answers, withRound } from '../../../../test/rounds';

const ardbeg = aBottle({ name: 'Ardbeg Ten', region: 'Islay', caskType: 'Bourbon', ageYears: 10 });
const glenfarclas = aBottle({ name: 'Glenfarclas 105', region: 'Speyside', caskType: 'Oloroso' });
const bottles = [ardbeg, glenfarclas];
const people = ['Anna', 'Ben'].map((name) => aRecord('people', { id: name, name }));
const evening = { people: 3, guestIds: ['Anna', 'Ben'] };

async function toRound(name = 'Friday blind') {
  await tab('Flights');
  await tab('Blind');
  await tap(name);
}
async function open(options) {
  const app = await launchWith(
    withRound(journalOf({ bottles, people }), [glenfarclas, ardbeg], { ...evening, ...options }),
  );
  await toRound();
  return app;
}
const isChosen = (name) => control(name, 'radio').props.accessibilityState.checked;
const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
const standings = () =>
  screen.queryAllByTestId('standing').map((row) => textOf(row).replace(/\d/, '$& '));

test('the phone goes round once for each glass, and nobody sees another’s guesses', async () => {
  const app = await open();
  expect(display.staysOn()).toBe(true);
  await tap('Continue');
  for (const [turn, region] of [
    ['The host’s turn', 'Japan'],
    ['Anna’s turn', 'Speyside'],
    ['Ben’s turn', 'Islay'],
  ]) {
    expect(shows(turn)).toBe(true);
    await tap('Start');
    expect(['Japan', 'Speyside', 'Islay'].some(isChosen)).toBe(false);
    expect(isOffered('Notes')).toBe(region === 'Japan');
    await tap(region, 'radio');
    await tap('Done');
  }
  expect(textOf(control('Anna'))).toBe('Anna 1 of 2 glasses');
  expect(['Japan', 'Speyside', 'Islay'].some(shows)).toBe(false);
  expect(app.journal().guesses).toMatchObject([{ label: 'A', guessRegion: 'Japan' }]);

  await app.restart();
  await toRound();
  await tap('Anna');
  await tap('Start');
  expect(shows('Glass B · Anna')).toBe(true);
  await tap('Islay', 'radio');
  await pressBack();
  await tap('Reveal');
  expect(shows('Ben and you left out at least one glass.')).toBe(true);
  await tap('Reveal');
  expect(isOffered('Anna wins', 'heading')).toBe(true);
  expect(standings()).toEqual(['1 Anna 4/20', '=2 You 0/20', '=2 Ben 0/20']);
  expect(isOffered('Region: Speyside. Anna got it', 'img')).toBe(true);
  expect(display.staysOn()).toBe(false);

  await tap('Ben');
  expect(isOffered('Region: Speyside. Ben said Islay, 0 points', 'img')).toBe(true);
});

test('a host who pours sees the key, does not play, and gets no score', async () => {
  const plan = aFlight(bottles, evening);
  const app = await launchWith({ bottles, people, flights: [plan] });
  await tab('Flights');
  await tap('Burns Night');
  await tap('Pour it blind');
  await tap('I pour', 'radio');
  await tap('Start round');
  await tap('A mat for each person');
  expect(printer.jobs[0].html).toMatch(/Anna.*Anna.*Ben.*Ben/s);
  expect(printer.jobs[0].html).not.toMatch(/Ardbeg|Glenfarclas/);
  await tap('Open the key');
  await tap('Done pouring');
  expect(isOffered('Host')).toBe(false);
  await tap('Ben');
  await tap('Start');
  await tap('Islay', 'radio');
  await tap('Done');
  await tap('Reveal');
  await tap('Reveal');
  expect(standings()).toEqual([expect.stringMatching(/^1 Ben/)]);

  await app.restart();
  await tab('Flights');
  await tab('Blind');
  expect(shows('Your progress') || shows('0%')).toBe(false);
});

test('nobody is offered to pour for guests who are not named', async () => {
  await launchWith({ bottles, people });
  await toRound('New blind round');
  expect(isOffered('I pour', 'radio')).toBe(false);
});

test('a reveal goes glass by glass, through a restart, and ends in the leaderboard', async () => {
  const app = await open({
    guesses: { B: answers('Islay', 'bourbon') },
    guestGuesses: { Anna: { A: answers('Speyside') } },
  });
  await tap('Reveal');
  await tap('Glass by glass');
  await app.restart();
  await toRound();
  expect(isOffered('Glenfarclas 105', 'heading')).toBe(true);
  expect(shows('Ardbeg')).toBe(false);
  expect(standings()).toEqual(['1 Anna +2 2/10', '2 You 0/10']);

  await tap('Reveal glass B');
  expect(isOffered('Cask: Bourbon. You got it', 'img')).toBe(true);
  await tap('See the result');
  expect(isOffered('You win', 'heading')).toBe(true);

  await tap('Share');
  await tab('Text');
  expect(shows('2. Guest: 2/20')).toBe(true);
  await tap('Names', 'checkbox');
  expect(shows('2. Anna: 2/20')).toBe(true);
});
