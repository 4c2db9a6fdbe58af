import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Chip } from '../../components/forms/Chip';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Card, Row, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { space, type, useColors, useIsWide } from '../../components/theme';
import { capitalize } from '../../redux/common/text';
import { ColumnNote } from './ColumnNote';
import { abvOf } from './pourFacts';

/** @import { ReactNode } from 'react' */
/** @import { Pour } from '../../redux/planner/pour' */
/** @import { Tasting } from '../../redux/tastings/kind' */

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
 * large text leaves no room for columns, each row lists its pours by number.
 * @param {{columns: Column[], flightId: string}} props
 */
export function CompareColumns({ columns, flightId }) {
  const wide = useIsWide();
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
            <Badge small name="Pour" value={column.at + 1} />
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
                  label={String(at + 1)}
                  name={`Pour ${at + 1}: ${pour.name}`}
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
                <Badge small name="Pour" value={at + 1} />
              </Row>
            )}
            <Text variant="strong" testID="column-name">
              {pour.name}
            </Text>
            <Text variant="small" tone="muted">
              {[abvOf(pour), pour.region, pour.deleted && 'deleted bottle']
                .filter(Boolean)
                .join('\n')}
            </Text>
          </>
        ))}
        {cells((column) => (
          <ColumnNote {...column} flightId={flightId} />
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
                aria-label={`${pour.name}, ${sense}: ${tasting?.[sense] || 'not noted'}`}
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
  number: { flexGrow: 1 },
  row: { gap: space.xs, paddingTop: space.md, borderTopWidth: 1 },
});
