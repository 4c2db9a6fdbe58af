import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { ask } from './question.js';
import { shareFiles } from './shareFiles';

/** @import { SharedFile } from './shareFiles.js' */

/** @param {SharedFile} file */
async function saveToFolder({ name, uri = '' }) {
  const folder = await Directory.pickDirectoryAsync().catch((error) => {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
  });
  if (!folder) return false;

  // A copy takes its file's name. One that is there already may be another device's, and stays.
  const file = new File(uri);
  for (let count = 1; ; count += 1) {
    file.rename(count === 1 ? name : name.replace(/\.\w+$/, `-${count}$&`));
    try {
      await file.copy(folder);
      return true;
    } catch (error) {
      if (Object(error).code !== 'ERR_DESTINATION_ALREADY_EXISTS') throw error;
    }
  }
}

/** @param {SharedFile} file */
const shareAndAsk = async (file) =>
  (await shareFiles([file])) ||
  ask({
    title: 'Did the file arrive?',
    message: 'Android doesn’t tell the journal whether the other app took it.',
    answers: [{ label: 'Yes, it is saved', run: async () => true }],
    cancelLabel: 'No',
  });

/**
 * Hands over a temporary file that must not be lost.
 * @param {SharedFile} file
 * @returns {Promise<boolean>} Whether it has left the app.
 */
export function saveFile(file) {
  if (Platform.OS !== 'android') return shareFiles([file]);
  return ask({
    title: 'Where should it go?',
    message: 'Save it to a folder, or share it with an app such as your cloud drive or mail.',
    answers: [
      { label: 'Save to a folder', run: () => saveToFolder(file) },
      { label: 'Share', run: () => shareAndAsk(file) },
    ],
  });
}
