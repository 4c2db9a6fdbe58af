import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/frames/Screen';

/**
 * In place of a screen whose record has been deleted elsewhere.
 * @param {{what: string, onBack: () => void}} props
 */
export function Missing({ what, onBack }) {
  return (
    <Screen>
      <EmptyState title={`This ${what} has been deleted`}>
        <Button label="Go back" onPress={onBack} />
      </EmptyState>
    </Screen>
  );
}
