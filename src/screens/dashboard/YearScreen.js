import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { Select } from '../../components/forms/Select';
import { Screen } from '../../components/frames/Screen';
import { Card, Columns, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { useIsWide } from '../../components/theme';
import { formatDay } from '../../redux/common/dates';
import { capitalize, joinFacts, plural } from '../../redux/common/text';
import {
  selectBestOfYear,
  selectDrams,
  selectWordsOfYear,
  selectYears,
} from '../../redux/features/dashboard/year';
import { selectYearFigures, yearToShare } from '../../redux/features/dashboard/yearInWords';
import { firstWords } from '../../redux/features/tastings/search';
import { useAppNavigation } from '../shared/useAppNavigation';
import { ShareButton } from '../share/ShareButton';
import { Cover } from './Cover';
import { RankedRow } from './RankedRow';
import { Tiles } from './Tiles';
import { useLists } from './useLists';
import { useShownState } from '../shared/useShownState';
import { Words } from './Words';

/** @typedef {{state: import('../../redux/store').State, year: string}} Props */

/** @param {Props} props */
function Figures({ state, year }) {
  const { showBottles, showTastings } = useLists();
  const { tastings, months, average } = selectDrams(state, year);
  const tiles = selectYearFigures(state, year).map(({ list, title, ...tile }) => ({
    ...tile,
    onPress: () =>
      list === 'newDistilleries'
        ? showTastings(capitalize(title), { list, year })
        : showBottles(capitalize(title), { list, year }),
  }));
  return (
    <>
      <Cover
        large
        title={plural(tastings.length, 'dram')}
        line={average === null ? null : `Rated ${average} on average`}
        months={months}
        onPress={() => showTastings(`Drams of ${year}`, { list: 'drams', year })}
      />
      <Tiles tiles={tiles} />
    </>
  );
}

/** @param {Props} props */
function Best({ state, year }) {
  const navigation = useAppNavigation();
  const best = selectBestOfYear(state, year);
  if (best.length === 0) return null;
  return (
    <Card title="The best" gap="xs">
      {best.map(({ tasting, name, place }) => (
        <RankedRow
          key={tasting.id}
          name={name}
          note={joinFacts(formatDay(tasting.date), tasting.blind && 'blind', firstWords(tasting))}
          rating={tasting.rating}
          before={
            <Text variant="title" tone={place === 1 ? 'spirit' : 'muted'} style={styles.place}>
              {place}
            </Text>
          }
          onPress={() => navigation.navigate('Tasting', { id: tasting.id })}
        />
      ))}
    </Card>
  );
}

/** @param {Props} props */
function WordsOfYear({ state, year }) {
  const { showTastings } = useLists();
  const words = selectWordsOfYear(state, year);
  if (words.length === 0) return null;
  return (
    <Card title="Words of the year" gap="xs">
      <Words
        name={`Words of ${year}`}
        words={words}
        onOpen={(word) => showTastings(`“${word}” in ${year}`, { list: 'yearWord', year, word })}
      />
    </Card>
  );
}

/** @param {import('../../navigation/routes').ScreenProps<'Year'>} props */
export function YearScreen({ navigation, route }) {
  const { year } = route.params;
  const state = useShownState();
  const wide = useIsWide();
  const years = selectYears(state);
  // Its words take reading every note of the year, so the rest is drawn first.
  const wordsYear = useDeferredValue(year, '');
  const words = wordsYear === year && <WordsOfYear state={state} year={year} />;
  // An edit may have left this year with nothing in it.
  const options = [...new Set([...years, year])].map((value) => ({ value, title: value }));
  return (
    <Screen
      title={`${year} in whisky`}
      onBack={navigation.goBack}
      actions={
        <>
          {options.length > 1 && (
            <Select
              label="Year"
              neutral
              options={options}
              value={year}
              onChange={(chosen) => navigation.setParams({ year: chosen })}
            />
          )}
          <ShareButton inBar make={() => yearToShare(state, year)} />
        </>
      }
    >
      <Columns>
        <Stack gap="lg">
          <Figures state={state} year={year} />
          {wide && words}
        </Stack>
        <Stack gap="lg">
          <Best state={state} year={year} />
          {!wide && words}
        </Stack>
      </Columns>
    </Screen>
  );
}

const styles = StyleSheet.create({ place: { flexShrink: 0, minWidth: 16 } });
