import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/forms/Chip';
import { Row } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useIsWide } from '../../components/theme';
import { levelAfterPour } from '../../redux/bottles/level';
import { formatVolume, POUR_ML } from '../../redux/common/volume';
import { useAppSelector } from '../../redux/hooks';
import { selectUnit } from '../../redux/settings/slice';
import { LevelDialog } from '../cellar/LevelDialog';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { STEPS } from './steps/steps';
import { useBottleOf } from './useBottleOf';
import { useTastingForm } from './useTastingForm';

/** @param {import('../../navigation/routes').ScreenProps<'TastingForm'>} props */
export function TastingFormScreen({ navigation, route }) {
  const wide = useIsWide();
  const unit = useAppSelector(selectUnit);
  const { bottle, name } = useBottleOf(route.params);
  const { form, step, setStep, changed, isNew, discard, save } = useTastingForm(route.params);
  const { leave, question } = useLeaveGuard(changed, discard);
  const [offering, setOffering] = useState(false);
  const { prompt, Step } = STEPS[step];
  const next = STEPS[step + 1];

  async function finish() {
    if (!(await save())) return;
    Keyboard.dismiss();
    if (isNew && bottle && bottle.status !== 'empty') setOffering(true);
    else leave();
  }

  return (
    <Screen
      modal
      title={name}
      page={step}
      onBack={navigation.goBack}
      footer={
        <>
          <Button label="Save" kind={next ? 'secondary' : 'primary'} grow onPress={finish} />
          {next && (
            <Button label="Next" about={next.title} grow onPress={() => setStep(step + 1)} />
          )}
        </>
      }
    >
      <Row wrap gap="xs" role="tablist" aria-label="Steps">
        {STEPS.map(({ title }, index) => (
          <Chip
            key={title}
            role="tab"
            label={title}
            perRow={wide ? STEPS.length : 4}
            selected={index === step}
            onPress={() => setStep(index)}
          />
        ))}
      </Row>
      <Text variant="heading">{prompt}</Text>
      <Step form={form} />
      {question}
      {offering && bottle && (
        <LevelDialog
          title="Lower the level?"
          message={`Your tasting is in the journal. The bottle was at ${bottle.levelPct}% before this ${formatVolume(POUR_ML, unit)} pour.`}
          bottleId={bottle.id}
          preset={levelAfterPour(bottle, POUR_ML)}
          cancelLabel="Leave it"
          onClose={() => leave()}
        />
      )}
    </Screen>
  );
}
