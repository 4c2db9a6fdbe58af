import { ColorStep } from './ColorStep';
import { GlassStep } from './GlassStep';
import { RatingStep } from './RatingStep';
import { SenseStep } from './SenseStep';
import { WheelStep } from './WheelStep';

/** @import { TastingForm } from '../../../redux/tastings/form' */

/** @typedef {{form: ReturnType<typeof import('../../shared/useForm').useForm<TastingForm>>}} StepProps */

/** @type {{title: string, prompt: string, fields: string[], Step: import('react').FC<StepProps>}[]} */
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
    Step: ({ form }) => <SenseStep sense="nose" form={form} />,
  },
  {
    title: 'Palate',
    prompt: 'Hold a small sip on the tongue.',
    fields: ['palate'],
    Step: ({ form }) => <SenseStep sense="palate" form={form} />,
  },
  {
    title: 'Finish',
    prompt: 'What stays, and for how long?',
    fields: ['finish'],
    Step: ({ form }) => <SenseStep sense="finish" form={form} />,
  },
  { title: 'Wheel', prompt: 'How strong is each, from 0 to 5?', fields: [], Step: WheelStep },
  { title: 'Glass', prompt: 'How did you take it?', fields: ['water'], Step: GlassStep },
  {
    title: 'Rating',
    prompt: 'All in all, how good is it?',
    fields: ['rating', 'date'],
    Step: RatingStep,
  },
];
