import Share from 'react-native-share';

/**
 * Hands a text to the share sheet. Dismissing the sheet is no error.
 * @param {{name: string, text: string}} message The name is for a browser, which may have to save a file.
 * @returns {Promise<{copied: boolean}>} `copied` if it went to the clipboard, for want of a sheet.
 */
export async function shareText({ text }) {
  await Share.open({ message: text, failOnCancel: false });
  return { copied: false };
}
