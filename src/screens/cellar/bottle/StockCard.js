import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { formatDay } from '../../../redux/common/dates';
import { plural } from '../../../redux/common/text';
import { formatVolume } from '../../../redux/common/volume';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectUnit } from '../../../redux/records/journal/settings';
import { mlLeft } from '../../../redux/records/kinds/bottleLevel';
import { levelSet } from '../../../redux/records/kinds/bottles';
import { isSpare } from '../../../redux/whisky/twins';
import { BottleLevel } from '../../shared/bottles/BottleLevel';
import { LevelDialog } from '../../shared/bottles/LevelDialog';
import { joinFacts } from '../../shared/joinFacts';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { WantItButton } from '../../wishes/WantItButton';

/** @import { Bottle } from '../../../redux/records/kinds/bottles' */

/**
 * How much there is of a bottle and its spares, and the ways to change that.
 * @param {{bottle: Bottle, twins: Bottle[]}} props
 */
export function StockCard({ bottle, twins }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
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
    <Card>
      <BottleLevel bottle={bottle} large />
      {facts ? (
        <Text variant="small" tone="muted">
          {facts}
        </Text>
      ) : null}
      {spares > 0 && <Text variant="label">{`${plural(spares, 'spare')} in the cellar`}</Text>}
      <Row wrap>
        <Button label="Adjust level" variant="secondary" grow onPress={() => setAdjusting(true)} />
        <Button
          label="Add another"
          variant="quiet"
          grow
          onPress={() => navigation.navigate('BottleForm', { copyOf: id })}
        />
      </Row>
      {status === 'empty' && <WantItButton bottle={bottle} />}
      {adjusting && (
        <LevelDialog
          title="How much is left?"
          onSave={(level) => dispatch(levelSet(id, level))}
          preset={levelPct}
          onClose={() => setAdjusting(false)}
        />
      )}
    </Card>
  );
}
