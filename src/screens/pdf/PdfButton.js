import { useState } from 'react';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { PrinterIcon } from '../../components/icons';
import { Stack } from '../../components/layout';
import { causeOf } from '../../redux/common/text';

/** @import { Printable } from '../../redux/pdf/paper' */

/**
 * Makes a document, and shares or prints it.
 * @param {object} props
 * @param {string} props.label
 * @param {(documents: typeof import('./printing')) => Printable | Promise<Printable>} props.make
 * @param {import('../../components/icons').Icon} [props.icon]
 */
export function PdfButton({ label, make, icon = PrinterIcon }) {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState('');

  async function print() {
    setBusy(true);
    setError('');
    try {
      const printing = await import('./printing');
      await printing.printDocument(await make(printing), () => setBusy(false));
    } catch (cause) {
      setBusy(false);
      setError(`The PDF failed, and your journal is unchanged. The cause: ${causeOf(cause)}`);
    }
  }

  return (
    <Stack gap="sm">
      <Button
        kind="secondary"
        label={busy ? 'Making the PDF…' : label}
        icon={icon}
        disabled={busy}
        onPress={print}
      />
      {error ? <ErrorBanner text={error} /> : null}
    </Stack>
  );
}
