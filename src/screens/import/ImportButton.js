import { Button } from '../../components/Button';
import { FileSpreadsheetIcon } from '../../components/icons';
import { useStartImport } from './useStartImport';

export function ImportButton() {
  const start = useStartImport();
  return <Button kind="secondary" label="Import" icon={FileSpreadsheetIcon} onPress={start} />;
}
