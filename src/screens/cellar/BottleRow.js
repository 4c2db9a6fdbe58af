import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkCard } from '../../components/LinkCard';
import { Text } from '../../components/Text';
import { space, TOUCH } from '../../components/theme';
import { useAppSelector } from '../../redux/hooks';
import { meanOf } from '../../redux/tastings/rating';
import { selectRatingsByBottle } from '../../redux/tastings/selectors';
import { Thumbnail } from '../photos/Thumbnail';
import { joinFacts } from '../shared/joinFacts';
import { BottleLevel } from './BottleLevel';
import { FavoriteStar } from './FavoriteStar';

/** @import { Bottle } from '../../redux/bottles/kind' */

export const BottleRow = memo(
  /**
   * @param {object} props
   * @param {Bottle} props.bottle
   * @param {(bottle: Bottle) => void} props.onPress
   * @param {boolean} [props.star]
   * @param {boolean} [props.selected] Its detail is open beside the list.
   * @param {import('react').ReactNode} [props.children] A line under the distillery.
   */
  function BottleRow({ bottle, onPress, star, selected, children }) {
    const { id, owned, abv, photoName } = bottle;
    const rating = useAppSelector((state) => {
      const ratings = selectRatingsByBottle(state).get(id);
      return ratings && (owned ? `Rated ${meanOf(ratings)}` : `Last rated ${ratings.lastRating}`);
    });
    const facts = joinFacts(bottle.distillery, abv !== null && `${abv}% ABV`);
    return (
      <View style={styles.row}>
        <LinkCard
          onPress={() => onPress(bottle)}
          selected={selected}
          before={photoName && <Thumbnail name={photoName} />}
          after={false}
        >
          <View style={star && styles.besideStar}>
            <Text variant="strong">{bottle.name}</Text>
            {facts || rating ? (
              <Text variant="small" tone="muted">
                {facts && rating ? `${facts} · ` : facts}
                {rating && (
                  <Text variant="label" tone="accent">
                    {rating}
                  </Text>
                )}
              </Text>
            ) : null}
          </View>
          {children}
          {owned ? (
            <BottleLevel bottle={bottle} />
          ) : (
            <Text variant="small" tone="muted">
              Tried, not owned
            </Text>
          )}
        </LinkCard>
        {/* Beside the card rather than in it, so that a screen reader reaches both. */}
        {star && (
          <View style={styles.star}>
            <FavoriteStar bottle={bottle} />
          </View>
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: { flexGrow: 1 },
  besideStar: { marginRight: TOUCH - space.md },
  star: { position: 'absolute', top: space.xs, right: space.xs },
});
