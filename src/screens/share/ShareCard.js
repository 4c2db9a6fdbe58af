import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Radar } from '../../components/charts/Radar';
import { contourPath } from '../../components/Contours';
import { Row, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { radius, space, useColors, usePaint } from '../../components/theme';
import { WHEEL_MAX } from '../../redux/records/kinds/tastings';
import { StoredImage } from '../shared/photos/StoredImage';

/** @import { Line, Shareable } from '../../redux/features/share/shareable' */

const HILL = contourPath([52, 72, 94, 120, 150, 184, 222]);

/** @param {{card: Shareable}} props */
function Header({ card: { heading, title, detail, score } }) {
  const colors = useColors();
  const { fill } = usePaint();
  return (
    <Row wrap style={[styles.header, fill.accent]}>
      <View aria-hidden style={styles.hill}>
        <Svg width={320} height={280} viewBox="-258 -62 320 280">
          <Path d={HILL} fill="none" stroke={colors.onAccent} strokeOpacity={0.16} />
        </Svg>
      </View>
      <Stack gap="xs" style={styles.words}>
        <Text variant="label" tone="onAccent">
          {heading}
        </Text>
        <Text variant="title" tone="onAccent" role="heading" aria-level={2}>
          {title}
        </Text>
      </Stack>
      {score && (
        <View style={[styles.score, fill.surface, { borderColor: colors.spirit }]}>
          <Text variant="display" tone="accent" style={styles.scoreValue}>
            {score.value}
          </Text>
          <Text variant="small" tone="muted">{`of ${score.outOf}`}</Text>
        </View>
      )}
      {detail ? (
        <Text variant="small" tone="onAccent" style={styles.detail}>
          {detail}
        </Text>
      ) : null}
    </Row>
  );
}

/** @param {{row: Line}} props */
function RankedRow({ row: { place, name, detail, value } }) {
  const { fill } = usePaint();
  const isFirst = place === 1;
  return (
    <Row gap="md">
      {place ? (
        <View style={[styles.place, isFirst ? fill.accent : fill.accentSoft]}>
          <Text variant="label" tone={isFirst ? 'onAccent' : 'accent'}>
            {place}
          </Text>
        </View>
      ) : null}
      <View style={styles.name}>
        <Text variant="strong">{name}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <Text variant="heading" tone="accent" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

/**
 * The picture that is shared, exactly as the user sees it.
 * @param {{card: Shareable, ref: import('react').Ref<View>}} props
 */
export function ShareCard({ card, ref }) {
  const { fill } = usePaint();
  const { figures, sections, wheel, photoName, footnote } = card;
  const hasBody = Boolean(figures || sections.length || wheel);
  return (
    // Android would fold a view that only lays out into its parent, and leave nothing to draw.
    <View ref={ref} collapsable={false} testID="share-card" style={fill.surface}>
      <Header card={card} />
      {photoName ? (
        <View>
          <StoredImage name={photoName} size="full" whenMissing={null}>
            <View style={styles.photo} />
          </StoredImage>
        </View>
      ) : null}
      <Stack gap="lg" style={hasBody && styles.body}>
        {figures && (
          <Row wrap top gap="md">
            {figures.map(({ value, label }) => (
              <View key={label} style={[styles.figure, fill.ground]}>
                <Text variant="display" tone="accent">
                  {value}
                </Text>
                <Text variant="small">{label}</Text>
              </View>
            ))}
          </Row>
        )}
        {sections.map(({ title, text, rows }, at) => (
          <Stack key={at} gap={rows?.length ? 'sm' : 'xs'}>
            {title ? (
              <Text variant="label" tone="accent">
                {title}
              </Text>
            ) : null}
            {/* Each paragraph runs in the direction of its own script. */}
            {text ? text.split(/\n+/).map((line, index) => <Text key={index}>{line}</Text>) : null}
            {rows?.map((row, index) => (
              <RankedRow key={index} row={row} />
            ))}
          </Stack>
        ))}
        {wheel && (
          <Radar
            name="Flavor wheel"
            axes={wheel.map(({ name }) => name)}
            values={wheel.map(({ value }) => value)}
            max={WHEEL_MAX}
          />
        )}
      </Stack>
      <Row wrap spread style={[styles.footer, fill.ground]}>
        <Text variant="small" tone="muted">
          {footnote}
        </Text>
        <Text variant="label" tone="accent">
          Whisky Journal
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.xl, overflow: 'hidden' },
  hill: { position: 'absolute', top: 0, right: 0 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
  detail: { width: '100%' },
  score: {
    minWidth: 76,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderWidth: 3,
    borderRadius: radius.round,
  },
  scoreValue: { lineHeight: 36 },
  photo: { width: '100%', aspectRatio: 1 },
  body: { padding: space.xl },
  figure: {
    flexGrow: 1,
    minWidth: '40%',
    maxWidth: '100%',
    alignSelf: 'stretch',
    padding: space.md,
    borderRadius: radius.field,
  },
  place: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  name: { flex: 1 },
  value: { flexShrink: 0 },
  footer: { paddingHorizontal: space.xl, paddingVertical: space.md },
});
