import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import {
  control,
  fill,
  input,
  isOffered,
  launchWith,
  pickDate,
  pressBack,
  settle,
  shows,
  tap,
  TODAY,
  type,
} from '../../../../test/app';
import { aBottle, aTasting, realCellar } from '../../../../test/records';
import { levelSet } from '../../../redux/records/kinds/bottles';

async function newBottle(fields, records) {
  const app = await launchWith(records);
  await tap('Add bottle');
  await tap('More details');
  await fill(fields);
  return app;
}

async function editBottle(fields, settings) {
  const bottle = aBottle({ name: 'Oban 14', ...fields });
  const app = await launchWith({ bottles: [bottle], tastings: [aTasting(bottle)], settings });
  await tap('Oban 14');
  await tap('Edit bottle');
  await tap('More details');
  return app;
}

test('a name and an ABV are enough', async () => {
  const app = await newBottle({ Name: ' Oban 14 ', ABV: '46,3 %' });
  await tap('Save');
  expect(isOffered('Oban 14')).toBe(true);
  expect((await app.restart()).journal().bottles).toMatchObject([
    {
      name: 'Oban 14',
      abv: 46.3,
      spiritType: 'whisky',
      volumeMl: 700,
      status: 'sealed',
      levelPct: 100,
      peatLevel: null,
      ageYears: null,
      openedAt: null,
    },
  ]);
});

test('every field is stored, with suggestions from the cellar and from common values', async () => {
  const app = await newBottle(
    {
      Name: 'Rab’s 8',
      Style: 'Pot still',
      Batch: '7',
      From: 'Mei',
      ABV: '46',
      Age: '8',
      Distillery: 'Glen Rab',
      Region: 'trel',
      Cask: 'bour',
      Volume: '750',
      Level: '60',
      Notes: 'Funk\nand fruit',
    },
    { bottles: [aBottle({ name: 'Long Pond', spiritType: 'rum', region: 'Trelawny' })] },
  );
  await tap('Peat 1', 'radio');
  await tap('Rum', 'radio');
  await tap('Use Trelawny');
  await tap('Use Ex-bourbon');
  await tap('Favorite', 'checkbox');
  await pickDate('Opened on', new Date(2025, 11, 24));
  await tap('Save');
  expect(app.journal().bottles.at(-1)).toMatchObject({
    ageYears: 8,
    distillery: 'Glen Rab',
    region: 'Trelawny',
    caskType: 'Ex-bourbon',
    spiritType: 'rum',
    style: 'Pot still',
    batch: '7',
    cameFrom: 'Mei',
    peatLevel: 1,
    volumeMl: 750,
    levelPct: 60,
    status: 'open',
    openedAt: '2025-12-24',
    notes: 'Funk\nand fruit',
    favorite: true,
  });
});

test('acceptance 2: an ABV of 92 is refused with a hint, and all that was typed stays', async () => {
  const app = await newBottle({ Name: 'Weller', ABV: '92', Volume: '1,000', Notes: 'A gift' });
  await tap('Save');
  expect(shows('ABV must be between 1 and 80%. If the label says 92 US proof, that is 46%.')).toBe(
    true,
  );
  expect(shows('“1,000” is ambiguous')).toBe(true);
  expect(app.journal().bottles).toEqual([]);
  expect(['Name', 'ABV', 'Volume', 'Notes'].map((name) => input(name).props.value)).toEqual([
    'Weller',
    '92',
    '1,000',
    'A gift',
  ]);
});

test('typing 100 by way of 1 and 10 leaves a bottle sealed', async () => {
  const app = await newBottle({ Name: 'Oban 14', ABV: '43' });
  for (const text of ['', '1', '10']) await type('Level', text);
  expect(control('Open', 'radio')).toBeChecked();
  await type('Level', '100');
  await tap('Save');
  expect(app.journal().bottles[0]).toMatchObject({ status: 'sealed', openedAt: null });
});

test.each([
  [{ status: 'sealed' }, ['Open'], { status: 'open', levelPct: 100, openedAt: TODAY }],
  [{ levelPct: 40 }, ['Sealed'], { status: 'sealed', levelPct: 100, openedAt: null }],
  [{ levelPct: 40 }, ['Empty'], { status: 'empty', levelPct: 0, openedAt: '2025-03-01' }],
  [{ levelPct: 40 }, ['Sealed', 'Open'], { status: 'open', levelPct: 40, openedAt: '2025-03-01' }],
])('%j set to %j becomes %j', async (before, taps, after) => {
  const app = await editBottle(before);
  for (const status of taps) await tap(status, 'radio');
  expect(input('Level').props.value).toBe(String(after.levelPct));
  await tap('Save');
  expect(app.journal().bottles[0]).toMatchObject(after);
});

test('on Android the opening day comes from a dialog, and opens a sealed bottle', async () => {
  const app = await editBottle({ status: 'sealed' });
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange({}, new Date(2025, 11, 24, 23, 59)));
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  await tap('Opened on');
  android.restore();
  await tap('Save');
  expect(app.journal().bottles[0]).toMatchObject({
    status: 'open',
    levelPct: 100,
    openedAt: '2025-12-24',
  });
});

test('saving in ounces leaves an untouched volume alone', async () => {
  const app = await editBottle({ volumeMl: 700 }, { volumeUnit: 'oz' });
  expect(input('Volume (oz)').props.value).toBe('23.7');
  await type('Name', 'Oban Little Bay');
  await tap('Save');
  expect(app.journal().bottles).toMatchObject([{ name: 'Oban Little Bay', volumeMl: 700 }]);
  expect(shows('23.7 oz')).toBe(true);
});

test('Save tapped twice makes one bottle', async () => {
  const app = await newBottle({ Name: 'Oban 14', ABV: '43' });
  const save = control('Save');
  fireEvent.press(save);
  fireEvent.press(save);
  await settle();
  expect(app.journal().bottles).toHaveLength(1);
  expect(isOffered('Oban 14')).toBe(true);
});

test('Cancel asks before it discards, and only then', async () => {
  const app = await newBottle({});
  await tap('Cancel');
  await tap('Add bottle');
  await type('Name', 'Oban');
  await tap('Cancel');
  await tap('Keep editing');
  expect(input('Name').props.value).toBe('Oban');
  await tap('Cancel');
  await tap('Discard');
  expect(shows('Your cellar is empty')).toBe(true);
  expect(app.database.batches).toEqual([]);
});

test('a swipe back asks too', async () => {
  await newBottle({ Name: 'Oban' });
  const form = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true }).at(-1);
  fireEvent(form, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
  await settle();
  expect(shows('Discard your changes?')).toBe(true);
});

test('deleting from the form returns to the cellar', async () => {
  const app = await editBottle({});
  await type('Name', 'Changed');
  await tap('Delete bottle');
  await tap('Delete with 1 tasting');
  expect(shows('Your cellar is empty')).toBe(true);
  expect(app.journal()).toMatchObject({ bottles: [], tastings: [] });
});

describe('the name', () => {
  test('fills the empty fields with one tap, and overwrites none', async () => {
    const app = await newBottle({ Name: 'Lagavulin 16 43%', Region: 'South coast' });
    expect(input('ABV').props.value).toBe('');
    await tap('Peat 0', 'radio');
    expect(shows('Lagavulin · 16 years · 43%')).toBe(true);
    await tap('Use these details');
    expect(isOffered('Use these details')).toBe(false);
    await tap('Save');
    expect(app.journal().bottles).toMatchObject([
      { distillery: 'Lagavulin', region: 'South coast', ageYears: 16, abv: 43, peatLevel: 0 },
    ]);
  });

  test('offers no age that the form would refuse', async () => {
    await newBottle({ Name: 'Mortlach 75 Years Old' });
    await tap('Use these details');
    expect([input('Distillery'), input('Age')].map(({ props }) => props.value)).toEqual([
      'Mortlach',
      '',
    ]);
  });
});

test('peat can be set back to unknown', async () => {
  const app = await editBottle({ peatLevel: 3 });
  await tap('Peat unknown', 'radio');
  await tap('Save');
  expect(app.journal().bottles[0].peatLevel).toBe(null);
});

describe('amounts', () => {
  test.each(['4', '1', '1.7', '25.36'])('%s oz comes back as typed', async (Volume) => {
    await newBottle({ Name: 'Oban 14', ABV: '43', Volume }, { settings: { volumeUnit: 'oz' } });
    await tap('Save');
    await tap('Oban 14');
    expect(shows(`${Volume} oz`)).toBe(true);
    await tap('Edit bottle');
    await tap('More details');
    expect(input('Volume').props.value).toBe(Volume);
  });

  test.each([
    ['oz', '750', 'Use 750 ml', 750],
    ['ml', '1.75', 'Use 1.75 l', 1750],
  ])('in %s, %s is questioned and offers “%s”', async (volumeUnit, Volume, offer, volumeMl) => {
    const app = await newBottle({ Name: 'Oban', ABV: '43', Volume }, { settings: { volumeUnit } });
    await tap('Save');
    expect(app.journal().bottles).toEqual([]);
    await tap(offer);
    await tap('Save');
    expect(app.journal().bottles).toMatchObject([{ volumeMl }]);
  });

  test('a level is shown rounded down, and keeps its fraction while it is left alone', async () => {
    const app = await editBottle({ levelPct: 45.7 });
    expect(input('Level').props.value).toBe('45');
    await type('Notes', 'Fading');
    await tap('Save');
    await tap('Adjust level');
    await tap('Save level');
    expect(shows('Open · 45%')).toBe(true);
    expect(app.journal().bottles).toMatchObject([{ levelPct: 45.7, notes: 'Fading' }]);
  });
});

describe('the opening day', () => {
  test('and a typed level outlast slips on Sealed and Empty', async () => {
    const app = await editBottle({});
    await type('Level', '35');
    for (const status of ['Sealed', 'Empty', 'Open']) await tap(status, 'radio');
    await tap('Save');
    expect(app.journal().bottles).toMatchObject([{ levelPct: 35, openedAt: '2025-03-01' }]);
  });

  test('can be made unknown', async () => {
    const app = await editBottle({});
    await tap('Day not known: Opened on');
    await tap('Save');
    expect(app.journal().bottles).toMatchObject([{ status: 'open', openedAt: null }]);
  });
});

test('an edit leaves alone what changed while the form was open', async () => {
  const app = await editBottle({});
  await type('Name', 'Oban Little Bay');
  act(() => void app.store.dispatch(levelSet(app.journal().bottles[0].id, 0)));
  await tap('Save');
  expect(app.journal().bottles).toMatchObject([{ name: 'Oban Little Bay', status: 'empty' }]);
});

test('a save is confirmed only once it is stored', async () => {
  const app = await newBottle({ Name: 'Oban 14', ABV: '43' });
  await tap('Save');
  expect(shows('Bottle added to your cellar')).toBe(true);
  await tap('Oban 14');
  await tap('Edit bottle');
  await type('ABV', '46');
  app.database.failOn('setMany', 'The disk is full.');
  await tap('Save');
  expect([shows('The disk is full.'), shows('Bottle saved')]).toEqual([true, false]);
});

describe('the collector’s fields', () => {
  test('are stored and shown', async () => {
    const app = await newBottle({ Name: 'Ledaig', ABV: '46' });
    await tap('Keep sealed', 'checkbox');
    await fill({ Bottler: 'Signatory', Vintage: '2008/09', Price: '€1.250,5', Location: 'Attic' });
    await pickDate('Bought on', new Date(2025, 11, 24));
    await tap('Save');
    expect(app.journal().bottles).toMatchObject([{ keepSealed: true, price: 1250.5 }]);
    await tap('Ledaig');
    const facts = ['Kept sealed', 'Signatory', '2008/09', '€1,250.50', '24 Dec 2025', 'Attic'];
    expect(facts.filter((fact) => !shows(fact))).toEqual([]);
  });

  test('unfold to show a refused date', async () => {
    const app = await newBottle({ Name: 'Ledaig', ABV: '46' });
    await pickDate('Bought on', new Date(2030, 0, 1));
    await tap('More details');
    await tap('Save');
    expect(shows('That date is in the future.')).toBe(true);
    expect(app.journal().bottles).toEqual([]);
  });
});

test('Android’s Back asks about a changed form', async () => {
  await newBottle({ Name: 'Oban' });
  await pressBack();
  expect(shows('Discard your changes?')).toBe(true);
});

test('the form starts short, and its fold says all that Save would store', async () => {
  await launchWith();
  await tap('Add bottle');
  const labels = () =>
    screen.UNSAFE_getAllByType(TextInput).map(({ props }) => props['aria-label']);
  expect(labels()).toEqual(['Name', 'ABV (%)', 'Price', 'Cask']);
  await type('Name', 'Lagavulin 16 43%');
  await tap('Use these details');
  expect(shows('Whisky · Lagavulin · Islay · 16 years · heavy peat · 700 ml · sealed')).toBe(true);
});

test('a bottle is not opened before it was bought, but two stored days block no edit', async () => {
  const app = await editBottle({ openedAt: '2025-03-01', boughtOn: '2025-06-01' });
  await pickDate('Bought on', new Date(2025, 4, 1));
  await tap('Save');
  expect(shows('That is before it was bought, on 1 May 2025.')).toBe(true);
  await tap('Cancel');
  await tap('Discard');
  await tap('Edit bottle');
  await type('Price', '50');
  await tap('Save');
  expect(app.journal().bottles).toMatchObject([{ price: 50, boughtOn: '2025-06-01' }]);
});

test('an imported bottle with no ABV is edited without one, but its copy needs one', async () => {
  const app = await editBottle({ abv: null });
  await type('Location', 'Hall');
  await tap('Save');
  expect(app.journal().bottles).toMatchObject([{ abv: null, location: 'Hall' }]);
  await tap('Add another');
  await tap('Save');
  expect(shows('Enter the ABV from the label.')).toBe(true);
});

test('a known ABV can’t be taken away', async () => {
  await editBottle({});
  await type('ABV', '');
  await tap('Save');
  expect(shows('Enter the ABV from the label.')).toBe(true);
});

test('a sample is small, unless a size was typed, and says whom it came from', async () => {
  const app = await newBottle({ Name: 'Brora 30', ABV: '54', From: 'Mei' });
  const volumes = [];
  for (const typed of [null, null, '50']) {
    if (typed) await type('Volume', typed);
    await tap('Sample', 'checkbox');
    volumes.push(input('Volume').props.value);
  }
  expect(volumes).toEqual(['30', '700', '50']);
  await tap('Save');
  expect(app.journal().bottles).toMatchObject([{ sample: true, cameFrom: 'Mei', volumeMl: 50 }]);
});

test.each([
  ['45', { price: 45, currency: '£' }],
  ['€45', { price: 45, currency: '€' }],
  ['', { price: null, currency: null }],
])('with a cellar priced in pounds, %j stores %j', async (Price, stored) => {
  const bottles = [aBottle({ name: 'Talisker', price: 40, currency: '£' })];
  const app = await newBottle({ Name: 'Oban', ABV: '43', 'Price (£)': Price }, { bottles });
  await tap('Save');
  expect(app.journal().bottles[0]).toMatchObject(stored);
});

describe('proof', () => {
  test('is offered for a figure that is too high for an ABV', async () => {
    const app = await newBottle({ Name: 'Stagg', ABV: '133' });
    await tap('Save');
    await tap('Use 133 proof');
    await tap('Save');
    expect(app.journal().bottles).toMatchObject([{ abv: 66.5 }]);
  });

  test('as a setting is suggested, typed and read back', async () => {
    const settings = { strengthUnit: 'proof', bottleMl: 750, volumeUnit: 'oz' };
    const app = await newBottle({ Name: 'Rare Breed Bourbon 116.8 proof' }, { settings });
    await tap('Use these details');
    await tap('Save');
    expect(app.journal().bottles).toMatchObject([{ abv: 58.4, style: 'Bourbon', volumeMl: 750 }]);
    await tap('Rare Breed');
    await tap('Edit bottle');
    expect(input('Proof').props.value).toBe('116.8');
  });
});

test('a journal’s first price is offered a currency', async () => {
  const app = await newBottle({ Name: 'Oban', ABV: '43', Price: '45' });
  await tap('Use £');
  await tap('Save');
  expect(app.journal().bottles).toMatchObject([{ price: 45, currency: '£' }]);
});

test('the usual casks are on offer beside a real cellar’s, and Kentucky’s are its own', async () => {
  await newBottle({}, { bottles: realCellar().filter((one) => one.caskType !== 'Ex-bourbon') });
  expect(['Use Ex-bourbon', 'Use Toasted oak'].map((name) => isOffered(name))).toEqual([
    true,
    false,
  ]);
  await type('Name', 'Eagle Rare 10');
  await tap('Use these details');
  expect(isOffered('Use Toasted oak')).toBe(true);
});
