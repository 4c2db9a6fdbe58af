import { useEffect, useState } from 'react';
import { formatDay } from '../../../redux/common/dates';
import { formatVolume } from '../../../redux/common/volume';
import { levelOfferAccepted } from '../../../redux/features/tastings/level';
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
 * @param {Promise<boolean>} props.storing Resolves to whether the tasting is on disk.
 * @param {() => void} props.onClose
 */
export function LevelOffer({ bottle, tastingId, day, storing, onClose }) {
  const { pourMl, volumeUnit } = useAppSelector(selectSettings);
  const dispatch = useAppDispatch();
  const [stored, setStored] = useState(false);
  useEffect(() => void storing.then(setStored), [storing]);
  const pour = { bottleId: bottle.id, ml: pourMl, day, tastingId };
  const preset = levelAfterPour(bottle, pourMl);
  const amount = formatVolume(pourMl, volumeUnit);
  const before =
    bottle.status === 'sealed'
      ? `${bottle.keepSealed ? 'You are keeping this bottle' : 'The bottle is'} sealed. Saving a level opens it on ${formatDay(day)}, with this ${amount} pour.`
      : `The bottle was at ${shownLevel(bottle.levelPct)}% before this ${amount} pour.`;
  return (
    <LevelDialog
      title={bottle.keepSealed ? 'Did you open this bottle?' : 'Lower the level?'}
      message={stored ? `Your tasting is in the journal. ${before}` : before}
      preset={preset}
      onSave={(level) => dispatch(levelOfferAccepted(pour, level === preset ? null : level))}
      cancelLabel="Leave it"
      onClose={onClose}
    />
  );
}
