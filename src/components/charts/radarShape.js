import { rounded } from './series';

/**
 * A place on a spoke, from the center. The first spoke points up.
 * @type {(spoke: number, spokes: number, reach: number) => [number, number]}
 */
export function pointOn(spoke, spokes, reach) {
  const angle = (2 * Math.PI * spoke) / spokes;
  return [rounded(reach * Math.sin(angle)), rounded(-reach * Math.cos(angle))];
}

/** Zero sits just off the center, so that a lone flavor still has a shape. */
const HUB = 0.08;

/**
 * The lines of a radar around the origin: `grid` is the SVG path of its rings and spokes.
 * @param {{radius: number, spokes: number, max: number}} size
 */
export function radarShape({ radius, spokes, max }) {
  const reachOf = (/** @type {number} */ value) => radius * (HUB + ((1 - HUB) * value) / max);
  const rings = Array.from({ length: max }, (_, ring) => {
    const r = rounded(reachOf(ring + 1));
    return `M${-r} 0A${r} ${r} 0 1 0 ${r} 0A${r} ${r} 0 1 0 ${-r} 0`;
  });
  const lines = Array.from({ length: spokes }, (_, at) => `M0 0L${pointOn(at, spokes, radius)}`);
  return {
    grid: [...rings, ...lines].join(''),
    pointsOf: (/** @type {number[]} */ values) =>
      values.map((value, at) => pointOn(at, spokes, reachOf(value))),

    /** @type {(point: number[]) => number | null} Null in the middle, where all spokes meet. */
    spokeAt: ([x, y]) =>
      Math.hypot(x, y) < reachOf(0.75)
        ? null
        : (Math.round((Math.atan2(x, -y) * spokes) / (2 * Math.PI)) + spokes) % spokes,

    /** @type {(point: number[], spoke: number) => number} The nearest ring, measured along a spoke. */
    valueAt([x, y], spoke) {
      const [towardX, towardY] = pointOn(spoke, spokes, radius);
      const share = (x * towardX + y * towardY) / radius ** 2;
      return Math.min(max, Math.max(0, Math.round((max * (share - HUB)) / (1 - HUB))));
    },
  };
}
