import { LevelBar } from '../../../components/charts/LevelBar';
import { Text } from '../../../components/Text';
import { useAppSelector } from '../../../redux/hooks';
import { selectSettings } from '../../../redux/records/journal/settings';
import { isLow, shownLevel } from '../../../redux/records/kinds/bottleLevel';

/** @import { Bottle } from '../../../redux/records/kinds/bottles' */

/** @param {Bottle} bottle */
const useIsLow = (bottle) =>
  useAppSelector((state) => isLow(bottle, selectSettings(state).lowLevelPct));

/**
 * The status and level in words.
 * @param {{bottle: Bottle, large?: boolean}} props
 */
export function BottleLevel({ bottle, large }) {
  const low = useIsLow(bottle);
  const words = {
    sealed: bottle.keepSealed ? 'Kept sealed' : 'Sealed',
    open: `${low ? 'Low' : 'Open'} · ${shownLevel(bottle.levelPct)}%`,
    empty: 'Empty',
  };
  return (
    <Text
      variant={large ? 'strong' : low ? 'label' : 'small'}
      tone={low ? 'bad' : large ? 'ink' : 'muted'}
    >
      {words[bottle.status]}
    </Text>
  );
}

/**
 * The level under a photo, which can't show it as a drawing does.
 * @param {{bottle: Bottle, height: number}} props
 */
export function PhotoLevel({ bottle, height }) {
  const low = useIsLow(bottle);
  return bottle.owned && <LevelBar percent={bottle.levelPct} low={low} height={height} />;
}
