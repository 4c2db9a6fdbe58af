import { capitalize } from '../../../common/text.js';
import { BOTTLE_COLUMNS, TASTING_COLUMNS } from '../../export/columns.js';

// What a spreadsheet's column can be taken for. Names are written as `headerKeys` gives them. Where
// several columns could fill one field, the earlier name wins.

/** @typedef {{title: string, group: string, names: string[]}} Field */

/** @type {(group: string) => (title: string, names?: string) => Field} */
const fieldOf =
  (group) =>
  (title, names = '') => ({ title, group, names: names.split(/\s+/).filter(Boolean) });

const label = fieldOf('The label');
const stock = fieldOf('Your bottle');
const tasting = fieldOf('A tasting');
const other = fieldOf('No field');

const NO_FIELD = { extra: other('Into the notes'), skip: other('Left out') };

/** @type {Record<string, Field>} */
export const SHEET_FIELDS = {
  name: label(
    'Name',
    `name whiskyname whiskeyname bottlename productname fullname whisky whiskey title bottle dram
    product bottling bourbon scotch item label bezeichnung titel flasche nom naam nombre nome`,
  ),
  brand: label('Start of the name', 'brand marke marque merk'),
  series: label('End of the name', 'expression bottlingserie bottlingseries abfullserie'),
  distillery: label(
    'Distillery',
    `distillery distilleries distilleryname distiller producer maker destillerie destillerien
    brennerei distillerie distilleerderij`,
  ),
  bottler: label('Bottler', 'bottler bottledby independentbottler abfuller embouteilleur'),
  spiritType: label('Kind of spirit', 'spirittype spirit type category'),
  region: label('Region', 'region area origin regio herkunft country land pays'),
  caskType: label('Cask', 'casktype cask casks casktypes maturation wood barrel fasstyp fass fut'),
  ageYears: label('Age', 'age statedage agestatement aged years alter deklariertesalter leeftijd'),
  vintage: label('Vintage', 'vintage distilled yeardistilled year jahrgang millesime'),
  abv: label(
    'ABV',
    `abv alcohol alc strength alcvol alcoholbyvolume alcoholcontent alcoholvol percent percentage
    starke alkohol alkoholgehalt alk alcool degre`,
  ),
  proof: label('US proof', 'proof usproof'),
  strengthUnit: label('Unit of strength', 'strengthunit einheit'),
  peatLevel: label('Peat', 'peatlevel peat peated peatiness torf'),

  volumeMl: stock(
    'Size',
    'size volume bottlesize vol capacity contents content ml cl grosse inhalt volumen contenance',
  ),
  levelPct: stock(
    'Level',
    'level filllevel fill left remaining amountleft amountremaining full fullstand rest niveau',
  ),
  status: stock('Status', 'status bottlestatus state zustand statut'),
  openedAt: stock(
    'Day opened',
    'opened openedon openedat dateopened openeddate opendate open geoffnet geoffnetam',
  ),
  boughtOn: stock(
    'Day bought',
    `bought boughton datebought purchased purchasedon purchasedate datepurchased datepurchase
    acquired dateacquired kaufdatum gekauft gekauftam`,
  ),
  createdAt: stock('Day added', 'addedon added dateadded createdat created hinzugefugtam'),
  price: stock(
    'Price',
    'pricepaid paid purchaseprice price cost bezahlterpreis kaufpreis preis prix prijs',
  ),
  currency: stock('Currency', 'currency wahrung devise valuta'),
  location: stock('Kept at', 'storage storagelocation location storedat keptat shelf lagerort'),
  favorite: stock('Favorite', 'favorite favourite fav starred favorit'),
  notes: stock('Notes', 'notes note notizen notiz remarks bemerkung bemerkungen description'),

  rating: tasting(
    'Rating',
    'myrating myscore meinebewertung rating score points stars bewertung punkte',
  ),
  date: tasting(
    'Day tasted',
    'tastingdate datetasted tasted tastedon reviewdate date day when datum verkostetam',
  ),
  place: tasting('Place', 'place where venue bar tastedat ort lieu'),
  color: tasting('Color', 'color colour appearance farbe couleur'),
  nose: tasting('Nose', 'nose aroma aromas smell nase geruch nez'),
  palate: tasting('Palate', 'palate taste flavor flavour mouth geschmack gaumen bouche'),
  finish: tasting('Finish', 'finish aftertaste abgang finale'),
  comment: tasting(
    'Comment',
    `tastingnotes tastingnote comment comments review impressions thoughts overall verdict
    kommentar`,
  ),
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
  ...Object.fromEntries(
    columns.map((name) => [name, { title: titleOf(name), group, names: [name.toLowerCase()] }]),
  ),
  ...NO_FIELD,
});

export const BOTTLE_FIELDS = fieldsOf(BOTTLE_COLUMNS, 'A bottle');
export const TASTING_FIELDS = fieldsOf(TASTING_COLUMNS, 'A tasting');
