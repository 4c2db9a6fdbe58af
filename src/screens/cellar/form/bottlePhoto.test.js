import { fill, input, isOffered, launchWith, settle, shows, tap, type } from '../../../../test/app';
import { imagePicker } from '../../../../test/native/expo-image-picker';
import { aPicture } from '../../../../test/pictures';
import { aBottle, aRecord } from '../../../../test/records';
import { listPhotos } from '../../../redux/device/photos/photoStore';

async function newBottle() {
  const app = await launchWith();
  await tap('Add bottle');
  await fill({ Name: 'Oban 14', ABV: '43' });
  return app;
}

/** Opens the camera, and ends the app before the picture comes back. */
async function endedBehindCamera(app) {
  imagePicker.next = new Promise(() => {});
  await tap('Take photo');
  imagePicker.pending = aPicture();
  return app.restart();
}

test('a copy shares its photo, which stays while either bottle has it', async () => {
  await newBottle();
  await tap('Choose photo');
  await tap('Save');
  await tap('Oban 14');
  await tap('Add another');
  await tap('Save');
  await tap('Delete bottle');
  await tap('Delete');
  await settle(2000);
  expect(await listPhotos()).toHaveLength(1);
});

describe('when the app is ended behind the camera', () => {
  test('the form reopens with what was typed, and with the picture', async () => {
    const before = await newBottle();
    await tap('More details');
    await type('Level', '6o');
    const app = await endedBehindCamera(before);
    await tap('More details');
    expect(input('Level').props.value).toBe('6o');
    await type('Level', '60');
    await tap('Save');
    const { bottles, unfinishedBottles } = (await app.restart()).journal();
    expect(bottles).toMatchObject([{ name: 'Oban 14', photoName: (await listPhotos())[0] }]);
    expect(unfinishedBottles).toEqual([]);
    expect(isOffered('Add bottle')).toBe(true);
  });

  test('an edit is still an edit', async () => {
    const before = await launchWith({ bottles: [aBottle({ name: 'Oban', levelPct: 45.7 })] });
    await tap('Oban');
    await tap('Edit bottle');
    await type('Name', 'Oban 14');
    const app = await endedBehindCamera(before);
    await tap('Save');
    expect(app.journal().bottles).toMatchObject([{ name: 'Oban 14', levelPct: 45.7 }]);
  });

  test('a wish still comes true', async () => {
    const wishes = [aRecord('wishes', { name: 'Brora', abv: 50 })];
    const before = await launchWith({ bottles: [aBottle({ name: 'Oban' })], wishes });
    await type('Search', 'brora');
    await tap('Got it');
    const app = await endedBehindCamera(before);
    await tap('Save');
    expect(app.journal()).toMatchObject({
      bottles: [{ name: 'Brora' }, { name: 'Oban' }],
      wishes: [],
    });
  });

  test('Discard drops the form and its photo for good', async () => {
    const app = await endedBehindCamera(await newBottle());
    await tap('Cancel');
    await tap('Discard');
    await settle(2000);
    expect(await listPhotos()).toEqual([]);
    await app.restart();
    expect(shows('Your cellar is empty')).toBe(true);
  });
});

test('a cancelled camera leaves an untouched form with nothing to ask or keep', async () => {
  const app = await launchWith();
  await tap('Add bottle');
  imagePicker.next = null;
  await tap('Take photo');
  await tap('Cancel');
  expect(shows('Your cellar is empty')).toBe(true);
  expect((await app.restart()).journal().unfinishedBottles).toEqual([]);
});
