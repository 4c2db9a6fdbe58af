import { Button } from '../../components/Button';
import { ArchiveRestoreIcon } from '../../components/icons';
import { MenuRow } from '../../components/MenuRow';
import { usePickBackup } from './usePickBackup';

export function RestoreButton() {
  const { pick, busy } = usePickBackup();
  return (
    <Button
      label="Restore a backup"
      variant="secondary"
      icon={ArchiveRestoreIcon}
      busy={busy}
      onPress={pick}
    />
  );
}

export function RestoreRow() {
  const { pick, busy } = usePickBackup();
  const note = busy ? 'Waiting for the file…' : 'Merge a backup into this journal';
  return <MenuRow icon={ArchiveRestoreIcon} title="Restore" note={note} onPress={pick} />;
}
