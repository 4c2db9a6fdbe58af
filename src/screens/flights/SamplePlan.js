import { Button } from '../../components/Button';
import { PlusIcon } from '../../components/icons';
import { Card, Columns, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { reportOnPlan } from '../../redux/flights/planReport';
import { SAMPLE_PLAN } from '../../redux/flights/sample';
import { titleOf } from '../../redux/planner/themes';
import { PourCard } from './PourCard';
import { ReportCards } from './ReportCards';

/**
 * What a plan looks like, for a cellar with no bottles.
 * @param {{onAddBottle: () => void}} props
 */
export function SamplePlan({ onAddBottle }) {
  const report = reportOnPlan(SAMPLE_PLAN, { bottles: [], lastTasted: new Map() }, 'ml');
  return (
    <Columns>
      <Stack gap="sm">
        <Card title={`Sample plan: ${titleOf(SAMPLE_PLAN.theme)}`}>
          <Text tone="muted">The planner builds flights like this one from your own bottles.</Text>
          <Button label="Add your first bottle" icon={PlusIcon} onPress={onAddBottle} />
        </Card>
        {SAMPLE_PLAN.pours.map((pour, index) => (
          <PourCard key={pour.id} pour={pour} index={index} reason={report.reasons[index]} />
        ))}
      </Stack>
      <ReportCards report={report} />
    </Columns>
  );
}
