import { useState } from 'react';
import { Button, IconButton } from '../../components/Button';
import { UndoIcon } from '../../components/icons';
import { Columns, Stack } from '../../components/layout';
import { useToast } from '../../components/overlays/Toast';
import { Screen } from '../../components/Screen';
import { firstNameOf } from '../../redux/flights/save';
import { useAppSelector } from '../../redux/hooks';
import { selectIsSaved } from '../../redux/storage/status';
import { PourBlindButton } from '../blind/PourBlindButton';
import { MatButton } from '../pdf/MatButton';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { CompareButton } from './CompareButton';
import { DeletePlan } from './DeletePlan';
import { Gaps } from './Gaps';
import { Lineup } from './Lineup';
import { MarkDone } from './MarkDone';
import { NameDialog } from './NameDialog';
import { PlanSetup } from './PlanSetup';
import { PourTasting } from './PourTasting';
import { RenamePlan } from './RenamePlan';
import { ReportCards } from './ReportCards';
import { usePlan } from './usePlan';
import { Verdict } from './Verdict';

/** @import { Flight } from '../../redux/flights/kind' */

function SavedState() {
  const isSaved = useAppSelector(selectIsSaved);
  return <Button label={isSaved ? 'Saved' : 'Not stored yet'} disabled onPress={() => {}} />;
}

/**
 * @param {object} props
 * @param {string} props.id
 * @param {Flight | undefined} props.flight
 * @param {import('../../redux/planner/themes').ThemeId | null} props.firstTheme
 * @param {() => void} props.onBack
 * @param {() => void} props.onDeleted
 */
export function PlanEditor({ id, flight, firstTheme, onBack, onDeleted }) {
  const show = useToast();
  const planning = usePlan(id, flight, firstTheme);
  const { plan, report, changed, undo, tick, save } = planning;
  // The message also takes the place of an Undo that could no longer act.
  const { leave, question } = useLeaveGuard(changed, () => show({ text: 'Changes discarded' }));
  const [naming, setNaming] = useState(false);
  const name = flight?.name ?? firstNameOf(plan, 'planned');
  const ready = report.status === 'ready';
  const scored = report.readiness !== null;
  const underWay = !changed && plan.pours.some(({ poured }) => poured);

  function mainAction() {
    if (!flight) return <Button label="Save plan" onPress={() => setNaming(true)} />;
    if (changed) return <Button label="Save changes" onPress={save} />;
    return underWay ? <MarkDone flight={flight} plan={plan} kind="primary" /> : <SavedState />;
  }

  return (
    <Screen
      title={flight?.name ?? 'New plan'}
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
              <Verdict
                result={ready ? 'pass' : 'warn'}
                label={`${ready ? 'Ready' : 'Draft'} · ${report.readiness}`}
                large
              />
            </Stack>
            {mainAction()}
          </>
        )
      }
    >
      <Columns>
        <Stack>
          <PlanSetup planning={planning} themed={flight?.kind !== 'comparative'} />
          <Gaps planning={planning} />
          <Lineup
            planning={planning}
            renderTasting={(pour) =>
              flight?.bottleIds.includes(pour.id) && <PourTasting pour={pour} flightId={id} />
            }
          />
        </Stack>
        <Stack>
          <ReportCards report={report} onTick={tick} />
          <Stack gap="sm">
            {flight && !changed && <CompareButton id={id} />}
            {flight && !changed && !underWay && <PourBlindButton planId={id} />}
            {scored && <MatButton flight={{ ...plan, name }} pours={plan.pours} />}
            {flight && scored && !underWay && (
              <MarkDone flight={flight} plan={plan} kind="secondary" />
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
