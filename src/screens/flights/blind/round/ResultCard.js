import { StyleSheet, View } from 'react-native';
import { CircleCheckIcon, CircleQuestionMarkIcon, CircleXIcon } from '../../../../components/icons';
import { Row } from '../../../../components/layout';
import { Text } from '../../../../components/Text';
import { space, useColors } from '../../../../components/theme';
import { breakdownOf } from '../../../../redux/features/blind/breakdown';
import { useAppSelector } from '../../../../redux/hooks';
import { scoreOf } from '../../../../redux/records/round/score';
import { selectBottle } from '../../../../redux/records/selectors/bottles';
import { selectUnfinishedNotes } from '../../../../redux/records/selectors/tastings';
import { lettersOf } from '../../../../redux/whisky/flights';
import { CaskLinks } from '../../../reference/PageLinks';
import { PourCard } from '../../parts/PourCard';
import { PourTasting } from '../../parts/PourTasting';

/**
 * One revealed glass: each guess against the truth, and its note.
 * @param {import('./RoundFrame').StageProps & {glass: number}} props
 */
export function ResultCard({ flight: { id, round, bottleSnapshots }, glass }) {
  const result = round.results[glass];
  const { truth } = result;
  const deleted = useAppSelector((state) => !selectBottle(state, truth.id));
  const unrated = useAppSelector((state) =>
    selectUnfinishedNotes(state).some((note) => note.flightId === id && note.bottleId === truth.id),
  );
  const pour = { ...bottleSnapshots[Number(round.key[glass])], name: truth.name, deleted };
  const { points, most } = scoreOf([result]);
  const letter = lettersOf(round.results.length)[glass];

  return (
    <PourCard letter={letter} pour={pour} past>
      {breakdownOf(result).map((line) => (
        <Line key={line.title} {...line} />
      ))}
      <Total letter={letter} text={`${points}/${most}`} />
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

/** @param {{letter: string, text: string}} props */
function Total({ letter, text }) {
  const { line } = useColors();
  return (
    <Row spread accessible style={[styles.total, { borderColor: line }]}>
      <Text variant="strong">{`Glass ${letter} `}</Text>
      <Text variant="heading" tone="accent">
        {text}
      </Text>
    </Row>
  );
}

/** @param {ReturnType<typeof breakdownOf>[number]} props */
function Line({ title, truth, guess, points }) {
  const colors = useColors();
  const tone = points === null ? 'muted' : points ? 'good' : 'bad';
  const Mark = points === null ? CircleQuestionMarkIcon : points ? CircleCheckIcon : CircleXIcon;
  const said = guess === null ? 'No guess' : `You said ${guess}`;
  const earned = points === null ? 'not scored' : `${points} points`;
  return (
    <Row top gap="md" accessible role="img" aria-label={`${title}: ${truth}. ${said}, ${earned}`}>
      <View style={styles.mark}>
        <Mark size={22} color={colors[tone]} />
      </View>
      <View style={styles.words}>
        <Text>
          <Text tone="muted">{`${title}: `}</Text>
          {truth}
        </Text>
        <Text variant="small" tone="muted">
          {points === null ? `${said}, not scored` : said}
        </Text>
      </View>
      <Text variant="strong" tone={tone} style={styles.points}>
        {points ? `+${points}` : (points ?? '–')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: { width: 32, alignItems: 'center', paddingTop: 1 },
  words: { flex: 1, minWidth: 0 },
  points: { flexShrink: 0 },
  total: { borderTopWidth: 1, paddingTop: space.sm },
});
