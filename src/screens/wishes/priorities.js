export const PRIORITIES = [1, 2, 3];

/** @param {number} priority */
export const priorityName = (priority) => ['High', 'Medium', 'Low'][priority - 1];
