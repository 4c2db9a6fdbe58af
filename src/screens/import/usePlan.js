import { useCallback, useEffect, useState } from 'react';
import { causeOf } from '../../redux/common/text';
import { useAppStore } from '../../redux/hooks';
import { holdPhotos } from '../../redux/photos/holds';
import { listPhotos } from '../../redux/photos/photoStore';
import { useProgress } from '../shared/useProgress';
import { afterPaint } from './afterPaint';

/** @import { PickedFile } from '../../redux/files/pickFile' */
/** @import { Choices } from '../../redux/import/planFile' */
/** @import { Plan } from '../../redux/import/readImport' */

const FIRST_ROWS = 20;

/**
 * Whether its rows take long enough for anyone to see them being checked.
 * @param {Plan} plan
 */
export const isLong = ({ files }) => files.some(({ rowCount }) => rowCount > 500);

/** @param {Choices} choices */
const same = (choices) => choices;

/**
 * Reads the files, and again after each choice. The last plan stays on show meanwhile.
 * @param {PickedFile[]} files
 */
export function usePlan(files) {
  const store = useAppStore();
  const { progress, onProgress } = useProgress();
  const [choices, setChoices] = useState(/** @type {Choices[]} */ ([]));
  const [read, setRead] = useState(
    /** @type {{choices?: Choices[], plan?: Plan, error?: string}} */ ({}),
  );

  useEffect(() => {
    const stop = new AbortController();
    const { signal } = stop;
    async function plan() {
      const [{ readImport, Refusal }, photos] = await Promise.all([
        import('../../redux/import/readImport'),
        // Without its photos, a file is still worth importing.
        listPhotos().catch(() => []),
      ]);
      const { journal } = store.getState();
      const options = { journal, choices, photos, onProgress, signal };
      try {
        if (choices.length === 0) {
          // A long file's columns and questions can be looked over while its rows are checked.
          const first = await readImport(files, { ...options, rowLimit: FIRST_ROWS });
          if (first.files.every(({ isWhole }) => isWhole)) return { plan: first };
          if (isLong(first) && !signal.aborted) {
            setRead({ plan: first });
            await afterPaint();
          }
        }
        return { plan: await readImport(files, options) };
      } catch (cause) {
        if (cause instanceof Refusal) return { error: cause.message };
        throw cause;
      }
    }
    plan()
      .catch((cause) => ({ error: `The file could not be read. The cause: ${causeOf(cause)}` }))
      .then((result) => !signal.aborted && setRead({ ...result, choices }));
    return () => stop.abort();
  }, [files, choices, store, onProgress]);

  // A photo that only a pending Undo keeps must not go while its record is on its way in.
  useEffect(() => {
    const { bottles = [], tastings = [] } = read.plan?.put ?? {};
    const withPhotos = [...bottles, ...tastings].filter(({ photoName }) => photoName);
    return holdPhotos(withPhotos.map(({ photoName }) => String(photoName)));
  }, [read.plan]);

  const choose = useCallback(
    /** @type {(file: number, change: (before: Choices) => Choices) => void} */
    (file, change) =>
      setChoices((all) => files.map((_, at) => (at === file ? change : same)(all[at] ?? {}))),
    [files],
  );

  return { ...read, choices, choose, progress, isReading: read.choices !== choices };
}
