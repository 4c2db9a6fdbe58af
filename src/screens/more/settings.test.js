import { input, launchWith, shows, tab, tap, type } from '../../../test/app';
import { aBottle } from '../../../test/records';
import { mlLeft } from '../../redux/records/kinds/bottleLevel';
import { selectSettings } from '../../redux/records/journal/settings';
import { formatVolume, toMl } from '../../redux/common/volume';

async function openSettings(records) {
  const app = await launchWith(records);
  await tab('More');
  return app;
}

test('an American sets proof, ounces and 750 ml with three taps', async () => {
  const before = await openSettings();
  await tap('US proof', 'radio');
  await tap('oz', 'radio');
  await tap('Use 750 ml');
  await before.restart();
  await tap('Add bottle');
  expect([input('Proof').props.value, shows('25.4 oz')]).toEqual(['', true]);
});

test('a bottle size in the wrong unit is questioned, and changes nothing', async () => {
  const app = await openSettings({ settings: { volumeUnit: 'oz', bottleMl: 500 } });
  for (const text of ['7', '75', '750']) await type('Usual bottle size', text);
  expect(app.storedJournal().settings.bottleMl).toBe(500);
  await tap('Use 750 ml');
  expect(app.storedJournal().settings.bottleMl).toBe(750);
});

test('the usual pour takes what it reads, in either unit', async () => {
  const app = await openSettings();
  const sample = aBottle({ volumeMl: toMl(4, 'oz'), levelPct: 100 });
  const pourMl = () => selectSettings(app.store.getState()).pourMl;
  await tap('oz', 'radio');
  expect(input('Usual pour').props.value).toBe('1');
  expect(formatVolume(mlLeft(sample) - pourMl(), 'oz')).toBe('3 oz');
  await tap('ml', 'radio');
  expect(pourMl()).toBe(30);
});
