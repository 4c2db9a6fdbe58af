import { TrophyIcon } from '../../../../components/icons';
import { useColors } from '../../../../components/theme';
import { verdictOf, winnersOf } from '../../../../redux/features/blind/table';
import { Banner } from './Banner';

/** @param {{board: import('../../../../redux/features/blind/table').Standing[]}} props */
export function Winners({ board }) {
  const { accent } = useColors();
  const winners = winnersOf(board);
  if (winners.length === 0) return null;
  const [{ points, most }] = winners;
  return (
    <Banner
      mark={<TrophyIcon size={34} color={accent} />}
      title={verdictOf(winners)}
      text={`${points} of ${most} points`}
    />
  );
}
