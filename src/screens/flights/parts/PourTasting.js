import { Button } from '../../../components/Button';
import { NotebookPenIcon } from '../../../components/icons';
import { tastingOfPour } from '../../../redux/features/flights/flight';
import { selectFlightTastings } from '../../../redux/features/flights/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { useStartTasting } from '../../shared/tastings/useStartTasting';
import { useAppNavigation } from '../../shared/useAppNavigation';

/**
 * Starts a pour's tasting or, once there is one, shows its rating and leads to it.
 * @param {{pour: import('../../../redux/features/planner/pour').Pour, flightId: string}} props
 */
export function PourTasting({ pour, flightId }) {
  const navigation = useAppNavigation();
  const startTasting = useStartTasting();
  const tasting = useAppSelector((state) =>
    tastingOfPour(selectFlightTastings(state, flightId), pour),
  );
  if (tasting) {
    return (
      <Button
        label={`Rated ${tasting.rating}`}
        about={pour.name}
        variant="secondary"
        onPress={() => navigation.navigate('Tasting', { id: tasting.id })}
      />
    );
  }
  return pour.deleted ? null : (
    <Button
      label="Start tasting"
      about={pour.name}
      variant="secondary"
      icon={NotebookPenIcon}
      onPress={() => startTasting(pour, flightId)}
    />
  );
}
