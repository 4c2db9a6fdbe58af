import { useToast } from '../../components/overlays/Toast';
import { causeOf } from '../../redux/common/text';
import { CSV_TYPES } from '../../redux/files/fileTypes';
import { pickFiles } from '../../redux/files/pickFile';

/**
 * Opens the system's picker. Cancelling it does nothing.
 * @param {(files: import('../../redux/files/pickFile').PickedFile[]) => void} onPicked
 */
export function usePickCsv(onPicked) {
  const show = useToast();
  return async () => {
    try {
      const picking = pickFiles({ types: CSV_TYPES });
      // The reading code loads while the user looks for the file. If it fails, the preview says so.
      import('../../redux/import/readImport').catch(() => {});
      const files = await picking;
      if (files.length) onPicked(files);
    } catch (cause) {
      show({ text: `No file could be picked. The cause: ${causeOf(cause)}` });
    }
  };
}
