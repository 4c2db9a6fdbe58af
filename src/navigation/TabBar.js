import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../components/Text';
import { radius, space, useColors, useIsWide } from '../components/theme';
import { Touchable } from '../components/Touchable';

/** @import { BottomTabBarProps } from '@react-navigation/bottom-tabs' */

/** The longest title fills its fifth of a bar this wide, so a wider one leaves room to scale. */
const NARROWEST_BAR = 320;
const MAX_TITLE_SCALE = 1.3;

/**
 * Along the bottom of a phone, and down the side of a tablet.
 * @param {BottomTabBarProps} props
 */
export function TabBar({ state, descriptors, navigation, insets }) {
  const colors = useColors();
  const wide = useIsWide();
  const titleScale = Math.min(
    MAX_TITLE_SCALE,
    Math.max(1, useWindowDimensions().width / NARROWEST_BAR),
  );
  return (
    <View
      role="tablist"
      testID="tab-bar"
      style={[
        wide ? styles.rail : styles.bar,
        { backgroundColor: colors.surface, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => {
        const { title, tabBarIcon } = descriptors[route.key].options;
        const focused = index === state.index;
        const tone = focused ? 'accent' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={focused}
            onPress={() => {
              // On a second tap, the tab's stack answers this event by going to its first screen.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (!focused) navigation.navigate(route.name);
            }}
            style={[styles.tab, !wide && styles.share]}
          >
            <View
              style={[
                styles.pill,
                { backgroundColor: focused ? colors.accentSoft : colors.surface },
              ]}
            >
              {tabBarIcon?.({ focused, color: colors[tone], size: 22 })}
            </View>
            <Text
              variant="label"
              tone={tone}
              maxFontSizeMultiplier={titleScale}
              numberOfLines={1}
              style={styles.title}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  rail: { width: 96, justifyContent: 'center', gap: space.md },
  tab: { alignItems: 'center', paddingTop: space.sm, paddingBottom: space.xs },
  share: { flex: 1 },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.round },
  title: { fontSize: 13 },
});
