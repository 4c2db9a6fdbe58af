import { useCallback, useMemo, useState } from 'react';
import { Chip, Choice } from '../../components/forms/Chip';
import { Field } from '../../components/forms/Field';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Stars } from '../../components/forms/Stars';
import { Sheet } from '../../components/frames/Sheet';
import { Columns, Row, Stack } from '../../components/layout';
import { LinkCard } from '../../components/LinkCard';
import { Text } from '../../components/Text';
import { findRecord, newId } from '../../redux/common/collections';
import { capitalize } from '../../redux/common/text';
import { matchesWords, searchForm } from '../../redux/common/words';
import { filterBottles } from '../../redux/features/cellar/search';
import { formToPairing, PAIRING_SCHEMA, pairingToForm } from '../../redux/features/pairings/form';
import { selectPairings, subjectsInUse } from '../../redux/features/pairings/selectors';
import { useAppSelector, useInitialSelector } from '../../redux/hooks';
import { linkTo, NO_BOTTLE } from '../../redux/records/kinds/bottleLink';
import { PAIRING_TYPES, pairings as pairingKind } from '../../redux/records/kinds/pairings';
import { selectBottle, selectBottles } from '../../redux/records/selectors/bottles';
import { BottleRow } from '../shared/bottles/BottleRow';
import { useBottleOf } from '../shared/bottles/useBottleOf';
import { RecordFormScreen } from '../shared/RecordFormScreen';
import { SearchList } from '../shared/SearchList';
import { useRecordForm } from '../shared/useRecordForm';

/** @import { BottleLink } from '../../redux/records/kinds/bottleLink' */
/** @import { Bottle } from '../../redux/records/kinds/bottles' */

/** @type {(bottles: Bottle[], query: string) => Bottle[]} */
const matching = (bottles, query) => filterBottles(bottles, { query });

/**
 * The bottle of a pairing, and the list from which another is chosen.
 * @param {{link: BottleLink, onChange: (link: BottleLink) => void, error?: string, wanted?: object}} props
 */
function PairingBottle({ link, onChange, ...problem }) {
  const bottles = useAppSelector(selectBottles);
  const { name } = useBottleOf(link);
  const [choosing, setChoosing] = useState(false);
  const render = useCallback(
    (/** @type {Bottle} */ bottle) => (
      <BottleRow
        bottle={bottle}
        onPress={() => {
          setChoosing(false);
          onChange(linkTo(bottle));
        }}
      />
    ),
    [onChange],
  );
  return (
    <FieldFrame label="Bottle" {...problem}>
      <LinkCard onPress={() => setChoosing(true)}>
        <Text variant="strong" tone={name ? 'ink' : 'accent'}>
          {name || 'Choose a bottle'}
        </Text>
      </LinkCard>
      {choosing && (
        <Sheet title="Which bottle?" onClose={() => setChoosing(false)}>
          <SearchList
            dense
            label="Search bottles"
            items={bottles}
            filter={matching}
            render={render}
            nothing={
              bottles.length
                ? 'No bottle matches. Try fewer words.'
                : 'There is no other bottle to pour.'
            }
          />
        </Sheet>
      )}
    </FieldFrame>
  );
}

const EXAMPLES = { food: 'Stilton', cigar: 'A robusto', music: 'A late-night record' };
const MOST_SUGGESTIONS = 6;

/** @param {import('../../navigation/routes').ScreenProps<'PairingForm'>} props */
export function PairingFormScreen({ route }) {
  const pairings = useAppSelector(selectPairings);
  const { id, isNew, initial } = useInitialSelector((state) => {
    const stored = findRecord(pairings, route.params?.id);
    const bottle = selectBottle(state, route.params?.bottleId);
    const initial = pairingToForm(stored ?? (bottle ? linkTo(bottle) : NO_BOTTLE));
    return { id: stored?.id ?? newId(), isNew: !stored, initial };
  });
  const { values, change, textProps, problemProps, frame } = useRecordForm(
    pairingKind,
    { id, isNew, initial },
    PAIRING_SCHEMA,
    formToPairing,
  );

  const earlier = useMemo(() => subjectsInUse(pairings, values.type), [pairings, values.type]);
  const matches = matchesWords(values.subject);
  const suggestions = earlier
    .filter((subject) => subject !== values.subject && matches(searchForm(subject)))
    .slice(0, MOST_SUGGESTIONS);

  return (
    <RecordFormScreen frame={frame}>
      <Columns>
        <Stack gap="lg">
          <PairingBottle link={values} onChange={change} {...problemProps('bottleNameSnapshot')} />
          <Choice
            label="Type"
            options={PAIRING_TYPES}
            titleOf={capitalize}
            value={values.type}
            onChange={(type) => change({ type })}
          />
          <Stack gap="sm">
            <Field label="Subject" placeholder={EXAMPLES[values.type]} {...textProps('subject')} />
            <Row wrap>
              {suggestions.map((subject) => (
                <Chip
                  key={subject}
                  label={subject}
                  name={`Use ${subject}`}
                  onPress={() => change({ subject })}
                />
              ))}
            </Row>
          </Stack>
        </Stack>
        <Stack gap="lg">
          <Stars
            label="Rating"
            value={values.rating}
            onChange={(rating) => change({ rating })}
            {...problemProps('rating')}
          />
          <Field label="Note" multiline {...textProps('note')} />
        </Stack>
      </Columns>
    </RecordFormScreen>
  );
}
