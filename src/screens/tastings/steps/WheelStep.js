import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Slider } from '../../../components/forms/Slider';
import { WandSparklesIcon } from '../../../components/icons';
import { Columns, Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { capitalize } from '../../../redux/common/text';
import { selectWheelFromWords } from '../../../redux/features/vocabulary/usage';
import { useInitialSelector } from '../../../redux/hooks';
import { WHEEL_AXES, WHEEL_MAX } from '../../../redux/records/kinds/tastings';
import { FlavorRadar } from '../parts/FlavorRadar';

/** @param {import('./steps').StepProps} props */
export function WheelStep({ form: { values, change } }) {
  const { wheel } = values;
  // Decided once, so that no slider moves from under the finger when the offer would go.
  const offer = useInitialSelector((state) =>
    wheel.some(Boolean) ? null : selectWheelFromWords(state, values),
  );
  /** @type {(axis: number, value: number) => void} */
  const set = (axis, value) =>
    change((form) => ({ wheel: form.wheel.map((old, at) => (at === axis ? value : old)) }));
  return (
    <Columns>
      <Stack>
        {offer?.words.length ? (
          <Stack gap="xs">
            <Button
              label="Start from your words"
              variant="secondary"
              icon={WandSparklesIcon}
              disabled={offer.wheel.every((value, at) => !value || wheel[at])}
              onPress={() => change({ wheel: wheel.map((set, at) => set || offer.wheel[at]) })}
            />
            <Text variant="small" tone="muted" center numberOfLines={2}>
              {offer.words.join(', ')}
            </Text>
          </Stack>
        ) : null}
        <FlavorRadar wheel={wheel} onChange={set} />
      </Stack>
      <View style={styles.grid}>
        {WHEEL_AXES.map((axis, index) => (
          <View key={axis} style={styles.axis}>
            <Row spread aria-hidden style={styles.name}>
              <Text variant="label">{capitalize(axis)}</Text>
              <Text variant="label" tone={wheel[index] ? 'accent' : 'muted'}>
                {wheel[index]}
              </Text>
            </Row>
            <Slider
              label={capitalize(axis)}
              value={wheel[index]}
              max={WHEEL_MAX}
              onChange={(value) => set(index, value)}
            />
          </View>
        ))}
      </View>
    </Columns>
  );
}

const styles = StyleSheet.create({
  // Two sliders to a line keep the radar in sight while they move.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.sm,
  },
  axis: { width: '46%' },
  // Nearer to its own slider than to the one above.
  name: { marginBottom: -space.sm },
});
