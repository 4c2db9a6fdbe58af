import { memo, useCallback } from 'react';
import { Badge } from '../../components/Badge';
import { LinkCard } from '../../components/LinkCard';
import { Text } from '../../components/Text';
import { formatDay } from '../../redux/common/dates';
import { joinFacts } from '../shared/joinFacts';
import { useBottleOf } from './useBottleOf';

/** @import { Tasting } from '../../redux/tastings/kind' */

/** More than a row can show, but far less than a whole note for a screen reader to sit through. */
const EXCERPT_LENGTH = 120;

const TastingRow = memo(
  /** @param {{tasting: Tasting, named: boolean, onOpen: (id: string) => void}} props */
  function TastingRow({ tasting, named, onOpen }) {
    const { bottle, name } = useBottleOf(tasting);
    const day = formatDay(tasting.date);
    const excerpt = (tasting.nose || tasting.palate || tasting.finish).slice(0, EXCERPT_LENGTH);
    return (
      <LinkCard
        onPress={() => onOpen(tasting.id)}
        after={<Badge name="rated" value={tasting.rating} />}
      >
        <Text variant="strong">{named ? name : day}</Text>
        {named && (
          <Text variant="small" tone="muted">
            {joinFacts(day, !bottle && 'deleted bottle')}
          </Text>
        )}
        {excerpt ? (
          <Text variant="small" numberOfLines={1}>
            {excerpt}
          </Text>
        ) : null}
      </LinkCard>
    );
  },
);

/**
 * A list's `render` for tastings that open when tapped.
 * @param {{navigate: (screen: 'Tasting', params: {id: string}) => void}} navigation
 * @param {boolean} named Whether a row names its bottle.
 */
export function useTastingRows(navigation, named) {
  const open = useCallback(
    (/** @type {string} */ id) => navigation.navigate('Tasting', { id }),
    [navigation],
  );
  return useCallback(
    (/** @type {Tasting} */ tasting) => (
      <TastingRow tasting={tasting} named={named} onOpen={open} />
    ),
    [named, open],
  );
}
