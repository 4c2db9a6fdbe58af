import { formatVolume } from '../../../redux/common/volume';
import { levelOfferAccepted } from '../../../redux/features/tastings/saving';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectSettings } from '../../../redux/records/journal/settings';
import { levelAfterPour, shownLevel } from '../../../redux/records/kinds/bottleLevel';
import { LevelDialog } from '../../shared/bottles/LevelDialog';

/**
 * Offers the level that the usual pour leaves.
 * @param {object} props
 * @param {import('../../../redux/records/kinds/bottles').Bottle} props.bottle
 * @param {string} props.tastingId
 * @param {import('../../../redux/common/dates').Day} props.day
 * @param {boolean} props.stored Whether the tasting is on disk yet.
 * @param {() => void} props.onClose
 */
export function LevelOffer({ bottle, tastingId, day, stored, onClose }) {
  const { pourMl, volumeUnit } = useAppSelector(selectSettings);
  const dispatch = useAppDispatch();
  const pour = { bottleId: bottle.id, ml: pourMl, day, tastingId };
  const preset = levelAfterPour(bottle, pourMl);
  const before = `The bottle was at ${shownLevel(bottle.levelPct)}% before this ${formatVolume(pourMl, volumeUnit)} pour.`;
  return (
    <LevelDialog
      title="Lower the level?"
      message={stored ? `Your tasting is in the journal. ${before}` : before}
      preset={preset}
      onSave={(level) => dispatch(levelOfferAccepted(pour, level === preset ? null : level))}
      cancelLabel="Leave it"
      onClose={onClose}
    />
  );
}
