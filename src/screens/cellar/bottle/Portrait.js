import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { radius, space, usePaint } from '../../../components/theme';
import { plural } from '../../../redux/common/text';
import { latestWords } from '../../../redux/features/cellar/history';
import { selectGuestsOnly } from '../../../redux/features/club/guestsOnly';
import { useAppSelector } from '../../../redux/hooks';
import { averageRating } from '../../../redux/records/selectors/tastings';
import { PhotoLevel } from '../../shared/bottles/BottleLevel';
import { BottlePicture } from '../../shared/bottles/BottlePicture';
import { Photo } from '../../shared/photos/Photo';

/** @import { Bottle } from '../../../redux/records/kinds/bottles' */
/** @import { Tasting } from '../../../redux/records/kinds/tastings' */

/** @param {{tastings: Tasting[], ofTwins: boolean}} props */
function Verdict({ tastings, ofTwins }) {
  const rating = averageRating(tastings);
  const words = latestWords(tastings);
  const count = tastings.length > 1 ? `average of ${tastings.length}` : plural(1, 'rating');
  return (
    <>
      <Row wrap style={styles.rating}>
        <View accessible role="img" aria-label={`Average rating ${rating}`}>
          <Text variant="figure" tone="accent">
            {rating}
          </Text>
        </View>
        <Text variant="small" tone="muted">
          {ofTwins ? `${count}, other bottles` : count}
        </Text>
      </Row>
      {words && <Text numberOfLines={5}>{`“${words}”`}</Text>}
    </>
  );
}

/**
 * The bottle on its shelf, beside what the user thinks of it.
 * @param {{bottle: Bottle, tastings: Tasting[], ofTwins: boolean}} props `ofTwins` says that the
 *   tastings are of other bottles of this whisky.
 */
export function Portrait({ bottle, tastings, ofTwins }) {
  const { fill } = usePaint();
  const { photoName, owned, sample } = bottle;
  const isTried = useAppSelector((state) => !owned && !selectGuestsOnly(state).has(bottle.id));
  const isShort = !owned || sample;
  return (
    <View>
      <Row gap="lg" style={styles.stage}>
        {photoName ? (
          <Stack gap="sm" style={styles.photo}>
            <Photo cropped name={photoName} label={bottle.name} />
            <PhotoLevel bottle={bottle} height={8} />
          </Stack>
        ) : (
          // A glass or a sample leaves the top of its drawing empty.
          <View style={isShort && styles.short}>
            <BottlePicture bottle={bottle} height={200} />
          </View>
        )}
        <Stack grow gap="xs" style={styles.words}>
          {tastings.length > 0 ? (
            <Verdict tastings={tastings} ofTwins={ofTwins} />
          ) : (
            <Text variant="heading" tone="muted">
              {isTried ? 'No note yet' : 'Not tasted yet'}
            </Text>
          )}
        </Stack>
      </Row>
      <View style={[styles.shelf, fill.rim]} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'flex-end', paddingLeft: space.sm },
  photo: { width: '42%', paddingBottom: space.sm },
  short: { marginTop: -56 },
  words: { alignSelf: 'center', paddingBottom: space.sm },
  rating: { alignItems: 'baseline', rowGap: 0 },
  shelf: { height: 5, marginTop: -2, borderRadius: radius.round },
});
