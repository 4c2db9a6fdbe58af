import { countLayer, openLayers } from './openLayers';

/**
 * The mode counts as a layer, which the browser's Back closes as the Escape key does.
 * @type {typeof import('./interceptBack.js').interceptBack}
 */
export function interceptBack(onBack) {
  const uncount = countLayer();
  // Heard first, while a dialog that the same key closes is still counted.
  const onKey = (/** @type {KeyboardEvent} */ { key }) =>
    key === 'Escape' && openLayers() === 1 && onBack();
  window.addEventListener('keyup', onKey, true);
  return () => {
    window.removeEventListener('keyup', onKey, true);
    uncount();
  };
}
