import { openWith } from '../../../../test/database.js';
import { aBottle, aFlight, aTasting, shown } from '../../../../test/records.js';
import { linkTo } from '../../records/kinds/bottleLink.js';
import { selectNoteStart } from './opening.js';
import { levelOfferAccepted } from './level.js';
import { saveNotes } from './saving.js';

const oban = aBottle({ name: 'Oban 14', levelPct: 50 });
const dram = aBottle({ name: 'Brora', owned: false });
const empty = aBottle({ name: 'Arran', status: 'empty', levelPct: 0 });
const flight = aFlight([oban]);
const tasting = aTasting(oban);
const records = { bottles: [oban, dram, empty], flights: [flight], tastings: [tasting] };

function save(app, given, rating = '88') {
  const links = { id: 'note', flightId: null, ...given };
  const start = selectNoteStart(app.state(), links);
  return app.store.dispatch(saveNotes({ links, start, form: { ...start.pristine, rating } }));
}

test.each([
  ['a new note of an open bottle', linkTo(oban), true],
  ['an edit', { ...linkTo(oban), id: tasting.id }, false],
  ['a note in a flight', { ...linkTo(oban), flightId: flight.id }, false],
  ['a note of a dram', linkTo(dram), false],
  ['a note of an empty bottle', linkTo(empty), false],
])(
  '%s is stored, and offered a level only if it poured from one',
  async (_, links, offersLevel) => {
    const app = await openWith(records);
    const outcome = save(app, links);
    expect([await outcome.stored, outcome.offersLevel]).toEqual([true, offersLevel]);
    expect(app.journal().tastings.filter(({ rating }) => rating === 88)).toHaveLength(1);
  },
);

test('nothing is stored without a rating', async () => {
  const app = await openWith(records);
  expect(save(app, linkTo(oban), '')).toBeNull();
  expect(app.journal().tastings).toEqual([tasting]);
});

test('a new dram that the journal has by now, under another spelling, is not added again', async () => {
  const app = await openWith(records);
  await save(app, { bottleId: null, bottleNameSnapshot: 'the brora', newDram: true }).stored;
  expect(app.journal().bottles).toHaveLength(3);
  expect(app.journal().tastings.find(({ id }) => id === 'note').bottleId).toBe(dram.id);
});

test.each([
  [null, 40],
  [25, 25],
])('the level offer records the pour, and a reading of %s leaves %i', async (reading, level) => {
  const app = await openWith({ bottles: [oban] });
  await app.save(levelOfferAccepted({ bottleId: oban.id, ml: 70, day: '2026-01-01' }, reading));
  expect(shown(app.journal())).toMatchObject({
    bottles: [{ levelPct: level }],
    pours: [{ ml: 70 }],
  });
});
