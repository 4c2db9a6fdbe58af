import { filledSections } from './shareable.js';

/** @import { Section, Shareable } from './shareable.js' */

// A chat shrinks a very tall picture until nobody can read it, and a phone may lack the memory to
// draw it. So what is long runs on over several cards.

const LINE_LENGTH = 40;
const LINES_ON_A_CARD = 60;
const LINES_OF_A_ROW = 2;
/** Chrome shares no more files at once. Past that, the cards grow instead. */
const MOST_CARDS = 10;

/** Up to a line of text, cut after a space if it has one, and never inside an accent or an emoji. */
const LINE = new RegExp(
  `(?:.{0,${LINE_LENGTH}}(?:\\s|$)|.{1,${LINE_LENGTH}})(?:[\\u0300-\\u036f\\udc00-\\udfff\\ufe0f]|\\u200d.)*`,
  'g',
);

/**
 * A card for each picture. Only the first has the score, figures, photo, wheel and footnote.
 * @param {Shareable} shareable
 * @returns {Shareable[]}
 */
export function toCards(shareable) {
  const lines = filledSections(shareable).flatMap((section) => [
    ...(section.text?.match(LINE) ?? [])
      .filter(Boolean)
      .map((text) => ({ section, text, rows: [] })),
    ...(section.rows ?? []).map((row) => ({ section, text: '', rows: [row] })),
  ]);
  const height = lines.reduce((sum, { text }) => sum + (text ? 1 : LINES_OF_A_ROW), 0);
  const count = Math.min(MOST_CARDS, Math.ceil(height / LINES_ON_A_CARD) || 1);

  /** @type {Map<Section, Required<Pick<Section, 'rows'>> & Section>[]} */
  const cards = Array.from({ length: count }, () => new Map());
  let filled = 0;
  for (const { section, text, rows } of lines) {
    const card = cards[Math.floor((filled * count) / height)];
    const part = card.get(section) ?? { title: section.title, text: '', rows: [] };
    card.set(section, { ...part, text: part.text + text, rows: [...part.rows, ...rows] });
    filled += text ? 1 : LINES_OF_A_ROW;
  }

  const { heading, title } = shareable;
  return cards.map((card, at) => ({
    ...(at === 0 ? shareable : { title }),
    heading: count > 1 ? `${heading} · ${at + 1} of ${count}` : heading,
    sections: [...card.values()].map((part) => ({ ...part, text: part.text?.trim() })),
  }));
}
