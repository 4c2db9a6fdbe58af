import { FileSpreadsheetIcon } from '../../components/icons';
import { MenuRow } from '../../components/MenuRow';
import { useStartImport } from './useStartImport';

export function ImportRow() {
  const start = useStartImport();
  return (
    <MenuRow
      icon={FileSpreadsheetIcon}
      title="Import"
      note="From Whiskybase or a spreadsheet"
      onPress={start}
    />
  );
}
