import { useState } from 'react';
import { DeviationBars } from '../../components/charts/DeviationBars';
import { Card } from '../../components/layout';
import { Text } from '../../components/Text';
import { plural } from '../../redux/common/text';
import { labelInUnit } from '../../redux/features/dashboard/groups';
import { selectLikedTraits, selectLikes } from '../../redux/features/dashboard/likes';
import { selectAverageRating } from '../../redux/features/money/ratings';
import { selectStrengthUnit } from '../../redux/records/journal/settings';
import { titleInUnit } from '../../redux/whisky/strengthWords';
import { useShowMore } from '../shared/useShowMore';
import { Switcher } from './Switcher';
import { useLists } from './useLists';

/** @import { TraitName } from '../../redux/features/dashboard/groups' */
/** @import { State } from '../../redux/store' */

/** @param {{state: State, trait: TraitName, mean: number}} props */
function TraitChart({ state, trait, mean }) {
  const { showTastings } = useLists();
  const name = `Average rating by ${trait}`;
  const groups = selectLikes(state, trait);
  const { shown, more } = useShowMore(groups, name);
  const bars = groups.map((group) => {
    const label = labelInUnit(trait, group.label, selectStrengthUnit(state));
    return {
      label,
      note: plural(group.count, 'tasting'),
      value: group.average,
      weight: group.count,
      onPress: () => showTastings(label, { list: 'liked', trait, key: group.key }),
    };
  });
  return (
    <>
      <DeviationBars name={name} mean={mean} bars={bars} shown={shown.length} />
      {more}
    </>
  );
}

/** @param {{state: State}} props */
export function LikesCard({ state }) {
  const [chosen, choose] = useState(/** @type {TraitName} */ ('Region'));
  const traits = selectLikedTraits(state);
  const mean = selectAverageRating(state);
  if (traits.length === 0 || mean === null) return null;
  const trait = traits.includes(chosen) ? chosen : traits[0];
  return (
    <Card title="What you like" gap="sm">
      <Switcher
        label="Average rating by"
        options={traits.map((value) => ({
          value,
          title: titleInUnit(value, selectStrengthUnit(state)),
        }))}
        value={trait}
        onChange={choose}
      />
      <Text variant="small" tone="muted">
        The line is your average, {mean}.
      </Text>
      <TraitChart key={trait} state={state} trait={trait} mean={mean} />
    </Card>
  );
}
