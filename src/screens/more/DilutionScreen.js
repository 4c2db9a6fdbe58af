import { useState } from 'react';
import { Field } from '../../components/forms/Field';
import { Screen } from '../../components/frames/Screen';
import { Card, Columns, Pair, Stack } from '../../components/layout';
import { useAnnouncement } from '../../components/LiveText';
import { Text } from '../../components/Text';
import { formatVolume, fromMl } from '../../redux/common/volume';
import { useAppSelector } from '../../redux/hooks';
import { selectSettings } from '../../redux/records/journal/settings';
import { dilute } from '../../redux/whisky/dilution';
import { StrengthField } from '../shared/bottles/StrengthField';

/** @param {import('../../navigation/routes').ScreenProps<'Dilution'>} props */
export function DilutionScreen({ navigation }) {
  const settings = useAppSelector(selectSettings);
  const { volumeUnit: unit, pourMl } = settings;
  const [typed, setTyped] = useState({
    pour: String(fromMl(pourMl, unit)),
    current: '',
    target: '',
  });
  const { waterMl, totalMl, errors } = dilute(typed, settings);
  useAnnouncement(waterMl ? `Water to add: ${formatVolume(waterMl, unit)}` : '');

  /** @param {keyof typeof typed} name */
  const numberProps = (name) => ({
    inputMode: /** @type {const} */ ('decimal'),
    selectTextOnFocus: true,
    value: typed[name],
    error: errors[name],
    onChangeText: (/** @type {string} */ text) => setTyped({ ...typed, [name]: text }),
  });

  return (
    <Screen title="Dilution calculator" onBack={navigation.goBack}>
      <Columns>
        {/* The answer comes first, where the keyboard can't cover it. */}
        <Card
          gap="xs"
          accessible
          aria-live="polite"
          style={{ minHeight: 126, justifyContent: 'center' }}
        >
          {waterMl && totalMl ? (
            <>
              <Text variant="label" tone="muted" center>
                Water to add
              </Text>
              <Text variant="display" tone="accent" center>
                {formatVolume(waterMl, unit)}
              </Text>
              <Text tone="muted" center>
                {formatVolume(waterMl, 'drops')}, for {formatVolume(totalMl, unit)} in the glass
              </Text>
            </>
          ) : (
            <Text tone="muted" center>
              Enter the pour and both strengths to see how much water to add.
            </Text>
          )}
        </Card>
        <Stack gap="lg">
          <Field label={`Pour (${unit})`} {...numberProps('pour')} />
          <Pair>
            <StrengthField which="Current" {...numberProps('current')} />
            <StrengthField which="Target" {...numberProps('target')} />
          </Pair>
        </Stack>
      </Columns>
    </Screen>
  );
}
