// Every kind of record, under the name of its list in the journal. The empty journal, loading,
// saving, backups, merging and the tests of all these follow from these lines.
export { guesses } from './blind/kind.js';
export { bottles } from './bottles/kind.js';
export { deletions, versions } from './deleted/kind.js';
export { flights } from './flights/kind.js';
export { pairings } from './pairings/kind.js';
export { pours } from './pours/kind.js';
export { tastings } from './tastings/kind.js';
export { unfinishedBottles } from './unfinishedBottles/kind.js';
export { unfinishedNotes } from './unfinishedNotes/kind.js';
export { terms } from './vocabulary/kind.js';
export { wishes } from './wishes/kind.js';
