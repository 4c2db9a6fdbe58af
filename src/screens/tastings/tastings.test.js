import { fireEvent, screen } from '@testing-library/react-native';
import {
  control,
  input,
  isOffered,
  launch,
  launchWith,
  pickDate,
  settle,
  shows,
  tab,
  tap,
  TODAY,
  type,
} from '../../../test/app';
import { memoryDatabase } from '../../../test/database';
import { aBottle, aTasting, entriesOf } from '../../../test/records';
import { listPhotos } from '../../redux/device/photos/photoStore';

const textOf = (element) => element.children.join('');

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
    {
      ...tasting,
      rating: 90,
      updatedAt: expect.stringMatching(/^2026/),
      stamps: { rating: expect.any(String) },
    },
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

test('the list is by date, newest first, under month headings', async () => {
  const days = ['2024-12-31', '2026-01-02', '2025-06-14'];
  await launchWith({ bottles: [oban], tastings: days.map((date) => aTasting(oban, { date })) });
  await tab('Tastings');
  expect(screen.getAllByText(/ 202\d$/).map(textOf)).toEqual([
    'January 2026',
    '2 Jan 2026',
    'June 2025',
    '14 Jun 2025',
    'December 2024',
    '31 Dec 2024',
  ]);
});

test('Save without a rating asks for it on the spot, and then saves', async () => {
  const app = await startTasting();
  await tap('Amber', 'radio');
  await tap('Save');
  await tap('Save');
  expect(shows('Give it a rating from 0 to 100.')).toBe(true);
  expect(app.journal().tastings).toEqual([]);
  await tap('80 points');
  await tap('One point less');
  await tap('Save');
  expect(shows('Lower the level?')).toBe(true);
  expect(app.journal().tastings).toMatchObject([{ color: 'Amber', rating: 79 }]);
});

test('a refused date is brought up from another step', async () => {
  const app = await startTasting();
  await tab('Rating');
  await tap('80 points');
  await pickDate('Tasted on', new Date(2026, 5, 1));
  await tab('Color');
  await tap('Save');
  expect(shows('That date is in the future.')).toBe(true);
  expect(app.journal().tastings).toEqual([]);
});

test('water comes back in the measure that it was typed in', async () => {
  const { app } = await editTasting();
  await tab('Glass');
  await tap('ml', 'radio');
  await type('Water', '2');
  await tap('Save');
  expect(shows('2 ml')).toBe(true);
  await tap('Edit tasting');
  await tab('Glass');
  expect(input('Water added (ml)').props.value).toBe('2');
  await tap('ml', 'radio');
  await tap('Save');
  expect(app.journal().tastings).toMatchObject([{ waterMl: 2, waterMeasure: 'ml' }]);
});

test('a skipped Glass step says nothing, and a typed 0 says that none was added', async () => {
  await editTasting();
  await tap('Cancel');
  expect(shows('Water')).toBe(false);
  await tap('Edit tasting');
  await tab('Glass');
  await type('Water', '0');
  await tap('Save');
  expect(shows('None added')).toBe(true);
});

test('a swatch keeps the words that were typed', async () => {
  await startTasting();
  await type('Color', 'slow legs');
  await tap('Amber', 'radio');
  await tap('Copper', 'radio');
  expect(input('Color').props.value).toBe('Copper, slow legs');
  expect(control('Copper', 'radio')).toBeChecked();
  await tap('Copper', 'radio');
  expect(input('Color').props.value).toBe('slow legs');
});

test.each(['amber, copper, a red rim', 'Amber, a red rim'])(
  'swatches leave %j as typed',
  async (typed) => {
    await startTasting();
    await type('Color', typed);
    await tap('Tawny', 'radio');
    await tap('Gold', 'radio');
    expect(input('Color').props.value).toBe(`Gold, ${typed}`);
    expect(control('Gold', 'radio')).toBeChecked();
    await tap('Gold', 'radio');
    expect(input('Color').props.value).toBe(typed);
  },
);

test('a swatch replaces the one of a saved note', async () => {
  await editTasting({ color: 'Copper, slow legs' });
  await tap('Gold', 'radio');
  expect(input('Color').props.value).toBe('Gold, slow legs');
});

test('the row of steps marks those that hold something', async () => {
  await editTasting({ nose: 'fig', glassware: 'tulip' });
  const filled = () =>
    screen.getAllByHintText('Filled in').map(({ props }) => props.accessibilityLabel);
  expect(filled()).toEqual(['Nose', 'Glass', 'Rating']);
  await tap('Gold', 'radio');
  await tab('Nose');
  await type('Nose', ' ');
  expect(filled()).toEqual(['Color', 'Glass', 'Rating']);
});

test('the last rating of that whisky shows only once a new one is given', async () => {
  const twin = aBottle({ name: 'Oban 14yo', levelPct: 0 });
  const tastings = [
    aTasting(oban, { date: '2024-02-03', rating: 79 }),
    aTasting(twin, { date: '2025-06-14', rating: 88 }),
  ];
  await launchWith({ bottles: [oban, twin], tastings });
  await tab('Tastings');
  await tap('Start tasting');
  await tap('Oban 14');
  await tab('Rating');
  expect(shows('Last time')).toBe(false);
  await type('Rating', '62');
  expect(['Weak', 'Last time: 88, 14 Jun 2025'].every(shows)).toBe(true);
  await pickDate('Tasted on', new Date(2025, 0, 1));
  expect(shows('Last time: 79, 3 Feb 2024')).toBe(true);
});

test('a note with no day comes last, and an edit gives it none', async () => {
  const tastings = [aTasting(oban, { date: null }), aTasting(oban, { date: '2001-01-01' })];
  const first = await launchWith({ bottles: [oban], tastings });
  await tab('Tastings');
  expect(screen.getAllByRole('heading').slice(-2).map(textOf)).toEqual(['January 2001', 'No date']);
  fireEvent.press(screen.getByRole('button', { name: 'No date' }));
  await settle();
  await tap('Edit tasting');
  await tab('Rating');
  expect(isOffered('Tasted on: Not set')).toBe(true);
  await tap('One point more');
  await settle(2000);
  const app = await first.restart();
  await tap('Continue');
  await tap('Save');
  expect(app.journal().tastings[1]).toMatchObject({ date: null, rating: 86 });
});

test('a comment and a place are stored, and recent places are one tap away', async () => {
  const places = ['the pot still', 'Home', 'The Pot Still'];
  const tastings = places.map((place) => aTasting(oban, { place }));
  const app = await launchWith({ bottles: [oban], tastings });
  await tap('Oban 14');
  await tap('Start tasting');
  await tab('Rating');
  expect(screen.getAllByRole('radio').map((chip) => chip.props.accessibilityLabel)).toEqual([
    'The Pot Still',
    'Home',
  ]);
  await tap('Home', 'radio');
  await type('Comment', 'Better than I remembered');
  await tap('90 points');
  await tap('Save');
  expect(app.journal().tastings[0]).toMatchObject({
    place: 'Home',
    comment: 'Better than I remembered',
  });
});

test('the screen shows the wheel’s values, a blind mark and the ways on', async () => {
  await editTasting({ blind: true, wheel: [0, 0, 0, 0, 0, 4, 0, 0, 0, 0, 0, 0] });
  await tap('Cancel');
  expect(shows('Tasted blind')).toBe(true);
  expect(screen.getByText(/^smoky\s4$/i, { includeHiddenElements: true })).toBeTruthy();
  expect(['Share', 'Add pairing', 'View bottle'].every((name) => isOffered(name))).toBe(true);
});

test('only a bottle that was deleted is called so, and not a damaged one', async () => {
  const entries = entriesOf({ bottles: [oban], tastings: [aTasting(oban)] });
  await launch(memoryDatabase({ ...entries, [`bottle:${oban.id}`]: '{"torn' }));
  await tab('Tastings');
  expect(shows('deleted bottle')).toBe(false);
  await tap('Oban 14');
  expect(isOffered('Edit tasting')).toBe(true);
  expect(shows('deleted bottle')).toBe(false);
});

test('a photo is the last step, and shows in the row and on the screen', async () => {
  const { app } = await editTasting();
  await tab('Photo');
  expect(isOffered('Next')).toBe(false);
  await tap('Choose photo');
  await tap('Save');
  await settle(2000);
  expect(await listPhotos()).toEqual([app.journal().tastings[0].photoName]);
  expect(isOffered('View photo: Oban 14')).toBe(true);
  await tap('Back');
  expect(screen.getByTestId('photo-thumb', { includeHiddenElements: true })).toBeTruthy();
});
