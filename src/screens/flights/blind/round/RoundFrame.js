import { Screen } from '../../../../components/frames/Screen';
import { useScreenOn } from '../../../../components/useScreenOn';
import { roundDeleted } from '../../../../redux/features/blind/steps';
import { DeleteButton } from '../../../shared/DeleteButton';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import { useSave } from '../../../shared/useSave';
import { RenamePlan } from '../../parts/RenamePlan';

/** @import { ReactNode } from 'react' */

/** @typedef {{flight: import('../../../../redux/records/round/round').BlindFlight}} StageProps */

/**
 * What a round's screen has at every stage: its name, and the ways to rename and delete it.
 * @param {StageProps & {footer: ReactNode, actions?: ReactNode, page?: string, onScroll?: () => void, children: ReactNode}} props
 */
export function RoundFrame({ flight, footer, actions, page, onScroll, children }) {
  const navigation = useAppNavigation();
  const save = useSave();
  useScreenOn(flight.round.stage !== 'revealed');
  const remove = () => {
    navigation.goBack();
    void save(roundDeleted(flight), 'Round deleted', { undo: true });
  };
  return (
    <Screen
      title={flight.name}
      onBack={navigation.goBack}
      actions={
        <>
          {actions}
          <RenamePlan flight={flight} />
        </>
      }
      page={page}
      onScroll={onScroll}
      footer={footer}
    >
      {children}
      <DeleteButton
        label="Delete round"
        question={`Delete ${flight.name}?`}
        message={
          flight.round.stage === 'revealed'
            ? 'Its guesses and scores go with it. Its bottles and tastings stay in your journal.'
            : 'Its guesses and notes go with it, since only the reveal gives them their bottles.'
        }
        answers={[{ label: 'Delete', onPress: remove }]}
      />
    </Screen>
  );
}
