import { StyleSheet, useWindowDimensions } from 'react-native';
import { GlassWaterIcon, NotebookPenIcon, ShoppingBagIcon } from '../../components/icons';
import { Card, Row } from '../../components/layout';
import { MenuRow } from '../../components/MenuRow';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { today } from '../../redux/common/dates';
import { selectFading, selectNeverTasted } from '../../redux/features/dashboard/cellar';
import { selectBuyAgain } from '../../redux/features/money/buyAgain';
import { shownLevel } from '../../redux/records/kinds/bottleLevel';
import { BottlePicture } from '../shared/bottles/BottlePicture';
import { useAppNavigation } from '../shared/useAppNavigation';
import { useLists } from './useLists';

/** @import { Bottle } from '../../redux/records/kinds/bottles' */
/** @import { State } from '../../redux/store' */

/** Three fit the narrowest phone. Large text moves a bottle down, rather than breaking its name. */
const NAME_WIDTH = 80;

/** @param {{state: State}} props */
export function FinishThese({ state }) {
  const navigation = useAppNavigation();
  const { showBottles } = useLists();
  const { fontScale } = useWindowDimensions();
  const { toFinish, low } = selectFading(state, today());
  if (toFinish.length === 0) return null;
  return (
    <Card gap="xs">
      <MenuRow
        icon={GlassWaterIcon}
        title="Finish these"
        onPress={() => showBottles('Finish these', { list: 'toFinish' })}
      />
      <Row wrap top>
        {toFinish.map((bottle) => (
          <Touchable
            key={bottle.id}
            onPress={() => navigation.navigate('Bottle', { id: bottle.id })}
            style={[styles.bottle, { flexBasis: NAME_WIDTH * fontScale }]}
          >
            <BottlePicture bottle={bottle} height={72} />
            <Text variant="small" tone="muted" center style={styles.reason}>
              {low.includes(bottle)
                ? `${shownLevel(bottle.levelPct)}% left`
                : `Opened ${bottle.openedAt?.slice(0, 4)}`}
            </Text>
            <Text variant="label" center>
              {bottle.name}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

/** @param {Bottle[]} bottles */
const firstAndRest = ([first, ...rest]) =>
  rest.length ? `${first.name} and ${rest.length} more` : first.name;

/** @param {{state: State}} props */
export function NextSteps({ state }) {
  const { showBottles } = useLists();
  const steps = /** @type {const} */ ([
    ['buyAgain', 'Buy again', ShoppingBagIcon, selectBuyAgain(state)],
    ['neverTasted', 'Never tasted', NotebookPenIcon, selectNeverTasted(state)],
  ]).filter(([, , , bottles]) => bottles.length > 0);
  if (steps.length === 0) return null;
  return (
    <Card gap="xs">
      {steps.map(([list, title, icon, bottles]) => (
        <MenuRow
          key={list}
          icon={icon}
          title={title}
          note={firstAndRest(bottles)}
          onPress={() => showBottles(title, { list })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bottle: { flexGrow: 1, minWidth: 'auto', alignItems: 'center', paddingTop: space.xs },
  reason: { marginTop: space.xs },
});
