import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Dialog } from '../../components/overlays/Dialog';
import { useCloseWarning } from '../../components/useCloseWarning';

/** @import { NavigationAction } from '@react-navigation/native' */
/** @import { ButtonProps } from '../../components/Button' */

/** @typedef {Pick<ButtonProps, 'label' | 'variant'> & {onPress?: () => void}} Answer */

/**
 * Asks before Back, Cancel or a swipe discards changes. Render `question` in the screen.
 * @param {boolean} changed
 * @param {() => void} [onDiscard]
 * @param {object} [options]
 * @param {string} [options.title]
 * @param {string} [options.message]
 * @param {Answer[]} [options.answers] More ways to leave, offered before Discard.
 * @param {boolean} [options.stored] The changes outlive the window, so closing it needs no warning.
 */
export function useLeaveGuard(changed, onDiscard, options = {}) {
  const {
    title = 'Discard your changes?',
    message = 'They have not been saved.',
    answers = [],
    stored,
  } = options;
  const navigation = useNavigation();
  const [held, setHeld] = useState(/** @type {NavigationAction | null} */ (null));
  const [exit, setExit] = useState(/** @type {{go: () => void} | null} */ (null));

  usePreventRemove(changed && !exit, ({ data }) => setHeld(data.action));
  useCloseWarning(changed && !exit && !stored);
  // In an effect, so that the guard is down by the time the screen goes.
  useEffect(() => exit?.go(), [exit]);

  /** @type {(go?: () => void) => void} Leaves without asking, once however often it is called. */
  const leave = (go) => setExit((first) => first ?? { go: go ?? (() => navigation.goBack()) });

  /** @type {Answer} */
  const discard = { label: 'Discard', variant: 'danger', onPress: onDiscard };
  const question = held && (
    <Dialog
      title={title}
      message={message}
      actions={[...answers, discard].map((answer) => ({
        ...answer,
        onPress() {
          answer.onPress?.();
          leave(() => navigation.dispatch(held));
        },
      }))}
      cancelLabel="Keep editing"
      onClose={() => setHeld(null)}
    />
  );
  return { leave, question };
}
