// One device's journal without its screens. It does what they do, through the real reducers.
import { journalText, readJournalText } from '../src/redux/features/backup/journalFile.js';
import { merge } from '../src/redux/features/backup/merge.js';
import { now, today } from '../src/redux/common/dates.js';
import {
  returnOf,
  selectRecentlyDeleted,
} from '../src/redux/features/recentlyDeleted/recentlyDeleted.js';
import { erasureOfItems } from '../src/redux/features/recentlyDeleted/thunks.js';
import { journalToCsv } from '../src/redux/features/export/csv.js';
import { readImport } from '../src/redux/features/import/readImport.js';
import { journalPatched } from '../src/redux/records/journal/journal.js';
import { pourAdded } from '../src/redux/records/kinds/pours.js';
import { nextStamp } from '../src/redux/records/journal/clock.js';
import { journalReducer } from '../src/redux/records/journal/reducer.js';
import { rollBack, undoChange } from '../src/redux/records/journal/undo.js';
import { visibleJournal } from '../src/redux/records/journal/visible.js';
import { settingsChanged } from '../src/redux/records/journal/settings.js';
import { selectNoteStart } from '../src/redux/features/tastings/opening.js';
import { planSave } from '../src/redux/features/tastings/saving.js';
import { unfinishedNoteKept } from '../src/redux/records/kinds/unfinishedNotes.js';
import { fileOf } from './importing.js';
import { journalOf } from './records.js';

export class Device {
  constructor(journal = journalOf()) {
    this.journal = journal;
  }

  get state() {
    return { journal: this.journal };
  }

  /** What its screens show. */
  get shown() {
    return visibleJournal(this.journal);
  }

  get recentlyDeleted() {
    return selectRecentlyDeleted(this.state);
  }

  /** Returns the change's Undo. */
  dispatch(action, takeBack = undoChange) {
    const before = this.journal;
    const after = (this.journal = journalReducer(before, action));
    return () => void this.dispatch(takeBack(before, after, this.journal));
  }

  pour({ id }, ml = 30) {
    return this.dispatch(pourAdded({ bottleId: id, ml, day: today() }));
  }

  /** Opens the tasting form, types in it, and leaves the note unfinished. */
  type(links, typed) {
    const { pristine, unfinished } = selectNoteStart(this.state, links);
    const form = { ...(unfinished?.form ?? pristine), ...typed };
    this.dispatch(unfinishedNoteKept({ ...links, form, step: 1 }, pristine));
  }

  /** Opens the tasting form, types in it, and saves. */
  save(links, typed) {
    const start = selectNoteStart(this.state, links);
    const form = { ...(start.unfinished?.form ?? start.pristine), ...typed };
    this.type(links, typed);
    this.dispatch(planSave(this.state, { links, form, start }).action);
  }

  bringBack(item) {
    this.dispatch(journalPatched(returnOf(this.journal, item)));
  }

  emptyRecentlyDeleted() {
    this.dispatch(journalPatched(erasureOfItems(this.journal, this.recentlyDeleted)));
  }

  async exportCsv() {
    return (await journalToCsv(this.journal)).map(({ text }) => text);
  }

  async import(texts, answers) {
    const files = [texts].flat().map((text) => fileOf(text));
    const choices = files.map(() => ({ answers }));
    const { put } = await readImport(files, { journal: this.journal, choices });
    return this.dispatch(journalPatched({ put }), rollBack);
  }

  backUp() {
    this.dispatch(
      settingsChanged({ lastBackupAt: now(), backedUpTo: nextStamp(this.journal, now()) }),
    );
    return journalText(this.journal, {});
  }

  async plan(backup, bringBack) {
    return merge(this.journal, await readJournalText(backup), { bringBack });
  }

  async restore(backup, bringBack) {
    return this.dispatch(journalPatched((await this.plan(backup, bringBack)).patch), rollBack);
  }
}

/** The first device restores each other's backup, and they all restore its own. */
export async function exchange(first, ...others) {
  for (const other of others) await first.restore(await other.backUp());
  for (const other of others) await other.restore(await first.backUp());
}

/** Stops the clock, so that a test can set it, and leaves the timers running. */
export function fakeClock(now) {
  const doNotFake = ['setTimeout', 'setImmediate', 'performance', 'nextTick', 'queueMicrotask'];
  jest.useFakeTimers({ now, doNotFake });
}
