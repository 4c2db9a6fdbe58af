import { routes as backup } from '../screens/backup/routes';
import { routes as cellar } from '../screens/cellar/routes';
import { routes as dashboard } from '../screens/dashboard/routes';
import { routes as blind } from '../screens/flights/blind/routes';
import { routes as flights } from '../screens/flights/routes';
import { routes as importing } from '../screens/import/routes';
import { routes as more } from '../screens/more/routes';
import { routes as pairings } from '../screens/pairings/routes';
import { routes as reference } from '../screens/reference/routes';
import { routes as tastings } from '../screens/tastings/routes';
import { routes as vocabulary } from '../screens/vocabulary/routes';
import { routes as wishes } from '../screens/wishes/routes';

/** @import { NavigatorScreenParams } from '@react-navigation/native' */
/** @import { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack' */

/**
 * The names of a feature's screens, whose components stand in `screens.js`.
 * @template Params
 * @typedef {Record<'pages' | 'forms', (keyof Params)[]>} FeatureRoutes
 */

const FEATURES = [
  backup,
  blind,
  cellar,
  dashboard,
  flights,
  importing,
  more,
  pairings,
  reference,
  tastings,
  vocabulary,
  wishes,
];

/** In every tab's stack, so that Back always returns to where the user came from. */
export const PAGES = FEATURES.flatMap(({ pages }) => /** @type {ScreenName[]} */ (pages));

/** Above the tabs. */
export const FORMS = FEATURES.flatMap(({ forms }) => /** @type {ScreenName[]} */ (forms));

/**
 * Every screen's parameters.
 * @typedef {{Tabs: NavigatorScreenParams<TabRoutes> | undefined}
 *   & import('../screens/backup/routes').Params
 *   & import('../screens/flights/blind/routes').Params
 *   & import('../screens/cellar/routes').Params
 *   & import('../screens/dashboard/routes').Params
 *   & import('../screens/flights/routes').Params
 *   & import('../screens/import/routes').Params
 *   & import('../screens/more/routes').Params
 *   & import('../screens/pairings/routes').Params
 *   & import('../screens/reference/routes').Params
 *   & import('../screens/tastings/routes').Params
 *   & import('../screens/vocabulary/routes').Params
 *   & import('../screens/wishes/routes').Params
 * } Routes
 */

/**
 * @typedef {Record<`${'Cellar' | 'Tastings' | 'Flights' | 'Dashboard' | 'More'}Tab`,
 *   {screen: string, params?: object, pop?: boolean, initial?: boolean} | undefined>} TabRoutes
 */

/** @typedef {Exclude<keyof Routes, 'Tabs'>} ScreenName */

/** @typedef {NativeStackNavigationProp<Routes>} Navigation */

/**
 * @template {keyof Routes} Name
 * @typedef {NativeStackScreenProps<Routes, Name>} ScreenProps
 */
