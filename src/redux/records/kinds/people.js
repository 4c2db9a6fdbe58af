import { byName } from '../../common/collections.js';
import { isLine } from '../../common/shapes.js';
import { fold } from '../../common/text.js';
import { defineKind } from '../base/defineKind.js';
import { predatesJoin } from '../base/stamps.js';

/** @import { KindDefinition, Stored } from '../base/defineKind.js' */

/**
 * Someone whom the owner pours for. The owner has no record.
 * @typedef {Stored & {name: string}} Person
 */

export const people = defineKind(
  /** @type {KindDefinition<Person>} */ ({
    prefix: 'person:',
    noun: 'guest',
    defaults: { name: '' },
    hasShape: ({ name }) => isLine(name),
    order: byName,
    identity: ({ name }) => fold(name),
    outranks: (group, a, b) => Number(a.id !== b.id && predatesJoin(b, group)),
  }),
);

export const { added: personAdded } = people;

/** @type {(everyone: Person[], name: string) => Person | undefined} Case and accents don't count. */
export const findPerson = (everyone, name) =>
  everyone.find((person) => fold(person.name) === fold(name));
