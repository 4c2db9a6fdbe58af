import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button, IconButton } from '../../../components/Button';
import { Select } from '../../../components/forms/Select';
import { TabTitle } from '../../../components/frames/Screen';
import { ArrowUpDownIcon, WandSparklesIcon } from '../../../components/icons';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { isPriced } from '../../../redux/features/cellar/cost';
import { isByMoney, selectCellarSort } from '../../../redux/features/cellar/sorting';
import { useAppSelector } from '../../../redux/hooks';
import { CELLAR_SORTS, settingsChanged } from '../../../redux/records/journal/settings';
import { selectCellar } from '../../../redux/records/selectors/bottles';
import { titleInUnit } from '../../../redux/whisky/strengthWords';
import { useStrengthUnit } from '../../shared/useStrength';

/** @import { ReactNode } from 'react' */

const TITLES = {
  name: 'Name',
  rating: 'Rating',
  level: 'Level',
  abv: 'ABV',
  age: 'Age',
  lastTasted: 'Last tasted',
  added: 'Added',
  price: 'Price',
  value: 'Value',
};

function SortMenu() {
  const dispatch = useDispatch();
  const sort = useAppSelector(selectCellarSort);
  const unit = useStrengthUnit();
  const hasPrices = useAppSelector((state) => selectCellar(state).some(isPriced));
  const offered = CELLAR_SORTS.filter((one) => hasPrices || !isByMoney(one) || one === sort);
  return (
    <Select
      neutral
      label="Sort"
      icon={ArrowUpDownIcon}
      options={offered.map((value) => ({ value, title: titleInUnit(TITLES[value], unit) }))}
      value={sort}
      onChange={(cellarSort) => dispatch(settingsChanged({ cellarSort }))}
    />
  );
}

/**
 * The list's controls stand beside its title, to keep the header short.
 * @param {{count: string, children: ReactNode}} props
 */
function Header({ count, children }) {
  return (
    <View>
      <Row wrap spread gap="xs" style={styles.line}>
        <TabTitle title="Cellar" />
        <Row gap="xs">{children}</Row>
      </Row>
      {/* On a line of its own, so that a longer count never moves the search while it is typed in. */}
      <Text variant="small" tone="muted">
        {count}
      </Text>
    </View>
  );
}

/** @param {{count: string, onFillIn?: () => void}} props */
export function CellarTitle({ count, onFillIn }) {
  return (
    <Header count={count}>
      {onFillIn && (
        <IconButton label="Fill in details" icon={WandSparklesIcon} onPress={onFillIn} />
      )}
      <SortMenu />
    </Header>
  );
}

/** @param {Pick<import('./useCellarList').CellarListState, 'selection' | 'found'>} props */
export function SelectionTitle({ selection, found }) {
  const { ids, bottles, add, clear } = selection;
  const inSight = found.filter(({ id }) => ids?.has(id)).length;
  const hidden = bottles.length - inSight;
  return (
    <Header count={`${bottles.length} selected${hidden ? `, ${hidden} not shown` : ''}`}>
      {inSight < found.length ? (
        <Button label="Select all" variant="quiet" onPress={() => add(found)} />
      ) : (
        <Button label="Select none" variant="quiet" onPress={clear} />
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-end' },
});
