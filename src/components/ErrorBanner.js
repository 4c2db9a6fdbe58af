import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Row } from './layout';
import { LiveText } from './LiveText';
import { radius, space, useColors } from './theme';

/**
 * Something that went wrong, and what can be done about it.
 * @param {{text: string, action?: {label: string, onPress: () => void}}} props
 */
export function ErrorBanner({ text, action }) {
  const { badSoft } = useColors();
  return (
    <Row wrap style={[styles.notice, { backgroundColor: badSoft }]}>
      <LiveText variant="small" role="alert" aria-live="assertive" style={styles.text}>
        {text}
      </LiveText>
      {action && <Button variant="quiet" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { justifyContent: 'flex-end', padding: space.md, borderRadius: radius.field },
  text: { flexGrow: 1, flexBasis: 180 },
});
