/** react-native-web answers the space bar on buttons, but not on checkboxes, radios or tabs. */
export const SPACE_KEY_PROPS = {
  /** @param {import('react').KeyboardEvent<HTMLElement>} event */
  onKeyDown(event) {
    if (event.key !== ' ' || event.currentTarget.tagName === 'BUTTON') return;
    event.preventDefault();
    event.currentTarget.click();
  },
};
