import { useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/frames/Screen';
import { UndoIcon, WandSparklesIcon } from '../../components/icons';
import { useToast } from '../../components/overlays/Toast';
import { useAppDispatch } from '../../redux/hooks';
import { useAppNavigation } from '../shared/useAppNavigation';
import { additions, counted } from './words';

/** @import { Plan } from '../../redux/features/import/readImport' */
/** @import { Thunk } from '../../redux/store' */

/** @param {{plan: Plan, undo: Thunk<Promise<boolean>>}} props */
export function ImportResult({ plan, undo }) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const show = useToast();
  const [ids] = useState(() => (plan.put.bottles ?? []).map(({ id }) => id));
  const leftOut = plan.files.reduce((count, file) => count + file.leftOut.length, 0);
  const rest = leftOut ? ` The import left out ${counted(leftOut, 'row')}.` : '';

  async function takeBack() {
    const undoing = dispatch(undo);
    navigation.goBack();
    if (await undoing) show({ text: 'Import undone' });
  }

  return (
    <Screen
      modal
      title="Import"
      onBack={navigation.goBack}
      footer={<Button grow label="Done" onPress={navigation.goBack} />}
    >
      <EmptyState title="Imported" text={`Your journal has gained ${additions(plan)}.${rest}`}>
        {ids.length > 0 && (
          <Button
            variant="secondary"
            label="Fill in details"
            icon={WandSparklesIcon}
            onPress={() => navigation.navigate('FillInDetails', { ids })}
          />
        )}
        <Button variant="quiet" label="Undo" icon={UndoIcon} onPress={takeBack} />
      </EmptyState>
    </Screen>
  );
}
