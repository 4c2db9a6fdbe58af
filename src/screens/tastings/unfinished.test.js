import {
  input,
  isOffered,
  launchWith,
  pressBack,
  settle,
  shows,
  tab,
  tap,
  type,
} from '../../../test/app';
import { emptyRecentlyDeleted } from '../../../test/backupSteps';
import { imagePicker } from '../../../test/native/expo-image-picker';
import { aPicture } from '../../../test/pictures';
import { aBottle, aTasting } from '../../../test/records';
import { listPhotos } from '../../redux/device/photos/photoStore';

const oban = aBottle({ name: 'Oban 14', levelPct: 50 });

async function startTasting() {
  const app = await launchWith({ bottles: [oban] });
  await tap('Oban 14');
  await tap('Start tasting');
  return app;
}

describe('an interrupted tasting', () => {
  async function interrupt() {
    const app = await startTasting();
    await tab('Palate');
    await type('Palate', 'Salt and oranges');
    return app.restart();
  }

  test('is offered back at the next launch, on its step', async () => {
    const app = await interrupt();
    await tap('Continue');
    expect(input('Palate').props.value).toBe('Salt and oranges');
    await tab('Rating');
    await type('Rating', '86');
    await tap('Save');
    await tap('Leave it');
    expect((await app.restart()).journal()).toMatchObject({
      unfinishedNotes: [],
      tastings: [{ palate: 'Salt and oranges' }],
    });
  });

  test('can be put off, and outlives its bottle', async () => {
    const app = await interrupt();
    await tap('Later');
    await tap('Oban 14');
    await tap('Delete bottle');
    await tap('Delete');
    await tab('Tastings');
    await tap('Unfinished');
    await tab('Rating');
    await type('Rating', '86');
    await tap('Save');
    expect(app.journal().tastings).toMatchObject([
      { bottleNameSnapshot: 'Oban 14', palate: 'Salt and oranges' },
    ]);
    expect(shows('deleted bottle')).toBe(true);
  });

  test('can be discarded', async () => {
    const app = await interrupt();
    await tap('Discard');
    expect(app.journal().unfinishedNotes).toHaveLength(1);
    await tap('Discard');
    expect((await app.restart()).journal().unfinishedNotes).toEqual([]);
  });

  test('is not offered once Cancel has been confirmed', async () => {
    const app = await interrupt();
    await tap('Continue');
    await tap('Cancel');
    expect(shows('Discard deletes the whole note')).toBe(true);
    expect(app.journal().unfinishedNotes).toHaveLength(1);
    await tap('Discard');
    await app.restart();
    expect(shows('Finish your tasting?')).toBe(false);
  });
});

describe('a note that is kept for later', () => {
  async function keep() {
    const app = await startTasting();
    await tab('Nose');
    await type('Nose', 'Salt and oranges');
    await pressBack();
    await tap('Keep for later');
    return app;
  }

  test('waits on a card with its day and first words', async () => {
    await keep();
    expect(shows('Kept for later')).toBe(true);
    await tab('Tastings');
    expect(['14 Mar 2026', 'Salt and oranges'].every(shows)).toBe(true);
    await tap('Unfinished');
    expect(input('Nose').props.value).toBe('Salt and oranges');
  });

  test('is offered by Start tasting', async () => {
    const app = await keep();
    await tap('Start tasting');
    await tap('Continue');
    await type('Nose', 'Salt and figs');
    expect(app.journal().unfinishedNotes).toMatchObject([{ form: { nose: 'Salt and figs' } }]);
  });

  test('stays when a new note is started instead', async () => {
    const app = await keep();
    await tap('Start tasting');
    await tap('Start a new note');
    await tab('Rating');
    await tap('85 points');
    await tap('Save');
    expect(app.journal()).toMatchObject({
      tastings: [{ nose: '' }],
      unfinishedNotes: [{ form: { nose: 'Salt and oranges' } }],
    });
  });
});

describe('an interrupted edit', () => {
  async function interrupt() {
    const app = await launchWith({ bottles: [oban], tastings: [aTasting(oban, { nose: 'fig' })] });
    await tab('Tastings');
    await tap('Oban 14');
    await tap('Edit tasting');
    await tab('Nose');
    await type('Nose', 'fig jam');
    return app.restart();
  }

  test('is called an edit, and is not offered as a new note', async () => {
    await interrupt();
    expect(shows('Finish your edit?')).toBe(true);
    await tap('Later');
    await tap('Oban 14');
    await tap('Start tasting');
    expect(isOffered('Continue')).toBe(false);
    await tap('Cancel');
    await tab('Tastings');
    expect(isOffered('Unfinished edit')).toBe(true);
  });

  test('says so when Edit opens it, and when Discard would drop it', async () => {
    await interrupt();
    await tap('Later');
    await tap('Oban 14');
    await tap('14 Jun 2025');
    await tap('Edit tasting');
    expect(shows('This is your unfinished edit')).toBe(true);
    await tap('Cancel');
    expect(shows('Discard drops the whole edit')).toBe(true);
  });

  test('leaves the tasting as it was when it is discarded', async () => {
    const app = await interrupt();
    await tap('Discard');
    await tap('Discard');
    expect(app.journal()).toMatchObject({ tastings: [{ nose: 'fig' }], unfinishedNotes: [] });
  });
});

test('no overlong field stops the rest being kept', async () => {
  const app = await startTasting();
  await tab('Nose');
  await type('Nose', 'x'.repeat(40001));
  expect(shows('That text is too long')).toBe(true);
  await type('Nose', 'x'.repeat(40000));
  await tap('honey', 'checkbox');
  expect(shows('The nose note is too long')).toBe(true);
  await tab('Palate');
  await type('Palate', 'waxy');
  const [{ form }] = (await app.restart()).journal().unfinishedNotes;
  expect([form.nose.length, form.palate]).toEqual([40000, 'waxy']);
});

describe('with the camera', () => {
  test('a picture that was taken while the app was ended comes back with its note', async () => {
    const first = await startTasting();
    await tab('Photo');
    imagePicker.next = new Promise(() => {});
    await tap('Take photo');
    imagePicker.pending = aPicture();
    const app = await first.restart();
    await tap('Continue');
    await settle();
    expect(isOffered('Remove photo')).toBe(true);
    expect(app.journal().unfinishedNotes[0].form.photoName).toMatch(/\.jpg$/);
  });

  test('cancelling it leaves no empty note', async () => {
    const app = await startTasting();
    await tab('Photo');
    imagePicker.next = null;
    await tap('Take photo');
    expect(app.journal().unfinishedNotes).toEqual([]);
  });

  test('a discarded note takes its photo with it, once Recently deleted is emptied', async () => {
    await startTasting();
    await tab('Photo');
    await tap('Take photo');
    await settle(2000);
    expect(await listPhotos()).toHaveLength(1);
    await tap('Cancel');
    await tap('Discard');
    await settle(2000);
    expect(await listPhotos()).toHaveLength(1);
    await emptyRecentlyDeleted();
    expect(await listPhotos()).toEqual([]);
  });
});
