import { memo } from 'react';
import { Badge } from '../../../components/Badge';
import { LinkCard } from '../../../components/LinkCard';
import { Text } from '../../../components/Text';
import { capitalize, listWords } from '../../../redux/common/text';
import { rankingOf } from '../../../redux/features/flights/done';
import {
  selectFlightTastings,
  selectPlanOfFlight,
} from '../../../redux/features/flights/selectors';
import { namesOf } from '../../../redux/features/planner/pour';
import { assessLineup } from '../../../redux/features/planner/readiness';
import { useAppSelector } from '../../../redux/hooks';
import { joinFacts } from '../../shared/joinFacts';
import { flightFacts } from '../parts/facts';

/** @import { Flight } from '../../../redux/records/kinds/flights' */

export const SavedPlanRow = memo(
  /** @param {{flight: Flight, onPress: (flight: Flight) => void}} props */
  function SavedPlanRow({ flight, onPress }) {
    const plan = useAppSelector((state) => selectPlanOfFlight(state, flight));
    const tastings = useAppSelector((state) => selectFlightTastings(state, flight.id));
    const ranking = rankingOf(plan.pours, tastings);
    const done = flight.status === 'done';
    const score = !done && flight.kind === 'planned' && assessLineup(plan.pours, plan.theme, plan);
    const winners = ranking.filter(({ place }) => place === 1).map(({ pour }) => pour);
    const progress = done ? 'Done' : `${ranking.length} of ${plan.pours.length} rated`;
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
          {done && ranking.length > 1
            ? `First place: ${listWords(namesOf(winners))}`
            : namesOf(plan.pours).join(', ')}
        </Text>
      </LinkCard>
    );
  },
);
