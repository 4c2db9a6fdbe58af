import { useScrollToTop } from '@react-navigation/native';
import { createContext, useContext, useEffect, useRef } from 'react';
import { InNavigator } from './InNavigator';
import { space } from './theme';

/** @import { RefObject } from 'react' */
/** @import { ScrollView, View } from 'react-native' */

/** @typedef {{of: Parameters<typeof useScrollToTop>[0]}} TopProps */
/** @typedef {ScrollView & {getInnerViewRef(): View}} ScrollViewWithContent Its types lack that method. */

/** The scroll view of the screen around a component. */
export const Scroller = createContext(/** @type {RefObject<ScrollView | null> | null} */ (null));

/**
 * Gives the ref for a view that is scrolled to the top of its screen for each new `request`.
 * @param {object} [request]
 */
export function useScrollIntoView(request) {
  const scroller = useContext(Scroller);
  const view = useRef(/** @type {View | null} */ (null));
  useEffect(() => {
    if (!request) return undefined;
    // A frame later, a view that has only just mounted has its place.
    const frame = requestAnimationFrame(() => {
      const screen = /** @type {ScrollViewWithContent | null | undefined} */ (scroller?.current);
      if (!screen) return;
      view.current?.measureLayout(screen.getInnerViewRef(), (_, top) =>
        screen.scrollTo({ y: Math.max(0, top - 4 * space.xl) }),
      );
    });
    return () => cancelAnimationFrame(frame);
  }, [request, scroller]);
  return view;
}

/** @param {TopProps} props */
function TabListener({ of }) {
  useScrollToTop(of);
  return null;
}

/**
 * Scrolls a tab's first screen to its top on a second tap of the tab.
 * @param {TopProps} props
 */
export function TopOnTabPress({ of }) {
  return (
    <InNavigator>
      <TabListener of={of} />
    </InNavigator>
  );
}
