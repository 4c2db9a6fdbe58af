/** @import { NavigatorScreenParams } from '@react-navigation/native' */
/** @import { NativeStackScreenProps } from '@react-navigation/native-stack' */
/** @import { ThemeId } from '../redux/planner/themes' */
/** @import { NoteLinks } from '../redux/tastings/form' */

/**
 * Every screen and its parameters. One list serves all stacks, since a screen that its own stack
 * lacks is looked up in the stacks around it.
 * @typedef {object} Routes
 * @property {NavigatorScreenParams<TabRoutes> | undefined} Tabs
 * @property {undefined} Cellar
 * @property {{id: string}} Bottle
 * @property {{id: string} | undefined} BottleForm
 * @property {undefined} Tastings
 * @property {{id: string}} Tasting
 * @property {undefined} ChooseBottle
 * @property {NoteLinks} TastingForm
 * @property {undefined} Flights
 * @property {{id: string, theme?: ThemeId}} Plan With a theme, a proposal that is not saved yet.
 * @property {undefined} More
 * @property {undefined} Dilution
 */

/** @typedef {Record<'CellarTab' | 'TastingsTab' | 'FlightsTab' | 'MoreTab', {screen: string, pop?: boolean} | undefined>} TabRoutes */

/**
 * @template {keyof Routes} Name
 * @typedef {NativeStackScreenProps<Routes, Name>} ScreenProps
 */

export {};
