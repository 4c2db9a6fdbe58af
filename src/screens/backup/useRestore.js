import { useEffect, useRef, useState } from 'react';
import { explain } from '../../redux/features/backup/problems';
import { useAppDispatch } from '../../redux/hooks';
import { useJob } from '../shared/useJob';
import { takePicked } from './usePickBackup';

/** @import { Backup } from '../../redux/features/backup/openBackup' */
/** @import { Plan, Restored } from '../../redux/features/backup/restore' */

/**
 * @typedef {{name: 'checking'}
 *   | {name: 'failed', problem: string}
 *   | {name: 'preview' | 'restoring' | 'saving', backup: Backup, plan: Plan}
 *   | {name: 'done', backup: Backup} & Omit<Restored, 'release'>} Stage
 */

/**
 * Takes a picked file from its check to its result. Files and held photos last until the screen goes.
 * @param {string} pickId
 */
export function useRestore(pickId) {
  const dispatch = useAppDispatch();
  const { percent, begin } = useJob();
  const [stage, setStage] = useState(/** @type {Stage} */ ({ name: 'checking' }));
  /** One promise for each step. It resolves to a function that frees that step's files. */
  const steps = useRef(/** @type {Promise<(() => void) | undefined>[]} */ ([]));

  useEffect(() => {
    const job = begin();
    async function check() {
      const picked = takePicked(pickId);
      /** @type {Backup | undefined} */
      let backup;
      try {
        if (!picked) throw new Error('The file is no longer open.');
        const { openBackup, planRestore } = await import('./engine');
        backup = await openBackup(picked, job).finally(picked.dispose);
        setStage({ name: 'preview', backup, plan: await dispatch(planRestore(backup, job)) });
      } catch (error) {
        setStage({ name: 'failed', problem: explain(error) });
      }
      return backup?.dispose;
    }
    const started = steps.current;
    started.push(check());
    return () => void Promise.all(started).then((ends) => ends.forEach((end) => end?.()));
  }, [begin, dispatch, pickId]);

  /** @type {(backup: Backup, plan: Plan, bringBack: string[]) => Promise<(() => void) | undefined>} */
  async function apply(backup, plan, bringBack) {
    const job = {
      ...begin(),
      bringBack,
      onCommit: () => setStage({ name: 'saving', backup, plan }),
    };
    setStage({ name: 'restoring', backup, plan });
    try {
      const { restore } = await import('./engine');
      const { release, ...result } = await dispatch(restore(backup, plan, job));
      setStage({ name: 'done', backup, ...result });
      return release;
    } catch (error) {
      setStage({ name: 'failed', problem: explain(error) });
      return undefined;
    }
  }

  /** @param {string[]} bringBack */
  function confirm(bringBack) {
    if (stage.name === 'preview') steps.current.push(apply(stage.backup, stage.plan, bringBack));
  }
  return { stage, percent, confirm };
}
