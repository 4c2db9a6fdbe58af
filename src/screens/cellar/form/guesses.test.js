import { fill, input, isOffered, launchWith, shows, tab, tap, type } from '../../../../test/app';
import { aBottle, aRecord, aTasting } from '../../../../test/records';

async function addBottle(name, records) {
  const app = await launchWith(records);
  await tap('Add bottle');
  await type('Name', name);
  return app;
}

async function gotIt(wish, records) {
  const app = await launchWith({ ...records, wishes: [aRecord('wishes', wish)] });
  await tab('More');
  await tap('Wishlist');
  await tap('Got it');
  return app;
}

/** Replaces the name as fingers do, by way of every length between. */
async function retype(name) {
  let text = input('Name').props.value;
  while (!name.startsWith(text)) await type('Name', (text = text.slice(0, -1)));
  while (text !== name) await type('Name', (text = name.slice(0, text.length + 1)));
}

async function saved(app, name) {
  await tap('Save');
  return app.journal().bottles.find((bottle) => bottle.owned && bottle.name === name);
}

describe('accepted details', () => {
  const LAGAVULIN = { distillery: 'Lagavulin', region: 'Islay', ageYears: 16, peatLevel: 4 };

  test.each([
    [
      'Glenlivet 12 40%',
      { distillery: 'Glenlivet', region: 'Speyside', ageYears: 12, abv: 40, peatLevel: 0 },
    ],
    ['Rab’s own 50%', { distillery: null, region: null, ageYears: null, abv: 50, peatLevel: null }],
    ['Lagavulin 16', { ...LAGAVULIN, abv: 43 }],
  ])('follow the name to %s', async (name, facts) => {
    const app = await addBottle('Lagavulin 16 43%');
    await tap('Use these details');
    await retype(name);
    expect(await saved(app, name)).toMatchObject(facts);
  });

  test('leave no ABV behind for another whisky', async () => {
    await addBottle('Lagavulin 16 43%');
    await tap('Use these details');
    await retype('Lagavulin 8');
    expect(input('ABV').props.value).toBe('');
  });

  test('stop following once they are edited, and the others follow a typed distillery', async () => {
    const app = await addBottle('Lagavulin 16 43%');
    await tap('Use these details');
    await tap('More details');
    await fill({ ABV: '48', Distillery: 'Glenlivet', Name: 'Mystery 12 40%' });
    expect(await saved(app, 'Mystery 12 40%')).toMatchObject({
      abv: 48,
      distillery: 'Glenlivet',
      region: 'Speyside',
      ageYears: 12,
      peatLevel: 0,
    });
  });

  test('lose their peat when the spirit is gin', async () => {
    const app = await addBottle('Kilchoman Rockside 43%');
    await tap('Use these details');
    await tap('More details');
    await tap('Gin', 'radio');
    expect(isOffered('Peat 0', 'radio')).toBe(false);
    expect(await saved(app, 'Kilchoman Rockside 43%')).toMatchObject({ peatLevel: 0 });
  });
});

test('a stored bottle keeps its facts when it is renamed', async () => {
  const facts = { distillery: 'Lagavulin', region: 'Islay', ageYears: 16, abv: 43, peatLevel: 4 };
  const app = await launchWith({ bottles: [aBottle({ name: 'Lagavulin 16', ...facts })] });
  await tap('Lagavulin 16');
  await tap('Edit bottle');
  await type('Name', 'Dad’s favorite');
  expect(await saved(app, 'Dad’s favorite')).toMatchObject(facts);
});

describe('another spirit', () => {
  test.each([
    ['Hampden 8 Jamaican Rum', 'rum'],
    ['Fortaleza Blanco Tequila', 'agave'],
    ['Balvenie 14 Rum Cask', 'whisky'],
  ])('%s is saved as %s, even without the suggestion', async (name, spiritType) => {
    const app = await addBottle(name);
    await type('ABV', '46');
    expect(await saved(app, name)).toMatchObject({ spiritType });
  });

  test('is offered its own style, regions and casks, and no peat', async () => {
    const bottles = [aBottle({ region: 'Speyside', caskType: 'PX sherry' })];
    await addBottle('Siembra Blanco Tequila', { bottles });
    await tap('Use these details');
    await tap('More details');
    expect(input('Style').props.value).toBe('Blanco');
    const offers = ['Use Jalisco', 'Use Unaged', 'Use Speyside', 'Use PX sherry'];
    expect(offers.map((name) => isOffered(name))).toEqual([true, true, false, false]);
    expect(isOffered('Peat 0', 'radio')).toBe(false);
  });

  test('that the user chose stays, whatever the name says', async () => {
    const app = await addBottle('Rab’s');
    await tap('More details');
    await tap('Other', 'radio');
    await fill({ Name: 'Rab’s rum punch', ABV: '20' });
    expect(await saved(app, 'Rab’s rum punch')).toMatchObject({ spiritType: 'other' });
  });
});

describe('Got it', () => {
  test('on a planner’s wish asks for a name, and takes no strength from it', async () => {
    const app = await gotIt({ name: 'A whisky at 46%', abv: 46 });
    await tap('Save');
    expect(['Give the bottle a name', 'Enter the ABV'].every(shows)).toBe(true);
    await type('Name', 'Glenfarclas 105 60%');
    await tap('Use these details');
    expect(await saved(app, 'Glenfarclas 105 60%')).toMatchObject({ abv: 60 });
    expect(app.journal().wishes).toEqual([]);
  });

  test.each([
    ['Talisker 10', 'Islands'],
    ['Rab’s own', 'Speyside'],
  ])('on “A Speyside whisky” gives %s the region %s', async (Name, region) => {
    const app = await gotIt({ name: 'A Speyside whisky', region: 'Speyside' });
    await fill({ Name, ABV: '46' });
    expect(await saved(app, Name)).toMatchObject({ region });
  });

  test('takes the label of the empty bottle, and nothing of its purchase', async () => {
    const purchase = { price: 45, currency: '£', location: 'Hall', cameFrom: 'Mei', batch: '7' };
    const empty = aBottle({ name: 'Oban 14', levelPct: 0, caskType: 'Sherry', ...purchase });
    const app = await gotIt({ name: 'Oban 14', sourceId: empty.id }, { bottles: [empty] });
    await tap('Save');
    expect(app.journal().bottles.find(({ id }) => id !== empty.id)).toMatchObject({
      caskType: 'Sherry',
      ...Object.fromEntries(Object.keys(purchase).map((field) => [field, null])),
    });
  });

  test.each([
    ['on the wishlist', 'Talisker 10'],
    ['in the form', 'Talisker 25'],
  ])('on a wish that is renamed %s leaves its dram alone', async (_, name) => {
    const dram = aBottle({ name: 'Talisker 25', owned: false, ageYears: 25, abv: 45.8 });
    const records = { bottles: [dram], tastings: [aTasting(dram, { rating: 93 })] };
    const app = await gotIt({ name, sourceId: dram.id }, records);
    await fill({ Name: 'Talisker 10', ABV: '45.8' });
    expect((await saved(app, 'Talisker 10')).ageYears).not.toBe(25);
    expect(app.journal()).toMatchObject({ bottles: [{}, dram], tastings: records.tastings });
  });
});

describe('a new bottle that was tried and wished for', () => {
  const dram = aBottle({
    name: 'Ledaig 10',
    owned: false,
    abv: null,
    region: 'Mull',
    notes: 'Bar',
  });
  const records = {
    bottles: [dram],
    tastings: [aTasting(dram)],
    wishes: [aRecord('wishes', { name: 'Ledaig Ten', note: 'Under 50' })],
  };

  test('becomes that dram and grants that wish, with Undo', async () => {
    const app = await addBottle('ledaig 10yo', records);
    await type('ABV', '46.3');
    await tap('Save');
    expect(app.journal()).toMatchObject({
      bottles: [
        { id: dram.id, owned: true, status: 'sealed', levelPct: 100, abv: 46.3, region: 'Mull' },
      ],
      wishes: [],
    });
    expect(app.journal().bottles[0].notes).toBe('Under 50\n\nBar');
    await tap('Undo');
    expect(app.journal()).toMatchObject({
      bottles: [{ name: 'Ledaig 10', owned: false, abv: null }],
      wishes: [{ name: 'Ledaig Ten' }],
    });
  });

  test('leaves both alone if the user says so', async () => {
    const app = await addBottle('Ledaig 10', records);
    await type('ABV', '46.3');
    await tap('You have tried this: bring its 1 tasting along', 'checkbox');
    await tap('It is on your wishlist', 'checkbox');
    await tap('Save');
    expect(app.journal().bottles).toContainEqual(dram);
    expect(app.journal()).toMatchObject({ bottles: [{}, {}], wishes: records.wishes });
  });
});
