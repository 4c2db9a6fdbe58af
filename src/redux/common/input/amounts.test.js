import * as fc from 'fast-check';
import { readPour } from '../../records/journal/settings.js';
import { readBottleVolume } from '../../whisky/fields.js';
import { fromMl } from '../volume.js';
import { formatPrice, readPrice } from './prices.js';

test.each([
  ['70cl', 'ml', 700],
  ['1 L', 'ml', 1000],
  ['1,5 l', 'ml', 1500],
  ['0.375 Litres', 'ml', 375],
  ['750 ml', 'oz', 750],
  ['750 mL bottle', 'ml', 750],
  ['1,750 ml', 'oz', 1750],
  ['1.750 l', 'ml', 1750],
  ['1\u00a0000 ml', 'ml', 1000],
  ['750 oz', 'oz', 22180.125],
  ['70', 'cl', 700],
])('a bottle of %j in a field of %s holds %d ml', (text, unit, ml) => {
  expect(readBottleVolume(text, unit)).toEqual({ value: ml });
});

test.each([
  ['750', 'oz', 'That is unusually large. Did you mean 750 ml or 750 oz?', ['750 ml', '750 oz']],
  ['1750', 'oz', 'Volume must be between 0.17 and 1014.42 oz. Did you mean 1750 ml?', ['1750 ml']],
  ['1.75', 'ml', 'Volume must be between 5 and 30000 ml. Did you mean 1.75 l?', ['1.75 l']],
  ['1.75 ml', 'ml', 'Volume must be between 5 and 30000 ml.', []],
])('a bottle of %j in a field of %s is questioned', (text, unit, error, offers) => {
  expect(readBottleVolume(text, unit)).toEqual({ error, offers });
});

test('a pour of 30 in a field of ounces offers 30 ml', () => {
  expect(readPour('30', 'oz').offers).toEqual(['30 ml']);
});

test('any number of ounces reads back as typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 17, max: 15000 }), (hundredths) => {
      const { value } = readBottleVolume(String(hundredths / 100), 'oz');
      expect(fromMl(value, 'oz')).toBe(hundredths / 100);
    }),
    { seed: 2957, examples: [[400], [100], [170]] },
  );
});

test('ounces that format 1 stored as whole ml read back too', () => {
  expect([118, 30, 50, 700].map((ml) => fromMl(ml, 'oz'))).toEqual([4, 1, 1.7, 23.7]);
});

test.each([
  ['', null, null],
  ['39.90', 39.9, null],
  ['39,90\u00a0€', 39.9, '€'],
  ['£45', 45, '£'],
  ['US$ 1,250.50', 1250.5, 'US$'],
  ['1.250,50 EUR', 1250.5, 'EUR'],
  ['1,250', 1250, null],
  ['CHF 1’250.–', 1250, 'CHF'],
  ['1 299 kr', 1299, 'kr'],
])('a price of %j is %j %j', (text, value, currency) => {
  expect(readPrice(text)).toEqual({ value, currency });
});

test.each(['a gift', 'EUR', '-5', '1,25,0', '0.125'])('a price of %j is refused', (text) => {
  expect(readPrice(text).error).toMatch(/^Price must/);
});

test('a sign stands before a price, and a code after it', () => {
  expect([formatPrice(45, '£'), formatPrice(39.9, 'EUR')]).toEqual(['£45', '39.90 EUR']);
});
