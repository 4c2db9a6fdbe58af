import { Badge } from '../../components/Badge';
import { LinkCard } from '../../components/LinkCard';
import { Text } from '../../components/Text';
import { capitalize } from '../../redux/common/text';
import { namesOf } from '../../redux/planner/pour';
import { THEMES } from '../../redux/planner/themes';
import { joinFacts } from '../shared/joinFacts';

/** @param {{plan: import('../../redux/flights/selectors').SavedPlan, onPress: () => void}} props */
export function SavedPlanRow({ plan: { flight, pours, status, readiness }, onPress }) {
  return (
    <LinkCard
      onPress={onPress}
      after={readiness === null ? undefined : <Badge name="readiness" value={readiness} />}
    >
      <Text variant="strong">{flight.name}</Text>
      <Text variant="small" tone="muted">
        {joinFacts(capitalize(status), flight.theme && THEMES[flight.theme].title)}
      </Text>
      <Text variant="small" numberOfLines={2}>
        {namesOf(pours).join(', ')}
      </Text>
    </LinkCard>
  );
}
