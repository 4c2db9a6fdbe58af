import { FlashList } from '@shopify/flash-list';
import { act, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { launchWith, settle, tab } from '../../../test/app';
import { showPart } from '../../../test/parts';
import { aBottle } from '../../../test/records';
import { Pane } from '../layout';
import { Text } from '../Text';
import { List } from './List';

const items = Array.from({ length: 20000 }, (_, at) => ({ id: `r${at}`, at }));
const list = { items, render: ({ at }) => <Text>{`Row ${at}`}</Text> };
const flashList = () =>
  screen.UNSAFE_root.find(({ type }) => type === (FlashList.type ?? FlashList)).props;
const { scrollTo } = ScrollView.prototype;

beforeEach(() => scrollTo.mockClear());

test('sections get a heading each, worked out only for the first page', async () => {
  const sectionOf = jest.fn(({ at }) => `Part ${Math.floor(at / 3)}`);
  await showPart(<List {...list} sectionOf={sectionOf} />);
  const lines = screen.getAllByText(/Row|Part/).map(({ props }) => props.children);
  expect(lines.slice(0, 6)).toEqual(['Part 0', 'Row 0', 'Row 1', 'Row 2', 'Part 1', 'Row 3']);
  expect(sectionOf).toHaveBeenCalledTimes(100);
});

test('a new resetKey goes to the top and back to one page', async () => {
  const replace = await showPart(<List {...list} resetKey="a" />);
  act(() => flashList().onEndReached());
  expect(flashList().data).toHaveLength(1100);
  expect(scrollTo).not.toHaveBeenCalled();
  await replace(<List {...list} resetKey="b" />);
  expect(flashList().data).toHaveLength(100);
  expect(scrollTo).toHaveBeenLastCalledWith(expect.objectContaining({ y: 0 }));
});

test('revealId waits for its item, reaches it beyond the first page, and does so once', async () => {
  const replace = await showPart(<List {...list} items={items.slice(0, 5)} revealId="r700" />);
  await replace(<List {...list} revealId="r700" />);
  await settle(500);
  expect(screen.getByText('Row 700')).toBeOnTheScreen();
  scrollTo.mockClear();
  await replace(<List {...list} items={items.slice(1)} revealId="r700" />);
  await settle(500);
  expect(scrollTo).not.toHaveBeenCalled();
});

test('a wide window has two columns, except inside a pane', async () => {
  const replace = await showPart(<List {...list} />);
  expect(flashList().numColumns).toBe(2);
  await replace(
    <Pane>
      <List {...list} />
    </Pane>,
  );
  expect(flashList().numColumns).toBe(1);
});

test.each(['Cellar', 'More'])('a second tap on %s goes to the top', async (name) => {
  await launchWith({ bottles: [aBottle()] });
  await tab('Flights');
  await tab(name);
  expect(scrollTo).not.toHaveBeenCalled();
  await tab(name);
  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});
