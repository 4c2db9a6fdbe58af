import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PlusIcon } from '../../../components/icons';
import { RestoreButton } from '../../backup/RestoreButton';
import { ImportButton } from '../../import/ImportButton';
import { useAppNavigation } from '../../shared/useAppNavigation';

/** @param {{name?: string}} props The form starts with `name`. */
export function AddBottleButton({ name }) {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Add bottle"
      icon={PlusIcon}
      onPress={() => navigation.navigate('BottleForm', name ? { name } : undefined)}
    />
  );
}

/** @param {{tried?: number, onShowTried?: () => void}} props `tried` counts the drams not owned. */
export function EmptyCellar({ tried = 0, onShowTried }) {
  return (
    <EmptyState
      title="Your cellar is empty"
      text="Start with the bottle in your hand, or bring in a spreadsheet or a backup."
    >
      <AddBottleButton />
      <ImportButton />
      <RestoreButton />
      {onShowTried && tried > 0 && (
        <Button label={`Tried, not owned (${tried})`} variant="quiet" onPress={onShowTried} />
      )}
    </EmptyState>
  );
}
