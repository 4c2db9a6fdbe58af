import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Screen } from '../../components/frames/Screen';
import { useColors } from '../../components/theme';
import { selectStorage } from '../../redux/device/storage/status';
import { useAppSelector } from '../../redux/hooks';

/** Most journals open sooner. Drawing a message for them would only flash, and delay them. */
const QUIET_MS = 400;

/**
 * Stands in for the whole app until the journal has loaded.
 * @param {{onRetry: () => void, onUseHere?: () => void}} props
 */
export function LoadingScreen({ onRetry, onUseHere }) {
  const { accent } = useColors();
  const { phase, loadError } = useAppSelector(selectStorage);
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setIsSlow, QUIET_MS, true);
    return () => clearTimeout(timer);
  }, []);
  if (phase === 'loading' && !isSlow) return null;
  return (
    <Screen modal>
      {phase === 'failed' ? (
        <EmptyState
          title="Your journal could not be opened"
          text={`Nothing in it has been changed. The cause: ${loadError}`}
        >
          <Button label="Retry" onPress={onRetry} />
        </EmptyState>
      ) : phase === 'elsewhere' && onUseHere ? (
        <EmptyState
          title="Your journal is open in another window"
          text="One window at a time holds it, so that no edit is lost. That window saves before it lets go."
        >
          {loadError ? <ErrorBanner text={loadError} /> : null}
          <Button label="Use here" onPress={onUseHere} />
        </EmptyState>
      ) : phase === 'newer' ? (
        <EmptyState
          title="Update the app to open your journal"
          text="It was saved by a newer version of Whisky Journal. Nothing in it has been changed."
        />
      ) : (
        <EmptyState title="Opening your journal">
          <ActivityIndicator aria-label="Loading" color={accent} />
        </EmptyState>
      )}
    </Screen>
  );
}
