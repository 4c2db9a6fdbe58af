import { Screen } from '../../../components/frames/Screen';
import { Columns, Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { joinFacts } from '../../../redux/common/text';
import { selectResult } from '../../../redux/features/club/result';
import { selectFlight } from '../../../redux/features/flights/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { Missing } from '../../shared/Missing';
import { flightFacts } from '../parts/facts';
import { TableScores } from '../parts/TableScores';
import { Opinions, Rankings } from './GroupResult';

/** @param {import('../../../navigation/routes').ScreenProps<'Result'>} props */
export function ResultScreen({ navigation, route }) {
  const flight = useAppSelector((state) => selectFlight(state, route.params.id));
  const result = useAppSelector((state) => flight && selectResult(state, flight));
  if (!flight || !result) return <Missing what="flight" onBack={navigation.goBack} />;
  const isScored = result.ranking.length > 0;
  return (
    <Screen title="The result" onBack={navigation.goBack}>
      <Text tone="muted">{joinFacts(flight.name, flightFacts(flight, []))}</Text>
      <Columns>
        {isScored && <Rankings flight={flight} result={result} />}
        <Stack gap="sm">
          {isScored && <Opinions result={result} />}
          <TableScores flight={flight} besideResult />
        </Stack>
      </Columns>
    </Screen>
  );
}
