import { useCallback, useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { SearchField } from '../../../components/forms/Field';
import { List } from '../../../components/frames/List';
import { Stack } from '../../../components/layout';
import { LiveText } from '../../../components/LiveText';
import { Text } from '../../../components/Text';
import { lineProblem } from '../../../redux/common/input/fields';
import { filterBottles } from '../../../redux/features/cellar/search';
import { useAppSelector } from '../../../redux/hooks';
import { selectBottles } from '../../../redux/records/selectors/bottles';
import { findTwin } from '../../../redux/whisky/twins';
import { BottleRow } from '../../shared/bottles/BottleRow';

/** @import { Bottle } from '../../../redux/records/kinds/bottles' */

const LIKELIEST_FIRST = ['open', 'sealed', 'tried', 'empty'];

/** @param {Bottle} bottle */
const shelfOf = ({ owned, status }) => (owned ? status : 'tried');

/**
 * Finds a bottle or a dram, or takes the name of one that the journal doesn't have.
 * @param {object} props
 * @param {string} props.hint
 * @param {string} props.verb For the button that takes a new name.
 * @param {string | null} [props.exceptId]
 * @param {(bottle: Bottle) => void} props.onPick Keep it stable.
 * @param {(name: string) => void} props.onNew
 */
export function DramPicker({ hint, verb, exceptId, onPick, onNew }) {
  const { bottom } = useSafeAreaInsets();
  const all = useAppSelector(selectBottles);
  const [query, setQuery] = useState('');
  const bottles = useMemo(
    () =>
      LIKELIEST_FIRST.flatMap((shelf) =>
        all.filter((bottle) => shelfOf(bottle) === shelf && bottle.id !== exceptId),
      ),
    [all, exceptId],
  );
  const twin = useMemo(() => query && findTwin(bottles, { name: query }), [bottles, query]);
  const found = useMemo(() => {
    const matches = filterBottles(bottles, { query });
    return twin && !matches.includes(twin) ? [twin, ...matches] : matches;
  }, [bottles, query, twin]);
  const render = useCallback(
    (/** @type {Bottle} */ bottle) => <BottleRow bottle={bottle} onPress={onPick} />,
    [onPick],
  );

  const name = query.trim();
  const problem = lineProblem(name, 'The name');
  const isNew = name && !twin;
  return (
    <List
      dense
      items={found}
      render={render}
      resetKey={query}
      pinned={<SearchField label="Search bottles" value={query} onChangeText={setQuery} />}
      header={
        !name && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )
      }
      footer={
        <Stack gap="sm" style={{ marginBottom: bottom }}>
          {problem ? (
            <LiveText variant="label" tone="bad" role="alert">
              {problem}
            </LiveText>
          ) : isNew ? (
            <>
              <Button
                label={`${verb} ‘${name}’`}
                variant={found.length ? 'secondary' : 'primary'}
                onPress={() => onNew(name)}
              />
              <Text variant="small" tone="muted" center>
                It is noted as tried, and stays out of your cellar.
              </Text>
            </>
          ) : null}
        </Stack>
      }
    />
  );
}
