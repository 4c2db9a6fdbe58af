import { StyleSheet, View } from 'react-native';
import { GlassChart } from '../../components/charts/GlassChart';
import { ChevronRightIcon } from '../../components/icons';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { radius, space, useColors, usePaint } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { MONTHS } from '../../redux/features/dashboard/year';

const INITIALS = MONTHS.map((month) => month[0]);

/**
 * A year's drams, as a glass for each month.
 * @param {{title: string, line: string | null, months: number[], large?: boolean, onPress: () => void}} props
 */
export function Cover({ title, line, months, large, onPress }) {
  const { onCover } = useColors();
  const { fill } = usePaint();
  return (
    <Touchable onPress={() => onPress()} style={[styles.cover, fill.cover]}>
      <View>
        <Row spread>
          <Text variant={large ? 'display' : 'title'} tone="onCover">
            {title}
          </Text>
          <ChevronRightIcon size={22} color={onCover} />
        </Row>
        {line ? <Text tone="spiritOnCover">{line}</Text> : null}
      </View>
      <GlassChart counts={months} labels={INITIALS} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cover: { gap: space.md, padding: space.lg, paddingBottom: space.md, borderRadius: radius.card },
});
