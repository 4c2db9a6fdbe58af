import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkCard } from '../../../components/LinkCard';
import { Text } from '../../../components/Text';
import { space, TOUCH } from '../../../components/theme';
import { formatDay } from '../../../redux/common/dates';
import { plural } from '../../../redux/common/text';
import { useAppSelector } from '../../../redux/hooks';
import { meanOf, selectRatingsByBottle } from '../../../redux/records/selectors/tastings';
import { joinFacts } from '../joinFacts';
import { Thumbnail } from '../photos/Thumbnail';
import { BottleLevel } from './BottleLevel';
import { FavoriteStar } from './FavoriteStar';

/** @import { CellarSort } from '../../../redux/features/cellar/sorting' */
/** @import { Bottle } from '../../../redux/records/kinds/bottles' */

export const BottleRow = memo(
  /**
   * @param {object} props
   * @param {Bottle} props.bottle
   * @param {(bottle: Bottle) => void} props.onPress
   * @param {boolean} [props.star]
   * @param {boolean} [props.selected] Its detail is open beside the list.
   * @param {CellarSort} [props.sort] The row also shows what the list is sorted by.
   * @param {import('react').ReactNode} [props.children] A line under the distillery.
   */
  function BottleRow({ bottle, onPress, star, selected, sort, children }) {
    const { id, owned, abv, ageYears, photoName } = bottle;
    const rating = useAppSelector((state) => {
      const ratings = selectRatingsByBottle(state).get(id);
      return ratings && (owned ? `Rated ${meanOf(ratings)}` : `Last rated ${ratings.lastRating}`);
    });
    const lastDay = useAppSelector(
      (state) => sort === 'lastTasted' && selectRatingsByBottle(state).get(id)?.lastDay,
    );
    const facts = joinFacts(
      bottle.distillery,
      abv !== null && `${abv}% ABV`,
      sort === 'age' && ageYears !== null && plural(ageYears, 'year'),
    );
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
          {lastDay ? (
            <Text variant="small" tone="muted">{`Tasted ${formatDay(lastDay)}`}</Text>
          ) : null}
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
