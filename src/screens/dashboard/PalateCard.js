import { Button } from '../../components/Button';
import { Radar } from '../../components/charts/Radar';
import { Card, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { plural } from '../../redux/common/text';
import { FEWEST_TASTINGS, hasWheel } from '../../redux/features/dashboard/palate';
import { WHEEL_AXES, WHEEL_MAX } from '../../redux/records/kinds/tastings';
import { useLists } from './useLists';

/** @param {{profile: ReturnType<typeof import('../../redux/features/dashboard/palate').palateProfile>}} props */
export function PalateCard({ profile: { wheels, all, best } }) {
  const { showTastings } = useLists();
  if (!all) {
    return (
      <Card title="Palate profile" gap="xs">
        <Text tone="muted">
          Not enough data. Mark the flavor wheel in{' '}
          {plural(FEWEST_TASTINGS - wheels, wheels ? 'more tasting' : 'tasting')} to see it.
        </Text>
      </Card>
    );
  }

  const top = best && `rated ${best.from} or more`;
  const series = [{ name: 'All notes', values: all.wheel }];
  if (best) series.push({ name: 'Top-rated quarter', values: best.wheel });
  return (
    <Card title="Palate profile" gap="sm">
      <Radar
        name="Palate profile"
        axes={WHEEL_AXES}
        max={WHEEL_MAX}
        {...(best ? { series } : { values: all.wheel })}
      />
      <Row wrap style={{ justifyContent: 'center' }}>
        <Button
          label={`${all.count} with a wheel`}
          variant="quiet"
          onPress={() => showTastings('Tastings with a wheel', hasWheel)}
        />
        {best && (
          <Button
            label={`${best.count} ${top}`}
            variant="quiet"
            onPress={() =>
              showTastings(
                `With a wheel, ${top}`,
                (tasting) => tasting.rating >= best.from && hasWheel(tasting),
              )
            }
          />
        )}
      </Row>
    </Card>
  );
}
