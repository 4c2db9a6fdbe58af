import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  control,
  input,
  isOffered,
  launchWith,
  settle,
  shows,
  tab,
  tap,
  type,
} from '../../../../test/app';
import { aPastEvening, idsOf, peopleNamed, scoresOf } from '../../../../test/club';
import { display } from '../../../../test/native/expo-keep-awake';
import { aBottle, aFlight, after, aTasting, journalOf } from '../../../../test/records';
import { withRound } from '../../../../test/rounds';
import { guestGuessChanged } from '../../../redux/records/kinds/scores';
import { tastingMat } from '../../pdf/documents/mat';

const bottles = [aBottle({ name: 'Oban', abv: 43 }), aBottle({ name: 'Arran', abv: 50 })];
const [OBAN, ARRAN] = bottles;
const people = peopleNamed('Anna', 'Ben');
const tonight = aFlight(bottles, { theme: null, people: 3, guestIds: idsOf(people) });
const past = aPastEvening(bottles, people, { people: 5 });
const pastScores = scoresOf(past, people, idsOf(bottles), [
  [80, 91],
  [86, 88],
]);

beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), width: 390 } }));

async function open(name, records) {
  const app = await launchWith({ bottles, people, flights: [tonight], ...records });
  await tab('Flights');
  await tap(name);
  return app;
}

const ratingsIn = (app) => app.journal().scores.map(({ rating }) => rating);
const places = () => screen.getAllByTestId('place');

async function next(name) {
  fireEvent(input(name), 'submitEditing');
  await settle();
}

test('someone without guests sees neither scores nor people', async () => {
  await open('Burns Night', { people: [], flights: [aFlight(bottles)] });
  expect(isOffered('Enter scores') || isOffered('A mat for each')).toBe(false);
  await tap('Back');
  expect(isOffered('People')).toBe(false);
});

describe('an evening’s people', () => {
  const alone = { flights: [aFlight(bottles, { theme: null })] };

  test('names are typed in one go and remembered, and unnamed heads still count', async () => {
    const app = await open('Burns Night', alone);
    await tap('The evening');
    await type('Add guests', 'anna, Cara and Dev');
    expect(input('People')).toHaveDisplayValue('4');
    await type('People', '3');
    await tap('Done');
    expect(shows('People must be between 4 and 50.')).toBe(true);
    await type('People', '8');
    expect(shows('That takes 240 ml from each bottle.')).toBe(true);
    await tap('Done');
    await tap('Save changes');

    const journal = (await app.restart()).journal();
    const [anna, , cara, dev] = journal.people;
    expect(journal.people.map(({ name }) => name)).toEqual(['Anna', 'Ben', 'Cara', 'Dev']);
    expect(journal.flights).toMatchObject([{ people: 8, guestIds: idsOf([anna, cara, dev]) }]);
  });

  test('Cancel remembers nobody', async () => {
    const app = await open('Burns Night', alone);
    await tap('The evening');
    await type('Add guests', 'Cara');
    await tap('Cancel');
    expect(app.journal().people).toEqual(people);
  });

  test('"Same as last time" takes the names and the heads', async () => {
    const app = await open('Burns Night', { flights: [...alone.flights, past] });
    await tap('The evening');
    await tap('Same as last time');
    await tap('Done');
    await tap('Save changes');
    expect(app.journal().flights.find(({ status }) => status === 'draft')).toMatchObject({
      people: 5,
      guestIds: idsOf(people),
    });
  });

  test('a guest who has scored stays, and one who has not takes their head along', async () => {
    await open('Burns Night', { scores: scoresOf(tonight, people, [OBAN.id], [[80]]) });
    await tap('The evening');
    await tap('Anna', 'checkbox');
    expect(shows('Anna has scored or guessed, and so stays.')).toBe(true);
    await tap('Ben', 'checkbox');
    expect(input('People')).toHaveDisplayValue('2');
  });

  test('a guest’s bottle says who brought it', async () => {
    const app = await open('Burns Night');
    await tap('Add a pour');
    await tap('Add a guest');
    await type('Name', 'Brora 54%');
    await type('Brought by', 'Anna');
    await tap('Add to the flight');
    await tap('Save changes');
    expect(shows('54% ABV · brought by Anna')).toBe(true);
    expect(app.journal().bottles[1]).toMatchObject({ name: 'Brora 54%', cameFrom: null });
  });

  test('the mat has a sheet for each person, whose name stays text', () => {
    const { html } = tastingMat(tonight, bottles, { guests: ['<b>Anna', null] });
    expect(html.match(/class="sheet"/g)).toHaveLength(2);
    expect(html.match(/class="guest[^>]*>\s*([^<]*?)\s*</)[1]).toBe('&lt;b&gt;Anna');
  });
});

describe('scores', () => {
  test('are stored as they are typed, and Next goes on to the next pour', async () => {
    const app = await open('Burns Night');
    await tap('Enter scores');
    expect(display.staysOn()).toBe(true);
    await type('Anna: Oban', '86,5');
    await next('Ben: Oban');
    await type('Ben: Arran', '90');
    expect(input('Anna: Arran')).toHaveDisplayValue('');

    const again = await app.restart();
    expect(ratingsIn(again)).toEqual([86.5, 90]);
    await tab('Flights');
    await tap('Burns Night');
    expect(control('Enter scores')).toHaveTextContent(/2 of 4 given/);
  });

  test('by person, one guest’s sheet is entered in a row, and a score can be cleared', async () => {
    const app = await open('Burns Night');
    await tap('Enter scores');
    await tab('By person');
    await type('Anna: Oban', '80');
    await type('Anna: Arran', '81');
    await type('Anna: Oban', '');
    await next('Anna: Arran');
    expect(input('Ben: Oban')).toBeOnTheScreen();
    expect(ratingsIn(app)).toEqual([null, 81]);
  });

  test('"875" leaves the earlier score and not 87, and leaving asks', async () => {
    const app = await open('Burns Night', { scores: scoresOf(tonight, people, [OBAN.id], [[70]]) });
    await tap('Enter scores');
    await tap('Pour 1', 'radio');
    for (const text of ['8', '87', '875']) await type('Anna: Oban', text);
    expect(shows('A score must be between 0 and 100.')).toBe(true);
    expect(ratingsIn(app)).toEqual([70]);
    await tap('Done');
    expect(shows('Anna gave Oban “875”')).toBe(true);
  });

  test('an unsaved order is saved first, and guests can be named on the way', async () => {
    const app = await open('Burns Night', { flights: [{ ...tonight, guestIds: [] }] });
    await tap('Pour later: Oban');
    await tap('Enter scores');
    await tap('Name the guests');
    await type('Add guests', 'Cara');
    await tap('Done');
    expect(shows('1. Arran')).toBe(true);
    await type('Cara: Arran', '77');
    expect(app.journal().scores).toMatchObject([{ pour: ARRAN.id, rating: 77 }]);
  });

  test('the result has the owner’s rating beside the mean, and keeps a pour that was removed', async () => {
    const third = aBottle({ name: 'Stagg', abv: 64 });
    const flight = aFlight([...bottles, third], { theme: null, guestIds: idsOf(people) });
    await open('Burns Night', {
      bottles: [...bottles, third],
      flights: [flight],
      scores: scoresOf(flight, people, idsOf(bottles), [
        [80, 91],
        [86, 88],
      ]),
      tastings: [aTasting(OBAN, { flightId: flight.id, rating: 95 })],
    });
    await tap('Remove: Arran');
    await tap('The result');
    expect(places()[0]).toHaveTextContent('1stArran2 scores89.5');
    expect(places()[1]).toHaveTextContent('2ndOban2 scores · you 9583');
    expect(shows('Oban, from 80 to 86')).toBe(true);
    expect(shows('Not scored: Stagg')).toBe(true);
  });
});

test('a long evening from a sheet opens on its result, and is no plan', async () => {
  const drams = Array.from({ length: 23 }, (_, at) =>
    aBottle({ name: `Dram ${at}`, owned: false, abv: null }),
  );
  const evening = aPastEvening(drams, people);
  const scores = scoresOf(evening, people, idsOf(drams), [drams.map((_, at) => 90 - at)]);
  await open('Club night', { bottles: drams, flights: [evening], scores });
  await tap('Show all 23: places');
  expect(places()[10]).toHaveTextContent('11thDram 101 score80');
  expect(places()[22]).toHaveTextContent('23rdDram 221 score68');
  expect(['Reopen', 'Compare', 'Tasting mat'].filter((name) => isOffered(name))).toEqual([]);
  expect(shows('null')).toBe(false);
  await tap('Enter scores');
  await tap('Pour: 1. Dram 0');
  await tap('23. Dram 22');
  expect(input('Anna: Dram 22')).toHaveDisplayValue('68');
});

describe('a person', () => {
  const openAnna = async () => {
    const app = await open('People', { flights: [tonight, past], scores: pastScores });
    await tap('Anna');
    return app;
  };

  test('has their evenings and favorites', async () => {
    await openAnna();
    expect(shows('2 evenings · 2 scores, 85.5 on average')).toBe(true);
    expect(control('Arran')).toHaveTextContent('Arran91');
    await tap('Club night');
    expect(shows('Guests’ ranking')).toBe(true);
  });

  test('has a blind record once they have played a round', async () => {
    const seat = { flightId: 'round', personId: people[0].id, pour: 'A' };
    const round = withRound(journalOf({ bottles, people }), bottles, { stage: 'revealed' });
    await open('People', after(round, guestGuessChanged(seat, { guessBottleId: OBAN.id })));
    await tap('Anna');
    expect(control('Friday blind')).toHaveTextContent('Friday blind14 Mar 2026 · 2 of 12 points');
    expect(control('Bottle: 1 of 2', 'img')).toBeOnTheScreen();
  });

  test('can be renamed, but not to another’s name', async () => {
    const app = await openAnna();
    await tap('Rename');
    await type('Name', 'ben');
    await tap('Save');
    expect(shows('There is a Ben already.')).toBe(true);
    await type('Name', ' Anne ');
    await tap('Save');
    expect(app.journal().people.map(({ name }) => name)).toEqual(['Anne', 'Ben']);
  });

  test('can be joined with a duplicate', async () => {
    const app = await openAnna();
    await tap('Join with');
    await tap('Ben');
    await tap('Join');
    expect(app.journal().people).toMatchObject([{ name: 'Ben' }]);
    expect(control('Ben')).toHaveTextContent('Ben2 evenings');
    expect(app.journal().scores).toHaveLength(2);
  });

  test('is deleted with their scores, until that is undone', async () => {
    const app = await openAnna();
    await tap('Delete person');
    await tap('Delete');
    expect(ratingsIn(app)).toEqual([86, 88]);
    await tap('Undo');
    expect(ratingsIn(app)).toEqual([80, 91, 86, 88]);
  });
});
