import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { selectPastRounds } from '../../redux/blind/selectors';
import { useAppSelector } from '../../redux/hooks';
import { renderRound } from './RoundRow';

/** @param {import('../../navigation/routes').ScreenProps<'PastRounds'>} props */
export function PastRoundsScreen({ navigation }) {
  const rounds = useAppSelector(selectPastRounds);
  return (
    <Screen title="Past rounds" onBack={navigation.goBack} scroll={false}>
      <List
        items={rounds}
        render={renderRound}
        footer={
          rounds.length === 0 && (
            <Text tone="muted" center>
              A round is listed here once it has been revealed.
            </Text>
          )
        }
      />
    </Screen>
  );
}
