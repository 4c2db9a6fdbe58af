import { useCallback, useState } from 'react';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { LinkCard } from '../../components/LinkCard';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { linkTo } from '../../redux/bottles/link';
import { filterBottles } from '../../redux/bottles/search';
import { selectBottles } from '../../redux/bottles/selectors';
import { useAppSelector } from '../../redux/hooks';
import { BottleRow } from '../cellar/BottleRow';
import { SearchList } from '../shared/SearchList';
import { useBottleOf } from '../tastings/useBottleOf';

/** @import { Bottle } from '../../redux/bottles/kind' */

/** @type {(bottles: Bottle[], query: string) => Bottle[]} */
const matching = (bottles, query) => filterBottles(bottles, { query });
/** @import { BottleLink } from '../../redux/bottles/link' */

/**
 * The bottle of a pairing, and the list from which another is chosen.
 * @param {{link: BottleLink, onChange: (link: BottleLink) => void, error?: string, wanted?: object}} props
 */
export function PairingBottle({ link, onChange, ...problem }) {
  const bottles = useAppSelector(selectBottles);
  const { name } = useBottleOf(link);
  const [choosing, setChoosing] = useState(false);
  const render = useCallback(
    (/** @type {Bottle} */ bottle) => (
      <BottleRow
        bottle={bottle}
        onPress={() => {
          setChoosing(false);
          onChange(linkTo(bottle));
        }}
      />
    ),
    [onChange],
  );
  return (
    <FieldFrame label="Bottle" {...problem}>
      <LinkCard onPress={() => setChoosing(true)}>
        <Text variant="strong" tone={name ? 'ink' : 'accent'}>
          {name || 'Choose a bottle'}
        </Text>
      </LinkCard>
      {choosing && (
        <Sheet title="Which bottle?" onClose={() => setChoosing(false)}>
          <SearchList
            label="Search bottles"
            items={bottles}
            filter={matching}
            render={render}
            nothing={
              bottles.length
                ? 'No bottle matches. Try fewer words.'
                : 'There is no other bottle to pour.'
            }
          />
        </Sheet>
      )}
    </FieldFrame>
  );
}
