// All that is loaded only when a backup is first made or restored.
export { backUp } from '../../redux/features/backup/backUp';
export { openBackup } from '../../redux/features/backup/openBackup';
export { planRestore, restore } from '../../redux/features/backup/restore';
