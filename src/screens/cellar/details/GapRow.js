import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { PencilIcon } from '../../../components/icons';
import { Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { radius, space, useColors, usePaint } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { capitalize, joinFacts } from '../../../redux/common/text';
import { PEAT_NAMES } from '../../../redux/whisky/label';
import { strengthNoun } from '../../../redux/whisky/strengthWords';
import { useStrength, useStrengthUnit } from '../../shared/useStrength';

/** @import { Gap } from '../../../redux/features/cellar/missingDetails' */

export const GapRow = memo(
  /** @param {{gap: Gap, onAccept: (gaps: Gap[]) => void, onEdit: (gap: Gap) => void}} props */
  function GapRow({ gap, onAccept, onEdit }) {
    const { accent } = useColors();
    const { fill } = usePaint();
    const strength = useStrength();
    const noun = strengthNoun(useStrengthUnit());
    const { bottle, lacks, suggestion } = gap;
    const { abv = null, region, peatLevel } = suggestion ?? {};
    const offered = joinFacts(
      strength(abv),
      region,
      typeof peatLevel === 'number' && PEAT_NAMES[peatLevel],
    );
    const unknown = joinFacts(
      lacks.abv && !abv && `${noun} unknown`,
      lacks.region && !region && 'region unknown',
      lacks.peatLevel && peatLevel === undefined && 'peat unknown',
    );
    const facts = capitalize(joinFacts(offered, unknown));
    return (
      <Row style={[styles.card, fill.surface]}>
        <Touchable accessibilityHint="Set by hand" onPress={() => onEdit(gap)} style={styles.words}>
          <Stack grow style={styles.lines}>
            <Text variant="strong">{bottle.name}</Text>
            <Text variant="small" tone={offered ? 'ink' : 'muted'}>
              {facts}
            </Text>
          </Stack>
          <PencilIcon size={18} color={accent} />
        </Touchable>
        {suggestion && (
          <Button
            label="Accept"
            about={`${bottle.name}, ${offered}`}
            variant="secondary"
            onPress={() => onAccept([gap])}
          />
        )}
      </Row>
    );
  },
);

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.md,
    padding: space.md,
    paddingLeft: space.lg,
    borderRadius: radius.card,
  },
  words: {
    flexGrow: 1,
    flexBasis: '60%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  lines: { gap: 2 },
});
