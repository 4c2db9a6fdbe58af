import { LevelBar } from '../../../components/charts/LevelBar';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useAppSelector } from '../../../redux/hooks';
import { selectSettings } from '../../../redux/records/journal/settings';
import { isLow, shownLevel } from '../../../redux/records/kinds/bottleLevel';

/** @import { Bottle } from '../../../redux/records/kinds/bottles' */

/**
 * The level as a bar and in words.
 * @param {{bottle: Bottle, large?: boolean}} props
 */
export function BottleLevel({ bottle, large }) {
  const low = useAppSelector((state) => isLow(bottle, selectSettings(state).lowLevelPct));
  const open = `${low ? 'Low' : 'Open'} · ${shownLevel(bottle.levelPct)}%`;
  return (
    <Row wrap>
      <LevelBar percent={bottle.levelPct} low={low} height={large ? 14 : 6} />
      <Text
        variant={large ? 'strong' : low ? 'label' : 'small'}
        tone={low ? 'bad' : large ? 'ink' : 'muted'}
        style={{ minWidth: 84, textAlign: 'right' }}
      >
        {
          { sealed: bottle.keepSealed ? 'Kept sealed' : 'Sealed', open, empty: 'Empty' }[
            bottle.status
          ]
        }
      </Text>
    </Row>
  );
}
