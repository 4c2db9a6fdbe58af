import { Button } from '../../../components/Button';
import { PencilIcon, PlusIcon } from '../../../components/icons';
import { Card } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { listWords, plural } from '../../../redux/common/text';
import { namesOf } from '../../../redux/features/planner/pour';
import { strengthNoun } from '../../../redux/whisky/strengthWords';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { useStrengthUnit } from '../../shared/useStrength';
import { GapWishes } from '../../wishes/GapWishes';

/**
 * What a plan lacks, each with the way to mend it.
 * @param {{planning: import('./usePlan').Planning}} props
 */
export function Gaps({ planning: { plan, report, fillUp } }) {
  const navigation = useAppNavigation();
  const noun = strengthNoun(useStrengthUnit());
  const { gaps, offered, toFillIn, withoutAbv, wishes } = report;
  const unknown = [...toFillIn, ...withoutAbv];
  if (gaps.length + offered.length + unknown.length === 0) return null;
  const detail = plan.theme === 'regionContrast' ? 'region' : 'peat level';
  return (
    <Card title="Gaps" gap="sm">
      {gaps.map((gap, index) => (
        <Text key={index} tone="warn">
          {gap}
        </Text>
      ))}
      {offered.length > 0 && (
        <>
          <Text>Your cellar now has {listWords(namesOf(offered))} for this plan.</Text>
          <Button
            label={offered.length > 1 ? `Add these ${offered.length} pours` : 'Add this pour'}
            variant="secondary"
            icon={PlusIcon}
            onPress={fillUp}
          />
        </>
      )}
      {toFillIn.length > 0 && (
        <Text>
          No {detail} is recorded for {plural(toFillIn.length, 'bottle')} of yours.
        </Text>
      )}
      {withoutAbv.length > 0 && (
        <Text>
          The planner leaves out {plural(withoutAbv.length, 'bottle')} with no {noun}.
        </Text>
      )}
      {unknown.length > 0 && (
        <Button
          label="Fill in details"
          variant="secondary"
          icon={PencilIcon}
          onPress={() => navigation.navigate('FillInDetails', { ids: unknown })}
        />
      )}
      {wishes && <GapWishes {...wishes} />}
    </Card>
  );
}
