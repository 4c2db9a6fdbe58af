import { View } from 'react-native';
import { Columns } from '../../../components/layout';
import { selectBottle } from '../../../redux/records/selectors/bottles';
import { PhotoField } from '../../shared/photos/PhotoField';
import { ColorStep } from './ColorStep';
import { GlassStep } from './GlassStep';
import { RatingStep } from './RatingStep';
import { SenseStep } from './SenseStep';
import { WheelStep } from './WheelStep';

/** @import { NoteLinks, TastingForm } from '../../../redux/features/tastings/form' */

/** @param {StepProps} props */
function PhotoStep({ form: { values, change }, photoProps }) {
  return (
    <Columns>
      <PhotoField
        value={values.photoName}
        onChange={(photoName) => change({ photoName })}
        {...photoProps}
      />
      <View />
    </Columns>
  );
}

/**
 * @typedef {object} StepProps
 * @property {ReturnType<typeof import('../../shared/useForm').useForm<TastingForm>>} form
 * @property {string} noteId
 * @property {import('../../../redux/records/kinds/bottles').Bottle | null} dram Null in a blind round.
 * @property {{onBusy: (busy: boolean) => void, onCamera: () => unknown, resumed: boolean}} photoProps
 */

/**
 * Unfinished notes store a step by its place here. On a step that `isEnough`, Save is the main
 * button.
 * @type {{title: string, prompt: string, fields: (keyof TastingForm)[], Step: import('react').FC<StepProps>, isEnough?: boolean}[]}
 */
export const STEPS = [
  {
    title: 'Color',
    prompt: 'Hold it against something white.',
    fields: ['color'],
    Step: ColorStep,
  },
  {
    title: 'Nose',
    prompt: 'Short sniffs, lips a little apart.',
    fields: ['nose'],
    Step: (props) => <SenseStep sense="nose" {...props} />,
  },
  {
    title: 'Palate',
    prompt: 'Hold a small sip on the tongue.',
    fields: ['palate'],
    Step: (props) => <SenseStep sense="palate" {...props} />,
  },
  {
    title: 'Finish',
    prompt: 'What stays, and for how long?',
    fields: ['finish'],
    Step: (props) => <SenseStep sense="finish" {...props} />,
  },
  {
    title: 'Wheel',
    prompt: 'Pull out each flavor that you find.',
    fields: ['wheel'],
    Step: WheelStep,
  },
  {
    title: 'Glass',
    prompt: 'How did you take it?',
    fields: ['glassware', 'water'],
    Step: GlassStep,
  },
  {
    title: 'Rating',
    prompt: 'All in all, how good is it?',
    fields: ['rating', 'comment', 'place', 'date'],
    Step: RatingStep,
    isEnough: true,
  },
  {
    title: 'Photo',
    prompt: 'The glass, the label or the company.',
    fields: ['photoName'],
    Step: PhotoStep,
    isEnough: true,
  },
];

/** @param {TastingForm[keyof TastingForm]} value */
const saysSomething = (value) =>
  Array.isArray(value) ? value.some(Boolean) : /\S/.test(value ?? '');

/**
 * Each step's title, and whether it holds anything. The day is there from the start, and so does not count.
 * @param {TastingForm} form
 */
export const progressOf = (form) =>
  STEPS.map(({ title, fields }) => ({
    title,
    isFilled: fields.some((field) => field !== 'date' && saysSomething(form[field])),
  }));

export const RATING_STEP = STEPS.findIndex(({ Step }) => Step === RatingStep);
export const PHOTO_STEP = STEPS.findIndex(({ Step }) => Step === PhotoStep);

/**
 * Where a form opens. A dram that one doesn't own is often had in a hurry, so it opens at the rating.
 * @param {import('../../../redux/store').State} state
 * @param {NoteLinks} links
 * @param {ReturnType<typeof import('../../../redux/features/tastings/opening').selectNoteStart>} start
 */
export function firstStep(state, links, { original, unfinished }) {
  if (unfinished) return Math.min(unfinished.step, STEPS.length - 1);
  const isTried = links.newDram || selectBottle(state, links.bottleId)?.owned === false;
  return isTried && !original && !links.flightId ? RATING_STEP : 0;
}
