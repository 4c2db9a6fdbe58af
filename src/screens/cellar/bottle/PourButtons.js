import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, BUTTON_HEIGHT, IconButton } from '../../../components/Button';
import { ChevronUpIcon } from '../../../components/icons';
import { Dialog } from '../../../components/overlays/Dialog';
import { space, usePaint } from '../../../components/theme';
import { formatVolume } from '../../../redux/common/volume';
import { given, nextPourMl, poured } from '../../../redux/features/cellar/pouring';
import { useAppSelector } from '../../../redux/hooks';
import { selectSettings } from '../../../redux/records/journal/settings';
import { levelAfterPour } from '../../../redux/records/kinds/bottleLevel';
import { selectPeople } from '../../../redux/records/selectors/people';
import { useSave } from '../../shared/useSave';
import { PourDialog } from './PourDialog';

/**
 * The usual pour in one tap, and any other one step further. A sealed bottle asks first.
 * @param {{bottle: import('../../../redux/records/kinds/bottles').Bottle}} props One with some left.
 */
export function PourButtons({ bottle }) {
  const { fill } = usePaint();
  const save = useSave();
  const { pourMl, volumeUnit } = useAppSelector(selectSettings);
  const people = useAppSelector(selectPeople);
  const [asking, setAsking] = useState(/** @type {'opening' | 'amount' | null} */ (null));
  const usual = nextPourMl(bottle, pourMl);
  const sealed = bottle.keepSealed ? 'You meant to keep it sealed.' : 'It is still sealed.';
  const warning = bottle.status === 'sealed' ? sealed : undefined;

  /** @type {(ml: number, to?: string) => void} */
  function pour(ml, to) {
    const amount = formatVolume(ml, volumeUnit);
    const done = to ? `Gave ${amount} to ${to}` : `Poured ${amount}`;
    const text = levelAfterPour(bottle, ml) === 0 ? `${done}. That was the last of it.` : done;
    void save(to ? given(bottle, ml, to, people) : poured(bottle, ml), text, { undo: true });
  }

  return (
    <View style={[styles.pair, fill.accentSoft]}>
      <Button
        grow
        label={`Pour ${formatVolume(usual, volumeUnit)}`}
        variant="quiet"
        onPress={() => (warning ? setAsking('opening') : pour(usual))}
      />
      <View style={[styles.rule, fill.ground]} />
      <IconButton
        label="Another amount, or a gift"
        icon={ChevronUpIcon}
        onPress={() => setAsking('amount')}
      />
      {asking === 'opening' && (
        <Dialog
          title={`Open ${bottle.name}?`}
          message={warning}
          actions={[{ label: 'Open and pour', onPress: () => pour(usual) }]}
          onClose={() => setAsking(null)}
        />
      )}
      {asking === 'amount' && (
        <PourDialog
          bottle={bottle}
          usualMl={usual}
          warning={warning}
          onPour={pour}
          onClose={() => setAsking(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {
    flexGrow: 1,
    flexDirection: 'row',
    maxWidth: '100%',
    paddingLeft: space.sm,
    paddingRight: 2,
    borderRadius: BUTTON_HEIGHT / 2,
  },
  rule: { width: 2, marginLeft: space.xs },
});
