import { useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/forms/Field';
import { List } from '../../components/frames/List';
import { Screen } from '../../components/frames/Screen';
import { PlusIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import { filterWishes, selectWishes } from '../../redux/features/wishes/selectors';
import { useAppSelector } from '../../redux/hooks';
import { useSavedRow } from '../shared/useSavedRow';
import { priorityName, WishRow } from './WishRow';

/** @import { Wish } from '../../redux/records/kinds/wishes' */

/** @param {Wish} wish */
const render = (wish) => <WishRow wish={wish} />;

/** @param {Wish} wish */
const sectionOf = ({ priority }) => `${priorityName(priority)} priority`;

/** @param {import('../../navigation/routes').ScreenProps<'Wishlist'>} props */
export function WishlistScreen({ navigation }) {
  const wishes = useAppSelector(selectWishes);
  const [query, setQuery] = useState('');
  const savedId = useSavedRow(wishes, ([{ record, old }]) => {
    if (!old) setQuery('');
    return record;
  });
  const found = useMemo(() => filterWishes(wishes, query), [wishes, query]);
  const add = (
    <Button label="Add wish" icon={PlusIcon} onPress={() => navigation.navigate('WishForm')} />
  );

  return (
    <Screen title="Wishlist" onBack={navigation.goBack} scroll={wishes.length === 0}>
      {wishes.length === 0 ? (
        <EmptyState
          title="Nothing on your wishlist"
          text="Note a bottle to look out for, or tap Want it on a dram that you have tried."
        >
          {add}
        </EmptyState>
      ) : (
        <List
          items={found}
          render={render}
          sectionOf={sectionOf}
          resetKey={query}
          revealId={savedId}
          action={add}
          pinned={<SearchField label="Search the wishlist" value={query} onChangeText={setQuery} />}
          footer={
            found.length === 0 && (
              <Text tone="muted" center>
                No wish matches. Try fewer words.
              </Text>
            )
          }
        />
      )}
    </Screen>
  );
}
