import { object } from 'yup';
import { field, lineField, noteField } from '../../common/input/fields.js';

/** @import { Pairing } from '../../records/kinds/pairings.js' */

/** @typedef {ReturnType<typeof pairingToForm>} PairingForm */

/** @param {Pick<Pairing, 'bottleId' | 'bottleNameSnapshot'> & Partial<Pairing>} pairing */
export const pairingToForm = (pairing) => ({
  bottleId: pairing.bottleId,
  bottleNameSnapshot: pairing.bottleNameSnapshot,
  type: pairing.type ?? 'food',
  subject: pairing.subject ?? '',
  rating: pairing.rating ?? null,
  note: pairing.note ?? '',
});

export const PAIRING_SCHEMA = object({
  bottleNameSnapshot: lineField('Bottle', 'Choose the bottle.'),
  subject: lineField('Subject', 'Say what you paired it with.'),
  rating: field((stars) => (stars ? undefined : 'Give the pairing 1 to 5 stars.')),
  note: noteField('The note'),
});

/** @param {PairingForm} form One that passed {@link PAIRING_SCHEMA}. */
export const formToPairing = (form) => ({
  ...form,
  subject: form.subject.trim(),
  rating: Number(form.rating),
  note: form.note.trim(),
});
