import { listWords, plural } from '../../common/text.js';
import { ask } from './question.js';

const LINK_LIFE_MS = 60000;

/** In Safari a download is a navigation, which the next one cancels unless it has begun. */
const BETWEEN_DOWNLOADS_MS = 500;

const MOST_NAMED = 3;

/** @param {File[]} files */
async function download(files) {
  for (const file of files) {
    if (file !== files[0]) await new Promise((go) => setTimeout(go, BETWEEN_DOWNLOADS_MS));
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = file.name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFE_MS);
  }
  return true;
}

/**
 * Chrome says that it can share any file, and then refuses a zip.
 * @param {File[]} files
 */
const share = (files) =>
  navigator.share({ files }).then(
    () => true,
    (error) => error.name !== 'AbortError' && download(files),
  );

/** The share sheets of macOS and Windows can't save a file. An iPad calls itself a Mac. */
const isComputer = () =>
  /Windows/.test(navigator.userAgent) ||
  (/Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints === 0);

/**
 * Opens the share sheet where the browser has one for files, and downloads them elsewhere.
 * @type {typeof import('./shareFiles.js').shareFiles}
 */
export async function shareFiles(shared) {
  const files = shared.map(
    ({ name, type = 'text/csv', text = '', blob }) => new File([blob ?? text], name, { type }),
  );
  if (isComputer() || !navigator.canShare?.({ files })) return download(files);
  if (navigator.userActivation?.isActive) return share(files);

  // The sheet opens only within seconds of a tap, and making the files took longer.
  return ask({
    title: 'Ready to share',
    message:
      files.length > MOST_NAMED
        ? plural(files.length, 'file')
        : listWords(files.map(({ name }) => name)),
    answers: [
      { label: 'Share', run: () => share(files) },
      { label: 'Download', run: () => download(files) },
    ],
  });
}
