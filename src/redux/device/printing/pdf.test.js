import { Platform } from 'react-native';
import { files, Paths, putFile } from '../../../../test/native/expo-file-system.js';
import { printer } from '../../../../test/native/expo-print.js';
import { shareSheet } from '../../../../test/native/react-native-share.js';
import { html, withStyle } from './html.js';
import { fileNameOf, paperFor } from './paper.js';
import { printDocument } from './printDocument.js';

describe('the html tag', () => {
  test('escapes text, in an element and in an attribute', () => {
    const typed = `<b a="1" b='2'>&amp;`;
    const escaped = '&lt;b a=&quot;1&quot; b=&#39;2&#39;&gt;&amp;amp;';
    expect(html`<i title="${typed}">${typed}</i>`.text).toBe(
      `<i title="${escaped}">${escaped}</i>`,
    );
  });

  test('keeps its own markup and a zero, and leaves out what is absent', () => {
    expect(html`${[html`<br />`, '<br />']}${0}${false}${null}${undefined}`.text).toBe(
      '<br />&lt;br /&gt;0',
    );
  });

  test('sets right-to-left text apart, fact by fact and line by line', () => {
    const marked = (text) => html`${text}`.text.replace(/\u2068/g, '[').replace(/\u2069/g, ']');
    expect(marked('תל אביב · 46% · دبي\nPeat.')).toBe('[תל אביב] · [46%] · [دبي]\n[Peat.]');
    expect(marked('山崎 · 46% 🥃')).toBe('山崎 · 46% 🥃');
  });

  test('added rules come last in the head, as they are', () => {
    expect(withStyle('<head>a</head>b', '$&')).toBe('<head>a<style>$&</style></head>b');
  });
});

test.each([
  ['2025-06-14 Glen Scotia 15', '2025-06-14 Glen Scotia 15'],
  ['2025-06-14 Springbank 12 / 57.1% #3?', '2025-06-14 Springbank 12 57.1 3'],
  ['Tasting mat - ..\\a:b\n"c"...', 'Tasting mat - .. a b c'],
  ['Blind key - 山崎 🥃', 'Blind key - 山崎 🥃'],
  [`a${'🥃'.repeat(120)}`, `a${'🥃'.repeat(59)}`],
])('the file of %j is named %j', (name, file) => expect(fileNameOf(name)).toBe(file));

test.each([
  ['en-US', 612],
  ['fr-CA', 612],
  ['en-US-u-hc-h23', 612],
  ['en-GB', 595],
  ['ja-JP-u-ca-japanese', 595],
  ['de', 595],
])('paper in %s is %d points wide', (locale, width) => expect(paperFor(locale).width).toBe(width));

describe('printing on a phone', () => {
  const print = () => printDocument({ name: 'A/B', html: '<head></head>Text' }, () => {});
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['ios', ''],
    ['android', 'fonts/'],
  ])('%s has the fonts inline, and the margins once', async (os, folder) => {
    jest.replaceProperty(Platform, 'OS', os);
    putFile(`${Paths.bundle.uri}${folder}Cabin-Regular.ttf`, 'regular');
    putFile(`${Paths.bundle.uri}${folder}Cabin-SemiBold.ttf`, 'semibold');
    await print();
    const [job] = printer.jobs;
    expect(job.html).toContain(`Cabin-Regular;src:url(data:font/ttf;base64,${btoa('regular')})`);
    expect(job.html).toContain(`Cabin-SemiBold;src:url(data:font/ttf;base64,${btoa('semibold')})`);
    expect(job.html.includes('@page{margin:0}')).toBe(os === 'ios');
    expect(job.margins).toEqual({ top: 40, right: 40, bottom: 40, left: 40 });
  });

  test('a font that can’t be read does not stop the PDF, and only the last PDF is kept', async () => {
    await print();
    await print();
    expect(shareSheet.shared[1]).toMatchObject({ name: 'A B.pdf', type: 'application/pdf' });
    expect(files.size).toBe(1);
  });
});
