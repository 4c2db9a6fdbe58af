import { useState } from 'react';
import { Screen } from '../../../components/frames/Screen';
import { AboveKeyboard } from '../../../components/keyboard';
import { newId } from '../../../redux/common/collections';
import { ownPlan } from '../../../redux/features/flights/revise';
import { firstNameOf, planAdded } from '../../../redux/features/flights/save';
import { OWN_LINEUP } from '../../../redux/features/planner/themes';
import { useAppSelector } from '../../../redux/hooks';
import { selectSettings } from '../../../redux/records/journal/settings';
import { selectBottlesById } from '../../../redux/records/selectors/bottles';
import { useLeaveGuard } from '../../shared/useLeaveGuard';
import { useSave } from '../../shared/useSave';
import { BottlePicker } from './BottlePicker';

/** @import { BottleWithAbv } from '../../../redux/records/kinds/bottles' */

const KINDS = {
  planned: { title: OWN_LINEUP, confirm: 'Save plan', saved: 'Plan saved', page: 'Plan' },
  comparative: {
    title: 'New comparison',
    confirm: 'Compare',
    saved: 'Comparison saved',
    page: 'Compare',
  },
};

/**
 * Makes a flight of bottles that the user picks, and saves it under the day's name.
 * @param {import('../../../navigation/routes').ScreenProps<'NewLineup'>} props
 */
export function NewLineupScreen({ navigation, route }) {
  const { kind } = route.params;
  const { title, confirm, saved, page } = KINDS[kind];
  const save = useSave();
  const bottlesById = useAppSelector(selectBottlesById);
  const { pourMl } = useAppSelector(selectSettings);
  const [id] = useState(newId);
  const [picked, setPicked] = useState(/** @type {BottleWithAbv[]} */ ([]));
  const { leave, question } = useLeaveGuard(picked.length > 0);

  /** @param {BottleWithAbv[]} pours */
  function create(pours) {
    const plan = ownPlan(pours, pourMl);
    void save(planAdded({ id, kind, name: firstNameOf(plan, kind) }, plan, bottlesById), saved);
    const params = { screen: page, params: { id } };
    leave(() => navigation.popTo('Tabs', { screen: 'FlightsTab', params }));
  }

  return (
    <AboveKeyboard style={{ flex: 1 }}>
      <Screen modal title={title} onBack={navigation.goBack} scroll={false}>
        <BottlePicker confirmLabel={confirm} onChange={setPicked} onDone={create} />
        {question}
      </Screen>
    </AboveKeyboard>
  );
}
