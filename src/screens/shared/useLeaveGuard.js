import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Dialog } from '../../components/overlays/Dialog';
import { useCloseWarning } from '../../components/useCloseWarning';

/** @import { NavigationAction } from '@react-navigation/native' */

/**
 * Asks before Back, Cancel or a swipe discards changes. Render `question` in the screen.
 * @param {boolean} changed
 * @param {() => void} [onDiscard]
 */
export function useLeaveGuard(changed, onDiscard) {
  const navigation = useNavigation();
  const [held, setHeld] = useState(/** @type {NavigationAction | null} */ (null));
  const [exit, setExit] = useState(/** @type {{go: () => void} | null} */ (null));

  usePreventRemove(changed && !exit, ({ data }) => setHeld(data.action));
  useCloseWarning(changed && !exit);
  // In an effect, so that the guard is down by the time the screen goes.
  useEffect(() => exit?.go(), [exit]);

  /** Leaves without asking, once however often it is called. */
  const leave = (go = () => navigation.goBack()) => setExit((first) => first ?? { go });

  const discard = () => {
    onDiscard?.();
    if (held) leave(() => navigation.dispatch(held));
  };
  const question = held && (
    <Dialog
      title="Discard your changes?"
      message="They have not been saved."
      actions={[{ label: 'Discard', kind: 'danger', onPress: discard }]}
      cancelLabel="Keep editing"
      onClose={() => setHeld(null)}
    />
  );
  return { leave, question };
}
