import { StyleSheet } from 'react-native';
import { Row } from '../../../../components/layout';
import { Text } from '../../../../components/Text';
import { scoreOf } from '../../../../redux/records/round/score';
import { lettersOf } from '../../../../redux/whisky/flights';

/**
 * What was in each glass, one to a line.
 * @param {object} props
 * @param {import('../../../../redux/records/round/score').Result[]} props.results
 * @param {import('../../../../redux/features/blind/breakdown').Names} props.names
 * @param {boolean} props.withPoints
 */
export function GlassList({ results, names, withPoints }) {
  return lettersOf(results.length).map((letter, glass) => {
    const { points, most } = scoreOf([results[glass]]);
    return (
      <Row key={letter} top accessible testID="revealed-glass">
        <Text variant="strong" tone="accent" style={styles.letter}>{`${letter} `}</Text>
        <Text style={styles.name}>{`${names.get(results[glass].truth.id)} `}</Text>
        {withPoints && <Text variant="strong" style={styles.points}>{`${points}/${most}`}</Text>}
      </Row>
    );
  });
}

const styles = StyleSheet.create({
  letter: { flexShrink: 0, minWidth: 16 },
  name: { flex: 1 },
  points: { flexShrink: 0 },
});
