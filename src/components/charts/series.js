/** @import { Tone } from '../theme' */

/** @typedef {{name: string, values: number[]}} Series */
/** @typedef {{tone: Tone, dash?: string, marker: string}} SeriesLook A marker is a relative path. */

/** @type {SeriesLook[]} Each differs from the others in color, dash and marker. */
export const SERIES_LOOKS = [
  { tone: 'spirit', marker: 'm-4 0a4 4 0 1 0 8 0a4 4 0 1 0-8 0z' },
  { tone: 'accent', dash: '8 4', marker: 'm-3.5-3.5h7v7h-7z' },
  { tone: 'loch', dash: '2 4', marker: 'm0-5l5 8.5h-10z' },
  { tone: 'moss', dash: '10 3 2 3', marker: 'm0-5l5 5l-5 5l-5-5z' },
  { tone: 'rust', dash: '4 4', marker: 'm0 5l5-8.5h-10z' },
  { tone: 'ink', dash: '14 5', marker: 'm-1.5-5h3v3.5h3.5v3h-3.5v3.5h-3v-3.5h-3.5v-3h3.5z' },
];

/** A value as charts show and speak it, to one decimal at the most. */
export const rounded = (/** @type {number} */ value) => Math.round(value * 10) / 10;
