import { useCallback, useState } from 'react';
import { Button } from '../../components/Button';
import { Heading, Row } from '../../components/layout';
import { List } from '../../components/List';
import { Screen, TabTitle } from '../../components/Screen';
import { selectHasBottles } from '../../redux/bottles/selectors';
import { newId } from '../../redux/common/records';
import { selectSavedPlans } from '../../redux/flights/selectors';
import { useAppSelector } from '../../redux/hooks';
import { SamplePlan } from './SamplePlan';
import { SavedPlanRow } from './SavedPlanRow';
import { ThemeCards } from './ThemeCards';

/** @import { SavedPlan } from '../../redux/flights/selectors' */

/** Saved plans come first, but only so many that the themes stay within reach. */
const PLANS_AT_FIRST = 2;

/** @param {import('../../navigation/routes').ScreenProps<'Flights'>} props */
export function FlightsScreen({ navigation }) {
  const hasBottles = useAppSelector(selectHasBottles);
  const plans = useAppSelector(selectSavedPlans);
  const [showAll, setShowAll] = useState(false);
  const render = useCallback(
    (/** @type {SavedPlan} */ plan) => (
      <SavedPlanRow plan={plan} onPress={() => navigation.navigate('Plan', { id: plan.id })} />
    ),
    [navigation],
  );

  return (
    <Screen scroll={false}>
      <List
        items={showAll ? plans : plans.slice(0, PLANS_AT_FIRST)}
        render={render}
        header={
          <>
            <TabTitle title="Flights" />
            {plans.length > 0 && (
              <Row wrap spread>
                <Heading>Saved plans</Heading>
                {plans.length > PLANS_AT_FIRST && (
                  <Button
                    label={showAll ? 'Show fewer' : `Show all ${plans.length}`}
                    kind="quiet"
                    onPress={() => setShowAll(!showAll)}
                  />
                )}
              </Row>
            )}
          </>
        }
        footer={
          hasBottles ? (
            <>
              <Heading>Plan a flight</Heading>
              <ThemeCards onPick={(theme) => navigation.navigate('Plan', { id: newId(), theme })} />
            </>
          ) : (
            <SamplePlan onAddBottle={() => navigation.navigate('BottleForm')} />
          )
        }
      />
    </Screen>
  );
}
