import { perText } from '../common/memo.js';
import { fold } from '../common/text.js';
import { searchForm, singular, wordsOf } from '../common/words.js';
import { PLACES_WITHIN } from './regionNames.js';

export const COMMON_REGIONS = [
  'Speyside',
  'Islay',
  'Highlands',
  'Islands',
  'Campbeltown',
  'Lowlands',
  'Kentucky',
  'Tennessee',
  'Ireland',
  'Japan',
  'Canada',
  'Taiwan',
  'India',
  'Australia',
];

const FILLERS = /\b(?:the|(?:isle|island|state) of|and|region|single|malt|whiske?y)\b/g;
const LONGEST_NAME = 4;

/** @typedef {{names: string[], within: string[]}} Place Its usual names, and what it lies in. */

/** @param {string | null} text */
const tellingWords = (text) => wordsOf(searchForm(text).replace(FILLERS, ' ')).map(singular);

/** @type {Map<string, Place> | undefined} */
let placesBySpelling;

function indexPlaces() {
  /** @type {Map<string, Place>} */
  const places = new Map();
  for (const [parent, entries] of Object.entries(PLACES_WITHIN)) {
    const around = places.get(tellingWords(parent).join(' '));
    const within = around ? [parent, ...around.within] : [];
    for (const entry of entries) {
      const [usual, ...others] = entry.split(', ');
      const place = { names: usual.split('/'), within };
      for (const name of [...place.names, ...others])
        places.set(tellingWords(name).join(' '), place);
    }
  }
  return places;
}

/**
 * The places that a text names, less any that only says where another lies.
 * @type {(text: string | null) => Place[]}
 */
const placesIn = perText((text) => {
  placesBySpelling ??= indexPlaces();
  const words = tellingWords(text);
  /** @type {Set<Place>} */
  const named = new Set();
  while (words.length) {
    let length = Math.min(LONGEST_NAME, words.length);
    while (length > 1 && !placesBySpelling.has(words.slice(0, length).join(' '))) length -= 1;
    const spelling = words.splice(0, length).join(' ');
    named.add(placesBySpelling.get(spelling) ?? { names: [spelling], within: [] });
  }
  const implied = [...named].flatMap(({ within }) => within);
  return [...named].filter(({ names }) => !implied.includes(names[0]));
});

/**
 * What two regions share if they mean the same, as "Highland" and "The Scottish Highlands" do.
 * Empty for no region. It is for comparing, never for showing.
 */
export const regionKey = perText(
  (text) =>
    placesIn(text)
      .map(({ names }) => names[0])
      .sort()
      .join(' ') || fold(text),
);

/**
 * The usual names of a region, however it was typed: "Eire" gives Ireland and Irish.
 * @param {string | null} text
 */
export const regionNames = (text) => placesIn(text).flatMap(({ names }) => names);
