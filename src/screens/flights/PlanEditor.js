import { useState } from 'react';
import { Button, IconButton } from '../../components/Button';
import { Choice } from '../../components/forms/Chip';
import { CheckIcon, PencilIcon } from '../../components/icons';
import { Columns, Row, Stack } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Select } from '../../components/forms/Select';
import { Text } from '../../components/Text';
import { formatDay, today } from '../../redux/common/dates';
import { THEME_IDS, THEMES } from '../../redux/planner/themes';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { DeletePlan } from './DeletePlan';
import { Lineup } from './Lineup';
import { NameDialog } from './NameDialog';
import { PourTasting } from './PourTasting';
import { Lines, ReportCards } from './ReportCards';
import { usePlan } from './usePlan';
import { Verdict } from './Verdict';

const THEME_OPTIONS = THEME_IDS.map((value) => ({ value, title: THEMES[value].title }));
const SIZES = [2, 3, 4, 5, 6];

/**
 * @param {object} props
 * @param {string} props.id
 * @param {import('../../redux/flights/kind').Flight | undefined} props.flight
 * @param {import('../../redux/planner/themes').ThemeId} props.firstTheme
 * @param {import('../../navigation/routes').ScreenProps<'Plan'>['navigation']} props.navigation
 */
export function PlanEditor({ id, flight, firstTheme, navigation }) {
  const { plan, report, changed, propose, setPours, tick, save } = usePlan(id, flight, firstTheme);
  const { leave, question } = useLeaveGuard(changed);
  const [naming, setNaming] = useState(false);
  const { theme, size } = plan;
  const ready = report.status === 'ready';

  const scored = report.readiness !== null;

  const footer = scored && (
    <>
      <Stack accessible aria-live="polite" style={{ flexGrow: 1 }}>
        <Verdict
          result={ready ? 'pass' : 'warn'}
          label={`${ready ? 'Ready' : 'Draft'} · ${report.readiness}`}
          large
        />
      </Stack>
      {flight ? (
        <Button label={changed ? 'Save changes' : 'Saved'} disabled={!changed} onPress={save} />
      ) : (
        <Button label="Save plan" onPress={() => setNaming(true)} />
      )}
    </>
  );

  return (
    <Screen
      title={flight?.name ?? 'New plan'}
      onBack={navigation.goBack}
      actions={
        flight &&
        scored && (
          <IconButton label="Rename plan" icon={PencilIcon} onPress={() => setNaming(true)} />
        )
      }
      footer={footer}
    >
      <Columns>
        <Stack>
          <Stack gap="xs">
            <Row>
              <Select
                label="Theme"
                options={THEME_OPTIONS}
                value={theme}
                onChange={(next) => propose(next, size)}
              />
            </Row>
            <Text variant="small" tone="muted">
              {THEMES[theme].teaches}
            </Text>
          </Stack>
          <Choice
            label="Pours"
            options={SIZES}
            value={size}
            onChange={(next) => next !== size && propose(theme, next)}
          />
          <Lines title="Gaps" lines={report.gaps} tone="warn" />
          <Lineup
            plan={plan}
            reasons={report.reasons}
            onChange={setPours}
            renderTasting={(pour) =>
              flight?.bottleIds.includes(pour.id) && (
                <PourTasting pour={pour} flightId={id} navigation={navigation} />
              )
            }
          />
        </Stack>
        <Stack>
          <ReportCards report={report} onTick={tick} />
          {flight && scored && (
            <Button
              label="Mark done"
              kind="secondary"
              icon={CheckIcon}
              onPress={() => save({ status: 'done' })}
            />
          )}
          {flight && <DeletePlan flight={flight} onDeleted={() => leave()} />}
        </Stack>
      </Columns>
      {naming && (
        <NameDialog
          preset={flight?.name ?? `${THEMES[theme].title}, ${formatDay(today())}`}
          onSave={(name) => save({ name })}
          onClose={() => setNaming(false)}
        />
      )}
      {question}
    </Screen>
  );
}
