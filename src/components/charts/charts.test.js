import { fireEvent, screen } from '@testing-library/react-native';
import { tap } from '../../../test/app';
import { showPart } from '../../../test/parts';
import { BarList } from './BarList';
import { ProgressBar } from './ProgressBar';
import { Radar } from './Radar';
import { TrendLine } from './TrendLine';

const wheel = { name: 'Wheel', axes: ['fruity', 'smoky', 'briny'], max: 5 };
const picture = () => screen.getByRole('img');
const drawn = (text) => screen.queryByText(text, { includeHiddenElements: true });

test('a radar gives its values to one decimal, strongest first', async () => {
  await showPart(<Radar {...wheel} values={[4 / 3, 4, 0.01]} showValues />);
  expect(picture()).toHaveAccessibleName('Wheel: smoky 4 of 5, fruity 1.3 of 5');
  expect(drawn('fruity 1.3')).not.toBeNull();
});

test('a series that is switched off is not spoken either', async () => {
  const series = [
    { name: 'Oban', values: [2, 0, 0] },
    { name: 'Scapa', values: [0, 0, 0] },
  ];
  await showPart(<Radar {...wheel} series={series} />);
  expect(picture()).toHaveAccessibleName('Wheel: Oban: fruity 2 of 5; Scapa: nothing marked');
  await tap('Show Oban', 'checkbox');
  expect(picture()).toHaveAccessibleName('Wheel: Scapa: nothing marked');
});

test('labels too large to stand around the radar move to a numbered key', async () => {
  await showPart(<Radar {...wheel} values={[1, 2, 3]} />);
  expect(drawn('2.')).toBeNull();
  fireEvent(drawn('smoky'), 'layout', { nativeEvent: { layout: { width: 110, height: 36 } } });
  expect([drawn('2'), drawn('2.'), drawn('smoky')]).not.toContain(null);
});

test('bars are read as one line each, and can lead somewhere', async () => {
  const onPress = jest.fn();
  const bars = [
    { label: 'Islay', value: 88.25, note: '4 tastings', onPress },
    { label: 'Cask', value: 0, text: '0%' },
  ];
  await showPart(<BarList name="Ratings" bars={bars} />);
  expect(picture()).toHaveAccessibleName('Cask: 0%');
  await tap('Islay, 4 tastings: 88.3');
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a trend has a text form', async () => {
  const points = [
    { label: '1 Mar', value: 40 },
    { label: '8 Mar', value: 62.5 },
  ];
  await showPart(<TrendLine name="Score" unit="%" points={points} />);
  expect(picture()).toHaveAccessibleName('Score. 1 Mar: 40%, 8 Mar: 62.5%');
});

test('a progress bar says how far it is', async () => {
  await showPart(<ProgressBar label="Backing up" percent={99} />);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 99 });
});
