import { Button } from '../../components/Button';
import { PlusIcon } from '../../components/icons';
import { Stack } from '../../components/layout';
import { LinkCard } from '../../components/LinkCard';
import { List } from '../../components/List';
import { Message } from '../../components/Message';
import { Screen, TabTitle } from '../../components/Screen';
import { Text } from '../../components/Text';
import { selectHasBottles } from '../../redux/bottles/selectors';
import { plural } from '../../redux/common/text';
import { useAppSelector } from '../../redux/hooks';
import { subjectOf } from '../../redux/tastings/form';
import { selectDrafts, selectTastings } from '../../redux/tastings/selectors';
import { useTastingRows } from './TastingRow';

/** @import { Subject } from '../../redux/tastings/form' */

/** @param {import('../../navigation/routes').ScreenProps<'Tastings'>} props */
export function TastingsScreen({ navigation }) {
  const tastings = useAppSelector(selectTastings);
  const hasBottles = useAppSelector(selectHasBottles);
  const render = useTastingRows(navigation, true);

  const next = hasBottles ? (
    <Button
      label="Start tasting"
      icon={PlusIcon}
      onPress={() => navigation.navigate('ChooseBottle')}
    />
  ) : (
    <Button label="Add bottle" icon={PlusIcon} onPress={() => navigation.navigate('BottleForm')} />
  );
  const header = (
    <Stack>
      <TabTitle
        title="Tastings"
        subtitle={tastings.length ? plural(tastings.length, 'note') : undefined}
      />
      <Drafts onContinue={(subject) => navigation.navigate('TastingForm', subject)} />
    </Stack>
  );

  return tastings.length ? (
    <Screen scroll={false}>
      <List items={tastings} render={render} header={header} action={next} />
    </Screen>
  ) : (
    <Screen>
      {header}
      <Message
        title="No tastings yet"
        text={
          hasBottles
            ? 'Pour a dram. A rating alone makes a note.'
            : 'Add a bottle, then pour a dram.'
        }
      >
        {next}
      </Message>
    </Screen>
  );
}

/**
 * Tastings that were interrupted and put off.
 * @param {{onContinue: (subject: Subject) => void}} props
 */
function Drafts({ onContinue }) {
  return useAppSelector(selectDrafts).map((draft) => (
    <LinkCard key={draft.id} onPress={() => onContinue(subjectOf(draft))}>
      <Text variant="label" tone="accent">
        Unfinished
      </Text>
      <Text variant="strong">{draft.bottleNameSnapshot}</Text>
    </LinkCard>
  ));
}
