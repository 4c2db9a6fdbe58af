import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { XIcon } from '../../../components/icons';
import { Card, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { radius, space, usePaint } from '../../../components/theme';
import { formatDay } from '../../../redux/common/dates';
import { historyOf } from '../../../redux/features/cellar/history';
import { selectPoursOfBottle } from '../../../redux/features/cellar/pouring';
import { useAppSelector } from '../../../redux/hooks';
import { selectUnit } from '../../../redux/records/journal/settings';
import { selectJournal } from '../../../redux/records/journal/visible';
import { pourDeleted } from '../../../redux/records/kinds/pours';
import { selectPeople } from '../../../redux/records/selectors/people';
import { useSave } from '../../shared/useSave';

/** @import { BottleEvent } from '../../../redux/features/cellar/history' */
/** @import { Bottle } from '../../../redux/records/kinds/bottles' */
/** @import { Tasting } from '../../../redux/records/kinds/tastings' */

const AT_FIRST = 4;
/** About all the drams of a bottle. */
const THEN = 30;

/** @param {{event: BottleEvent, isLast: boolean}} props */
function Event({ event: { id, day, text, isLoosePour }, isLast }) {
  const { fill } = usePaint();
  const save = useSave();
  return (
    <Row top gap="md">
      <View style={styles.rail}>
        {!isLast && <View style={[styles.thread, fill.line]} />}
        <View style={[styles.knot, fill.spirit]} />
      </View>
      <View accessible style={[styles.words, !isLast && styles.spaced]}>
        <Text>{text}</Text>
        {day && (
          <Text variant="small" tone="muted">
            {formatDay(day)}
          </Text>
        )}
      </View>
      {isLoosePour && (
        <IconButton
          label={`Remove: ${text}, ${formatDay(day)}`}
          icon={XIcon}
          onPress={() => save(pourDeleted(id), 'Pour removed', { undo: true })}
        />
      )}
    </Row>
  );
}

/**
 * A bottle's life from the shop to its last pour, latest first.
 * @param {{bottle: Bottle, tastings: Tasting[]}} props
 */
export function History({ bottle, tastings }) {
  const [count, setCount] = useState(AT_FIRST);
  const unit = useAppSelector(selectUnit);
  const pours = useAppSelector((state) => selectPoursOfBottle(state, bottle.id), shallowEqual);
  const people = useAppSelector(selectPeople);
  const flights = useAppSelector((state) => selectJournal(state).flights);
  const events = useMemo(
    () => historyOf(bottle, { pours, tastings, people, flights }, unit),
    [bottle, flights, people, pours, tastings, unit],
  );
  if (events.length === 0) return null;
  const shown = events.slice(0, count);
  return (
    <Card title="History">
      <View>
        {shown.map((event) => (
          <Event key={event.id} event={event} isLast={event === shown.at(-1)} />
        ))}
      </View>
      {events.length > count && (
        <Button label="Show earlier" variant="quiet" onPress={() => setCount(count + THEN)} />
      )}
    </Card>
  );
}

const KNOT = 10;

const styles = StyleSheet.create({
  rail: { width: KNOT, alignSelf: 'stretch', alignItems: 'center' },
  knot: { width: KNOT, height: KNOT, marginTop: 7, borderRadius: radius.round },
  thread: { position: 'absolute', top: 12, bottom: -12, width: 2 },
  words: { flex: 1, minWidth: 0 },
  spaced: { paddingBottom: space.md },
});
