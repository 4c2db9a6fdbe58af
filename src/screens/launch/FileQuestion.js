import { useSyncExternalStore } from 'react';
import { Dialog } from '../../components/overlays/Dialog';
import { onQuestion, openQuestion } from '../../redux/device/files/question';

/** Asks what a file needs to know on its way out of the app. */
export function FileQuestion() {
  const question = useSyncExternalStore(onQuestion, openQuestion);
  if (!question) return null;
  const { title, message, answers, cancelLabel, settle } = question;
  return (
    <Dialog
      key={title}
      title={title}
      message={message}
      actions={answers.map(({ label, run }, at) => ({
        label,
        variant: at === 0 ? 'primary' : 'secondary',
        onPress: () => settle(run()),
      }))}
      cancelLabel={cancelLabel}
      onClose={() => settle(false)}
    />
  );
}
