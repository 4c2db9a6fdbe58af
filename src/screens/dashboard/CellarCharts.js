import { BarList } from '../../components/charts/BarList';
import { Card } from '../../components/layout';
import { ShortBarList } from './ShortBarList';
import { useLists } from './useLists';

/** @param {{figures: import('../../redux/dashboard/cellar').CellarFigures}} props */
export function CellarCharts({ figures: { open, sealed, regions, noRegion, strengths } }) {
  const { showBottles } = useLists();
  if (open.length + sealed.length === 0) return null;

  /** @param {import('../../redux/dashboard/groups').Group} group */
  const barOf = ({ label, bottles }) => ({
    label,
    value: bottles.length,
    onPress: () => showBottles(label, bottles),
  });
  return (
    <>
      <Card title="Regions" gap="xs">
        <ShortBarList
          name="Bottles by region"
          bars={regions.map(barOf)}
          last={noRegion.length ? barOf({ label: 'No region', bottles: noRegion }) : undefined}
        />
      </Card>
      <Card title="Strength" gap="xs">
        <BarList name="Bottles by ABV" bars={strengths.map(barOf)} />
      </Card>
    </>
  );
}
