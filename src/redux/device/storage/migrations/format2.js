import { NEVER_STAMPED } from '../../../common/dates.js';

// Format 2 only adds fields. They are spelled out here, and not taken from each kind's defaults,
// so that this step gives the same result in every later version.

/** @param {{bottleId: string | null}} note */
const linked = (note) => ({ pourId: note.bottleId, updatedAt: NEVER_STAMPED });

/** @type {import('../format.js').Migration} */
export const toFormat2 = {
  settings: (settings) => ({
    pourMl: 30,
    cellarSort: 'name',
    lastBackupAt: null,
    backedUpRecords: 0,
    ...settings,
  }),
  bottles: (bottle) => ({
    owned: true,
    keepSealed: false,
    photoName: null,
    bottler: null,
    vintage: null,
    price: null,
    currency: null,
    boughtOn: null,
    location: null,
    ...bottle,
  }),
  tastings: (tasting) => ({
    ...linked(tasting),
    comment: '',
    place: null,
    photoName: null,
    waterMeasure: null,
    blind: false,
    ...tasting,
  }),
  flights: (flight) => ({
    date: null,
    people: 1,
    pourMl: 30,
    openOnly: false,
    // Format 1 did not tell them apart, so none may be dropped as merely proposed.
    handPicked: flight.bottleIds,
    round: null,
    updatedAt: NEVER_STAMPED,
    ...flight,
  }),
  unfinishedNotes: (note) => ({
    ...linked(note),
    glass: null,
    newDram: false,
    ...note,
    form: { comment: '', place: '', photoName: null, ...note.form },
  }),
};
