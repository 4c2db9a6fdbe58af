import { act } from '@testing-library/react-native';
import {
  input,
  isOffered,
  launchWith,
  settle,
  shows,
  tab,
  tap,
  TODAY,
  type,
} from '../../../test/app';
import { aBottle, bottleDeleted, journalOf } from '../../../test/records';
import { withRound } from '../../../test/rounds';
import { revealAction } from '../../redux/features/blind/reveal';
import { flightEdited } from '../../redux/records/kinds/flights';

const bottles = ['Oban 14', 'Ardbeg Ten'].map((name) => aBottle({ name }));

async function openGlassA() {
  const setUp = { name: 'Friday', date: TODAY, way: 'solo', stage: 'pouring' };
  const app = await launchWith(withRound(journalOf({ bottles }), bottles, setUp));
  await tab('Flights');
  await tab('Blind');
  await tap('Friday');
  await tap('Start guessing');
  await tap('Notes');
  return app;
}

async function noteBoth() {
  const app = await openGlassA();
  await tab('Rating');
  await tap('85 points');
  await tab('Nose');
  await tab('Glass B');
  await type('Nose', 'tar');
  await tap('Save');
  return app;
}

async function reveal({ journal, store }) {
  const round = { ...journal().flights[0].round, stage: 'locked', key: [0, 1] };
  act(() => {
    store.dispatch(flightEdited('round', { round }));
    store.dispatch(revealAction(store.getState(), 'round'));
  });
  await settle(2000);
}

test('Save keeps each glass without a bottle, and no card or offer shows it', async () => {
  const first = await noteBoth();
  expect(shows('Kept for the reveal')).toBe(true);
  const app = await first.restart();
  expect(app.journal()).toMatchObject({
    tastings: [],
    unfinishedNotes: [
      { glass: 'B', bottleId: null, bottleNameSnapshot: '', form: { nose: 'tar' } },
      { glass: 'A', bottleId: null, bottleNameSnapshot: '', form: { rating: '85' } },
    ],
  });
  expect(isOffered('Continue')).toBe(false);
  await tab('Tastings');
  expect(isOffered('Unfinished')).toBe(false);
});

test('Discard takes back only what was changed since the note was kept', async () => {
  await noteBoth();
  await tap('Notes');
  await tab('Rating');
  await tap('70 points');
  await tap('Cancel');
  await tap('Discard');
  await tap('Notes');
  await tab('Rating');
  expect(input('Rating').props.value).toBe('85');
});

test('Save with nothing entered keeps nothing, and does not say that it did', async () => {
  const app = await openGlassA();
  await tap('Save');
  expect(isOffered('Notes')).toBe(true);
  expect([shows('Kept for the reveal'), app.journal().unfinishedNotes]).toEqual([false, []]);
});

test('given its bottle, a rated note is a blind tasting and any other an unfinished note', async () => {
  const app = await noteBoth();
  const [b, a] = bottles.map(({ id }) => id);
  act(() => void app.store.dispatch(bottleDeleted({ bottle: { id: b }, keepTastings: false })));
  await reveal(app);
  expect(app.journal()).toMatchObject({
    tastings: [{ bottleId: a, flightId: 'round', rating: 85, blind: true }],
    unfinishedNotes: [{ glass: null, bottleId: b, form: { nose: 'tar' } }],
  });
});

describe('a rating of 87.5', () => {
  async function rate() {
    const app = await openGlassA();
    await tab('Rating');
    await type('Rating', '87.5');
    return app;
  }

  test('holds the form on its glass', async () => {
    await rate();
    await tab('Nose');
    await tab('Glass B');
    expect(input('Rating').props.value).toBe('87.5');
    expect(shows('must be a whole number')).toBe(true);
  });

  test('is not said to be ready, and is blind when it is corrected after the reveal', async () => {
    const first = await rate();
    await tap('Cancel');
    await tap('Keep for later');
    expect([shows('Kept for the reveal'), shows('correct it before')]).toEqual([false, true]);
    await reveal(first);
    const app = await first.restart();
    await tap('Continue');
    await type('Rating', '88');
    await tap('Save');
    expect(app.journal().tastings).toMatchObject([{ rating: 88, blind: true }]);
  });
});

test('a note that is first rated after the reveal is not blind', async () => {
  const first = await noteBoth();
  await reveal(first);
  const app = await first.restart();
  await tap('Continue');
  await tab('Rating');
  await tap('70 points');
  await tap('Save');
  expect(app.journal().tastings.find(({ rating }) => rating === 70).blind).toBe(false);
});
