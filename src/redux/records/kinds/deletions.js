import { isDayOrNull, isStamp, NEVER_STAMPED } from '../../common/dates.js';
import { isFlag, isLine, isLineOrNull, isListOf } from '../../common/shapes.js';
import { compareText } from '../../common/text.js';
import { defineKind } from '../base/defineKind.js';

/** @import { KindDefinition, Stored } from '../base/defineKind.js' */
/** @import { BottleDays } from './bottleDays.js' */

/** How long Recently deleted keeps something. */
export const KEPT_DAYS = 30;

/**
 * The mark that a record was deleted, or was brought back since. Its id is that record's key. It
 * stays for good, so that no backup brings the record back unasked.
 * @typedef {Stored & MarkFields} Deletion
 */

/**
 * @typedef {object} MarkFields
 * @property {boolean} deleted
 * @property {string} keptSince When this device learned of it, by its own clock.
 * @property {true} [unasked] It is of a dram that went with its only note.
 * @property {BottleDays} [days] It is of a bottle, whose pours go with it and can't tell these.
 */

export const deletions = defineKind(
  /** @type {KindDefinition<Deletion>} */ ({
    prefix: 'deletion:',
    noun: 'deletion',
    defaults: { deleted: true, keptSince: NEVER_STAMPED },
    hasShape: ({ deleted, keptSince, days }) =>
      isFlag(deleted) &&
      isStamp(keptSince) &&
      (days === undefined || (isDayOrNull(days?.opened) && isDayOrNull(days.finished))),
    order: (a, b) => compareText(a.id, b.id),
    merge: (own, other) =>
      (compareText(other.updatedAt, own.updatedAt) || Number(own.deleted) - Number(other.deleted)) >
      0
        ? other
        : own,
  }),
);

/**
 * A record as it was before a restore, a join or a new draft replaced some of its values.
 * @typedef {object} VersionFields
 * @property {string} list
 * @property {any} record
 * @property {string[]} paths The fields that were replaced.
 * @property {string | null} photoName
 * @property {string} keptSince
 */

/** @typedef {Stored & VersionFields} Version */

export const versions = defineKind(
  /** @type {KindDefinition<Version>} */ ({
    prefix: 'version:',
    noun: 'earlier version',
    local: true,
    defaults: {
      list: 'bottles',
      record: { id: '' },
      paths: [],
      photoName: null,
      keptSince: NEVER_STAMPED,
    },
    hasShape: ({ list, record, paths, photoName, keptSince }) =>
      isLine(list) &&
      isLine(record?.id) &&
      isListOf(paths, isLine) &&
      isLineOrNull(photoName) &&
      isStamp(keptSince),
    order: (a, b) => compareText(a.id, b.id),
    photoOf: (version) => version.photoName,
  }),
);
