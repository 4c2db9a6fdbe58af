import { useState } from 'react';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Screen } from '../../components/frames/Screen';
import { Dialog } from '../../components/overlays/Dialog';
import { useToast } from '../../components/overlays/Toast';
import { formatDay } from '../../redux/common/dates';
import { plural } from '../../redux/common/text';
import { explain } from '../../redux/features/backup/problems';
import { findSafetyCopy } from '../../redux/features/backup/safetyCopy';
import { useAppDispatch } from '../../redux/hooks';
import { countRecords } from '../../redux/records/journal/journal';
import { Saving } from '../shared/Saving';
import { useJob } from '../shared/useJob';

/**
 * Stands before the age gate. A copy is only made after that gate, so finding one here means that
 * the database was lost.
 * @param {{children: import('react').ReactNode}} props
 */
export function SafetyCopyOffer({ children }) {
  const dispatch = useAppDispatch();
  const show = useToast();
  const { percent, begin } = useJob();
  const [copy, setCopy] = useState(findSafetyCopy);
  const [work, setWork] = useState(/** @type {'reading' | 'saving' | null} */ (null));
  const [asking, setAsking] = useState(false);
  const [problem, setProblem] = useState('');
  if (!copy) return children;
  const { day, read, discard } = copy;

  async function restoreCopy() {
    const job = begin();
    setWork('reading');
    setProblem('');
    try {
      const { planRestore, restore } = await import('./engine');
      // The photos are files of their own, which the loss of the database leaves in place.
      const source = { ...(await read(job)), photo: () => undefined };
      const plan = await dispatch(planRestore(source, job));
      const onCommit = () => setWork('saving');
      const { stored, release } = await dispatch(restore(source, plan, { ...job, onCommit }));
      release();
      const lost = source.damaged ? `; ${source.damaged} could not be read` : '';
      const text = `${plural(countRecords(source.lists), 'record')} restored${lost}`;
      if (stored) show({ text });
      setCopy(null);
    } catch (error) {
      setProblem(`The safety copy could not be restored. ${explain(error)}`);
    }
    setWork(null);
  }

  function decline() {
    discard();
    setCopy(null);
  }

  return (
    <Screen modal>
      <EmptyState
        title="Restore your journal?"
        text={`This device has lost the journal’s database, but the app kept a safety copy on ${formatDay(day)}. Later changes are not in it.`}
      >
        {problem ? <ErrorBanner text={problem} /> : null}
        {work === 'saving' ? (
          <Saving />
        ) : work ? (
          <ProgressBar label="Reading the copy" percent={percent} />
        ) : (
          <>
            <Button label="Restore now" onPress={restoreCopy} />
            <Button label="Start without it" variant="quiet" onPress={() => setAsking(true)} />
          </>
        )}
      </EmptyState>
      {asking && (
        <Dialog
          title="Delete the safety copy?"
          message="Its bottles, notes and photos will be gone for good, unless you have a backup of your own."
          actions={[{ label: 'Delete the copy', variant: 'danger', onPress: decline }]}
          cancelLabel="Keep it"
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
