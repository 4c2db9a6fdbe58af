import { useState } from 'react';
import { Button } from '../../../components/Button';
import { EyeIcon, LockIcon } from '../../../components/icons';
import { Dialog } from '../../../components/overlays/Dialog';
import { countAnswered, QUESTIONS } from '../../../redux/blind/questions';
import { revealed } from '../../../redux/blind/reveal';
import { lettersOf } from '../../../redux/blind/round';
import { selectAnswers } from '../../../redux/blind/selectors';
import { guessesLocked } from '../../../redux/blind/steps';
import { listWords } from '../../../redux/common/text';
import { useAppDispatch, useAppStore } from '../../../redux/hooks';
import { saved } from '../../../redux/store';

/** @import { BlindFlight } from '../../../redux/blind/round' */
/** @import { State } from '../../../redux/store' */

/**
 * Says which glasses still lack guesses.
 * @param {State} state
 * @param {BlindFlight} flight
 */
function leftOut(state, { id, round }) {
  const answers = selectAnswers(state, id);
  const short = lettersOf(round.lineup.length).filter(
    (_, glass) => countAnswered(answers[glass]) < QUESTIONS.length,
  );
  return short.length ? `You left out guesses for ${listWords(short)}. ` : '';
}

/**
 * Ends the guessing, after a question: with the reveal if a helper poured, and else with the lock.
 * @param {{flight: BlindFlight, onEnd?: () => void, kind?: 'secondary'}} props
 */
export function EndButton({ flight, onEnd, kind }) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [asking, setAsking] = useState(false);
  const solo = flight.round.way === 'solo';
  const label = solo ? 'Lock guesses' : 'Reveal';
  const after = solo
    ? 'Once they are locked you lift the glasses, so guesses and notes can’t be changed.'
    : 'After the reveal, no guess can be changed.';

  function end() {
    onEnd?.();
    void dispatch(saved(solo ? guessesLocked(flight) : revealed(store.getState(), flight.id)));
  }

  return (
    <>
      <Button
        label={label}
        icon={kind ? undefined : solo ? LockIcon : EyeIcon}
        kind={kind}
        grow
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={solo ? 'Lock your guesses?' : 'Reveal the bottles?'}
          message={leftOut(store.getState(), flight) + after}
          actions={[{ label, onPress: end }]}
          cancelLabel="Keep guessing"
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
