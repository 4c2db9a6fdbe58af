/**
 * Whether two sets of form values are alike. Both must come from one template, for the key order.
 * @param {object} a
 * @param {object} b
 */
export const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);
