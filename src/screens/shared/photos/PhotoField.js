import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { ActivityIndicator, Linking } from 'react-native';
import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { CameraIcon, ImageIcon, TrashIcon } from '../../../components/icons';
import { Row, Stack } from '../../../components/layout';
import { LiveText } from '../../../components/LiveText';
import { useColors } from '../../../components/theme';
import { holdPhotos } from '../../../redux/device/photos/holds';
import { newPhotoName } from '../../../redux/device/photos/photo';
import {
  canTakePhoto,
  choosePhoto,
  recoverPhoto,
  takePhoto,
} from '../../../redux/device/photos/picker';
import { explain } from '../../../redux/device/photos/problems';
import { Photo } from './Photo';
import { useHeldPhoto } from './useHeldPhoto';

/**
 * Gets one photo at a time into the store. It goes on if the form turns to another step.
 * @param {{onChange: (name: string) => void, onBusy?: (busy: boolean) => void}} callbacks
 */
function useAddPhoto(callbacks) {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState(/** @type {ReturnType<typeof explain> | null} */ (null));
  const running = useRef(false);
  // The user may type on while the photo is stored.
  const latest = useRef(callbacks);
  useLayoutEffect(() => {
    latest.current = callbacks;
  });

  /** @param {boolean} now */
  function reportBusy(now) {
    running.current = now;
    setBusy(now);
    latest.current.onBusy?.(now);
  }

  /** @param {import('../../../redux/device/photos/picker').PhotoSource} source */
  async function add(source) {
    if (running.current) return;
    const name = newPhotoName();
    const release = holdPhotos([name]);
    reportBusy(true);
    setProblem(null);
    try {
      if (await source(name)) latest.current.onChange(name);
    } catch (error) {
      setProblem(explain(error));
    } finally {
      reportBusy(false);
      release();
    }
  }

  return { add, busy, problem };
}

const TO_SETTINGS = { label: 'Open Settings', onPress: () => void Linking.openSettings() };

/**
 * A form's photo. A saved record keeps the one it has until the form is saved.
 * @param {object} props
 * @param {string | null | undefined} props.value The photo's name.
 * @param {(name: string | null) => void} props.onChange
 * @param {() => unknown} [props.onCamera] Awaited before the camera opens, to store what was typed.
 * @param {(busy: boolean) => void} [props.onBusy] While a photo is on its way, Save should wait.
 * @param {boolean} [props.resumed] The form was open when the app ended, so a picture that was
 *   taken meanwhile is its own.
 */
export function PhotoField({ value, onChange, onCamera, onBusy, resumed }) {
  const { accent } = useColors();
  const { add, busy, problem } = useAddPhoto({ onChange, onBusy });
  useHeldPhoto(value);

  const recover = useEffectEvent(() => resumed && add(recoverPhoto));
  useEffect(() => void recover(), []);

  const button = /** @type {const} */ ({ variant: 'secondary', grow: true, disabled: busy });
  return (
    <FieldFrame label="Photo">
      <Stack gap="sm">
        <Photo name={value} label="Photo" />
        <Row wrap>
          {canTakePhoto() && problem?.reason !== 'noCamera' && (
            <Button
              {...button}
              label="Take photo"
              icon={CameraIcon}
              onPress={() => add((name) => takePhoto(name, onCamera))}
            />
          )}
          <Button
            {...button}
            label="Choose photo"
            icon={ImageIcon}
            onPress={() => add(choosePhoto)}
          />
        </Row>
        {busy && (
          <Row>
            <ActivityIndicator aria-hidden color={accent} />
            <LiveText variant="small" tone="muted" role="status">
              Adding the photo…
            </LiveText>
          </Row>
        )}
        {problem && (
          <ErrorBanner
            text={problem.message}
            action={problem.reason === 'denied' ? TO_SETTINGS : undefined}
          />
        )}
        {value && !busy ? (
          <Button
            label="Remove photo"
            variant="quietDanger"
            icon={TrashIcon}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Stack>
    </FieldFrame>
  );
}
