import { Chip } from '../../components/forms/Chip';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Select } from '../../components/forms/Select';
import { Row } from '../../components/layout';
import { shortened } from '../../redux/common/text';

/** @import { Question } from '../../redux/features/import/questions' */

/** @typedef {(id: Question['id'], value: string) => void} OnAnswer */

const MOST_CHIPS = 12;

/**
 * One thing that a file leaves open.
 * @param {{question: Question, onAnswer: OnAnswer}} props
 */
export function QuestionField({ question: { id, label, options, value, hint }, onAnswer }) {
  const fitsOneRow = options.length < 4 || options.every(({ title }) => title.length < 6);
  const perRow = fitsOneRow ? options.length : 2;
  return (
    <FieldFrame label={label} hint={hint}>
      {options.length > MOST_CHIPS ? (
        <Row>
          <Select
            label={label}
            options={options}
            value={value}
            onChange={(one) => onAnswer(id, one)}
          />
        </Row>
      ) : (
        <Row wrap role="radiogroup" aria-label={label}>
          {options.map((option) => (
            <Chip
              key={option.value}
              role="radio"
              perRow={perRow}
              label={shortened(option.title, 40)}
              selected={option.value === value}
              onPress={() => onAnswer(id, option.value)}
            />
          ))}
        </Row>
      )}
    </FieldFrame>
  );
}
