import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button, IconButton } from '../../../components/Button';
import { NotebookPenIcon, PencilIcon } from '../../../components/icons';
import { Card, Columns, Row, Stack } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { capitalize } from '../../../redux/common/text';
import { averageRating } from '../../../redux/tastings/rating';
import { BottlePairings } from '../../pairings/BottlePairings';
import { Photo } from '../../photos/Photo';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { useStartTasting } from '../../tastings/useStartTasting';
import { DeleteBottle } from '../DeleteBottle';
import { FavoriteStar } from '../FavoriteStar';
import { nounOf } from '../nounOf';
import { BottleFacts } from './BottleFacts';
import { LatestTastings } from './LatestTastings';
import { StockCard } from './StockCard';
import { TriedCard } from './TriedCard';
import { useHistory } from './useHistory';

export const BottleDetail = memo(
  /**
   * A bottle's screen. Without a way back it stands beside the list, and has no bar.
   * @param {{bottle: import('../../../redux/bottles/kind').Bottle, onBack?: () => void}} props
   */
  function BottleDetail({ bottle, onBack }) {
    const navigation = useAppNavigation();
    const startTasting = useStartTasting();
    const { twins, own, ofTwins } = useHistory(bottle);
    const rated = own.length ? own : ofTwins;
    const noun = nounOf(bottle);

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

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end', marginBottom: -space.md, marginRight: -space.sm },
  average: { alignItems: 'center' },
});
