import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/layout';
import { MenuRow } from '../../../components/MenuRow';
import { Text } from '../../../components/Text';
import { joinFacts, plural } from '../../../redux/common/text';
import { selectVerdictOnBottle } from '../../../redux/features/club/history';
import { dayBesideName } from '../../../redux/features/flights/flight';
import { useAppSelector } from '../../../redux/hooks';
import { useAppNavigation } from '../useAppNavigation';
import { useShowMore } from '../useShowMore';

/**
 * What guests gave a bottle, evening by evening. Nothing if they never scored it.
 * @param {{bottleId: string}} props
 */
export function TableVerdict({ bottleId }) {
  const navigation = useAppNavigation();
  const verdict = useAppSelector((state) => selectVerdictOnBottle(state, bottleId));
  const { shown, more } = useShowMore(verdict?.evenings ?? [], 'evenings', 3);
  if (!verdict) return null;
  const { mean, count, evenings } = verdict;
  return (
    <Card title="What the table gave it" gap="xs">
      {evenings.length > 1 && <Text>{`${mean} on average, from ${plural(count, 'score')}`}</Text>}
      {shown.map(({ flight: { id, name, date }, ...evening }) => (
        <MenuRow
          key={id}
          title={name}
          note={joinFacts(dayBesideName({ name, date }), plural(evening.count, 'score'))}
          after={<Badge small name="mean" value={evening.mean} />}
          onPress={() => navigation.navigate('Result', { id })}
        />
      ))}
      {more}
    </Card>
  );
}
