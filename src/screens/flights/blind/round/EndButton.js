import { useState } from 'react';
import { Button } from '../../../../components/Button';
import { EyeIcon, LockIcon } from '../../../../components/icons';
import { Dialog } from '../../../../components/overlays/Dialog';
import { listWords } from '../../../../redux/common/text';
import { saveChange } from '../../../../redux/device/storage/save';
import { selectUnguessedLetters } from '../../../../redux/features/blind/selectors';
import { guessesLocked } from '../../../../redux/features/blind/steps';
import { revealRound } from '../../../../redux/features/blind/thunks';
import { useAppDispatch, useAppSelector } from '../../../../redux/hooks';

/** @import { BlindFlight } from '../../../../redux/records/round/round' */

/**
 * Ends the guessing, after a question: with the reveal if a helper poured, and else with the lock.
 * @param {{flight: BlindFlight, onEnd?: () => void, variant?: 'secondary'}} props
 */
export function EndButton({ flight, onEnd, variant }) {
  const dispatch = useAppDispatch();
  const unguessed = useAppSelector((state) => listWords(selectUnguessedLetters(state, flight)));
  const [asking, setAsking] = useState(false);
  const solo = flight.round.way === 'solo';
  const label = solo ? 'Lock guesses' : 'Reveal';
  const after = solo
    ? 'Once they are locked you lift the glasses, so guesses and notes can’t be changed.'
    : 'After the reveal, no guess can be changed.';

  function end() {
    onEnd?.();
    void dispatch(solo ? saveChange(guessesLocked(flight)) : revealRound(flight.id));
  }

  return (
    <>
      <Button
        label={label}
        icon={variant ? undefined : solo ? LockIcon : EyeIcon}
        variant={variant}
        grow
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={solo ? 'Lock your guesses?' : 'Reveal the bottles?'}
          message={unguessed ? `You left out guesses for ${unguessed}. ${after}` : after}
          actions={[{ label, onPress: end }]}
          cancelLabel="Keep guessing"
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
