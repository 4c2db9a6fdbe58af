import { formatDay, toDay } from '../../redux/common/dates';
import { plural } from '../../redux/common/text';

/** @param {import('../../redux/backup/status').BackupStatus} status */
export function statusText({ lastBackupAt, changes }) {
  const time = Date.parse(lastBackupAt ?? '');
  if (Number.isNaN(time)) {
    return changes ? `${plural(changes, 'record')}, no backup yet` : 'No backup yet';
  }
  const since = changes ? plural(changes, 'change') : 'no changes';
  return `Last on ${formatDay(toDay(new Date(time)))}, ${since} since`;
}
