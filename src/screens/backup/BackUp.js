import { useState, useSyncExternalStore } from 'react';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ArchiveIcon } from '../../components/icons';
import { Card, Row, Stack } from '../../components/layout';
import { MenuRow } from '../../components/MenuRow';
import { Dialog } from '../../components/overlays/Dialog';
import { useToast } from '../../components/overlays/Toast';
import { Text } from '../../components/Text';
import { formatDay, toDay } from '../../redux/common/dates';
import { plural } from '../../redux/common/text';
import { onQuestion, openQuestion } from '../../redux/device/files/question';
import { selectInstall } from '../../redux/device/install/status';
import { explain } from '../../redux/features/backup/problems';
import { isBackupDue, selectBackupStatus } from '../../redux/features/backup/status';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { useJob } from '../shared/useJob';

/** @param {import('../../redux/features/backup/status').BackupStatus} status */
function statusText({ lastBackupAt, changes }) {
  const time = Date.parse(lastBackupAt ?? '');
  if (Number.isNaN(time)) {
    return changes ? `${plural(changes, 'record')}, no backup yet` : 'No backup yet';
  }
  const since = changes ? plural(changes, 'change') : 'no changes';
  return `Last on ${formatDay(toDay(new Date(time)))}, ${since} since`;
}

/** Makes a backup behind a dialog with its progress. Render `dialog` in the screen. */
function useBackUp() {
  const dispatch = useAppDispatch();
  const show = useToast();
  const { percent, begin, cancel } = useJob();
  const [working, setWorking] = useState(false);
  const [problem, setProblem] = useState('');
  const isAsking = useSyncExternalStore(onQuestion, openQuestion) !== null;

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

  const dialog =
    working && !isAsking ? (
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

export function BackupRow() {
  const note = useAppSelector((state) => statusText(selectBackupStatus(state)));
  const { start, dialog } = useBackUp();
  return (
    <>
      <MenuRow icon={ArchiveIcon} title="Back up" note={note} onPress={start} />
      {dialog}
    </>
  );
}

export function BackupButton() {
  const note = useAppSelector((state) => statusText(selectBackupStatus(state)));
  const { start, dialog } = useBackUp();
  return (
    <>
      <Button label="Back up" onPress={start} />
      <Text variant="small" tone="muted" center>
        {note}
      </Text>
      {dialog}
    </>
  );
}

/** Shows nothing until a backup is due. */
export function BackupReminder() {
  const note = useAppSelector((state) => {
    const status = selectBackupStatus(state);
    return isBackupDue(status, selectInstall(state).isProtected) ? statusText(status) : null;
  });
  const { start, dialog } = useBackUp();
  return (
    <>
      {note && (
        <Card>
          <Row wrap gap="md">
            <Stack gap="xs" style={{ flexGrow: 1, flexBasis: 160 }}>
              <Text variant="strong">Time for a backup</Text>
              <Text variant="small" tone="muted">
                {note}
              </Text>
            </Stack>
            <Button label="Back up" variant="secondary" icon={ArchiveIcon} onPress={start} />
          </Row>
        </Card>
      )}
      {dialog}
    </>
  );
}
