import { memo } from 'react';
import { Badge } from '../../../components/Badge';
import { LinkCard } from '../../../components/LinkCard';
import { Text } from '../../../components/Text';
import { capitalize, joinFacts, listWords } from '../../../redux/common/text';
import { selectResult } from '../../../redux/features/club/result';
import { rankingOf } from '../../../redux/features/flights/done';
import {
  selectFlightTastings,
  selectPlanOfFlight,
  selectPoured,
} from '../../../redux/features/flights/selectors';
import { nameOf, namesOf } from '../../../redux/features/planner/pour';
import { assessLineup } from '../../../redux/features/planner/readiness';
import { useAppSelector } from '../../../redux/hooks';
import { flightFacts } from '../parts/facts';

/** @import { Flight } from '../../../redux/records/kinds/flights' */

export const SavedPlanRow = memo(
  /** @param {{flight: Flight, onPress: (flight: Flight) => void}} props */
  function SavedPlanRow({ flight, onPress }) {
    const plan = useAppSelector((state) => selectPlanOfFlight(state, flight));
    const tastings = useAppSelector((state) => selectFlightTastings(state, flight.id));
    const pours = useAppSelector((state) => selectPoured(state, flight));
    const ofGuests = useAppSelector((state) => selectResult(state, flight).ranking);
    const ranking = rankingOf(pours, tastings);
    const done = flight.status === 'done';
    const score = !done && flight.kind === 'planned' && assessLineup(plan.pours, plan.theme, plan);
    const [title, places] =
      ofGuests.length > 1
        ? ['Guests’ first place', ofGuests.map(({ glass, place }) => ({ name: glass.name, place }))]
        : ['First place', ranking.map(({ pour, place }) => ({ name: nameOf(pour), place }))];
    const winners = places.filter(({ place }) => place === 1).map(({ name }) => name);
    const progress = done ? 'Done' : `${ranking.length} of ${pours.length} rated`;
    return (
      <LinkCard
        onPress={() => onPress(flight)}
        after={
          score && score.readiness !== null ? (
            <Badge name="readiness" value={score.readiness} />
          ) : undefined
        }
      >
        <Text variant="strong">{flight.name}</Text>
        <Text variant="small" tone="muted">
          {joinFacts(score ? capitalize(score.status) : progress, flightFacts(flight, tastings))}
        </Text>
        <Text variant="small" numberOfLines={2}>
          {done && places.length > 1
            ? `${title}: ${listWords(winners)}`
            : namesOf(plan.pours).join(', ')}
        </Text>
      </LinkCard>
    );
  },
);
