import { Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { formatDay, isDay } from '../../../redux/common/dates';
import { joinFacts } from '../../../redux/common/text';
import { readRating } from '../../../redux/features/tastings/form';
import { firstWords } from '../../../redux/features/tastings/search';
import { useBottleOf } from '../../shared/bottles/useBottleOf';

/**
 * Enough of an unfinished note to know it again.
 * @param {{note: import('../../../redux/records/kinds/unfinishedNotes').UnfinishedNote}} props
 */
export function UnfinishedNoteGist({ note }) {
  const { name } = useBottleOf(note);
  const { date, rating } = note.form;
  const points = readRating(rating).value;
  const words = firstWords(note.form);
  return (
    <Stack style={{ gap: 2 }}>
      <Text variant="strong">{name}</Text>
      <Text variant="small" tone="muted">
        {joinFacts(isDay(date) && formatDay(date), typeof points === 'number' && `rated ${points}`)}
      </Text>
      {words ? (
        <Text variant="small" numberOfLines={2}>
          {words}
        </Text>
      ) : null}
    </Stack>
  );
}
