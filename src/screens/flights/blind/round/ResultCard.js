import { Text } from '../../../../components/Text';
import { useAppSelector } from '../../../../redux/hooks';
import { glassLabel } from '../../../../redux/records/round/round';
import { selectBottle } from '../../../../redux/records/selectors/bottles';
import { selectUnfinishedNotes } from '../../../../redux/records/selectors/tastings';
import { CaskLinks } from '../../../reference/PageLinks';
import { PourCard } from '../../parts/PourCard';
import { PourTasting } from '../../parts/PourTasting';

/**
 * One revealed glass: its bottle, how the guesses did, and the owner's note.
 * @param {import('./RoundFrame').StageProps & {glass: number, shownName?: string, children: import('react').ReactNode}} props
 */
export function ResultCard({ flight, glass, shownName, children }) {
  const { id, round, bottleSnapshots } = flight;
  const { truth } = round.results[glass];
  const deleted = useAppSelector((state) => !selectBottle(state, truth.id));
  const unrated = useAppSelector((state) =>
    selectUnfinishedNotes(state).some((note) => note.flightId === id && note.bottleId === truth.id),
  );
  const pour = {
    ...bottleSnapshots[Number(round.key[glass])],
    name: truth.name,
    shownName,
    deleted,
  };

  return (
    <PourCard letter={glassLabel(flight, glass)} pour={pour} past>
      {children}
      <CaskLinks caskType={truth.caskType} />
      {unrated && !deleted && (
        <Text variant="small" tone="muted">
          Your unfinished note is kept. Start tasting takes it up.
        </Text>
      )}
      <PourTasting pour={pour} flightId={id} />
    </PourCard>
  );
}
