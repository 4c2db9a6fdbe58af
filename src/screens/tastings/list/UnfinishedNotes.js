import { memo, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { Stack } from '../../../components/layout';
import { LinkCard } from '../../../components/LinkCard';
import { Text } from '../../../components/Text';
import { findRecord } from '../../../redux/common/collections';
import { linksOf } from '../../../redux/features/tastings/form';
import { searchNotes } from '../../../redux/features/tastings/search';
import { useAppSelector } from '../../../redux/hooks';
import { selectEveryBottleById } from '../../../redux/records/selectors/bottles';
import { selectTastings, selectUnfinishedNotes } from '../../../redux/records/selectors/tastings';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { UnfinishedNoteGist } from '../parts/UnfinishedNoteGist';

const UnfinishedCard = memo(
  /** @param {{note: import('../../../redux/records/kinds/unfinishedNotes').UnfinishedNote}} props */
  function UnfinishedCard({ note }) {
    const navigation = useAppNavigation();
    const tastings = useAppSelector(selectTastings);
    // Every keystroke in the form above changes the note, but never its id.
    const isEdit = useMemo(() => Boolean(findRecord(tastings, note.id)), [tastings, note.id]);
    return (
      <LinkCard onPress={() => navigation.navigate('TastingForm', linksOf(note))}>
        <Text variant="label" tone="accent">
          {isEdit ? 'Unfinished edit' : 'Unfinished'}
        </Text>
        <UnfinishedNoteGist note={note} />
      </LinkCard>
    );
  },
);

/**
 * Notes and edits that were interrupted or kept for later.
 * @param {{query?: string, otherwise?: import('react').ReactNode}} props `otherwise` stands in if there are none.
 */
export function UnfinishedNotes({ query, otherwise = null }) {
  const notes = useAppSelector((state) => {
    const all = selectUnfinishedNotes(state);
    return query ? searchNotes(all, query, selectEveryBottleById(state)) : all;
  }, shallowEqual);
  if (notes.length === 0) return otherwise;
  return (
    <Stack gap="sm">
      {notes.map((note) => (
        <UnfinishedCard key={note.id} note={note} />
      ))}
    </Stack>
  );
}
