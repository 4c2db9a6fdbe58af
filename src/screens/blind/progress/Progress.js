import { StyleSheet } from 'react-native';
import { BarList } from '../../../components/charts/BarList';
import { TrendLine } from '../../../components/charts/TrendLine';
import { Card, Columns, Heading, Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { mixUpText } from '../../../redux/blind/progress';
import { scoreOf } from '../../../redux/blind/score';
import { selectPastRounds, selectProgress } from '../../../redux/blind/selectors';
import { formatDay } from '../../../redux/common/dates';
import { capitalize, plural } from '../../../redux/common/text';
import { useAppSelector } from '../../../redux/hooks';
import { BlindAgainstOpen } from './BlindAgainstOpen';

const TREND_ROUNDS = 24;
const MOST_MIX_UPS = 5;

/** What the revealed rounds say of the user's palate. */
export function Progress() {
  const rounds = useAppSelector(selectPastRounds);
  const progress = useAppSelector(selectProgress);
  if (!progress) {
    return (
      <Text tone="muted" center>
        After your first reveal, your scores and mix-ups show here.
      </Text>
    );
  }

  const { score, accuracy, mixUps } = progress;
  const trend = rounds
    .slice(0, TREND_ROUNDS)
    .reverse()
    .map(({ date, name, round }) => ({
      label: date ? formatDay(date) : name,
      value: scoreOf(round.results).percent,
    }));
  return (
    <Stack gap="sm">
      <Heading>Your progress</Heading>
      <Columns tiles>
        <Card title="Score over rounds" style={styles.tile}>
          <Text>
            {`${score.percent}% in ${plural(rounds.length, 'round')}: ${score.points} of ${score.most} points.`}
          </Text>
          {trend.length > 1 ? (
            <TrendLine name="Score over rounds" points={trend} unit="%" />
          ) : (
            <Text tone="muted">A second round starts the line.</Text>
          )}
        </Card>
        <Card title="Accuracy" gap="xs" style={styles.tile}>
          <BarList
            name="Accuracy"
            max={100}
            bars={accuracy.map(({ title, right, scored, percent }) => ({
              label: title,
              note: `${right} of ${scored}`,
              value: percent,
              text: `${percent}%`,
            }))}
          />
        </Card>
      </Columns>
      <Columns tiles>
        <Card title="Commonest mix-ups" gap="sm" style={styles.tile}>
          {mixUps.slice(0, MOST_MIX_UPS).map((mixUp) => (
            <Text key={mixUp.id}>{capitalize(mixUpText(mixUp))}</Text>
          ))}
          {mixUps.length === 0 && <Text tone="muted">No guess has been wrong yet.</Text>}
        </Card>
        <Card title="Blind against open" gap="sm" style={styles.tile}>
          <BlindAgainstOpen />
        </Card>
      </Columns>
    </Stack>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });
