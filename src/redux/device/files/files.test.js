import { Platform } from 'react-native';
import { documentPicker } from '../../../../test/native/expo-document-picker.js';
import { disk, files, Paths, putFile } from '../../../../test/native/expo-file-system.js';
import { shareSheet } from '../../../../test/native/react-native-share.js';
import { CSV_TYPES, ZIP_TYPES } from './fileTypes.js';
import { pickFile, pickFiles } from './pickFile.js';
import { shareFiles } from './shareFiles.js';

describe.each(['ios', 'android'])('picking on %s', (system) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', system));
  afterEach(() => jest.restoreAllMocks());

  test('keeps one copy, and removes those that a kill left behind', async () => {
    putFile(`${Paths.cache.uri}incoming/left`, 'old');
    documentPicker.next = { name: 'a.csv', content: 'a' };
    await pickFile({ types: CSV_TYPES });
    documentPicker.next = { name: 'b.csv', content: 'b' };
    await pickFile({ types: CSV_TYPES });
    expect([...files.values()].map(String)).toEqual(['a', 'b']);
  });

  test('gives the size, then the bytes, and leaves no copy behind', async () => {
    documentPicker.next = { name: 'Cellar.csv', content: 'é' };
    const file = await pickFile({ types: CSV_TYPES });
    expect(file).toMatchObject({ name: 'Cellar.csv', size: 2 });
    expect([...(await file.bytes())]).toEqual([0xc3, 0xa9]);
    file.dispose();
    file.dispose();
    expect(files.size).toBe(0);
  });

  test('takes several files at once', async () => {
    expect(await pickFiles({ types: CSV_TYPES })).toEqual([]);
    documentPicker.next = [
      { name: 'bottles.csv', content: 'a' },
      { name: 'tastings.csv', content: 'bc' },
    ];
    expect((await pickFiles({ types: CSV_TYPES })).map(({ size }) => size)).toEqual([1, 2]);
  });

  test('tells a cancel from a failure', async () => {
    expect(await pickFile({ types: ZIP_TYPES })).toBeNull();
    documentPicker.next = new Error('The provider is offline');
    await expect(pickFile({ types: ZIP_TYPES })).rejects.toThrow('offline');
  });

  test.each([
    ['text/csv', CSV_TYPES],
    ['text/plain', CSV_TYPES],
    ['application/vnd.ms-excel', CSV_TYPES],
    ['application/x-zip-compressed', ZIP_TYPES],
    ['application/octet-stream', ZIP_TYPES],
  ])('offers a file that is labelled %s', async (mimeType, types) => {
    documentPicker.next = { name: 'file', content: 'x', mimeType };
    expect(await pickFile({ types })).toMatchObject({ size: 1 });
  });
});

describe('sharing', () => {
  const zip = (name) => ({
    name,
    type: 'application/zip',
    uri: putFile(`${Paths.document.uri}made.zip`, name),
  });

  test('a file arrives under its name, and replaces only the last of its type', async () => {
    await shareFiles([zip('Monday 1.zip')]);
    await shareFiles([{ name: 'bottles.csv', text: 'name' }]);
    expect(await shareFiles([zip('Friday.zip')])).toBe(true);
    expect(shareSheet.shared.map(({ name, type, bytes }) => [name, type, `${bytes}`])).toEqual([
      ['Monday 1.zip', 'application/zip', 'Monday 1.zip'],
      ['bottles.csv', 'text/csv', 'name'],
      ['Friday.zip', 'application/zip', 'Friday.zip'],
    ]);
    expect([...files.values()].map(String)).toEqual(['name', 'Friday.zip']);
  });

  test('says if the sheet was dismissed', async () => {
    shareSheet.dismissed = true;
    expect(await shareFiles([zip('a.zip')])).toBe(false);
  });

  test('shares nothing from a full disk', async () => {
    disk.full = true;
    await expect(shareFiles([{ name: 'a.csv', text: 'a' }])).rejects.toThrow('No space');
    expect(shareSheet.shared).toEqual([]);
  });
});
