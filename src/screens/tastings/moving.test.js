import { isOffered, launchWith, shows, tab, tap, type } from '../../../test/app';
import { aBottle, aRecord, aTasting } from '../../../test/records';
import { linkTo } from '../../redux/records/kinds/bottleLink';

const [oban, scapa] = ['Oban 14', 'Scapa 16'].map((name) => aBottle({ name, levelPct: 50 }));
const dram = aRecord('bottles', { name: 'House pour' });

async function openNote(name, records) {
  const app = await launchWith(records);
  await tab('Tastings');
  await tap(name);
  return app;
}

const levels = (app) => app.journal().bottles.map(({ levelPct }) => levelPct);

describe('a note that is moved', () => {
  const tasting = aTasting(oban, { nose: 'fig' });
  const pour = aRecord('pours', {
    bottleId: oban.id,
    tastingId: tasting.id,
    day: tasting.date,
    ml: 70,
  });

  async function move(to) {
    const app = await openNote('Oban 14', {
      bottles: [oban, to],
      tastings: [tasting],
      pours: [pour],
    });
    await tap('Move to another bottle');
    await tap(to.name);
    return app;
  }

  test('takes its pour along, and Undo brings both back', async () => {
    const app = await move(scapa);
    expect(app.journal().tastings).toMatchObject([{ ...linkTo(scapa), nose: 'fig' }]);
    expect(levels(app)).toEqual([50, 40]);
    await tap('Undo');
    expect(app.journal().tastings).toMatchObject([linkTo(oban)]);
    expect(levels(app)).toEqual([40, 50]);
  });

  test('opens no sealed bottle', async () => {
    const app = await move(aBottle({ name: 'Scapa 16', status: 'sealed' }));
    expect(levels(app)).toEqual([50, 100]);
  });

  test('can go to a new dram, and leaves no empty one behind', async () => {
    const app = await openNote('House pour', { bottles: [dram], tastings: [aTasting(dram)] });
    await tap('Move to another bottle');
    await type('Search', 'Lagavulin 16');
    await tap('Move to ‘Lagavulin 16’');
    const { bottles, tastings } = (await app.restart()).journal();
    expect(bottles).toMatchObject([{ name: 'Lagavulin 16', owned: false, region: 'Islay' }]);
    expect(tastings).toMatchObject([linkTo(bottles[0])]);
  });

  test('waits until its unfinished edit is over', async () => {
    await openNote('Oban 14', { bottles: [oban], tastings: [tasting] });
    await tap('Edit tasting');
    await tap('Gold', 'radio');
    await tap('Cancel');
    await tap('Keep for later');
    expect([isOffered('Move to'), isOffered('Continue your unfinished edit')]).toEqual([
      false,
      true,
    ]);
  });
});

describe('deleting a dram’s note', () => {
  test('takes the dram if that is all of it, and Undo brings both back', async () => {
    const app = await openNote('House pour', { bottles: [dram], tastings: [aTasting(dram)] });
    await tap('Delete tasting');
    expect(shows('House pour goes with it')).toBe(true);
    await tap('Delete');
    expect(app.journal()).toMatchObject({ bottles: [], tastings: [] });
    await tap('Undo');
    expect(app.journal()).toMatchObject({ bottles: [{ id: dram.id }], tastings: [linkTo(dram)] });
  });

  test.each([
    ['another note', { tastings: [aTasting(dram), aTasting(dram)] }],
    ['a pairing', { pairings: [aRecord('pairings', linkTo(dram))] }],
    ['notes of its own', { bottles: [{ ...dram, notes: 'Ask for it again' }] }],
  ])('leaves a dram that has %s', async (_, records) => {
    const app = await openNote('House pour', {
      bottles: [dram],
      tastings: [aTasting(dram)],
      ...records,
    });
    await tap('Delete tasting');
    await tap('Delete');
    expect(app.journal().bottles).toHaveLength(1);
  });
});
