import { useCallback } from 'react';
import { Screen } from '../../../components/frames/Screen';
import { newDramLinks } from '../../../redux/features/tastings/drams';
import { newNoteLinks } from '../../../redux/features/tastings/form';
import { DramPicker } from '../parts/DramPicker';

/** @param {import('../../../navigation/routes').ScreenProps<'ChooseBottle'>} props */
export function ChooseBottleScreen({ navigation }) {
  const choose = useCallback(
    (/** @type {{id: string, name: string}} */ bottle) =>
      navigation.replace('TastingForm', newNoteLinks(bottle)),
    [navigation],
  );
  return (
    <Screen modal title="What is in the glass?" onBack={navigation.goBack} scroll={false}>
      <DramPicker
        hint="At a bar or at a friend’s? Type the name of any dram. It need not be in your cellar."
        verb="Taste"
        onPick={choose}
        onNew={(name) => navigation.replace('TastingForm', newDramLinks(name))}
      />
    </Screen>
  );
}
