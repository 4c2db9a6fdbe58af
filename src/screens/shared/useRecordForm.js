import { changedFields, isSame } from '../../redux/common/collections';
import { capitalize } from '../../redux/common/text';
import { useForm } from './useForm';
import { useLeaveGuard } from './useLeaveGuard';
import { useSave } from './useSave';

/** @import { Stored, defineKind } from '../../redux/records/base/defineKind' */

/**
 * A form that adds, edits or deletes one record, and then leaves. Hand `frame` to a
 * `RecordFormScreen`.
 * @template {Stored} T
 * @template {import('formik').FormikValues} Values
 * @param {ReturnType<typeof defineKind<T>>} kind
 * @param {{id: string, isNew: boolean, initial: Values}} start
 * @param {import('yup').AnyObjectSchema} schema
 * @param {(values: Values) => Partial<Omit<T, 'updatedAt' | 'createdAt'>>} fieldsOf
 */
export function useRecordForm(kind, { id, isNew, initial }, schema, fieldsOf) {
  const save = useSave();
  const form = useForm(initial, schema);
  const { leave, question } = useLeaveGuard(!isSame(form.values, initial));
  const noun = capitalize(kind.noun);

  const frame = {
    noun: kind.noun,
    isNew,
    question,

    async submit() {
      if (await form.firstProblem()) return;
      const fields = fieldsOf(form.values);
      const action = isNew
        ? kind.added({ ...fields, id })
        : kind.edited(id, changedFields(fieldsOf(initial), fields));
      void save(action, `${noun} saved`);
      leave();
    },

    /** @param {string} [name] What the offer of Undo calls the record. */
    remove(name = noun) {
      void save(kind.deleted(id), `${name} deleted`, { undo: true });
      leave();
    },
  };
  return { ...form, frame };
}
