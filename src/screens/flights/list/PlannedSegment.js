import { useCallback, useState } from 'react';
import { Button } from '../../../components/Button';
import { List } from '../../../components/frames/List';
import { Screen } from '../../../components/frames/Screen';
import { PlusIcon } from '../../../components/icons';
import { Card, Columns, Heading, Row, Stack } from '../../../components/layout';
import { LinkCard } from '../../../components/LinkCard';
import { Text } from '../../../components/Text';
import { newId } from '../../../redux/common/collections';
import { reportOnPlan } from '../../../redux/features/flights/planReport';
import { SAMPLE_PLAN } from '../../../redux/features/flights/revise';
import { selectPlanned, selectThemeReach } from '../../../redux/features/flights/selectors';
import { OWN_LINEUP, THEMES, titleOf } from '../../../redux/features/planner/themes';
import { useAppSelector } from '../../../redux/hooks';
import { selectHasBottles } from '../../../redux/records/selectors/bottles';
import { FEWEST_POURS, USUAL_POURS } from '../../../redux/whisky/flights';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { useStrengthUnit } from '../../shared/useStrength';
import { PourCard } from '../parts/PourCard';
import { ReportCards, Verdict } from '../parts/ReportCards';
import { Tiles } from '../parts/Tiles';
import { SavedPlanRow } from './SavedPlanRow';

/** @import { Flight } from '../../../redux/records/kinds/flights' */

/** @param {{onPick: (theme: import('../../../redux/whisky/flights').ThemeId) => void}} props */
function ThemeCards({ onPick }) {
  const cards = useAppSelector(selectThemeReach).map(({ theme, pours }) => (
    <LinkCard key={theme} onPress={() => onPick(theme)}>
      <Text variant="heading">{THEMES[theme].title}</Text>
      <Text variant="small" tone="muted">
        {THEMES[theme].teaches}
      </Text>
      {pours >= USUAL_POURS ? (
        <Verdict result="pass" label={`Your cellar fills up to ${pours} pours`} />
      ) : pours >= FEWEST_POURS ? (
        <Verdict result="warn" label={`Your cellar fills only ${pours} pours`} />
      ) : (
        <Verdict result="fail" label="Your cellar can’t fill it yet" />
      )}
    </LinkCard>
  ));
  return <Tiles>{cards}</Tiles>;
}

/**
 * What a plan looks like, for a cellar with no bottles.
 * @param {{onAddBottle: () => void}} props
 */
function SamplePlan({ onAddBottle }) {
  const unit = useStrengthUnit();
  const report = reportOnPlan(SAMPLE_PLAN, { bottles: [], lastTasted: new Map() }, 'ml', unit);
  return (
    <Columns>
      <Stack gap="sm">
        <Card title={`Sample plan: ${titleOf(SAMPLE_PLAN.theme)}`}>
          <Text tone="muted">The planner builds flights like this one from your own bottles.</Text>
          <Button label="Add your first bottle" icon={PlusIcon} onPress={onAddBottle} />
        </Card>
        {SAMPLE_PLAN.pours.map((pour, index) => (
          <PourCard key={pour.id} pour={pour} index={index} reason={report.reasons[index]} />
        ))}
      </Stack>
      <ReportCards report={report} />
    </Columns>
  );
}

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
              variant="quiet"
              onPress={() => setShowAll(!showAll)}
            />
          )}
        </Row>
      )}
    </>
  );
  const newPlans = (
    <>
      <Heading>Plan a flight</Heading>
      <Stack gap="sm">
        <LinkCard onPress={() => navigation.navigate('NewLineup', { kind: 'planned' })}>
          <Text variant="heading">{OWN_LINEUP}</Text>
          <Text variant="small" tone="muted">
            Any bottles you like, guests’ too.
          </Text>
        </LinkCard>
        {hasBottles ? (
          <ThemeCards onPick={(theme) => navigation.navigate('Plan', { id: newId(), theme })} />
        ) : (
          <SamplePlan onAddBottle={() => navigation.navigate('BottleForm')} />
        )}
      </Stack>
    </>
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
