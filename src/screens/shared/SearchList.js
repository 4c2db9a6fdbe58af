import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SearchField } from '../../components/forms/Field';
import { List } from '../../components/frames/List';
import { Text } from '../../components/Text';

/**
 * Things to pick from, with a search. It reaches the bottom of the screen.
 * @template {{id: string}} T
 * @param {object} props
 * @param {string} props.label
 * @param {T[]} props.items
 * @param {(items: T[], query: string) => T[]} props.filter Keep it stable.
 * @param {(item: T) => import('react').ReactElement} props.render
 * @param {string} props.nothing Shown when none is found.
 * @param {boolean} [props.dense]
 */
export function SearchList({ label, items, filter, render, nothing, dense }) {
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const found = useMemo(() => filter(items, query), [filter, items, query]);
  return (
    <List
      dense={dense}
      items={found}
      render={render}
      resetKey={query}
      pinned={<SearchField label={label} value={query} onChangeText={setQuery} />}
      footer={
        <Text tone="muted" center style={{ marginBottom: bottom }}>
          {found.length ? '' : nothing}
        </Text>
      }
    />
  );
}
