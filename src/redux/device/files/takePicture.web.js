/** As sharp as a phone's screen, on a desktop too. */
const SCALE = 3;
/** Safari draws nothing on a larger canvas. */
const MOST_PIXELS = 4096 * 4096;

/** @type {typeof import('./takePicture.js').takePicture} */
export async function takePicture(view) {
  const { default: html2canvas } = await import('html2canvas');
  const element = /** @type {HTMLElement} */ (/** @type {unknown} */ (view));
  const canvas = await html2canvas(element, {
    scale: Math.min(SCALE, Math.sqrt(MOST_PIXELS / (element.offsetWidth * element.offsetHeight))),
    logging: false,
    // It draws from a copy of the page, which need not hold the rest of the app.
    ignoreElements: (other) =>
      document.body.contains(other) && !other.contains(element) && !element.contains(other),
  });
  const blob = await new Promise((resolve) => canvas.toBlob(resolve));
  if (!blob) throw new Error('The picture is too large for this browser.');
  return { blob };
}
