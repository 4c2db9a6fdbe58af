import { Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { formatDay, isDay } from '../../redux/common/dates';
import { firstWords } from '../../redux/tastings/excerpts';
import { readRating } from '../../redux/tastings/form';
import { joinFacts } from '../shared/joinFacts';
import { useBottleOf } from './useBottleOf';

/**
 * Enough of an unfinished note to know it again.
 * @param {{note: import('../../redux/unfinishedNotes/kind').UnfinishedNote}} props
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
