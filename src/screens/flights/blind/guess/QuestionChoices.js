import { memo, useCallback, useState } from 'react';
import { Chip } from '../../../../components/forms/Chip';
import { Sheet } from '../../../../components/frames/Sheet';
import { SearchIcon } from '../../../../components/icons';
import { Heading, Row, Stack } from '../../../../components/layout';
import { LinkCard } from '../../../../components/LinkCard';
import { Text } from '../../../../components/Text';
import { useColors } from '../../../../components/theme';
import { listWords } from '../../../../redux/common/text';
import { filterOptions } from '../../../../redux/features/blind/choices';
import { COMMON_REGIONS } from '../../../../redux/whisky/regions';
import { titleInUnit } from '../../../../redux/whisky/strengthWords';
import { SearchList } from '../../../shared/SearchList';
import { useStrengthUnit } from '../../../shared/useStrength';

/** @import { Option } from '../../../../redux/features/blind/choices' */
/** @import { Answers, Question, QuestionId } from '../../../../redux/records/round/questions' */

/**
 * A guess among more options than fit on the page.
 * @param {{title: string, options: Option[], onPick: (id: string) => void, onClose: () => void}} props
 */
function OptionSheet({ title, options, onPick, onClose }) {
  const render = useCallback(
    (/** @type {Option} */ option) => (
      <LinkCard
        after={false}
        onPress={() => {
          onPick(option.id);
          onClose();
        }}
      >
        <Text variant="strong">{option.title}</Text>
        {option.distillery ? (
          <Text variant="small" tone="muted">
            {option.distillery}
          </Text>
        ) : null}
      </LinkCard>
    ),
    [onClose, onPick],
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <SearchList
        label="Search"
        items={options}
        filter={filterOptions}
        render={render}
        nothing="Nothing matches. Try fewer words."
      />
    </Sheet>
  );
}

/**
 * Past `most` options, only the first `few` are laid out, and all are in a list to search.
 * @type {Record<QuestionId, {perRow: number, long?: {most: number, few: number, label: string}}>}
 */
const LAYOUTS = {
  region: { perRow: 4, long: { most: 24, few: COMMON_REGIONS.length, label: 'All regions' } },
  cask: { perRow: 4 },
  abv: { perRow: 2 },
  age: { perRow: 3 },
  bottle: { perRow: 1, long: { most: 8, few: 0, label: 'Choose from the cellar' } },
};

/**
 * One guess for one glass. A second tap takes it back.
 * @param {object} props
 * @param {Question} props.question
 * @param {Option[]} props.options
 * @param {Option | null} props.chosen
 * @param {(fields: Partial<Answers>) => void} props.onGuess
 * @param {(id: string) => string[]} [props.elsewhere] The other glasses with the same guess.
 */
function Choices({ question, options, chosen, onGuess, elsewhere }) {
  const { id, field } = question;
  const title = titleInUnit(question.title, useStrengthUnit());
  const { accent } = useColors();
  const [searching, setSearching] = useState(false);
  const { perRow, long } = LAYOUTS[id];
  const overflow = long && options.length > long.most ? long : null;
  const first = overflow ? options.slice(0, overflow.few) : options;
  const shown = chosen && !first.includes(chosen) ? [...first, chosen] : first;
  const onChange = (/** @type {string | null} */ guess) => onGuess({ [field]: guess });

  return (
    <Stack gap="sm">
      <Heading>{title}</Heading>
      {shown.length > 0 && (
        <Row wrap gap="xs" role="radiogroup" aria-label={title}>
          {shown.map((option) => {
            const selected = option === chosen;
            const others = listWords(elsewhere?.(option.id) ?? []);
            return (
              <Chip
                key={option.id}
                role="radio"
                perRow={perRow}
                label={option.title}
                name={others ? `${option.title} (your guess for ${others})` : undefined}
                after={
                  others ? (
                    <Text variant="small" tone={selected ? 'onAccent' : 'muted'}>
                      {` (your guess for ${others})`}
                    </Text>
                  ) : null
                }
                selected={selected}
                onPress={() => onChange(selected ? null : option.id)}
              />
            );
          })}
        </Row>
      )}
      {overflow && (
        <Chip
          label={overflow.label}
          after={<SearchIcon size={16} color={accent} />}
          onPress={() => setSearching(true)}
        />
      )}
      {searching && (
        <OptionSheet
          title={`Which ${title.toLowerCase()}?`}
          options={options}
          onPick={onChange}
          onClose={() => setSearching(false)}
        />
      )}
    </Stack>
  );
}

export const QuestionChoices = memo(Choices);
