import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../../components/Button';
import { Select } from '../../../components/forms/Select';
import { ArrowUpDownIcon, WandSparklesIcon } from '../../../components/icons';
import { Row } from '../../../components/layout';
import { TabTitle } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { selectCellarSort } from '../../../redux/bottles/sorting';
import { useAppSelector } from '../../../redux/hooks';
import { CELLAR_SORTS, settingsChanged } from '../../../redux/settings/slice';

const TITLES = {
  name: 'Name',
  rating: 'Rating',
  level: 'Level',
  abv: 'ABV',
  age: 'Age',
  lastTasted: 'Last tasted',
  added: 'Added',
};
const SORTS = CELLAR_SORTS.map((value) => ({ value, title: TITLES[value] }));

/**
 * The title, with the list's two controls beside it to keep the header short.
 * @param {{count: string, onFillIn?: () => void}} props
 */
export function CellarTitle({ count, onFillIn }) {
  const dispatch = useDispatch();
  const sort = useAppSelector(selectCellarSort);
  return (
    <View>
      <Row wrap spread gap="xs" style={styles.line}>
        <TabTitle title="Cellar" />
        <Row gap="xs">
          {onFillIn && (
            <IconButton label="Fill in details" icon={WandSparklesIcon} onPress={onFillIn} />
          )}
          <Select
            neutral
            label="Sort"
            icon={ArrowUpDownIcon}
            options={SORTS}
            value={sort}
            onChange={(cellarSort) => dispatch(settingsChanged({ cellarSort }))}
          />
        </Row>
      </Row>
      {/* On a line of its own, so that a longer count never moves the search while it is typed in. */}
      <Text variant="small" tone="muted">
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-end' } });
