import { StyleSheet, View } from 'react-native';
import { Card, Row, Stack } from '../../../components/layout';
import { LiveText } from '../../../components/LiveText';
import { Text } from '../../../components/Text';
import { resultOf } from '../../../redux/features/club/result';
import { keyOf } from './useScoreEntry';

/** @import { ReactNode } from 'react' */
/** @import { Glass, Table } from '../../../redux/features/club/table' */
/** @import { Cell } from './useScoreEntry' */

/**
 * A row for each guest and a column for each pour, with the means below.
 * @param {{table: Table, fieldOf: (cell: Cell) => ReactNode, mistakes: (Cell & {error: string})[]}} props
 */
export function ScoreGrid({ table, fieldOf, mistakes }) {
  const { guests, glasses } = table;
  const means = new Map(resultOf(table).ranking.map(({ glass, mean }) => [glass, mean]));

  /** @type {(title: ReactNode, cellOf: (glass: Glass) => ReactNode) => ReactNode} */
  const row = (title, cellOf) => (
    <Row>
      <View style={styles.title}>{title}</View>
      {glasses.map((glass) => (
        <View key={glass.id} style={styles.cell}>
          {cellOf(glass)}
        </View>
      ))}
    </Row>
  );

  return (
    <Card gap="sm">
      {row(null, ({ label, name }) => (
        <Stack style={styles.head}>
          <Text variant="heading" tone="accent" center>
            {label}
          </Text>
          {name !== `Glass ${label}` && (
            <Text variant="small" center>
              {name}
            </Text>
          )}
        </Stack>
      ))}
      {guests.map((guest) => (
        <Stack key={guest.id} gap="xs">
          {row(<Text>{guest.name}</Text>, (glass) => fieldOf({ guest, glass }))}
          {mistakes
            .filter((mistake) => mistake.guest.id === guest.id)
            .map((mistake) => (
              <LiveText key={keyOf(mistake)} variant="label" tone="bad" role="alert">
                {mistake.glass.name}: {mistake.error}
              </LiveText>
            ))}
        </Stack>
      ))}
      {row(
        <Text variant="label" tone="muted">
          Mean
        </Text>,
        (glass) => (
          <Text variant="heading" tone="accent" center testID="mean">
            {means.get(glass) ?? '–'}
          </Text>
        ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1.2, minWidth: 0 },
  cell: { flex: 1, minWidth: 0, alignSelf: 'stretch' },
  head: { gap: 0 },
});
