import { selectRound } from '../../../redux/blind/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { Missing } from '../../shared/Missing';
import { Guessing } from './Guessing';
import { Lifting } from './Lifting';
import { Pouring } from './Pouring';
import { Reveal } from './Reveal';

const STAGES = { pouring: Pouring, guessing: Guessing, locked: Lifting, revealed: Reveal };

/** @param {import('../../../navigation/routes').ScreenProps<'BlindRound'>} props */
export function RoundScreen({ navigation, route }) {
  const flight = useAppSelector((state) => selectRound(state, route.params.id));
  if (!flight) return <Missing what="round" onBack={navigation.goBack} />;
  const Stage = STAGES[flight.round.stage];
  return <Stage flight={flight} />;
}
