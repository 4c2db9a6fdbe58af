import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { BarList } from '../../components/charts/BarList';
import { EmptyState } from '../../components/EmptyState';
import { Screen, TabTitle } from '../../components/frames/Screen';
import { PlusIcon } from '../../components/icons';
import { Card, Columns, Row, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { radius, space, useColors } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { today } from '../../redux/common/dates';
import { cellarFigures } from '../../redux/features/dashboard/cellar';
import { palateProfile, ratingsByTrait } from '../../redux/features/dashboard/palate';
import { useAppSelector } from '../../redux/hooks';
import { selectSettings } from '../../redux/records/journal/settings';
import {
  selectBottles,
  selectEveryBottle,
  selectHasBottles,
} from '../../redux/records/selectors/bottles';
import { selectRatingsByBottle, selectTastings } from '../../redux/records/selectors/tastings';
import { BackupReminder } from '../backup/BackUp';
import { CellarHealth, NextSteps } from './Findings';
import { LikesCard } from './LikesCard';
import { PalateCard } from './PalateCard';
import { ShortBarList } from './ShortBarList';
import { useLists } from './useLists';

/** @param {{figures: import('../../redux/features/dashboard/cellar').CellarFigures, tastings: number}} props */
function Totals({ figures: { open, sealed }, tastings }) {
  const { surface } = useColors();
  const { showBottles, showTastings } = useLists();
  const totals = [
    { count: open.length, label: 'open', show: () => showBottles('Open bottles', open) },
    { count: sealed.length, label: 'sealed', show: () => showBottles('Sealed bottles', sealed) },
    {
      count: tastings,
      label: tastings === 1 ? 'tasting' : 'tastings',
      show: () => showTastings('All tastings', () => true),
    },
  ];
  return (
    <Row wrap>
      {totals.map(({ count, label, show }) => (
        <Touchable key={label} onPress={show} style={[styles.tile, { backgroundColor: surface }]}>
          <Text variant="display" tone="accent">
            {count}
          </Text>
          <Text variant="label" tone="muted">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

/** @param {{figures: import('../../redux/features/dashboard/cellar').CellarFigures}} props */
function CellarCharts({ figures: { open, sealed, regions, noRegion, strengths } }) {
  const { showBottles } = useLists();
  if (open.length + sealed.length === 0) return null;

  /** @param {import('../../redux/features/dashboard/groups').Group} group */
  const barOf = ({ label, bottles }) => ({
    label,
    value: bottles.length,
    onPress: () => showBottles(label, bottles),
  });
  return (
    <>
      <Card title="Regions" gap="xs">
        <ShortBarList
          name="Bottles by region"
          bars={regions.map(barOf)}
          last={noRegion.length ? barOf({ label: 'No region', bottles: noRegion }) : undefined}
        />
      </Card>
      <Card title="Strength" gap="xs">
        <BarList name="Bottles by ABV" bars={strengths.map(barOf)} />
      </Card>
    </>
  );
}

/** @param {import('../../navigation/routes').ScreenProps<'Dashboard'>} props */
export function DashboardScreen({ navigation }) {
  // While hidden, the dashboard keeps its last state, so edits on other tabs don't recompute it.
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

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    padding: space.md,
    borderRadius: radius.card,
  },
});
