import { memo, useDeferredValue } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, TabTitle } from '../../components/frames/Screen';
import { PlusIcon } from '../../components/icons';
import { Columns, Stack } from '../../components/layout';
import { useIsWide } from '../../components/theme';
import { today } from '../../redux/common/dates';
import { plural } from '../../redux/common/text';
import { selectStock } from '../../redux/features/dashboard/cellar';
import { selectCoverYear, selectDrams } from '../../redux/features/dashboard/year';
import { selectCellar } from '../../redux/records/selectors/bottles';
import { selectTastings } from '../../redux/records/selectors/tastings';
import { BackupReminder } from '../backup/BackUp';
import { useAppNavigation } from '../shared/useAppNavigation';
import { HealthCard, RegionsCard, StrengthCard } from './CellarCards';
import { Cover } from './Cover';
import { LikesCard } from './LikesCard';
import { MoneyCard } from './MoneyCard';
import { FinishThese, NextSteps } from './NextSteps';
import { PalateCard } from './PalateCard';
import { Tiles } from './Tiles';
import { useLists } from './useLists';
import { useShownState } from '../shared/useShownState';

/** @typedef {{state: import('../../redux/store').State}} Props */

/** With fewer, the cards about the user's taste have little to show. */
const FEW_TASTINGS = 10;

/** @param {Props} props */
function YearCover({ state }) {
  const navigation = useAppNavigation();
  const year = selectCoverYear(state, today());
  if (!year) return null;
  const { tastings, months, average } = selectDrams(state, year);
  return (
    <Cover
      title={`${year} in whisky`}
      line={`${plural(tastings.length, 'dram')}, rated ${average} on average`}
      months={months}
      onPress={() => navigation.navigate('Year', { year })}
    />
  );
}

/** @param {Props} props */
function Totals({ state }) {
  const { showBottles, showTastings } = useLists();
  const { open, sealed, samples } = selectStock(state);
  const tastings = selectTastings(state);
  return (
    <Tiles
      tiles={[
        {
          value: open.length,
          label: 'open',
          onPress: () => showBottles('Open bottles', { list: 'open' }),
        },
        {
          value: sealed.length,
          label: 'sealed',
          onPress: () => showBottles('Sealed bottles', { list: 'sealed' }),
        },
        samples.length > 0 && {
          value: samples.length,
          label: samples.length === 1 ? 'sample' : 'samples',
          onPress: () => showBottles('Samples', { list: 'samples' }),
        },
        {
          value: tastings.length,
          label: tastings.length === 1 ? 'tasting' : 'tastings',
          onPress: () => showTastings('All tastings', { list: 'tastings' }),
        },
      ].filter((tile) => tile !== false)}
    />
  );
}

// Memoized, so that they wait for the deferred state.
const Advice = memo(function Advice(/** @type {Props} */ { state }) {
  return (
    <>
      <NextSteps state={state} />
      <BackupReminder />
    </>
  );
});

const Taste = memo(function Taste(/** @type {Props} */ { state }) {
  return (
    <>
      <LikesCard state={state} />
      <PalateCard state={state} />
      <MoneyCard state={state} />
    </>
  );
});

const Shelf = memo(function Shelf(/** @type {Props} */ { state }) {
  return (
    <>
      <RegionsCard state={state} />
      <StrengthCard state={state} />
      <HealthCard state={state} />
    </>
  );
});

/** @param {import('../../navigation/routes').ScreenProps<'Dashboard'>} props */
export function DashboardScreen({ navigation }) {
  const state = useShownState();
  const wide = useIsWide();
  // What a phone has room for is drawn first. The rest follows, in a render that a tap can interrupt.
  const later = useDeferredValue(/** @type {typeof state | null} */ (state), wide ? state : null);
  const shelf = later && <Shelf state={later} />;
  // On a tablet, the shelf's cards go to the column that would be shorter without them.
  const isTasteLong = wide && selectTastings(state).length >= FEW_TASTINGS;
  const isEmpty = selectCellar(state).length + selectTastings(state).length === 0;
  return (
    <Screen>
      <TabTitle title="Dashboard" />
      {isEmpty ? (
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
            <YearCover state={state} />
            <Totals state={state} />
            <FinishThese state={state} />
            {later && <Advice state={later} />}
            {isTasteLong && shelf}
          </Stack>
          <Stack gap="lg">
            {later && <Taste state={later} />}
            {!isTasteLong && shelf}
          </Stack>
        </Columns>
      )}
    </Screen>
  );
}
