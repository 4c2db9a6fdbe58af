import { render, screen } from '@testing-library/react-native';
import { Highlighted } from './Highlighted';

test('ranges out of order and overlapping mark each letter once, and lose none', () => {
  const text = 'peat smoke and lemon';
  render(
    <Highlighted
      text={text}
      ranges={[
        [15, 20],
        [0, 4],
        [2, 10],
        [5, 7],
      ]}
    />,
  );
  expect(screen.getByText(text)).toBeOnTheScreen();
  const marked = screen.getAllByTestId('highlight').map(({ props }) => props.children);
  expect(marked).toEqual(['peat', ' smoke', 'lemon']);
});
