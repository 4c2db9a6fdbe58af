import { useMemo } from 'react';
import { Button } from '../../components/Button';
import { HeartIcon, NotebookPenIcon } from '../../components/icons';
import { Card, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { newId } from '../../redux/common/collections';
import { lineProblem } from '../../redux/common/input/fields';
import { selectKin } from '../../redux/features/lookup/kin';
import { mayBeName } from '../../redux/features/lookup/nearMatches';
import { newDramLinks } from '../../redux/features/tastings/drams';
import { useAppSelector } from '../../redux/hooks';
import { wishAdded } from '../../redux/records/kinds/wishes';
import { useAppNavigation } from '../shared/useAppNavigation';
import { useSave } from '../shared/useSave';

/**
 * A whisky that the journal doesn't have: what the user thought of its kin, and the ways to add it.
 * @param {import('../../redux/features/lookup/answer').Unmet & {isSure: boolean}} props It isn't sure
 *   while a near match may be meant.
 */
export function NotTried({ name, isWhisky, isSure }) {
  const navigation = useAppNavigation();
  const save = useSave();
  const label = useMemo(() => ({ name }), [name]);
  const kin = useAppSelector((state) => selectKin(state, label));
  const want = () =>
    save(wishAdded({ id: newId(), name }), 'Added to your wishlist', { undo: true });
  const isName = isWhisky || mayBeName(name);
  if (!isName && !isSure) return null;
  const verdict = isWhisky || (isName && kin) ? 'Not tried' : 'Nothing found';
  return (
    <Card title={isSure ? verdict : 'Another whisky?'} gap="sm">
      {isName && kin ? <Text>{kin}</Text> : null}
      {!isName && <Text tone="muted">Try other words, or a whisky’s name.</Text>}
      {isName && !lineProblem(name, 'The name') && (
        <Row wrap>
          <Button
            grow
            label="Taste"
            about={name}
            variant="secondary"
            icon={NotebookPenIcon}
            onPress={() => navigation.navigate('TastingForm', newDramLinks(name))}
          />
          <Button
            grow
            label="Want it"
            about={name}
            variant="secondary"
            icon={HeartIcon}
            onPress={want}
          />
        </Row>
      )}
    </Card>
  );
}
