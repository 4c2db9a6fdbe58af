import {
  control,
  input,
  isOffered,
  launchWith,
  shows,
  tab,
  tap,
  TODAY,
  type,
} from '../../../test/app';
import { aBottle, aFlight, aRecord, aTasting } from '../../../test/records';
import { linkTo } from '../../redux/records/kinds/bottleLink';
import { blankTastingForm } from '../../redux/records/kinds/unfinishedNotes';

const bottles = ['Oban 14', 'Talisker 10', 'Ardbeg Ten'].map((name) => aBottle({ name }));

/** Opens the first glass of a flight, on the Color step. */
async function openFlight(fields, tastingsOf = () => []) {
  const flight = aFlight(bottles, fields);
  const begun = aRecord('unfinishedNotes', {
    ...linkTo(bottles[0]),
    flightId: flight.id,
    form: blankTastingForm(),
  });
  const app = await launchWith({
    bottles,
    flights: [flight],
    tastings: tastingsOf(flight),
    unfinishedNotes: [begun],
  });
  await tap('Continue');
  return { app, flight };
}

const byName = (records, valueOf) =>
  Object.fromEntries(records.map((record) => [record.bottleNameSnapshot, valueOf(record)]));

test('one nose after another, then the ratings, with nothing lost and no level prompt', async () => {
  const { app, flight } = await openFlight();
  await tab('Nose');
  for (const [at, nose] of ['fig', 'pepper', 'tar'].entries()) {
    await tab(`Glass ${at + 1}`);
    expect(input('Nose').props.value).toBe('');
    await type('Nose', nose);
  }
  await tab('Glass 1: Oban 14');
  expect(input('Nose').props.value).toBe('fig');

  await tab('Rating');
  await tap('80 points');
  await tab('Glass 3');
  await tap('90 points');
  await tab('Glass 2');
  expect(isOffered('Glass 3, 90 points: Ardbeg Ten', 'tab')).toBe(true);
  expect(control('Glass 2', 'tab')).toBeSelected();
  await tap('Save');

  expect(shows('2 tastings saved. Still to finish: glass 2.')).toBe(true);
  expect(shows('Lower the level?')).toBe(false);
  const { tastings, unfinishedNotes } = (await app.restart()).journal();
  expect(byName(tastings, ({ nose, rating, flightId }) => [nose, rating, flightId])).toEqual({
    'Oban 14': ['fig', 80, flight.id],
    'Ardbeg Ten': ['tar', 90, flight.id],
  });
  expect(byName(unfinishedNotes, ({ form }) => form.nose)).toEqual({ 'Talisker 10': 'pepper' });
});

test('a glass that has a tasting is edited, and not tasted twice', async () => {
  const { app } = await openFlight({}, ({ id }) => [aTasting(bottles[1], { flightId: id })]);
  await tab('Rating');
  await tab('Glass 2, 85 points: Talisker 10');
  await tap('One point more');
  await tab('Glass 1');
  await tap('70 points');
  await tap('Save');
  expect(
    app
      .journal()
      .tastings.map(({ rating }) => rating)
      .sort(),
  ).toEqual([70, 86]);
});

test('a rated glass with a refused field stays unfinished, and Save says so', async () => {
  const { app } = await openFlight();
  await tab('Glass');
  await type('Water', 'a splash');
  await tab('Rating');
  await tap('80 points');
  await tab('Glass 2');
  await tap('90 points');
  await tap('Save');
  expect(shows('Tasting saved. Still to finish: glasses 1 and 3.')).toBe(true);
  expect(app.journal().unfinishedNotes).toMatchObject([{ form: { water: 'a splash' } }]);
});

test('Discard takes only the open glass', async () => {
  const { app } = await openFlight();
  await tap('Amber', 'radio');
  await tab('Glass 2');
  await tap('Gold', 'radio');
  await tap('Cancel');
  await tap('Discard');
  expect(byName(app.journal().unfinishedNotes, ({ form }) => form.color)).toEqual({
    'Oban 14': 'Amber',
  });
});

test.each([
  ['2026-01-25', '2026-01-25'],
  ['2026-12-31', TODAY],
])('in a flight of %s, a tasting is dated %s', async (date, day) => {
  const { app } = await openFlight({ date });
  await tab('Rating');
  await tab('Glass 2');
  await tap('90 points');
  await tap('Save');
  expect(app.journal().tastings).toMatchObject([{ bottleId: bottles[1].id, date: day }]);
});

test('Start tasting on a pour takes up its unfinished note', async () => {
  const { app } = await openFlight();
  await tab('Glass 2');
  await tab('Nose');
  await type('Nose', 'pepper');
  await tap('Cancel');
  await tap('Keep for later');
  await tab('Flights');
  await tap('Burns Night');
  await tap('Start tasting: Talisker 10');
  expect(input('Nose').props.value).toBe('pepper');
  expect(app.journal().unfinishedNotes).toHaveLength(1);
});

test('an old note that is taken into a flight gets the flight’s day', async () => {
  const form = { ...blankTastingForm(), date: '2025-05-05', rating: '82' };
  const app = await launchWith({
    bottles,
    flights: [aFlight(bottles, { date: '2026-03-13' })],
    unfinishedNotes: [aRecord('unfinishedNotes', { ...linkTo(bottles[1]), form })],
  });
  await tap('Later');
  await tab('Flights');
  await tap('Burns Night');
  await tap('Start tasting: Talisker 10');
  await tap('Continue');
  await tap('Save');
  expect(app.journal().tastings).toMatchObject([{ rating: 82, date: '2026-03-13' }]);
});
