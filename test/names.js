/** Controls are found by the start of their accessible name, or by a pattern. */
export const startingWith = (name) =>
  name instanceof RegExp ? name : new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
