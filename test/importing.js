// Reads CSV text as the Import screen does, for tests of the rules.
import { readFileSync } from 'node:fs';
import { readImport } from '../src/redux/features/import/readImport.js';
import { journalPatched, KINDS } from '../src/redux/records/journal/journal.js';
import { journalReducer } from '../src/redux/records/journal/reducer.js';
import { journalOf } from './records.js';

export const fixture = (name) => readFileSync(`test/fixtures/import/${name}`);

export function fileOf(content, name = 'whisky.csv') {
  const bytes = Buffer.from(content);
  return { name, size: bytes.length, bytes: () => bytes };
}

/** Imports one or several contents. Gives the first one's plan, and the journal afterwards. */
export async function imported(contents, { journal = journalOf(), photos, name, ...choices } = {}) {
  const files = [contents].flat().map((content) => fileOf(content, name));
  const {
    files: [plan],
    put,
  } = await readImport(files, { journal, photos, choices: [choices] });
  const after = journalReducer(journal, journalPatched({ put }));
  for (const { list, isValid } of KINDS)
    expect(after[list].filter((one) => !isValid(one))).toEqual([]);
  return {
    ...plan,
    journal: after,
    asked: Object.fromEntries(plan.questions.map(({ id, value }) => [id, value])),
    said: plan.notices.map(({ text }) => text).join('\n'),
  };
}
