/**
 * Props that let the space bar work a control. A phone needs none.
 * @type {object}
 */
export const SPACE_KEY_PROPS = {};
