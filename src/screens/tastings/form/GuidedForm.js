import { Button } from '../../../components/Button';
import { StepBar } from '../../../components/forms/StepBar';
import { Screen } from '../../../components/frames/Screen';
import { LiveText } from '../../../components/LiveText';
import { Text } from '../../../components/Text';
import { useScreenOn } from '../../../components/useScreenOn';
import { useBottleOf } from '../../shared/bottles/useBottleOf';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { progressOf, STEPS } from '../steps/steps';
import { GlassSwitcher } from './GlassSwitcher';
import { useSaveAndLeave } from './useSaveAndLeave';
import { useTastingForm } from './useTastingForm';

/** @import { NoteLinks } from '../../../redux/features/tastings/form' */

/**
 * The steps of one note.
 * @param {object} props
 * @param {NoteLinks} props.links
 * @param {number} [props.givenStep]
 * @param {(links: NoteLinks, step: number) => void} props.onSwitch To another glass.
 */
export function GuidedForm({ links, givenStep, onSwitch }) {
  const navigation = useAppNavigation();
  const { name } = useBottleOf(links);
  const note = useTastingForm(links, givenStep);
  const { form, start, dram, step, setStep, photoBusy, photoProps } = note;
  const { save, showProblem, dialogs } = useSaveAndLeave(links, note);
  const { prompt, Step, isEnough } = STEPS[step];
  const next = STEPS[step + 1];
  useScreenOn(Boolean(links.flightId));

  /** @param {NoteLinks} glass */
  function switchGlass(glass) {
    // Nothing checks a blind note again until the reveal.
    if (links.glass && !note.isValid()) void showProblem();
    else onSwitch(glass, step);
  }

  return (
    <Screen
      modal
      title={links.glass ? `Glass ${links.glass}` : name}
      page={step}
      onBack={navigation.goBack}
      pinned={<StepBar steps={progressOf(form.values)} current={step} onChange={setStep} />}
      footer={
        <>
          {links.flightId && (
            <GlassSwitcher open={links} disabled={photoBusy} onSwitch={switchGlass} />
          )}
          <Button
            label="Save"
            variant={isEnough ? 'primary' : 'secondary'}
            grow
            busy={photoBusy}
            onPress={save}
          />
          {next && (
            <Button
              label="Next"
              about={next.title}
              variant={isEnough ? 'secondary' : 'primary'}
              grow
              onPress={() => setStep(step + 1)}
            />
          )}
        </>
      }
    >
      {start.original && start.unfinished && (
        <LiveText variant="label" tone="accent" role="status">
          This is your unfinished edit. The tasting changes when you save it.
        </LiveText>
      )}
      <Text variant="heading">{prompt}</Text>
      <Step form={form} noteId={links.id} dram={dram} photoProps={photoProps} />
      {dialogs}
    </Screen>
  );
}
