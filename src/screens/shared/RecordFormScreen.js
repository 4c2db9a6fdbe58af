import { Button } from '../../components/Button';
import { Screen } from '../../components/frames/Screen';
import { TrashIcon } from '../../components/icons';
import { useAppNavigation } from './useAppNavigation';

/**
 * The screen around the fields of a `useRecordForm`, with its Save and Delete.
 * @param {object} props
 * @param {ReturnType<typeof import('./useRecordForm').useRecordForm>['frame']} props.frame
 * @param {string} [props.name] What the offer of Undo calls the record.
 * @param {import('react').ReactNode} props.children
 */
export function RecordFormScreen({
  frame: { noun, isNew, submit, remove, question },
  name,
  children,
}) {
  const navigation = useAppNavigation();
  return (
    <Screen
      modal
      title={`${isNew ? 'New' : 'Edit'} ${noun}`}
      onBack={navigation.goBack}
      footer={<Button label="Save" grow onPress={submit} />}
    >
      {children}
      {!isNew && (
        <Button
          label={`Delete ${noun}`}
          variant="quietDanger"
          icon={TrashIcon}
          onPress={() => remove(name)}
        />
      )}
      {question}
    </Screen>
  );
}
