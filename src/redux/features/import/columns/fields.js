import { capitalize } from '../../../common/text.js';
import { BOTTLE_COLUMNS, SCORE_COLUMNS, TASTING_COLUMNS } from '../../export/columns.js';
import * as is from './values.js';

// What a spreadsheet's column can be taken for, and the phrases that say so in its header. A header
// that is just the phrase is believed. One with more words needs values that fit. `=` marks a phrase
// that must be the whole header, and `?` one that always needs fitting values. Where several columns
// could fill one field, the earlier phrase wins.

/**
 * @typedef {object} Field
 * @property {string} title
 * @property {string} group
 * @property {string[]} phrases
 * @property {(value: string) => boolean} fits
 */

/** @type {(group: string) => (title: string, fits?: Field['fits'], phrases?: string) => Field} */
const fieldOf =
  (group) =>
  (title, fits = () => true, phrases = '') => ({
    title,
    group,
    fits,
    phrases: phrases.split(/,\s+/).filter(Boolean),
  });

const label = fieldOf('The label');
const stock = fieldOf('Your bottle');
const tasting = fieldOf('A tasting');
const club = fieldOf('A club');
const other = fieldOf('No field');

const NO_FIELD = { extra: other('Into the notes'), skip: other('Left out') };

/** @type {Record<string, Field>} */
export const SHEET_FIELDS = {
  name: label(
    'Name',
    is.wordy,
    `name, whisky name, whiskey name, bottle name, product name, full name, whisky, whiskey, title,
    bottle?, dram?, product, bottling, =bourbon, =scotch, item?, label?, whiskies, whiskeys, =rum,
    edition?, release?, variant?, version?, bezeichnung, titel, flasche, abfullung?, nom, naam,
    nombre, nome, namn, navn`,
  ),
  brand: label('Start of the name', is.short, 'brand, marke, marque, merk'),
  maker: label('Brand, apart from the name'),
  series: label(
    'End of the name',
    is.short,
    'expression, bottling serie, bottling series, abfullserie',
  ),
  distillery: label(
    'Distillery',
    is.short,
    `distillery, distilleries, distillery name, distiller, producer, maker, destillerie,
    destillerien, brennerei, distillerie, distilleerderij, destilleri`,
  ),
  bottler: label(
    'Bottler',
    is.short,
    'bottler, bottled by, independent bottler, abfuller, embouteilleur',
  ),
  spiritType: label(
    'Kind of spirit',
    is.spirit,
    'spirit type, spirit, type, category, whisky type, whiskey type, kind?, class?',
  ),
  style: label('Style', is.short, 'style, subtype, subcategory, sub type, sub category'),
  region: label(
    'Region',
    is.short,
    'region, area, origin, regio, herkunft, distillery location, country, land, pays',
  ),
  caskType: label(
    'Cask',
    is.short,
    `cask type, cask, casks, cask types, barrel type, maturation, wood, barrel, cask finish,
    fasstyp, fass, fut`,
  ),
  batch: label('Batch', undefined, 'batch, batch number, batch no, =lot, =charge'),
  barrel: label(
    'Barrel number',
    undefined,
    `barrel number, cask number, barrel no, cask no, barrel nr, cask nr, barrel id, cask id,
    fassnummer`,
  ),
  ageYears: label(
    'Age',
    is.age,
    `age, stated age, age statement, aged, years, yrs, alter, deklariertes alter, leeftijd`,
  ),
  vintage: label(
    'Vintage',
    is.year,
    'vintage, distilled, year distilled, =year, jahrgang, millesime',
  ),
  abv: label(
    'ABV',
    is.figure,
    `abv, alcohol, alc, strength, alc vol, alcohol by volume, alcohol content, alcohol vol,
    =percent, =percentage, starke, alkohol, alkoholgehalt, alk, alcool, degre`,
  ),
  proof: label('US proof', is.figure, 'proof, us proof'),
  strengthUnit: label('Unit of strength', is.short, 'strength unit, =einheit'),
  peatLevel: label('Peat', is.peat, 'peat level, peat, peated, peatiness, torf'),

  volumeMl: stock(
    'Size',
    is.figure,
    `size, volume, bottle size, =vol, capacity, =contents, =content, =ml, =cl, grosse, inhalt,
    volumen, contenance`,
  ),
  quantity: stock(
    'Quantity',
    is.count,
    `quantity, qty, =bottles?, =count?, bottle count?, number bottles?, no bottles?, bottles owned,
    =stock?, on hand, =inventory?, anzahl, aantal, quantite`,
  ),
  levelPct: stock(
    'Level',
    is.fill,
    `=level, fill level, bottle level, =fill, left, remaining, amount left, amount remaining,
    volume left, volume remaining, =full, fullness, fullstand, =rest, niveau`,
  ),
  status: stock('Status', is.status, 'status, bottle status, state, zustand, statut'),
  openedAt: stock(
    'Day opened',
    is.opening,
    `opened, opened on, opened at, date opened, opened date, open date, open, geoffnet, geoffnet am`,
  ),
  boughtOn: stock(
    'Day bought',
    is.day,
    `bought, bought on, date bought, purchased, purchased on, purchase date, date purchased,
    date purchase, acquired, date acquired, purchase?, acquisition?, kaufdatum, gekauft, gekauft am`,
  ),
  createdAt: stock(
    'Day added',
    is.day,
    'added on, added, date added, created at, created, hinzugefugt am',
  ),
  price: stock(
    'Price',
    is.figure,
    `price paid, paid, purchase price, price, cost, bezahlter preis, kaufpreis, preis, prix, prijs,
    pris, precio`,
  ),
  currency: stock('Currency', is.short, 'currency, wahrung, devise, valuta'),
  location: stock(
    'Kept at',
    is.short,
    'storage, storage location, location, stored at, kept at, =shelf, lagerort',
  ),
  sample: stock('Sample', is.flag, 'sample?'),
  cameFrom: stock('From', is.short, 'came from, gift from, sample from, given by, brought by'),
  favorite: stock('Favorite', is.flag, 'favorite, favourite, fav, starred, favorit'),
  notes: stock(
    'Notes',
    is.wordy,
    'notes, note, notizen, notiz, remarks, bemerkung, bemerkungen, description',
  ),

  rating: tasting(
    'Rating',
    is.rating,
    `my rating, my score, meine bewertung, rating, score, points, stars, bewertung, punkte,
    =grade?, =mark?, =total?, =overall?, betyg`,
  ),
  date: tasting(
    'Day tasted',
    is.day,
    `tasting date, date tasted, tasted, tasted on, review date, date, day, when, tried?, datum,
    verkostet am`,
  ),
  place: tasting('Place', is.short, 'place, where, venue, bar, =tasted at, ort, lieu'),
  color: tasting('Color', is.wordy, 'color, colour, appearance, farbe, couleur'),
  nose: tasting('Nose', is.wordy, 'nose, aroma, aromas, smell, nase, geruch, nez'),
  palate: tasting(
    'Palate',
    is.wordy,
    'palate, taste, flavor, flavour, palette?, mouth, geschmack, gaumen, bouche',
  ),
  finish: tasting('Finish', is.wordy, 'finish, aftertaste, abgang, finale'),
  comment: tasting(
    'Comment',
    is.wordy,
    `tasting notes, tasting note, comment, comments, review, impressions, thoughts, overall?,
    verdict, kommentar`,
  ),

  taster: club(
    'Who tasted',
    is.short,
    'taster?, reviewer?, member?, rater?, judge?, person?, =who?, user?, username?, verkoster?',
  ),
  score: club('One taster’s scores'),
  ...NO_FIELD,
};

/** @type {Record<string, string>} */
const TITLES = {
  bottleNameSnapshot: 'Bottle name then',
  bottleName: 'Bottle name now',
  updatedAt: 'Last changed',
  exactLevelPct: 'Exact level',
  exactVolumeMl: 'Exact size',
  waterMl: 'Water',
  photoName: 'Photo',
};

/** @param {string} column */
const titleOf = (column) =>
  TITLES[column] ??
  SHEET_FIELDS[column]?.title ??
  capitalize(column.replace(/[A-Z]/g, ' $&').toLowerCase());

/** @type {(columns: readonly string[], group: string) => Record<string, Field>} */
const fieldsOf = (columns, group) => ({
  ...Object.fromEntries(columns.map((name) => [name, fieldOf(group)(titleOf(name))])),
  ...NO_FIELD,
});

export const FIELDS = {
  sheet: SHEET_FIELDS,
  whiskybase: SHEET_FIELDS,
  bottles: fieldsOf(BOTTLE_COLUMNS, 'A bottle'),
  tastings: fieldsOf(TASTING_COLUMNS, 'A tasting'),
  scores: fieldsOf(SCORE_COLUMNS, 'A guest’s score'),
};

/** @typedef {keyof typeof FIELDS} Format The last three are the app's own. */
