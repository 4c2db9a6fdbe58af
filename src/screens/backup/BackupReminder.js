import { Button } from '../../components/Button';
import { ArchiveIcon } from '../../components/icons';
import { Card, Row, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { isBackupDue, selectBackupStatus } from '../../redux/backup/status';
import { useAppSelector } from '../../redux/hooks';
import { statusText } from './statusText';
import { useBackUp } from './useBackUp';

/** Shows nothing until a backup is due. */
export function BackupReminder() {
  const note = useAppSelector((state) => {
    const status = selectBackupStatus(state);
    return isBackupDue(status) ? statusText(status) : null;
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
            <Button label="Back up" kind="secondary" icon={ArchiveIcon} onPress={start} />
          </Row>
        </Card>
      )}
      {dialog}
    </>
  );
}
