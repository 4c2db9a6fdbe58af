import { TableIcon, TrophyIcon } from '../../../components/icons';
import { Card } from '../../../components/layout';
import { MenuRow } from '../../../components/MenuRow';
import { listWords } from '../../../redux/common/text';
import { selectResult } from '../../../redux/features/club/result';
import { selectTable } from '../../../redux/features/club/table';
import { isSecret } from '../../../redux/features/flights/flight';
import { useAppSelector } from '../../../redux/hooks';
import { useAppNavigation } from '../../shared/useAppNavigation';

/**
 * Leads to the guests' scores and to their result. It is not there for a flight without company.
 * @param {object} props
 * @param {import('../../../redux/records/kinds/flights').Flight} props.flight
 * @param {boolean} [props.besideResult] The screen shows the result itself.
 * @param {() => void} [props.onLeave]
 */
export function TableScores({ flight, besideResult, onLeave }) {
  const navigation = useAppNavigation();
  const { guests, glasses } = useAppSelector((state) => selectTable(state, flight));
  const { ranking } = useAppSelector((state) => selectResult(state, flight));
  if (flight.people === 1 && guests.length === 0) return null;

  const given = ranking.reduce((sum, { count }) => sum + count, 0);
  const winners = ranking.filter(({ place }) => place === 1).map(({ glass }) => glass.name);
  /** @param {'Scores' | 'Result'} screen */
  function open(screen) {
    onLeave?.();
    navigation.navigate(screen, { id: flight.id });
  }
  return (
    <Card gap="sm">
      <MenuRow
        icon={TableIcon}
        title="Enter scores"
        note={
          given
            ? `${given} of ${guests.length * glasses.length} given`
            : 'What your guests give each pour'
        }
        onPress={() => open('Scores')}
      />
      {given > 0 && !isSecret(flight) && !besideResult && (
        <MenuRow
          icon={TrophyIcon}
          title="The result"
          note={`First place: ${listWords(winners)}`}
          onPress={() => open('Result')}
        />
      )}
    </Card>
  );
}
