import { useRef, useState } from 'react';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ShareIcon } from '../../components/icons';
import { Card } from '../../components/layout';
import { Text } from '../../components/Text';
import { causeOf, plural } from '../../redux/common/text';
import { shareFiles } from '../../redux/files/shareFiles';
import { useAppSelector, useAppStore } from '../../redux/hooks';
import { keysLeftOut } from '../../redux/storage/status';
import { useProgress } from '../import/useProgress';

/** @param {string} key */
const isExported = (key) => /^(bottle|tasting):/.test(key);

/** @param {{children?: import('react').ReactNode}} props Children stand below the button. */
export function ExportCard({ children }) {
  const store = useAppStore();
  const damaged = useAppSelector(
    ({ storage }) => keysLeftOut(storage.damaged).filter(isExported).length,
  );
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState('');
  const { progress, onProgress } = useProgress();

  /** @param {boolean} on */
  function setRunning(on) {
    running.current = on;
    setBusy(on);
  }

  async function exportCsv() {
    if (running.current) return;
    setRunning(true);
    setError('');
    onProgress(0, 1);
    try {
      const { journalToCsv } = await import('../../redux/export/csv');
      const sharing = shareFiles(await journalToCsv(store.getState().journal, { onProgress }));
      // The share sheet has the screen from here on.
      setRunning(false);
      await sharing;
    } catch (cause) {
      setRunning(false);
      setError(`The export failed, and your journal is unchanged. The cause: ${causeOf(cause)}`);
    }
  }

  return (
    <Card title="Spreadsheets">
      <Text tone="muted">
        Your tastings and bottles as two CSV files, without photos, flights or other lists.
      </Text>
      {damaged > 0 && (
        <Text variant="small" tone="warn">
          The files leave out {plural(damaged, 'damaged record')} that the app cannot read.
        </Text>
      )}
      <Button
        kind="secondary"
        label="Export CSV"
        icon={ShareIcon}
        busy={busy}
        onPress={exportCsv}
      />
      {busy && <ProgressBar label="Exporting" {...progress} />}
      {error ? <ErrorBanner text={error} /> : null}
      {children}
    </Card>
  );
}
