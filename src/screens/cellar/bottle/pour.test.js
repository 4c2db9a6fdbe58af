import { screen } from '@testing-library/react-native';
import { isOffered, launchWith, shows, tab, tap, TODAY, type } from '../../../../test/app';
import { aBottle, aRecord, aTasting } from '../../../../test/records';

async function open(fields, records) {
  const oban = aBottle({ id: 'oban', name: 'Oban 14', ...fields });
  const app = await launchWith({ bottles: [oban], ...records });
  await tap('Oban 14');
  return app;
}

test('one tap takes the usual pour, and Undo gives it back', async () => {
  const app = await open({}, { settings: { pourMl: 35 } });
  await tap('Pour 35 ml');
  expect(['Open · 45%', 'About 315 ml left', 'Poured 35 ml'].every(shows)).toBe(true);
  expect(app.journal().pours).toMatchObject([{ ml: 35, day: TODAY, personId: null }]);
  await tap('Undo');
  expect((await app.restart()).journal()).toMatchObject({ bottles: [{ levelPct: 50 }], pours: [] });
});

test('a sealed bottle asks first, and Undo seals it again', async () => {
  const app = await open({ status: 'sealed', keepSealed: true });
  await tap('Pour');
  expect(shows('You meant to keep it sealed')).toBe(true);
  await tap('Cancel');
  expect(app.journal().pours).toEqual([]);
  await tap('Pour');
  await tap('Open and pour');
  expect(app.journal().bottles).toMatchObject([{ status: 'open', openedAt: TODAY }]);
  await tap('Undo');
  expect(shows('Kept sealed')).toBe(true);
});

test.each([
  ['one tap', ['Pour 0.24 oz']],
  ['the amount that the dialog offers', ['Another amount', 'Pour']],
])('the last drops go with %s', async (_, taps) => {
  const app = await open({ levelPct: 1 }, { settings: { volumeUnit: 'oz' } });
  for (const name of taps) await tap(name);
  expect(app.journal()).toMatchObject({ bottles: [{ status: 'empty' }], pours: [{ ml: 7 }] });
  expect(['That was the last of it', 'Finished'].every(shows)).toBe(true);
  expect(isOffered('Pour')).toBe(false);
});

test('a gift adds its person once, however the name is typed', async () => {
  const app = await open();
  for (const [amount, name] of [
    ['5 cl', ' Zoë '],
    ['12,5', 'zoe'],
  ]) {
    await tap('Another amount');
    await type('Amount', amount);
    await type('Given to', name);
    await tap('Give');
  }
  const { people, pours } = app.journal();
  expect(people).toMatchObject([{ name: 'Zoë' }]);
  expect(pours).toMatchObject([50, 12.5].map((ml) => ({ ml, personId: people[0].id })));
  expect(['Gave 50 ml to Zoë', 'Gave 12.5 ml to Zoë'].every(shows)).toBe(true);
});

test('more than the bottle holds is refused', async () => {
  const app = await open();
  await tap('Another amount');
  await type('Amount', '5000');
  await tap('Pour');
  expect(shows('Amount must be between 1 and 700 ml')).toBe(true);
  expect(app.journal().pours).toEqual([]);
});

test('a pour made by mistake can be removed later, and brought back', async () => {
  const pours = [aRecord('pours', { bottleId: 'oban', day: '2025-04-01', ml: 70 })];
  const app = await open({}, { pours });
  await tap('Remove: Poured 70 ml, 1 Apr 2025');
  expect(shows('Open · 50%')).toBe(true);
  await tab('More');
  await tap('Recently deleted');
  await tap('Bring back');
  expect(app.journal().bottles[0].levelPct).toBe(40);
});

test('the page leads with the latest words and the line of ratings, and gives the cost of a dram', async () => {
  const oban = { id: 'oban', name: 'Oban 14' };
  const tastings = [
    aTasting(oban, { date: '2025-04-01', rating: 80, nose: 'shy' }),
    aTasting(oban, { date: '2025-05-01', rating: 86, nose: 'honey', palate: 'salt' }),
    aTasting(oban, { date: '2025-06-01', rating: 89 }),
    aTasting(oban, { date: null, rating: 85 }),
  ];
  await open(
    { price: 70, currency: '£', abv: null, batch: 'L7', style: 'Single malt' },
    { tastings },
  );
  const line = 'Ratings. 1 Apr 2025: 80, 1 May 2025: 86, 1 Jun 2025: 89';
  expect(screen.getByLabelText(line)).toBeOnTheScreen();
  const texts = ['“Honey. Salt.”', '£3 for 30 ml', 'Not known', 'L7', 'Single malt'];
  expect(texts.filter(shows)).toEqual(texts);
});

test('a sample says whom it came from, and counts apart from the bottles', async () => {
  const sample = aBottle({ name: 'Brora', sample: true, cameFrom: 'Mei', volumeMl: 50 });
  await launchWith({ bottles: [aBottle({ name: 'Oban' }), sample] });
  expect(screen.getByText('1 bottle and 1 sample')).toBeOnTheScreen();
  await tap('Status');
  await tap('Samples');
  expect(isOffered('Oban')).toBe(false);
  await tap('Brora');
  expect(shows('Sample from Mei')).toBe(true);
});
