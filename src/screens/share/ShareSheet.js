import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { CheckRow } from '../../components/forms/CheckRow';
import { Segments } from '../../components/forms/Segments';
import { Screen } from '../../components/frames/Screen';
import { Sheet } from '../../components/frames/Sheet';
import { CheckIcon, ShareIcon } from '../../components/icons';
import { Card, Row, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { radius, useColors } from '../../components/theme';
import { causeOf } from '../../redux/common/text';
import { shareFiles } from '../../redux/device/files/shareFiles';
import { shareText } from '../../redux/device/files/shareText';
import { takePicture } from '../../redux/device/files/takePicture';
import { fileNameOf } from '../../redux/device/printing/paper';
import { toCards } from '../../redux/features/share/cards';
import { toText } from '../../redux/features/share/shareable';
import { ShareCard } from './ShareCard';

const FORMATS = [
  { value: 'picture', title: 'Picture' },
  { value: 'text', title: 'Text' },
];

/** @type {(name: string, cards: View[]) => Promise<unknown>} */
async function sharePictures(name, cards) {
  const files = [];
  // One at a time, since each takes much memory while it is drawn.
  for (const [at, card] of cards.entries()) {
    const number = cards.length > 1 ? ` ${at + 1}` : '';
    files.push({ name: `${name}${number}.png`, type: 'image/png', ...(await takePicture(card)) });
  }
  return shareFiles(files);
}

/**
 * @param {object} props
 * @param {(on: string[]) => import('../../redux/features/share/shareable').Shareable} props.make
 *   It gets the switches that are on.
 * @param {string[]} [props.switches] The names of what is left out unless the user adds it.
 * @param {(on: string[]) => import('react').ReactNode} [props.pdf] A button that makes a PDF of it.
 * @param {() => void} props.onClose
 */
export function ShareSheet({ make, switches = [], pdf, onClose }) {
  const { line } = useColors();
  const [format, setFormat] = useState('picture');
  const [on, setOn] = useState(/** @type {string[]} */ ([]));
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState('');
  const [copied, setCopied] = useState('');
  const views = useRef(/** @type {(View | null)[]} */ ([]));
  const shareable = make(on);
  const text = toText(shareable);
  const cards = format === 'picture' ? toCards(shareable) : [];
  const isCopied = format === 'text' && copied === text;

  async function share() {
    const name = fileNameOf(shareable.title) || fileNameOf(shareable.heading);
    setBusy(true);
    setError('');
    try {
      if (format === 'picture')
        await sharePictures(
          name,
          views.current.flatMap((view) => view ?? []),
        );
      else if ((await shareText({ name, text })).copied) setCopied(text);
    } catch (cause) {
      setError(`The ${format} was not shared. The cause: ${causeOf(cause)}`);
    }
    setBusy(false);
  }

  const footer = (
    <Stack gap="sm" grow>
      {error ? <ErrorBanner text={error} /> : null}
      <Row wrap>
        {pdf?.(on)}
        <Button
          grow
          label={
            isCopied
              ? 'Copied'
              : cards.length > 1
                ? `Share ${cards.length} pictures`
                : `Share ${format}`
          }
          icon={isCopied ? CheckIcon : ShareIcon}
          busy={busy}
          onPress={share}
        />
      </Row>
    </Stack>
  );

  return (
    <Sheet title="Share" onClose={onClose}>
      <Screen modal footer={footer}>
        <Stack style={styles.column}>
          <Segments label="Share as" options={FORMATS} value={format} onChange={setFormat} />
          {switches.length > 0 && (
            <Row wrap gap="lg" role="group" aria-label="Also include">
              {switches.map((name) => (
                <CheckRow
                  key={name}
                  label={name}
                  checked={on.includes(name)}
                  onToggle={() =>
                    setOn(on.includes(name) ? on.filter((other) => other !== name) : [...on, name])
                  }
                />
              ))}
            </Row>
          )}
          {format === 'text' && (
            <Card>
              <Text selectable>{text}</Text>
            </Card>
          )}
          {cards.map((card, at) => (
            // Only the preview is rounded: a chat would paint a picture's clear corners black.
            <View key={at} style={[styles.frame, { borderColor: line }]}>
              <ShareCard card={card} ref={(view) => void (views.current[at] = view)} />
            </View>
          ))}
        </Stack>
      </Screen>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  frame: { borderWidth: 1, borderRadius: radius.field, overflow: 'hidden' },
});
