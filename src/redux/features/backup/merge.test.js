import { readFileSync } from 'node:fs';
import { Device, exchange, fakeClock } from '../../../../test/device.js';
import { recordsShown } from '../../../../test/mergeModel.js';
import {
  aBottle,
  aFlight,
  aRecord,
  aTasting,
  bottleDeleted,
  journalOf,
} from '../../../../test/records.js';
import { withRound } from '../../../../test/rounds.js';
import { DEFAULT_SETTINGS } from '../../records/journal/settings.js';
import { shownLevel } from '../../records/kinds/bottleLevel.js';
import { bottleEdited, favoriteToggled, levelSet } from '../../records/kinds/bottles.js';
import { flightEdited } from '../../records/kinds/flights.js';
import { guessChanged } from '../../records/kinds/guesses.js';
import { tastingEdited } from '../../records/kinds/tastings.js';
import { selectBottlesById } from '../../records/selectors/bottles.js';
import { revealAction } from '../blind/reveal.js';
import { levelsLowered } from '../blind/steps.js';
import { bottleToForm, changesIn } from '../cellar/form.js';
import { formSaved, formStartOf } from '../cellar/formStart.js';
import { dropsFor, flightFinished } from '../flights/done.js';
import { planOf } from '../flights/flight.js';
import { blindNoteLinks } from '../tastings/blindNotes.js';
import { newDramLinks } from '../tastings/drams.js';
import { linksOf, newNoteLinks } from '../tastings/form.js';
import { tastingMoved, tastingRemoved } from '../tastings/moving.js';

const HOUR = 3600 * 1000;
const SHEET =
  'Name,ABV,Level,Rating,Date\nOban 14,43,80,85,2025-01-02\nJura 10,40,60,80,2025-01-03';

const oban = aBottle({ name: 'Oban 14', levelPct: 80 });
const jura = aBottle({ name: 'Jura 10', levelPct: 80 });
const cellar = journalOf({ bottles: [oban, jura] });

const twoOf = (journal) => [new Device(journal), new Device(journal)];
const later = (ms = HOUR) => jest.setSystemTime(Date.now() + ms);
const obanOn = ({ shown }) => shown.bottles.find(({ name }) => name === 'Oban 14');
const levelOn = (device) => shownLevel(obanOn(device).levelPct);
const dropsOn = (device, flight) =>
  dropsFor(flight.bottleIds, selectBottlesById(device.state), flight);

/** Resolves to what both devices show afterwards. */
async function exchanged(phone, tablet) {
  later();
  await exchange(phone, tablet);
  expect(recordsShown(tablet)).toEqual(recordsShown(phone));
  return phone.shown;
}

beforeEach(() => fakeClock(new Date(2026, 0, 1)));
afterEach(() => jest.useRealTimers());

describe('an import is older than any edit', () => {
  const edits = { notes: 'Salty', photoName: 'oban.jpg' };

  test.each([false, true])(
    'of the same sheet, the new device restoring first: %s',
    async (isNewFirst) => {
      const devices = twoOf(journalOf());
      const [old, fresh] = devices;
      await old.import(SHEET);
      old.dispatch(bottleEdited(obanOn(old).id, edits));
      old.dispatch(levelSet(obanOn(old).id, 55));
      later();
      await fresh.import(SHEET);
      const { bottles } = await exchanged(...(isNewFirst ? devices.reverse() : devices));
      expect(bottles).toMatchObject([{ name: 'Jura 10' }, { ...edits, levelPct: 55 }]);
    },
  );

  test('of the app’s own files, which carry no photos and have the pours in their levels', async () => {
    const bottle = { ...oban, photoName: 'oban.jpg' };
    const old = new Device(
      journalOf({ bottles: [bottle], tastings: [aTasting(oban, { photoName: 'glass.jpg' })] }),
    );
    old.pour(oban, 70);
    const fresh = new Device();
    await fresh.import(await old.exportCsv());
    expect(await exchanged(fresh, old)).toMatchObject({
      bottles: [{ photoName: 'oban.jpg', levelPct: 70 }],
      tastings: [{ photoName: 'glass.jpg' }],
    });
  });
});

test('edits of different fields all stay, and the later edit of one field wins', async () => {
  const [phone, tablet] = twoOf(cellar);
  phone.dispatch(
    bottleEdited(oban.id, { notes: 'Salty', photoName: 'oban.jpg', location: 'Hall' }),
  );
  later();
  tablet.dispatch(favoriteToggled(oban.id));
  tablet.dispatch(bottleEdited(oban.id, { location: 'Attic' }));
  await exchanged(phone, tablet);
  expect(obanOn(phone)).toMatchObject({
    notes: 'Salty',
    photoName: 'oban.jpg',
    favorite: true,
    location: 'Attic',
  });
});

test('an edit outranks one that it was made over, though its clock is a day behind', async () => {
  const [phone, tablet] = twoOf(cellar);
  phone.dispatch(bottleEdited(oban.id, { location: 'Hall' }));
  await tablet.restore(await phone.backUp());
  later(-24 * HOUR);
  tablet.dispatch(bottleEdited(oban.id, { location: 'Attic' }));
  await exchanged(phone, tablet);
  expect(obanOn(phone).location).toBe('Attic');
});

describe('a deletion', () => {
  test('reaches the other device, as does Got it on a wish', async () => {
    const wish = aRecord('wishes', { name: 'Brora 30', abv: 50 });
    const [phone, tablet] = twoOf(journalOf({ bottles: [oban], wishes: [wish] }));
    phone.dispatch(bottleDeleted({ bottle: oban, keepTastings: false }));
    const start = formStartOf(tablet.shown, { wishId: wish.id }, 'brora');
    tablet.dispatch(
      formSaved(bottleToForm(start.original, DEFAULT_SETTINGS), start, DEFAULT_SETTINGS),
    );
    expect(await exchanged(phone, tablet)).toMatchObject({
      bottles: [{ name: 'Brora 30' }],
      wishes: [],
    });
    expect(tablet.recentlyDeleted.map(({ title }) => title).sort()).toEqual([
      'Brora 30',
      'Oban 14',
    ]);
  });

  test('gives way to a later edit, and to its Undo', async () => {
    const [phone, tablet] = twoOf(cellar);
    phone.dispatch(bottleDeleted({ bottle: oban, keepTastings: false }));
    const undo = phone.dispatch(bottleDeleted({ bottle: jura, keepTastings: false }));
    later();
    tablet.dispatch(favoriteToggled(oban.id));
    await tablet.restore(await phone.backUp());
    undo();
    expect((await exchanged(phone, tablet)).bottles).toHaveLength(2);
  });

  test('spares a note that its device had not seen, which keeps the bottle’s name', async () => {
    const [phone, tablet] = twoOf(cellar);
    tablet.save(newNoteLinks({ ...oban, name: 'Obn' }), { rating: '90' });
    later();
    phone.dispatch(bottleDeleted({ bottle: oban, keepTastings: false }));
    phone.emptyRecentlyDeleted();
    expect((await exchanged(phone, tablet)).tastings).toMatchObject([
      { rating: 90, bottleNameSnapshot: 'Oban 14' },
    ]);
  });

  test('is not what the Undo of a restore is', async () => {
    const [phone, tablet] = [new Device(cellar), new Device()];
    (await tablet.restore(await phone.backUp()))();
    expect(tablet.journal).toEqual(journalOf());
    expect((await exchanged(phone, tablet)).bottles).toHaveLength(2);
  });
});

describe('a level', () => {
  test('is lowered by the pours of both devices', async () => {
    const [phone, tablet] = twoOf(cellar);
    phone.pour(oban);
    tablet.pour(oban);
    await exchanged(phone, tablet);
    expect(levelOn(phone)).toBe(71);
  });

  test('that is read takes the place of earlier pours, until the reading is undone', async () => {
    const [phone, tablet] = twoOf(cellar);
    tablet.pour(oban, 70);
    later();
    const undo = phone.dispatch(levelSet(oban.id, 50));
    later();
    tablet.pour(oban, 140);
    await exchanged(phone, tablet);
    expect(levelOn(phone)).toBe(30);
    undo();
    await exchanged(phone, tablet);
    expect(levelOn(phone)).toBe(50);
  });

  test('can be set back to the figure that it had before its pours', () => {
    const phone = new Device(cellar);
    phone.pour(oban, 70);
    phone.dispatch(levelSet(oban.id, 80));
    expect(levelOn(phone)).toBe(80);
  });

  test.each([
    ['another opening day swallows no pour', { openedAt: '2024-01-01' }, 60],
    ['another size leaves it as shown', { volume: '350' }, 70],
  ])('in the form: %s', async (_, typed, level) => {
    const [phone, tablet] = twoOf(cellar);
    tablet.pour(oban, 70);
    phone.pour(oban, 70);
    later();
    const shown = obanOn(phone);
    phone.dispatch(
      bottleEdited(
        oban.id,
        changesIn({ ...bottleToForm(shown, DEFAULT_SETTINGS), ...typed }, shown, DEFAULT_SETTINGS),
      ),
    );
    await exchanged(phone, tablet);
    expect(levelOn(phone)).toBe(level);
  });

  test('is lowered once for an evening that both devices mark done, also around a reading', async () => {
    const flight = aFlight([oban, jura], { pourMl: 70 });
    const [phone, tablet] = twoOf(journalOf({ ...cellar, flights: [flight] }));
    const markDone = (device) =>
      device.dispatch(
        flightFinished(
          flight,
          planOf(flight),
          dropsOn(device, flight),
          [],
          selectBottlesById(device.state),
        ),
      );
    markDone(phone);
    phone.dispatch(levelSet(jura.id, 65));
    later();
    markDone(tablet);
    expect((await exchanged(phone, tablet)).bottles.map(({ levelPct }) => levelPct)).toEqual([
      65, 70,
    ]);
  });
});

describe('a note that was begun on both devices', () => {
  const links = newNoteLinks(oban);

  async function begun() {
    const [phone, tablet] = twoOf(cellar);
    phone.type(links, { nose: 'Salt' });
    await tablet.restore(await phone.backUp());
    later();
    return [phone, tablet];
  }

  test('is over once it has been saved', async () => {
    const [phone, tablet] = await begun();
    phone.save(links, { nose: 'Salt and oranges', rating: '88' });
    later();
    tablet.type(links, {});
    expect(await exchanged(phone, tablet)).toMatchObject({
      unfinishedNotes: [],
      tastings: [{ rating: 88 }],
    });
    expect(tablet.recentlyDeleted).toEqual([]);
  });

  test('that both save has what each typed last, and any edit since', async () => {
    const [phone, tablet] = await begun();
    phone.save(links, { finish: 'Long', rating: '85' });
    phone.dispatch(tastingEdited(links.id, { nose: 'Salt air' }));
    later();
    tablet.save(links, { palate: 'Figs', rating: '90' });
    expect((await exchanged(phone, tablet)).tastings).toMatchObject([
      { nose: 'Salt air', palate: 'Figs', finish: 'Long', rating: 90 },
    ]);
  });

  test('leaves the words that only it had in Recently deleted, to be added to the tasting', async () => {
    const [phone, tablet] = await begun();
    tablet.type(links, { palate: 'Figs' });
    later();
    phone.save(links, { nose: 'Salt and oranges', rating: '88' });
    await exchanged(phone, tablet);
    expect(tablet.recentlyDeleted).toMatchObject([{ detail: 'Palate: Figs' }]);
    tablet.bringBack(tablet.recentlyDeleted[0]);
    tablet.save(links, {});
    expect(tablet.shown.tastings).toMatchObject([
      { nose: 'Salt and oranges', palate: 'Figs', rating: 88 },
    ]);
  });

  test('goes on as an edit if it was typed in later, whose Save keeps the finished words', async () => {
    const [phone, tablet] = await begun();
    phone.save(links, { nose: 'Salt and oranges', finish: 'Long', rating: '88' });
    later();
    tablet.type(links, { palate: 'Figs' });
    await exchanged(phone, tablet);
    tablet.save(links, {});
    expect(tablet.shown.tastings).toMatchObject([
      { nose: 'Salt and oranges', palate: 'Figs', finish: 'Long', rating: 88 },
    ]);
  });
});

describe('a blind round', () => {
  const playing = () => twoOf(withRound(cellar, [oban, jura]));
  const reveal = (device) => device.dispatch(revealAction(device.state, 'round'));
  const noteOn = (device, typed) => device.type(blindNoteLinks(device.state, 'round', 'A'), typed);

  test('stays revealed, with its levels lowered, when its other copy is renamed', async () => {
    const [phone, tablet] = playing();
    reveal(phone);
    const [flight] = phone.shown.flights;
    phone.dispatch(levelsLowered(flight, dropsOn(phone, flight)));
    later();
    tablet.dispatch(flightEdited('round', { name: 'Renamed' }));
    expect((await exchanged(phone, tablet)).flights).toMatchObject([
      { name: 'Renamed', status: 'done', round: { stage: 'revealed' }, lowered: flight.bottleIds },
    ]);
    expect(levelOn(tablet)).toBe(75);
  });

  test('keeps its first reveal', async () => {
    const [phone, tablet] = playing();
    reveal(phone);
    later();
    tablet.dispatch(guessChanged('round', 'A', { guessBottleId: oban.id }));
    reveal(tablet);
    expect((await exchanged(phone, tablet)).flights[0].round.results[0].marks.bottle).toBe(0);
  });

  test('gives a glass’s note its bottle when the other device has revealed it', async () => {
    const [phone, tablet] = playing();
    noteOn(phone, { nose: 'Salt' });
    reveal(tablet);
    expect((await exchanged(phone, tablet)).unfinishedNotes).toMatchObject([
      { glass: null, bottleId: oban.id, form: { nose: 'Salt' } },
    ]);
  });

  test('has one note and one set of guesses for a glass, with what each device gave', async () => {
    const [phone, tablet] = playing();
    noteOn(phone, { nose: 'Salt' });
    phone.dispatch(guessChanged('round', 'A', { guessRegion: 'Islay' }));
    later();
    noteOn(tablet, { palate: 'Figs' });
    tablet.dispatch(guessChanged('round', 'A', { guessCask: 'sherry' }));
    expect(await exchanged(phone, tablet)).toMatchObject({
      unfinishedNotes: [{ form: { nose: 'Salt', palate: 'Figs' } }],
      guesses: [{ guessRegion: 'Islay', guessCask: 'sherry' }],
    });
  });
});

describe('one thing that both devices added', () => {
  async function notedOnBoth() {
    const [phone, tablet] = twoOf(cellar);
    phone.save(newDramLinks('Ledaig 10'), { rating: '85' });
    later();
    tablet.save(newDramLinks('ledaig 10'), { rating: '89' });
    tablet.dispatch(favoriteToggled(tablet.shown.tastings[0].bottleId));
    await exchanged(phone, tablet);
    return [phone, tablet, phone.shown.bottles.filter(({ owned }) => !owned)];
  }

  test('is one dram, with the notes and edits of both', async () => {
    const [phone, , drams] = await notedOnBoth();
    expect(drams).toMatchObject([{ favorite: true }]);
    expect(phone.shown.tastings.map(({ bottleId }) => bottleId)).toEqual([
      drams[0].id,
      drams[0].id,
    ]);
  });

  test('is edited, deleted and brought back as one', async () => {
    const [phone, tablet, [dram]] = await notedOnBoth();
    phone.dispatch(favoriteToggled(dram.id));
    phone.dispatch(bottleEdited(dram.id, { name: 'Tobermory' }));
    phone.dispatch(bottleDeleted({ bottle: dram, keepTastings: false }));
    expect(await exchanged(phone, tablet)).toMatchObject({ bottles: [jura, oban], tastings: [] });
    expect(tablet.recentlyDeleted).toMatchObject([
      { title: 'Tobermory', detail: 'With 2 tastings' },
    ]);
    tablet.bringBack(tablet.recentlyDeleted[0]);
    expect(tablet.shown.bottles).toMatchObject([
      jura,
      oban,
      { name: 'Tobermory', favorite: false },
    ]);
  });

  test('is two if a fact tells them apart, or if they are bottles', async () => {
    const devices = [46, 58].map(
      (abv) =>
        new Device(
          journalOf({
            bottles: [aBottle({ name: 'Ledaig', abv, owned: false }), aBottle({ name: 'Oban' })],
          }),
        ),
    );
    expect((await exchanged(...devices)).bottles).toHaveLength(4);
  });

  test('is one term, whatever its case and accents', async () => {
    const terms = [{ term: 'Crème brûlée' }, { term: 'creme brulee', axis: 'sweet' }];
    const devices = terms.map((term) => new Device(journalOf({ terms: [aRecord('terms', term)] })));
    expect((await exchanged(...devices)).terms).toMatchObject([{ axis: 'sweet' }]);
  });
});

test('words and a photo that a restore replaces can be swapped back, unless the new ones contain them', async () => {
  const tasting = aTasting(oban);
  const [phone, tablet] = twoOf(journalOf({ bottles: [oban], tastings: [tasting] }));
  phone.save(linksOf(tasting), { nose: 'Salt', palate: 'Figs', photoName: 'mine.jpg' });
  later();
  tablet.dispatch(
    tastingEdited(tasting.id, { nose: 'Sea salt', palate: 'Dates', photoName: 'theirs.jpg' }),
  );
  await exchanged(phone, tablet);
  expect(phone.recentlyDeleted).toMatchObject([
    { detail: 'Palate: Figs\nPhoto: a photo', photoName: 'mine.jpg' },
  ]);
  phone.bringBack(phone.recentlyDeleted[0]);
  expect(phone.shown.tastings).toMatchObject([
    { nose: 'Sea salt', palate: 'Figs', photoName: 'mine.jpg' },
  ]);
  expect(phone.recentlyDeleted).toMatchObject([
    { detail: 'Palate: Dates\nPhoto: a photo', photoName: 'theirs.jpg' },
  ]);
});

test('only a journal without records takes the settings, and the age gate stays passed', async () => {
  const settings = { volumeUnit: 'oz', ageConfirmed: false };
  const backup = await new Device(journalOf({ bottles: [oban], settings })).backUp();
  const [fresh, used] = [new Device(), new Device(journalOf({ bottles: [jura] }))];
  for (const device of [fresh, used]) await device.restore(backup);
  expect(fresh.journal.settings).toMatchObject({ volumeUnit: 'oz', ageConfirmed: true });
  expect(used.journal.settings.volumeUnit).toBe('ml');
});

describe('two backups that 0.2.0 made', () => {
  const fixture = JSON.parse(readFileSync('test/fixtures/format-2.json', 'utf8'));
  const stored = (key, fields) => ({ ...JSON.parse(fixture[key]), ...fields });
  const [FIRST, EDIT, LAST] = ['04', '05', '06'].map((month) => `2025-${month}-01T00:00:00.000Z`);

  async function restored(...backups) {
    const device = new Device();
    for (const lists of backups) {
      await device.restore(JSON.stringify({ app: 'whisky-tasting-journal', format: 2, ...lists }));
    }
    return device;
  }

  const merged = async (...backups) => (await restored(...backups)).shown;

  const edits = { notes: 'Salty', price: 60, currency: 'EUR', levelPct: 20 };
  const [early, late] = [
    { ...edits, updatedAt: EDIT },
    { favorite: true, updatedAt: LAST },
  ].map((fields) => ({ bottles: [stored('bottle:b000003', fields)] }));

  test.each([
    ['here', [early, late, late]],
    ['in the backup', [late, early, early]],
  ])('keep what gives way to an edit of another field, when it is %s', async (_, backups) => {
    const device = await restored(...backups);
    expect(device.recentlyDeleted).toHaveLength(1);
    device.bringBack(device.recentlyDeleted[0]);
    expect(device.shown.bottles).toMatchObject([{ ...edits, favorite: true }]);
    expect(device.recentlyDeleted).toMatchObject([{ detail: 'Level: 33%' }]);
  });

  test('keep nothing of a copy that was never edited', async () => {
    const { createdAt } = stored('bottle:b000003');
    const first = { bottles: [stored('bottle:b000003', { updatedAt: createdAt })] };
    expect((await restored(first, early, first)).recentlyDeleted).toEqual([]);
  });

  test.each([
    ['its own moment', (at) => at],
    ['the day that it was added', () => '2020-01-01T12:00:00.000Z'],
  ])('keep edits over a later import whose bottles have %s', async (_, createdAt) => {
    const imported = (at, edit = {}) => ({
      bottles: ['i-a', 'i-b'].map((id) =>
        stored('bottle:b000003', {
          id,
          createdAt: createdAt(at),
          updatedAt: at,
          ...(id === 'i-a' && edit.bottle),
        }),
      ),
      tastings: ['t-a', 't-b'].map((id) =>
        stored('tasting:t000007', { id, updatedAt: at, ...(id === 't-b' && edit.tasting) }),
      ),
    });
    const edit = {
      bottle: { levelPct: 5, updatedAt: EDIT },
      tasting: { rating: 90, updatedAt: EDIT.replace('01T', '02T') },
    };
    expect(await merged(imported(FIRST, edit), imported(LAST))).toMatchObject({
      bottles: [{ levelPct: 5 }, {}],
      tastings: [{ rating: 90 }, {}],
    });
  });

  test('keep a reveal and its levels over a later renaming', async () => {
    const done = stored('flight:revealed', { lowered: ['b000001'], updatedAt: EDIT });
    const renamed = stored('flight:running', { id: done.id, name: 'Renamed', updatedAt: LAST });
    expect((await merged({ flights: [done] }, { flights: [renamed] })).flights).toMatchObject([
      {
        name: 'Renamed',
        status: 'done',
        date: done.date,
        lowered: ['b000001'],
        round: { stage: 'revealed' },
      },
    ]);
  });

  test('keep the links that a later copy had lost', async () => {
    const lost = { bottleId: null, pourId: null, flightId: null, rating: 91, updatedAt: LAST };
    const copies = [stored('tasting:t000006'), stored('tasting:t000006', lost)];
    expect((await merged({ tastings: copies })).tastings).toMatchObject([
      { bottleId: 'b000001', flightId: 'f000005', rating: 91 },
    ]);
  });
});

describe.each([
  ['moved', (device, note) => tastingMoved(device.state, note, jura)],
  ['deleted', (device, note) => tastingRemoved(note, obanOn(device))],
])('a dram that went when its only note was %s', (_, leaving) => {
  const dram = aBottle({ name: 'Oban 14', owned: false, status: 'sealed' });
  const note = aTasting(dram);

  /** The tablet lets the dram go after the phone has done something. */
  async function afterPhone(deed, isErased) {
    const [phone, tablet] = twoOf(journalOf({ bottles: [dram, jura], tastings: [note] }));
    deed(phone);
    later();
    tablet.dispatch(leaving(tablet, note));
    if (isErased) tablet.emptyRecentlyDeleted();
    const { tastings } = await exchanged(phone, tablet);
    return [obanOn(tablet), tastings.filter(({ bottleId }) => bottleId === dram.id)];
  }

  test.each([false, true])('stays if it was bought elsewhere, erased: %s', async (isErased) => {
    function buy(phone) {
      phone.dispatch(bottleEdited(dram.id, { owned: true, price: 70 }));
      phone.pour(dram, 70);
    }
    expect(await afterPhone(buy, isErased)).toMatchObject([{ price: 70, levelPct: 90 }, []]);
  });

  test('stays if it has a new note elsewhere', async () => {
    const taste = (phone) => phone.save(newNoteLinks(dram), { rating: '91' });
    expect(await afterPhone(taste)).toMatchObject([{ id: dram.id }, [{ rating: 91 }]]);
  });

  test('goes on both devices otherwise', async () => {
    expect(await afterPhone(() => {})).toEqual([undefined, []]);
  });
});
