import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from './theme';

const POINTS = 72;

/**
 * The height lines of a hill, as an SVG path around the origin.
 * @param {number[]} radii
 */
export const contourPath = (radii) =>
  radii
    .map((radius, ring) => {
      const points = Array.from({ length: POINTS }, (_, index) => {
        const angle = (2 * Math.PI * index) / POINTS;
        const wobble =
          0.09 * Math.sin(2 * angle + ring * 0.3) + 0.05 * Math.sin(3 * angle + 2 + ring * 0.45);
        const reach = radius * (1 + wobble);
        return `${(reach * Math.cos(angle)).toFixed(1)} ${(reach * Math.sin(angle)).toFixed(1)}`;
      });
      return `M${points.join('L')}Z`;
    })
    .join('');

const HILL = contourPath([14, 32, 52, 74, 98, 124, 152]);

/** Decoration for the top corner of a screen. */
export const Contours = memo(function Contours() {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={240} height={200} viewBox="-190 -22 240 200">
        <Path d={HILL} fill="none" stroke={colors.line} strokeWidth={1.25} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
