import { openWith } from '../../../../test/database.js';
import { fileOf } from '../../../../test/importing.js';
import { shown } from '../../../../test/records.js';
import { bottleEdited } from '../../records/kinds/bottles.js';
import { commitImport, planImport } from './thunks.js';

const planOf = ({ store }, text) => store.dispatch(planImport([fileOf(text)], [], {}));
const SHEET = 'Name,ABV\nOban 14,43\nArran 10,46';

test('an import is undone whole, though details were filled in since', async () => {
  const app = await openWith();
  const { undo } = await app.store.dispatch(commitImport((await planOf(app, SHEET)).plan));
  expect(app.journal().bottles).toHaveLength(2);
  await app.save(bottleEdited(app.journal().bottles[0].id, { peatLevel: 0 }));
  expect(await app.store.dispatch(undo)).toBe(true);
  expect(shown(app.journal()).bottles).toEqual([]);
});

test('an import that can’t be stored is taken back, and says why', async () => {
  const app = await openWith();
  const { plan } = await planOf(app, SHEET);
  app.database.failOn('setMany', 'Disk full');
  const { undo, error } = await app.store.dispatch(commitImport(plan));
  expect([undo, app.journal().bottles]).toEqual([undefined, []]);
  expect(error).toMatch(/journal is unchanged.*Disk full/);
});

test('a file that is refused gives its reason instead of a plan', async () => {
  expect(await planOf(await openWith(), '')).toEqual({ error: expect.stringMatching(/empty/) });
});
