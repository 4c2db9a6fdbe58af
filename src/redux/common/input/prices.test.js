const { NumberFormat } = Intl;

/** The module as it loads on a device with that locale. */
function pricesIn(locale) {
  jest.resetModules();
  const spy = jest.spyOn(Intl, 'NumberFormat');
  spy.mockImplementation((given, options) => new NumberFormat(given ?? locale, options));
  return require('./prices.js');
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['en-US', '€125,000', '1,250.50 CHF'],
  ['de-DE', '€125.000', '1.250,50 CHF'],
  ['en-IN', '€1,25,000', '1,250.50 CHF'],
])('amounts are grouped as %s does, and a field still reads back', (locale, whole, cents) => {
  const { formatPrice, priceText, readPrice } = pricesIn(locale);
  expect([formatPrice(125000, '€'), formatPrice(1250.5, 'CHF')]).toEqual([whole, cents]);
  for (const price of [125000, 1250.5]) expect(readPrice(priceText(price)).value).toBe(price);
});

test('a sum that is whole but for rounding shows no cents', () => {
  expect(pricesIn('en-US').formatPrice(0.1 * 3 * 10, '£')).toBe('£3');
});
