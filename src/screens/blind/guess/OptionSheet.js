import { useCallback } from 'react';
import { LinkCard } from '../../../components/LinkCard';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/Text';
import { filterOptions } from '../../../redux/blind/choices';
import { SearchList } from '../../shared/SearchList';

/** @import { Option } from '../../../redux/blind/choices' */

/**
 * A guess among more options than fit on the page.
 * @param {{title: string, options: Option[], onPick: (id: string) => void, onClose: () => void}} props
 */
export function OptionSheet({ title, options, onPick, onClose }) {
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
      <SearchList
        label="Search"
        items={options}
        filter={filterOptions}
        render={render}
        nothing="Nothing matches. Try fewer words."
      />
    </Sheet>
  );
}
