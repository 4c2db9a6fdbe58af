import { readFileSync } from 'node:fs';
import { entriesOf } from '../../test/records.js';
import { userOf } from '../browser.mjs';
import { pickFiles } from '../pickFiles.mjs';

export async function tour(walk) {
  await walk(entriesOf(), async (page, visit) => {
    const { tap, tab, see } = userOf(page);
    await pickFiles(page, 'Import', { 'cellar.xls': '<html>' });
    await see('This is a web page');
    await visit('import-refused');

    const sheet = readFileSync('test/fixtures/import/own-sheet.csv');
    const nameless = Buffer.from(';Islay;46\r\n'.repeat(4));
    await pickFiles(page, 'Choose another file', { 'sheet.csv': Buffer.concat([sheet, nameless]) });
    await see('4 bottles and 2 tastings');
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
    await tap('Done');

    await tab('More');
    const later = sheet.toString('latin1').replace('100%', '60%').replace('C5', 'Hall cupboard');
    await pickFiles(page, 'Import', { 'sheet.csv': Buffer.from(later, 'latin1') });
    await see('Changed in the file');
    await visit('import-updates');
    await tap('Cancel');

    await pickFiles(page, 'Import', {
      'cellar.ods': readFileSync('test/fixtures/import/cellar.ods'),
    });
    await see('Wishlist');
    await visit('import-workbook');
    await tap('Cancel');

    const club = 'Date,Whisky,Anna,Ben,Wilhelmina van der Berg\n2025-02-07,Oban 14,90,70,72';
    await pickFiles(page, 'Import', { 'club.csv': club });
    await tap('Anna', 'radio');
    await see('2 guest scores');
    await visit('import-club');
  });
}
