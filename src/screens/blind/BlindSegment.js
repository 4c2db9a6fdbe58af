import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

/** @param {{header: import('react').ReactNode}} props */
export function BlindSegment({ header }) {
  return (
    <Screen>
      {header}
      <EmptyState
        title="Taste without the label"
        text="Two to six bottles are shuffled into lettered glasses. You guess region, cask, strength, age and bottle, then see how close you came."
      />
    </Screen>
  );
}
