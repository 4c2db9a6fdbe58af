import { Card, Heading, Stack } from '../../../../components/layout';
import { Text } from '../../../../components/Text';
import { byName } from '../../../../redux/common/collections';
import { selectPours } from '../../../../redux/features/blind/selectors';
import { isShared } from '../../../../redux/features/planner/pour';
import { useAppSelector } from '../../../../redux/hooks';
import { lettersOf } from '../../../../redux/whisky/flights';
import { PourCard } from '../../parts/PourCard';

/**
 * As much of the lineup as the taster may know.
 * @param {import('./RoundFrame').StageProps} props
 */
export function HowToPour({ flight }) {
  const { way, surprise } = flight.round;
  const pours = useAppSelector((state) => selectPours(state, flight));
  const letters = `A to ${lettersOf(pours.length).at(-1)}`;

  if (way === 'solo') {
    return (
      <Stack gap="sm">
        <Heading>Pour by number</Heading>
        <Text tone="muted">
          {isShared(flight)
            ? `Write a number under each of ${pours.length} jugs, and pour as below. Mix the jugs until you have lost track, line them up as ${letters}, and fill everyone’s glasses from them.`
            : `Write a number under each glass, and pour as below. Mix the glasses until you have lost track, then line them up as ${letters}.`}
        </Text>
        {pours.map((pour, index) => (
          <PourCard key={pour.id} pour={pour} index={index} />
        ))}
      </Stack>
    );
  }
  return (
    <Card title={surprise ? `${pours.length} bottles, chosen unseen` : 'The lineup'} gap="sm">
      {!surprise &&
        pours
          .slice()
          .sort(byName)
          .map(({ id, name }) => (
            <Text key={id} variant="strong">
              {name}
            </Text>
          ))}
      <Text tone="muted">
        {`They are shuffled into glasses ${letters}. Only ${way === 'host' ? 'you see' : 'your helper sees'} which is where.`}
      </Text>
    </Card>
  );
}
