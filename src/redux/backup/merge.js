import { inSlices } from '../common/inSlices.js';
import { fold } from '../common/text.js';
import { KINDS } from '../journal.js';
import { withBottleLink, withFlightLink } from './links.js';
import { countRecords } from './records.js';

/** @import { JobOptions } from '../common/inSlices.js' */
/** @import { Journal, Kind, ListName, Lists, Patch } from '../journal.js' */
/** @import { Contents } from './journalFile.js' */

/**
 * What becomes of a backup's record: it is `added`, it is `newer` and replaces the one here, it is
 * `kept` as it is here because that is newer, or it is the `same`.
 * @typedef {'added' | 'newer' | 'kept' | 'same'} Outcome
 */

/**
 * @typedef {object} Merge
 * @property {Journal} onto The journal that it was worked out for.
 * @property {Patch & {put: Partial<Lists>}} patch
 * @property {Record<Outcome, Map<Kind, number>>} counts
 * @property {number} joined Records here that get their bottle or flight back.
 * @property {number} mended Records that are damaged here and whole in the backup.
 * @property {Set<string>} photos Of the backup's photos, those that the merged journal refers to.
 */

/** @type {Record<string, ((record: any) => string) | undefined>} What is one thing under two ids. */
const IDENTITY = {
  terms: ({ category, term }) => `${category} ${fold(term)}`,
  guesses: ({ flightId, label }) => `${flightId} ${label}`,
};

/** @type {Record<string, ListName | undefined>} An unfinished form has the id of what it becomes. */
const BECOMES = { unfinishedNotes: 'tastings', unfinishedBottles: 'bottles' };

/** @type {(a: {updatedAt: string}, b: {updatedAt: string}) => boolean} */
const isLater = (a, b) =>
  a.updatedAt !== b.updatedAt && Date.parse(a.updatedAt) > Date.parse(b.updatedAt);

/**
 * @param {any[]} records
 * @param {JobOptions} job
 */
async function byId(records, job) {
  /** @type {Map<string, any>} */
  const latest = new Map();
  /** @param {any} record */
  function add(record) {
    const twin = latest.get(record.id);
    if (!twin || isLater(record, twin)) latest.set(record.id, record);
  }
  await inSlices(records, add, job);
  return latest;
}

/**
 * Gives a backup's record the id that the same thing has here, so that it is not doubled.
 * @param {Map<string, any>} here
 * @param {Map<string, any>} theirs
 * @param {(record: any) => string} identityOf
 */
function adoptIds(here, theirs, identityOf) {
  const onlyHere = [...here.values()].filter(({ id }) => !theirs.has(id));
  const ids = new Map(onlyHere.map((record) => [identityOf(record), record.id]));
  for (const record of [...theirs.values()]) {
    const id = here.has(record.id) ? undefined : ids.get(identityOf(record));
    if (id === undefined) continue;
    theirs.delete(record.id);
    if (!theirs.has(id) || isLater(record, theirs.get(id))) theirs.set(id, { ...record, id });
  }
}

/**
 * A fresh install takes the settings. So does a journal that has lost its own.
 * @param {Journal} journal
 * @param {Contents['settings']} theirs
 */
function settingsFor(journal, theirs) {
  const own = journal.settings;
  if (!theirs || (own.ageConfirmed && countRecords(journal) > 0)) return undefined;
  const settings = { ...own, ...theirs, ageConfirmed: own.ageConfirmed || theirs.ageConfirmed };
  return JSON.stringify(settings) === JSON.stringify(own) ? undefined : settings;
}

/**
 * Works out what restoring would change. Nothing is removed, the later `updatedAt` wins, and a tie
 * stays as it is here.
 * @param {Journal} journal
 * @param {Record<string, string>} damaged The values here that can't be read, by key.
 * @param {Pick<Contents, 'lists' | 'settings'>} backup
 * @param {JobOptions} [job]
 */
export async function merge(journal, damaged, { lists, settings }, { signal } = {}) {
  const job = { signal };
  /** @type {Record<string, {here: Map<string, any>, theirs: Map<string, any>}>} */
  const sides = {};
  for (const { list } of KINDS) {
    sides[list] = { here: await byId(journal[list], job), theirs: await byId(lists[list], job) };
    const identityOf = IDENTITY[list];
    if (identityOf) adoptIds(sides[list].here, sides[list].theirs, identityOf);
  }
  /** @param {ListName} list */
  const inEither = (list) => ({
    has: (/** @type {string} */ id) => sides[list].here.has(id) || sides[list].theirs.has(id),
  });
  const bottles = inEither('bottles');
  const flightsHere = { all: inEither('flights'), own: sides.flights.here };
  const flightsThere = { ...flightsHere, own: sides.flights.theirs };

  /** @type {Merge} */
  const result = {
    onto: journal,
    patch: { put: {}, settings: settingsFor(journal, settings) },
    counts: { added: new Map(), newer: new Map(), kept: new Map(), same: new Map() },
    joined: 0,
    mended: 0,
    photos: new Set(),
  };

  for (const kind of KINDS) {
    const { here, theirs } = sides[kind.list];
    const finished = sides[BECOMES[kind.list] ?? '']?.here;
    /** @type {any[]} */
    const put = [];

    /** @type {(record: any, other: any, incoming: boolean) => void} */
    function keep(record, other, incoming) {
      const flights = incoming ? flightsThere : flightsHere;
      const withBottle = withBottleLink(record, other, bottles, incoming);
      const linked = withFlightLink(withBottle, other, flights, incoming);
      if (incoming || linked !== record) put.push(linked);
      if (!incoming && linked !== record) result.joined += 1;
    }

    /** @param {any} record */
    function weigh(record) {
      const own = here.get(record.id);
      const rival = own ?? finished?.get(record.id);
      /** @type {Outcome} */
      let outcome = own ? 'same' : 'added';
      if (rival && isLater(rival, record)) outcome = 'kept';
      else if (own && isLater(record, own)) outcome = 'newer';
      result.counts[outcome].set(kind, (result.counts[outcome].get(kind) ?? 0) + 1);
      if (outcome === 'added' && kind.prefix + record.id in damaged) result.mended += 1;

      const incoming = outcome === 'added' || outcome === 'newer';
      if (incoming) keep(record, own, true);
      else if (own) keep(own, record, false);
      // An equal record may have lost its file here.
      const photo = kind.photoOf?.(record);
      if (photo && (incoming || (own && kind.photoOf?.(own) === photo))) result.photos.add(photo);
    }

    await inSlices([...theirs.values()], weigh, job);
    await inSlices([...here.values()], (own) => theirs.has(own.id) || keep(own, null, false), job);
    if (put.length > 0) result.patch.put[kind.list] = put;
  }
  return result;
}
