import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { MOST_POINTS, RatingLine } from '../../../components/charts/RatingLine';
import { Screen } from '../../../components/frames/Screen';
import { CopyIcon, NotebookPenIcon, PencilIcon } from '../../../components/icons';
import { Card, Columns, Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { space, useIsWideWindow } from '../../../components/theme';
import { formatDay } from '../../../redux/common/dates';
import { capitalize, joinFacts } from '../../../redux/common/text';
import { makerBesideName, selectNameOf } from '../../../redux/features/cellar/labels';
import { useAppSelector } from '../../../redux/hooks';
import { selectSettings } from '../../../redux/records/journal/settings';
import { isEmpty, isLow } from '../../../redux/records/kinds/bottleLevel';
import { bottleNoun } from '../../../redux/records/kinds/bottles';
import { selectBottle } from '../../../redux/records/selectors/bottles';
import { BottlePairings } from '../../pairings/BottlePairings';
import { DeleteBottles } from '../../shared/bottles/DeleteBottles';
import { FavoriteStar } from '../../shared/bottles/FavoriteStar';
import { TableVerdict } from '../../shared/bottles/TableVerdict';
import { Missing } from '../../shared/Missing';
import { useStartTasting } from '../../shared/tastings/useStartTasting';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { useStrength } from '../../shared/useStrength';
import { WantItButton } from '../../wishes/WantItButton';
import { BottleFacts } from './BottleFacts';
import { History } from './History';
import { JoinDram } from './JoinDram';
import { LatestTastings } from './LatestTastings';
import { Portrait } from './Portrait';
import { PourButtons } from './PourButtons';
import { Stock } from './Stock';
import { Tried } from './Tried';
import { useTwins } from './useTwins';

/** @import { Bottle } from '../../../redux/records/kinds/bottles' */
/** @import { Tasting } from '../../../redux/records/kinds/tastings' */

/** @param {{bottle: Bottle}} props */
function Title({ bottle }) {
  const strength = useStrength();
  const name = useAppSelector((state) => selectNameOf(state)(bottle));
  const { owned, sample, cameFrom } = bottle;
  const facts = joinFacts(
    owned && sample && (cameFrom ? `Sample from ${cameFrom}` : 'Sample'),
    makerBesideName(bottle),
    bottle.region,
    strength(bottle.abv),
  );
  return (
    <View>
      <Text variant="title" role="heading">
        {name}
      </Text>
      {facts ? <Text tone="muted">{facts}</Text> : null}
    </View>
  );
}

/** @param {{tastings: Tasting[], owned: boolean}} props */
function Ratings({ tastings, owned }) {
  const points = tastings
    .filter(({ date }) => date)
    .slice(0, MOST_POINTS)
    .map(({ date, rating }) => ({ label: formatDay(date), value: rating }))
    .reverse();
  if (points.length < 2) return null;
  const title = owned ? 'As it emptied' : 'Over time';
  return (
    <Card title={title} gap="xs">
      <RatingLine name="Ratings" points={points} />
    </Card>
  );
}

/**
 * A bottle's screen. Without a way back it stands beside the list, and has no bar.
 * @param {{bottle: Bottle, onBack?: () => void}} props
 */
export function BottleDetail({ bottle, onBack }) {
  const navigation = useAppNavigation();
  const startTasting = useStartTasting();
  const { twins, own, ofTwins } = useTwins(bottle);
  const { lowLevelPct } = useAppSelector(selectSettings);
  const { id, owned } = bottle;
  const noun = bottleNoun(bottle);
  const canPour = owned && !isEmpty(bottle);
  // What a phone has room for is drawn first, and the rest in a render that a tap can interrupt.
  const isWhole = useDeferredValue(true, useIsWideWindow());

  const actions = (
    <>
      <FavoriteStar bottle={bottle} />
      <IconButton
        label={`Edit ${noun}`}
        icon={PencilIcon}
        onPress={() => navigation.navigate('BottleForm', { id })}
      />
    </>
  );
  return (
    <Screen
      title={capitalize(noun)}
      onBack={onBack}
      actions={actions}
      footer={
        <>
          {canPour && <PourButtons bottle={bottle} />}
          <Button
            label="Start tasting"
            icon={canPour ? undefined : NotebookPenIcon}
            grow
            onPress={() => startTasting(bottle)}
          />
        </>
      }
    >
      {!onBack && (
        <Row gap="xs" style={styles.actions}>
          {actions}
        </Row>
      )}
      <Title bottle={bottle} />
      <Columns>
        <Stack gap="lg">
          <View>
            <Portrait bottle={bottle} tastings={own.length ? own : ofTwins} ofTwins={!own.length} />
            {owned ? (
              <Stock bottle={bottle} twins={twins} />
            ) : (
              <Tried bottle={bottle} twins={twins} />
            )}
          </View>
          {(isEmpty(bottle) || isLow(bottle, lowLevelPct)) && <WantItButton bottle={bottle} />}
          <Ratings tastings={own} owned={owned} />
          {isWhole && <LatestTastings bottle={bottle} own={own} ofTwins={ofTwins} />}
          {isWhole && <TableVerdict bottleId={id} />}
        </Stack>
        {isWhole && (
          <Stack gap="lg">
            {bottle.notes ? (
              <Card title="Notes">
                <Text selectable>{bottle.notes}</Text>
              </Card>
            ) : null}
            <BottleFacts bottle={bottle} />
            {owned && <History bottle={bottle} tastings={own} />}
            <BottlePairings bottle={bottle} />
          </Stack>
        )}
      </Columns>
      {isWhole && (
        <Row wrap style={styles.lastActions}>
          {owned ? (
            <Button
              label="Add another"
              variant="quiet"
              icon={CopyIcon}
              onPress={() => navigation.navigate('BottleForm', { copyOf: id })}
            />
          ) : (
            <JoinDram dram={bottle} />
          )}
          <DeleteBottles bottles={[bottle]} onDeleted={onBack} />
        </Row>
      )}
    </Screen>
  );
}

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
  actions: { justifyContent: 'flex-end', marginBottom: -space.xl, marginRight: -space.sm },
  lastActions: { justifyContent: 'space-evenly' },
});
