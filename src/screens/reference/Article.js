import { View } from 'react-native';
import { BarList } from '../../components/charts/BarList';
import { Card, Columns, Heading, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { useIsWide } from '../../components/theme';
import { PageLinks } from './PageLinks';

/** @import { Page } from '../../redux/whisky/reference/pages' */

/** @param {[string, number[]]} size */
const sizeBar = ([label, range]) => ({
  label,
  value: Math.max(...range),
  text: `${range.join('–')} litres`,
});

/**
 * The text of a page, in two columns on a tablet.
 * @param {{page: Page}} props
 */
export function Article({ page }) {
  const wide = useIsWide();
  const related = (
    <Stack gap="sm">
      <Heading>See also</Heading>
      <PageLinks ids={page.related} />
    </Stack>
  );
  return (
    <Columns>
      <Stack gap="xl">
        <Stack gap="sm">
          <Text variant="title">{page.summary}</Text>
          <Text>{page.intro}</Text>
        </Stack>
        {wide && related}
      </Stack>
      <Stack gap="lg">
        {page.sections.map(({ title, text, terms, litres }) => (
          <Card key={title} title={title}>
            {text ? <Text>{text}</Text> : null}
            {terms && <Terms terms={terms} />}
            {litres && <BarList name={title} bars={Object.entries(litres).map(sizeBar)} />}
          </Card>
        ))}
        {!wide && related}
      </Stack>
    </Columns>
  );
}

/** @param {{terms: Record<string, string>}} props */
function Terms({ terms }) {
  return Object.entries(terms).map(([term, meaning]) => (
    <View key={term} accessible>
      <Text variant="strong">{term}</Text>
      <Text tone="muted">{meaning}</Text>
    </View>
  ));
}
