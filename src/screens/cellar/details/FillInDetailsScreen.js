import { useCallback, useMemo, useState } from 'react';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/charts/ProgressBar';
import { EmptyState } from '../../../components/EmptyState';
import { List } from '../../../components/frames/List';
import { Screen } from '../../../components/frames/Screen';
import { WandSparklesIcon } from '../../../components/icons';
import { Text } from '../../../components/Text';
import { plural } from '../../../redux/common/text';
import { gapOf, gapsByDistillery } from '../../../redux/features/cellar/missingDetails';
import { useAppSelector } from '../../../redux/hooks';
import { detailsFilled, lacksDetails } from '../../../redux/records/kinds/bottles';
import { selectBottles } from '../../../redux/records/selectors/bottles';
import { usePrecomputed } from '../../shared/usePrecomputed';
import { useSave } from '../../shared/useSave';
import { DetailsDialog } from './DetailsDialog';
import { GapRow } from './GapRow';

/** @import { Gap } from '../../../redux/features/cellar/missingDetails' */

/**
 * The bottles that lack details, by distillery, or how far the reading of their names has come.
 * @param {string[]} [ids] Those to look at. Without them, the cellar.
 */
function useGaps(ids) {
  const bottles = useAppSelector(selectBottles);
  const lacking = useMemo(() => {
    const given = ids && new Set(ids);
    return bottles.filter((one) => lacksDetails(one) && (given ? given.has(one.id) : one.owned));
  }, [bottles, ids]);

  const { isReady, percent } = usePrecomputed(lacking, gapOf);
  const gaps = useMemo(() => (isReady ? gapsByDistillery(lacking) : []), [isReady, lacking]);
  return { gaps, isReady, percent };
}

/** @param {Gap} gap */
const sectionOf = ({ distillery }) => distillery ?? 'No distillery';

/** @param {import('../../../navigation/routes').ScreenProps<'FillInDetails'>} props */
export function FillInDetailsScreen({ navigation, route }) {
  const save = useSave();
  const { gaps, isReady, percent } = useGaps(route.params?.ids);
  const [byHand, setByHand] = useState(/** @type {Gap | null} */ (null));

  const fill = useCallback(
    /** @type {(chosen: Gap[]) => void} Each gets its suggestion. */
    (chosen) => {
      const byId = chosen.map(({ id, suggestion }) => [id, suggestion]);
      const whose = chosen.length === 1 ? chosen[0].bottle.name : plural(chosen.length, 'bottle');
      void save(detailsFilled(Object.fromEntries(byId)), `Filled in ${whose}`, { undo: true });
    },
    [save],
  );
  const render = useCallback(
    (/** @type {Gap} */ gap) => <GapRow gap={gap} onAccept={fill} onEdit={setByHand} />,
    [fill],
  );

  const bar = { modal: true, title: 'Fill in details', onBack: navigation.goBack };
  if (!isReady) {
    return (
      <Screen {...bar}>
        <ProgressBar label="Reading the names" percent={percent} />
      </Screen>
    );
  }

  const suggested = gaps.filter(({ suggestion }) => suggestion);
  const footer = suggested.length ? (
    <Button
      label={`Accept all (${suggested.length})`}
      icon={WandSparklesIcon}
      grow
      onPress={() => fill(suggested)}
    />
  ) : (
    <Button label="Done" grow onPress={navigation.goBack} />
  );
  if (gaps.length === 0) {
    return (
      <Screen {...bar} footer={footer}>
        <EmptyState
          title="Nothing to fill in"
          text="Every bottle has its strength, region and peat."
        />
      </Screen>
    );
  }

  const advice = suggested.length
    ? 'Accept what the distillery usually makes, or tap a bottle to set it by hand.'
    : 'Tap a bottle to set it by hand.';
  return (
    <Screen {...bar} footer={footer} scroll={false}>
      <List
        items={gaps}
        render={render}
        sectionOf={sectionOf}
        header={
          <Text variant="small" tone="muted">
            {`Details are missing for ${plural(gaps.length, 'bottle')}. ${advice}`}
          </Text>
        }
      />
      {byHand && (
        <DetailsDialog gap={byHand} gaps={gaps} onSave={fill} onClose={() => setByHand(null)} />
      )}
    </Screen>
  );
}
