import { useState } from 'react';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Dialog } from '../../components/overlays/Dialog';
import { useToast } from '../../components/overlays/Toast';
import { explain } from '../../redux/backup/problems';
import { plural } from '../../redux/common/text';
import { useAppDispatch } from '../../redux/hooks';
import { useJob } from '../shared/useJob';

/** Makes a backup behind a dialog with its progress. Render `dialog` in the screen. */
export function useBackUp() {
  const dispatch = useAppDispatch();
  const show = useToast();
  const { percent, begin, cancel } = useJob();
  const [working, setWorking] = useState(false);
  const [problem, setProblem] = useState('');

  async function start() {
    const job = begin();
    setWorking(true);
    try {
      const { backUp } = await import('./engine');
      const { handedOver, missingPhotos } = await dispatch(backUp(job));
      const without = missingPhotos ? `, without ${plural(missingPhotos, 'missing photo')}` : '';
      show({
        text: handedOver ? `Backup made${without}` : 'No backup made: the file was not saved',
      });
    } catch (error) {
      if (!job.signal.aborted) setProblem(explain(error));
    }
    if (!job.signal.aborted) setWorking(false);
  }

  function stop() {
    cancel();
    setWorking(false);
    show({ text: 'Backup cancelled' });
  }

  const dialog = working ? (
    <Dialog
      key="working"
      title="Making your backup"
      message="One zip file with every record and photo. Keep it somewhere other than this device."
      actions={[]}
      onClose={stop}
    >
      <ProgressBar label="Backing up" percent={percent} />
    </Dialog>
  ) : problem ? (
    <Dialog
      key="failed"
      title="No backup was made"
      message="Your journal is unchanged."
      actions={[{ label: 'Try again', onPress: start }]}
      cancelLabel="Close"
      onClose={() => setProblem('')}
    >
      <ErrorBanner text={problem} />
    </Dialog>
  ) : null;
  return { start, dialog };
}
