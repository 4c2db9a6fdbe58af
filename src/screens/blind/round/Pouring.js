import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { HandIcon } from '../../../components/icons';
import { Columns } from '../../../components/layout';
import { glassesPoured } from '../../../redux/blind/steps';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { HowToPour } from './HowToPour';
import { Preparation } from './Preparation';
import { RoundFrame } from './RoundFrame';

/** @param {import('./RoundFrame').StageProps} props */
export function Pouring({ flight }) {
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const { id, round } = flight;
  const guess = () => {
    dispatch(glassesPoured(flight));
    navigation.navigate('BlindGuess', { id, glass: 0 });
  };
  return (
    <RoundFrame
      flight={flight}
      footer={
        round.way === 'helper' ? (
          <Button
            label="Hand over to the helper"
            icon={HandIcon}
            grow
            onPress={() => navigation.navigate('BlindKey', { id })}
          />
        ) : (
          <Button label="Start guessing" grow onPress={guess} />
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
