/**
 * The props of a field whose text is selected as it takes focus, so that typing replaces it.
 * @type {(onFocus: () => void) => import('react-native').TextInputProps}
 */
export const typeOver = (onFocus) => ({ selectTextOnFocus: true, onFocus });
