import { createAction } from '@reduxjs/toolkit';
import { now, stampAfter } from './dates.js';
import { changedFields, findRecord, putRecord, removeRecords } from './records.js';
import { isLine } from './shapes.js';

/** @import { UnknownAction } from '@reduxjs/toolkit' */

/** @typedef {{id: string, updatedAt: string}} Stored */

/**
 * All that the app needs to hold, save, load and back up one kind of record.
 * @template {Stored} T
 * @typedef {object} KindDefinition
 * @property {string} prefix Starts the storage key of each record.
 * @property {string} noun What a message calls one.
 * @property {Omit<T, keyof Stored>} defaults They pass the shape, so tests can make one of any kind.
 * @property {(record: any) => boolean} hasShape
 * @property {(a: T, b: T) => number} order
 * @property {(record: T) => string | null} [photoOf]
 * @property {(records: T[], action: UnknownAction, journal: any) => T[]} [answer] The reducer for
 *   actions beyond adding, editing and deleting. `journal` is as it was before the action.
 */

/**
 * Changes some fields of a record, and stamps it if that makes a difference.
 * @template {Stored} T
 * @param {T[]} records
 * @param {{id: string, at: string}} edit
 * @param {(record: T) => Partial<T>} changesTo
 * @param {(a: T, b: T) => number} order
 */
export function editRecord(records, { id, at }, changesTo, order) {
  const old = findRecord(records, id);
  const changes = old ? changedFields(old, changesTo(old)) : {};
  if (!old || Object.keys(changes).length === 0) return records;
  return putRecord(
    records,
    { ...old, ...changes, updatedAt: stampAfter(old.updatedAt, at) },
    order,
  );
}

/**
 * @template {Stored} T
 * @param {KindDefinition<T>} definition
 */
export function defineKind({ hasShape, answer, ...definition }) {
  const { noun, defaults, order } = definition;

  /** @typedef {Partial<Omit<T, 'updatedAt' | 'createdAt'>>} Fields */

  /** Adding an id again, as a repeated Save does, edits that record. */
  const added = createAction(`${noun}/added`, (/** @type {Fields & {id: string}} */ fields) => ({
    payload: { id: fields.id, fields, at: now() },
  }));
  /** Carries only the fields that the user changed. A record that has gone stays gone. */
  const edited = createAction(
    `${noun}/edited`,
    (/** @type {string} */ id, /** @type {Fields} */ fields) => ({
      payload: { id, fields, at: now() },
    }),
  );
  /** @type {import('@reduxjs/toolkit').ActionCreatorWithPayload<string>} */
  const deleted = createAction(`${noun}/deleted`);

  /** @type {(fields: Fields & {id: string}, at?: string) => T} */
  const create = (fields, at = now()) =>
    /** @type {any} */ ({
      ...defaults,
      ...('createdAt' in defaults && { createdAt: at }),
      ...fields,
      updatedAt: at,
    });

  return {
    ...definition,
    added,
    edited,
    deleted,
    create,

    /** @param {any} record */
    isValid: (record) => isLine(record?.id) && isLine(record.updatedAt) && hasShape(record),

    /** @type {(records: T[], action: UnknownAction, journal?: unknown) => T[]} */
    reducer(records, action, journal) {
      if (added.match(action) && !findRecord(records, action.payload.id)) {
        return putRecord(records, create(action.payload.fields, action.payload.at), order);
      }
      if (added.match(action) || edited.match(action)) {
        const fields = /** @type {Partial<T>} */ (action.payload.fields);
        return editRecord(records, action.payload, () => fields, order);
      }
      if (deleted.match(action)) return removeRecords(records, ({ id }) => id === action.payload);
      return answer ? answer(records, action, journal) : records;
    },
  };
}
