import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SquareCheckIcon, SquareIcon } from '../../../components/icons';
import { Text } from '../../../components/Text';
import { radius, space, TOUCH, useColors, usePaint } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { joinFacts } from '../../../redux/common/text';
import { makerBesideName, selectNameOf } from '../../../redux/features/cellar/labels';
import { useAppSelector } from '../../../redux/hooks';
import { isEmpty } from '../../../redux/records/kinds/bottleLevel';
import { meanOf, selectRatingsByBottle } from '../../../redux/records/selectors/tastings';
import { Thumbnail } from '../photos/Thumbnail';
import { useStrength } from '../useStrength';
import { BottleLevel, PhotoLevel } from './BottleLevel';
import { BottlePicture } from './BottlePicture';
import { FavoriteStar } from './FavoriteStar';

/** @import { Bottle } from '../../../redux/records/kinds/bottles' */

const PICTURE = { width: 40, height: 52 };

/** @param {{bottle: Bottle}} props */
function Picture({ bottle }) {
  return bottle.photoName ? (
    <View style={styles.photo}>
      <Thumbnail name={bottle.photoName} size={PICTURE.width} />
      <PhotoLevel bottle={bottle} height={4} />
    </View>
  ) : (
    <View style={styles.drawing}>
      <BottlePicture bottle={bottle} height={PICTURE.height} />
    </View>
  );
}

/**
 * A bottle's average, or the last rating of a dram that was only tried.
 * @param {{bottle: Bottle}} props
 */
function Rating({ bottle: { id, owned } }) {
  const rating = useAppSelector((state) => {
    const ratings = selectRatingsByBottle(state).get(id);
    return ratings && (owned ? meanOf(ratings) : ratings.lastRating);
  });
  if (rating === undefined) return null;
  return (
    <View role="img" aria-label={`${owned ? 'Rated' : 'Last rated'} ${rating}`}>
      <Text variant="strong" tone="accent">
        {rating}
      </Text>
    </View>
  );
}

/** @param {{checked: boolean}} props */
function Tick({ checked }) {
  const { accent, outline } = useColors();
  const Glyph = checked ? SquareCheckIcon : SquareIcon;
  return (
    <View style={styles.tick}>
      <Glyph size={24} color={checked ? accent : outline} />
    </View>
  );
}

export const BottleRow = memo(
  /**
   * A bottle standing on a shelf, beside its name. It suits a `dense` list.
   * @param {object} props
   * @param {Bottle} props.bottle
   * @param {(bottle: Bottle) => void} props.onPress
   * @param {(bottle: Bottle) => void} [props.onLongPress]
   * @param {boolean} [props.star]
   * @param {boolean} [props.selected] Its detail is open beside the list.
   * @param {boolean} [props.checked] Makes it a checkbox, for choosing many.
   * @param {string | null} [props.figure] Leads its facts, as what the list is sorted by does.
   * @param {import('react').ReactNode} [props.children] A line under the facts.
   */
  function BottleRow({ bottle, onPress, onLongPress, star, selected, checked, figure, children }) {
    const { fill } = usePaint();
    const strength = useStrength();
    const name = useAppSelector((state) => selectNameOf(state)(bottle));
    const isCheckbox = checked !== undefined;
    const facts = joinFacts(
      figure,
      bottle.owned && bottle.sample && 'Sample',
      strength(bottle.abv),
      !figure && (makerBesideName(bottle) ?? bottle.region),
    );
    return (
      <View style={styles.row}>
        {(selected || checked) && <View style={[styles.highlight, fill.accentSoft]} />}
        <View style={[styles.shelf, fill.rim]} />
        <Touchable
          role={isCheckbox ? 'checkbox' : 'button'}
          aria-checked={checked}
          aria-current={selected || undefined}
          accessibilityState={{ selected }}
          onPress={() => onPress(bottle)}
          onLongPress={onLongPress && (() => onLongPress(bottle))}
          style={styles.link}
        >
          <Picture bottle={bottle} />
          <View style={styles.words}>
            <View style={styles.line}>
              <Text variant="strong" tone={isEmpty(bottle) ? 'muted' : 'ink'} style={styles.name}>
                {name}
              </Text>
              <Rating bottle={bottle} />
            </View>
            <View style={styles.line}>
              <Text variant="small" tone="muted" numberOfLines={1} style={styles.facts}>
                {facts}
              </Text>
              {bottle.owned ? (
                <BottleLevel bottle={bottle} />
              ) : (
                <Text variant="small" tone="muted">
                  Not owned
                </Text>
              )}
            </View>
            {children}
          </View>
          {isCheckbox && <Tick checked={checked} />}
        </Touchable>
        {/* Beside the link rather than in it, so that a screen reader reaches both. */}
        {star && !isCheckbox && <FavoriteStar bottle={bottle} />}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row' },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 1,
    left: -space.xs,
    right: -space.xs,
    borderRadius: radius.field,
  },
  shelf: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 1 },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: 59 },
  drawing: { ...PICTURE, alignItems: 'center', alignSelf: 'flex-end', marginBottom: 1 },
  photo: { width: PICTURE.width, gap: 3 },
  words: { flex: 1, minWidth: 0, paddingLeft: space.sm, paddingVertical: 6 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  // What large text has widened goes below these, rather than break a word.
  name: { flexGrow: 1, flexBasis: '76%' },
  facts: { flexGrow: 1, flexBasis: '50%' },
  tick: { width: TOUCH, alignItems: 'center' },
});
