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
 * @param {{label: string, onPress: () => void}[]} props.answers
 */
export function DeleteButton({ label, question, message, answers }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        label={label}
        variant="quietDanger"
        icon={TrashIcon}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={question}
          message={`${message ? `${message} ` : ''}It stays in Recently deleted for ${KEPT_DAYS} days.`}
          actions={answers.map((answer) => ({ ...answer, variant: 'danger' }))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
