import { StyleSheet } from 'react-native';
import { NotebookPenIcon, PencilIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import { radius, space, useColors, usePaint } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { linksOf } from '../../redux/tastings/form';
import { useAppNavigation } from '../shared/useAppNavigation';
import { useStartTasting } from '../tastings/useStartTasting';

/**
 * A column's rating, which leads to its tasting form.
 * @param {import('./CompareColumns').Column & {flightId: string}} props
 */
export function ColumnNote({ pour, tasting, flightId }) {
  const navigation = useAppNavigation();
  const startTasting = useStartTasting();
  const { accent } = useColors();
  const { fill } = usePaint();
  if (!tasting && pour.deleted) return null;
  return (
    <Touchable
      aria-label={`${tasting ? `Rated ${tasting.rating}, edit` : 'Start tasting'}: ${pour.name}`}
      onPress={() =>
        tasting
          ? navigation.navigate('TastingForm', linksOf(tasting))
          : startTasting(pour, flightId)
      }
      style={[styles.tile, fill.accentSoft]}
    >
      {!tasting && <NotebookPenIcon size={18} color={accent} />}
      <Text variant={tasting ? 'title' : 'label'} tone="accent" center>
        {tasting ? tasting.rating : 'Start tasting'}
      </Text>
      {tasting && <PencilIcon size={18} color={accent} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 50,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
    padding: space.xs,
    borderRadius: radius.field,
  },
});
