import { act, screen } from '@testing-library/react-native';
import { control, isOffered, launchWith, shows, tab, tap, type } from '../../../test/app';
import { aPastEvening, idsOf, peopleNamed, scoresOf } from '../../../test/club';
import { aBottle, aRecord, aTasting, bottleDeleted } from '../../../test/records';

const dram = (name, distillery, region, ageYears) =>
  aBottle({ name, distillery, region, ageYears, owned: false });
const lagavulin = dram('Lagavulin 16', 'Lagavulin', 'Islay', 16);
const ardbeg = dram('Ardbeg 10', 'Ardbeg', 'Islay', 10);
const laphroaig = dram('Laphroaig 10', 'Laphroaig', 'Islay', 10);
const glendronach = dram('Glendronach 15', 'Glendronach', 'Highlands', 15);

const inAShop = ({ bottles = [], wishes = [] } = {}) =>
  launchWith({
    bottles: [lagavulin, ardbeg, laphroaig, glendronach, ...bottles],
    wishes,
    tastings: [
      aTasting(lagavulin, { date: '2024-01-05', rating: 86, nose: 'an old thought' }),
      aTasting(lagavulin, { date: '2025-03-01', rating: 90, nose: 'iodine and tea' }),
      aTasting(ardbeg, { date: '2025-02-01', rating: 89, palate: 'lime, soot' }),
      aTasting(laphroaig, { rating: 87 }),
      aTasting(glendronach, { date: null, rating: 84 }),
    ],
  });

const ask = (name) => type('Search the cellar', name);

test('a name that is there gives its last rating and words, and leads to that note', async () => {
  await inAShop();
  await ask('lagavulin 16');
  expect(shows('Near matches') || shows('Not tried') || shows('an old thought')).toBe(false);
  expect(control('Tried · ')).toHaveTextContent(/1 Mar 2025Lagavulin 16iodine and tea90$/);
  await tap('Tried · ');
  expect(isOffered('Edit tasting')).toBe(true);
});

test.each([
  ['Ardbeg Ten', /Ardbeg 10lime, soot89$/, false],
  ['Laphroig', /Laphroaig 1087$/, true],
  ['Glendronach 15 Revival', /^TriedGlendronach 1584$/, true],
])('"%s" is marked as a near match', async (name, card, mayBeAnother) => {
  await inAShop();
  await ask(name);
  expect([shows('Near matches'), shows('Not tried')]).toEqual([true, false]);
  expect(control('Tried')).toHaveTextContent(card);
  expect(isOffered('Want it')).toBe(mayBeAnother);
});

test.each([
  ['Lagavulin 8', 'Lagavulin 16: 90. Islay: 88 over 4 notes.'],
  ['Lagavulim 8', 'Lagavulin 16: 90. Islay: 88 over 4 notes.'],
  ['Caol Ila 12', 'Islay: 88 over 4 notes.'],
])('"%s" was not tried, but its kin were', async (name, kin) => {
  await inAShop();
  await ask(name);
  expect([shows('Not tried'), shows('Near matches')]).toEqual([true, false]);
  expect(screen.getByText(kin)).toBeTruthy();
});

test('a bottle’s strength does not pass for the age that was asked about', async () => {
  await inAShop({ bottles: [aBottle({ name: 'Highland Park 12', ageYears: 12, abv: 40 })] });
  await ask('Highland Park 40');
  expect(shows('Not tried')).toBe(true);
});

test('Want it makes a wish, whose row keeps the line about its kin', async () => {
  const app = await inAShop();
  await ask('Lagavulin 8');
  await tap('Want it');
  expect(app.journal().wishes.map(({ name }) => name)).toEqual(['Lagavulin 8']);
  expect(isOffered('Want it')).toBe(false);
  await tab('More');
  await tap('Wishlist');
  expect(isOffered(/Not tried\. Lagavulin 16: 90\. Islay: 88 over 4 notes\./)).toBe(true);
});

test('Taste starts a note on a new dram', async () => {
  const app = await inAShop();
  await ask('Lagavulin 8');
  await tap('Taste: Lagavulin 8');
  await tab('Rating');
  await type('Rating', '88');
  await tap('Save');
  const added = app.journal().bottles.find(({ name }) => name === 'Lagavulin 8');
  expect(added).toMatchObject({ owned: false, ageYears: 8 });
});

test('twins answer as one whisky', async () => {
  await inAShop({
    bottles: [{ ...lagavulin, id: 'spare', owned: true }],
    wishes: [aRecord('wishes', { name: 'Lagavulin 16yo' })],
  });
  await ask('Lagavullin');
  expect(isOffered(/^In your cellar · Tried · On your wishlist · 1 Mar 2025/)).toBe(true);
});

test('a deleted bottle whose notes were kept has still been had', async () => {
  const app = await inAShop();
  act(() => void app.store.dispatch(bottleDeleted({ bottle: ardbeg, keepTastings: true })));
  await ask('Ardbeg 10');
  expect([isOffered('lime, soot'), shows('Not tried')]).toEqual([true, false]);
});

test('a dram that only guests scored is not tried, in the search or on its page', async () => {
  const brora = dram('Brora 30', 'Brora', 'Highlands', 30);
  const people = peopleNamed('Ben');
  const evening = aPastEvening([brora, lagavulin], people);
  await launchWith({
    bottles: [brora, lagavulin],
    people,
    flights: [evening],
    scores: scoresOf(evening, people, idsOf([brora, lagavulin]), [[80, 85]]),
    tastings: [aTasting(lagavulin)],
  });
  const said = () => ['Tried elsewhere', 'Not tasted yet', 'Not tried'].map(shows);
  await ask('Lagavulin');
  expect(said()).toEqual([true, false, false]);
  await ask('Brora');
  expect(said()).toEqual([false, true, true]);
  expect(isOffered('Taste: Brora 30')).toBe(true);
  await tap('Brora 30');
  expect(['Not tasted yet', 'Tried, not owned'].map(shows)).toEqual([true, false]);
});

test.each([
  ['a guest’s bottle that nobody has scored', {}, false],
  ['a starred dram whose note is gone', { favorite: true }, true],
  ['an unrated dram of an imported list', { id: 'i-a-b-c-1' }, true],
])('%s: is it tried?', async (_, fields, isTried) => {
  await launchWith({ bottles: [{ ...dram('Brora 30', 'Brora', 'Highlands', 30), ...fields }] });
  await ask('Brora');
  expect(['Tried elsewhere', 'Not tried'].map(shows)).toEqual([isTried, !isTried]);
  await tap('Brora 30');
  expect(shows('Tried, not owned')).toBe(isTried);
});

test.each([
  ['bourbon', false],
  ['mezcal', false],
  ['133', false],
  ['Campbeltown', false],
  ['sherry', false],
  ['garage', true],
])('"%s" is not said to be untried', async (text, mayBeName) => {
  await inAShop();
  await ask(text);
  expect([shows('Not tried'), shows('Nothing found')]).toEqual([false, true]);
  expect(isOffered('Want it')).toBe(mayBeName);
});

test('a note with no words is not repeated under its row', async () => {
  await inAShop();
  await ask('Laphroaig 10');
  expect([isOffered('Laphroaig 10'), shows('Last tasted')]).toEqual([true, false]);
});

test('kin that share a name are told apart', async () => {
  const bottles = ['Signatory', 'Cadenhead'].map((bottler) =>
    aBottle({ name: 'Caol Ila 12', bottler }),
  );
  await launchWith({
    bottles,
    tastings: bottles.map((bottle, at) => aTasting(bottle, { rating: 80 + 10 * at })),
  });
  await ask('Caol Ila 18');
  expect(['Caol Ila 12 (Signatory): 80.', 'Caol Ila 12 (Cadenhead): 90.'].map(shows)).toEqual([
    true,
    true,
  ]);
});
