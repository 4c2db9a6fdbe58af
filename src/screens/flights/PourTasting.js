import { Button } from '../../components/Button';
import { NotebookPenIcon } from '../../components/icons';
import { tastingOfPour } from '../../redux/flights/flight';
import { useAppSelector } from '../../redux/hooks';
import { newNoteLinks } from '../../redux/tastings/form';
import { selectTastingsOfFlight } from '../../redux/tastings/selectors';

/**
 * Starts a pour's tasting or, once there is one, shows its rating and leads to it.
 * @param {object} props
 * @param {import('../../redux/planner/pour').Pour} props.pour
 * @param {string} props.flightId
 * @param {import('../../navigation/routes').ScreenProps<'Plan'>['navigation']} props.navigation
 */
export function PourTasting({ pour, flightId, navigation }) {
  const tasting = useAppSelector((state) =>
    tastingOfPour(selectTastingsOfFlight(state, flightId), pour),
  );
  if (tasting) {
    return (
      <Button
        label={`Rated ${tasting.rating}`}
        about={pour.name}
        kind="secondary"
        onPress={() => navigation.navigate('Tasting', { id: tasting.id })}
      />
    );
  }
  return pour.deleted ? null : (
    <Button
      label="Start tasting"
      about={pour.name}
      kind="secondary"
      icon={NotebookPenIcon}
      onPress={() => navigation.navigate('TastingForm', newNoteLinks(pour, flightId))}
    />
  );
}
