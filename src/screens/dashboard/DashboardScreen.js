import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PlusIcon } from '../../components/icons';
import { Columns, Stack } from '../../components/layout';
import { Screen, TabTitle } from '../../components/Screen';
import { selectBottles, selectEveryBottle, selectHasBottles } from '../../redux/bottles/selectors';
import { today } from '../../redux/common/dates';
import { cellarFigures } from '../../redux/dashboard/cellar';
import { palateProfile, ratingsByTrait } from '../../redux/dashboard/palate';
import { useAppSelector } from '../../redux/hooks';
import { selectSettings } from '../../redux/settings/slice';
import { selectRatingsByBottle, selectTastings } from '../../redux/tastings/selectors';
import { BackupReminder } from '../backup/BackupReminder';
import { CellarCharts } from './CellarCharts';
import { CellarHealth, NextSteps } from './Findings';
import { LikesCard } from './LikesCard';
import { PalateCard } from './PalateCard';
import { Totals } from './Totals';

/** @param {import('../../navigation/routes').ScreenProps<'Dashboard'>} props */
export function DashboardScreen({ navigation }) {
  // Out of sight it keeps the state that it last saw, so that no edit elsewhere pays for it.
  const focused = useIsFocused();
  const state = useAppSelector(
    ({ journal, storage }) => ({ journal, storage }),
    (a, b) => !focused || a.journal === b.journal,
  );
  const bottles = selectBottles(state);
  const tastings = selectTastings(state);
  const { lowLevelPct } = selectSettings(state);
  const day = today();

  const { figures, likes } = useMemo(() => {
    const ratings = selectRatingsByBottle(state);
    return {
      figures: cellarFigures(selectBottles(state), ratings, selectSettings(state).lowLevelPct, day),
      likes: ratingsByTrait(selectEveryBottle(state), ratings),
    };
  }, [state, day]);
  const profile = useMemo(() => palateProfile(tastings), [tastings]);

  return (
    <Screen>
      <TabTitle title="Dashboard" />
      <BackupReminder />
      {bottles.length + tastings.length === 0 ? (
        <EmptyState
          title="Nothing to count yet"
          text="With a few bottles and notes, this shows what you have, what you like and what to pour next."
        >
          <Button
            label="Add bottle"
            icon={PlusIcon}
            onPress={() => navigation.navigate('BottleForm')}
          />
        </EmptyState>
      ) : (
        <Columns>
          <Stack gap="lg">
            <Totals figures={figures} tastings={tastings.length} />
            <NextSteps figures={figures} />
            <CellarCharts figures={figures} />
            {selectHasBottles(state) && (
              <CellarHealth figures={figures} lowLevelPct={lowLevelPct} />
            )}
          </Stack>
          <Stack gap="lg">
            <PalateCard profile={profile} />
            <LikesCard likes={likes} />
          </Stack>
        </Columns>
      )}
    </Screen>
  );
}
