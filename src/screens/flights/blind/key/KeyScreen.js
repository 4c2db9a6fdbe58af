import { useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../../components/Button';
import { FieldFrame } from '../../../../components/forms/FieldFrame';
import { Segments } from '../../../../components/forms/Segments';
import { Screen } from '../../../../components/frames/Screen';
import { Card, Columns, Row, Stack } from '../../../../components/layout';
import { Text } from '../../../../components/Text';
import { space } from '../../../../components/theme';
import { useScreenOn } from '../../../../components/useScreenOn';
import { joinFacts } from '../../../../redux/common/text';
import { formatVolume } from '../../../../redux/common/volume';
import { keyOf } from '../../../../redux/features/blind/key';
import { selectRound } from '../../../../redux/features/blind/selectors';
import { glassesPoured } from '../../../../redux/features/blind/steps';
import { selectIsForTable } from '../../../../redux/features/blind/players';
import { poursToday } from '../../../../redux/features/flights/flight';
import { useAppSelector } from '../../../../redux/hooks';
import { selectUnit } from '../../../../redux/records/journal/settings';
import { selectBottlesById } from '../../../../redux/records/selectors/bottles';
import { PdfButton } from '../../../pdf/PdfButtons';
import { Missing } from '../../../shared/Missing';
import { useStrengthUnit } from '../../../shared/useStrength';
import { Shortage } from '../setUp/Shortage';
import { HoldButton } from './HoldButton';

const ALL = 'All';
const WITH_KEYBOARD = Platform.select({ web: ' With a keyboard, hold Space on it.', default: '' });

/** @param {import('../../../../redux/features/blind/key').KeyLine} line */
const inWords = ({ letter, title, hints }) => `Glass ${letter}: ${[title, ...hints].join(', ')}.`;

/** @param {import('../../../../navigation/routes').ScreenProps<'BlindKey'>} props */
export function KeyScreen({ navigation, route: { params } }) {
  const dispatch = useDispatch();
  const flight = useAppSelector((state) => selectRound(state, params.id));
  const bottlesById = useAppSelector(selectBottlesById);
  const unit = useAppSelector(selectUnit);
  const strengthUnit = useStrengthUnit();
  const isForTable = useAppSelector((state) => flight && selectIsForTable(state, flight));
  useScreenOn();
  const [held, setHeld] = useState(false);
  const [only, setOnly] = useState(ALL);
  const round = flight?.round;
  const key = useMemo(
    () => (round ? keyOf(round, bottlesById, strengthUnit) : []),
    [round, bottlesById, strengthUnit],
  );
  if (!flight) return <Missing what="round" onBack={navigation.goBack} />;

  const shown = key.filter(({ letter }) => only === ALL || letter === only);
  const pours = poursToday(flight.bottleSnapshots, bottlesById);
  const pourOf = (/** @type {string} */ id) => pours[flight.bottleIds.indexOf(id)];
  const each = flight.people > 1 ? ` for each of the ${flight.people} people` : '';
  const done = () => {
    dispatch(glassesPoured(flight));
    if (isForTable) navigation.goBack();
    else navigation.replace('BlindGuess', { id: flight.id, glass: 0 });
  };

  return (
    <Screen
      modal
      title={flight.round.way === 'host' ? 'The key' : 'For the helper'}
      onBack={navigation.goBack}
      page={String(held)}
      footer={
        <>
          <HoldButton held={held} onHeld={setHeld} spoken={shown.map(inWords).join(' ')} />
          <Button label="Done pouring" variant="secondary" grow onPress={done} />
        </>
      }
    >
      {held ? (
        <Card role="alert" aria-live="assertive" gap="sm" style={styles.key}>
          {shown.map(({ id, letter, title, hints }) => (
            <Row key={letter} gap="md" testID="key-line">
              <Text variant="title" tone="accent" style={styles.letter}>{`${letter} `}</Text>
              <View style={styles.words}>
                <Text variant={only === ALL ? 'strong' : 'title'}>{title}</Text>
                {hints.length > 0 && (
                  <Text variant="small" tone="muted">
                    {joinFacts(...hints)}
                  </Text>
                )}
                <Shortage pour={pourOf(id)} serving={flight} />
              </View>
            </Row>
          ))}
        </Card>
      ) : (
        <Columns>
          <Stack gap="sm">
            <Text variant="title" role="heading">
              {flight.people > 1 ? 'Out of the tasters’ sight' : 'Out of the taster’s sight'}
            </Text>
            <Text>
              {`Pour ${formatVolume(flight.pourMl, unit)} into each lettered glass${each}, then put the bottles away.`}
            </Text>
            <Text tone="muted">{`The key shows only while you hold the button.${WITH_KEYBOARD}`}</Text>
          </Stack>
          <Stack gap="lg">
            <FieldFrame label="Glasses to show">
              <Segments
                label="Glasses to show"
                options={[ALL, ...key.map(({ letter }) => letter)].map((value) => ({
                  value,
                  title: value,
                }))}
                value={only}
                onChange={setOnly}
              />
            </FieldFrame>
            <PdfButton
              label="Print the key"
              make={({ blindKey }) => blindKey(flight.name, key, strengthUnit)}
            />
          </Stack>
        </Columns>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  key: { paddingVertical: space.md },
  letter: { flexShrink: 0, minWidth: 24 },
  words: { flex: 1, minWidth: 0 },
});
