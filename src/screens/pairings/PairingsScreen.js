import { useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Chip } from '../../components/forms/Chip';
import { SearchField } from '../../components/forms/Field';
import { List } from '../../components/frames/List';
import { Screen } from '../../components/frames/Screen';
import { PlusIcon } from '../../components/icons';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { capitalize } from '../../redux/common/text';
import { filterPairings, selectPairings } from '../../redux/features/pairings/selectors';
import { useAppSelector } from '../../redux/hooks';
import { PAIRING_TYPES } from '../../redux/records/kinds/pairings';
import { selectBottlesById } from '../../redux/records/selectors/bottles';
import { useSavedRow } from '../shared/useSavedRow';
import { PairingRow } from './PairingRow';

/** @type {Parameters<typeof filterPairings>[1]} */
const NO_FILTER = { query: '', type: null };

/** @param {import('../../redux/records/kinds/pairings').Pairing} pairing */
const render = (pairing) => <PairingRow pairing={pairing} named />;

/** @param {import('../../navigation/routes').ScreenProps<'Pairings'>} props */
export function PairingsScreen({ navigation }) {
  const pairings = useAppSelector(selectPairings);
  const bottlesById = useAppSelector(selectBottlesById);
  const [filter, setFilter] = useState(NO_FILTER);
  const savedId = useSavedRow(pairings, ([{ record, old }]) => {
    if (!old) setFilter(NO_FILTER);
    return record;
  });
  const found = useMemo(
    () => filterPairings(pairings, filter, bottlesById),
    [pairings, filter, bottlesById],
  );
  const add = bottlesById.size ? (
    <Button
      label="Add pairing"
      icon={PlusIcon}
      onPress={() => navigation.navigate('PairingForm')}
    />
  ) : (
    <Button label="Add bottle" icon={PlusIcon} onPress={() => navigation.navigate('BottleForm')} />
  );

  return (
    <Screen title="Pairings" onBack={navigation.goBack} scroll={pairings.length === 0}>
      {pairings.length === 0 ? (
        <EmptyState
          title="No pairings yet"
          text="Rate a cheese, a cigar or a record with one of your bottles. This list then tells you what goes with it."
        >
          {add}
        </EmptyState>
      ) : (
        <List
          items={found}
          render={render}
          resetKey={filter}
          revealId={savedId}
          action={add}
          pinned={
            <SearchField
              label="Search: what goes with…"
              value={filter.query}
              onChangeText={(query) => setFilter({ ...filter, query })}
            />
          }
          header={
            <Row wrap>
              {PAIRING_TYPES.map((type) => (
                <Chip
                  key={type}
                  role="checkbox"
                  label={capitalize(type)}
                  selected={type === filter.type}
                  onPress={() => setFilter({ ...filter, type: type === filter.type ? null : type })}
                />
              ))}
            </Row>
          }
          footer={
            found.length === 0 && (
              <Text tone="muted" center>
                No pairing matches. Try fewer words, or another type.
              </Text>
            )
          }
        />
      )}
    </Screen>
  );
}
