import { createContext, useContext } from 'react';
import { Platform, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

export const light = {
  ground: '#F4EEE2',
  surface: '#FDFAF3',
  line: '#E0D5C2',
  /** Around a chip, which may lie on a card of its own color. */
  rim: '#D3C5AE',
  outline: '#8C7F80',
  ink: '#2B2126',
  muted: '#665860',
  accent: '#69335F',
  onAccent: '#FDFAF3',
  accentSoft: '#EADBE3',
  /** Behind a checkbox's mark, which is always white. */
  tick: '#69335F',
  spirit: '#B8701A',
  /** A drawn bottle: its empty glass, its cork, and its spirit until a note names the color. */
  glass: '#E9E1D2',
  cork: '#A67C52',
  dram: '#D9A048',
  /** The card that opens the dashboard and a year. */
  cover: '#562A4E',
  onCover: '#FDFAF3',
  spiritOnCover: '#EBAE4B',
  /** With `spirit` and `accent`, the colors of a chart's series. */
  loch: '#1F6B8C',
  moss: '#4C7A2E',
  rust: '#B5402F',
  good: '#3D6435',
  warn: '#7D5200',
  bad: '#A3281F',
  badSoft: '#F8DFD8',
  scrim: 'rgba(28, 22, 25, 0.6)',
};

/** @type {typeof light} */
const dark = {
  ground: '#1C1619',
  surface: '#2A2226',
  line: '#40343A',
  rim: '#62535A',
  outline: '#8F8188',
  ink: '#F3EADC',
  muted: '#BCAEB0',
  accent: '#D3B0C8',
  onAccent: '#2A1226',
  accentSoft: '#46303F',
  tick: '#A56899',
  spirit: '#E3A23C',
  glass: '#3A3035',
  cork: '#B58B60',
  dram: '#CF9640',
  cover: '#46303F',
  onCover: '#F3EADC',
  spiritOnCover: '#E3A23C',
  loch: '#6DBBDD',
  moss: '#9BCB74',
  rust: '#F08672',
  good: '#A5CD96',
  warn: '#EBC06A',
  bad: '#FFAA9E',
  badSoft: '#4A2420',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** @typedef {keyof typeof light} Tone */

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { field: 14, card: 22, round: 999 };

/** The least size of anything that can be tapped. */
export const TOUCH = 44;
export const MAX_TEXT_SCALE = 2;

/** For a script that Cabin lacks, a browser would pick a serif. */
const FALLBACK = Platform.OS === 'web' ? ', sans-serif' : '';
const fonts = { regular: `Cabin-Regular${FALLBACK}`, strong: `Cabin-SemiBold${FALLBACK}` };

export const type = StyleSheet.create({
  figure: { fontFamily: fonts.strong, fontSize: 48, lineHeight: 56 },
  display: { fontFamily: fonts.strong, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: fonts.strong, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.strong, fontSize: 19, lineHeight: 25 },
  strong: { fontFamily: fonts.strong, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
});

const WIDE_FROM = 740;

const Colors = createContext(light);
const WideWindow = createContext(false);

/** True inside a part of a wide window that has only a phone's room. */
export const InPane = createContext(false);

/**
 * Follows the system's light or dark setting and the window's width once, rather than in every piece of text.
 * @param {{children: import('react').ReactNode}} props
 */
export function ThemeProvider({ children }) {
  const colors = useColorScheme() === 'dark' ? dark : light;
  const wide = useWindowDimensions().width >= WIDE_FROM;
  return (
    <Colors value={colors}>
      <WideWindow value={wide}>{children}</WideWindow>
    </Colors>
  );
}

export const useColors = () => useContext(Colors);

/**
 * A palette as ready styles, by tone. A browser turns each into a class once, whereas it works out
 * an inline color again for every element.
 * @param {typeof light} colors
 */
function paintOf(colors) {
  const as = (/** @type {string} */ property) =>
    /** @type {Record<Tone, {}>} */ (
      StyleSheet.create(
        Object.fromEntries(
          Object.entries(colors).map(([tone, color]) => [tone, { [property]: color }]),
        ),
      )
    );
  return { text: as('color'), fill: as('backgroundColor') };
}

/** @type {Map<typeof light, ReturnType<typeof paintOf>>} Only the palette in use is made. */
const paints = new Map();

/** For the parts of which a screen holds dozens. */
export function usePaint() {
  const colors = useColors();
  const paint = paints.get(colors) ?? paintOf(colors);
  paints.set(colors, paint);
  return paint;
}

export const useIsDark = () => useColors() === dark;

export const useIsWideWindow = () => useContext(WideWindow);

/** Whether there is room for two columns. */
export function useIsWide() {
  const inPane = useContext(InPane);
  return useIsWideWindow() && !inPane;
}
