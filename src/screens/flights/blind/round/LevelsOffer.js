import { useState } from 'react';
import { Button } from '../../../../components/Button';
import { DropletIcon } from '../../../../components/icons';
import { levelsLowered } from '../../../../redux/features/blind/steps';
import { dropsFor } from '../../../../redux/features/flights/done';
import { useAppSelector } from '../../../../redux/hooks';
import { selectBottlesById } from '../../../../redux/records/selectors/bottles';
import { useSave } from '../../../shared/useSave';
import { LevelsDialog } from '../../parts/LevelsDialog';

/**
 * Offers the levels of a revealed round until it has been answered, so that no dialog covers the score.
 * @param {import('./RoundFrame').StageProps} props
 */
export function LevelsOffer({ flight }) {
  const save = useSave();
  const bottlesById = useAppSelector(selectBottlesById);
  const [asking, setAsking] = useState(false);
  const ids = flight.round.results.map(({ truth }) => truth.id);
  if (flight.lowered || dropsFor(ids, bottlesById, flight).length === 0) return null;
  return (
    <>
      <Button
        label="Lower the levels"
        variant="secondary"
        icon={DropletIcon}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <LevelsDialog
          title="What is left?"
          confirmLabel="Save levels"
          cancelLabel="Not now"
          bottleIds={ids}
          serving={flight}
          onConfirm={(drops) =>
            save(
              levelsLowered(flight, drops),
              drops.length ? 'Levels saved' : 'Levels left alone',
              {
                undo: true,
              },
            )
          }
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
