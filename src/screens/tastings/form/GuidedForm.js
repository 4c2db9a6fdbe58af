import { Button } from '../../../components/Button';
import { Chip } from '../../../components/forms/Chip';
import { Screen } from '../../../components/frames/Screen';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useIsWide } from '../../../components/theme';
import { selectDramOfNote } from '../../../redux/features/tastings/drams';
import { useInitialSelector } from '../../../redux/hooks';
import { useBottleOf } from '../../shared/bottles/useBottleOf';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { STEPS } from '../steps/steps';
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
  const wide = useIsWide();
  const { name } = useBottleOf(links);
  const { spiritType: spirit } = useInitialSelector((state) => selectDramOfNote(state, links));
  const note = useTastingForm(links, givenStep);
  const { form, start, step, setStep, photoBusy, photoProps } = note;
  const { save, showProblem, dialogs } = useSaveAndLeave(links, note);
  const { prompt, Step, isEnough } = STEPS[step];
  const next = STEPS[step + 1];

  /** @param {NoteLinks} glass */
  async function switchGlass(glass) {
    // Nothing checks a blind note again until the reveal.
    if (!links.glass || !(await showProblem())) onSwitch(glass, step);
  }

  return (
    <Screen
      modal
      title={links.glass ? `Glass ${links.glass}` : name}
      page={step}
      onBack={navigation.goBack}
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
      {start.original && start.unfinished && (
        <Text variant="label" tone="accent" role="status">
          This is your unfinished edit. The tasting changes when you save it.
        </Text>
      )}
      <Text variant="heading">{prompt}</Text>
      <Step form={form} spirit={spirit} photoProps={photoProps} />
      {dialogs}
    </Screen>
  );
}
