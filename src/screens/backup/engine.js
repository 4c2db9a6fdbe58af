// All that is loaded only when a backup is first made or restored.
export { backUp } from '../../redux/backup/backUp';
export { openBackup } from '../../redux/backup/openBackup';
export { planRestore, restore } from '../../redux/backup/restore';
