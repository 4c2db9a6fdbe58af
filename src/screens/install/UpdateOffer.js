import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/layout';
import { LiveText } from '../../components/LiveText';
import { useToast } from '../../components/overlays/Toast';
import { space, useColors } from '../../components/theme';
import { update } from '../../redux/device/install/serviceWorker';
import { selectInstall } from '../../redux/device/install/status';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';

/** A line above the tabs, and so behind every form. Later means at the next launch. */
export function UpdateOffer() {
  const dispatch = useAppDispatch();
  const show = useToast();
  const { accentSoft } = useColors();
  const hasUpdate = useAppSelector((state) => selectInstall(state).hasUpdate);
  const [putOff, setPutOff] = useState(false);
  if (!hasUpdate || putOff) return null;

  async function apply() {
    if (!(await dispatch(update()))) show({ text: 'Save your changes first, then update' });
  }
  return (
    <Row wrap style={[styles.bar, { backgroundColor: accentSoft }]}>
      <LiveText variant="small" role="status" style={styles.text}>
        A new version is ready
      </LiveText>
      <Button label="Later" variant="quiet" onPress={() => setPutOff(true)} />
      <Button label="Update" variant="quiet" onPress={apply} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'flex-end', rowGap: 0, paddingHorizontal: space.lg },
  text: { flexGrow: 1 },
});
