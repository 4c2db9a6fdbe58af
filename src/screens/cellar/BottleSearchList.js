import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SearchField } from '../../components/forms/Field';
import { List } from '../../components/List';
import { Text } from '../../components/Text';
import { filterBottles } from '../../redux/bottles/search';

/** @import { Bottle } from '../../redux/bottles/kind' */

/**
 * Bottles to pick from, with a search. It reaches the bottom of the screen.
 * @param {{bottles: Bottle[], render: (bottle: Bottle) => import('react').ReactElement}} props
 */
export function BottleSearchList({ bottles, render }) {
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const found = useMemo(() => filterBottles(bottles, { query }), [bottles, query]);
  const nothing = bottles.length
    ? 'No bottle matches. Try fewer words.'
    : 'There is no other bottle to pour.';
  return (
    <List
      items={found}
      render={render}
      resetKey={query}
      pinned={<SearchField label="Search bottles" value={query} onChangeText={setQuery} />}
      footer={
        <Text tone="muted" center style={{ marginBottom: bottom }}>
          {found.length ? '' : nothing}
        </Text>
      }
    />
  );
}
