import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ShoppingBagIcon } from '../../../components/icons';
import { Row, Stack } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { plural } from '../../../redux/common/text';
import { selectGuestsOnly } from '../../../redux/features/club/guestsOnly';
import { useAppSelector } from '../../../redux/hooks';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { WantItButton } from '../../wishes/WantItButton';

/** @import { Bottle } from '../../../redux/records/kinds/bottles' */

/**
 * In place of the level, for a dram that is not owned.
 * @param {{bottle: Bottle, twins: Bottle[]}} props
 */
export function Tried({ bottle, twins }) {
  const navigation = useAppNavigation();
  const isGuestsOnly = useAppSelector((state) => selectGuestsOnly(state).has(bottle.id));
  const inCellar = twins.filter(({ owned, status }) => owned && status !== 'empty').length;
  return (
    <Stack gap="sm" style={styles.tried}>
      <Text variant="strong">{isGuestsOnly ? 'Not owned' : 'Tried, not owned'}</Text>
      {inCellar > 0 && (
        <Text variant="small" tone="muted">
          {`Your cellar has ${plural(inCellar, 'bottle')} like it.`}
        </Text>
      )}
      <Row wrap>
        <Button
          grow
          label="I bought it"
          variant="secondary"
          icon={ShoppingBagIcon}
          onPress={() => navigation.navigate('BottleForm', { id: bottle.id, buy: true })}
        />
        <View style={styles.wish}>
          <WantItButton bottle={bottle} />
        </View>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  tried: { paddingTop: space.md },
  wish: { flexGrow: 1, maxWidth: '100%' },
});
