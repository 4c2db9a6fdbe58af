import { useState } from 'react';
import { Button } from '../../components/Button';
import { TrashIcon } from '../../components/icons';
import { Dialog } from '../../components/overlays/Dialog';
import { KEPT_DAYS } from '../../redux/records/kinds/deletions';

/**
 * Deletes only after a question.
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.question
 * @param {string} [props.message]
 * @param {boolean} [props.many] It deletes several records.
 * @param {boolean} [props.disabled]
 * @param {{label: string, onPress: () => void}[]} props.answers
 */
export function DeleteButton({ label, question, message, answers, many, disabled }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        label={label}
        variant="quietDanger"
        icon={TrashIcon}
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={question}
          message={`${message ? `${message} ` : ''}${many ? 'They stay' : 'It stays'} in Recently deleted for ${KEPT_DAYS} days.`}
          actions={answers.map((answer) => ({ ...answer, variant: 'danger' }))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
