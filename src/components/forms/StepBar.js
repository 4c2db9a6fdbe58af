import { memo, useEffect, useId, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CheckIcon } from '../icons';
import { Text } from '../Text';
import { radius, space, useColors, useIsWide } from '../theme';
import { Touchable } from '../Touchable';

const MARK = 18;
const FILLED_IN = 'Filled in';

// A keystroke in the form draws only the step that it fills.
const Step = memo(
  /** @param {{title: string, isFilled: boolean, at: number, isCurrent: boolean, isLast: boolean, onChange: (step: number) => void}} props */
  function Step({ title, isFilled, at, isCurrent, isLast, onChange }) {
    const colors = useColors();
    const wide = useIsWide();
    // Large text needs more room between the titles.
    const paddingHorizontal = 3 * useWindowDimensions().fontScale ** 2;
    const id = useId();
    const trail = (/** @type {boolean} */ isDrawn) => (
      <View style={[styles.trail, isDrawn && !isCurrent && { backgroundColor: colors.rim }]} />
    );
    const ink = isCurrent ? colors.onAccent : colors.accent;
    return (
      <Touchable
        role="tab"
        aria-label={title}
        aria-selected={isCurrent}
        accessibilityHint={isFilled ? FILLED_IN : undefined}
        aria-describedby={isFilled ? id : undefined}
        instant
        onPress={() => onChange(at)}
        style={[styles.step, isCurrent && { backgroundColor: colors.accent }]}
      >
        <View style={styles.stop}>
          {trail(at > 0)}
          {isFilled ? (
            <View
              id={id}
              role="img"
              aria-label={FILLED_IN}
              style={[styles.tick, { backgroundColor: ink }]}
            >
              <CheckIcon
                size={12}
                strokeWidth={3.5}
                color={isCurrent ? colors.accent : colors.onAccent}
              />
            </View>
          ) : (
            <View style={[styles.ring, { borderColor: isCurrent ? ink : colors.outline }]} />
          )}
          {trail(!isLast)}
        </View>
        <Text
          variant="label"
          tone={isCurrent ? 'onAccent' : isFilled ? 'ink' : 'muted'}
          style={[{ paddingHorizontal }, !wide && styles.narrowTitle]}
        >
          {title}
        </Text>
      </Touchable>
    );
  },
);

/**
 * A form's steps in one row, as stops on a trail. Those with something in them are ticked. Where the
 * row is too long for the screen, it scrolls with the current step.
 * @param {object} props
 * @param {{title: string, isFilled: boolean}[]} props.steps
 * @param {number} props.current
 * @param {(step: number) => void} props.onChange
 */
export function StepBar({ steps, current, onChange }) {
  const colors = useColors();
  const scroller = useRef(/** @type {ScrollView | null} */ (null));
  const [widths, setWidths] = useState({ room: 0, row: 0 });
  const x = ((widths.row - widths.room) * current) / (steps.length - 1);
  useEffect(() => {
    // Scrolling makes a browser lay the page out, which a row that fits can do without.
    if (widths.row > widths.room) scroller.current?.scrollTo({ x });
  }, [widths, x]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent: { layout } }) =>
        setWidths((old) => ({ ...old, room: layout.width }))
      }
      onContentSizeChange={(row) => setWidths((old) => ({ ...old, row }))}
      style={[styles.bar, { borderColor: colors.line }]}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" aria-label="Steps" style={styles.row}>
        {steps.map((step, at) => (
          <Step
            key={step.title}
            {...step}
            at={at}
            isCurrent={at === current}
            isLast={at === steps.length - 1}
            onChange={onChange}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, marginBottom: space.sm },
  content: { flexGrow: 1, paddingHorizontal: space.xs, paddingBottom: space.sm },
  row: { flexGrow: 1, flexDirection: 'row' },
  step: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 7,
    paddingBottom: space.xs,
    borderRadius: radius.field,
  },
  stop: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', height: MARK },
  trail: { flex: 1, height: 1.5 },
  ring: { width: 12, height: 12, borderRadius: radius.round, borderWidth: 1.5 },
  tick: {
    width: MARK,
    height: MARK,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  narrowTitle: { fontSize: 13, lineHeight: 18 },
});
