import { useCallback } from 'react';
import { Heading, Stack } from '../../components/layout';
import { List } from '../../components/List';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { plural } from '../../redux/common/text';
import { useAppSelector } from '../../redux/hooks';
import { selectBottlesByFamily, selectRatingsOfFamily } from '../../redux/reference/selectors';
import { meanOf } from '../../redux/tastings/rating';
import { BottleRow } from '../cellar/BottleRow';
import { joinFacts } from '../shared/joinFacts';
import { Article } from './Article';

/** @import { Bottle } from '../../redux/bottles/kind' */
/** @import { Page } from '../../redux/reference/pages' */

/**
 * A family's text, over the user's own bottles of that family.
 * @param {{page: Page, onOpen: (bottle: Bottle) => void}} props
 */
export function FamilyPage({ page, onOpen }) {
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
