import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/Button';
import { Facts } from '../../../components/Facts';
import { Screen } from '../../../components/frames/Screen';
import { PencilIcon } from '../../../components/icons';
import { Card, Columns, Heading, Row, Stack } from '../../../components/layout';
import { LinkCard } from '../../../components/LinkCard';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { findRecord } from '../../../redux/common/collections';
import { formatDay } from '../../../redux/common/dates';
import { capitalize, joinFacts } from '../../../redux/common/text';
import { selectFlight } from '../../../redux/features/flights/selectors';
import { describeWater, linksOf } from '../../../redux/features/tastings/form';
import { selectDramOnlyOf, tastingRemoved } from '../../../redux/features/tastings/moving';
import { useAppSelector } from '../../../redux/hooks';
import { selectUnit } from '../../../redux/records/journal/settings';
import { selectTasting, selectUnfinishedNotes } from '../../../redux/records/selectors/tastings';
import { SENSES, shadeOf } from '../../../redux/whisky/terms/descriptors';
import { BottlePairings } from '../../pairings/BottlePairings';
import { ShareNoteButton } from '../../share/ShareNoteButton';
import { useBottleOf } from '../../shared/bottles/useBottleOf';
import { DeleteButton } from '../../shared/DeleteButton';
import { Missing } from '../../shared/Missing';
import { Photo } from '../../shared/photos/Photo';
import { Swatch } from '../../shared/tastings/Swatch';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { useSave } from '../../shared/useSave';
import { FlavorRadar } from '../parts/FlavorRadar';
import { MoveTasting } from './MoveTasting';

/**
 * What was written down. A step that was skipped says nothing.
 * @param {{tasting: import('../../../redux/records/kinds/tastings').Tasting}} props
 */
function TastingNotes({ tasting }) {
  const unit = useAppSelector(selectUnit);
  const flight = useAppSelector((state) => selectFlight(state, tasting.flightId));
  const { color, glassware } = tasting;
  const shade = shadeOf(color);
  const texts = [...SENSES, /** @type {const} */ ('comment')].filter((field) => tasting[field]);
  const facts = {
    Glass: glassware && capitalize(glassware),
    Water: describeWater(tasting, unit),
    Place: tasting.place,
    Flight: flight?.name ?? null,
  };
  const hasFacts = Object.values(facts).some(Boolean);
  return (
    <Card gap="lg">
      {color ? (
        <Row>
          {shade && <Swatch shade={shade} />}
          <Text variant="strong">{color}</Text>
        </Row>
      ) : null}
      {texts.map((field) => (
        <Stack key={field} gap="xs">
          <Heading>{capitalize(field)}</Heading>
          <Text selectable>{tasting[field]}</Text>
        </Stack>
      ))}
      {hasFacts && <Facts facts={facts} />}
      {!color && texts.length === 0 && !hasFacts && (
        <Text tone="muted">No words yet. Edit the tasting to add some.</Text>
      )}
    </Card>
  );
}

/**
 * A tasting as a screen of its own or, without `onBack`, beside the list.
 * @param {{tasting: import('../../../redux/records/kinds/tastings').Tasting, onBack?: () => void}} props
 */
export function TastingDetail({ tasting, onBack }) {
  const navigation = useAppNavigation();
  const save = useSave();
  const { bottle, name, deletedMark } = useBottleOf(tasting);
  const dram = useAppSelector((state) => selectDramOnlyOf(state, tasting));
  const hasEdit = useAppSelector((state) =>
    Boolean(findRecord(selectUnfinishedNotes(state), tasting.id)),
  );
  const edit = () => navigation.navigate('TastingForm', linksOf(tasting));
  const actions = (
    <>
      <ShareNoteButton tasting={tasting} />
      <IconButton label="Edit tasting" icon={PencilIcon} onPress={edit} />
    </>
  );
  function remove() {
    onBack?.();
    void save(tastingRemoved(tasting, dram), 'Tasting deleted', { undo: true });
  }

  return (
    <Screen title="Tasting" onBack={onBack} actions={actions} page={tasting.id}>
      <Row gap="md" style={!onBack && { paddingTop: space.xl }}>
        <Stack gap="xs" grow>
          <Text variant="title" role="heading">
            {name}
          </Text>
          <Text tone="muted">
            {joinFacts(formatDay(tasting.date), tasting.blind && 'Tasted blind', deletedMark)}
          </Text>
        </Stack>
        {!onBack && actions}
        <Badge name="rated" value={tasting.rating} />
      </Row>
      {hasEdit && (
        <LinkCard onPress={edit}>
          <Text variant="strong" tone="accent">
            Continue your unfinished edit
          </Text>
        </LinkCard>
      )}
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
          {bottle && (
            <>
              <LinkCard
                onPress={() => navigation.navigate('Bottle', { id: bottle.id }, { pop: true })}
              >
                <Text variant="strong">View bottle</Text>
              </LinkCard>
              <BottlePairings bottle={bottle} />
            </>
          )}
        </Stack>
      </Columns>
      <Stack gap="xs">
        {/* Any change to the tasting would end that edit. */}
        {!hasEdit && <MoveTasting tasting={tasting} />}
        <DeleteButton
          label="Delete tasting"
          question="Delete this tasting?"
          message={dram && `${name} goes with it, since this is all that you have of that dram.`}
          answers={[{ label: 'Delete', onPress: remove }]}
        />
      </Stack>
    </Screen>
  );
}

/** @param {import('../../../navigation/routes').ScreenProps<'Tasting'>} props */
export function TastingScreen({ navigation, route }) {
  const tasting = useAppSelector((state) => selectTasting(state, route.params.id));
  return tasting ? (
    <TastingDetail tasting={tasting} onBack={navigation.goBack} />
  ) : (
    <Missing what="tasting" onBack={navigation.goBack} />
  );
}
