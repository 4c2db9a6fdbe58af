import { Card, Heading, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { shareableRanking } from '../../../redux/features/club/shareables';
import { rankingOf } from '../../../redux/features/flights/done';
import { selectFlightTastings, selectPoured } from '../../../redux/features/flights/selectors';
import { nameOf } from '../../../redux/features/planner/pour';
import { useAppSelector } from '../../../redux/hooks';
import { ShareButton } from '../../share/ShareButton';
import { useShowMore } from '../../shared/useShowMore';
import { PlaceRow } from './PlaceRow';

/**
 * The owner's own.
 * @param {{flight: import('../../../redux/records/kinds/flights').Flight}} props
 */
export function Ranking({ flight }) {
  const pours = useAppSelector((state) => selectPoured(state, flight));
  const tastings = useAppSelector((state) => selectFlightTastings(state, flight.id));
  const ranking = rankingOf(pours, tastings);
  const { shown, more } = useShowMore(ranking, 'your places', 12);
  return (
    <Card gap="sm">
      <Row spread>
        <Heading>Ranking</Heading>
        {ranking.length > 1 && <ShareButton inBar make={() => shareableRanking(flight, ranking)} />}
      </Row>
      {shown.map(({ pour, place, rating }) => (
        <PlaceRow
          key={pour.id}
          place={place}
          name={nameOf(pour)}
          value={rating}
          valueName="rated"
        />
      ))}
      {more}
      {ranking.length === 0 && <Text tone="muted">Rate the pours to see which came first.</Text>}
    </Card>
  );
}
