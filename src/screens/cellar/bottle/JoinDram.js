import { useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/frames/Sheet';
import { MergeIcon } from '../../../components/icons';
import { Heading } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { dramJoined, joinableWith } from '../../../redux/features/cellar/joining';
import { filterBottles } from '../../../redux/features/cellar/search';
import { useAppSelector } from '../../../redux/hooks';
import { BottleRow } from '../../shared/bottles/BottleRow';
import { SearchList } from '../../shared/SearchList';
import { useSave } from '../../shared/useSave';

/** @import { Bottle } from '../../../redux/records/kinds/bottles' */

/** @type {(bottles: Bottle[], query: string) => Bottle[]} */
const filter = (bottles, query) => filterBottles(bottles, { query });

/** @param {{dram: Bottle, onClose: () => void}} props */
function JoinSheet({ dram, onClose }) {
  const save = useSave();
  const journal = useAppSelector((state) => state.journal);
  const others = useMemo(() => joinableWith(journal, dram), [dram, journal]);
  const [kept, setKept] = useState(/** @type {Bottle | null} */ (null));
  const render = useCallback(
    (/** @type {Bottle} */ bottle) => <BottleRow bottle={bottle} onPress={setKept} />,
    [],
  );
  /** @param {Bottle} other */
  function join(other) {
    onClose();
    void save(dramJoined(dram, other), `Joined with ${other.name}`, { undo: true });
  }
  return (
    <Sheet title="Which is the same whisky?" onClose={onClose}>
      {kept ? (
        <ScrollView contentContainerStyle={styles.question}>
          <Heading>{`Join ${dram.name} with ${kept.name}?`}</Heading>
          <Text tone="muted">
            {`The notes and pairings of both will be under ${kept.name}. Where both have a detail, that one’s stays. A second photo goes to Recently deleted.`}
          </Text>
          <Button label="Join" icon={MergeIcon} onPress={() => join(kept)} />
          <Button label="Choose another" variant="quiet" onPress={() => setKept(null)} />
        </ScrollView>
      ) : (
        <SearchList
          dense
          label="Search drams and bottles"
          items={others}
          filter={filter}
          render={render}
          nothing="No other dram or bottle matches."
        />
      )}
    </Sheet>
  );
}

/**
 * For a dram that the journal holds twice, as after a slip in its name.
 * @param {{dram: Bottle}} props
 */
export function JoinDram({ dram }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        label="Join with another"
        variant="quiet"
        icon={MergeIcon}
        onPress={() => setOpen(true)}
      />
      {open && <JoinSheet dram={dram} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  question: { alignSelf: 'center', maxWidth: 440, gap: space.md, padding: space.lg },
});
