import { useMemo } from 'react';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Stack } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { capitalize, listWords } from '../../redux/common/text';
import { Saving } from '../shared/Saving';
import { useAppNavigation } from '../shared/useAppNavigation';
import { FilePreview } from './FilePreview';
import { ImportResult } from './ImportResult';
import { useCommit } from './useCommit';
import { isLong, usePlan } from './usePlan';
import { additions } from './words';

/** @import { PickedFile } from '../../redux/files/pickFile' */

/**
 * From reading the files, through their preview, to the result.
 * @param {{files: PickedFile[], onPickAgain: () => void}} props
 */
export function ImportFlow({ files, onPickAgain }) {
  const navigation = useAppNavigation();
  const { plan, error, isReading, progress, choices, choose } = usePlan(files);
  const saving = useCommit();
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

  if (plan && saving.undoing) return <ImportResult plan={plan} undoing={saving.undoing} />;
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
          <ProgressBar label="Reading" {...progress} />
        </EmptyState>
      </Screen>
    );
  }

  const isWhole = plan.files.every((file) => file.isWhole);
  const adds = additions(plan);
  const footer = (
    <Stack grow gap="sm">
      {saving.error ? <ErrorBanner text={saving.error} /> : null}
      {isReading && isLong(plan) && <ProgressBar label="Checking the rows" {...progress} />}
      {saving.busy && isLong(plan) && <Saving />}
      {adds || isReading ? (
        <Button
          label={saving.busy ? 'Importing…' : 'Import now'}
          busy={isReading || saving.busy}
          onPress={() => saving.commit(plan)}
        />
      ) : (
        pickAgain
      )}
    </Stack>
  );
  return (
    <Screen {...frame} footer={footer}>
      <Stack gap="xs">
        <Text variant="title" role="heading" aria-live="polite">
          {isWhole ? capitalize(adds) || 'Nothing new to import' : 'Counting…'}
        </Text>
        {adds || !isWhole ? <Text tone="muted">Nothing is stored until you import.</Text> : null}
      </Stack>
      {previews}
    </Screen>
  );
}
