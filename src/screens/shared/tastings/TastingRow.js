import { memo, useCallback } from 'react';
import { Badge } from '../../../components/Badge';
import { Highlighted } from '../../../components/Highlighted';
import { LinkCard } from '../../../components/LinkCard';
import { Text } from '../../../components/Text';
import { formatDay, yearOf } from '../../../redux/common/dates';
import { joinFacts } from '../../../redux/common/text';
import { findMatches } from '../../../redux/common/words';
import { firstWords, matchingExcerpts } from '../../../redux/features/tastings/search';
import { useBottleOf } from '../bottles/useBottleOf';
import { Thumbnail } from '../photos/Thumbnail';

/** @import { Tasting } from '../../../redux/records/kinds/tastings' */

export const TastingRow = memo(
  /**
   * @param {object} props
   * @param {Tasting} props.tasting
   * @param {boolean} props.named Whether it names its bottle.
   * @param {(id: string) => void} props.onOpen
   * @param {string} [props.query] Its words are shown where the note has them.
   * @param {boolean} [props.selected]
   */
  function TastingRow({ tasting, named, onOpen, query = '', selected }) {
    const { bottle, name, deletedMark } = useBottleOf(tasting);
    const { place, blind } = tasting;
    const day = formatDay(tasting.date);
    const facts = joinFacts(named && day, blind && 'blind', named && deletedMark, place);
    const year = yearOf(tasting.date) ?? '';
    const found = query
      ? matchingExcerpts(tasting, query, [name, year, place].join('\n'), bottle)
      : [];
    const words = found.length ? '' : firstWords(tasting);
    const marksIn = (/** @type {string | null} */ text, after = 0) =>
      query && text ? findMatches(text, query).map((range) => range.map((at) => after + at)) : [];
    return (
      <LinkCard
        onPress={() => onOpen(tasting.id)}
        selected={selected}
        before={tasting.photoName && <Thumbnail name={tasting.photoName} />}
        after={<Badge name="rated" value={tasting.rating} />}
      >
        <Highlighted variant="strong" text={named ? name : day} ranges={marksIn(name)} />
        {facts ? (
          <Highlighted
            variant="small"
            tone="muted"
            text={facts}
            ranges={[
              ...marksIn(year, day.length - year.length),
              ...marksIn(place, facts.length - (place?.length ?? 0)),
            ]}
          />
        ) : null}
        {found.map((excerpt) => (
          <Highlighted key={excerpt.text} variant="small" numberOfLines={2} {...excerpt} />
        ))}
        {words ? (
          <Text variant="small" numberOfLines={1}>
            {words}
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
