/** Taps a button that prints, and resolves to what the frame held when it was printed. */
export async function printedBy({ page, tap }, button) {
  // Only the dialog is replaced, which a headless browser lacks.
  await page.evaluate(() => {
    window.printed = null;
    const replaceDialog = ({ target: frame }) => {
      if (!frame.srcdoc) return;
      const { contentWindow: inner, contentDocument: sheet } = frame;
      inner.print = () => {
        window.printed = {
          html: frame.srcdoc,
          fileName: document.title,
          text: sheet.body.innerText,
          fonts: [...sheet.fonts].map(({ status }) => status),
          photos: [...sheet.images].map(({ naturalWidth }) => naturalWidth),
          scripts: sheet.scripts.length,
          loaded: inner.performance.getEntriesByType('resource').map(({ name }) => name),
        };
      };
    };
    document.addEventListener('load', replaceDialog, { capture: true });
  });
  await tap(button);
  return (await page.waitForFunction(() => window.printed)).jsonValue();
}
