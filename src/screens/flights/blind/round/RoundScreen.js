import { useDispatch } from 'react-redux';
import { Button } from '../../../../components/Button';
import { Columns } from '../../../../components/layout';
import { selectRound } from '../../../../redux/features/blind/selectors';
import { glassesPoured } from '../../../../redux/features/blind/steps';
import { selectIsForTable } from '../../../../redux/features/blind/players';
import { useAppSelector } from '../../../../redux/hooks';
import { Missing } from '../../../shared/Missing';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import { Guessing } from './Guessing';
import { HowToPour } from './HowToPour';
import { KeyButton } from './KeyButton';
import { Lifting } from './Lifting';
import { Preparation } from './Preparation';
import { Reveal } from './Reveal';
import { Revealing } from './Revealing';
import { RoundFrame } from './RoundFrame';

/** @param {import('./RoundFrame').StageProps} props */
function Pouring({ flight }) {
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const { id, round } = flight;
  const isForTable = useAppSelector((state) => selectIsForTable(state, flight));
  const guess = () => {
    dispatch(glassesPoured(flight));
    if (!isForTable) navigation.navigate('BlindGuess', { id, glass: 0 });
  };
  return (
    <RoundFrame
      flight={flight}
      footer={
        round.way === 'solo' ? (
          <Button label="Start guessing" grow onPress={guess} />
        ) : (
          <KeyButton flight={flight} />
        )
      }
    >
      <Columns>
        <HowToPour flight={flight} />
        <Preparation flight={flight} />
      </Columns>
    </RoundFrame>
  );
}

const STAGES = {
  pouring: Pouring,
  guessing: Guessing,
  locked: Lifting,
  revealing: Revealing,
  revealed: Reveal,
};

/** @param {import('../../../../navigation/routes').ScreenProps<'BlindRound'>} props */
export function RoundScreen({ navigation, route }) {
  const flight = useAppSelector((state) => selectRound(state, route.params.id));
  if (!flight) return <Missing what="round" onBack={navigation.goBack} />;
  const Stage = STAGES[flight.round.stage];
  return <Stage flight={flight} />;
}
