import { Badge } from '../../components/Badge';
import { Card, Row, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { joinFacts } from '../shared/joinFacts';

/** @import { Pour } from '../../redux/planner/pour' */

/** @param {Pour} pour */
const stockOf = ({ deleted, status, levelPct }) =>
  deleted ? 'deleted bottle' : status === 'open' ? `${levelPct}% left` : status;

/**
 * @param {object} props
 * @param {Pour} props.pour
 * @param {number} props.index
 * @param {string} props.reason
 * @param {boolean} [props.past] The flight is over, so the bottle's level no longer matters.
 * @param {import('react').ReactNode} [props.children]
 */
export function PourCard({ pour, index, reason, past, children }) {
  return (
    <Card gap="sm">
      <Row top gap="md">
        <Badge small name="Pour" value={index + 1} />
        <Stack grow style={{ gap: 2 }}>
          <Text variant="strong" testID="pour-name">
            {pour.name}
          </Text>
          <Text variant="small" tone="muted">
            {joinFacts(`${pour.abv}% ABV`, pour.region, (!past || pour.deleted) && stockOf(pour))}
          </Text>
          <Text variant="small">{reason}</Text>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
