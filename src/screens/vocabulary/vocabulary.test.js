import { screen, within } from '@testing-library/react-native';
import { control, input, isOffered, launchWith, shows, tab, tap, type } from '../../../test/app';
import { aBottle, aRecord, aTasting } from '../../../test/records';

const oban = aBottle({ name: 'Oban 14' });
const wool = aRecord('terms', { term: 'wet wool', category: 'nose', axis: 'peaty' });

async function openBank(records) {
  const app = await launchWith(records);
  await tab('More');
  await tap('Vocabulary');
  return app;
}

async function openStep(step, records) {
  await launchWith({ bottles: [oban], ...records });
  await tap('Oban 14');
  await tap('Start tasting');
  await tab(step);
}

const chips = (scope = screen) =>
  scope.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);

describe('the bank', () => {
  test('shows one category, and searches all four', async () => {
    await openBank({ terms: [wool] });
    expect([isOffered('wet wool'), shows('green apple'), shows('baked apple')]).toEqual([
      true,
      true,
      false,
    ]);
    await type('Search', 'APPLE');
    expect([isOffered('wet wool'), shows('green apple'), shows('baked apple')]).toEqual([
      false,
      true,
      true,
    ]);
  });

  test('adds what a search did not find, and shows it in its category', async () => {
    const app = await openBank();
    await type('Search', 'Crème brûlée ');
    expect(shows('No term matches')).toBe(true);
    await tap('Add term');
    await tap('Palate', 'radio');
    await tap('Vanilla', 'radio');
    await tap('Save');
    expect(isOffered('Crème brûlée')).toBe(true);
    expect((await app.restart()).journal().terms).toMatchObject([
      { term: 'Crème brûlée', category: 'palate', axis: 'vanilla' },
    ]);
  });

  test.each([
    ['WET  Wóol', '“wet wool” is already your nose term.'],
    ['Péat Smoke.', '“peat smoke” is already a built-in nose term.'],
    [' ', 'Type the term.'],
    ['?!', 'A term needs a word.'],
    ['x'.repeat(121), 'Term is too long'],
  ])('refuses %j', async (text, message) => {
    const app = await openBank({ terms: [wool] });
    await tap('Add term');
    await type('Term', text);
    await tap('Save');
    expect(shows(message)).toBe(true);
    expect(app.journal().terms).toEqual([wool]);
  });

  test('renames and deletes with Undo, and old notes never change', async () => {
    const tastings = [aTasting(oban, { nose: 'wet wool' })];
    const app = await openBank({ bottles: [oban], tastings, terms: [wool] });
    await tap('wet wool');
    await type('Term', 'Wet Wool');
    await tap('Save');
    await tap('Wet Wool');
    await tap('Delete term');
    expect(app.journal().terms).toEqual([]);
    await tap('Undo');
    expect(app.journal().terms).toMatchObject([{ id: wool.id, term: 'Wet Wool', axis: 'peaty' }]);
    expect(app.journal().tastings).toEqual(tastings);
  });
});

describe('the form', () => {
  test('offers the most used words first, then one’s own, and each once', async () => {
    const notes = ['tar, peat smoke', 'Lots of peat smoke', 'a tart'];
    const tastings = notes.map((nose) => aTasting(oban, { nose }));
    await openStep('Nose', { tastings, terms: [wool] });
    expect(chips(within(screen.getByLabelText('Most used')))).toEqual(['peat smoke', 'tar']);
    expect(chips().slice(0, 4)).toEqual(['peat smoke', 'tar', 'wet wool', 'green apple']);
    expect(new Set(chips()).size).toBe(chips().length);
  });

  test('narrows the chips to the word being typed, and a chip completes it', async () => {
    await openStep('Nose');
    await type('Nose', 'fig, Pea');
    expect(chips()).toEqual(['pear drops', 'peat smoke']);
    await tap('peat smoke', 'checkbox');
    await tap('tar', 'checkbox');
    expect(input('Nose').props.value).toBe('fig, peat smoke, tar');
  });

  test.each(['With water:', 'Lovely!'])('lights a chip after %j', async (text) => {
    await openStep('Nose');
    await type('Nose', text);
    await tap('fig', 'checkbox');
    expect(control('fig', 'checkbox')).toBeChecked();
    await tap('fig', 'checkbox');
    expect(input('Nose').props.value.trim()).toBe(text);
  });

  test('lights a term that was completed inside a sentence, and never writes it twice', async () => {
    await openStep('Nose');
    await type('Nose', 'Lots of peat s');
    await tap('peat smoke', 'checkbox');
    expect(control('peat smoke', 'checkbox')).toBeChecked();
    await tap('peat smoke', 'checkbox');
    expect(input('Nose').props.value).toBe('Lots of ');

    await type('Nose', 'The figs come late, and no tar.');
    expect(control('tar', 'checkbox')).not.toBeChecked();
    await tap('fig', 'checkbox');
    expect(input('Nose').props.value).toBe('The figs come late, and no tar.');
    expect(shows('“fig” is among your own words')).toBe(true);
  });

  test('lights a built-in term whose plural is one’s own in another step', async () => {
    await openStep('Nose', { terms: [aRecord('terms', { term: 'Raisins', category: 'palate' })] });
    await tap('raisin', 'checkbox');
    expect(control('raisin', 'checkbox')).toBeChecked();
  });

  test('offers the terms of the bottle’s spirit', async () => {
    await openStep('Nose', { bottles: [{ ...oban, spiritType: 'agave' }] });
    expect(chips()[0]).toBe('cooked agave');
    expect(chips()).not.toContain('peat smoke');
  });

  test('offers one’s own colors', async () => {
    await openStep('Color', { terms: [aRecord('terms', { term: 'Rosé', category: 'color' })] });
    await tap('Gold', 'radio');
    await tap('Rosé', 'radio');
    expect(input('Color').props.value).toBe('Rosé');
  });

  test('offers to start the wheel from the words, and sets nothing unasked', async () => {
    await openStep('Wheel', { terms: [wool] });
    expect(isOffered('Start from your words')).toBe(false);
    await tab('Nose');
    await type('Nose', 'wet wool, iodine, lemon zest, leather.');
    await tab('Wheel');
    expect(screen.getByLabelText('Flavor wheel: nothing marked')).toBeOnTheScreen();
    await tap('Start from your words');
    expect(screen.getByLabelText('Flavor wheel: peaty 3 of 5, citrus 2 of 5')).toBeOnTheScreen();
  });
});
