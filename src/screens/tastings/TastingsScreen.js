import { Button } from '../../components/Button';
import { PlusIcon } from '../../components/icons';
import { Stack } from '../../components/layout';
import { LinkCard } from '../../components/LinkCard';
import { List } from '../../components/List';
import { EmptyState } from '../../components/EmptyState';
import { Screen, TabTitle } from '../../components/Screen';
import { Text } from '../../components/Text';
import { selectHasBottles } from '../../redux/bottles/selectors';
import { plural } from '../../redux/common/text';
import { useAppSelector } from '../../redux/hooks';
import { linksOf } from '../../redux/tastings/form';
import { selectUnfinishedNotes, selectTastings } from '../../redux/tastings/selectors';
import { useTastingRows } from './TastingRow';

/** @import { NoteLinks } from '../../redux/tastings/form' */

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
      <UnfinishedNotes onContinue={(links) => navigation.navigate('TastingForm', links)} />
    </Stack>
  );

  return tastings.length ? (
    <Screen scroll={false}>
      <List items={tastings} render={render} header={header} action={next} />
    </Screen>
  ) : (
    <Screen>
      {header}
      <EmptyState
        title="No tastings yet"
        text={
          hasBottles
            ? 'Pour a dram. A rating alone makes a note.'
            : 'Add a bottle, then pour a dram.'
        }
      >
        {next}
      </EmptyState>
    </Screen>
  );
}

/**
 * Tastings that were interrupted and put off.
 * @param {{onContinue: (links: NoteLinks) => void}} props
 */
function UnfinishedNotes({ onContinue }) {
  return useAppSelector(selectUnfinishedNotes).map((unfinished) => (
    <LinkCard key={unfinished.id} onPress={() => onContinue(linksOf(unfinished))}>
      <Text variant="label" tone="accent">
        Unfinished
      </Text>
      <Text variant="strong">{unfinished.bottleNameSnapshot}</Text>
    </LinkCard>
  ));
}
