import { fireEvent, screen } from '@testing-library/react-native';
import {
  control,
  input,
  isOffered,
  launchWith,
  pickDate,
  settle,
  shows,
  tab,
  tap,
  TODAY,
  type,
} from '../../../test/app';
import { aBottle, aTasting } from '../../../test/records';

const oban = aBottle({ name: 'Oban 14', levelPct: 50 });

async function startTasting() {
  const app = await launchWith({ bottles: [oban] });
  await tap('Oban 14');
  await tap('Start tasting');
  return app;
}

async function editTasting(fields, settings) {
  const tasting = aTasting(oban, fields);
  const app = await launchWith({ bottles: [oban], tastings: [tasting], settings });
  await tab('Tastings');
  await tap('Oban 14');
  await tap('Edit tasting');
  return { app, tasting };
}

test('acceptance 4: a rating-only note in six taps, and the level goes from 50 to 45', async () => {
  const app = await startTasting();
  await tab('Rating');
  await tap('85 points');
  await tap('Save');
  expect(input('Level').props.value).toBe('45');
  await tap('Save level');

  expect(shows('Open · 45%')).toBe(true);
  await tab('Tastings');
  expect(isOffered('Oban 14')).toBe(true);
  expect(app.journal()).toMatchObject({
    unfinishedNotes: [],
    tastings: [{ rating: 85, date: TODAY, glassware: null }],
  });
});

test('every step is stored and shown', async () => {
  const app = await startTasting();
  await tap('Amber', 'radio');
  await tap('Next');
  await type('Nose', 'Wet wool');
  await tap('honey', 'checkbox');
  await tap('Next');
  await tap('waxy', 'checkbox');
  await tap('Next');
  await tap('lingering', 'checkbox');
  await tap('Next');
  fireEvent(screen.getByLabelText('Briny'), 'valueChange', 4);
  await settle();
  expect(screen.getByLabelText('Flavor wheel: briny 4 of 5')).toBeOnTheScreen();
  await tap('Next');
  await tap('Copita', 'radio');
  await type('Water', '3');
  await tap('Next');
  await type('Rating', '87');
  await tap('One point more');
  await pickDate('Tasted on', new Date(2026, 0, 25));
  await tap('Save');
  await type('Level', '30');
  await tap('Save level');

  expect(app.journal().bottles[0].levelPct).toBe(30);
  expect(app.journal().tastings).toMatchObject([
    {
      bottleId: oban.id,
      bottleNameSnapshot: 'Oban 14',
      color: 'Amber',
      nose: 'Wet wool, honey',
      palate: 'waxy',
      finish: 'lingering',
      wheel: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 4],
      glassware: 'copita',
      waterMl: 0.15,
      rating: 88,
      date: '2026-01-25',
    },
  ]);
  await tap('25 Jan 2026');
  expect(['Amber', 'Wet wool, honey', 'Copita', '3 drops'].filter((text) => !shows(text))).toEqual(
    [],
  );
  expect(screen.getByLabelText('Flavor wheel: briny 4 of 5')).toBeOnTheScreen();
});

test('Save goes to the step that is in the way, and the rating has no preset', async () => {
  const app = await startTasting();
  await tab('Rating');
  await tap('Save');
  expect(input('Rating').props.value).toBe('');
  expect(shows('Give it a rating')).toBe(true);
  await type('Rating', '0');
  await tab('Glass');
  await type('Water', 'a splash');
  await tab('Color');
  await tap('Save');
  expect(shows('Water must be a number')).toBe(true);
  expect(app.journal().tastings).toEqual([]);
});

test('Save tapped twice makes one tasting, which stays when the level offer is declined', async () => {
  const app = await launchWith({ bottles: [oban] });
  await tab('Tastings');
  await tap('Start tasting');
  await tap('Oban 14');
  await tab('Rating');
  await type('Rating', '80');
  const save = control('Save');
  fireEvent.press(save);
  fireEvent.press(save);
  await settle();
  await tap('Leave it');
  expect(shows('1 note')).toBe(true);
  expect((await app.restart()).journal()).toMatchObject({
    bottles: [{ levelPct: 50 }],
    tastings: [{ rating: 80 }],
    unfinishedNotes: [],
  });
});

test('an edit changes only what was touched, and does not offer the level', async () => {
  const { app, tasting } = await editTasting({ waterMl: 5, nose: 'fig' }, { volumeUnit: 'oz' });
  await tab('Glass');
  expect(input('Water added (oz)').props.value).toBe('0.17');
  await tab('Rating');
  await type('Rating', '90');
  await tap('Save');
  expect(shows('Lower the level?')).toBe(false);
  expect(app.journal().tastings).toEqual([
    { ...tasting, rating: 90, updatedAt: expect.stringMatching(/^2026/) },
  ]);
});

test('a tasting is deleted after a question', async () => {
  const { app } = await editTasting();
  await tap('Cancel');
  await tap('Delete tasting');
  await tap('Delete');
  expect(shows('No tastings yet')).toBe(true);
  expect((await app.restart()).journal().tastings).toEqual([]);
});

test('the list is by date, newest first', async () => {
  const days = ['2024-12-31', '2026-01-02', '2025-06-14'];
  await launchWith({ bottles: [oban], tastings: days.map((date) => aTasting(oban, { date })) });
  await tab('Tastings');
  expect(screen.getAllByText(/ 202\d$/).map((text) => text.props.children)).toEqual([
    '2 Jan 2026',
    '14 Jun 2025',
    '31 Dec 2024',
  ]);
});

describe('an interrupted tasting', () => {
  async function interrupt() {
    const app = await startTasting();
    await tab('Palate');
    await type('Palate', 'Salt and oranges');
    return app.restart();
  }

  test('is offered back at the next launch, on its step', async () => {
    const app = await interrupt();
    await tap('Continue');
    expect(input('Palate').props.value).toBe('Salt and oranges');
    await tab('Rating');
    await type('Rating', '86');
    await tap('Save');
    await tap('Leave it');
    expect((await app.restart()).journal()).toMatchObject({
      unfinishedNotes: [],
      tastings: [{ palate: 'Salt and oranges' }],
    });
  });

  test('can be put off, and outlives its bottle', async () => {
    const app = await interrupt();
    await tap('Later');
    await tap('Oban 14');
    await tap('Delete bottle');
    await tap('Delete');
    await tab('Tastings');
    await tap('Unfinished');
    await tab('Rating');
    await type('Rating', '86');
    await tap('Save');
    expect(app.journal().tastings).toMatchObject([
      { bottleId: null, bottleNameSnapshot: 'Oban 14', palate: 'Salt and oranges' },
    ]);
  });

  test('can be discarded', async () => {
    const app = await interrupt();
    await tap('Discard');
    expect(app.journal().unfinishedNotes).toHaveLength(1);
    await tap('Discard');
    expect((await app.restart()).journal().unfinishedNotes).toEqual([]);
  });

  test('is not offered once Cancel has been confirmed', async () => {
    const app = await interrupt();
    await tap('Continue');
    await tap('Cancel');
    expect(app.journal().unfinishedNotes).toHaveLength(1);
    await tap('Discard');
    await app.restart();
    expect(shows('Finish your tasting?')).toBe(false);
  });
});
