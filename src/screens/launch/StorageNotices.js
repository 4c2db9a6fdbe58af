import { useDispatch } from 'react-redux';
import { Stack } from '../../components/layout';
import { ErrorBanner } from '../../components/ErrorBanner';
import { space } from '../../components/theme';
import { useCloseWarning } from '../../components/useCloseWarning';
import { plural } from '../../redux/common/text';
import { useAppSelector } from '../../redux/hooks';
import { selectStorage, unreadableNoticeRead } from '../../redux/storage/status';

/**
 * Above every screen, for as long as a change is unsaved or a notice is unread.
 * @param {{onRetrySave: () => void}} props
 */
export function StorageNotices({ onRetrySave }) {
  const dispatch = useDispatch();
  const { saveError, unreadable } = useAppSelector(selectStorage);
  const unsaved = saveError !== null;
  useCloseWarning(unsaved);

  if (!unsaved && !unreadable) return null;
  return (
    <Stack gap="sm" style={{ padding: space.sm }}>
      {unsaved && (
        <ErrorBanner
          text={`Your latest changes are not saved yet, so keep the app open. The cause: ${saveError}`}
          action={{ label: 'Retry', onPress: onRetrySave }}
        />
      )}
      {unreadable > 0 && (
        <ErrorBanner
          text={`${plural(unreadable, 'stored record')} could not be read and will be left untouched. The rest of your journal is here.`}
          action={{ label: 'Dismiss', onPress: () => dispatch(unreadableNoticeRead()) }}
        />
      )}
    </Stack>
  );
}
