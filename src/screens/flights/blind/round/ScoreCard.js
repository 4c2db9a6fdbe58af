import { StyleSheet } from 'react-native';
import { LevelBar } from '../../../../components/charts/LevelBar';
import { Card, Columns, Row, Stack } from '../../../../components/layout';
import { Text } from '../../../../components/Text';
import { plural } from '../../../../redux/common/text';
import { POINTS, QUESTIONS } from '../../../../redux/records/round/questions';
import { scoreOf } from '../../../../redux/records/round/score';
import { lettersOf } from '../../../../redux/whisky/flights';
import { flightFacts } from '../../parts/facts';

/**
 * The reveal at a glance: the sum, and what was in each glass.
 * @param {import('./RoundFrame').StageProps & {children: import('react').ReactNode}} props
 */
export function ScoreCard({ flight, children }) {
  const { results } = flight.round;
  const { points, most, percent } = scoreOf(results);
  const unscored = results.length * QUESTIONS.length - most / POINTS;
  return (
    <Card>
      <Columns>
        <Stack gap="sm">
          <Row
            wrap
            spread
            accessible
            role="heading"
            aria-level={2}
            aria-label={`Score ${points}/${most} (${percent}%)`}
          >
            <Text variant="display">{`${points}/${most}`}</Text>
            <Text variant="display" tone="accent">{`${percent}%`}</Text>
          </Row>
          <LevelBar percent={percent} height={8} />
          <Text variant="small" tone="muted">
            {flightFacts(flight, [])}
            {unscored > 0 && `. The maximum leaves out ${plural(unscored, 'unknown fact')}.`}
          </Text>
        </Stack>
        <Stack gap="sm">
          {lettersOf(results.length).map((letter, glass) => {
            const score = scoreOf([results[glass]]);
            return (
              <Row key={letter} top accessible testID="revealed-glass">
                <Text variant="strong" tone="accent" style={styles.letter}>{`${letter} `}</Text>
                <Text style={styles.name}>{`${results[glass].truth.name} `}</Text>
                <Text
                  variant="strong"
                  style={styles.points}
                >{`${score.points}/${score.most}`}</Text>
              </Row>
            );
          })}
          {children}
        </Stack>
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  letter: { flexShrink: 0, minWidth: 16 },
  name: { flex: 1 },
  points: { flexShrink: 0 },
});
