import { useIsFocused } from '@react-navigation/native';
import { today } from '../../redux/common/dates';
import { useAppSelector } from '../../redux/hooks';

/**
 * The store's state, for a screen that reads the whole journal. While the screen is hidden it keeps
 * its last state, so that edits elsewhere don't count everything again. A new day makes a new
 * state, since some figures depend on the date.
 */
export function useShownState() {
  const focused = useIsFocused();
  return useAppSelector(
    (state) => ({ ...state, day: today() }),
    (a, b) => !focused || (a.journal === b.journal && a.day === b.day),
  );
}
