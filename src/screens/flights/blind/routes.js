import { GuessScreen } from './guess/GuessScreen';
import { KeyScreen } from './key/KeyScreen';
import { PastRoundsScreen } from './list/PastRoundsScreen';
import { RoundScreen } from './round/RoundScreen';
import { SetUpScreen } from './setUp/SetUpScreen';

/**
 * @typedef {object} Params
 * @property {{planId: string} | undefined} BlindSetUp Starts with that plan's bottles and evening.
 * @property {{id: string}} BlindRound
 * @property {{id: string}} BlindKey
 * @property {{id: string, glass: number}} BlindGuess
 * @property {undefined} PastRounds
 */

export const routes = {
  pages: {
    BlindSetUp: () => SetUpScreen,
    BlindRound: () => RoundScreen,
    PastRounds: () => PastRoundsScreen,
  },
  forms: { BlindKey: () => KeyScreen, BlindGuess: () => GuessScreen },
};
