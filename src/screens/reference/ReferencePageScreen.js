import { useCallback } from 'react';
import { Screen } from '../../components/Screen';
import { FAMILY_PAGES } from '../../redux/reference/families';
import { PAGES } from '../../redux/reference/pages';
import { Article } from './Article';
import { FamilyPage } from './FamilyPage';

/** @import { ScreenProps } from '../../navigation/routes' */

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
