import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../theme';

// Each bottle stands at the foot of a box that is 100 high, with its middle at x = 0.
const WIDTH = 52;
const FOOT = 98.5;
const CORNER = 5;

/** Half widths of neck and body, and the heights at which lip, shoulder and body start. */
const SHAPES = {
  tall: { neck: 5.5, body: 19, lip: 9, shoulder: 27, top: 45 },
  round: { neck: 6, body: 23.5, lip: 17, shoulder: 31, top: 54 },
  square: { neck: 6, body: 21, lip: 15, shoulder: 30, top: 39 },
  sample: { neck: 8, body: 14, lip: 50, shoulder: 55, top: 63 },
};

/** @typedef {keyof typeof SHAPES} BottleShape */
/** @typedef {typeof SHAPES[BottleShape]} Measures */

/** @type {(half: number, from: number, to: number) => string} */
const box = (half, from, to) => `M${-half} ${from}H${half}V${to}H${-half}Z`;

/** @type {(body: number) => string} Down the right side and around the foot. */
const foot = (body) =>
  `V${FOOT - CORNER}q0 ${CORNER} ${-CORNER} ${CORNER}H${CORNER - body}q${-CORNER} 0 ${-CORNER} ${-CORNER}`;

/** @type {(measures: Measures, from: number) => string} The glass below a height in its neck. */
function glassBelow({ neck, body, shoulder, top }, from) {
  const [upper, lower] = [0.5, 0.3].map((share) => shoulder + share * (top - shoulder));
  const right = `V${shoulder}C${neck} ${upper} ${body} ${lower} ${body} ${top}`;
  const left = `V${top}C${-body} ${lower} ${-neck} ${upper} ${-neck} ${shoulder}V${from}`;
  return `M${-neck} ${from}H${neck}${right}${foot(body)}${left}Z`;
}

/** @typedef {{height: number, shade?: string}} Look `shade` is the color of the spirit. */

/** @param {{height: number, children: import('react').ReactNode}} props */
const Frame = ({ height, children }) => (
  <Svg
    aria-hidden
    width={(height * WIDTH) / 100}
    height={height}
    viewBox={`${-WIDTH / 2} 0 ${WIDTH} 100`}
  >
    {children}
  </Svg>
);

/** @type {(height: number) => number} A line that stays fine however large the drawing is. */
const strokeAt = (height) => 0.6 + 80 / height;

export const BottleDrawing = memo(
  /**
   * A bottle filled to its level. A sealed one has its capsule and label, an open one its cork, and
   * an empty one neither.
   * @param {Look & {shape: BottleShape, percent: number, sealed: boolean}} props
   */
  function BottleDrawing({ shape, percent, sealed, shade, height }) {
    const colors = useColors();
    const measures = SHAPES[shape];
    const { neck, body, lip, shoulder, top } = measures;
    const glass = glassBelow(measures, lip);
    const stroke = strokeAt(height);
    const spirit = shade ?? colors.dram;
    // The last drops still cover the foot.
    const surface = top + (FOOT - CORNER - top) * (1 - percent / 100);
    const label = (/** @type {number} */ share) => top + (FOOT - top) * (0.2 + share / 2);
    return (
      <Frame height={height}>
        {percent > 0 && <Path d={glass} fill={colors.glass} />}
        {sealed ? (
          <>
            <Path d={glassBelow(measures, shoulder)} fill={spirit} opacity={0.45} />
            <Path d={box(body, label(0), label(1))} fill={colors.surface} />
            <Path
              d={
                box(0.55 * body, label(0.3), label(0.42)) +
                box(0.35 * body, label(0.6), label(0.68))
              }
              fill={colors.rim}
            />
            <Path
              d={box(neck + 1.5, lip - 6, shoulder)}
              fill={colors.outline}
              stroke={colors.outline}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          </>
        ) : (
          percent > 0 && (
            <>
              <Path d={`M${-body} ${surface}H${body}${foot(body)}Z`} fill={spirit} />
              <Path
                d={`M${-body} ${surface}H${body}`}
                stroke={colors.outline}
                strokeWidth={stroke / 2}
              />
              <Path
                d={`M${6 - body} ${top + 4}V${FOOT - 9}`}
                stroke="#FFFFFF"
                opacity={0.35}
                strokeWidth={2.5}
                strokeLinecap="round"
              />
              <Path
                d={box(neck + 1, lip - 6, lip - 1) + box(neck - 2.5, lip - 1, lip + 4)}
                fill={colors.cork}
                stroke={colors.cork}
                strokeWidth={2}
                strokeLinejoin="round"
              />
            </>
          )
        )}
        <Path
          d={glass}
          fill="none"
          stroke={colors.outline}
          strokeWidth={stroke}
          strokeLinejoin="round"
          opacity={percent > 0 ? 1 : 0.6}
        />
      </Frame>
    );
  },
);

const BOWL =
  'M-10 30H10C10 44 21 54 21 68 21 79 12 84 7 87H-7C-12 84-21 79-21 68-21 54-10 44-10 30Z';
const DRAM = 'M-21 67H21C21 79 12 84 7 87H-7C-12 84-21 79-21 67Z';
const STEM = 'M-7 87H7C6 92 11 94 12 98.5H-12C-11 94-6 92-7 87Z';

/**
 * A tasting glass, for a dram that has no bottle here.
 * @param {Look} props
 */
export function GlassDrawing({ shade, height }) {
  const colors = useColors();
  return (
    <Frame height={height}>
      <Path d={BOWL + STEM} fill={colors.glass} />
      <Path d={DRAM} fill={shade ?? colors.dram} />
      <Path
        d={BOWL + STEM}
        fill="none"
        stroke={colors.outline}
        strokeWidth={strokeAt(height)}
        strokeLinejoin="round"
      />
    </Frame>
  );
}
