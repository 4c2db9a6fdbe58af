import { bottleSchema, bottleToForm, formToBottle } from '../../features/cellar/form.js';
import { formToTasting, tastingSchema } from '../../features/tastings/form.js';
import { bottles } from '../../records/kinds/bottles.js';
import { blankTastingForm } from '../../records/kinds/unfinishedNotes.js';
import { abvText, readAbv } from '../../whisky/fields.js';

/** The record that a form gives, or the message that refuses it. */
function submit(schema, form, toRecord) {
  try {
    schema.validateSync(form);
  } catch (error) {
    return error.message;
  }
  return toRecord(form);
}

function bottleFrom(fields, volumeUnit = 'ml', strengthUnit = 'abv') {
  const units = { volumeUnit, strengthUnit };
  const blank = bottles.create({ id: 'b', owned: true });
  const form = { ...bottleToForm(blank, units), name: 'Oban', abv: '43', ...fields };
  return submit(bottleSchema({ original: blank }, units), form, () =>
    formToBottle(form, blank, units),
  );
}

function tastingFrom(fields) {
  const form = { ...blankTastingForm(), rating: '80', ...fields };
  return submit(tastingSchema(), form, () => formToTasting(form));
}

describe('a bottle', () => {
  test.each([
    ['133 proof', 'abv', 66.5],
    ['116,8 Proof', 'abv', 58.4],
    ['100° US proof', 'abv', 50],
    ['133', 'proof', 66.5],
    ['46,3 %', 'proof', 46.3],
    ['40 proof', 'proof', 20],
    ['46', 'proof', 'That is unusually weak. Did you mean 46% or 46 proof?'],
    ['190 proof', 'abv', 'Proof must be between 2 and 160.'],
    ['100 UK proof', 'abv', 'Proof must be a number, like 92.6.'],
    ['', 'proof', 'Enter the proof from the label.'],
  ])('a strength of %j, in %s, gives %s', (abv, unit, expected) => {
    const result = bottleFrom({ abv }, 'ml', unit);
    expect(result.abv ?? result).toBe(expected);
  });

  test('any ABV reads back from its proof', () => {
    const all = Array.from({ length: 7901 }, (_, at) => (100 + at) / 100);
    expect(all.filter((abv) => readAbv(abvText(abv, 'proof'), 'proof').value !== abv)).toEqual([]);
  });

  test.each(['46.3', '46,3', ' 46.3 ', '46.3%', '46,3 % vol', '46.30', '\u00a046.3\u00a0%'])(
    'ABV %j is 46.3',
    (abv) => {
      expect(bottleFrom({ abv }).abv).toBe(46.3);
    },
  );

  test.each(['4o', '1e2', '46.3.1', '4 6', '0x2e', '46 ml', '%', 'Infinity', '4'.repeat(100000)])(
    'malformed ABV %# is no number',
    (abv) => expect(bottleFrom({ abv })).toBe('ABV must be a number, like 46.3.'),
  );

  test.each([
    [{ abv: '1' }, { abv: 1 }],
    [{ abv: '80' }, { abv: 80 }],
    [{ ageYears: '' }, { ageYears: null }],
    [{ ageYears: ' nas ' }, { ageYears: null }],
    [{ ageYears: '0' }, { ageYears: 0 }],
    [{ ageYears: '12 Years' }, { ageYears: 12 }],
    [{ ageYears: '18-year-old' }, { ageYears: 18 }],
    [{ ageYears: 'Aged 18 years' }, { ageYears: 18 }],
    [{ volume: '1000 ML' }, { volumeMl: 1000 }],
    [{ levelPct: '70 %' }, { levelPct: 70, status: 'open' }],
    [{ levelPct: '-0' }, { levelPct: 0, status: 'empty' }],
    [{ levelPct: '70', openedAt: '2020-02-29' }, { openedAt: '2020-02-29' }],
    [{ name: '🥃'.repeat(120) }, { name: '🥃'.repeat(120) }],
    [{ notes: 'x'.repeat(20000) }, { notes: 'x'.repeat(20000) }],
    [{ caskType: 'First-fill EX-bourbon' }, { caskType: 'First-fill EX-bourbon' }],
  ])('accepted input %#', (fields, stored) => expect(bottleFrom(fields)).toMatchObject(stored));

  test.each([
    [{ abv: '' }, 'Enter the ABV'],
    [{ abv: '0.9' }, /between 1 and 80%.$/],
    [{ abv: '92' }, 'If the label says 92 US proof, that is 46%'],
    [{ abv: '46.333' }, '2 decimals'],
    [{ name: '   ' }, 'Give the bottle a name'],
    [{ name: 'x'.repeat(121) }, '120 characters'],
    [{ distillery: 'x'.repeat(121) }, '120 characters'],
    [{ region: 'x'.repeat(121) }, '120 characters'],
    [{ caskType: 'x'.repeat(121) }, '120 characters'],
    [{ notes: 'x'.repeat(20001) }, '20,000 characters'],
    [{ ageYears: '61' }, 'between 0 and 60'],
    [{ ageYears: '12,5' }, 'whole number'],
    [{ levelPct: '101' }, 'between 0 and 100'],
    [{ volume: '1,000' }, 'ambiguous'],
    [{ volume: '1.750' }, 'Type 1750 or 1.75'],
    [{ volume: '0,7' }, 'between 5 and 30000 ml'],
    [{ volume: '70 pints' }, 'like 700 ml'],
    [{ status: 'open', openedAt: '2999-01-01' }, 'future'],
    [{ status: 'open', openedAt: '2025-02-30' }, 'full date'],
    [{ status: 'open', openedAt: '' }, 'full date'],
  ])('refused input %#', (fields, message) => expect(bottleFrom(fields)).toMatch(message));

  test('ounces are stored as ml', () => {
    expect(bottleFrom({ volume: '25,4 fl oz' }, 'oz').volumeMl).toBe(751.1669);
    expect(bottleFrom({ volume: '1,000' }, 'oz')).toMatch('ambiguous');
  });
});

describe('a tasting', () => {
  test.each([
    [{ rating: ' 0 ' }, { rating: 0, waterMl: 0 }],
    [{ rating: '88/100' }, { rating: 88 }],
    [{ water: '3 ml' }, { waterMl: 3, waterMeasure: 'ml' }],
    [{ water: '' }, { waterMl: 0, waterMeasure: null }],
    [{ water: '0' }, { waterMl: 0, waterMeasure: 'drops' }],
    [{ water: '7 drops' }, { waterMl: 0.35 }],
    [{ water: '2,5 ml', waterMeasure: 'ml' }, { waterMl: 2.5 }],
    [{ water: '1', waterMeasure: 'oz' }, { waterMl: 29.5735 }],
  ])('%j is stored as %j', (fields, stored) => expect(tastingFrom(fields)).toMatchObject(stored));

  test.each([
    [{ rating: '' }, 'Give it a rating'],
    [{ rating: '87.5' }, 'whole number'],
    [{ rating: '101' }, 'between 0 and 100'],
    [{ water: '3 splashes' }, 'like 3 drops'],
    [{ water: '1,000', waterMeasure: 'ml' }, 'ambiguous'],
    [{ color: 'x'.repeat(121) }, '120 characters'],
    [{ finish: 'x'.repeat(20001) }, '20,000 characters'],
    [{ date: '' }, 'full date'],
  ])('refused input %#', (fields, message) => expect(tastingFrom(fields)).toMatch(message));
});
