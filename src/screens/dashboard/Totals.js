import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { radius, space, useColors } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useLists } from './useLists';

/** @param {{figures: import('../../redux/dashboard/cellar').CellarFigures, tastings: number}} props */
export function Totals({ figures: { open, sealed }, tastings }) {
  const { surface } = useColors();
  const { showBottles, showTastings } = useLists();
  const totals = [
    { count: open.length, label: 'open', show: () => showBottles('Open bottles', open) },
    { count: sealed.length, label: 'sealed', show: () => showBottles('Sealed bottles', sealed) },
    {
      count: tastings,
      label: tastings === 1 ? 'tasting' : 'tastings',
      show: () => showTastings('All tastings', () => true),
    },
  ];
  return (
    <Row wrap>
      {totals.map(({ count, label, show }) => (
        <Touchable key={label} onPress={show} style={[styles.tile, { backgroundColor: surface }]}>
          <Text variant="display" tone="accent">
            {count}
          </Text>
          <Text variant="label" tone="muted">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    padding: space.md,
    borderRadius: radius.card,
  },
});
