import { Provider } from 'react-redux';
import { shows, tap } from '../../../test/app';
import { memoryDatabase, openOn } from '../../../test/database';
import { shareSheet } from '../../../test/native/react-native-share';
import { showPart } from '../../../test/parts';
import { aBottle, entriesOf } from '../../../test/records';
import { BackupReminder } from './BackUp';

async function showWithChanges(length) {
  const bottles = Array.from({ length }, () => aBottle({ updatedAt: new Date().toISOString() }));
  const { store } = await openOn(memoryDatabase(entriesOf({ bottles })));
  await showPart(
    <Provider store={store}>
      <BackupReminder />
    </Provider>,
  );
}

test('stays away until a backup is due', async () => {
  await showWithChanges(49);
  expect(shows('Time for a backup')).toBe(false);
});

test('makes the backup that it asks for, and then goes', async () => {
  await showWithChanges(50);
  expect([shows('Time for a backup'), shows('50 records')]).toEqual([true, true]);
  await tap('Back up');
  expect([shareSheet.shared.length, shows('Time for a backup')]).toEqual([1, false]);
});
