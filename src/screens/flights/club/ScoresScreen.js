import { useState } from 'react';
import { Button, IconButton } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/frames/Screen';
import { UserPlusIcon } from '../../../components/icons';
import { Dialog } from '../../../components/overlays/Dialog';
import { selectTable } from '../../../redux/features/club/table';
import { guestsNamed } from '../../../redux/features/flights/company';
import { selectFlight } from '../../../redux/features/flights/selectors';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { Missing } from '../../shared/Missing';
import { GuestNames, useGuestNames } from '../parts/GuestNames';
import { ScoreSheet } from './ScoreSheet';

/** @param {{flight: import('../../../redux/records/kinds/flights').Flight, onClose: () => void}} props */
function GuestsDialog({ flight, onClose }) {
  const dispatch = useAppDispatch();
  const names = useGuestNames(flight.guestIds, flight.id);
  const done = () => dispatch(guestsNamed(flight, names.remember()));
  return (
    <Dialog
      title="Who is at the table?"
      actions={[{ label: 'Done', allowed: () => !names.error, onPress: done }]}
      onClose={onClose}
    >
      <GuestNames names={names} />
    </Dialog>
  );
}

/** @param {import('../../../navigation/routes').ScreenProps<'Scores'>} props */
export function ScoresScreen({ navigation, route }) {
  const flight = useAppSelector((state) => selectFlight(state, route.params.id));
  const table = useAppSelector((state) => flight && selectTable(state, flight));
  const [naming, setNaming] = useState(false);
  if (!flight || !table) return <Missing what="flight" onBack={navigation.goBack} />;

  const name = { label: 'Name the guests', icon: UserPlusIcon, onPress: () => setNaming(true) };
  return (
    <>
      {table.guests.length > 0 && table.glasses.length > 0 ? (
        <ScoreSheet flightId={flight.id} table={table} actions={<IconButton {...name} />} />
      ) : (
        <Screen modal title="Scores" onBack={navigation.goBack}>
          <EmptyState
            title="Who is scoring?"
            text="Each guest needs a name. It is remembered for next time."
          >
            <Button {...name} />
          </EmptyState>
        </Screen>
      )}
      {naming && <GuestsDialog flight={flight} onClose={() => setNaming(false)} />}
    </>
  );
}
