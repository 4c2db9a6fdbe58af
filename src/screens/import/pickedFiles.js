/** @import { PickedFile } from '../../redux/files/pickFile' */

// A browser opens its picker only straight from a tap, so files are picked before the Import
// screen opens. A route's parameters must be plain data, and so they wait here.

/** @type {PickedFile[]} */
let waiting = [];

/** @param {PickedFile[]} files */
export function handOver(files) {
  waiting = files;
}

export const takePickedFiles = () => waiting.splice(0);
