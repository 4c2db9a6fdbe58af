import {
  ArchiveIcon,
  ArchiveRestoreIcon,
  ShareIcon,
  SmartphoneIcon,
  SquarePlusIcon,
} from '../../components/icons';
import { Card, Row, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { useColors } from '../../components/theme';
import { useAppSelector } from '../../redux/hooks';
import { countRecords } from '../../redux/records/journal/journal';
import { BackupButton } from '../backup/BackUp';

export const WHY_HOME_SCREEN =
  'Safari erases a site’s data after a week without a visit. On your Home Screen the journal is kept, and opens offline.';

/** @param {{icon: import('../../components/icons').Icon, children: string}} props */
function Step({ icon: Glyph, children }) {
  const { accent } = useColors();
  return (
    <Row top gap="md">
      <Glyph size={22} color={accent} />
      <Stack grow>
        <Text>{children}</Text>
      </Stack>
    </Row>
  );
}

/** The app on the Home Screen has storage of its own, so any records move there by a backup. */
export function HomeScreenSteps() {
  const hasRecords = useAppSelector((state) => countRecords(state.journal) > 0);
  const adding = (
    <>
      <Step icon={ShareIcon}>Tap Share, in the browser’s bar or its ••• menu.</Step>
      <Step icon={SquarePlusIcon}>Choose Add to Home Screen.</Step>
      <Step icon={SmartphoneIcon}>Open Whisky Journal from your Home Screen.</Step>
    </>
  );
  if (!hasRecords) return <Card>{adding}</Card>;
  return (
    <>
      <Card title="1. Back up">
        <Step icon={ArchiveIcon}>
          The app starts empty there. Make a backup, and choose Save to Files.
        </Step>
        <BackupButton />
      </Card>
      <Card title="2. Install">{adding}</Card>
      <Card title="3. Restore">
        <Step icon={ArchiveRestoreIcon}>
          There, tap Restore a backup and pick the file. From then on, use only that app.
        </Step>
      </Card>
    </>
  );
}
