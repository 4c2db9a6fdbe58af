import { Screen } from '../../components/frames/Screen';
import { Columns, Heading, Stack } from '../../components/layout';
import { LinkCard } from '../../components/LinkCard';
import { Text } from '../../components/Text';
import { FAMILY_PAGES } from '../../redux/whisky/reference/families';
import { TOPIC_PAGES } from '../../redux/whisky/reference/pages';

/** @import { ScreenProps } from '../../navigation/routes' */

const PARTS = { 'Cask families': FAMILY_PAGES, Maturation: TOPIC_PAGES };

/** @param {ScreenProps<'Reference'>} props */
export function ReferenceScreen({ navigation }) {
  return (
    <Screen title="Cask reference" onBack={navigation.goBack}>
      <Columns>
        {Object.entries(PARTS).map(([part, pages]) => (
          <Stack key={part} gap="sm">
            <Heading>{part}</Heading>
            {pages.map(({ id, title, summary }) => (
              <LinkCard key={id} onPress={() => navigation.navigate('ReferencePage', { id })}>
                <Text variant="strong">{title}</Text>
                <Text variant="small" tone="muted">
                  {summary}
                </Text>
              </LinkCard>
            ))}
          </Stack>
        ))}
      </Columns>
    </Screen>
  );
}
