import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen, TabTitle } from '../../../components/Screen';
import { RestoreButton } from '../../backup/RestoreButton';
import { ImportButton } from '../../import/ImportButton';
import { AddBottleButton } from './AddBottleButton';

/** @param {{tried: number, onShowTried: () => void}} props `tried` counts the drams not owned. */
export function EmptyCellar({ tried, onShowTried }) {
  return (
    <Screen>
      <TabTitle title="Cellar" />
      <EmptyState
        title="Your cellar is empty"
        text="Start with the bottle in your hand, or bring in a spreadsheet or a backup."
      >
        <AddBottleButton />
        <ImportButton />
        <RestoreButton />
        {tried > 0 && (
          <Button label={`Tried, not owned (${tried})`} kind="quiet" onPress={onShowTried} />
        )}
      </EmptyState>
    </Screen>
  );
}
