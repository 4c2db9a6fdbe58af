// Every kind of record, under the name of its list in the journal. The empty journal, loading,
// saving, backups, merging and the tests of all these follow from these lines.
export { guesses } from './guesses.js';
export { bottles } from './bottles.js';
export { deletions, versions } from './deletions.js';
export { flights } from './flights.js';
export { importedFiles } from './importedFiles.js';
export { pairings } from './pairings.js';
export { people } from './people.js';
export { guestGuesses, scores } from './scores.js';
export { pours } from './pours.js';
export { tastings } from './tastings.js';
export { unfinishedBottles } from './unfinishedBottles.js';
export { unfinishedNotes } from './unfinishedNotes.js';
export { terms } from './terms.js';
export { wishes } from './wishes.js';
