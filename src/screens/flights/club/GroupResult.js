import { useState } from 'react';
import { Badge } from '../../../components/Badge';
import { Segments } from '../../../components/forms/Segments';
import { Card, Heading, Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { joinFacts, listWords, plural } from '../../../redux/common/text';
import {
  divisionInWords,
  favoriteInWords,
  shareableResult,
} from '../../../redux/features/club/shareables';
import { ShareButton } from '../../share/ShareButton';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { PlaceRow } from '../parts/PlaceRow';
import { Ranking } from '../parts/Ranking';
import { useShowMore } from '../../shared/useShowMore';

/** @import { Result } from '../../../redux/features/club/result' */
/** @import { Flight } from '../../../redux/records/kinds/flights' */

/** @param {{flight: Flight, result: Result}} props */
function GroupRanking({ flight, result }) {
  const { ranking, unscored } = result;
  const { shown, more } = useShowMore(ranking, 'places', 12);
  return (
    <Card gap="sm">
      <Row spread>
        <Heading>Guests’ ranking</Heading>
        <ShareButton
          inBar
          about="the result"
          switches={['Names']}
          make={(on) => shareableResult(flight, result, on.includes('Names'))}
        />
      </Row>
      {shown.map(({ glass, place, isTie, mean, count }) => (
        <PlaceRow
          key={glass.id}
          place={place}
          name={flight.round ? `${glass.label}: ${glass.name}` : glass.name}
          note={joinFacts(
            isTie && 'Tie',
            plural(count, 'score'),
            glass.own !== null && `you ${glass.own}`,
          )}
          value={mean}
          valueName="mean"
        />
      ))}
      {more}
      {unscored.length > 0 && (
        <Text variant="small" tone="muted">
          Not scored: {listWords(unscored.map(({ name }) => name))}
        </Text>
      )}
    </Card>
  );
}

const WHOSE = [
  { value: 'guests', title: 'Guests’' },
  { value: 'own', title: 'Yours' },
];

/**
 * The guests' ranking or, at a tap, the owner's own.
 * @param {{flight: Flight, result: Result}} props
 */
export function Rankings({ flight, result }) {
  const [whose, setWhose] = useState('guests');
  const hasOwn = result.ownFavorite !== null;
  return (
    <Stack gap="sm">
      {hasOwn && (
        <Segments label="Whose ranking" options={WHOSE} value={whose} onChange={setWhose} />
      )}
      {hasOwn && whose === 'own' ? (
        <Ranking flight={flight} />
      ) : (
        <GroupRanking flight={flight} result={result} />
      )}
    </Stack>
  );
}

/** @param {{name: string, favorite: NonNullable<Result['ownFavorite']>}} props */
function Favorite({ name, favorite }) {
  return (
    <Row grow testID="favorite">
      <Stack grow style={{ gap: 0 }}>
        <Text variant="strong">{name}</Text>
        <Text variant="small" tone="muted">
          {favoriteInWords(favorite)}
        </Text>
      </Stack>
      <Badge small name="scored" value={favorite.rating} />
    </Row>
  );
}

/**
 * Where the table parted, and what each liked best.
 * @param {{result: Result}} props
 */
export function Opinions({ result: { divisive, favorites, ownFavorite } }) {
  const navigation = useAppNavigation();
  return (
    <Stack gap="sm">
      {divisive.length > 0 && (
        <Card title="Most divisive" gap="xs">
          {divisive.map((entry) => (
            <Text key={entry.glass.id}>{divisionInWords(entry)}</Text>
          ))}
        </Card>
      )}
      <Card title="Favorites" gap="sm">
        {favorites.map(({ guest, ...favorite }) => (
          <Touchable
            key={guest.id}
            style={{ flexDirection: 'row' }}
            onPress={() => navigation.navigate('Person', { id: guest.id })}
          >
            <Favorite name={guest.name} favorite={favorite} />
          </Touchable>
        ))}
        {ownFavorite && (
          <Row accessible>
            <Favorite name="You" favorite={ownFavorite} />
          </Row>
        )}
      </Card>
    </Stack>
  );
}
