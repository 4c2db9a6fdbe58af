import { useAppNavigation } from '../shared/useAppNavigation';

/** @import { BottleQuery, TastingQuery } from '../../redux/features/dashboard/lists' */

/** Opens the list behind a figure. */
export function useLists() {
  const navigation = useAppNavigation();
  return {
    /** @type {(title: string, query: BottleQuery) => void} */
    showBottles: (title, query) => navigation.navigate('CountedBottles', { title, query }),
    /** @type {(title: string, query: TastingQuery) => void} */
    showTastings: (title, query) => navigation.navigate('CountedTastings', { title, query }),
  };
}
