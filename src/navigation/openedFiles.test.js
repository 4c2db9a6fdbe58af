import { act } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { input, launch, launchWith, settle, shows, tap, type } from '../../test/app';
import { backupOf } from '../../test/backups';
import { files, handOver, Paths, putFile } from '../../test/native/expo-file-system';
import { aBottle, journalOf } from '../../test/records';
import { zipOf } from '../../test/zip';

const CSV = 'Name,ABV\nJura 10,40\n';
const aBackup = () => backupOf(journalOf({ bottles: [aBottle({ name: 'Oban 14' })] }));

let listeners;
async function open(url) {
  act(() => listeners.forEach((listener) => listener({ url })));
  await settle();
}

beforeEach(() => {
  listeners = [];
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.addEventListener.mockImplementation((_, given) => {
    listeners.push(given);
    return { remove() {} };
  });
});

describe.each(['ios', 'android'])('on %s', (system) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', system));

  test('a sheet that launches the app waits for the age gate, and leaves no copy', async () => {
    Linking.getInitialURL.mockResolvedValue(handOver('My cellar.csv', CSV));
    const app = await launch();
    expect([shows('legal drinking age'), shows('Jura 10')]).toEqual([true, false]);
    await tap('Yes');
    expect([shows('My cellar.csv'), app.journal().bottles]).toEqual([true, []]);
    await tap('Import now');
    await tap('Done');
    expect([app.journal().bottles[0].name, files.size]).toEqual(['Jura 10', 0]);
  });

  test('a backup opens over a form, whatever its name, and the form is kept', async () => {
    const app = await launchWith();
    await tap('Add bottle');
    await type('Name', 'Half a na');
    await open(handOver('1234', await aBackup()));
    await tap('Restore now');
    await tap('Done');
    expect(app.journal().bottles.map(({ name }) => name)).toEqual(['Oban 14']);
    expect(input('Name').props.value).toBe('Half a na');
  });

  test('an address that no app has handed over is left alone', async () => {
    await launchWith();
    const own = putFile(`${Paths.document.uri}own.csv`, CSV);
    await open(own);
    expect([shows('Jura 10'), [...files.keys()]]).toEqual([false, [own]]);
  });
});

test.each(['[Content_Types].xml', 'mimetype'])('a zip with %s goes to Import', async (name) => {
  await launchWith();
  await open(handOver('Cellar', zipOf([{ name, content: 'x' }])));
  // Once drawn, the screen lets its spinner be painted before it opens a workbook.
  await settle();
  expect(shows('Nothing was imported')).toBe(true);
});

test('a backup that is cut short says so', async () => {
  await launchWith();
  await open(handOver('backup.zip', (await aBackup()).subarray(0, 100)));
  expect(shows('its end is missing')).toBe(true);
});

test('a file that its app no longer lends gives a message', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await launchWith();
  await open('content://mail/gone');
  expect(shows('The file could not be opened')).toBe(true);
});
