import { Button } from '../../../components/Button';
import { NotebookPenIcon } from '../../../components/icons';
import { tastingOfPour } from '../../../redux/features/flights/flight';
import { selectFlightTastings } from '../../../redux/features/flights/selectors';
import { nameOf } from '../../../redux/features/planner/pour';
import { useAppSelector } from '../../../redux/hooks';
import { useStartTasting } from '../../shared/tastings/useStartTasting';
import { useAppNavigation } from '../../shared/useAppNavigation';

/**
 * Starts a pour's tasting or, once there is one, shows its rating and leads to it.
 * @param {{pour: import('../../../redux/features/planner/pour').Pour, flightId: string,
 *   onLeave?: () => void}} props
 */
export function PourTasting({ pour, flightId, onLeave }) {
  const navigation = useAppNavigation();
  const startTasting = useStartTasting();
  const tasting = useAppSelector((state) =>
    tastingOfPour(selectFlightTastings(state, flightId), pour),
  );
  if (tasting) {
    return (
      <Button
        label={`Rated ${tasting.rating}`}
        about={nameOf(pour)}
        variant="secondary"
        onPress={() => {
          onLeave?.();
          navigation.navigate('Tasting', { id: tasting.id });
        }}
      />
    );
  }
  return pour.deleted ? null : (
    <Button
      label="Start tasting"
      about={nameOf(pour)}
      variant="secondary"
      icon={NotebookPenIcon}
      onPress={() => {
        onLeave?.();
        startTasting(pour, flightId);
      }}
    />
  );
}
