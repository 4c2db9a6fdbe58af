import { ArchiveIcon } from '../../components/icons';
import { MenuRow } from '../../components/MenuRow';
import { selectBackupStatus } from '../../redux/backup/status';
import { useAppSelector } from '../../redux/hooks';
import { statusText } from './statusText';
import { useBackUp } from './useBackUp';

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
