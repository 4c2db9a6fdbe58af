import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/layout';
import { LinkCard } from '../../components/LinkCard';
import { Text } from '../../components/Text';
import { radius, space, useColors } from '../../components/theme';
import { formatPrice } from '../../redux/common/input/prices';
import { joinFacts } from '../../redux/common/text';
import { selectWishHistory } from '../../redux/features/lookup/kin';
import { useAppSelector } from '../../redux/hooks';
import { useAppNavigation } from '../shared/useAppNavigation';
import { useStrength } from '../shared/useStrength';

export const PRIORITIES = [1, 2, 3];

/** @param {number} priority */
export const priorityName = (priority) => ['High', 'Medium', 'Low'][priority - 1];

/** Far less than a whole note for a screen reader to sit through. */
const EXCERPT_LENGTH = 120;

export const WishRow = memo(
  /** @param {{wish: import('../../redux/records/kinds/wishes').Wish}} props */
  function WishRow({ wish }) {
    const navigation = useAppNavigation();
    const { surface } = useColors();
    const { id, name, estPrice, abv, note } = wish;
    const strength = useStrength();
    const history = useAppSelector((state) => selectWishHistory(state, wish));
    const facts = joinFacts(
      wish.distillery ?? wish.region,
      strength(abv),
      estPrice !== null && `about ${formatPrice(estPrice, wish.currency)}`,
    );
    return (
      <Row wrap gap="xs" style={[styles.row, { backgroundColor: surface }]}>
        <View style={styles.words}>
          <LinkCard onPress={() => navigation.navigate('WishForm', { id })} after={false}>
            <Text variant="strong">{name}</Text>
            {facts ? (
              <Text variant="small" tone="muted">
                {facts}
              </Text>
            ) : null}
            {history ? <Text variant="small">{history}</Text> : null}
            {note ? (
              <Text variant="small" numberOfLines={1}>
                {note.slice(0, EXCERPT_LENGTH)}
              </Text>
            ) : null}
          </LinkCard>
        </View>
        <Button
          label="Got it"
          about={name}
          variant="secondary"
          onPress={() => navigation.navigate('BottleForm', { wishId: id })}
        />
      </Row>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingRight: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  // A button that large text has widened goes below, rather than break a long name.
  words: { flexGrow: 1, flexBasis: '68%' },
});
