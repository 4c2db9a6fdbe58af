// The importer, for use from plain Node. Nothing that it imports needs React Native.
export { readImport, Refusal } from '../features/import/readImport.js';
