import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkCard } from '../../components/LinkCard';
import { Text } from '../../components/Text';
import { space, TOUCH } from '../../components/theme';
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
   * @param {import('react').ReactNode} [props.children] A line under the distillery.
   */
  function BottleRow({ bottle, onPress, star, children }) {
    return (
      <View style={styles.row}>
        <LinkCard onPress={() => onPress(bottle)} after={false}>
          <View style={star && styles.besideStar}>
            <Text variant="strong">{bottle.name}</Text>
            <Text variant="small" tone="muted">
              {joinFacts(bottle.distillery, `${bottle.abv}% ABV`)}
            </Text>
          </View>
          {children}
          <BottleLevel bottle={bottle} />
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
