import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../Button';
import { AboveKeyboard } from '../keyboard';
import { Stack } from '../layout';
import { useRaiseShield } from '../TapShield';
import { Text } from '../Text';
import { radius, space, useColors, useIsWideWindow } from '../theme';
import { Layer } from './Layer';

/** @import { ReactNode } from 'react' */
/** @import { ButtonProps } from '../Button' */

/** @typedef {ButtonProps & {allowed?: () => boolean}} Action `allowed` can keep the dialog open. */

/**
 * A question, shown for as long as it is mounted. The chosen action runs once, after the dialog
 * has left the screen, so it is free to navigate. `onClose` follows every way out.
 * @param {object} props
 * @param {string} props.title
 * @param {Action[]} props.actions
 * @param {() => void} props.onClose
 * @param {string} [props.message]
 * @param {string} [props.cancelLabel]
 * @param {ReactNode} [props.children]
 */
export function Dialog({ title, message, actions, cancelLabel = 'Cancel', onClose, children }) {
  const colors = useColors();
  const wide = useIsWideWindow();
  const raiseShield = useRaiseShield();
  const insets = useSafeAreaInsets();
  const [answer, setAnswer] = useState(/** @type {{run?: () => void} | null} */ (null));
  const close = (/** @type {(() => void) | undefined} */ run) =>
    setAnswer((first) => first ?? { run });
  const cancel = () => close(undefined);

  const finish = useEffectEvent(() => {
    answer?.run?.();
    onClose();
  });
  // Before the next event, or a question asked again at once would meet this answered dialog.
  useLayoutEffect(() => {
    if (answer) finish();
  }, [answer]);

  if (answer) return null;
  const cancelButton = <Button label={cancelLabel} variant="quiet" onPress={cancel} />;
  return (
    <Layer transparent title={title} onClose={cancel}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={(event) => {
          raiseShield(event);
          cancel();
        }}
        style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: colors.scrim }]}
      />
      <AboveKeyboard style={[styles.frame, wide && styles.centered, { paddingTop: insets.top }]}>
        <View
          onAccessibilityEscape={cancel}
          style={[
            styles.panel,
            { backgroundColor: colors.surface, marginBottom: insets.bottom + space.sm },
          ]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text variant="title" role="heading">
              {title}
            </Text>
            {message ? <Text tone="muted">{message}</Text> : null}
            {children}
            {actions.length > 0 && (
              <Stack gap="sm">
                {actions.map(({ allowed, onPress, ...button }, index) => (
                  <Button
                    key={index}
                    {...button}
                    onPress={() => (allowed?.() ?? true) && close(onPress)}
                  />
                ))}
                {cancelButton}
              </Stack>
            )}
          </ScrollView>
          {/* As the only way out, it stays in sight under a long list of choices. */}
          {actions.length === 0 && <View style={styles.wayOut}>{cancelButton}</View>}
        </View>
      </AboveKeyboard>
    </Layer>
  );
}

const styles = StyleSheet.create({
  // A browser may focus it first, and would draw a ring around the whole window.
  scrim: { outlineStyle: 'solid', outlineWidth: 0 },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.sm,
    pointerEvents: 'box-none',
  },
  centered: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    marginTop: space.sm,
    borderRadius: radius.card,
  },
  content: { gap: space.lg, padding: 20, paddingBottom: space.sm },
  wayOut: { paddingHorizontal: 20, paddingBottom: space.sm },
});
