import { useEffect } from 'react';
import { useInitialSelector } from '../../../redux/hooks';
import { selectJournal } from '../../../redux/records/visible';

/**
 * For the screen that the app starts on: reopens the form that was open when the app was ended.
 * @param {Pick<import('../../../navigation/routes').Navigation, 'navigate'>} navigation
 */
export function useResumeBottleForm({ navigate }) {
  const resumeId = useInitialSelector((state) => selectJournal(state).unfinishedBottles.at(0)?.id);
  useEffect(() => {
    if (resumeId) navigate('BottleForm', { resumeId });
  }, [navigate, resumeId]);
}
