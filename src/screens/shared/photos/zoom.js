/** @typedef {{width: number, height: number}} Size */
/** @typedef {{x: number, y: number}} Point From the middle of the frame. */
/** @typedef {Point & {zoom: number}} Position The picture's middle. At a zoom of 1 it just fits. */

export const MAX_ZOOM = 8;

/** @type {Position} */
export const WHOLE = { zoom: 1, x: 0, y: 0 };

/** @type {(value: number, least: number, most: number) => number} */
const clamp = (value, least, most) => Math.min(most, Math.max(least, value));

/** @type {(picture: Size, frame: Size) => number} */
export const scaleToFit = (picture, frame) =>
  Math.min(frame.width / picture.width, frame.height / picture.height);

/**
 * How far the picture's middle can move before an edge would come into the frame.
 * @type {(zoom: number, picture: Size, frame: Size) => Point}
 */
export function reach(zoom, picture, frame) {
  const scale = scaleToFit(picture, frame) * zoom;
  return {
    x: Math.max(0, Math.round((picture.width * scale - frame.width) / 2)),
    y: Math.max(0, Math.round((picture.height * scale - frame.height) / 2)),
  };
}

/** @typedef {{factor?: number, from?: Point, to?: Point}} Move What was under `from` goes to `to`. */

/** @type {(position: Position, move: Move, picture: Size, frame: Size) => Position} */
export function moved(position, { factor = 1, from = WHOLE, to = from }, picture, frame) {
  const zoom = clamp(position.zoom * factor, 1, MAX_ZOOM);
  const growth = zoom / position.zoom;
  const { x, y } = reach(zoom, picture, frame);
  return {
    zoom,
    x: clamp(to.x + (position.x - from.x) * growth, -x, x),
    y: clamp(to.y + (position.y - from.y) * growth, -y, y),
  };
}

/** @type {(fingers: Point[]) => Point} */
const middleOf = ([a, b = a]) => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });

/** @type {(fingers: Point[]) => number} */
export const spreadOf = ([a, b = a]) => Math.hypot(a.x - b.x, a.y - b.y);

/**
 * One finger drags, and two pinch as well.
 * @type {(before: Point[], after: Point[]) => Move}
 */
export const moveBetween = (before, after) => ({
  factor: spreadOf(before) > 0 ? spreadOf(after) / spreadOf(before) : 1,
  from: middleOf(before),
  to: middleOf(after),
});
