import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/Button';
import { Stepper } from '../../../../components/forms/Stepper';
import { Screen } from '../../../../components/frames/Screen';
import { Sheet } from '../../../../components/frames/Sheet';
import {
  BottleWineIcon,
  ShuffleIcon,
  UserIcon,
  UsersIcon,
  WandSparklesIcon,
} from '../../../../components/icons';
import { Card, Columns, Heading, Row, Stack } from '../../../../components/layout';
import { LiveText } from '../../../../components/LiveText';
import { MenuRow } from '../../../../components/MenuRow';
import { Text } from '../../../../components/Text';
import { radius, space, useColors, usePaint } from '../../../../components/theme';
import { Touchable } from '../../../../components/Touchable';
import { FEWEST_POURS } from '../../../../redux/whisky/flights';
import { useLeaveGuard } from '../../../shared/useLeaveGuard';
import { Evening } from '../../parts/Evening';
import { BottlePicker } from '../../picker/BottlePicker';
import { ChosenBottles } from './ChosenBottles';
import { useSetUp } from './useSetUp';

/** @typedef {import('../../../../redux/records/round/round').Round['way']} Way */

const WAYS = {
  helper: { title: 'A helper pours', text: 'They see the key, and you don’t.', Icon: UsersIcon },
  solo: { title: 'On my own', text: 'Number the glasses, then mix them up.', Icon: UserIcon },
  host: { title: 'I pour', text: 'Your guests guess, and you don’t play.', Icon: BottleWineIcon },
};

/** @param {{ways: Way[], value: Way, onChange: (way: Way) => void}} props */
function WayChoice({ ways, value, onChange }) {
  const colors = useColors();
  const { fill } = usePaint();
  return (
    <Row wrap role="radiogroup" aria-label="Who pours?" style={styles.ways}>
      {ways.map((way) => {
        const { title, text, Icon } = WAYS[way];
        const selected = way === value;
        return (
          <Touchable
            key={way}
            instant
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(way)}
            style={[styles.way, selected ? fill.accent : fill.surface]}
          >
            <Stack gap="xs">
              <Icon size={22} color={selected ? colors.onAccent : colors.accent} />
              <Text variant="strong" tone={selected ? 'onAccent' : 'ink'}>
                {title}
              </Text>
              <Text variant="small" tone={selected ? 'onAccent' : 'muted'}>
                {text}
              </Text>
            </Stack>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** @param {import('../../../../navigation/routes').ScreenProps<'BlindSetUp'>} props */
export function SetUpScreen({ navigation, route }) {
  const setUp = useSetUp(route.params ?? {});
  const { way, surprise, bottles, chosen } = setUp;
  const [picking, setPicking] = useState(false);
  const { leave, question } = useLeaveGuard(chosen.length > 0, undefined, {
    title: 'Discard this round?',
    message: 'It has not been started, so its bottles and details are not saved.',
  });

  const start = () =>
    leave(() => {
      void setUp.start();
      navigation.replace('BlindRound', { id: setUp.id });
    });
  const ready = bottles.length >= FEWEST_POURS;
  const maySurprise = way !== 'solo' && !surprise;

  return (
    <Screen
      title="New blind round"
      onBack={navigation.goBack}
      footer={
        ready ? (
          <Button label="Start round" icon={ShuffleIcon} grow onPress={start} />
        ) : (
          <Button label="Choose bottles" grow onPress={() => setPicking(true)} />
        )
      }
    >
      <Columns>
        <Stack gap="sm">
          <Card>
            <Evening value={setUp.evening} onChange={setUp.setEvening} />
          </Card>
          <Heading>Who pours?</Heading>
          <WayChoice ways={setUp.ways} value={way} onChange={setUp.setWay} />
        </Stack>
        <Stack gap="sm">
          <Heading>Bottles</Heading>
          {surprise ? (
            <Surprise setUp={setUp} />
          ) : (
            <ChosenBottles
              bottles={chosen}
              leftOut={setUp.leftOut}
              serving={setUp.evening}
              onFill={setUp.fillIn}
            />
          )}
          {!ready && !surprise && <Text tone="muted">Choose two to six, guests’ bottles too.</Text>}
          {(ready || maySurprise) && (
            <Card>
              {ready && (
                <MenuRow
                  icon={BottleWineIcon}
                  title={surprise ? 'Pick them myself' : 'Change bottles'}
                  note="Two to six, guests’ bottles too"
                  onPress={() => setPicking(true)}
                />
              )}
              {maySurprise && (
                <MenuRow
                  icon={WandSparklesIcon}
                  title="Surprise me"
                  note="Only the key tells what was chosen"
                  onPress={() => setUp.setUnseen(true)}
                />
              )}
            </Card>
          )}
        </Stack>
      </Columns>
      {picking && (
        <Sheet title="Choose bottles" onClose={() => setPicking(false)}>
          <BottlePicker
            confirmLabel="Use these"
            initial={chosen}
            // Closing the list loses no tick, and no guest's bottle that was typed in.
            onChange={setUp.setPicked}
            onDone={(picked) => {
              setUp.setPicked(picked);
              setUp.setUnseen(false);
              setPicking(false);
            }}
          />
        </Sheet>
      )}
      {question}
    </Screen>
  );
}

/** @param {{setUp: ReturnType<typeof useSetUp>}} props */
function Surprise({ setUp: { bottles, mostUnseen, setSize } }) {
  return mostUnseen < FEWEST_POURS ? (
    <Card title="Too few bottles for a surprise">
      <LiveText role="alert">
        It takes two different bottles with enough for everyone that are not kept sealed. Try
        smaller pours, or pick the bottles yourself.
      </LiveText>
    </Card>
  ) : (
    <Card title="A surprise from your cellar">
      <Text tone="muted">Open bottles come first. A fact that a bottle lacks is not scored.</Text>
      <Stepper
        label="Glasses"
        min={FEWEST_POURS}
        max={mostUnseen}
        value={bottles.length}
        onChange={setSize}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  ways: { alignItems: 'stretch' },
  way: { flexGrow: 1, flexBasis: 130, padding: space.md, borderRadius: radius.card },
});
