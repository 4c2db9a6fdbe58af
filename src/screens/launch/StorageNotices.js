import { useDispatch } from 'react-redux';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Stack } from '../../components/layout';
import { space } from '../../components/theme';
import { plural } from '../../redux/common/text';
import {
  refusalRead,
  selectStorage,
  unreadableNoticeRead,
} from '../../redux/device/storage/status';
import { useAppSelector } from '../../redux/hooks';

/**
 * Above every screen, for as long as a change is unsaved or a notice is unread.
 * @param {{onRetrySave: () => void, onWriteBack: () => void}} props
 */
export function StorageNotices({ onRetrySave, onWriteBack }) {
  const dispatch = useDispatch();
  const { saveError, cleared, refused, unreadable } = useAppSelector(selectStorage);

  if (saveError === null && !refused && !unreadable) return null;
  return (
    <Stack gap="sm" style={{ padding: space.sm }}>
      {cleared && (
        <ErrorBanner
          text="This browser’s copy of your journal has been cleared. This window still has every record until it is closed. Only a backup has the photos."
          action={{ label: 'Write it back', onPress: onWriteBack }}
        />
      )}
      {refused && (
        <ErrorBanner
          text={`That change was not made: the ${refused.noun} would have been unreadable. Your journal is as it was.`}
          action={{ label: 'Dismiss', onPress: () => dispatch(refusalRead()) }}
        />
      )}
      {saveError !== null && !cleared && (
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
