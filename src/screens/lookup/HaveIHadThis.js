import { useMemo } from 'react';
import { Badge } from '../../components/Badge';
import { Heading, Stack } from '../../components/layout';
import { LinkCard } from '../../components/LinkCard';
import { Text } from '../../components/Text';
import { formatDay } from '../../redux/common/dates';
import { joinFacts } from '../../redux/common/text';
import { selectAnswer } from '../../redux/features/lookup/answer';
import { firstWords } from '../../redux/features/tastings/search';
import { useAppSelector } from '../../redux/hooks';
import { distinctNames } from '../../redux/whisky/distinctNames';
import { useAppNavigation } from '../shared/useAppNavigation';
import { useStrengthUnit } from '../shared/useStrength';
import { NotTried } from './NotTried';

const STANDINGS = {
  owned: 'In your cellar',
  finished: 'Finished',
  tried: 'Tried',
  gone: 'Tried',
  untried: 'Not tasted yet',
  wished: 'On your wishlist',
};

/**
 * Leads to the last note or, without one, to the bottle or the wish.
 * @param {{whisky: import('../../redux/features/lookup/answer').Whisky, name: string}} props
 */
function WhiskyCard({ whisky: { record, standings, lastNote }, name }) {
  const { navigate } = useAppNavigation();
  const words = lastNote && firstWords(lastNote);
  const open = () =>
    lastNote
      ? navigate('Tasting', { id: lastNote.id })
      : navigate(standings[0] === 'wished' ? 'WishForm' : 'Bottle', { id: record.id });
  return (
    <LinkCard
      onPress={open}
      after={lastNote && <Badge name="last rated" value={lastNote.rating} />}
    >
      <Text variant="small" tone="muted">
        {joinFacts(
          ...new Set(standings.map((standing) => STANDINGS[standing])),
          lastNote?.date && formatDay(lastNote.date),
        )}
      </Text>
      <Text variant="strong">{name}</Text>
      {words ? <Text numberOfLines={3}>{words}</Text> : null}
    </LinkCard>
  );
}

/**
 * The answer to a name typed in a shop. It stands under the rows that the search found.
 * @param {{query: string, rows: {id: string}[]}} props
 */
export function HaveIHadThis({ query, rows }) {
  const unit = useStrengthUnit();
  const { listed, near, unmet } = useAppSelector((state) => selectAnswer(state, query, rows));
  const whiskies = listed.length ? listed : near;
  const nameOf = useMemo(
    () =>
      distinctNames(
        whiskies.map(({ record }) => record),
        unit,
      ),
    [unit, whiskies],
  );
  return (
    <Stack gap="sm">
      {whiskies.length > 0 && <Heading>{listed.length ? 'Last tasted' : 'Near matches'}</Heading>}
      {whiskies.map((whisky) => (
        <WhiskyCard key={whisky.record.id} whisky={whisky} name={nameOf(whisky.record)} />
      ))}
      {unmet && <NotTried {...unmet} isSure={near.length === 0} />}
    </Stack>
  );
}
