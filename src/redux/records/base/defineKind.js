import { createAction } from '@reduxjs/toolkit';
import { now } from '../../common/dates.js';
import { isLine } from '../../common/shapes.js';
import { hasStamps } from './stamps.js';

/**
 * What every record has. The optional fields are left out until they say something.
 * @typedef {object} Stored
 * @property {string} id
 * @property {string} updatedAt When it was last edited, or else made.
 * @property {Record<string, string>} [stamps] When each edited field, or group of them, was changed.
 * @property {string} [joinedTo] The id of the record that it turned out to be the same as.
 * @property {true} [labelOnly] It has been erased, apart from its kind's `label`.
 * @property {string} [arrivedAfter] The backup that it is missing from, though its stamps are older.
 */

/**
 * A field that holds the id of another record, or a list of ids. No deletion ever rewrites it.
 * @template T
 * @typedef {object} Link
 * @property {string} to The name of that record's list.
 * @property {(record: T) => boolean} [isPart] A part is hidden while the other record is deleted,
 *   and is erased with it.
 * @property {boolean} [mayGoAlong] The user chooses whether it is deleted with the other record.
 */

/**
 * All that the app needs to hold, save, merge, delete and back up one kind of record.
 * @template {Stored} T
 * @typedef {object} KindDefinition
 * @property {string} prefix Starts the storage key of each record.
 * @property {string} noun What a message calls one.
 * @property {Omit<T, keyof Stored>} defaults They pass the shape, so tests can make one of any kind.
 * @property {(record: any) => boolean} hasShape
 * @property {(a: T, b: T) => number} order
 * @property {(record: T) => string | null} [photoOf]
 * @property {Record<string, Link<T>>} [links] By field.
 * @property {string} [draftOf] It is a form, and has the id of the record in this list that it saves.
 *   Each field of its `form` has a stamp of its own.
 * @property {Record<string, string[]>} [groups] Fields that only make sense together share a stamp.
 * @property {(group: string, a: T, b: T) => number} [outranks] Above 0 if a's group stands whatever
 *   the stamps say, below 0 if b's does.
 * @property {(record: T) => string | null} [identity] What two devices' records of one thing share.
 * @property {(a: T, b: T) => boolean} [agree] Whether nothing tells two of one identity apart.
 * @property {(record: T) => string} [sharedId] The id that any device would add it under. A join
 *   can make that another than its own, and adding that id then edits it.
 * @property {string[]} [words] The free text and photo that a restore or a join must not drop.
 * @property {string[]} [label] The fields that stay after it is erased, while anything links to it.
 * @property {boolean} [local] It belongs to this device, and is in no backup.
 * @property {(own: T, other: T) => T} [merge] In place of merging field by field.
 * @property {(records: T[], live: any) => T[]} [derive] The records as screens see them.
 * @property {(records: T[], journal: any) => T[]} [reconcile] Runs after every change, to catch up
 *   with what has happened to other records.
 * @property {(changes: Partial<T>, stamp: string, given: Partial<T>) => Partial<T>} [onEdit] Adds
 *   to an edit. `changes` has whole groups, and `given` only what the action carried.
 * @property {(records: T[], shown: any) => (id: string) => object | undefined} [onDelete] Adds to the
 *   marks of records whose linked ones stay.
 * @property {(action: any, records: T[]) => [T, Partial<T>][]} [editsFor] What its own actions,
 *   beyond adding, editing and deleting, do to the records as screens see them.
 */

/**
 * @template {Stored} T
 * @param {KindDefinition<T>} definition
 */
export function defineKind({ hasShape, ...definition }) {
  const { noun, defaults } = definition;

  /** @typedef {Partial<Omit<T, 'updatedAt' | 'createdAt'>>} Fields */

  /**
   * For a record that another device may add too, under the same id.
   * @typedef {object} Shared
   * @property {Fields} [base] What it starts from, so that only the rest counts as the user's edit.
   * @property {boolean} [isResumed] It is saved from a draft that was put aside, and keeps its stamps.
   */

  return {
    ...definition,

    /** Adding an id again, as a repeated Save does, edits that record. */
    added: createAction(
      `${noun}/added`,
      (/** @type {Fields & {id: string}} */ fields, /** @type {Shared} */ shared = {}) => ({
        payload: { id: fields.id, fields, ...shared, at: now() },
      }),
    ),

    /** Carries only the fields that the user changed. A record that has gone stays gone. */
    edited: createAction(
      `${noun}/edited`,
      (/** @type {string} */ id, /** @type {Fields} */ fields) => ({
        payload: { id, fields, at: now() },
      }),
    ),

    /**
     * Takes one id or many. `withLinked` takes along the records that may go along. `erase` passes
     * by Recently deleted. `unasked` is for a record that the app tidies away by itself.
     */
    deleted: createAction(
      `${noun}/deleted`,
      (
        /** @type {string | string[]} */ ids,
        /** @type {{withLinked?: boolean, erase?: boolean, unasked?: true}} */ options = {},
      ) => ({ payload: { ids: [ids].flat(), ...options, at: now() } }),
    ),

    /** @type {(fields: Fields & {id: string}, at?: string) => T} */
    create: (fields, at = now()) =>
      /** @type {any} */ ({
        ...defaults,
        ...('createdAt' in defaults && { createdAt: at }),
        ...fields,
        updatedAt: at,
      }),

    /** @param {any} record */
    isValid: (record) => isLine(record?.id) && hasStamps(record) && hasShape(record),
  };
}
