import { useEffect, useMemo, useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Screen } from '../../components/frames/Screen';
import { Stack } from '../../components/layout';
import { LiveText } from '../../components/LiveText';
import { Text } from '../../components/Text';
import { useColors } from '../../components/theme';
import { yieldToUi } from '../../redux/common/jobs';
import { capitalize, listWords } from '../../redux/common/text';
import { commitImport } from '../../redux/features/import/thunks';
import { useAppDispatch } from '../../redux/hooks';
import { Saving } from '../shared/Saving';
import { useAppNavigation } from '../shared/useAppNavigation';
import { FilePreview } from './FilePreview';
import { takePickedFiles, usePickCsv } from './ImportButton';
import { ImportResult } from './ImportResult';
import { isLong, usePlan } from './usePlan';
import { additions } from './words';

/** @import { PickedFile } from '../../redux/device/files/pickFile' */
/** @import { Plan } from '../../redux/features/import/readImport' */
/** @import { Thunk } from '../../redux/store' */

/**
 * From reading the files, through their preview, to the result.
 * @param {{files: PickedFile[], onPickAgain: () => void}} props
 */
function ImportFlow({ files, onPickAgain }) {
  const navigation = useAppNavigation();
  const { plan, error, isReading, percent, choices, choose } = usePlan(files);
  const { accent } = useColors();
  const dispatch = useAppDispatch();
  const [saving, setSaving] = useState(
    /** @type {{busy?: boolean, error?: string, undo?: Thunk<Promise<boolean>>}} */ ({}),
  );
  // A second tap can come before the button is drawn as busy.
  const isCommitting = useRef(false);
  /** @param {Plan} previewed */
  async function commit(previewed) {
    if (isCommitting.current) return;
    isCommitting.current = true;
    setSaving({ busy: true });
    // The button shows that it is busy before a large change holds up the thread.
    await yieldToUi();
    setSaving(await dispatch(commitImport(previewed)));
    isCommitting.current = false;
  }
  const frame = { modal: true, title: 'Import', onBack: navigation.goBack };
  const names = listWords(files.map(({ name }) => name));
  const pickAgain = <Button grow label="Choose another file" onPress={onPickAgain} />;
  // Not drawn again for each step of the progress bar.
  const previews = useMemo(
    () =>
      plan?.files.map((file, at) => (
        <FilePreview
          key={at}
          file={file}
          answers={choices[at]?.answers}
          onChoose={(change) => !saving.busy && choose(at, change)}
        />
      )),
    [plan, choices, choose, saving.busy],
  );

  if (plan && saving.undo) return <ImportResult plan={plan} undo={saving.undo} />;
  if (error) {
    return (
      <Screen {...frame} footer={pickAgain}>
        <EmptyState title="Nothing was imported" text={names}>
          <ErrorBanner text={error} />
        </EmptyState>
      </Screen>
    );
  }
  if (!plan) {
    return (
      <Screen {...frame}>
        <EmptyState title="One moment" text={names}>
          {/* A spinner keeps turning while a workbook holds the thread, and a bar would not. */}
          {percent === 0 ? (
            <ActivityIndicator aria-label="Opening the file" size="large" color={accent} />
          ) : (
            <ProgressBar label="Reading" percent={percent} />
          )}
        </EmptyState>
      </Screen>
    );
  }

  const adds = additions(plan);
  const footer = (
    <Stack grow gap="sm">
      {saving.error ? <ErrorBanner text={saving.error} /> : null}
      {isReading && isLong(plan) && <ProgressBar label="Checking the rows" percent={percent} />}
      {saving.busy && isLong(plan) && <Saving />}
      {adds || isReading ? (
        <Button
          label={saving.busy ? 'Importing…' : 'Import now'}
          busy={isReading || saving.busy}
          onPress={() => commit(plan)}
        />
      ) : (
        pickAgain
      )}
    </Stack>
  );
  return (
    <Screen {...frame} footer={footer}>
      <Stack gap="xs">
        <LiveText variant="title" role="heading">
          {capitalize(adds) || 'Nothing new to import'}
        </LiveText>
        {adds ? <Text tone="muted">Nothing is stored until you import.</Text> : null}
      </Stack>
      {previews}
    </Screen>
  );
}

export function ImportScreen() {
  const [{ files, round }, setPicked] = useState(() => ({ files: takePickedFiles(), round: 0 }));
  const pickAgain = usePickCsv((others) => setPicked({ files: others, round: round + 1 }));
  useEffect(() => () => files.forEach((file) => file.dispose()), [files]);
  return <ImportFlow key={round} files={files} onPickAgain={pickAgain} />;
}
