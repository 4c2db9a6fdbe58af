import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Chip } from '../../../components/forms/Chip';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { NotebookPenIcon, PencilIcon } from '../../../components/icons';
import { Card, Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { radius, space, type, useColors, useIsWide, usePaint } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { capitalize } from '../../../redux/common/text';
import { nameOf } from '../../../redux/features/planner/pour';
import { linksOf } from '../../../redux/features/tastings/form';
import { glassLabel } from '../../../redux/records/round/round';
import { useStartTasting } from '../../shared/tastings/useStartTasting';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { useStrength } from '../../shared/useStrength';

/** @import { ReactNode } from 'react' */
/** @import { Pour } from '../../../redux/features/planner/pour' */
/** @import { Tasting } from '../../../redux/records/kinds/tastings' */

/**
 * A column's rating, which leads to its tasting form.
 * @param {Column & {flightId: string}} props
 */
function ColumnNote({ pour, tasting, flightId }) {
  const navigation = useAppNavigation();
  const startTasting = useStartTasting();
  const { accent } = useColors();
  const { fill } = usePaint();
  if (!tasting && pour.deleted) return null;
  return (
    <Touchable
      aria-label={`${tasting ? `Rated ${tasting.rating}, edit` : 'Start tasting'}: ${nameOf(pour)}`}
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

/** @typedef {{pour: Pour, tasting: Tasting | undefined}} Column */

const SENSES = /** @type {const} */ (['color', 'nose', 'palate', 'finish']);

/** The width of a long word, such as Bunnahabhain, in heights of a row's heading. */
const LONG_WORD = 5.5;

/**
 * How many columns keep their words whole. Only enlarged text sets a limit.
 * @param {{width: number, height: number}} heading A row's, which is one line across the card.
 */
const columnsThatFit = ({ width, height }) =>
  Math.round(height) > type.label.lineHeight
    ? Math.floor((width + space.md) / (LONG_WORD * height + space.md))
    : Infinity;

/**
 * The pours' notes in columns whose rows line up: all on a tablet, and any two on a phone. Where
 * large text leaves no room for columns, each row lists its pours.
 * @param {{columns: Column[], flight: import('../../../redux/records/kinds/flights').Flight}} props
 */
export function CompareColumns({ columns, flight }) {
  const wide = useIsWide();
  const strength = useStrength();
  const { line } = useColors();
  // The last two that were asked for. The first pours stand in until then.
  const [asked, setAsked] = useState(/** @type {number[]} */ ([]));
  const pair = [...new Set([...asked.filter((at) => at < columns.length), 1, 0])].slice(0, 2);
  const inView = columns
    .map((column, at) => ({ ...column, at }))
    .filter(({ at }) => wide || pair.includes(at));
  const [mostColumns, setMostColumns] = useState(Infinity);
  const listed = inView.length > mostColumns;
  const commented = columns.some(({ tasting }) => tasting?.comment);
  const rows = commented ? /** @type {const} */ ([...SENSES, 'comment']) : SENSES;

  /** @param {(column: Column & {at: number}) => ReactNode} cellOf */
  const cells = (cellOf) =>
    listed ? (
      <Stack gap="sm">
        {inView.map((column) => (
          <Row key={column.pour.id} top gap="md">
            <Badge small name="Pour" value={glassLabel(flight, column.at)} />
            <Stack grow gap="xs">
              {cellOf(column)}
            </Stack>
          </Row>
        ))}
      </Stack>
    ) : (
      <Row top gap="md">
        {inView.map((column) => (
          <Stack key={column.pour.id} grow gap="xs">
            {cellOf(column)}
          </Stack>
        ))}
      </Row>
    );

  /** @param {import('react-native').LayoutChangeEvent} event */
  function measure({ nativeEvent: { layout } }) {
    // A screen that is covered measures nothing.
    if (layout.width > 0) setMostColumns(columnsThatFit(layout));
  }

  return (
    <Stack>
      {inView.length < columns.length && (
        <FieldFrame label="Two pours at a time">
          <Row wrap gap="xs">
            {columns.map(({ pour }, at) => (
              <View key={pour.id} style={styles.number}>
                <Chip
                  role="checkbox"
                  label={glassLabel(flight, at)}
                  name={`Pour ${glassLabel(flight, at)}: ${nameOf(pour)}`}
                  selected={pair.includes(at)}
                  onPress={() => setAsked([at, ...pair])}
                />
              </View>
            ))}
          </Row>
        </FieldFrame>
      )}
      <Card>
        {cells(({ pour, at }) => (
          <>
            {!listed && (
              <Row>
                <Badge small name="Pour" value={glassLabel(flight, at)} />
              </Row>
            )}
            <Text variant="strong" testID="column-name">
              {nameOf(pour)}
            </Text>
            <Text variant="small" tone="muted">
              {[strength(pour.abv), pour.region, pour.deleted && 'deleted bottle']
                .filter(Boolean)
                .join('\n')}
            </Text>
          </>
        ))}
        {cells((column) => (
          <ColumnNote {...column} flightId={flight.id} />
        ))}
        {rows.map((sense) => (
          <View key={sense} style={[styles.row, { borderColor: line }]}>
            <Text
              variant="label"
              tone="accent"
              role="heading"
              aria-level={2}
              onLayout={sense === 'color' ? measure : undefined}
            >
              {sense === 'comment' ? 'Overall' : capitalize(sense)}
            </Text>
            {cells(({ pour, tasting }) => (
              <View
                accessible
                role="group"
                aria-label={`${nameOf(pour)}, ${sense}: ${tasting?.[sense] || 'not noted'}`}
              >
                <Text variant="small" tone={tasting?.[sense] ? 'ink' : 'muted'}>
                  {tasting?.[sense] || '–'}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </Card>
    </Stack>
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
  number: { flexGrow: 1 },
  row: { gap: space.xs, paddingTop: space.md, borderTopWidth: 1 },
});
