import { byId } from '../../common/collections.js';
import { formatPrice } from '../../common/input/prices.js';
import { capitalize, compareText, shortened } from '../../common/text.js';
import { formatVolume } from '../../common/volume.js';
import { finishedOn } from '../../records/kinds/bottleDays.js';

/** @import { Day } from '../../common/dates.js' */
/** @import { VolumeUnit } from '../../common/volume.js' */
/** @import { Bottle } from '../../records/kinds/bottles.js' */
/** @import { PourRecord } from '../../records/kinds/pours.js' */
/** @import { Tasting } from '../../records/kinds/tastings.js' */

/**
 * @typedef {object} BottleEvent
 * @property {string} id
 * @property {Day | null} day
 * @property {string} text
 * @property {boolean} [isLoosePour] It belongs to no note or flight, and `id` is the pour's.
 */

/** @typedef {{id: string, name: string}[]} Names */

/** @type {(bottle: Bottle) => BottleEvent[]} */
function arrivalOf({ boughtOn, price, currency, cameFrom }) {
  if (!boughtOn && !cameFrom) return [];
  const from = cameFrom ? ` from ${cameFrom}` : '';
  const text = price
    ? `Bought${from} for ${formatPrice(price, currency)}`
    : `${cameFrom ? 'Came' : 'Bought'}${from}`;
  return [{ id: 'bought', day: boughtOn, text }];
}

/**
 * What has happened to an owned bottle, latest first.
 * @param {Bottle} bottle
 * @param {{pours: PourRecord[], tastings: Tasting[], people: Names, flights: Names}} records Its
 *   own pours and tastings.
 * @param {VolumeUnit} unit
 * @returns {BottleEvent[]}
 */
export function historyOf(bottle, { pours, tastings, people, flights }, unit) {
  const [personOf, flightOf, noteOf] = [byId(people), byId(flights), byId(tastings)];
  const pourOfNote = new Map(pours.map((pour) => [pour.tastingId, pour]));

  /** @param {PourRecord} pour */
  function pourInWords({ ml, personId, flightId }) {
    const amount = formatVolume(ml, unit);
    if (personId) return `Gave ${amount} to ${personOf.get(personId)?.name ?? 'someone'}`;
    if (flightId) return `Poured ${amount} for ${flightOf.get(flightId)?.name ?? 'a flight'}`;
    return `Poured ${amount}`;
  }

  // A note and the pour that it took are one event.
  const notes = tastings.map(({ id, date, rating }) => {
    const pour = pourOfNote.get(id);
    const text = pour ? `${pourInWords(pour)}, rated ${rating}` : `Tasted, rated ${rating}`;
    return { id, day: date, text };
  });
  const drams = pours
    .filter(({ tastingId }) => !tastingId || !noteOf.has(tastingId))
    .map((pour) => ({
      id: pour.id,
      day: pour.day,
      text: pourInWords(pour),
      isLoosePour: !pour.flightId,
    }))
    .reverse();
  const opened = bottle.openedAt ? [{ id: 'opened', day: bottle.openedAt, text: 'Opened' }] : [];
  // Within a day, the order in which they are listed here stands.
  const events = [...notes, ...drams, ...opened, ...arrivalOf(bottle)].sort((a, b) =>
    compareText(b.day ?? '', a.day ?? ''),
  );
  if (bottle.status !== 'empty') return events;
  return [{ id: 'finished', day: finishedOn(bottle, pours), text: 'Finished' }, ...events];
}

/** More than a bottle's page shows, but far less than a whole note for a screen reader. */
const MOST_LETTERS = 240;

/** @param {string} text */
const asSentence = (text) => capitalize(/[.!?…。]$/.test(text) ? text : `${text}.`);

/**
 * The words of the latest note that has any: its comment, or else what it smelled and tasted.
 * @param {Tasting[]} tastings Latest first.
 */
export function latestWords(tastings) {
  for (const { comment, nose, palate, finish } of tastings) {
    const senses = [nose, palate, finish].map((text) => text.trim()).filter(Boolean);
    const words = comment.trim() || senses.map(asSentence).join(' ');
    if (words) return shortened(words.replace(/\s+/g, ' '), MOST_LETTERS);
  }
  return null;
}
