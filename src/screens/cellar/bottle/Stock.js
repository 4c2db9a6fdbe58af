import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { formatDay } from '../../../redux/common/dates';
import { joinFacts, plural } from '../../../redux/common/text';
import { formatVolume } from '../../../redux/common/volume';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectUnit } from '../../../redux/records/journal/settings';
import { mlLeft } from '../../../redux/records/kinds/bottleLevel';
import { levelSet } from '../../../redux/records/kinds/bottles';
import { isSpare } from '../../../redux/whisky/twins';
import { BottleLevel } from '../../shared/bottles/BottleLevel';
import { LevelDialog } from '../../shared/bottles/LevelDialog';

/** @import { Bottle } from '../../../redux/records/kinds/bottles' */

/**
 * How much there is of a bottle and its spares.
 * @param {{bottle: Bottle, twins: Bottle[]}} props
 */
export function Stock({ bottle, twins }) {
  const dispatch = useAppDispatch();
  const unit = useAppSelector(selectUnit);
  const [adjusting, setAdjusting] = useState(false);
  const { id, status, levelPct, openedAt } = bottle;
  const spares = twins.filter(isSpare).length;
  const facts = joinFacts(
    status === 'open' &&
      `About ${formatVolume(Math.max(1, Math.round(mlLeft(bottle))), unit)} left`,
    openedAt && `Opened ${formatDay(openedAt)}`,
  );

  return (
    <View>
      <Row wrap spread style={styles.line}>
        <BottleLevel bottle={bottle} large />
        <Button label="Adjust level" variant="quiet" onPress={() => setAdjusting(true)} />
      </Row>
      {facts ? (
        <Text variant="small" tone="muted" style={styles.facts}>
          {facts}
        </Text>
      ) : null}
      {spares > 0 && <Text variant="label">{`${plural(spares, 'spare')} in the cellar`}</Text>}
      {adjusting && (
        <LevelDialog
          title="How much is left?"
          onSave={(level) => dispatch(levelSet(id, level))}
          preset={levelPct}
          onClose={() => setAdjusting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ line: { rowGap: 0 }, facts: { marginTop: -8 } });
