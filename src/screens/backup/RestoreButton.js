import { Button } from '../../components/Button';
import { ArchiveRestoreIcon } from '../../components/icons';
import { usePickBackup } from './usePickBackup';

export function RestoreButton() {
  const { pick, busy } = usePickBackup();
  return (
    <Button
      label="Restore a backup"
      kind="secondary"
      icon={ArchiveRestoreIcon}
      busy={busy}
      onPress={pick}
    />
  );
}
