import { Dialog } from '../../../../components/overlays/Dialog';
import { saveChange } from '../../../../redux/device/storage/save';
import { nextGlassShown } from '../../../../redux/features/blind/steps';
import { revealRound } from '../../../../redux/features/blind/thunks';
import { useAppDispatch } from '../../../../redux/hooks';

/**
 * The last question before the bottles are named, all at once or one by one.
 * @param {import('./RoundFrame').StageProps & {message: string, cancelLabel: string,
 *   onClose: () => void, onReveal?: () => void}} props
 */
export function RevealDialog({ flight, onReveal, ...dialog }) {
  const dispatch = useAppDispatch();
  /** @param {ReturnType<typeof revealRound>} change */
  function reveal(change) {
    onReveal?.();
    void dispatch(change);
  }
  return (
    <Dialog
      {...dialog}
      title="Reveal the bottles?"
      actions={[
        { label: 'Reveal', onPress: () => reveal(revealRound(flight.id)) },
        {
          label: 'Glass by glass',
          variant: 'secondary',
          onPress: () => reveal(saveChange(nextGlassShown(flight))),
        },
      ]}
    />
  );
}
