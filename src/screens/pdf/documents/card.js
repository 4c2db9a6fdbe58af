import { pointOn, radarShape } from '../../../components/charts/radarShape';
import { formatDay } from '../../../redux/common/dates';
import { capitalize, joinFacts, plural } from '../../../redux/common/text';
import { html } from '../../../redux/device/printing/html';
import { describeWater } from '../../../redux/features/tastings/form';
import { WHEEL_AXES, WHEEL_MAX } from '../../../redux/records/kinds/tastings';
import { formatStrength, PEAT_NAMES } from '../../../redux/whisky/label';
import { SENSES, shadeOf } from '../../../redux/whisky/terms/descriptors';
import { header, page } from './page';

/** @import { VolumeUnit } from '../../../redux/common/volume' */
/** @import { Piece } from '../../../redux/device/printing/html' */
/** @import { Bottle } from '../../../redux/records/kinds/bottles' */
/** @import { Tasting } from '../../../redux/records/kinds/tastings' */
/** @import { StrengthUnit } from '../../../redux/whisky/label' */

const RADIUS = 92;

const { grid, pointsOf } = radarShape({
  radius: RADIUS,
  spokes: WHEEL_AXES.length,
  max: WHEEL_MAX,
});

/** @type {(value: number, axis: number) => import('../../../redux/device/printing/html').Html} */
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
const wheelPicture = (wheel) => html`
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

const STYLE = html`<style>
  .rating {
    flex: none;
    width: 24mm;
    height: 24mm;
    margin: 2mm 0 4mm;
    padding-top: 4mm;
    border: 0.6mm solid var(--accent);
    border-radius: 50%;
    background: white;
    -webkit-print-color-adjust: exact;
    line-height: 1.1;
    text-align: center;
  }
  .rating .strong {
    display: block;
    color: var(--accent);
    font-size: 25pt;
  }
  dl {
    display: grid;
    grid-template-columns: repeat(4, 1fr);
    gap: 3mm 5mm;
    padding: 5mm 0;
    border-bottom: 0.3mm solid var(--line);
    line-height: 1.25;
  }
  dl .long {
    grid-column: span 2;
  }
  aside {
    float: right;
    width: 76mm;
    margin: 0 0 4mm 8mm;
  }
  aside > * {
    display: block;
    margin: 7mm auto 0;
    break-inside: avoid;
  }
  aside img {
    max-width: 100%;
    max-height: 80mm;
    border-radius: 5mm;
  }
  h2 {
    padding-top: 6mm;
    color: var(--accent);
    font-size: 13.5pt;
    break-after: avoid;
  }
  .note {
    white-space: pre-wrap;
  }
  .swatch {
    width: 4.6mm;
    margin-right: 2mm;
    vertical-align: -0.9mm;
  }
</style>`;

const LONG_FACT = 40;

/** @param {Record<string, string | false | null | undefined>} facts The unknown are left out. */
function factList(facts) {
  const known = Object.entries(facts).flatMap(([label, value]) =>
    value
      ? html`<div class="${value.length > LONG_FACT && 'long'}">
          <dt class="small">${label}</dt>
          <dd class="strong">${value}</dd>
        </div>`
      : [],
  );
  return known.length > 0 && html`<dl>${known}</dl>`;
}

/**
 * @param {Bottle} bottle
 * @param {StrengthUnit} strengthUnit
 */
const bottleFacts = ({ ageYears, abv, peatLevel, ...bottle }, strengthUnit) => ({
  Distillery: bottle.distillery,
  Style: bottle.style && capitalize(bottle.style),
  Region: bottle.region,
  Age: ageYears !== null && plural(ageYears, 'year'),
  ...(abv !== null &&
    (strengthUnit === 'abv'
      ? { ABV: `${abv}%` }
      : { Strength: formatStrength(abv, strengthUnit) })),
  Cask: bottle.caskType,
  Peat: peatLevel !== null && capitalize(PEAT_NAMES[peatLevel]),
  Bottler: bottle.bottler,
  Vintage: bottle.vintage,
  'Batch or barrel': bottle.batch,
});

/** @param {string | undefined} shade */
const swatch = (shade) =>
  shade &&
  html`<svg class="swatch" viewBox="-11 -11 22 22">
    <circle r="10" fill="${shade}" style="stroke: var(--outline)" />
  </svg>`;

/**
 * @param {string} title
 * @param {string} text
 * @param {Piece} [before]
 */
const note = (title, text, before) =>
  text &&
  html`<h2>${title}</h2>
    <p dir="auto">${before}<span class="note">${text}</span></p>`;

/**
 * @param {object} parts
 * @param {Tasting} parts.tasting
 * @param {VolumeUnit} parts.unit
 * @param {StrengthUnit} [parts.strengthUnit]
 * @param {Bottle} [parts.bottle]
 * @param {string} [parts.flightName]
 * @param {string | null} [parts.photo] A `data:` address.
 */
export function tastingCard({ tasting, unit, strengthUnit = 'abv', bottle, flightName, photo }) {
  const { date, color, glassware, wheel, rating } = tasting;
  const title = bottle?.name ?? tasting.bottleNameSnapshot;
  const pictures = [
    photo && html`<img src="${photo}" alt="Photo" />`,
    wheel.some(Boolean) && wheelPicture(wheel),
  ];
  return page(
    date ? `${date} ${title}` : title,
    STYLE,
    html`
      ${header({
        heading: tasting.blind ? 'Tasted blind' : 'Tasting note',
        title,
        detail: joinFacts(date && formatDay(date), tasting.place),
        aside: html`<p class="rating small"><span class="strong">${rating}</span> of 100</p>`,
      })}
      ${factList({
        ...(bottle && bottleFacts(bottle, strengthUnit)),
        Glass: glassware && capitalize(glassware),
        Water: describeWater(tasting, unit),
        Flight: flightName,
      })}
      ${pictures.some(Boolean) && html`<aside>${pictures}</aside>`}
      ${note('Color', color, swatch(shadeOf(color)))}
      ${SENSES.map((sense) => note(capitalize(sense), tasting[sense]))}
      ${note('Comment', tasting.comment)}
    `,
  );
}
