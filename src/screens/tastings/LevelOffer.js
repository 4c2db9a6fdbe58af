import { levelAfterPour, shownLevel } from '../../redux/bottles/level';
import { formatVolume } from '../../redux/common/volume';
import { useAppSelector } from '../../redux/hooks';
import { pourAdded } from '../../redux/pours/kind';
import { selectSettings } from '../../redux/settings/slice';
import { LevelDialog } from '../cellar/LevelDialog';

/**
 * Offers the level that the usual pour leaves.
 * @param {object} props
 * @param {import('../../redux/bottles/kind').Bottle} props.bottle
 * @param {string} props.tastingId
 * @param {import('../../redux/common/dates').Day} props.day
 * @param {boolean} props.stored Whether the tasting is on disk yet.
 * @param {() => void} props.onClose
 */
export function LevelOffer({ bottle, tastingId, day, stored, onClose }) {
  const { pourMl, volumeUnit } = useAppSelector(selectSettings);
  const before = `The bottle was at ${shownLevel(bottle.levelPct)}% before this ${formatVolume(pourMl, volumeUnit)} pour.`;
  return (
    <LevelDialog
      title="Lower the level?"
      message={stored ? `Your tasting is in the journal. ${before}` : before}
      bottleId={bottle.id}
      preset={levelAfterPour(bottle, pourMl)}
      pour={pourAdded({ bottleId: bottle.id, ml: pourMl, day, tastingId })}
      cancelLabel="Leave it"
      onClose={onClose}
    />
  );
}
