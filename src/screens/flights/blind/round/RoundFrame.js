import { Screen } from '../../../../components/frames/Screen';
import { flightDeleted } from '../../../../redux/records/kinds/flights';
import { DeleteButton } from '../../../shared/DeleteButton';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import { useSave } from '../../../shared/useSave';
import { RenamePlan } from '../../parts/RenamePlan';

/** @import { ReactNode } from 'react' */

/** @typedef {{flight: import('../../../../redux/records/round/round').BlindFlight}} StageProps */

/**
 * What a round's screen has at every stage: its name, and the ways to rename and delete it.
 * @param {StageProps & {footer: ReactNode, children: ReactNode}} props
 */
export function RoundFrame({ flight, footer, children }) {
  const navigation = useAppNavigation();
  const save = useSave();
  const remove = () => {
    navigation.goBack();
    void save(flightDeleted(flight.id), 'Round deleted', { undo: true });
  };
  return (
    <Screen
      title={flight.name}
      onBack={navigation.goBack}
      actions={<RenamePlan flight={flight} />}
      footer={footer}
    >
      {children}
      <DeleteButton
        label="Delete round"
        question={`Delete ${flight.name}?`}
        message={
          flight.round.stage === 'revealed'
            ? 'Its score leaves your progress. Its bottles and tastings stay in your journal.'
            : 'Its guesses and notes go with it, since only the reveal gives them their bottles.'
        }
        answers={[{ label: 'Delete', onPress: remove }]}
      />
    </Screen>
  );
}
