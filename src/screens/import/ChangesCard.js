import { useMemo } from 'react';
import { View } from 'react-native';
import { CheckRow } from '../../components/forms/CheckRow';
import { Text } from '../../components/Text';
import { joinFacts, shortened } from '../../redux/common/text';
import { useAppSelector } from '../../redux/hooks';
import { changesInWords, titleOf } from '../../redux/records/journal/describe';
import { kindOf } from '../../redux/records/journal/journal';
import { ShortList } from '../shared/ShortList';
import { counted } from './words';

/** @import { Change } from '../../redux/features/import/rows/outcome' */

/** @param {{change: Change}} props */
function ChangeRow({ change: { row, list, old, record } }) {
  const journal = useAppSelector((state) => state.journal);
  const kind = kindOf(list);
  return (
    <View accessible>
      <Text variant="strong">
        {joinFacts(`Row ${row}`, shortened(titleOf(kind, old, journal), 80))}
      </Text>
      {changesInWords(kind, old, record, journal).map(({ label, from, to }) => (
        <Text key={label} variant="small">
          <Text variant="small" tone="muted">{`${label}: ${from} → `}</Text>
          {to}
        </Text>
      ))}
    </View>
  );
}

/** @param {Change & {id: string}} change */
const render = (change) => <ChangeRow change={change} />;

/**
 * Records that rows would change, each with its old and its new values, and whether they may.
 * @param {object} props
 * @param {string} props.title
 * @param {Change[]} props.changes
 * @param {string} props.label What ticking the box does.
 * @param {boolean} props.checked
 * @param {() => void} props.onToggle
 * @param {string} [props.hint]
 */
export function ChangesCard({ title, changes, hint, ...box }) {
  const items = useMemo(() => changes.map((one, at) => ({ ...one, id: String(at) })), [changes]);
  const allLabel = `Show all ${counted(changes.length, 'change')}`;
  return (
    <ShortList title={title} items={items} render={render} allLabel={allLabel}>
      {hint ? <Text tone="muted">{hint}</Text> : null}
      <CheckRow {...box} />
    </ShortList>
  );
}
