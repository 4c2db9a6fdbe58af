import { useState } from 'react';
import { DeviationBars } from '../../components/charts/DeviationBars';
import { Card } from '../../components/layout';
import { Text } from '../../components/Text';
import { plural } from '../../redux/common/text';
import { labelInUnit } from '../../redux/features/dashboard/groups';
import { selectLikes } from '../../redux/features/dashboard/likes';
import { selectAverageRating } from '../../redux/features/money/ratings';
import { selectSettings } from '../../redux/records/journal/settings';
import { Switcher } from './Switcher';
import { useLists } from './useLists';
import { useShowMore } from './useShowMore';

/** @param {ReturnType<typeof selectLikes>[number] & {mean: number, unit: import('../../redux/whisky/label').StrengthUnit}} props */
function TraitChart({ trait, groups, mean, unit }) {
  const { showTastings } = useLists();
  const name = `Average rating by ${trait}`;
  const { shown, button } = useShowMore(groups.length, name);
  const bars = groups.map(({ key, label, average, count }) => ({
    label: labelInUnit(trait, label, unit),
    note: plural(count, 'tasting'),
    value: average,
    weight: count,
    onPress: () => showTastings(labelInUnit(trait, label, unit), { list: 'liked', trait, key }),
  }));
  return (
    <>
      <DeviationBars name={name} mean={mean} bars={bars} shown={shown} />
      {button}
    </>
  );
}

/** @param {{state: import('../../redux/store').State}} props */
export function LikesCard({ state }) {
  const [chosen, choose] = useState('');
  const likes = selectLikes(state);
  const mean = selectAverageRating(state);
  if (likes.length === 0 || mean === null) return null;
  const unit = selectSettings(state).strengthUnit;
  const liked = likes.find(({ trait }) => trait === chosen) ?? likes[0];
  return (
    <Card title="What you like" gap="sm">
      <Switcher
        label="Average rating by"
        options={likes.map(({ trait }) => ({
          value: trait,
          title: trait === 'ABV' && unit === 'proof' ? 'Proof' : trait,
        }))}
        value={liked.trait}
        onChange={choose}
      />
      <Text variant="small" tone="muted">
        The line is your average, {mean}.
      </Text>
      <TraitChart key={liked.trait} {...liked} mean={mean} unit={unit} />
    </Card>
  );
}
