// Every screen but the cellar's list, under the name of its route. See `later.js`.
export { RecentlyDeletedScreen as RecentlyDeleted } from '../screens/backup/RecentlyDeletedScreen';
export {
  RestoreScreen as OpenedBackup,
  RestoreScreen as Restore,
} from '../screens/backup/RestoreScreen';
export { BottleDetail, BottleScreen as Bottle } from '../screens/cellar/bottle/BottleDetail';
export { FillInDetailsScreen as FillInDetails } from '../screens/cellar/details/FillInDetailsScreen';
export { BottleFormScreen as BottleForm } from '../screens/cellar/form/BottleFormScreen';
export { CountedBottlesScreen as CountedBottles } from '../screens/dashboard/CountedBottlesScreen';
export { CountedTastingsScreen as CountedTastings } from '../screens/dashboard/CountedTastingsScreen';
export { DashboardScreen as Dashboard } from '../screens/dashboard/DashboardScreen';
export { YearScreen as Year } from '../screens/dashboard/YearScreen';
export { GuessScreen as BlindGuess } from '../screens/flights/blind/guess/GuessScreen';
export { KeyScreen as BlindKey } from '../screens/flights/blind/key/KeyScreen';
export { PastRoundsScreen as PastRounds } from '../screens/flights/blind/list/PastRoundsScreen';
export { RoundScreen as BlindRound } from '../screens/flights/blind/round/RoundScreen';
export { SetUpScreen as BlindSetUp } from '../screens/flights/blind/setUp/SetUpScreen';
export { TurnScreen as BlindTurn } from '../screens/flights/blind/table/TurnScreen';
export { PeopleScreen as People } from '../screens/flights/club/PeopleScreen';
export { PersonScreen as Person } from '../screens/flights/club/PersonScreen';
export { ResultScreen as Result } from '../screens/flights/club/ResultScreen';
export { ScoresScreen as Scores } from '../screens/flights/club/ScoresScreen';
export { CompareScreen as Compare } from '../screens/flights/compare/CompareScreen';
export { FlightsScreen as Flights } from '../screens/flights/list/FlightsScreen';
export { NewLineupScreen as NewLineup } from '../screens/flights/picker/NewLineupScreen';
export { PlanScreen as Plan } from '../screens/flights/plan/PlanScreen';
export { ImportScreen as Import } from '../screens/import/ImportScreen';
export { InstallScreen as Install } from '../screens/install/InstallScreen';
export { DilutionScreen as Dilution } from '../screens/more/DilutionScreen';
export { MoreScreen as More } from '../screens/more/MoreScreen';
export { PairingFormScreen as PairingForm } from '../screens/pairings/PairingFormScreen';
export { PairingsScreen as Pairings } from '../screens/pairings/PairingsScreen';
export { ReferencePageScreen as ReferencePage } from '../screens/reference/ReferencePageScreen';
export { ReferenceScreen as Reference } from '../screens/reference/ReferenceScreen';
export { ChooseBottleScreen as ChooseBottle } from '../screens/tastings/form/ChooseBottleScreen';
export { TastingFormScreen as TastingForm } from '../screens/tastings/form/TastingFormScreen';
export { TastingScreen as Tasting } from '../screens/tastings/list/TastingDetail';
export { TastingListScreen as TastingList } from '../screens/tastings/list/TastingListScreen';
export { TastingsScreen as Tastings } from '../screens/tastings/list/TastingsScreen';
export { TermFormScreen as TermForm } from '../screens/vocabulary/TermFormScreen';
export { VocabularyScreen as Vocabulary } from '../screens/vocabulary/VocabularyScreen';
export { WishFormScreen as WishForm } from '../screens/wishes/WishFormScreen';
export { WishlistScreen as Wishlist } from '../screens/wishes/WishlistScreen';
