import { lineProblem } from '../../common/input/fields.js';
import { recordsJoined } from '../../records/journal/journal.js';
import { findPerson, people } from '../../records/kinds/people.js';

/** @import { Person } from '../../records/kinds/people.js' */

/**
 * Two people never share a name, since a name is all that tells them apart.
 * @type {(name: string, person: Person, everyone: Person[]) => string | undefined}
 */
export function personNameProblem(name, person, everyone) {
  const namesake = findPerson(everyone, name);
  return namesake && namesake.id !== person.id
    ? `There is a ${namesake.name} already. If they are one person, join the two.`
    : lineProblem(name, 'Name', 'Enter a name.');
}

/**
 * Makes one person of two, under the name of the one who is `kept`.
 * @type {(duplicate: Person, kept: Person) => import('@reduxjs/toolkit').UnknownAction}
 */
export const peopleJoined = (duplicate, kept) => recordsJoined(people, [duplicate.id, kept.id]);
