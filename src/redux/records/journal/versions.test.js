import { Device, exchange, fakeClock } from '../../../../test/device.js';
import { aBottle, aTasting, journalOf } from '../../../../test/records.js';
import { linksOf } from '../../features/tastings/form.js';
import { tastingDeleted, tastingEdited } from '../kinds/tastings.js';
import { unfinishedNoteDiscarded } from '../kinds/unfinishedNotes.js';

const oban = aBottle({ name: 'Oban 14' });
const tasting = aTasting(oban, { nose: 'Salt', palate: 'Figs', rating: 80 });
const links = linksOf(tasting);
const aDevice = () => new Device(journalOf({ bottles: [oban], tastings: [tasting] }));
const later = (days = 1) => jest.setSystemTime(Date.now() + days * 24 * 3600 * 1000);

beforeEach(() => fakeClock(new Date(2026, 0, 1)));
afterEach(() => jest.useRealTimers());

describe('a discarded edit of a note', () => {
  function afterDiscard() {
    const device = aDevice();
    device.type(links, { nose: 'Seaweed', rating: '91', photoName: 'glass.jpg' });
    device.dispatch(unfinishedNoteDiscarded(tasting.id));
    later();
    return device;
  }

  test('keeps its days through another edit, and comes back on top of that', () => {
    const device = afterDiscard();
    const [{ keptSince }] = device.recentlyDeleted;
    device.save(links, { palate: 'Dates' });
    expect(device.shown.tastings).toMatchObject([{ nose: 'Salt', palate: 'Dates', rating: 80 }]);
    expect(device.recentlyDeleted).toMatchObject([{ keptSince, photoName: 'glass.jpg' }]);
    device.bringBack(device.recentlyDeleted[0]);
    device.save(links, {});
    expect(device.shown.tastings).toMatchObject([
      { nose: 'Seaweed', palate: 'Dates', rating: 91, photoName: 'glass.jpg' },
    ]);
  });

  test('stays beside a second one', () => {
    const device = afterDiscard();
    device.type(links, { nose: 'Tar' });
    device.dispatch(unfinishedNoteDiscarded(tasting.id));
    expect(device.recentlyDeleted).toMatchObject([
      { noun: 'unfinished note' },
      { detail: 'Nose: Seaweed\nRating: 91\nPhoto: a photo' },
    ]);
  });

  test('does not get into the next edit from another device', async () => {
    const [phone, tablet] = [afterDiscard(), aDevice()];
    await exchange(phone, tablet);
    phone.type(links, { palate: 'Dates' });
    await exchange(phone, tablet);
    expect(phone.shown.unfinishedNotes).toMatchObject([
      { form: { nose: 'Salt', palate: 'Dates', rating: '80' } },
    ]);
  });

  test('that is saved after its note was deleted leaves that note’s words', () => {
    const device = afterDiscard();
    device.dispatch(tastingEdited(tasting.id, { palate: 'Dates' }));
    later();
    device.dispatch(tastingDeleted(tasting.id));
    device.bringBack(device.recentlyDeleted[1]);
    device.save(links, {});
    expect(device.recentlyDeleted).toMatchObject([{ detail: 'Nose: Salt\nPalate: Dates' }]);
  });

  test('takes back no change that the note has had since', () => {
    const device = afterDiscard();
    device.dispatch(tastingEdited(tasting.id, { palate: 'Dates' }));
    device.bringBack(device.recentlyDeleted[0]);
    device.save(links, {});
    expect(device.shown.tastings).toMatchObject([{ nose: 'Seaweed', palate: 'Dates' }]);
  });
});

test('the words of a deleted note stay when another device’s edit revives it', async () => {
  const [phone, tablet] = [aDevice(), aDevice()];
  phone.dispatch(tastingEdited(tasting.id, { nose: 'Seaweed' }));
  phone.dispatch(tastingDeleted(tasting.id));
  later();
  tablet.dispatch(tastingEdited(tasting.id, { nose: 'Tar' }));
  await exchange(phone, tablet);
  expect(phone.shown.tastings).toMatchObject([{ nose: 'Tar' }]);
  expect(phone.recentlyDeleted).toMatchObject([{ detail: 'Nose: Seaweed' }]);
});
