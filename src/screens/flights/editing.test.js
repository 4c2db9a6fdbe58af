import { screen } from '@testing-library/react-native';
import { control, isOffered, launchWith, pours, shows, tab, tap, type } from '../../../test/app';
import { aBottle, aFlight, aRecord, aTasting } from '../../../test/records';

const [NONE, TRACE, MEDIUM, PEATY, HEAVY] = [
  'Glenkinchie',
  'Oban',
  'Talisker',
  'Caol Ila',
  'Ardbeg',
].map((name, peatLevel) => aBottle({ name, peatLevel }));
const FIVE = [NONE, TRACE, MEDIUM, PEATY, HEAVY];

async function open(name, records) {
  const app = await launchWith(records);
  await tab('Flights');
  await tap(name);
  return app;
}

function openSaved(lineup, { flight: fields, rated = [], bottles = FIVE } = {}) {
  const flight = aFlight(lineup, fields);
  const tastings = rated.map((bottle) => aTasting(bottle, { flightId: flight.id, rating: 88 }));
  return open('Burns Night', { bottles, tastings, flights: [flight] });
}

test.each([
  ['without', []],
  ['with', ['Pour earlier: Talisker']],
])('%s pending edits, a bottle renamed and deleted keeps its name and rating', async (_, edits) => {
  const app = await openSaved([NONE, TRACE, MEDIUM], { rated: [TRACE] });
  for (const edit of edits) await tap(edit);
  await tab('Cellar');
  await tap('Oban');
  await tap('Edit');
  await type('Name', 'Oban 14');
  await tap('Save');
  await tap('Delete bottle');
  await tap('Delete, keep');
  await tab('Flights');
  await tap('Mark done');
  await tap('Mark done');

  await app.restart();
  await tab('Flights');
  await tap('Burns Night');
  expect(isOffered('Rated 88: Oban 14')).toBe(true);
  expect(pours().indexOf('Oban 14')).toBe(1 + edits.length);
});

test('Saved is shown only once the plan is stored', async () => {
  const app = await open('Peat Ladder', { bottles: FIVE });
  app.database.failOn('setMany');
  await tap('Save plan');
  await tap('Save');
  expect([isOffered('Saved'), shows('Plan saved')]).toEqual([false, false]);
  app.database.heal();
  await tap('Retry');
  expect(isOffered('Saved')).toBe(true);
});

test('Rename stores the name alone', async () => {
  const app = await openSaved([NONE, TRACE, MEDIUM]);
  const [before] = app.journal().flights;
  await tap('Remove: Oban');
  await tap('Rename plan');
  await type('Name', 'Hogmanay');
  await tap('Save');
  expect(app.journal().flights).toEqual([
    {
      ...before,
      name: 'Hogmanay',
      updatedAt: expect.any(String),
      stamps: { name: expect.any(String) },
    },
  ]);
  expect(pours()).toEqual(['Glenkinchie', 'Talisker']);
  expect(isOffered('Save changes')).toBe(true);
});

test('a Pours number keeps what was tasted or chosen, and says when it can go no lower', async () => {
  await openSaved([NONE, TRACE, MEDIUM, HEAVY], { rated: [TRACE] });
  await tap('Swap: Ardbeg');
  await tap('Caol Ila');
  await tap('Pours 2', 'radio');
  expect(pours()).toEqual(['Oban', 'Caol Ila']);
  await tap('Add a pour');
  await tap('Talisker');
  await tap('Pours 2', 'radio');
  expect(pours()).toEqual(['Oban', 'Talisker', 'Caol Ila']);
  expect(shows('Pours that you chose or tasted stay')).toBe(true);
});

test.each([
  [[['Remove: Oban']]],
  [[['Swap: Oban'], ['Ardbeg']]],
  [[['Theme'], ['Gentle Intro']]],
  [[['Another lineup']]],
  [[['Pours 2', 'radio']]],
])('%j can be undone', async (taps) => {
  await openSaved([MEDIUM, NONE, TRACE]);
  for (const step of taps) await tap(...step);
  expect(pours()).not.toEqual(['Talisker', 'Glenkinchie', 'Oban']);
  await tap(/^Undo$/);
  expect(pours()).toEqual(['Talisker', 'Glenkinchie', 'Oban']);
  expect(control('Pours 3', 'radio')).toBeChecked();
  expect([isOffered('Theme: Peat Ladder'), isOffered('Saved')]).toEqual([true, true]);
});

test('Another lineup runs out with a message, and Undo leafs back', async () => {
  await open('Peat Ladder', { bottles: FIVE.slice(0, 4) });
  const seen = [pours()];
  for (let more = 0; more < 3; more += 1) {
    await tap('Another lineup');
    seen.push(pours());
  }
  expect(new Set(seen.map(String)).size).toBe(4);
  await tap('Another lineup');
  expect([shows('no other lineup'), pours()]).toEqual([true, seen[3]]);
  await tap('Undo last change');
  await tap('Undo last change');
  expect(pours()).toEqual(seen[1]);
});

test('kept and tried bottles are never proposed, and sealed ones not when only open ones are wanted', async () => {
  const bottles = [
    NONE,
    TRACE,
    { ...MEDIUM, status: 'sealed', levelPct: 100 },
    { ...PEATY, status: 'sealed', levelPct: 100, keepSealed: true },
    { ...HEAVY, owned: false },
  ];
  await open('Peat Ladder', { bottles });
  await tap('Pours 5', 'radio');
  expect(pours()).toEqual(['Glenkinchie', 'Oban', 'Talisker']);
  await tap('Open bottles only', 'checkbox');
  expect(pours()).toEqual(['Glenkinchie', 'Oban']);
  expect(shows('Sealed bottles are left out')).toBe(true);
});

test('the swap list does not blame a bottle for the user’s order', async () => {
  await openSaved([HEAVY, NONE, TRACE], {
    bottles: [...FIVE, aBottle({ name: 'Laphroaig', peatLevel: 4, levelPct: 45.71 })],
  });
  await tap('Swap: Oban');
  expect(control('Talisker')).toHaveTextContent(/Keeps the theme/);
  expect(control('Laphroaig')).toHaveTextContent(/Fails the theme check · 45% left/);
});

test('a gap leads to a wish, the wish to a bottle, and the plan then offers its pour', async () => {
  const bottles = [
    { ...NONE, region: 'Lowlands' },
    { ...HEAVY, region: 'Islay' },
  ];
  await open('Region Contrast', { bottles, wishes: [aRecord('wishes', { name: 'Anything' })] });
  await tap('Add to wishlist: A Highland whisky');
  expect(isOffered('Got it: Anything')).toBe(false);
  await tap('Got it: A Highland whisky');
  await type('Name', 'Clynelish');
  await type('ABV', '50');
  await tap('Save');
  expect(shows('Your cellar now has Clynelish for this plan')).toBe(true);
  await tap('Add this pour');
  expect(pours()).toEqual(['Glenkinchie', 'Ardbeg', 'Clynelish']);
  expect(shows('Gaps')).toBe(false);
});

test('unknown peat leaves a gap that Fill in details closes', async () => {
  const lagavulin = aBottle({ name: 'Lagavulin 16', peatLevel: null });
  await open('Peat Ladder', { bottles: [NONE, TRACE, lagavulin] });
  expect(pours()).toEqual(['Glenkinchie', 'Oban']);
  await tap('Fill in details');
  await tap('Accept: Lagavulin 16');
  await tap('Done');
  await tap('Add this pour');
  expect(shows('Readiness 100')).toBe(true);
});

test('Show all lists every plan, and one just marked done is in sight without it', async () => {
  const flights = ['A', 'B', 'C', 'D'].map((letter) =>
    aFlight([NONE, TRACE], { name: `Night ${letter}` }),
  );
  const listed = () => screen.getAllByText(/^Night /).map((text) => text.props.children);
  await launchWith({ bottles: FIVE, flights });
  await tab('Flights');
  expect(listed()).toEqual(['Night D', 'Night C']);
  await tap('Night D');
  await tap('Mark done');
  await tap('Mark done');
  await tap('Back');
  expect(listed()).toEqual(['Night C', 'Night B', 'Night D']);
  await tap('Show all 4');
  expect(listed()).toEqual(['Night C', 'Night B', 'Night A', 'Night D']);
});
