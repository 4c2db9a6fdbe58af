import { act, fireEvent, screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import Share from 'react-native-share';
import {
  control,
  fill,
  launch,
  launchWith,
  settle,
  shows,
  tab,
  tap,
  type,
} from '../../../test/app';
import { memoryDatabase } from '../../../test/database';
import { File, files } from '../../../test/native/expo-file-system';
import { aBottle, aTasting, entriesOf } from '../../../test/records';

const bottles = [aBottle({ name: 'Oban', levelPct: 25 }), aBottle({ name: 'Talisker' })];
const tastings = [aTasting(bottles[0]), aTasting(bottles[0]), aTasting(bottles[1])];

async function openMore() {
  const app = await launchWith({ bottles, tastings });
  await tab('More');
  return app;
}

describe('dilution', () => {
  test('acceptance 7: 30 ml from 60% to 45% takes 10 ml', async () => {
    await openMore();
    await tap('Dilution');
    await fill({ Pour: '30', Current: '60', Target: '45' });
    expect(shows(/^10 ml$/)).toBe(true);
    expect(shows('200 drops')).toBe(true);
  });

  test.each([
    ['19,9', 'must be 20% or more'],
    ['60', 'must be under the current 60%'],
  ])('a target of %s says that it %s', async (target, message) => {
    await openMore();
    await tap('Dilution');
    await fill({ Current: '60', Target: target });
    expect(shows(message)).toBe(true);
    expect(shows(/^Water to add/)).toBe(false);
  });

  test('answers in ounces', async () => {
    await openMore();
    await tap('oz', 'radio');
    await tap('Dilution');
    await fill({ 'Pour (oz)': '1,5 oz', Current: '60', Target: '45' });
    expect(shows(/^0.5 oz$/)).toBe(true);
    expect(shows('296 drops')).toBe(true);
  });
});

test('the low level marks bottles in the cellar, and a refused one changes nothing', async () => {
  const app = await openMore();
  for (const text of ['1', '15', '150']) await type('Low level', text);
  expect(shows('It stays at 20%')).toBe(true);
  await type('Low level', '30');
  await app.restart();
  expect(shows('Low · 25%')).toBe(true);
  expect(shows('Open · 50%')).toBe(true);
});

describe('export', () => {
  test('acceptance 10: one share sheet gets a header and 3 tastings, and the 2 bottles', async () => {
    await openMore();
    await tap('Export CSV');
    expect(Share.open).toHaveBeenCalledTimes(1);
    const { urls } = Share.open.mock.lastCall[0];
    expect(urls.map((url) => url.split('/').at(-1))).toEqual(['tastings.csv', 'bottles.csv']);
    expect(urls.map((url) => parse(files.get(url), { bom: true }).length)).toEqual([4, 3]);

    await tap('Export CSV');
    expect(Share.open).toHaveBeenCalledTimes(2);
    expect([...files.keys()]).toEqual(urls);
  });

  test('two presses at once export once', async () => {
    await openMore();
    const button = control('Export CSV');
    act(() => [1, 2].forEach(() => fireEvent.press(button)));
    expect(screen.getByRole('progressbar', { name: 'Exporting' })).toBeTruthy();
    await settle();
    expect(Share.open).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('says when damaged bottles or tastings are left out', async () => {
    const entries = { ...entriesOf({ bottles }), 'tasting:x': '{"id":', 'flight:y': '[' };
    await launch(memoryDatabase(entries));
    await tab('More');
    expect(shows('The files leave out 1 damaged record')).toBe(true);
  });

  test('a dismissed share sheet is no error', async () => {
    Share.open.mockImplementation(async ({ failOnCancel = true }) => {
      if (failOnCancel) throw new Error('User did not share');
      return { dismissedAction: true, success: false };
    });
    await openMore();
    await tap('Export CSV');
    expect(Share.open).toHaveBeenCalled();
    expect(shows('export failed')).toBe(false);
  });

  const fail = () => {
    throw new Error('No space left');
  };
  test.each([
    ['write', () => jest.spyOn(File.prototype, 'write').mockImplementation(fail)],
    ['share', () => Share.open.mockImplementation(fail)],
  ])('a failed %s shows its cause and leaves the journal alone', async (_, breakIt) => {
    const app = await openMore();
    const before = app.journal();
    breakIt();
    await tap('Export CSV');
    expect(shows(/export failed.*No space left/)).toBe(true);
    expect(app.journal()).toBe(before);
    expect(app.database.batches).toEqual([]);
  });
});
