import { useState } from 'react';
import { Button, IconButton } from '../../components/Button';
import { ShareIcon } from '../../components/icons';
import { ShareSheet } from './ShareSheet';

/**
 * Opens a preview of something, from which it goes out as a picture or a text.
 * @param {Omit<Parameters<typeof ShareSheet>[0], 'onClose'> & {inBar?: boolean, about?: string}} props
 *   `inBar` makes it an icon. `about` tells two on one screen apart.
 */
export function ShareButton({ inBar, about, ...sheet }) {
  const [open, setOpen] = useState(false);
  const button = { label: 'Share', icon: ShareIcon, onPress: () => setOpen(true) };
  return (
    <>
      {inBar ? (
        <IconButton {...button} label={about ? `Share: ${about}` : 'Share'} />
      ) : (
        <Button {...button} about={about} variant="secondary" />
      )}
      {open && <ShareSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
}
