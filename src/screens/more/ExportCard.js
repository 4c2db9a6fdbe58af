import { useState } from 'react';
import { Button } from '../../components/Button';
import { ShareIcon } from '../../components/icons';
import { Card } from '../../components/layout';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Text } from '../../components/Text';
import { causeOf } from '../../redux/common/text';
import { journalToCsv } from '../../redux/export/csv';
import { shareFiles } from '../../redux/files/shareFiles';
import { useAppStore } from '../../redux/hooks';

/** Lets the button show that it is busy before a large journal holds up the thread. */
const afterPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

export function ExportCard() {
  const store = useAppStore();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState('');

  async function exportCsv() {
    setBusy(true);
    setError('');
    try {
      await afterPaint();
      const { journal } = store.getState();
      const sharing = shareFiles(journalToCsv(journal));
      // The share sheet has the screen from here on.
      setBusy(false);
      await sharing;
    } catch (cause) {
      setBusy(false);
      setError(`The export failed, and your journal is unchanged. The cause: ${causeOf(cause)}`);
    }
  }

  return (
    <Card title="Your notes">
      <Text tone="muted">
        The journal lives only on this device, with no backup. Export your tastings and bottles as
        two spreadsheet files to keep a copy.
      </Text>
      <Button label="Export CSV" icon={ShareIcon} disabled={busy} onPress={exportCsv} />
      {error ? <ErrorBanner text={error} /> : null}
    </Card>
  );
}
