import { useLayoutEffect, useRef, useState } from 'react';
import { holdPhotos } from '../../redux/photos/holds';
import { newPhotoName } from '../../redux/photos/photo';
import { explain } from '../../redux/photos/problems';

/**
 * Gets one photo at a time into the store. It goes on if the form turns to another step.
 * @param {{onChange: (name: string) => void, onBusy?: (busy: boolean) => void}} callbacks
 */
export function useAddPhoto(callbacks) {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState(/** @type {ReturnType<typeof explain> | null} */ (null));
  const running = useRef(false);
  // The user may type on while the photo is stored.
  const latest = useRef(callbacks);
  useLayoutEffect(() => {
    latest.current = callbacks;
  });

  /** @param {boolean} now */
  function reportBusy(now) {
    running.current = now;
    setBusy(now);
    latest.current.onBusy?.(now);
  }

  /** @param {import('../../redux/photos/picker').PhotoSource} source */
  async function add(source) {
    if (running.current) return;
    const name = newPhotoName();
    const release = holdPhotos([name]);
    reportBusy(true);
    setProblem(null);
    try {
      if (await source(name)) latest.current.onChange(name);
    } catch (error) {
      setProblem(explain(error));
    } finally {
      reportBusy(false);
      release();
    }
  }

  return { add, busy, problem };
}
