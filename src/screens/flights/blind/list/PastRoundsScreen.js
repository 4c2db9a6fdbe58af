import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { List } from '../../../../components/frames/List';
import { Screen } from '../../../../components/frames/Screen';
import { LinkCard } from '../../../../components/LinkCard';
import { Text } from '../../../../components/Text';
import { formatDay } from '../../../../redux/common/dates';
import { joinFacts } from '../../../../redux/common/text';
import { selectPastRounds } from '../../../../redux/features/blind/selectors';
import { useAppSelector } from '../../../../redux/hooks';
import { ownerPlayed } from '../../../../redux/records/round/round';
import { scoreOf } from '../../../../redux/records/round/score';
import { distinctNames } from '../../../../redux/whisky/distinctNames';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import { useStrengthUnit } from '../../../shared/useStrength';
import { peopleInWords } from '../../parts/facts';

/** @import { BlindFlight } from '../../../../redux/records/round/round' */

const NEXT_STEP = {
  pouring: 'Ready to pour',
  guessing: 'Continue guessing',
  locked: 'Guesses locked: lift the glasses',
  revealing: 'Continue the reveal',
};

const RoundRow = memo(
  /** @param {{flight: BlindFlight}} props */
  function RoundRow({ flight }) {
    const { id, name, date, people, round } = flight;
    const truths = round.results.map(({ truth }) => truth);
    const nameOf = distinctNames(truths, useStrengthUnit());
    const navigation = useAppNavigation();
    const score = round.stage === 'revealed' && ownerPlayed(flight) ? scoreOf(round.results) : null;
    return (
      <LinkCard
        onPress={() => navigation.navigate('BlindRound', { id })}
        after={
          score && (
            <Text variant="title" tone="accent" style={styles.percent}>{`${score.percent}%`}</Text>
          )
        }
      >
        <Text variant="strong">{name}</Text>
        <Text variant="small" tone="muted">
          {joinFacts(
            date && formatDay(date),
            `${round.lineup.length} glasses`,
            people > 1 && peopleInWords(people),
            score && `${score.points}/${score.most}`,
          )}
        </Text>
        {round.stage === 'revealed' ? (
          <Text variant="small" numberOfLines={2}>
            {truths.map(nameOf).join(', ')}
          </Text>
        ) : (
          <Text variant="label" tone="accent">
            {NEXT_STEP[round.stage]}
          </Text>
        )}
      </LinkCard>
    );
  },
);

/** @param {BlindFlight} flight */
export const renderRound = (flight) => <RoundRow flight={flight} />;

/** @param {import('../../../../navigation/routes').ScreenProps<'PastRounds'>} props */
export function PastRoundsScreen({ navigation }) {
  const rounds = useAppSelector(selectPastRounds);
  return (
    <Screen title="Past rounds" onBack={navigation.goBack} scroll={false}>
      <List
        items={rounds}
        render={renderRound}
        footer={
          rounds.length === 0 && (
            <Text tone="muted" center>
              A round is listed here once it has been revealed.
            </Text>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  percent: { flexShrink: 0 },
});
