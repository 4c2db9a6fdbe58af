import { screen } from '@testing-library/react-native';
import { captureRef } from 'react-native-view-shot';
import { launchWith, shows, tab, tap } from '../../../test/app';
import { shareSheet } from '../../../test/native/react-native-share';
import { aBottle, aTasting } from '../../../test/records';

const bottle = aBottle({ name: 'Oban 14 / Distillers', price: 60, location: 'Attic' });

async function openShare(fields) {
  const tasting = aTasting(bottle, { nose: 'Orange peel', place: 'The Pot Still', ...fields });
  await launchWith({ bottles: [bottle], tastings: [tasting] });
  await tab('Tastings');
  await tap('Oban');
  await tap('Share');
}

test('the picture that was previewed reaches the share sheet', async () => {
  await openShare();
  expect(shareSheet.shared).toEqual([]);
  expect(screen.getByTestId('share-card')).toHaveTextContent(/Oban 14.*85.*Orange peel/);
  expect(screen.getByTestId('share-card')).not.toHaveTextContent(/Pot Still|Attic|Price/);
  await tap('Share picture');
  expect(shareSheet.shared).toMatchObject([{ name: 'Oban 14 Distillers.png', type: 'image/png' }]);
});

test('the text holds a private fact only once that is switched on', async () => {
  await openShare();
  await tab('Text');
  await tap('Share text');
  await tap('Place', 'checkbox');
  await tap('Share text');
  const [plain, placed] = shareSheet.shared.map(({ message }) => message);
  expect(plain).toMatch(/Nose: Orange peel\n\n14 Jun 2025$/);
  expect(placed).toBe(`${plain} · Place: The Pot Still`);
});

test('a long note goes as several pictures at once', async () => {
  await openShare({ comment: 'Salt and honey. '.repeat(400) });
  await tap('Share 3 pictures');
  expect(shareSheet.shared.map(({ name }) => name.slice(-5))).toEqual(
    [1, 2, 3].map((number) => `${number}.png`),
  );
});

test('a failure names its cause, and a second try clears it', async () => {
  await openShare();
  captureRef.mockRejectedValueOnce(new Error('Failed to capture view snapshot'));
  await tap('Share picture');
  expect(shows('The picture was not shared. The cause: Failed to capture')).toBe(true);
  await tap('Share picture');
  expect([shows('was not shared'), shareSheet.shared.length]).toEqual([false, 1]);
});
