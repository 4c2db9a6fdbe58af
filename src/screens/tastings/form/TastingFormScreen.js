import { useState } from 'react';
import { Dialog } from '../../../components/overlays/Dialog';
import { linksOf } from '../../../redux/features/tastings/form';
import { selectNoteToOpen } from '../../../redux/features/tastings/opening';
import { useInitialSelector } from '../../../redux/hooks';
import { UnfinishedNoteGist } from '../parts/UnfinishedNoteGist';
import { GuidedForm } from './GuidedForm';

/**
 * Decides which note is in the form: the one asked for, an unfinished one of the same dram, or
 * another glass of the flight.
 * @param {import('../../../navigation/routes').ScreenProps<'TastingForm'>} props
 */
export function TastingFormScreen({ route }) {
  const first = useInitialSelector((state) => selectNoteToOpen(state, route.params));
  const [{ links, step, earlier }, setOpen] = useState(
    /** @type {typeof first & {step?: number}} */ (first),
  );
  return (
    <>
      <GuidedForm
        key={links.id}
        links={links}
        givenStep={step}
        onSwitch={(next, at) => setOpen({ links: next, step: at })}
      />
      {earlier && (
        <Dialog
          title="Continue your unfinished note?"
          actions={[
            {
              label: 'Continue',
              onPress: () =>
                setOpen({
                  links: linksOf({ ...earlier, flightId: links.flightId ?? earlier.flightId }),
                }),
            },
          ]}
          cancelLabel="Start a new note"
          onClose={() => setOpen((open) => ({ links: open.links }))}
        >
          <UnfinishedNoteGist note={earlier} />
        </Dialog>
      )}
    </>
  );
}
