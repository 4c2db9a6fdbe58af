import { useCallback, useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SearchField } from '../../../components/forms/Field';
import { LinkCard } from '../../../components/LinkCard';
import { List } from '../../../components/List';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/Text';
import { filterOptions } from '../../../redux/blind/choices';

/** @import { Option } from '../../../redux/blind/choices' */

/**
 * A guess among more options than fit on the page.
 * @param {{title: string, options: Option[], onPick: (id: string) => void, onClose: () => void}} props
 */
export function OptionSheet({ title, options, onPick, onClose }) {
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const found = useMemo(() => filterOptions(options, query), [options, query]);
  const render = useCallback(
    (/** @type {Option} */ option) => (
      <LinkCard
        after={false}
        onPress={() => {
          onPick(option.id);
          onClose();
        }}
      >
        <Text variant="strong">{option.title}</Text>
        {option.distillery ? (
          <Text variant="small" tone="muted">
            {option.distillery}
          </Text>
        ) : null}
      </LinkCard>
    ),
    [onClose, onPick],
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <List
        items={found}
        render={render}
        resetKey={query}
        pinned={<SearchField label="Search" value={query} onChangeText={setQuery} />}
        footer={
          <Text tone="muted" center style={{ marginBottom: bottom }}>
            {found.length ? '' : 'Nothing matches. Try fewer words.'}
          </Text>
        }
      />
    </Sheet>
  );
}
