import { useCallback, useMemo, useState } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/frames/Sheet';
import { MergeIcon } from '../../../components/icons';
import { Dialog } from '../../../components/overlays/Dialog';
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
    void save(dramJoined(journal, dram, other), `Joined with ${other.name}`, { undo: true });
  }
  return (
    <Sheet title="Which is the same whisky?" onClose={onClose}>
      <SearchList
        dense
        label="Search drams and bottles"
        items={others}
        filter={filter}
        render={render}
        nothing="No other dram or bottle matches."
      />
      {kept && (
        <Dialog
          title={`Join with ${kept.name}?`}
          message={`The notes and pairings of both will be under ${kept.name}. Where both have a detail or a photo, that one’s stays.`}
          actions={[{ label: 'Join', onPress: () => join(kept) }]}
          onClose={() => setKept(null)}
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
