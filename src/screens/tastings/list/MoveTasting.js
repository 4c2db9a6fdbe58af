import { useCallback, useState } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/frames/Sheet';
import { ArrowRightLeftIcon } from '../../../components/icons';
import { newId } from '../../../redux/common/collections';
import { tastingMoved } from '../../../redux/features/tastings/moving';
import { useAppDispatch } from '../../../redux/hooks';
import { useSave } from '../../shared/useSave';
import { DramPicker } from '../parts/DramPicker';

/**
 * For a note that was written on the wrong bottle.
 * @param {{tasting: import('../../../redux/records/kinds/tastings').Tasting}} props
 */
export function MoveTasting({ tasting }) {
  const dispatch = useAppDispatch();
  const save = useSave();
  const [isChoosing, setChoosing] = useState(false);
  const move = useCallback(
    (/** @type {{id: string, name: string}} */ to) => {
      setChoosing(false);
      const action = dispatch((_, getState) => tastingMoved(getState(), tasting, to));
      void save(action, `Moved to ${to.name}`, { undo: true });
    },
    [dispatch, save, tasting],
  );
  return (
    <>
      <Button
        label="Move to another bottle"
        variant="quiet"
        icon={ArrowRightLeftIcon}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <Sheet title="Which one was it?" onClose={() => setChoosing(false)}>
          <DramPicker
            hint="Pick its bottle, or type the name of a dram that you only tried."
            verb="Move to"
            exceptId={tasting.bottleId}
            onPick={move}
            onNew={(name) => move({ id: newId(), name })}
          />
        </Sheet>
      )}
    </>
  );
}
