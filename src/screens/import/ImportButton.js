import { Button } from '../../components/Button';
import { FileSpreadsheetIcon } from '../../components/icons';
import { MenuRow } from '../../components/MenuRow';
import { useToast } from '../../components/overlays/Toast';
import { causeOf } from '../../redux/common/text';
import { CSV_TYPES } from '../../redux/device/files/fileTypes';
import { pickFiles } from '../../redux/device/files/pickFile';
import { useAppNavigation } from '../shared/useAppNavigation';

/** @import { PickedFile } from '../../redux/device/files/pickFile' */

// A browser opens its picker only straight from a tap, so files are picked before the Import
// screen opens. A route's parameters must be plain data, and so they wait here.

/** @type {PickedFile[]} */
let waiting = [];

/** @param {PickedFile[]} files */
export function handOver(files) {
  waiting = files;
}

export const takePickedFiles = () => waiting.splice(0);

/**
 * Opens the system's picker. Cancelling it does nothing.
 * @param {(files: import('../../redux/device/files/pickFile').PickedFile[]) => void} onPicked
 */
export function usePickCsv(onPicked) {
  const show = useToast();
  return async () => {
    try {
      const picking = pickFiles({ types: CSV_TYPES });
      // The reading code loads while the user looks for the file. If it fails, the preview says so.
      import('../../redux/features/import/readImport').catch(() => {});
      const files = await picking;
      if (files.length) onPicked(files);
    } catch (cause) {
      show({ text: `No file could be picked. The cause: ${causeOf(cause)}` });
    }
  };
}

/** Asks for files, and opens their preview. */
function useStartImport() {
  const navigation = useAppNavigation();
  return usePickCsv((files) => {
    handOver(files);
    navigation.navigate('Import');
  });
}

export function ImportButton() {
  const start = useStartImport();
  return <Button variant="secondary" label="Import" icon={FileSpreadsheetIcon} onPress={start} />;
}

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
