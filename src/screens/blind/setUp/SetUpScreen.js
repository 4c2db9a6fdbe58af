import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Stepper } from '../../../components/forms/Stepper';
import { BottleWineIcon, ShuffleIcon, WandSparklesIcon } from '../../../components/icons';
import { Card, Columns, Heading, Stack } from '../../../components/layout';
import { MenuRow } from '../../../components/MenuRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { FEWEST_POURS } from '../../../redux/planner/pour';
import { BottlePicker } from '../../flights/BottlePicker';
import { Evening } from '../../flights/Evening';
import { useLeaveGuard } from '../../shared/useLeaveGuard';
import { ChosenBottles } from './ChosenBottles';
import { useSetUp } from './useSetUp';
import { WayChoice } from './WayChoice';

/** @param {import('../../../navigation/routes').ScreenProps<'BlindSetUp'>} props */
export function SetUpScreen({ navigation, route }) {
  const setUp = useSetUp(route.params?.planId);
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
          <Heading>Who pours?</Heading>
          <WayChoice value={way} onChange={setUp.setWay} />
          <Card>
            <Evening value={setUp.evening} onChange={setUp.setEvening} />
          </Card>
        </Stack>
        <Stack gap="sm">
          <Heading>Bottles</Heading>
          {surprise ? (
            <Surprise setUp={setUp} />
          ) : (
            <ChosenBottles bottles={chosen} serving={setUp.evening} onFill={setUp.fillIn} />
          )}
          <Card>
            <MenuRow
              icon={BottleWineIcon}
              title={ready && !surprise ? 'Change bottles' : 'Pick them myself'}
              note="Two to six, guests’ bottles too"
              onPress={() => setPicking(true)}
            />
            {way === 'helper' && !surprise && (
              <MenuRow
                icon={WandSparklesIcon}
                title="Surprise me"
                note="Only your helper sees what was chosen"
                onPress={() => setUp.setUnseen(true)}
              />
            )}
          </Card>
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
      <Text role="alert">
        It takes two different bottles with enough for everyone that are not kept sealed. Try
        smaller pours, or pick the bottles yourself.
      </Text>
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
