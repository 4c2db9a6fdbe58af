import { Badge } from '../../components/Badge';
import { Button, IconButton } from '../../components/Button';
import { NotebookPenIcon, PencilIcon } from '../../components/icons';
import { Heading, Row, Stack } from '../../components/layout';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { selectBottle } from '../../redux/bottles/selectors';
import { plural } from '../../redux/common/text';
import { useAppSelector } from '../../redux/hooks';
import { newNoteLinks } from '../../redux/tastings/form';
import { selectTastingsOfBottle } from '../../redux/tastings/selectors';
import { averageRating } from '../../redux/tastings/rating';
import { Missing } from '../shared/Missing';
import { useTastingRows } from '../tastings/TastingRow';
import { BottleSummary } from './BottleSummary';
import { DeleteBottle } from './DeleteBottle';
import { FavoriteStar } from './FavoriteStar';

/** @param {import('../../navigation/routes').ScreenProps<'Bottle'>} props */
export function BottleScreen({ navigation, route }) {
  const { id } = route.params;
  const bottle = useAppSelector((state) => selectBottle(state, id));
  const tastings = useAppSelector((state) => selectTastingsOfBottle(state, id));
  const render = useTastingRows(navigation, false);
  if (!bottle) return <Missing what="bottle" onBack={navigation.goBack} />;

  return (
    <Screen
      title="Bottle"
      onBack={navigation.goBack}
      scroll={false}
      actions={
        <>
          <FavoriteStar bottle={bottle} />
          <IconButton
            label="Edit bottle"
            icon={PencilIcon}
            onPress={() => navigation.navigate('BottleForm', { id })}
          />
        </>
      }
      footer={
        <Button
          label="Start tasting"
          icon={NotebookPenIcon}
          grow
          onPress={() => navigation.navigate('TastingForm', newNoteLinks(bottle))}
        />
      }
    >
      <List
        items={tastings}
        render={render}
        header={
          <Stack gap="lg">
            <Row gap="md">
              <Stack gap="xs" grow>
                <Text variant="title" role="heading">
                  {bottle.name}
                </Text>
                {bottle.distillery ? <Text tone="muted">{bottle.distillery}</Text> : null}
              </Stack>
              {tastings.length > 0 && (
                <Stack gap="xs" style={{ alignItems: 'center' }}>
                  <Badge name="Average rating" value={averageRating(tastings)} />
                  <Text variant="small" tone="muted" aria-hidden>
                    average
                  </Text>
                </Stack>
              )}
            </Row>
            <BottleSummary bottle={bottle} />
            <Heading>
              {tastings.length ? plural(tastings.length, 'tasting') : 'Not tasted yet'}
            </Heading>
          </Stack>
        }
        footer={<DeleteBottle bottle={bottle} onDeleted={navigation.goBack} />}
      />
    </Screen>
  );
}
