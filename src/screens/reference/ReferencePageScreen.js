import { useCallback } from 'react';
import { List } from '../../components/frames/List';
import { Screen } from '../../components/frames/Screen';
import { Heading, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { joinFacts, plural } from '../../redux/common/text';
import {
  selectBottlesByFamily,
  selectRatingsOfFamily,
} from '../../redux/features/cellar/caskFamily';
import { useAppSelector } from '../../redux/hooks';
import { meanOf } from '../../redux/records/selectors/tastings';
import { FAMILY_PAGES } from '../../redux/whisky/reference/families';
import { PAGES } from '../../redux/whisky/reference/pages';
import { BottleRow } from '../shared/bottles/BottleRow';
import { Article } from './Article';

/** @import { ScreenProps } from '../../navigation/routes' */
/** @import { Bottle } from '../../redux/records/kinds/bottles' */
/** @import { Page } from '../../redux/whisky/reference/pages' */

/**
 * A family's text, over the user's own bottles of that family.
 * @param {{page: Page, onOpen: (bottle: Bottle) => void}} props
 */
function FamilyPage({ page, onOpen }) {
  const bottles = useAppSelector(selectBottlesByFamily)[page.id] ?? [];
  const ratings = useAppSelector((state) => selectRatingsOfFamily(state, page.id));
  const render = useCallback(
    (/** @type {Bottle} */ bottle) => (
      <BottleRow bottle={bottle} onPress={onOpen}>
        <Text variant="small" tone="muted">
          {bottle.caskType}
        </Text>
      </BottleRow>
    ),
    [onOpen],
  );
  const rating = ratings.count
    ? `average rating ${meanOf(ratings)} from ${plural(ratings.count, 'tasting')}`
    : 'no tastings yet';

  return (
    <List
      dense
      items={bottles}
      render={render}
      header={
        <>
          <Article page={page} />
          <Stack gap="xs" style={{ marginTop: space.md }}>
            <Heading>In your journal</Heading>
            <Text tone="muted">
              {bottles.length + ratings.count
                ? joinFacts(plural(bottles.length, 'bottle'), rating)
                : `Nothing yet. A bottle shows here when its cask names ${page.id}.`}
            </Text>
          </Stack>
        </>
      }
    />
  );
}

/** @param {ScreenProps<'ReferencePage'>} props */
export function ReferencePageScreen({ navigation, route }) {
  const page = PAGES[route.params.id];
  const isFamily = FAMILY_PAGES.includes(page);
  const open = useCallback(
    (/** @type {{id: string}} */ { id }) => navigation.push('Bottle', { id }),
    [navigation],
  );
  return (
    <Screen title={page.title} onBack={navigation.goBack} scroll={!isFamily}>
      {isFamily ? <FamilyPage page={page} onOpen={open} /> : <Article page={page} />}
    </Screen>
  );
}
