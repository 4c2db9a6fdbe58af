import { useCallback, useEffect, useState } from 'react';
import { holdPhotos } from '../../redux/device/photos/holds';
import { planImport } from '../../redux/features/import/thunks';
import { useAppDispatch } from '../../redux/hooks';
import { useJob } from '../shared/useJob';

/** @import { PickedFile } from '../../redux/device/files/pickFile' */
/** @import { Choices } from '../../redux/features/import/planFile' */
/** @import { Plan } from '../../redux/features/import/readImport' */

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
  const dispatch = useAppDispatch();
  const { percent, begin } = useJob();
  const [choices, setChoices] = useState(/** @type {Choices[]} */ ([]));
  const [read, setRead] = useState(
    /** @type {{choices?: Choices[], plan?: Plan, error?: string}} */ ({}),
  );

  useEffect(() => {
    const job = begin();
    void dispatch(planImport(files, choices, job)).then(
      (result) => job.signal.aborted || setRead({ ...result, choices }),
    );
  }, [begin, choices, dispatch, files]);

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

  return { ...read, choices, choose, percent, isReading: read.choices !== choices };
}
