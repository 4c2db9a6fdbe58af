import { isOffered, launchWith, shows, tab, tap } from '../../../test/app';
import { disk, Paths, putFile } from '../../../test/native/expo-file-system';
import { printer } from '../../../test/native/expo-print';
import { shareSheet } from '../../../test/native/react-native-share';
import { aBottle, aFlight, aTasting } from '../../../test/records';
import { blindKey, blindMat, tastingMat } from './printing';

/** What a reader sees on a page. */
const textOf = (html) =>
  String(html)
    .replace(/<head>[^]*<\/head>|<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();

const lagavulin = aBottle({
  name: 'Lagavulin 16',
  distillery: 'Lagavulin',
  region: 'Islay',
  caskType: 'Refill sherry',
  ageYears: 16,
  abv: 43,
  peatLevel: 4,
  price: 79,
});
const springbank = aBottle({ name: 'Springbank CV', abv: 46 });

async function openTasting(bottle, fields, records) {
  const app = await launchWith({
    bottles: [bottle],
    tastings: [aTasting(bottle, fields)],
    ...records,
  });
  await tab('Tastings');
  await tap(bottle.name);
  await tap('Share');
  return app;
}

describe('a tasting’s card', () => {
  test('reaches the share sheet with its facts, notes, wheel, rating and photo', async () => {
    putFile(`${Paths.document.uri}photos/full/dram.jpg`, 'pixels');
    const flight = aFlight([lagavulin, springbank]);
    await openTasting(
      lagavulin,
      {
        place: 'The Pot Still',
        color: 'Old gold',
        nose: 'iodine',
        palate: 'ham',
        finish: 'embers',
        comment: 'Buy again',
        wheel: [0, 0, 0, 0, 0, 5, 0, 0, 0, 0, 0, 2],
        glassware: 'tulip',
        waterMl: 0.15,
        waterMeasure: 'drops',
        rating: 91,
        photoName: 'dram.jpg',
        flightId: flight.id,
      },
      { flights: [flight] },
    );
    await tap('Place', 'checkbox');
    await tap('Export PDF card');

    const [{ name, type, bytes }] = shareSheet.shared;
    expect([name, type]).toEqual(['2025-06-14 Lagavulin 16.pdf', 'application/pdf']);
    expect(textOf(bytes)).toBe(
      'Tasting note · 14 Jun 2025 · The Pot Still Lagavulin 16 91 of 100 ' +
        'Distillery Lagavulin Region Islay Age 16 years ABV 43% Cask Refill sherry Peat Heavy peat ' +
        'Glass Tulip Water 3 drops Flight Burns Night ' +
        'fruity floral sweet spicy woody smoky 5 peaty nutty malty vanilla citrus briny 2 ' +
        'Color Old gold Nose iodine Palate ham Finish embers Comment Buy again',
    );
    expect(String(bytes)).toContain(`src="data:image/jpeg;base64,${btoa('pixels')}"`);
  });

  test('leaves out what is unknown, and a photo whose file is gone', async () => {
    const dram = aBottle({ name: 'A dram', owned: false, abv: null, peatLevel: null });
    await openTasting(dram, { rating: 0, blind: true, photoName: 'gone.jpg' });
    await tap('Export PDF card');
    expect(textOf(printer.jobs[0].html)).toBe('Tasted blind · 14 Jun 2025 A dram 0 of 100');
    expect(printer.jobs[0].html).not.toContain('<img');
  });

  test('dismissing the sheet is no error', async () => {
    await openTasting(lagavulin);
    shareSheet.dismissed = true;
    await tap('Export PDF card');
    expect(printer.jobs).toHaveLength(1);
    expect(shows('The PDF failed')).toBe(false);
    expect(isOffered('Export PDF card')).toBe(true);
  });

  test('a failure names its cause and changes nothing, and a second try clears it', async () => {
    const app = await openTasting(lagavulin);
    const before = app.journal();
    printer.failure = new Error('An error occured while writing the PDF data');
    await tap('Export PDF card');
    expect(shows('The cause: An error occured while writing the PDF data')).toBe(true);

    disk.full = true;
    await tap('Export PDF card');
    expect(shows('No space left on device')).toBe(true);
    expect(shareSheet.shared).toEqual([]);
    expect(app.journal()).toBe(before);

    disk.full = false;
    await tap('Export PDF card');
    expect(shows('The PDF failed')).toBe(false);
    expect(shareSheet.shared).toHaveLength(1);
  });
});

describe('the sheets of a flight', () => {
  const LINES = 'Nose Palate Finish';

  test('a mat numbers and names the pours in their order', () => {
    const flight = { name: 'Burns Night', date: '2026-01-25', theme: 'peatLadder' };
    expect(textOf(tastingMat(flight, [springbank, lagavulin]).html)).toBe(
      'Tasting mat · 25 Jan 2026 · Peat Ladder Burns Night ' +
        `1 ${LINES} Springbank CV 46% ABV 2 ${LINES} Lagavulin 16 43% ABV · Islay · Refill sherry`,
    );
  });

  test('a blind mat and its score sheet have a letter for each glass', () => {
    const bands = 'Under 46% 46–55% 55.1–60% Over 60% NAS Under 10 10–14 15–20 21 and over';
    expect(textOf(blindMat('Friday', 3).html)).toContain(
      `Blind tasting Friday A ${LINES} B ${LINES} C ${LINES} Score sheet Friday ` +
        'Taster Glass Region Cask ABV Age Bottle Points ' +
        `A ${bands} B ${bands} C ${bands} Each right guess scores 2 points.`,
    );
  });

  test('the key has what the guesses are scored against', () => {
    const guest = aBottle({ name: 'A guest’s', owned: false, abv: null });
    expect(textOf(blindKey('Friday', [guest, springbank, lagavulin]).html)).toContain(
      'A A guest’s B Springbank CV 46% ABV · NAS C Lagavulin 16 Islay · Refill sherry · 43% ABV · 16 years',
    );
  });

  test('markup in any of their texts stays text', () => {
    const name = '</title></style><script>&';
    const pours = [{ name, region: name, caskType: name }];
    for (const { html } of [
      tastingMat({ name }, pours),
      blindMat(name, 2),
      blindKey(name, pours),
    ]) {
      expect(html).not.toContain('<script>');
      expect(html).toContain('&lt;/title&gt;&lt;/style&gt;&lt;script&gt;&amp;');
    }
  });
});
