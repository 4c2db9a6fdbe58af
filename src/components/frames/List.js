import { FlashList } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { BUTTON_HEIGHT } from '../Button';
import { Heading, Stack } from '../layout';
import { ToastClearance } from '../overlays/Toast';
import { TopOnTabPress } from '../scrolling';
import { Text } from '../Text';
import { space, useIsWide } from '../theme';
import { useGutter } from './Screen';
import { SectionTitle, useListRows } from './useListRows';

/** @import { FlashListRef } from '@shopify/flash-list' */
/** @import { ReactElement, ReactNode } from 'react' */

const HALF_GAP = space.xs;
/** Keeping the first visible row in place would hide a record that is added above it. */
const NO_ANCHORING = { disabled: true };
/** A screenful at once: each pass of FlashList's first draw costs a layout, and it takes two rows. */
const FIRST_DRAW = { initialDrawBatchSize: 12 };
/**
 * In a browser it would also draw another screenful unseen, which can wait for the first scroll. A
 * little is drawn, so that the Tab key always finds a next row.
 */
const DRAW_DISTANCE = Platform.select({ web: { atRest: 60, scrolled: 500 } });
const keyOf = (/** @type {{id: string}} */ { id }) => id;
const typeOf = (/** @type {object} */ row) => (row instanceof SectionTitle ? 'title' : 'item');

/** @type {(layout: {span?: number}, row: object, index: number, columns: number) => void} */
function spanTitles(layout, row, _, columns) {
  layout.span = row instanceof SectionTitle ? columns : 1;
}

/**
 * @template {{id: string}} T
 * @typedef {object} ListProps
 * @property {T[]} items
 * @property {(item: T) => ReactElement} render Keep it stable, or every row renders again.
 * @property {ReactNode} [pinned] Stays above the rows while they scroll.
 * @property {ReactNode} [header]
 * @property {ReactNode} [footer]
 * @property {ReactNode} [action] Floats over the bottom corner.
 * @property {(item: T) => string | null} [sectionOf] A heading stands wherever this changes. Keep
 *   it stable too.
 * @property {number} [columns]
 * @property {boolean} [dense] For rows that are not cards: they touch, under small headings.
 * @property {unknown} [resetKey] A new value starts the list from its top.
 * @property {string | null} [revealId] Scrolled to once, as soon as it is among the items.
 */

/**
 * A screen-high list of cards, in two columns on a tablet.
 * @template {{id: string}} T
 * @param {ListProps<T>} props
 */
export function List({ render, pinned, header, footer, action, columns, dense, ...content }) {
  const wide = useIsWide();
  const gutter = useGutter();
  const list = useRef(/** @type {FlashListRef<T | SectionTitle> | null} */ (null));
  const rows = useListRows(list, content);
  const [actionHeight, setActionHeight] = useState(BUTTON_HEIGHT);
  const [scrolled, setScrolled] = useState(false);
  const renderItem = useCallback(
    (/** @type {{item: T | SectionTitle}} */ { item }) =>
      item instanceof SectionTitle ? (
        <View style={[styles.section, dense && styles.denseSection]}>
          {dense ? (
            <Text variant="label" tone="muted" role="heading" aria-level={2}>
              {item.title}
            </Text>
          ) : (
            <Heading>{item.title}</Heading>
          )}
        </View>
      ) : (
        <View style={[styles.cell, dense && styles.denseCell]}>{render(item)}</View>
      ),
    [dense, render],
  );

  return (
    <View style={styles.list}>
      {pinned && <Stack style={[styles.pinned, { paddingHorizontal: gutter }]}>{pinned}</Stack>}
      <TopOnTabPress of={list} />
      <FlashList
        ref={list}
        {...rows}
        overrideProps={FIRST_DRAW}
        drawDistance={DRAW_DISTANCE?.[scrolled ? 'scrolled' : 'atRest']}
        onScroll={DRAW_DISTANCE && !scrolled ? () => setScrolled(true) : undefined}
        getItemType={typeOf}
        overrideItemLayout={spanTitles}
        onEndReachedThreshold={4}
        keyExtractor={keyOf}
        renderItem={renderItem}
        numColumns={columns ?? (wide ? 2 : 1)}
        maintainVisibleContentPosition={NO_ANCHORING}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={{
          paddingHorizontal: gutter - HALF_GAP,
          paddingBottom: space.xl + (action ? actionHeight : 0),
        }}
        ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
        ListFooterComponent={footer ? <Stack style={styles.footer}>{footer}</Stack> : null}
      />
      {action && (
        <View
          onLayout={({ nativeEvent }) => setActionHeight(nativeEvent.layout.height)}
          style={[styles.action, { paddingHorizontal: gutter }]}
        >
          {action}
          <ToastClearance height={actionHeight + space.md} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  cell: { flexGrow: 1, padding: HALF_GAP },
  pinned: { paddingVertical: space.xs },
  section: { padding: HALF_GAP, paddingTop: space.md },
  denseCell: { paddingVertical: 0 },
  denseSection: { paddingTop: space.sm, paddingBottom: 0 },
  header: { padding: HALF_GAP, paddingBottom: space.sm },
  footer: { padding: HALF_GAP, paddingTop: space.md },
  action: {
    position: 'absolute',
    right: 0,
    bottom: space.md,
    maxWidth: '100%',
    pointerEvents: 'box-none',
  },
});
