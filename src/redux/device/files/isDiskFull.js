/** How Android, iOS and browsers say that the disk is full. */
const NO_SPACE = /ENOSPC|no space|enough space|out of space|QuotaExceeded|failed to write/i;

/** @param {unknown} error */
export const isDiskFull = (error) => NO_SPACE.test(String(error));
