import { isStamp, NEVER_STAMPED } from '../../../common/dates.js';

// Format 3 stamps each field, never cuts a link, stores ids for a guess's bands, and adds fields. All
// values are spelled out here, so that this step gives the same result in every later version.

/** @import { Lists } from '../../../records/journal/journal.js' */

/** @type {Record<string, string | undefined>} */
const BAND_IDS = {
  'Under 46%': 'under46',
  '46–55%': 'from46',
  '55.1–60%': 'over55',
  'Over 60%': 'over60',
  NAS: 'nas',
  'Under 10': 'under10',
  '10–14': 'from10',
  '15–20': 'from15',
  '21 and over': 'from21',
};

/** @param {any} answers */
const withBandIds = (answers) => ({
  ...answers,
  guessAbvBand: BAND_IDS[answers.guessAbvBand] ?? answers.guessAbvBand,
  guessAgeBand: BAND_IDS[answers.guessAgeBand] ?? answers.guessAgeBand,
});

/**
 * Format 2 can't tell which field was edited, so its one time stands for all. The exceptions are
 * groups that can only be empty for never having been set, or for having lost their link.
 * @param {any} record
 * @param {Record<string, boolean>} [neverSet]
 */
function stamped(record, neverSet = {}) {
  const { updatedAt } = record;
  if (typeof updatedAt === 'string' && !isStamp(updatedAt))
    return { ...record, updatedAt: NEVER_STAMPED };
  const isUnedited =
    updatedAt === record.createdAt || (updatedAt === NEVER_STAMPED && !record.form);
  if (isUnedited) return record;
  /** @type {Record<string, string>} */
  const stamps = { rest: updatedAt };
  for (const group in neverSet) if (neverSet[group]) stamps[group] = '';
  return { stamps, ...record };
}

/** @param {any} note Deleting its bottle had moved the id to `pourId`. */
function relinked({ pourId, ...note }) {
  const bottleId = note.bottleId === null ? pourId : note.bottleId;
  return stamped(
    { ...note, bottleId },
    { bottle: bottleId === null, flightId: note.flightId === null },
  );
}

/** @param {any} flight */
function toFlight(flight) {
  const { round, status, lowered, date } = flight;
  return stamped(
    {
      guestIds: [],
      ...flight,
      round: round && { ...round, results: round.results.map(withBandIds) },
    },
    {
      status: status === 'draft' && lowered === undefined,
      date: round !== null && date === null,
      guestIds: true,
    },
  );
}

const NEW_IN_BOTTLE = { style: true, batch: true, sample: true, cameFrom: true };

/** @type {import('../format.js').Migration} */
export const toFormat3 = {
  settings: ({ backedUpRecords, ...settings }) => ({
    backedUpTo: isStamp(settings.lastBackupAt) ? settings.lastBackupAt : null,
    strengthUnit: 'abv',
    bottleMl: 700,
    tastingSort: 'date',
    ...settings,
  }),
  bottles: (bottle) =>
    stamped(
      { levelAt: null, style: null, batch: null, sample: false, cameFrom: null, ...bottle },
      NEW_IN_BOTTLE,
    ),
  tastings: relinked,
  pairings: relinked,
  unfinishedNotes: (note) => relinked({ blind: false, ...note }),
  flights: toFlight,
  guesses: (guess) => stamped(withBandIds(guess), { result: guess.points === null }),
  terms: (term) => stamped(term),
  unfinishedBottles: (draft) =>
    stamped({
      ...draft,
      form: { style: '', batch: '', sample: false, cameFrom: '', ...draft.form },
    }),
  wishes: (wish) => stamped(wish),
};

/** @param {{id: string}} record */
const isImported = ({ id }) => id[1] === '-';

/**
 * The records that an import made and nobody has edited, without their stamps, so that any edit
 * from another device outranks them. An import gave all its records one time. Bottles can also
 * share a time from Fill in details, but not the earliest.
 * @param {Pick<Lists, 'bottles' | 'tastings'>} lists
 */
export function untouchedImports(lists) {
  const [bottles, tastings] = [lists.bottles.filter(isImported), lists.tastings.filter(isImported)];
  const bottleTimes = bottles.map(({ updatedAt }) => updatedAt).sort();
  const times = new Set(bottles.map(({ createdAt }) => createdAt));
  if (bottleTimes[0] === bottleTimes[1]) times.add(bottleTimes[0]);
  const seen = new Set(bottleTimes);
  for (const { updatedAt } of tastings) (seen.has(updatedAt) ? times : seen).add(updatedAt);

  /** @type {<T extends {updatedAt: string, stamps?: object}>(records: T[]) => T[]} */
  const unstamped = (records) =>
    records
      .filter(({ stamps, updatedAt }) => stamps && times.has(updatedAt))
      .map(({ stamps, ...record }) => /** @type {any} */ (record));
  return { bottles: unstamped(bottles), tastings: unstamped(tastings) };
}
