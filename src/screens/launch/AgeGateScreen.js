import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/frames/Screen';
import { settingsChanged } from '../../redux/records/journal/settings';

export function AgeGateScreen() {
  const dispatch = useDispatch();
  const [declined, setDeclined] = useState(false);
  return (
    <Screen modal>
      {declined ? (
        <EmptyState
          title="Come back when you are of age"
          text="Whisky Journal is for adults of legal drinking age. You can close the app now."
        >
          <Button label="Go back" variant="quiet" onPress={() => setDeclined(false)} />
        </EmptyState>
      ) : (
        <EmptyState
          title="Are you of legal drinking age where you live?"
          text="Whisky Journal keeps your bottles and notes on this device, and nowhere else."
        >
          <Button
            label="Yes, I am"
            onPress={() => dispatch(settingsChanged({ ageConfirmed: true }))}
          />
          <Button label="No" variant="secondary" onPress={() => setDeclined(true)} />
        </EmptyState>
      )}
    </Screen>
  );
}
