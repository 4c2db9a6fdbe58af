import { useState } from 'react';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Screen } from '../../components/frames/Screen';
import { ArchiveRestoreIcon, CircleCheckIcon, UndoIcon } from '../../components/icons';
import { Card, Columns, Row, Stack } from '../../components/layout';
import { LiveText } from '../../components/LiveText';
import { useToast } from '../../components/overlays/Toast';
import { Text } from '../../components/Text';
import { useColors } from '../../components/theme';
import { formatDay, toDay } from '../../redux/common/dates';
import { selectStorage } from '../../redux/device/storage/status';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { Saving } from '../shared/Saving';
import { DeletedSince, RestorePreview } from './RestorePreview';
import { usePickBackup } from './usePickBackup';
import { useRestore } from './useRestore';

/** @import { Plan } from '../../redux/features/backup/restore' */

const WORK = { checking: 'Checking the backup', restoring: 'Restoring photos' };

/** @param {Plan} plan */
const changesNothing = ({ patch, newPhotos }) =>
  Object.keys({ ...patch.put, ...patch.remove }).length === 0 &&
  !patch.settings &&
  newPhotos.length === 0;

/** @param {Plan} plan */
function explanationOf({ patch, added, changed, deleted, newPhotos }) {
  if (patch.settings) return 'Your journal is empty, so it takes the backup’s settings too.';
  if (added.length + changed.length + deleted.length + newPhotos.length === 0) {
    if (patch.put.versions)
      return 'Your records are newer. Where the backup differs, its version goes to Recently deleted.';
    return 'Your records read the same as the backup’s. Restoring only tells this device what was edited and deleted when.';
  }
  const isLosing = deleted.length > 0 || patch.put.versions;
  return `Each field keeps its latest edit.${isLosing ? ' What is deleted, and any words or photo that are replaced, go to Recently deleted.' : ''}`;
}

/** @param {import('../../navigation/routes').ScreenProps<'Restore' | 'OpenedBackup'>} props */
export function RestoreScreen({ route: { name, params }, navigation }) {
  // Another file starts from the beginning.
  return (
    <Restore key={params.pickId} screen={name} pickId={params.pickId} leave={navigation.goBack} />
  );
}

/** @param {{screen: 'Restore' | 'OpenedBackup', pickId: string, leave: () => void}} props */
function Restore({ screen, pickId, leave }) {
  const dispatch = useAppDispatch();
  const show = useToast();
  const picker = usePickBackup(screen);
  const { stage, percent, confirm } = useRestore(pickId);
  const [chosen, choose] = useState(/** @type {string[]} */ ([]));
  const { good } = useColors();
  const saveFails = useAppSelector((state) => selectStorage(state).saveError !== null);
  const frame = { title: 'Restore', onBack: leave, modal: screen === 'OpenedBackup' };

  if (stage.name === 'failed') {
    const choose = <Button label="Choose a file" grow busy={picker.busy} onPress={picker.pick} />;
    return (
      <Screen {...frame} footer={choose}>
        <EmptyState title="Nothing was restored" text="Your journal is unchanged.">
          <ErrorBanner text={stage.problem} />
        </EmptyState>
      </Screen>
    );
  }

  if (stage.name !== 'preview' && stage.name !== 'done') {
    const saving = stage.name === 'saving';
    const cancel = (
      <Button label="Cancel" variant="secondary" grow disabled={saving} onPress={leave} />
    );
    return (
      <Screen {...frame} footer={cancel}>
        <Card>
          {stage.name === 'saving' ? (
            <Saving />
          ) : (
            <ProgressBar label={WORK[stage.name]} percent={percent} />
          )}
          <Text tone="muted">
            {stage.name === 'checking'
              ? 'Nothing changes until you have seen what is in it.'
              : 'Keep the app open until it is done.'}
          </Text>
        </Card>
      </Screen>
    );
  }

  const { backup, plan } = stage;
  const source = backup.madeAt ? `backup of ${formatDay(toDay(backup.madeAt))}` : 'backup';
  const unsaved = stage.name === 'done' && !stage.stored && saveFails;
  const done = <Button label="Done" grow onPress={leave} />;
  let title = `Restore the ${source}?`;
  let text = explanationOf(plan);
  let footer = (
    <Button label="Restore now" icon={ArchiveRestoreIcon} grow onPress={() => confirm(chosen)} />
  );

  if (stage.name === 'done') {
    const undo = async () => {
      const undoing = dispatch(stage.undo);
      leave();
      if (await undoing) show({ text: 'Restore undone' });
    };
    title = unsaved ? 'Not saved yet' : 'Restored';
    text = unsaved
      ? `The records of the ${source} are in your journal, but will be gone if the app closes now.`
      : `The ${source} is in your journal. You can undo that until you leave this page.`;
    footer = (
      <>
        <Button label="Undo" variant="secondary" icon={UndoIcon} grow onPress={undo} />
        {done}
      </>
    );
  } else if (changesNothing(plan)) {
    const rest = plan.deletedSince.length > 0 ? ', apart from what you have deleted' : '';
    text = `Your journal already has all that can be read in the ${source}, or newer${rest}.`;
    if (chosen.length === 0) [title, footer] = [`Nothing ${rest && 'new '}to restore`, done];
  }

  return (
    <Screen {...frame} footer={footer} page={stage.name}>
      <Columns>
        <Stack gap="lg">
          <Stack gap="sm">
            <Row>
              {stage.name === 'done' && !unsaved && <CircleCheckIcon size={28} color={good} />}
              <LiveText variant="title" role="heading" aria-level={2}>
                {title}
              </LiveText>
            </Row>
            <Text tone="muted">{text}</Text>
          </Stack>
          {stage.name === 'preview' && (
            <DeletedSince items={plan.deletedSince} chosen={chosen} onChoose={choose} />
          )}
        </Stack>
        <RestorePreview plan={plan} damaged={backup.damaged} />
      </Columns>
    </Screen>
  );
}
