import { useState } from 'react';
import { Button } from '../../../../components/Button';
import { DropletIcon } from '../../../../components/icons';
import { Stack } from '../../../../components/layout';
import { levelsLowered } from '../../../../redux/features/blind/steps';
import { dropsFor } from '../../../../redux/features/flights/done';
import { useAppSelector } from '../../../../redux/hooks';
import { selectBottlesById } from '../../../../redux/records/selectors/bottles';
import { useSave } from '../../../shared/useSave';
import { CompareButton } from '../../parts/CompareButton';
import { LevelsDialog } from '../../parts/LevelsDialog';
import { Tiles } from '../../parts/Tiles';
import { ResultCard } from './ResultCard';
import { RoundFrame } from './RoundFrame';
import { ScoreCard } from './ScoreCard';

/**
 * Offers the levels of a revealed round until it has been answered, so that no dialog covers the score.
 * @param {import('./RoundFrame').StageProps} props
 */
function LevelsOffer({ flight }) {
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

/** @param {import('./RoundFrame').StageProps} props */
export function Reveal({ flight }) {
  const cards = flight.round.results.map((_, glass) => (
    <ResultCard key={glass} flight={flight} glass={glass} />
  ));
  return (
    <RoundFrame flight={flight} footer={<CompareButton id={flight.id} variant="primary" grow />}>
      <Stack gap="sm">
        <ScoreCard flight={flight}>
          <LevelsOffer flight={flight} />
        </ScoreCard>
        <Tiles>{cards}</Tiles>
      </Stack>
    </RoundFrame>
  );
}
