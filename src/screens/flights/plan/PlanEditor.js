import { useState } from 'react';
import { Button, IconButton } from '../../../components/Button';
import { Screen } from '../../../components/frames/Screen';
import { ShuffleIcon, UndoIcon } from '../../../components/icons';
import { Columns, Stack } from '../../../components/layout';
import { useAnnouncement } from '../../../components/LiveText';
import { useToast } from '../../../components/overlays/Toast';
import { Text } from '../../../components/Text';
import { useScreenOn } from '../../../components/useScreenOn';
import { today } from '../../../redux/common/dates';
import { listWords } from '../../../redux/common/text';
import { selectIsSaved } from '../../../redux/device/storage/status';
import { firstNameOf, nameFor } from '../../../redux/features/flights/save';
import { selectTasted } from '../../../redux/features/flights/selectors';
import { without } from '../../../redux/features/planner/lineup';
import { namesOf } from '../../../redux/features/planner/pour';
import { useAppSelector } from '../../../redux/hooks';
import { MatButtons } from '../../pdf/PdfButtons';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { useLeaveGuard } from '../../shared/useLeaveGuard';
import { CompareButton } from '../parts/CompareButton';
import { MarkDone } from '../parts/MarkDone';
import { PourTasting } from '../parts/PourTasting';
import { NameDialog, RenamePlan } from '../parts/RenamePlan';
import { ReportCards, Verdict } from '../parts/ReportCards';
import { TableScores } from '../parts/TableScores';
import { DeletePlan } from './DeletePlan';
import { Gaps } from './Gaps';
import { Lineup } from './Lineup';
import { PlanSetup } from './PlanSetup';
import { usePlan } from './usePlan';

/** @import { Flight } from '../../../redux/records/kinds/flights' */

/** @param {{planId: string}} props */
function PourBlindButton({ planId }) {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Pour it blind"
      variant="secondary"
      icon={ShuffleIcon}
      onPress={() => navigation.navigate('BlindSetUp', { planId })}
    />
  );
}

/** @param {{flight: Flight, pours: import('../../../redux/features/planner/pour').Pour[]}} props */
function SwappedOut({ flight, pours }) {
  const tasted = useAppSelector((state) => selectTasted(state, flight));
  const names = namesOf(without(tasted, pours));
  return (
    names.length > 0 && (
      <Text variant="small" tone="muted">
        Tasted earlier, and still in the ranking: {listWords(names)}.
      </Text>
    )
  );
}

function SavedState() {
  const isSaved = useAppSelector(selectIsSaved);
  return <Button label={isSaved ? 'Saved' : 'Not stored yet'} disabled onPress={() => {}} />;
}

/**
 * @param {object} props
 * @param {string} props.id
 * @param {Flight | undefined} props.flight
 * @param {import('../../../redux/whisky/flights').ThemeId | null} props.firstTheme
 * @param {() => void} props.onBack
 * @param {() => void} props.onDeleted
 */
export function PlanEditor({ id, flight, firstTheme, onBack, onDeleted }) {
  const show = useToast();
  const planning = usePlan(id, flight, firstTheme);
  const { plan, report, changed, undo, tick, save } = planning;
  // The message also replaces an Undo toast that would no longer work.
  const { leave, question } = useLeaveGuard(changed, () => show({ text: 'Changes discarded' }));
  const [naming, setNaming] = useState(false);
  const name = flight ? nameFor(flight, plan) : firstNameOf(plan, 'planned');
  const ready = report.status === 'ready';
  const scored = report.readiness !== null;
  const underWay = !changed && plan.pours.some(({ poured }) => poured);

  const verdict = scored ? `${ready ? 'Ready' : 'Draft'} · ${report.readiness}` : '';
  useAnnouncement(verdict);
  useScreenOn(underWay || plan.date === today());

  // The tasting form and the scores read the stored flight, so its glass numbers and day must be those on screen.
  const saveChanges = changed ? () => save() : undefined;
  const canTaste = flight && (scored || !changed);

  function mainAction() {
    if (!flight) return <Button label="Save plan" onPress={() => setNaming(true)} />;
    if (changed) return <Button label="Save changes" onPress={save} />;
    return underWay ? <MarkDone flight={flight} plan={plan} variant="primary" /> : <SavedState />;
  }

  return (
    <Screen
      title={flight ? name : 'New plan'}
      onBack={onBack}
      actions={
        <>
          {undo && <IconButton label="Undo last change" icon={UndoIcon} onPress={undo} />}
          {flight && <RenamePlan flight={flight} />}
        </>
      }
      footer={
        scored && (
          <>
            <Stack accessible aria-live="polite" style={{ flexGrow: 1 }}>
              <Verdict result={ready ? 'pass' : 'warn'} label={verdict} large />
            </Stack>
            {mainAction()}
          </>
        )
      }
    >
      <Columns>
        <Stack>
          <PlanSetup planning={planning} themed={flight?.kind !== 'comparative'} />
          {canTaste && <TableScores flight={flight} onLeave={saveChanges} />}
          <Gaps planning={planning} />
          <Lineup
            planning={planning}
            renderTasting={(pour) =>
              canTaste && <PourTasting pour={pour} flightId={id} onLeave={saveChanges} />
            }
          />
          {flight && <SwappedOut flight={flight} pours={plan.pours} />}
        </Stack>
        <Stack>
          <ReportCards report={report} onTick={tick} />
          <Stack gap="sm">
            {flight && !changed && <CompareButton id={id} />}
            {flight && !changed && !underWay && <PourBlindButton planId={id} />}
            {scored && <MatButtons flight={{ ...plan, name }} pours={plan.pours} />}
            {flight && scored && !underWay && (
              <MarkDone flight={flight} plan={plan} variant="secondary" />
            )}
            {flight && <DeletePlan flight={flight} onDeleted={() => leave(onDeleted)} />}
          </Stack>
        </Stack>
      </Columns>
      {naming && <NameDialog preset={name} onSave={save} onClose={() => setNaming(false)} />}
      {question}
    </Screen>
  );
}
