import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { PencilIcon } from '../../components/icons';
import { Card, Columns, Row, Stack } from '../../components/layout';
import { LinkCard } from '../../components/LinkCard';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { formatDay } from '../../redux/common/dates';
import { linksOf } from '../../redux/tastings/form';
import { tastingDeleted } from '../../redux/tastings/kind';
import { AddPairingButton } from '../pairings/AddPairingButton';
import { TastingCardButton } from '../pdf/TastingCardButton';
import { Photo } from '../photos/Photo';
import { DeleteButton } from '../shared/DeleteButton';
import { joinFacts } from '../shared/joinFacts';
import { useAppNavigation } from '../shared/useAppNavigation';
import { useSave } from '../shared/useSave';
import { FlavorRadar } from './FlavorRadar';
import { TastingNotes } from './TastingNotes';
import { useBottleOf } from './useBottleOf';

/**
 * A tasting as a screen of its own or, without `onBack`, beside the list.
 * @param {{tasting: import('../../redux/tastings/kind').Tasting, onBack?: () => void}} props
 */
export function TastingDetail({ tasting, onBack }) {
  const navigation = useAppNavigation();
  const save = useSave();
  const { bottle, name, deletedMark } = useBottleOf(tasting);
  const edit = (
    <IconButton
      label="Edit tasting"
      icon={PencilIcon}
      onPress={() => navigation.navigate('TastingForm', linksOf(tasting))}
    />
  );
  function remove() {
    onBack?.();
    void save(tastingDeleted(tasting.id), 'Tasting deleted', { undo: true });
  }

  return (
    <Screen title="Tasting" onBack={onBack} actions={edit} page={tasting.id}>
      <Row gap="md" style={!onBack && { paddingTop: space.xl }}>
        <Stack gap="xs" grow>
          <Text variant="title" role="heading">
            {name}
          </Text>
          <Text tone="muted">
            {joinFacts(formatDay(tasting.date), tasting.blind && 'Tasted blind', deletedMark)}
          </Text>
        </Stack>
        {!onBack && edit}
        <Badge name="rated" value={tasting.rating} />
      </Row>
      <Columns>
        <Stack gap="lg">
          <TastingNotes tasting={tasting} />
          <Photo name={tasting.photoName} label={name} />
        </Stack>
        <Stack gap="lg">
          {tasting.wheel.some(Boolean) && (
            <Card title="Flavor wheel">
              <FlavorRadar wheel={tasting.wheel} showValues />
            </Card>
          )}
          <Stack gap="sm">
            {bottle && (
              <LinkCard
                onPress={() => navigation.navigate('Bottle', { id: bottle.id }, { pop: true })}
              >
                <Text variant="strong">View bottle</Text>
              </LinkCard>
            )}
            {bottle && <AddPairingButton bottle={bottle} />}
            <TastingCardButton tasting={tasting} />
          </Stack>
        </Stack>
      </Columns>
      <DeleteButton
        label="Delete tasting"
        question="Delete this tasting?"
        answers={[{ label: 'Delete', onPress: remove }]}
      />
    </Screen>
  );
}
