import { useRef, useState } from 'react';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ShareIcon } from '../../components/icons';
import { MenuRow } from '../../components/MenuRow';
import { Text } from '../../components/Text';
import { causeOf, plural } from '../../redux/common/text';
import { shareFiles } from '../../redux/device/files/shareFiles';
import { keysLeftOut } from '../../redux/device/storage/status';
import { makeCsvFiles } from '../../redux/features/export/thunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { useJob } from '../shared/useJob';

/** @param {string} key */
const isExported = (key) => /^(bottle|tasting|score):/.test(key);

/** A row for a menu, with the export's progress or failure below it. */
export function ExportCard() {
  const dispatch = useAppDispatch();
  const damaged = useAppSelector(
    ({ storage }) => keysLeftOut(storage.damaged).filter(isExported).length,
  );
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState('');
  const { percent, begin } = useJob();

  /** @param {boolean} on */
  function setRunning(on) {
    running.current = on;
    setBusy(on);
  }

  async function exportCsv() {
    if (running.current) return;
    setRunning(true);
    setError('');
    try {
      const sharing = shareFiles(await dispatch(makeCsvFiles(begin())));
      // The share sheet has the screen from here on.
      setRunning(false);
      await sharing;
    } catch (cause) {
      setRunning(false);
      setError(`The export failed, and your journal is unchanged. The cause: ${causeOf(cause)}`);
    }
  }

  return (
    <>
      <MenuRow
        icon={ShareIcon}
        title="Export CSV"
        note="Bottles and tastings for a spreadsheet"
        onPress={exportCsv}
      />
      {damaged > 0 && (
        <Text variant="small" tone="warn">
          The files leave out {plural(damaged, 'damaged record')} that the app cannot read.
        </Text>
      )}
      {busy && <ProgressBar label="Exporting" percent={percent} />}
      {error ? <ErrorBanner text={error} /> : null}
    </>
  );
}
