import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { contourPath } from './Contours';
import { Stack } from './layout';
import { Text } from './Text';
import { space, useColors } from './theme';

/** @import { ReactNode } from 'react' */

const RINGS = contourPath([56, 70, 84]);
const BOWL = 'M-12-44H12C12-27 25-12 25 5 25 18 14 25 8 28H-8C-14 25-25 18-25 5-25-12-12-27-12-44Z';
const DRAM = 'M-25 2H25C26 17 14 25 8 28H-8C-14 25-26 17-25 2Z';
const FOOT = 'M-8 28H8C7 34 13 38 14 43H-14C-13 38-7 34-8 28Z';

/** Below this height, the full picture would push the buttons off the screen. */
const SHORT_WINDOW = 640;

/**
 * A glass on a hill, over a few words and what to do next: for empty, error and welcome states.
 * @param {{title: string, text?: string, children?: ReactNode}} props
 */
export function EmptyState({ title, text, children }) {
  const colors = useColors();
  const size = useWindowDimensions().height < SHORT_WINDOW ? 72 : 164;
  return (
    <Stack style={styles.message}>
      <View aria-hidden style={styles.picture}>
        <Svg width={size} height={size} viewBox="-98 -98 196 196">
          <Path d={RINGS} fill="none" stroke={colors.line} strokeWidth={1.5} />
          <Path d={DRAM} fill={colors.spirit} />
          <Path
            d={BOWL}
            fill="none"
            stroke={colors.accent}
            strokeWidth={3.5}
            strokeLinejoin="round"
          />
          <Path
            d={FOOT}
            fill={colors.accent}
            stroke={colors.accent}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text variant="title" role="heading" center>
        {title}
      </Text>
      {text ? (
        <Text tone="muted" center>
          {text}
        </Text>
      ) : null}
      <Stack gap="sm" style={styles.actions}>
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  message: { alignSelf: 'center', width: '100%', maxWidth: 380, marginVertical: 'auto' },
  picture: { alignSelf: 'center' },
  actions: { marginTop: space.sm },
});
