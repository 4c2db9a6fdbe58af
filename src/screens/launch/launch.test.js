import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { isOffered, launch, launchWith, settle, shows, tab, tap } from '../../../test/app';
import { memoryDatabase } from '../../../test/database';
import { aBottle, entriesOf } from '../../../test/records';
import * as dates from '../../redux/common/dates';
import { bottleEdited } from '../../redux/records/kinds/bottles';

const oban = aBottle({ name: 'Oban 14' });
const storedJournal = () => memoryDatabase(entriesOf({ bottles: [oban] }));
const storedOban = (app) => JSON.parse(app.database.data.get(`bottle:${oban.id}`));

describe('first run', () => {
  test('acceptance 1: an empty cellar, and a sample plan that is never stored', async () => {
    const app = await launch();
    await tap('Yes');
    expect(shows('Your cellar is empty')).toBe(true);
    await tab('Flights');
    expect(shows('Sample plan')).toBe(true);
    expect(isOffered('Add your first bottle')).toBe(true);
    expect(['Swap', 'Save', 'Start tasting'].some((name) => isOffered(name))).toBe(false);
    expect(app.journal().flights).toEqual([]);
    expect([...app.database.data.keys()].sort()).toEqual(['format', 'settings']);

    await app.restart();
    expect(shows('Your cellar is empty')).toBe(true);
  });

  test('"No" shows the closing message, stores nothing and can be taken back', async () => {
    const app = await launch();
    await tap('No');
    expect(shows('Come back when you are of age')).toBe(true);
    expect(isOffered('Cellar', 'tab')).toBe(false);
    expect(app.database.batches).toEqual([]);
    await tap('Go back');
    expect(isOffered('Yes')).toBe(true);
  });
});

describe('loading', () => {
  test.each(['getAllKeys', 'getMany'])(
    'a failed %s offers Retry and writes nothing',
    async (step) => {
      const database = storedJournal();
      database.failOn(step, 'database is locked');
      await launch(database);
      await tap('Retry');
      expect(shows('could not be opened')).toBe(true);
      expect(shows('database is locked')).toBe(true);
      expect(isOffered('Yes')).toBe(false);

      database.heal();
      await tap('Retry');
      expect(shows('Oban 14')).toBe(true);
      expect(database.batches).toEqual([]);
    },
  );

  test('a read of 30 s shows a loading state, then the journal', async () => {
    const database = storedJournal();
    database.before = (step) =>
      step === 'getAllKeys' && new Promise((done) => setTimeout(done, 30000));
    await launch(database);
    await settle(29000);
    expect(shows('Opening your journal')).toBe(true);
    expect(isOffered('Yes')).toBe(false);
    await settle(2000);
    expect(shows('Oban 14')).toBe(true);
    expect(database.batches).toEqual([]);
  });

  test('unreadable records are counted and left alone, and the rest opens', async () => {
    const damaged = { 'bottle:torn': '{"id":"to', 'tasting:odd': '{"id":"odd","rating":"high"}' };
    const app = await launch(memoryDatabase({ ...entriesOf({ bottles: [oban] }), ...damaged }));
    expect(shows('2 stored records could not be read')).toBe(true);
    await tap('Favorite: Oban', 'checkbox');
    expect(storedOban(app).favorite).toBe(true);
    expect(app.database.entries()).toMatchObject(damaged);
    await tap('Dismiss');
    expect(shows('could not be read')).toBe(false);
  });

  test('a newer format asks for an update and writes nothing', async () => {
    const { database } = await launch(memoryDatabase({ ...entriesOf(), format: '99' }));
    expect(shows('Update the app')).toBe(true);
    expect(database.batches).toEqual([]);
  });
});

describe('a failed write', () => {
  const changeAppState = (state) => async () => {
    act(() => void AppState.addEventListener.mock.lastCall[1](state));
    await settle();
  };

  test.each([
    ['a tap', () => tap('Retry')],
    ['the next change', () => tap('oz', 'radio')],
    ['going to the background', changeAppState('background')],
    ['coming to the foreground', changeAppState('active')],
  ])('stays on screen until %s saves it', async (_, retry) => {
    const app = await launchWith({ bottles: [oban] });
    app.database.failOn('setMany');
    await tap('Favorite: Oban', 'checkbox');
    await tab('More');
    await tap('Retry');
    expect(shows(/not saved yet.*disk is full/)).toBe(true);
    expect(app.journal().bottles[0].favorite).toBe(true);
    expect(storedOban(app).favorite).toBe(false);

    app.database.heal();
    await retry();
    expect(shows('not saved yet')).toBe(false);
    expect(storedOban(app).favorite).toBe(true);
  });
});

test('a change that could not be read back is refused, and says so', async () => {
  const app = await launchWith({ bottles: [oban] });
  act(() => void app.store.dispatch(bottleEdited(oban.id, { abv: 92 })));
  await settle();
  expect(shows('That change was not made')).toBe(true);
  expect(app.journal().bottles).toEqual([oban]);
  expect(app.database.batches).toEqual([]);
  await tap('Dismiss');
  expect(shows('That change was not made')).toBe(false);
});

test('a screen that throws shows a message and a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await launchWith({ bottles: [oban] });
  jest.spyOn(dates, 'formatDay').mockImplementation(() => JSON.parse('{'));
  await tap('Oban 14');
  expect(shows('ran into a problem')).toBe(true);
  await tap('Go back');
  expect(isOffered('Add bottle')).toBe(true);
});
