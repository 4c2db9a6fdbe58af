import { searchForm, wordsOf } from '../../common/words.js';
import { CANADA, IRELAND, SCOTLAND, USA, WORLD } from './areas.js';
import { OTHER_SPIRITS } from './otherSpirits.js';

/** @import { SpiritType } from '../spirits.js' */

// The table is model-labelled: written from general knowledge, and not checked with the makers.
// Its rows stand under their region, apart by semicolons or line breaks:
//
//   Bruichladdich=0: Port Charlotte=3, Octomore=4#, +Infinity=?
//
//   A/B   Other spellings follow the name.
//   =3    The usual peat, 0 to 4. A row has none where the range varies.
//   :     The lines of that maker. A line has the maker's peat, its own, or "=?" for unknown.
//   +     A line that is only known beside its maker's name.
//   *     A blend or brand, which names no distillery.
//   ~     A firm or series, which gives way to any other name.
//   #     A bare number after this name is no age.

/**
 * @typedef {object} Maker
 * @property {string} name
 * @property {boolean} isDistillery
 * @property {SpiritType} spiritType What it is known for.
 * @property {string} country
 * @property {string} region
 * @property {Map<string, Label>} variants The lines marked "+".
 */

/**
 * A name on a bottle: a maker's own, or that of one of its lines.
 * @typedef {{maker: Maker, isLine: boolean, peatLevel: number | undefined, givesWay: boolean,
 *   numbered: boolean}} Label
 */

const ENTRY = /^([*+]?)(.+?)(?:=([0-4?]))?([~#]?)$/;

/** @param {string} name */
const keysOf = (name) => name.split('/').map((spelling) => wordsOf(searchForm(spelling)).join(''));

/**
 * @param {string} entry
 * @param {Maker} maker
 * @param {Label} [own] The maker's own label, if this is one of its lines.
 */
function readEntry(entry, maker, own) {
  const [, prefix, names, peat, suffix] = /** @type {RegExpExecArray} */ (ENTRY.exec(entry));
  const peatLevel = peat === '?' ? undefined : peat ? Number(peat) : own?.peatLevel;
  const label = {
    maker,
    isLine: Boolean(own),
    peatLevel,
    givesWay: suffix === '~',
    numbered: suffix === '#',
  };
  return { label, keys: keysOf(names), isVariant: prefix === '+' };
}

/** @type {(row: string, origin: Pick<Maker, 'spiritType' | 'country' | 'region'>) => [string, Label][]} */
function readRow(row, origin) {
  const [head, lines] = row.split(': ');
  const name = head.replace(/^\*|[/=~#].*/g, '');
  const maker = { name, isDistillery: head[0] !== '*', ...origin, variants: new Map() };
  const own = readEntry(head, maker);
  const entries = [
    own,
    ...(lines?.split(/,\s+/) ?? []).map((line) => readEntry(line, maker, own.label)),
  ];
  /** @type {[string, Label][]} */
  const labels = [];
  for (const { label, keys, isVariant } of entries) {
    for (const key of keys) {
      if (isVariant) maker.variants.set(key, label);
      else labels.push([key, label]);
    }
  }
  return labels;
}

/** Every label of the table, by its words run together: "caolila". */
export function allLabels() {
  const { rum, agave, brandy, gin } = OTHER_SPIRITS;
  /** @type {[SpiritType, Record<string, string>, country?: string][]} Without one, a region is a country. */
  const areas = [
    ['whisky', SCOTLAND, 'Scotland'],
    ['whisky', USA, 'USA'],
    ['whisky', { ...IRELAND, ...CANADA, ...WORLD }],
    ['rum', rum],
    ['agave', agave, 'Mexico'],
    ['brandy', brandy, 'France'],
    ['gin', gin],
  ];
  return areas.flatMap(([spiritType, regions, country]) =>
    Object.entries(regions).flatMap(([region, rows]) =>
      rows
        .replace(/,\n/g, ', ')
        .trim()
        .split(/[;\n]\s*/)
        .flatMap((row) => readRow(row, { spiritType, country: country ?? region, region })),
    ),
  );
}

/** @type {Map<string, Label> | undefined} */
let index;

/** {@link allLabels} for look-up, built on first use. */
export const labelsByKey = () => (index ??= new Map(allLabels()));
