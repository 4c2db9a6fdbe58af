import { useState } from 'react';
import { Segments } from '../../components/forms/Segments';
import { Card } from '../../components/layout';
import { Text } from '../../components/Text';
import { plural } from '../../redux/common/text';
import { FEWEST_TASTINGS } from '../../redux/features/dashboard/palate';
import { TASTING_LIMITS } from '../../redux/records/kinds/tastings';
import { ShortBarList } from './ShortBarList';
import { useLists } from './useLists';

/** @typedef {ReturnType<typeof import('../../redux/features/dashboard/palate').ratingsByTrait>} Likes */

/** @param {{likes: Likes}} props */
export function LikesCard({ likes }) {
  const { showTastings } = useLists();
  const traits = /** @type {(keyof Likes)[]} */ (Object.keys(likes));
  const [chosen, choose] = useState(/** @type {keyof Likes | null} */ (null));
  const trait = chosen ?? traits.find((name) => likes[name].length > 0) ?? traits[0];

  const bars = likes[trait].map(({ label, average, count, bottles }) => ({
    label,
    value: average,
    note: plural(count, 'tasting'),
    onPress() {
      const ids = new Set(bottles.map(({ id }) => id));
      showTastings(label, ({ bottleId }) => bottleId !== null && ids.has(bottleId));
    },
  }));
  return (
    <Card title="What you like" gap="sm">
      <Segments
        label="Average rating by"
        options={traits.map((value) => ({ value, title: value }))}
        value={trait}
        onChange={choose}
      />
      {bars.length ? (
        <ShortBarList
          key={trait}
          name={`Average rating by ${trait}`}
          bars={bars}
          max={TASTING_LIMITS.rating.max}
        />
      ) : (
        <Text tone="muted">
          A group shows its average rating here once it has {FEWEST_TASTINGS} tastings.
        </Text>
      )}
    </Card>
  );
}
