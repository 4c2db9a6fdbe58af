import { causeOf } from '../../common/text.js';
import { isDiskFull } from '../files/isDiskFull.js';

/** @typedef {'denied' | 'noCamera' | 'noImage' | 'scrambled' | 'diskFull'} Reason */

/** @type {Record<Reason, string>} */
const MESSAGES = {
  denied:
    'The journal has no permission to use the camera. Allow it in Settings, choose a photo instead, or save without one.',
  noCamera: 'This device has no camera that the journal can use. Choose a photo instead.',
  noImage: 'That file is not a picture that this device can read. Try a JPEG or a PNG.',
  scrambled:
    'This browser scrambles pictures to resist fingerprinting. Turn that off for this site, or save without a photo.',
  diskFull: 'There is no space left for the photo. Free some and try again, or save without it.',
};

/** A photo that could not be had, for a reason that the user can act on. */
export class PhotoProblem extends Error {
  /** @param {Reason} reason */
  constructor(reason) {
    super(MESSAGES[reason]);
    this.reason = reason;
  }
}

/**
 * @param {unknown} error
 * @returns {{reason?: Reason, message: string}}
 */
export function explain(error) {
  if (error instanceof PhotoProblem) return error;
  if (isDiskFull(error)) return new PhotoProblem('diskFull');
  return { message: `The photo could not be added. The cause: ${causeOf(error)}` };
}
