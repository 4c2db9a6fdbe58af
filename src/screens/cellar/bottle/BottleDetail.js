import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button, IconButton } from '../../../components/Button';
import { Facts } from '../../../components/Facts';
import { Screen } from '../../../components/frames/Screen';
import { NotebookPenIcon, PencilIcon } from '../../../components/icons';
import { Card, Columns, Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { formatDay } from '../../../redux/common/dates';
import { formatPrice } from '../../../redux/common/input/prices';
import { capitalize } from '../../../redux/common/text';
import { formatVolume } from '../../../redux/common/volume';
import { useAppSelector } from '../../../redux/hooks';
import { selectUnit } from '../../../redux/records/journal/settings';
import { bottleNoun } from '../../../redux/records/kinds/bottles';
import { selectBottle } from '../../../redux/records/selectors/bottles';
import { averageRating } from '../../../redux/records/selectors/tastings';
import { ageInWords, PEAT_NAMES } from '../../../redux/whisky/label';
import { BottlePairings } from '../../pairings/BottlePairings';
import { CaskLinks } from '../../reference/PageLinks';
import { FavoriteStar } from '../../shared/bottles/FavoriteStar';
import { Missing } from '../../shared/Missing';
import { Photo } from '../../shared/photos/Photo';
import { useStartTasting } from '../../shared/tastings/useStartTasting';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { DeleteBottle } from '../form/DeleteBottle';
import { LatestTastings } from './LatestTastings';
import { StockCard } from './StockCard';
import { TriedCard } from './TriedCard';
import { useHistory } from './useHistory';

/** @param {{bottle: import('../../../redux/records/kinds/bottles').Bottle}} props */
function BottleFacts({ bottle }) {
  const unit = useAppSelector(selectUnit);
  const { owned, abv, spiritType, peatLevel, price, boughtOn } = bottle;
  // For a tried dram, no age and whisky are only where its record started.
  const facts = {
    ABV: abv !== null && `${abv}%`,
    Age: ageInWords(bottle),
    Spirit: (owned || spiritType !== 'whisky') && capitalize(spiritType),
    Volume: owned && formatVolume(bottle.volumeMl, unit),
    Region: bottle.region,
    Peat: peatLevel !== null && `${peatLevel}, ${PEAT_NAMES[peatLevel]}`,
    Bottler: bottle.bottler,
    Vintage: bottle.vintage,
    Price: price !== null && formatPrice(price, bottle.currency),
    Bought: boughtOn && formatDay(boughtOn),
    Location: bottle.location,
    Cask: bottle.caskType,
  };
  if (!Object.values(facts).some(Boolean)) return null;
  return (
    <Card>
      <Facts facts={facts} />
      <CaskLinks caskType={bottle.caskType} />
    </Card>
  );
}

export const BottleDetail = memo(
  /**
   * A bottle's screen. Without a way back it stands beside the list, and has no bar.
   * @param {{bottle: import('../../../redux/records/kinds/bottles').Bottle, onBack?: () => void}} props
   */
  function BottleDetail({ bottle, onBack }) {
    const navigation = useAppNavigation();
    const startTasting = useStartTasting();
    const { twins, own, ofTwins } = useHistory(bottle);
    const rated = own.length ? own : ofTwins;
    const noun = bottleNoun(bottle);

    const actions = (
      <>
        <FavoriteStar bottle={bottle} />
        <IconButton
          label={`Edit ${noun}`}
          icon={PencilIcon}
          onPress={() => navigation.navigate('BottleForm', { id: bottle.id })}
        />
      </>
    );
    return (
      <Screen
        title={capitalize(noun)}
        onBack={onBack}
        actions={actions}
        footer={
          <Button
            label="Start tasting"
            icon={NotebookPenIcon}
            grow
            onPress={() => startTasting(bottle)}
          />
        }
      >
        {!onBack && (
          <Row gap="xs" style={styles.actions}>
            {actions}
          </Row>
        )}
        <Row gap="md">
          <Stack gap="xs" grow>
            <Text variant="title" role="heading">
              {bottle.name}
            </Text>
            {bottle.distillery ? <Text tone="muted">{bottle.distillery}</Text> : null}
          </Stack>
          {rated.length > 0 && (
            <Stack gap="xs" style={styles.average}>
              <Badge name="Average rating" value={averageRating(rated)} />
              <Text variant="small" tone="muted" aria-hidden>
                average
              </Text>
            </Stack>
          )}
        </Row>
        <Columns>
          <Stack gap="lg">
            <Photo name={bottle.photoName} label={bottle.name} />
            {bottle.owned ? (
              <StockCard bottle={bottle} twins={twins} />
            ) : (
              <TriedCard bottle={bottle} twins={twins} />
            )}
            <BottleFacts bottle={bottle} />
            {bottle.notes ? (
              <Card title="Notes">
                <Text selectable>{bottle.notes}</Text>
              </Card>
            ) : null}
          </Stack>
          <Stack gap="lg">
            <LatestTastings bottle={bottle} own={own} ofTwins={ofTwins} />
            <BottlePairings bottle={bottle} />
          </Stack>
        </Columns>
        <DeleteBottle bottle={bottle} onDeleted={onBack} />
      </Screen>
    );
  },
);

/** @param {import('../../../navigation/routes').ScreenProps<'Bottle'>} props */
export function BottleScreen({ navigation, route }) {
  const bottle = useAppSelector((state) => selectBottle(state, route.params.id));
  return bottle ? (
    <BottleDetail bottle={bottle} onBack={navigation.goBack} />
  ) : (
    <Missing what="bottle" onBack={navigation.goBack} />
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end', marginBottom: -space.md, marginRight: -space.sm },
  average: { alignItems: 'center' },
});
