import { useCallback, useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { SearchField } from '../../../components/forms/Field';
import { List } from '../../../components/frames/List';
import { Screen } from '../../../components/frames/Screen';
import { NotebookPenIcon } from '../../../components/icons';
import { Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { lineProblem } from '../../../redux/common/input/fields';
import { filterBottles } from '../../../redux/features/cellar/search';
import { newDramLinks } from '../../../redux/features/tastings/drams';
import { newNoteLinks } from '../../../redux/features/tastings/form';
import { useAppSelector } from '../../../redux/hooks';
import { selectBottles } from '../../../redux/records/selectors/bottles';
import { findTwin } from '../../../redux/whisky/twins';
import { BottleRow } from '../../shared/bottles/BottleRow';

/** @import { Bottle } from '../../../redux/records/kinds/bottles' */

const LIKELIEST_FIRST = ['open', 'sealed', 'tried', 'empty'];

/** @param {Bottle} bottle */
const shelfOf = ({ owned, status }) => (owned ? status : 'tried');

/** @param {import('../../../navigation/routes').ScreenProps<'ChooseBottle'>} props */
export function ChooseBottleScreen({ navigation }) {
  const { bottom } = useSafeAreaInsets();
  const all = useAppSelector(selectBottles);
  const [query, setQuery] = useState('');
  const bottles = useMemo(
    () => LIKELIEST_FIRST.flatMap((shelf) => all.filter((bottle) => shelfOf(bottle) === shelf)),
    [all],
  );
  const twin = useMemo(() => query && findTwin(bottles, { name: query }), [bottles, query]);
  const found = useMemo(() => {
    const matches = filterBottles(bottles, { query });
    return twin && !matches.includes(twin) ? [twin, ...matches] : matches;
  }, [bottles, query, twin]);
  const choose = useCallback(
    (/** @type {Bottle} */ bottle) => navigation.replace('TastingForm', newNoteLinks(bottle)),
    [navigation],
  );
  const render = useCallback(
    (/** @type {Bottle} */ bottle) => <BottleRow bottle={bottle} onPress={choose} />,
    [choose],
  );

  const name = query.trim();
  const problem = lineProblem(name, 'The name');
  const isNew = name && !twin;
  return (
    <Screen modal title="What is in the glass?" onBack={navigation.goBack} scroll={false}>
      <List
        items={found}
        render={render}
        resetKey={query}
        pinned={<SearchField label="Search bottles" value={query} onChangeText={setQuery} />}
        header={
          !name && (
            <Text variant="small" tone="muted">
              At a bar or at a friend’s? Type the name of any dram. It need not be in your cellar.
            </Text>
          )
        }
        footer={
          <Stack gap="sm" style={{ marginBottom: bottom }}>
            {problem ? (
              <Text variant="label" tone="bad" role="alert">
                {problem}
              </Text>
            ) : isNew ? (
              <>
                <Button
                  label={`Taste ‘${name}’`}
                  variant={found.length ? 'secondary' : 'primary'}
                  icon={NotebookPenIcon}
                  onPress={() => navigation.replace('TastingForm', newDramLinks(name))}
                />
                <Text variant="small" tone="muted" center>
                  It is noted as tried, and stays out of your cellar.
                </Text>
              </>
            ) : null}
          </Stack>
        }
      />
    </Screen>
  );
}
