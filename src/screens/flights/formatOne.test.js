import { launch, shows, tab, tap } from '../../../test/app';
import { memoryDatabase } from '../../../test/database';
import formatOne from '../../../test/fixtures/format-1.json';

test('a pour that was tasted in 0.1.0 had its level offered then, and is not lowered again', async () => {
  const tasted = formatOne['tasting:t000005'].replace('"f2"', '"f1"');
  const app = await launch(memoryDatabase({ ...formatOne, 'tasting:t000005': tasted }));
  await tap('Later');
  await tab('Flights');
  await tap('Burns Night');
  await tap('Mark done');
  expect(shows('55% →')).toBe(false);
  await tap('Mark done');
  expect(app.journal().bottles.map(({ levelPct }) => Math.floor(levelPct))).toEqual([55, 0, 83]);
});
