import { DropletIcon } from '../../components/icons';
import { Columns, Stack } from '../../components/layout';
import { LinkCard } from '../../components/LinkCard';
import { Screen, TabTitle } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useColors } from '../../components/theme';
import { ExportCard } from './ExportCard';
import { SettingsCard } from './SettingsCard';

/** @param {import('../../navigation/routes').ScreenProps<'More'>} props */
export function MoreScreen({ navigation }) {
  const { accent } = useColors();
  return (
    <Screen>
      <TabTitle title="More" />
      <Columns>
        <Stack gap="lg">
          <LinkCard
            before={<DropletIcon size={26} color={accent} />}
            onPress={() => navigation.navigate('Dilution')}
          >
            <Text variant="heading">Dilution calculator</Text>
            <Text variant="small" tone="muted">
              How much water a strong pour needs.
            </Text>
          </LinkCard>
          <ExportCard />
        </Stack>
        <SettingsCard />
      </Columns>
    </Screen>
  );
}
