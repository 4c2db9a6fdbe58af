import { useAppSelector } from '../../redux/hooks';
import { selectTastings } from '../../redux/records/selectors/tastings';
import { useAppNavigation } from '../shared/useAppNavigation';

/** @import { Tasting } from '../../redux/records/kinds/tastings' */

/** @param {{id: string}[]} records */
const idsOf = (records) => records.map(({ id }) => id);

/** Opens the list behind a figure. */
export function useLists() {
  const navigation = useAppNavigation();
  const tastings = useAppSelector(selectTastings);
  return {
    /** @type {(title: string, bottles: {id: string}[]) => void} */
    showBottles: (title, bottles) =>
      navigation.navigate('BottleList', { title, ids: idsOf(bottles) }),

    /** @type {(title: string, counted: (tasting: Tasting) => boolean) => void} */
    showTastings: (title, counted) =>
      navigation.navigate('TastingList', {
        title,
        ids: idsOf(tastings.filter(counted)),
      }),
  };
}
