/** As sharp as a phone's screen, on a desktop too. */
const SCALE = 3;
/** Safari draws nothing on a larger canvas. */
const MOST_PIXELS = 4096 * 4096;

/**
 * A photo is shown as a background, which html2canvas would draw at a third of its sharpness. So
 * the copy shows the `img` that lies unseen beside it, sized to cover its box.
 * @type {(original: HTMLElement, copy: HTMLElement) => void}
 */
function sharpenPhotos(original, copy) {
  const copies = copy.querySelectorAll('img');
  original.querySelectorAll('img').forEach((photo, at) => {
    const { naturalWidth, naturalHeight, offsetWidth, offsetHeight } = photo;
    const zoom = Math.max(offsetWidth / naturalWidth, offsetHeight / naturalHeight);
    const [width, height] = [naturalWidth * zoom, naturalHeight * zoom];
    copies[at].style.cssText = `opacity: 1; z-index: 0; width: ${width}px; height: ${height}px;
      left: ${(offsetWidth - width) / 2}px; top: ${(offsetHeight - height) / 2}px`;
  });
}

/** @type {typeof import('./takePicture.js').takePicture} */
export async function takePicture(view) {
  const { default: html2canvas } = await import('html2canvas');
  const element = /** @type {HTMLElement} */ (/** @type {unknown} */ (view));
  const canvas = await html2canvas(element, {
    scale: Math.min(SCALE, Math.sqrt(MOST_PIXELS / (element.offsetWidth * element.offsetHeight))),
    logging: false,
    onclone: (_, copy) => sharpenPhotos(element, copy),
    // It draws from a copy of the page, which need not hold the rest of the app.
    ignoreElements: (other) =>
      document.body.contains(other) && !other.contains(element) && !element.contains(other),
  });
  const blob = await new Promise((resolve) => canvas.toBlob(resolve));
  if (!blob) throw new Error('The picture is too large for this browser.');
  return { blob };
}
