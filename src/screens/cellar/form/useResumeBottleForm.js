import { useEffect } from 'react';
import { useAppStore } from '../../../redux/hooks';
import { selectJournal } from '../../../redux/records/visible';

/**
 * For the screen that the app starts on: reopens the form that was open when the app was ended.
 * @param {Pick<import('../../../navigation/routes').Navigation, 'navigate'>} navigation
 */
export function useResumeBottleForm({ navigate }) {
  const store = useAppStore();
  useEffect(() => {
    const unfinished = selectJournal(store.getState()).unfinishedBottles.at(0);
    if (unfinished) navigate('BottleForm', { resumeId: unfinished.id });
  }, [navigate, store]);
}
