import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/frames/Screen';
import { ShuffleIcon } from '../../../components/icons';
import { Columns, Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { joinFacts } from '../../../redux/common/text';
import { selectRoundOfPlan } from '../../../redux/features/blind/selectors';
import { selectResult } from '../../../redux/features/club/result';
import { canReopen, flightReopened } from '../../../redux/features/flights/done';
import { fitsAPlan } from '../../../redux/features/flights/flight';
import { selectFlightTastings, selectPoured } from '../../../redux/features/flights/selectors';
import { reasonsFor } from '../../../redux/features/planner/advice';
import { useAppSelector } from '../../../redux/hooks';
import { MOST_POURS } from '../../../redux/whisky/flights';
import { MatButtons } from '../../pdf/PdfButtons';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { useShowMore } from '../../shared/useShowMore';
import { useStrengthUnit } from '../../shared/useStrength';
import { Opinions, Rankings } from '../club/GroupResult';
import { CompareButton } from '../parts/CompareButton';
import { flightFacts } from '../parts/facts';
import { PourCard } from '../parts/PourCard';
import { PourTasting } from '../parts/PourTasting';
import { Ranking } from '../parts/Ranking';
import { RenamePlan } from '../parts/RenamePlan';
import { TableScores } from '../parts/TableScores';
import { DeletePlan } from './DeletePlan';

/** @import { Flight } from '../../../redux/records/kinds/flights' */

/**
 * The owner's ranking and, if guests have scored, their result.
 * @param {{flight: Flight, result: import('../../../redux/features/club/result').Result}} props
 */
function Outcome({ flight, result }) {
  const isScored = result.ranking.length > 0;
  return (
    <Stack gap="sm">
      {isScored ? <Rankings flight={flight} result={result} /> : <Ranking flight={flight} />}
      {isScored && <Opinions result={result} />}
      <TableScores flight={flight} besideResult />
    </Stack>
  );
}

/**
 * A flight as it was poured. It is no longer scored against the cellar, and shows no levels.
 * @param {{flight: Flight, onBack: () => void, onDeleted: () => void}} props
 */
export function FinishedFlight({ flight, onBack, onDeleted }) {
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const { id, theme } = flight;
  const pours = useAppSelector((state) => selectPoured(state, flight));
  const tastings = useAppSelector((state) => selectFlightTastings(state, id));
  const result = useAppSelector((state) => selectResult(state, flight));
  const isRated = tastings.length > 0;
  const isScored = result.ranking.length > 0;
  const round = useAppSelector((state) => selectRoundOfPlan(state, id));
  const { shown, more } = useShowMore(pours, 'pours', 12);
  const reasons = reasonsFor(shown, theme === 'openBottleRescue' ? null : theme, useStrengthUnit());

  const mainAction = round ? (
    <Button
      label="Open the blind round"
      icon={ShuffleIcon}
      grow
      onPress={() => navigation.navigate('BlindRound', { id: round.id })}
    />
  ) : (
    fitsAPlan(flight) && (isRated || !isScored) && <CompareButton id={id} variant="primary" grow />
  );

  return (
    <Screen
      title={flight.name}
      onBack={onBack}
      actions={<RenamePlan flight={flight} />}
      footer={mainAction}
    >
      <Text tone="muted">
        {joinFacts(round ? 'Poured blind' : 'Done', flightFacts(flight, tastings))}
      </Text>
      <Columns>
        {(!round || isRated || isScored) && <Outcome flight={flight} result={result} />}
        <Stack gap="sm">
          {shown.map((pour, index) => (
            <PourCard key={pour.id} pour={pour} index={index} reason={reasons[index]} past>
              {!round && <PourTasting pour={pour} flightId={id} />}
            </PourCard>
          ))}
          {more}
          {!round && pours.length <= MOST_POURS && <MatButtons flight={flight} pours={pours} />}
          {!round && canReopen(flight) && (
            <Button
              label="Reopen plan"
              variant="quiet"
              onPress={() => dispatch(flightReopened(flight))}
            />
          )}
          <DeletePlan flight={flight} onDeleted={onDeleted} />
        </Stack>
      </Columns>
    </Screen>
  );
}
