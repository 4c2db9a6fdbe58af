import { useCallback, useState } from 'react';
import { Button } from '../../components/Button';
import { Heading, Row, Stack } from '../../components/layout';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { selectHasBottles } from '../../redux/bottles/selectors';
import { newId } from '../../redux/common/records';
import { selectPlanned } from '../../redux/flights/selectors';
import { useAppSelector } from '../../redux/hooks';
import { useAppNavigation } from '../shared/useAppNavigation';
import { SamplePlan } from './SamplePlan';
import { SavedPlanRow } from './SavedPlanRow';
import { ThemeCards } from './ThemeCards';
import { Tiles } from './Tiles';

/** @import { Flight } from '../../redux/flights/kind' */

/** Saved plans come first, but only so many that the themes stay within reach. */
const PLANS_AT_FIRST = 2;

/** @param {{header: import('react').ReactNode}} props */
export function PlannedSegment({ header }) {
  const navigation = useAppNavigation();
  const hasBottles = useAppSelector(selectHasBottles);
  const { all, lastDone } = useAppSelector(selectPlanned);
  const [showAll, setShowAll] = useState(false);
  const open = useCallback(
    (/** @type {Flight} */ { id }) => navigation.navigate('Plan', { id }),
    [navigation],
  );
  const render = useCallback(
    (/** @type {Flight} */ flight) => (
      <SavedPlanRow key={flight.id} flight={flight} onPress={open} />
    ),
    [open],
  );
  const first = all.slice(0, PLANS_AT_FIRST);
  if (lastDone && !first.includes(lastDone)) first.push(lastDone);
  const hasMore = all.length > first.length;

  const top = (
    <>
      {header}
      {all.length > 0 && (
        <Row wrap spread>
          <Heading>Saved plans</Heading>
          {hasMore && (
            <Button
              label={showAll ? 'Show fewer' : `Show all ${all.length}`}
              kind="quiet"
              onPress={() => setShowAll(!showAll)}
            />
          )}
        </Row>
      )}
    </>
  );
  const newPlans = hasBottles ? (
    <>
      <Heading>Plan a flight</Heading>
      <ThemeCards
        onPick={(theme) =>
          theme
            ? navigation.navigate('Plan', { id: newId(), theme })
            : navigation.navigate('NewLineup', { kind: 'planned' })
        }
      />
    </>
  ) : (
    <SamplePlan onAddBottle={() => navigation.navigate('BottleForm')} />
  );

  // A list draws in several passes, which only a long one repays.
  return showAll && hasMore ? (
    <Screen scroll={false}>
      <List items={all} render={render} header={top} footer={newPlans} />
    </Screen>
  ) : (
    <Screen>
      <Stack>
        {top}
        {first.length > 0 && <Tiles>{first.map(render)}</Tiles>}
        {newPlans}
      </Stack>
    </Screen>
  );
}
