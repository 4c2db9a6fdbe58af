import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from '../../redux/hooks';

/**
 * The store's state, for a screen that reads the whole journal. While the screen is hidden it keeps
 * its last state, so that edits elsewhere don't count everything again.
 */
export function useShownState() {
  const focused = useIsFocused();
  return useAppSelector(
    (state) => ({ ...state }),
    (a, b) => !focused || a.journal === b.journal,
  );
}
