import { useMemo } from 'react';
import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { List } from '../../../../components/frames/List';
import { Screen } from '../../../../components/frames/Screen';
import { ShuffleIcon } from '../../../../components/icons';
import { selectOpenRounds, selectPastRounds } from '../../../../redux/features/blind/selectors';
import { useAppSelector } from '../../../../redux/hooks';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import { renderRound } from './PastRoundsScreen';
import { Progress } from './Progress';

/** Only so many that the progress stays within reach. */
const PAST_AT_FIRST = 2;

/** @param {import('../../../../redux/records/round/round').BlindFlight} flight */
const sectionOf = ({ round }) => (round.stage === 'revealed' ? 'Past rounds' : 'In progress');

/** @param {{header: import('react').ReactNode}} props */
export function BlindSegment({ header }) {
  const navigation = useAppNavigation();
  const open = useAppSelector(selectOpenRounds);
  const past = useAppSelector(selectPastRounds);
  const rounds = useMemo(() => [...open, ...past.slice(0, PAST_AT_FIRST)], [open, past]);
  const start = (
    <Button
      label="New blind round"
      icon={ShuffleIcon}
      onPress={() => navigation.navigate('BlindSetUp')}
    />
  );

  return (
    <Screen scroll={false}>
      <List
        items={rounds}
        render={renderRound}
        sectionOf={sectionOf}
        header={header}
        action={rounds.length > 0 && start}
        footer={
          rounds.length ? (
            <>
              {past.length > PAST_AT_FIRST && (
                <Button
                  label={`All ${past.length} past rounds`}
                  variant="quiet"
                  onPress={() => navigation.navigate('PastRounds')}
                />
              )}
              <Progress />
            </>
          ) : (
            <EmptyState
              title="Taste without the label"
              text="Guess the region, cask, strength, age and bottle of two to six glasses, with a helper or on your own."
            >
              {start}
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
