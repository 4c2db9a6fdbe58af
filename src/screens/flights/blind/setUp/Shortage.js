import { Text } from '../../../../components/Text';
import { mayNotPourFor } from '../../../../redux/features/planner/pour';
import { whyMayNotPour } from '../../../../redux/features/planner/readiness';
import { useAppSelector } from '../../../../redux/hooks';
import { selectUnit } from '../../../../redux/records/journal/settings';

/** @import { Pour, Serving } from '../../../../redux/features/planner/pour' */

/**
 * Warns of a bottle that can't serve the evening, with the amounts.
 * @param {{pour: Pour, serving: Serving, lead?: string}} props
 */
export function Shortage({ pour, serving, lead = 'May not pour' }) {
  const unit = useAppSelector(selectUnit);
  if (!mayNotPourFor(serving)(pour)) return null;
  const why = whyMayNotPour(pour, { ...serving, unit });
  return <Text variant="small" tone="warn">{`${lead}: ${why}`}</Text>;
}
