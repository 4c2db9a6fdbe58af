import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { SearchField } from '../../../components/forms/Field';
import { List } from '../../../components/frames/List';
import { PlusIcon } from '../../../components/icons';
import { Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { filterBottles } from '../../../redux/features/cellar/search';
import { GuestForm } from './GuestForm';

/** @import { ReactElement, ReactNode } from 'react' */
/** @import { Bottle, BottleWithAbv } from '../../../redux/records/kinds/bottles' */

/** @param {Bottle} bottle */
const sectionOf = (bottle) => (bottle.owned || 'unsaved' in bottle ? null : 'Not owned');

/**
 * Bottles for a flight, with a search and a way to add a guest's. It reaches the bottom of the
 * screen.
 * @param {object} props
 * @param {Bottle[]} props.bottles
 * @param {(bottle: Bottle, onPress: (bottle: Bottle) => void) => ReactElement} props.render
 * @param {(bottle: BottleWithAbv) => void} props.onPick
 * @param {(bottle: BottleWithAbv) => void} [props.onAdd] For a bottle whose ABV has just been
 *   given. Left out, it is `onPick`.
 * @param {boolean} [props.full] No guest's bottle can be added.
 * @param {ReactNode} [props.header]
 * @param {ReactNode} [props.action]
 */
export function BottleChoices({ bottles, render, onPick, onAdd = onPick, full, header, action }) {
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const [guest, setGuest] = useState(/** @type {Bottle | string | null} */ (null));
  const found = useMemo(
    () => (query ? filterBottles(bottles, { query }) : bottles),
    [bottles, query],
  );
  const press = useCallback(
    (/** @type {Bottle} */ bottle) =>
      bottle.abv === null ? setGuest(bottle) : onPick({ ...bottle, abv: bottle.abv }),
    [onPick],
  );
  const renderRow = useCallback(
    (/** @type {Bottle} */ bottle) => render(bottle, press),
    [render, press],
  );
  const nothing = bottles.length
    ? 'No bottle matches. Try fewer words, or add it as a guest’s bottle.'
    : 'There is no other bottle to pour.';

  return (
    <Stack grow style={{ marginBottom: bottom }}>
      {/* A browser keeps a hidden list's size, so it must also leave the form's way. */}
      <Stack grow style={guest !== null && [StyleSheet.absoluteFill, { display: 'none' }]}>
        <List
          items={found}
          render={renderRow}
          sectionOf={sectionOf}
          resetKey={query}
          pinned={<SearchField label="Search bottles" value={query} onChangeText={setQuery} />}
          header={
            <>
              {header}
              <Row>
                <Button
                  label="Add a guest’s bottle"
                  variant="quiet"
                  icon={PlusIcon}
                  disabled={full}
                  onPress={() => setGuest(found.length ? '' : query.trim())}
                />
              </Row>
            </>
          }
          footer={
            !found.length && (
              <Text tone="muted" center>
                {nothing}
              </Text>
            )
          }
          action={action}
        />
      </Stack>
      {guest !== null && (
        <GuestForm
          guest={guest}
          others={bottles}
          onAdd={(bottle) => {
            setGuest(null);
            setQuery('');
            onAdd(bottle);
          }}
          onClose={() => setGuest(null)}
        />
      )}
    </Stack>
  );
}
