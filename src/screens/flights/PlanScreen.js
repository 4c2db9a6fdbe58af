import { useState } from 'react';
import { selectFlight } from '../../redux/flights/selectors';
import { useAppSelector } from '../../redux/hooks';
import { Missing } from '../shared/Missing';
import { FinishedFlight } from './FinishedFlight';
import { PlanEditor } from './PlanEditor';

/** @param {import('../../navigation/routes').ScreenProps<'Plan'>} props */
export function PlanScreen({ navigation, route }) {
  const { id, theme } = route.params;
  const flight = useAppSelector((state) => selectFlight(state, id));
  // Kept, so that the editor is still there to leave when it has deleted its own flight.
  const [firstTheme] = useState(theme ?? flight?.theme);

  if (flight?.status === 'done') return <FinishedFlight flight={flight} navigation={navigation} />;
  if (!firstTheme) return <Missing what="plan" onBack={navigation.goBack} />;
  return (
    <PlanEditor key={id} id={id} flight={flight} firstTheme={firstTheme} navigation={navigation} />
  );
}
