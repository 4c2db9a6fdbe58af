import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { LinkCard } from '../../components/LinkCard';
import { Text } from '../../components/Text';
import { scoreOf } from '../../redux/blind/score';
import { formatDay } from '../../redux/common/dates';
import { joinFacts } from '../shared/joinFacts';
import { useAppNavigation } from '../shared/useAppNavigation';

/** @import { BlindFlight } from '../../redux/blind/round' */

const NEXT_STEP = {
  pouring: 'Ready to pour',
  guessing: 'Continue guessing',
  locked: 'Guesses locked: lift the glasses',
};

const RoundRow = memo(
  /** @param {{flight: BlindFlight}} props */
  function RoundRow({ flight: { id, name, date, round } }) {
    const navigation = useAppNavigation();
    const score = round.stage === 'revealed' ? scoreOf(round.results) : null;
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
            score && `${score.points}/${score.most}`,
          )}
        </Text>
        {round.stage === 'revealed' ? (
          <Text variant="small" numberOfLines={2}>
            {round.results.map(({ truth }) => truth.name).join(', ')}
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

const styles = StyleSheet.create({ percent: { flexShrink: 0 } });
