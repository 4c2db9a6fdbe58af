import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../components/Text';
import { radius, space, useColors, useIsWide, usePaint } from '../components/theme';
import { Touchable } from '../components/Touchable';

/** @import { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs' */

/** The longest title fills its fifth of a bar this wide, so a wider one leaves room to scale. */
const NARROWEST_BAR = 320;
const MAX_TITLE_SCALE = 1.3;

// A switch draws only the two tabs that change.
const Tab = memo(
  /**
   * @param {{id: string, name: string, title?: string, focused: boolean,
   *   icon: BottomTabNavigationOptions['tabBarIcon'], navigation: BottomTabBarProps['navigation']}} props
   */
  function Tab({ id, name, title, icon, focused, navigation }) {
    const colors = useColors();
    const { fill } = usePaint();
    const wide = useIsWide();
    const titleScale = Math.min(
      MAX_TITLE_SCALE,
      Math.max(1, useWindowDimensions().width / NARROWEST_BAR),
    );
    const tone = focused ? 'accent' : 'muted';
    return (
      <Touchable
        role="tab"
        aria-label={title}
        aria-selected={focused}
        onPress={() => {
          // On a second tap, the tab's stack answers this event by going to its first screen.
          navigation.emit({ type: 'tabPress', target: id, canPreventDefault: true });
          if (!focused) navigation.navigate(name);
        }}
        style={[styles.tab, !wide && styles.share]}
      >
        <View style={[styles.pill, focused ? fill.accentSoft : fill.surface]}>
          {icon?.({ focused, color: colors[tone], size: 22 })}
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
  },
);

/**
 * Along the bottom of a phone, and down the side of a tablet.
 * @param {BottomTabBarProps} props
 */
export function TabBar({ state, descriptors, navigation, insets }) {
  const colors = useColors();
  const wide = useIsWide();
  return (
    <View
      role="tablist"
      testID="tab-bar"
      style={[
        wide ? styles.rail : styles.bar,
        { backgroundColor: colors.surface, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          id={route.key}
          name={route.name}
          title={descriptors[route.key].options.title}
          icon={descriptors[route.key].options.tabBarIcon}
          focused={index === state.index}
          navigation={navigation}
        />
      ))}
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
