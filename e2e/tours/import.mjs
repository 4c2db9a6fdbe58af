import { readFileSync } from 'node:fs';
import { entriesOf } from '../../test/records.js';
import { userOf } from '../browser.mjs';
import { pickFiles } from '../pickFiles.mjs';

export async function tour(walk) {
  await walk(entriesOf(), async (page, visit) => {
    const { tap, see } = userOf(page);
    await pickFiles(page, 'Import', { 'cellar.xlsx': 'PK' });
    await see('Save it as CSV first');
    await visit('import-refused');

    const sheet = readFileSync('test/fixtures/import/own-sheet.csv');
    const nameless = Buffer.from(';Islay;46\r\n'.repeat(3));
    await pickFiles(page, 'Choose another file', { 'sheet.csv': Buffer.concat([sheet, nameless]) });
    await see('3 bottles and 2 tastings');
    await visit('import-preview');
    await tap('Show all');
    await visit('import-left-out');
    await tap('Cancel');
    await tap('Shelf mark');
    await visit('import-column');
    await tap('Kept at', 'radio');
    await visit('import-columns');
    await tap('Import now');
    await see('Your journal has gained');
    await visit('import-done');
  });
}
