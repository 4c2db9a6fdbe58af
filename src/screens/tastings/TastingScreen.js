import { useDispatch } from 'react-redux';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { Facts } from '../../components/Facts';
import { PencilIcon } from '../../components/icons';
import { Card, Columns, Heading, Row, Stack } from '../../components/layout';
import { LinkCard } from '../../components/LinkCard';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatDay } from '../../redux/common/dates';
import { capitalize } from '../../redux/common/text';
import { selectFlight } from '../../redux/flights/selectors';
import { useAppSelector } from '../../redux/hooks';
import { selectUnit } from '../../redux/settings/slice';
import { linksOf } from '../../redux/tastings/form';
import { selectTasting } from '../../redux/tastings/selectors';
import { tastingDeleted } from '../../redux/tastings/kind';
import { SENSES, shadeOf } from '../../redux/vocabulary/descriptors';
import { describeWater } from '../../redux/tastings/water';
import { DeleteButton } from '../shared/DeleteButton';
import { joinFacts } from '../shared/joinFacts';
import { Missing } from '../shared/Missing';
import { FlavorRadar } from './FlavorRadar';
import { Swatch } from './Swatch';
import { useBottleOf } from './useBottleOf';

/** @import { ScreenProps } from '../../navigation/routes' */
/** @import { Tasting } from '../../redux/tastings/kind' */

/** @param {ScreenProps<'Tasting'>} props */
export function TastingScreen({ navigation, route }) {
  const tasting = useAppSelector((state) => selectTasting(state, route.params.id));
  return tasting ? (
    <TastingDetail tasting={tasting} navigation={navigation} />
  ) : (
    <Missing what="tasting" onBack={navigation.goBack} />
  );
}

/** @param {{tasting: Tasting, navigation: ScreenProps<'Tasting'>['navigation']}} props */
function TastingDetail({ tasting, navigation }) {
  const dispatch = useDispatch();
  const unit = useAppSelector(selectUnit);
  const flight = useAppSelector((state) => selectFlight(state, tasting.flightId));
  const { bottle, name } = useBottleOf(tasting);
  const { color, glassware, wheel } = tasting;
  const senses = SENSES.filter((sense) => tasting[sense]);
  const shade = shadeOf(color);

  const remove = () => {
    navigation.goBack();
    dispatch(tastingDeleted(tasting.id));
  };
  return (
    <Screen
      title="Tasting"
      onBack={navigation.goBack}
      actions={
        <IconButton
          label="Edit tasting"
          icon={PencilIcon}
          onPress={() => navigation.navigate('TastingForm', linksOf(tasting))}
        />
      }
    >
      <Row gap="md">
        <Stack gap="xs" grow>
          <Text variant="title" role="heading">
            {name}
          </Text>
          <Text tone="muted">
            {joinFacts(formatDay(tasting.date), !bottle && 'deleted bottle')}
          </Text>
        </Stack>
        <Badge name="rated" value={tasting.rating} />
      </Row>
      <Columns>
        <Card gap="lg">
          {color ? (
            <Row>
              {shade && <Swatch shade={shade} />}
              <Text variant="strong">{color}</Text>
            </Row>
          ) : null}
          {senses.map((sense) => (
            <Stack key={sense} gap="xs">
              <Heading>{capitalize(sense)}</Heading>
              <Text selectable>{tasting[sense]}</Text>
            </Stack>
          ))}
          <Facts
            facts={{
              Glass: glassware && capitalize(glassware),
              Water: describeWater(tasting, unit),
              Flight: flight?.name ?? null,
            }}
          />
        </Card>
        <Stack gap="lg">
          <Card title="Flavor wheel">
            {wheel.some(Boolean) ? (
              <FlavorRadar wheel={wheel} />
            ) : (
              <Text tone="muted">Nothing was marked.</Text>
            )}
          </Card>
          {bottle && (
            <LinkCard
              onPress={() => navigation.navigate('Bottle', { id: bottle.id }, { pop: true })}
            >
              <Text variant="strong">View bottle</Text>
            </LinkCard>
          )}
        </Stack>
      </Columns>
      <DeleteButton
        label="Delete tasting"
        question="Delete this tasting?"
        message="This can’t be undone."
        answers={[{ label: 'Delete', onPress: remove }]}
      />
    </Screen>
  );
}
