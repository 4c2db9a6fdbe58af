import { StyleSheet, View } from 'react-native';
import { CircleCheckIcon, CircleQuestionMarkIcon, CircleXIcon } from '../../../../components/icons';
import { Row } from '../../../../components/layout';
import { Text } from '../../../../components/Text';
import { space, useColors } from '../../../../components/theme';
import { breakdownOf, whoWasRight } from '../../../../redux/features/blind/breakdown';
import { scoreOf } from '../../../../redux/records/round/score';
import { useStrengthUnit } from '../../../shared/useStrength';

/** @import { Names } from '../../../../redux/features/blind/breakdown' */
/** @import { Standing } from '../../../../redux/features/blind/table' */
/** @import { Result } from '../../../../redux/records/round/score' */

/**
 * One fact of a revealed glass, and how the guesses did.
 * @param {{title: string, truth: string, remark: string, figure: string, spoken: string,
 *   right: boolean | null}} props `right` is null where the fact is unknown.
 */
function Line({ title, truth, remark, figure, spoken, right }) {
  const colors = useColors();
  const tone = right === null ? 'muted' : right ? 'good' : 'bad';
  const Mark = right === null ? CircleQuestionMarkIcon : right ? CircleCheckIcon : CircleXIcon;
  return (
    <Row top gap="md" accessible role="img" aria-label={`${title}: ${truth}. ${spoken}`}>
      <View style={styles.mark}>
        <Mark size={22} color={colors[tone]} />
      </View>
      <View style={styles.words}>
        <Text>
          <Text tone="muted">{`${title}: `}</Text>
          {truth}
        </Text>
        <Text variant="small" tone="muted">
          {remark}
        </Text>
      </View>
      <Text variant="strong" tone={tone} style={styles.figure}>
        {right === null ? '–' : figure}
      </Text>
    </Row>
  );
}

/**
 * One player's guesses for a glass against the truth, and their sum.
 * @param {{letter: string, result: Result, names: Names, who?: string}} props
 */
export function PlayerBreakdown({ letter, result, names, who = 'You' }) {
  const { line } = useColors();
  const unit = useStrengthUnit();
  const score = scoreOf([result]);
  return (
    <>
      {breakdownOf(result, names, unit).map(({ title, truth, guess, points }) => {
        const said = guess === null ? 'No guess' : `${who} said ${guess}`;
        const unscored = points === null ? `${said}, not scored` : null;
        return (
          <Line
            key={title}
            title={title}
            truth={truth}
            remark={unscored ?? said}
            spoken={unscored ?? `${said}, ${points} points`}
            figure={points ? `+${points}` : '0'}
            right={points === null ? null : points > 0}
          />
        );
      })}
      <Row spread accessible style={[styles.total, { borderColor: line }]}>
        <Text variant="strong">{`Glass ${letter} `}</Text>
        <Text variant="heading" tone="accent">{`${score.points}/${score.most}`}</Text>
      </Row>
    </>
  );
}

/**
 * Each fact of a glass, with those at the table who guessed it.
 * @param {{glass: number, board: Standing[], names: Names}} props
 */
export function TableBreakdown({ glass, board, names }) {
  const unit = useStrengthUnit();
  return breakdownOf(board[0].results[glass], names, unit).map(({ id, title, truth, points }) => {
    const { count, who } = whoWasRight(board, glass, id);
    return (
      <Line
        key={id}
        title={title}
        truth={truth}
        remark={points === null ? 'Not scored' : who}
        spoken={points === null ? 'Not scored' : `${who} got it`}
        figure={`${count}/${board.length}`}
        right={points === null ? null : count > 0}
      />
    );
  });
}

const styles = StyleSheet.create({
  mark: { width: 32, alignItems: 'center', paddingTop: 1 },
  words: { flex: 1, minWidth: 0 },
  figure: { flexShrink: 0 },
  total: { borderTopWidth: 1, paddingTop: space.sm },
});
