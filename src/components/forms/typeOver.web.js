/**
 * A browser's `selectTextOnFocus` selects on a timer, so a quick typist's second digit replaces the
 * first. Safari needs that timer after a tap, and here it gives way to typing.
 * @type {(onFocus: () => void) => import('react-native').TextInputProps}
 */
export const typeOver = (onFocus) => ({
  onFocus({ target }) {
    const input = /** @type {HTMLInputElement} */ (/** @type {unknown} */ (target));
    input.select();
    const timer = setTimeout(() => document.activeElement === input && input.select());
    input.addEventListener('input', () => clearTimeout(timer), { once: true });
    onFocus();
  },
});
