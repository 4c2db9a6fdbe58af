const PIECE_LENGTH = 100000;

/**
 * A long text in pieces that are quick to encode. They end with a line, and so split no character.
 * @param {string} text
 */
export function piecesOf(text) {
  const pieces = [];
  for (let start = 0; start < text.length;) {
    const end = text.indexOf('\n', start + PIECE_LENGTH) + 1 || text.length;
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
}
