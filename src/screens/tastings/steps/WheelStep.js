import { StyleSheet, View } from 'react-native';
import { Columns, Row } from '../../../components/layout';
import { Slider } from '../../../components/forms/Slider';
import { Text } from '../../../components/Text';
import { capitalize } from '../../../redux/common/text';
import { WHEEL_AXES, WHEEL_MAX } from '../../../redux/tastings/kind';
import { FlavorRadar } from '../FlavorRadar';

/** @param {import('./steps').StepProps} props */
export function WheelStep({ form: { values, change } }) {
  const { wheel } = values;
  return (
    <Columns>
      <FlavorRadar wheel={wheel} />
      <View style={styles.grid}>
        {WHEEL_AXES.map((axis, index) => (
          <View key={axis} style={styles.axis}>
            <Row spread aria-hidden>
              <Text variant="label">{capitalize(axis)}</Text>
              <Text variant="label" tone={wheel[index] ? 'accent' : 'muted'}>
                {wheel[index]}
              </Text>
            </Row>
            <Slider
              label={capitalize(axis)}
              value={wheel[index]}
              max={WHEEL_MAX}
              onChange={(value) =>
                change({ wheel: wheel.map((old, at) => (at === index ? value : old)) })
              }
            />
          </View>
        ))}
      </View>
    </Columns>
  );
}

const styles = StyleSheet.create({
  // Two sliders to a line keep the radar in sight while they move.
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  axis: { width: '46%' },
});
