import { input, isOffered, launchWith, pickDate, shows, tab, tap, type } from '../../../test/app';
import { aBottle } from '../../../test/records';

async function open(fields, settings) {
  const app = await launchWith({ bottles: [aBottle({ name: 'Oban 14', ...fields })], settings });
  await tap('Oban 14');
  return app;
}

async function rate() {
  await tap('Start tasting');
  await tab('Rating');
  await tap('85 points');
}

test('a full 700 ml gives 23 whole pours, and the 24th empties it', async () => {
  const app = await open({ status: 'sealed' });
  const left = [];
  for (let pour = 0; pour < 24; pour += 1) {
    await rate();
    await tap('Save');
    await tap('Save level');
    left.push(Math.round(7 * app.journal().bottles[0].levelPct));
  }
  expect(left.slice(-3)).toEqual([40, 10, 0]);
}, 120000);

test('the offer follows the usual pour', async () => {
  await open({ levelPct: 50 }, { pourMl: 70 });
  await rate();
  await tap('Save');
  expect(shows('at 50% before this 70 ml pour')).toBe(true);
  expect(input('Level').props.value).toBe('40');
});

test.each([
  ['95', 'open'],
  ['0', 'empty'],
])('a sealed bottle poured to %s was opened on the tasting’s day', async (level, status) => {
  const app = await open({ status: 'sealed' });
  await rate();
  await pickDate('Tasted on', new Date(2024, 2, 4));
  await tap('Save');
  await type('Level', level);
  await tap('Save level');
  expect(app.journal().bottles).toMatchObject([{ status, openedAt: '2024-03-04' }]);
});

test.each([
  ['bought', { status: 'sealed', keepSealed: true, boughtOn: '2026-01-05' }],
  ['opened', { openedAt: '2026-01-05' }],
])('a note from before the bottle was %s takes nothing from it', async (_, fields) => {
  const app = await open(fields);
  const before = app.journal().bottles;
  await rate();
  await pickDate('Tasted on', new Date(2019, 4, 1));
  await tap('Save');
  expect(isOffered('Save level')).toBe(false);
  expect(app.journal()).toMatchObject({ bottles: before, tastings: [{ date: '2019-05-01' }] });
});

test('a bottle that is kept sealed is opened only on a plain question', async () => {
  const app = await open({ status: 'sealed', keepSealed: true });
  await rate();
  await tap('Save');
  expect(['Did you open this bottle?', 'opens it on 14 Mar 2026'].every(shows)).toBe(true);
  await tap('Leave it');
  expect(app.journal().bottles).toMatchObject([{ status: 'sealed', keepSealed: true }]);
});

test('correcting a note’s day corrects the opening day that it set', async () => {
  const app = await open({ status: 'sealed' });
  await rate();
  await pickDate('Tasted on', new Date(2024, 2, 4));
  await tap('Save');
  await tap('Save level');
  await tab('Tastings');
  await tap('Oban 14');
  await tap('Edit tasting');
  await tab('Rating');
  await pickDate('Tasted on', new Date(2026, 2, 4));
  await tap('Save');
  expect(app.journal().bottles).toMatchObject([{ status: 'open', openedAt: '2026-03-04' }]);
});

test('a dram that was poured beforehand is not taken again', async () => {
  const app = await open();
  await tap('Pour');
  await rate();
  await tap('Save');
  expect(isOffered('Save level')).toBe(false);
  expect(app.journal().pours).toHaveLength(1);
});

test('an empty bottle gets no offer', async () => {
  const app = await open({ levelPct: 0 });
  await rate();
  await tap('Save');
  expect(app.journal().tastings).toHaveLength(1);
  expect(shows('Lower the level?')).toBe(false);
});

test.each([false, true])(
  'the tasting is confirmed only once stored (failing: %s)',
  async (fails) => {
    const app = await open();
    await rate();
    if (fails) jest.spyOn(app.database, 'setMany').mockRejectedValue(new Error('Disk full'));
    await tap('Save');
    expect(shows('Lower the level?')).toBe(true);
    expect([shows('in the journal'), shows('Tasting saved')]).toEqual([!fails, !fails]);
  },
);
