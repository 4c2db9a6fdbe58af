import { useState } from 'react';
import { selectFlight } from '../../../redux/features/flights/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { Missing } from '../../shared/Missing';
import { CompareScreen } from '../compare/CompareScreen';
import { FinishedFlight } from './FinishedFlight';
import { PlanEditor } from './PlanEditor';

/** @param {import('../../../navigation/routes').ScreenProps<'Plan'>} props */
export function PlanScreen({ navigation, route }) {
  const { id, theme } = route.params;
  const flight = useAppSelector((state) => selectFlight(state, id));
  // Kept, so that the editor is still there to leave when it has deleted its own flight.
  const [found] = useState(Boolean(theme ?? flight));

  /** Leaves the flight's comparison too, if that is where the user came from. */
  function leaveDeleted() {
    const below = navigation.getState().routes.at(-2);
    navigation.pop(below?.name === 'Compare' ? 2 : 1);
  }

  if (flight?.kind === 'blind') return <CompareScreen route={route} />;
  if (flight?.status === 'done') {
    return <FinishedFlight flight={flight} onBack={navigation.goBack} onDeleted={leaveDeleted} />;
  }
  if (!found) return <Missing what="plan" onBack={navigation.goBack} />;
  return (
    <PlanEditor
      key={id}
      id={id}
      flight={flight}
      firstTheme={theme ?? null}
      onBack={navigation.goBack}
      onDeleted={leaveDeleted}
    />
  );
}
