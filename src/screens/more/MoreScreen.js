import { Screen, TabTitle } from '../../components/frames/Screen';
import {
  BookOpenIcon,
  DropletIcon,
  HeartIcon,
  TagIcon,
  TrashIcon,
  UtensilsIcon,
} from '../../components/icons';
import { Card, Columns, Stack } from '../../components/layout';
import { MenuRow } from '../../components/MenuRow';
import { KEPT_DAYS } from '../../redux/records/kinds/deletions';
import { BackupRow } from '../backup/BackUp';
import { RestoreRow } from '../backup/RestoreButton';
import { ImportRow } from '../import/ImportButton';
import { InstallRow } from '../install/InstallScreen';
import { ExportCard } from './ExportCard';
import { SettingsCard } from './SettingsCard';

/** @param {import('../../navigation/routes').ScreenProps<'More'>} props */
export function MoreScreen({ navigation }) {
  return (
    <Screen>
      <TabTitle title="More" />
      <Columns>
        <Stack gap="lg">
          <Card title="Lists" gap="xs">
            <MenuRow
              icon={HeartIcon}
              title="Wishlist"
              note="Bottles to look out for"
              onPress={() => navigation.navigate('Wishlist')}
            />
            <MenuRow
              icon={UtensilsIcon}
              title="Pairings"
              note="Food, cigars and music"
              onPress={() => navigation.navigate('Pairings')}
            />
            <MenuRow
              icon={TagIcon}
              title="Vocabulary"
              note="Words for your notes"
              onPress={() => navigation.navigate('Vocabulary')}
            />
          </Card>
          <Card title="Tools" gap="xs">
            <MenuRow
              icon={DropletIcon}
              title="Dilution calculator"
              note="How much water a strong pour needs"
              onPress={() => navigation.navigate('Dilution')}
            />
            <MenuRow
              icon={BookOpenIcon}
              title="Cask reference"
              note="Wood, sizes and maturation"
              onPress={() => navigation.navigate('Reference')}
            />
          </Card>
        </Stack>
        <Stack gap="lg">
          <Card title="Your journal" gap="xs">
            <InstallRow />
            <BackupRow />
            <RestoreRow />
            <ImportRow />
            <ExportCard />
            <MenuRow
              icon={TrashIcon}
              title="Recently deleted"
              note={`Kept for ${KEPT_DAYS} days`}
              onPress={() => navigation.navigate('RecentlyDeleted')}
            />
          </Card>
          <SettingsCard />
        </Stack>
      </Columns>
    </Screen>
  );
}
