import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../Button';
import { Contours } from '../Contours';
import { ArrowLeftIcon, XIcon } from '../icons';
import { FieldScrollView, OnKeyboard } from '../keyboard';
import { Row } from '../layout';
import { ToastClearance } from '../overlays/Toast';
import { Scroller, TopOnTabPress } from '../scrolling';
import { Text } from '../Text';
import { space, useColors, useIsWide } from '../theme';

/** @import { ReactNode } from 'react' */
/** @import { ScrollView } from 'react-native' */

/** Room under a focused field for its error or its suggestions. */
const FIELD_CLEARANCE = 72;

/** The margin at the sides of a screen. */
export const useGutter = () => (useIsWide() ? space.xl : space.lg);

/**
 * @param {object} props
 * @param {ReactNode} props.children
 * @param {string} [props.title] Shown in a bar, with the way back.
 * @param {() => void} [props.onBack]
 * @param {boolean} [props.modal] Covers the tabs, so it is cancelled and reaches the home bar.
 * @param {ReactNode} [props.actions] At the end of the bar.
 * @param {ReactNode} [props.pinned] Stays under the bar while the content scrolls.
 * @param {ReactNode} [props.footer]
 * @param {boolean} [props.scroll] False if the content scrolls by itself.
 * @param {() => void} [props.onScroll]
 * @param {string | number} [props.page] A new value starts the content from its top.
 */
export function Screen({
  title,
  onBack,
  modal,
  actions,
  pinned,
  footer,
  scroll = true,
  onScroll,
  page,
  children,
}) {
  const colors = useColors();
  const wide = useIsWide();
  const gutter = useGutter();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scroller = useRef(/** @type {ScrollView | null} */ (null));
  const homeBar = modal ? insets.bottom : 0;

  return (
    <View style={[styles.screen, { backgroundColor: colors.ground }]}>
      {!modal && <Contours />}
      {onBack && (
        <Row gap="xs" style={[styles.bar, { paddingHorizontal: gutter - space.md }]}>
          <IconButton
            label={modal ? 'Cancel' : 'Back'}
            icon={modal ? XIcon : ArrowLeftIcon}
            onPress={onBack}
          />
          <Text variant="heading" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {actions}
        </Row>
      )}
      {pinned}
      {scroll ? (
        <FieldScrollView
          key={page}
          ref={scroller}
          onScroll={onScroll}
          scrollEventThrottle={onScroll && 100}
          bottomOffset={footerHeight + FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingHorizontal: gutter, paddingBottom: space.xl + (footer ? 0 : homeBar) },
          ]}
        >
          <Scroller value={scroller}>{children}</Scroller>
          {!onBack && <TopOnTabPress of={scroller} />}
        </FieldScrollView>
      ) : (
        children
      )}
      {footer && (
        <OnKeyboard>
          <ToastClearance height={footerHeight - homeBar} coversTabs={modal} />
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[
              styles.footer,
              { backgroundColor: colors.ground, borderColor: colors.line },
              { paddingHorizontal: gutter, paddingBottom: space.sm + homeBar },
            ]}
          >
            <Row wrap style={wide && styles.wideFooter}>
              {footer}
            </Row>
          </View>
        </OnKeyboard>
      )}
    </View>
  );
}

/**
 * The large title of a tab's first screen.
 * @param {{title: string, subtitle?: string}} props
 */
export function TabTitle({ title, subtitle }) {
  return (
    <View style={styles.tabTitle}>
      <Text variant="display" role="heading">
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: { minHeight: 56 },
  title: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.xs },
  footer: { borderTopWidth: 1, paddingTop: space.sm },
  wideFooter: { alignSelf: 'flex-end', width: '48.7%' },
  tabTitle: { paddingTop: space.lg },
});
