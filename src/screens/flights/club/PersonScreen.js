import { useMemo } from 'react';
import { Badge } from '../../../components/Badge';
import { BarList } from '../../../components/charts/BarList';
import { Screen } from '../../../components/frames/Screen';
import { Card, Columns, Stack } from '../../../components/layout';
import { MenuRow } from '../../../components/MenuRow';
import { Text } from '../../../components/Text';
import { findRecord } from '../../../redux/common/collections';
import { formatDay } from '../../../redux/common/dates';
import { joinFacts, plural } from '../../../redux/common/text';
import { formatVolume } from '../../../redux/common/volume';
import { selectBlindRecord } from '../../../redux/features/blind/table';
import { selectGiftsTo } from '../../../redux/features/club/gifts';
import {
  selectEveningsOf,
  selectFavoritesOf,
  selectScoringOf,
} from '../../../redux/features/club/history';
import { dayBesideName } from '../../../redux/features/flights/flight';
import { useAppSelector } from '../../../redux/hooks';
import { selectUnit } from '../../../redux/records/journal/settings';
import { selectBottlesById } from '../../../redux/records/selectors/bottles';
import { selectPeople } from '../../../redux/records/selectors/people';
import { distinctNames } from '../../../redux/whisky/distinctNames';
import { titleInUnit } from '../../../redux/whisky/strengthWords';
import { Missing } from '../../shared/Missing';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { useStrengthUnit } from '../../shared/useStrength';
import { ordinal } from '../parts/facts';
import { useShowMore } from '../../shared/useShowMore';
import { DeletePerson, JoinPerson, RenamePerson } from './PersonActions';

/** @import { Bottle } from '../../../redux/records/kinds/bottles' */
/** @import { Flight } from '../../../redux/records/kinds/flights' */

/** @typedef {ReturnType<typeof selectBlindRecord>} BlindRecord */

const AT_FIRST = 3;

/** @param {{bottle: Bottle}[]} entries */
function useNamesOf(entries) {
  const unit = useStrengthUnit();
  return useMemo(
    () =>
      distinctNames(
        entries.map(({ bottle }) => bottle),
        unit,
      ),
    [entries, unit],
  );
}

/** @param {{personId: string}} props */
function Favorites({ personId }) {
  const navigation = useAppNavigation();
  const bottlesById = useAppSelector(selectBottlesById);
  const favorites = useAppSelector((state) => selectFavoritesOf(state, personId));
  const { shown, more } = useShowMore(favorites, 'favorites', AT_FIRST);
  const nameOf = useNamesOf(favorites);
  if (favorites.length === 0) return null;
  return (
    <Card title="Favorites" gap="xs">
      {shown.map(({ id, bottle, mean, count }) => (
        <MenuRow
          key={id}
          title={nameOf(bottle)}
          note={joinFacts(
            count > 1 && `Mean of ${count} scores`,
            !bottlesById.has(id) && 'deleted bottle',
          )}
          after={<Badge small name="scored" value={mean} />}
          onPress={bottlesById.has(id) ? () => navigation.navigate('Bottle', { id }) : undefined}
        />
      ))}
      {more}
    </Card>
  );
}

/** @param {{personId: string}} props */
function Gifts({ personId }) {
  const navigation = useAppNavigation();
  const unit = useAppSelector(selectUnit);
  const bottlesById = useAppSelector(selectBottlesById);
  const gifts = useAppSelector((state) => selectGiftsTo(state, personId));
  const { shown, more } = useShowMore(gifts, 'gifts', AT_FIRST);
  const nameOf = useNamesOf(gifts);
  if (gifts.length === 0) return null;
  return (
    <Card title="Gifts from you" gap="xs">
      {shown.map(({ id, day, ml, bottle }) => (
        <MenuRow
          key={id}
          title={nameOf(bottle)}
          note={joinFacts(formatVolume(ml, unit), day && formatDay(day))}
          onPress={
            bottlesById.has(bottle.id)
              ? () => navigation.navigate('Bottle', { id: bottle.id })
              : undefined
          }
        />
      ))}
      {more}
    </Card>
  );
}

/** @param {{evenings: Flight[], record: BlindRecord}} props */
function Evenings({ evenings, record }) {
  const navigation = useAppNavigation();
  const { shown, more } = useShowMore(evenings, 'evenings', AT_FIRST);
  if (evenings.length === 0) return null;
  return (
    <Card title="Evenings" gap="xs">
      {shown.map(({ id, name, date, round }) => {
        const played = record?.rounds.find(({ flight }) => flight.id === id);
        return (
          <MenuRow
            key={id}
            title={name}
            note={joinFacts(
              dayBesideName({ name, date }),
              played && played.players > 1 && `${ordinal(played.place)} of ${played.players}`,
              played && `${played.points} of ${played.most} points`,
            )}
            onPress={() => navigation.navigate(round ? 'BlindRound' : 'Plan', { id })}
          />
        );
      })}
      {more}
    </Card>
  );
}

/** @param {{record: NonNullable<BlindRecord>}} props */
function BlindCard({ record: { rounds, wins, score, accuracy } }) {
  const unit = useStrengthUnit();
  return (
    <Card title="Blind record" gap="sm">
      <Text>
        {joinFacts(
          `${score.points} of ${score.most} points in ${plural(rounds.length, 'round')}`,
          wins > 0 && plural(wins, 'win'),
        )}
      </Text>
      <BarList
        name="Right guesses"
        max={100}
        bars={accuracy.map(({ title, right, scored, percent }) => ({
          label: titleInUnit(title, unit),
          value: percent,
          text: `${right} of ${scored}`,
        }))}
      />
    </Card>
  );
}

/** @param {import('../../../navigation/routes').ScreenProps<'Person'>} props */
export function PersonScreen({ navigation, route }) {
  const { id } = route.params;
  const person = useAppSelector((state) => findRecord(selectPeople(state), id));
  const evenings = useAppSelector((state) => selectEveningsOf(state, id));
  const scoring = useAppSelector((state) => selectScoringOf(state, id));
  const record = useAppSelector((state) => selectBlindRecord(state, id));
  if (!person) return <Missing what="person" onBack={navigation.goBack} />;

  return (
    <Screen
      title={person.name}
      onBack={navigation.goBack}
      actions={<RenamePerson person={person} />}
    >
      <Text tone="muted">
        {joinFacts(
          evenings.length ? plural(evenings.length, 'evening') : 'No evening yet',
          scoring && `${plural(scoring.count, 'score')}, ${scoring.mean} on average`,
        )}
      </Text>
      <Columns>
        <Stack gap="sm">
          <Favorites personId={id} />
          <Evenings evenings={evenings} record={record} />
          <Gifts personId={id} />
        </Stack>
        <Stack gap="sm">
          {record && <BlindCard record={record} />}
          <JoinPerson person={person} onJoined={navigation.goBack} />
          <DeletePerson person={person} onDeleted={navigation.goBack} />
        </Stack>
      </Columns>
    </Screen>
  );
}
