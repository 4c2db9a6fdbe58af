/**
 * What the user can share, in a form that becomes both a text and a picture.
 * @typedef {object} Shareable
 * @property {string} heading What sort of thing it is: "Tasting note".
 * @property {string} title
 * @property {string | null} [detail] A line under the title.
 * @property {{value: number, outOf: number} | null} [score]
 * @property {{value: number | string, label: string}[]} [figures] A few large numbers.
 * @property {Section[]} sections Those with neither text nor rows are left out.
 * @property {{name: string, value: number}[] | null} [wheel] Every axis, in order.
 * @property {string | null} [photoName]
 * @property {string | null} [footnote] The last line, such as the day.
 */

/**
 * @typedef {object} Section
 * @property {string} [title]
 * @property {string | null} [text]
 * @property {Line[]} [rows]
 */

/**
 * A row of a ranking or a list.
 * @typedef {{place?: number | string | null, name: string, detail?: string | null, value?: number | string | null}} Line
 */

/** @param {Shareable} shareable */
export const filledSections = ({ sections }) =>
  sections.filter(({ text, rows }) => text || rows?.length);

/** @param {Line} row */
const rowText = ({ place, name, detail, value }) =>
  [place && `${place}. `, name, (value ?? '') !== '' && `: ${value}`, detail && ` (${detail})`]
    .filter(Boolean)
    .join('');

/** @param {Section} section */
function sectionText({ title, text, rows = [] }) {
  const body = [text, ...rows.map(rowText)].filter(Boolean).join('\n');
  return title ? `${title}:${rows.length ? '\n' : ' '}${body}` : body;
}

/**
 * Plain text, with no markup for a chat or a forum to misread.
 * @param {Shareable} shareable
 */
export function toText(shareable) {
  const { title, detail, score, figures = [], wheel, footnote } = shareable;
  const flavors = (wheel ?? []).filter(({ value }) => value > 0).sort((a, b) => b.value - a.value);
  return [
    [score ? `${title}: ${score.value}/${score.outOf}` : title, detail].filter(Boolean).join('\n'),
    figures.map(({ value, label }) => `${value} ${label}`).join('\n'),
    ...filledSections(shareable).map(sectionText),
    flavors.length > 0 &&
      `Flavors: ${flavors.map(({ name, value }) => `${name} ${value}`).join(', ')}`,
    footnote,
  ]
    .filter(Boolean)
    .join('\n\n');
}
