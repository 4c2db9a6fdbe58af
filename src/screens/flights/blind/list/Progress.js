import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { BarList } from '../../../../components/charts/BarList';
import { TrendLine } from '../../../../components/charts/TrendLine';
import { TargetIcon } from '../../../../components/icons';
import { Card, Columns, Heading, Row, Stack } from '../../../../components/layout';
import { Text } from '../../../../components/Text';
import { formatDay } from '../../../../redux/common/dates';
import { capitalize, plural } from '../../../../redux/common/text';
import { drawPractice, selectPractice } from '../../../../redux/features/blind/practice';
import { mixUpText } from '../../../../redux/features/blind/progress';
import {
  selectBlindAgainstOpen,
  selectPlayedRounds,
  selectProgress,
} from '../../../../redux/features/blind/selectors';
import { selectStrengthUnit } from '../../../../redux/records/journal/settings';
import { scoreOf } from '../../../../redux/records/round/score';
import { selectBottlesById } from '../../../../redux/records/selectors/bottles';
import { titleInUnit } from '../../../../redux/whisky/strengthWords';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import { useShownState } from '../../../shared/useShownState';

/** @import { State } from '../../../../redux/store' */

const MOST_BOTTLES = 5;

/** @param {number} gap */
const signed = (gap) => (gap > 0 ? `+${gap}` : gap < 0 ? `−${-gap}` : '0');

/** @param {number} gap */
const inWords = (gap) =>
  gap ? `${plural(Math.abs(gap), 'point')} ${gap > 0 ? 'higher' : 'lower'}` : 'the same';

/**
 * How much the label moves the user's ratings, and for which bottles most.
 * @param {{state: State}} props
 */
function BlindAgainstOpen({ state }) {
  const { bottles, meanGap } = selectBlindAgainstOpen(state);
  const bottlesById = selectBottlesById(state);
  if (bottles.length === 0) {
    return (
      <Text tone="muted">
        Rate a bottle both blind and with its label in view, to see how much the label sways you.
      </Text>
    );
  }
  return (
    <Stack gap="sm">
      <Text>{`On average you rate ${inWords(meanGap)} when blind, over ${plural(bottles.length, 'bottle')}.`}</Text>
      {bottles.slice(0, MOST_BOTTLES).map(({ id, name, blind, open, gap }) => (
        <Row key={id} spread accessible>
          <View style={styles.words}>
            <Text variant="strong">{bottlesById.get(id)?.name ?? name}</Text>
            <Text variant="small" tone="muted">{`${blind} blind, ${open} open`}</Text>
          </View>
          <Text variant="heading" tone="accent" style={styles.gap}>
            {signed(gap)}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

/**
 * Offers a round that sets the two sides of a mix-up next to each other.
 * @param {{state: State}} props
 */
function PracticeButton({ state }) {
  const navigation = useAppNavigation();
  const practice = selectPractice(state);
  if (!practice) return null;
  const { truth, guess } = practice.mixUp;
  return (
    <Button
      label={`Practice ${truth} against ${guess}`}
      variant="secondary"
      icon={TargetIcon}
      onPress={() => navigation.navigate('BlindSetUp', { bottleIds: drawPractice(practice) })}
    />
  );
}

const TREND_ROUNDS = 24;

/** @param {{state: State}} props */
function Cards({ state }) {
  const rounds = selectPlayedRounds(state);
  const progress = selectProgress(state);
  if (!progress) {
    return (
      <Text tone="muted" center>
        Once you have played a round, your scores and mix-ups show here.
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
              label: titleInUnit(title, selectStrengthUnit(state)),
              note: `${right} of ${scored}`,
              value: percent,
              text: `${percent}%`,
            }))}
          />
        </Card>
      </Columns>
      <Columns tiles>
        <Card title="Commonest mix-ups" gap="sm" style={styles.tile}>
          {mixUps.map((mixUp) => (
            <Text key={mixUp.id}>{capitalize(mixUpText(mixUp))}</Text>
          ))}
          {mixUps.length === 0 && <Text tone="muted">No guess has been wrong yet.</Text>}
          <PracticeButton state={state} />
        </Card>
        <Card title="Blind against open" gap="sm" style={styles.tile}>
          <BlindAgainstOpen state={state} />
        </Card>
      </Columns>
    </Stack>
  );
}

// Being covered by another screen renders `Progress` again, which must not redraw the charts.
const ProgressCards = memo(Cards);

/** What the revealed rounds say of the user's palate. */
export const Progress = () => <ProgressCards state={useShownState()} />;

const styles = StyleSheet.create({
  words: { flex: 1, minWidth: 0 },
  gap: { flexShrink: 0 },
  tile: { flexGrow: 1 },
});
