import { memo } from 'react';
import { List } from '../../../components/frames/List';
import { Screen } from '../../../components/frames/Screen';
import { LinkCard } from '../../../components/LinkCard';
import { Text } from '../../../components/Text';
import { plural } from '../../../redux/common/text';
import { selectEveningsOf } from '../../../redux/features/club/history';
import { useAppSelector } from '../../../redux/hooks';
import { selectPeople } from '../../../redux/records/selectors/people';
import { useAppNavigation } from '../../shared/useAppNavigation';

/** @import { Person } from '../../../redux/records/kinds/people' */

const PersonRow = memo(
  /** @param {{person: Person}} props */
  function PersonRow({ person: { id, name } }) {
    const navigation = useAppNavigation();
    const count = useAppSelector((state) => selectEveningsOf(state, id).length);
    return (
      <LinkCard onPress={() => navigation.navigate('Person', { id })}>
        <Text variant="strong">{name}</Text>
        <Text variant="small" tone="muted">
          {count ? plural(count, 'evening') : 'No evening yet'}
        </Text>
      </LinkCard>
    );
  },
);

const render = (/** @type {Person} */ person) => <PersonRow person={person} />;

/** @param {import('../../../navigation/routes').ScreenProps<'People'>} props */
export function PeopleScreen({ navigation }) {
  const people = useAppSelector(selectPeople);
  return (
    <Screen title="People" onBack={navigation.goBack} scroll={false}>
      <List
        items={people}
        render={render}
        footer={
          people.length === 0 && (
            <Text tone="muted" center>
              Name your guests under “The evening” in a flight, and they are kept here.
            </Text>
          )
        }
      />
    </Screen>
  );
}
