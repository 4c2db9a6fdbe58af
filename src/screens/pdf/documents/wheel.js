import { pointOn, radarShape } from '../../../components/charts/radarShape';
import { html } from '../../../redux/pdf/html';
import { WHEEL_AXES, WHEEL_MAX } from '../../../redux/tastings/kind';

const RADIUS = 92;

const { grid, pointsOf } = radarShape({
  radius: RADIUS,
  spokes: WHEEL_AXES.length,
  max: WHEEL_MAX,
});

/** @type {(value: number, axis: number) => import('../../../redux/pdf/html').Html} */
function label(value, axis) {
  const [x, y] = pointOn(axis, WHEEL_AXES.length, RADIUS + 8);
  const anchor = x === 0 ? 'middle' : x > 0 ? 'start' : 'end';
  const text = value ? `${WHEEL_AXES[axis]} ${value}` : WHEEL_AXES[axis];
  const look = value ? 'fill: var(--ink); font-family: var(--strong)' : 'fill: var(--muted)';
  return html`<text x="${x}" y="${y * 1.06 + 4}" text-anchor="${anchor}" style="${look}">
    ${text}
  </text>`;
}

/**
 * The flavor wheel, with each value beside its axis.
 * @param {number[]} wheel
 */
export const wheelPicture = (wheel) => html`
  <svg viewBox="-160 -120 320 240" style="width: 76mm; height: 57mm; font-size: 13.5px">
    <path d="${grid}" fill="none" style="stroke: var(--line)" />
    <path
      d="M${pointsOf(wheel).join('L')}Z"
      fill-opacity="0.25"
      stroke-width="2"
      stroke-linejoin="round"
      style="fill: var(--spirit); stroke: var(--spirit)"
    />
    ${wheel.map(label)}
  </svg>
`;
