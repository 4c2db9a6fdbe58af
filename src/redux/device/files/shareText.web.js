import { shareFiles } from './shareFiles';

/**
 * A browser with no share sheet copies the text. Plain http has no clipboard either, so it downloads.
 * @type {typeof import('./shareText.js').shareText}
 */
export async function shareText({ name, text }) {
  if (navigator.share) {
    await navigator.share({ text }).catch((error) => {
      if (error.name !== 'AbortError') throw error;
    });
  } else if (navigator.clipboard) {
    await navigator.clipboard.writeText(text);
    return { copied: true };
  } else await shareFiles([{ name: `${name}.txt`, type: 'text/plain', text }]);
  return { copied: false };
}
