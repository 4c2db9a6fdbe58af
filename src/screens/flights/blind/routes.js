import { GuessScreen } from './guess/GuessScreen';
import { KeyScreen } from './key/KeyScreen';
import { PastRoundsScreen } from './list/PastRoundsScreen';
import { RoundScreen } from './round/RoundScreen';
import { SetUpScreen } from './setUp/SetUpScreen';
import { TurnScreen } from './table/TurnScreen';

/**
 * @typedef {object} Params
 * @property {import('../../../redux/features/blind/thunks').Origin | undefined} BlindSetUp
 * @property {{id: string}} BlindRound
 * @property {{id: string}} BlindKey
 * @property {{id: string, personId: string | null}} BlindTurn The owner has no `personId`.
 * @property {{id: string, glass: number, personId?: string | null}} BlindGuess
 * @property {undefined} PastRounds
 */

export const routes = {
  pages: {
    BlindSetUp: () => SetUpScreen,
    BlindRound: () => RoundScreen,
    PastRounds: () => PastRoundsScreen,
  },
  forms: { BlindKey: () => KeyScreen, BlindTurn: () => TurnScreen, BlindGuess: () => GuessScreen },
};
