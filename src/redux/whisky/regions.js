import { perText } from '../common/memo.js';
import { fold } from '../common/text.js';
import { searchForm, singular, wordsOf } from '../common/words.js';

/**
 * The places that go by several names, model-labelled. Each is "Name/Adjective, other, other", and
 * is listed under the place that it lies in. Plurals, accents and "the" need no entry.
 * @type {Record<string, string[]>}
 */
const PLACES_WITHIN = {
  '': [
    'United Kingdom/British, uk, u k, gb, britain, great britain',
    'Ireland/Irish, eire, irland, irlande, irlanda, ierland, republic of ireland, アイルランド',
    'USA/American, us, u s, u s a, america, united states, united states of america, etats unis, amerika, アメリカ',
    'Canada/Canadian, kanada, カナダ',
    'Japan/Japanese, japon, giappone, nippon, nihon, 日本',
    'Taiwan/Taiwanese, 台湾, 台灣',
    'India/Indian, indien, inde',
    'Australia/Australian, australien, australie, aussie',
    'New Zealand, nz, neuseeland, aotearoa',
    'South Africa/South African, sudafrika',
    'France/French, frankreich, francia, frankrijk',
    'Germany/German, deutschland, allemagne, alemania',
    'Austria/Austrian, osterreich',
    'Switzerland/Swiss, schweiz, suisse',
    'Netherlands/Dutch, holland, nederland, niederlande',
    'Belgium/Belgian, belgie, belgique, belgien',
    'Sweden/Swedish, sverige, schweden, suede',
    'Denmark/Danish, danmark, danemark',
    'Norway/Norwegian, norge, norwegen',
    'Finland/Finnish, suomi, finnland',
    'Iceland/Icelandic',
    'Italy/Italian, italia, italien, italie',
    'Spain/Spanish, espana, spanien, espagne',
    'Portugal/Portuguese',
    'Czechia/Czech, czech republic',
    'Poland/Polish, polska',
    'Israel/Israeli',
    'China/Chinese, 中国',
    'South Korea/Korean, korea, south korean',
    'Mexico/Mexican, mexiko, mexique',
    'Brazil/Brazilian, brasil',
    'Jamaica/Jamaican, jamaika, jamaique',
    'Barbados/Barbadian, bajan, barbade',
    'Cuba/Cuban, kuba',
    'Guyana/Guyanese',
    'Haiti/Haitian',
    'Trinidad/Trinidadian, trinidad and tobago',
    'Venezuela/Venezuelan',
    'Guatemala/Guatemalan',
    'Dominican Republic/Dominican',
  ],
  'United Kingdom': [
    'Scotland/Scottish, scotch, scots, schottland, ecosse, escocia, scozia, schotland, スコットランド',
    'England/English, angleterre',
    'Wales/Welsh, cymru, pays de galles',
    'Northern Ireland/Northern Irish, n ireland, nordirland',
  ],
  Scotland: [
    'Highlands, high land, higland, hightland, highlnd, hochland, ハイランド',
    'Lowlands, low land, lowlnd, ローランド',
    'Islay, isla, islai, isaly, ilsay, islay island, アイラ',
    'Campbeltown, campbletown, campbelltown, cambeltown, cambletown, cambelltown, campeltown, campbelton, campbel town, campbell town, キャンベルタウン',
  ],
  Highlands: [
    'Speyside, spey side, spey, spayside, speside, speyeside, speysid, スペイサイド',
    'Islands, isle, inseln, iles, アイランズ',
  ],
  Islands: [
    ...['Arran', 'Barra', 'Benbecula', 'Bute', 'Harris', 'Jura', 'Lewis', 'Mull', 'North Uist'],
    ...['Orkney/Orcadian', 'Raasay', 'Shetland', 'Skye', 'South Uist', 'Tiree', 'Uist'],
    'Outer Hebrides, western isles',
  ],
  USA: [
    'Kentucky, ky, kentuky, kentuckey, kentucky bourbon, ケンタッキー',
    'Tennessee, tn, tennesse, tenessee, tennesee, テネシー',
    'Texas/Texan, tx',
    'California/Californian',
    'New York, ny',
    'Indiana',
    'Colorado',
    'Washington',
    'Oregon',
    'Utah',
    'Vermont',
    'Virginia',
  ],
  Australia: ['Tasmania/Tasmanian, tassie'],
  France: ['Brittany/Breton, bretagne', 'Cognac', 'Armagnac', 'Normandy, normandie'],
  Mexico: ['Jalisco', 'Oaxaca/Oaxacan'],
};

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

/**
 * @typedef {object} Place
 * @property {string[]} names Its usual ones.
 * @property {string[]} [within] What it lies in, if it is a place of the table.
 */

/** @param {string | null} text */
const tellingWords = (text) => wordsOf(searchForm(text).replace(FILLERS, ' ')).map(singular);

/** @type {Map<string, Place> | undefined} */
let placesBySpelling;

function indexPlaces() {
  /** @type {Map<string, Place>} */
  const places = new Map();
  for (const [parent, entries] of Object.entries(PLACES_WITHIN)) {
    const around = places.get(tellingWords(parent).join(' '));
    const within = around ? [parent, ...(around.within ?? [])] : [];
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
    named.add(placesBySpelling.get(spelling) ?? { names: [spelling] });
  }
  const implied = [...named].flatMap(({ within = [] }) => within);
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

/**
 * The whisky region that a place counts as: "Islands" for Orkney or the Isle of Skye. Any other
 * text is its own region, since nobody who asks for the Highlands means Speyside too.
 */
export const regionOf = perText((text) => {
  const known = placesIn(text).filter(({ within }) => within);
  if (known.some(({ names }) => names[0] === 'Islay')) return 'Islay';
  const isIsland = known.length > 0 && known.every(({ within }) => within?.[0] === 'Islands');
  return isIsland ? 'Islands' : text;
});

/**
 * Whether a place is that region, or belongs to it. Orkney is in the Islands, but not in Skye.
 * @type {(place: string | null, region: string | null) => boolean}
 */
export const isInRegion = (place, region) =>
  regionKey(place) === regionKey(region) || regionKey(regionOf(place)) === regionKey(region);

/**
 * Whether a text names places of the table, and nothing else.
 * @param {string} text
 */
export const isPlace = (text) =>
  placesIn(text).length > 0 && placesIn(text).every(({ within }) => within);
