import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { Button } from '../../../../components/Button';
import { EyeIcon, LockIcon } from '../../../../components/icons';
import { Dialog } from '../../../../components/overlays/Dialog';
import { saveChange } from '../../../../redux/device/storage/save';
import { selectLooseEnds } from '../../../../redux/features/blind/looseEnds';
import { guessesLocked } from '../../../../redux/features/blind/steps';
import { useAppDispatch, useAppSelector } from '../../../../redux/hooks';
import { RevealDialog } from './RevealDialog';

/** @typedef {import('./RoundFrame').StageProps & {onEnd?: () => void}} Props */

/** @param {Props & {onClose: () => void}} props */
function Question({ flight, onEnd, onClose }) {
  const dispatch = useAppDispatch();
  const looseEnds = useAppSelector((state) => selectLooseEnds(state, flight), shallowEqual);
  /** @param {string} last */
  const asking = (last) => ({
    message: [...looseEnds, last].join(' '),
    cancelLabel: 'Keep guessing',
    onClose,
  });

  function lock() {
    onEnd?.();
    void dispatch(saveChange(guessesLocked(flight)));
  }

  return flight.round.way === 'solo' ? (
    <Dialog
      {...asking(
        'Once they are locked you lift the glasses, so guesses and notes can’t be changed.',
      )}
      title="Lock your guesses?"
      actions={[{ label: 'Lock guesses', onPress: lock }]}
    />
  ) : (
    <RevealDialog
      {...asking('After the reveal, no guess can be changed.')}
      flight={flight}
      onReveal={onEnd}
    />
  );
}

/**
 * Ends the guessing, after a question: with the lock if nobody knows the key, and else with the reveal.
 * @param {Props & {variant?: 'secondary'}} props
 */
export function EndButton({ flight, onEnd, variant }) {
  const [asking, setAsking] = useState(false);
  const solo = flight.round.way === 'solo';
  return (
    <>
      <Button
        label={solo ? 'Lock guesses' : 'Reveal'}
        icon={variant ? undefined : solo ? LockIcon : EyeIcon}
        variant={variant}
        grow
        onPress={() => setAsking(true)}
      />
      {asking && <Question flight={flight} onEnd={onEnd} onClose={() => setAsking(false)} />}
    </>
  );
}
