import { useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { UndoIcon, WandSparklesIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../shared/useAppNavigation';
import { useSave } from '../shared/useSave';
import { additions, counted } from './words';

/** @import { UnknownAction } from '@reduxjs/toolkit' */
/** @import { Plan } from '../../redux/import/readImport' */

/** @param {{plan: Plan, undoing: () => UnknownAction}} props */
export function ImportResult({ plan, undoing }) {
  const navigation = useAppNavigation();
  const save = useSave();
  const [ids] = useState(() => (plan.put.bottles ?? []).map(({ id }) => id));
  const leftOut = plan.files.reduce((count, file) => count + file.leftOut.length, 0);
  const rest = leftOut ? ` The import left out ${counted(leftOut, 'row')}.` : '';

  function undo() {
    void save(undoing(), 'Import undone');
    navigation.goBack();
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
            kind="secondary"
            label="Fill in details"
            icon={WandSparklesIcon}
            onPress={() => navigation.navigate('FillInDetails', { ids })}
          />
        )}
        <Button kind="quiet" label="Undo" icon={UndoIcon} onPress={undo} />
      </EmptyState>
    </Screen>
  );
}
