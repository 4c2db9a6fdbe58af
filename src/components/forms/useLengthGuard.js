import { useState } from 'react';

export const LINE_LIMIT = 120;
export const NOTE_LIMIT = 20000;

/** The platform cuts between whole characters, so it may stop a little short of `maxLength`. */
const SLACK = 100;

/**
 * Refuses an edit that would take a text beyond twice its limit; a form explains a slighter excess
 * itself. The platform cuts a huge paste before laying it out, but still to a length that is
 * refused, so no cut text is ever kept.
 * @param {{value?: string, onChangeText?: (text: string) => void}} input
 * @param {number} limit
 */
export function useLengthGuard({ value = '', onChangeText }, limit) {
  const [refusedAt, setRefusedAt] = useState(/** @type {string | null} */ (null));
  if (refusedAt !== null && refusedAt !== value) setRefusedAt(null);
  // A stored text that is longer still can be shortened.
  const most = Math.max(2 * limit, value.length);
  return {
    refusal:
      refusedAt === null
        ? undefined
        : `That text is too long, so it was not added. The limit is ${limit.toLocaleString('en-US')} characters.`,
    guarded: {
      maxLength: most + SLACK,
      onChangeText(/** @type {string} */ text) {
        setRefusedAt(text.length > most ? value : null);
        if (text.length <= most) onChangeText?.(text);
      },
    },
  };
}
