/** @import { SpiritType } from '../spirits.js' */
/** @import { Maker } from './table.js' */

/** Brands that are bourbon unless the name says rye. Model-labelled, as the table of makers is. */
const BOURBONS =
  'buffalo trace(?!.*handy)|eagle rare|blantons|weller|stagg|elmer t lee|van winkle|knob creek|' +
  'bookers|basil haydens?|old grand ?dad|elijah craig|evan williams|larceny|henry mckenna|' +
  'wild turkey|russells reserve|makers mark|four roses|old forester|old fitzgerald|' +
  'woodford reserve(?!.*(?:malt|wheat))';

const MEZCALS = 'del maguey|rey campero|real minero|los danzantes|montelobos|alipus';

/**
 * The words that give a spirit away, each with the style that it names. The first that a name has
 * counts. One marked 'style' is used for several spirits, so it tells only the style.
 * @type {[words: string, spiritType: SpiritType, style?: string, tells?: 'style'][]}
 */
const WORDS = [
  ['mezcal|mescal', 'agave', 'Mezcal'],
  ['raicilla', 'agave', 'Raicilla'],
  ['bacanora', 'agave', 'Bacanora'],
  [MEZCALS, 'agave', 'Mezcal', 'style'],
  ['extra anejo', 'agave', 'Extra añejo', 'style'],
  ['anejo', 'agave', 'Añejo', 'style'],
  ['blanco|plata|silver', 'agave', 'Blanco', 'style'],
  ['reposado', 'agave', 'Reposado'],
  ['tequila', 'agave', 'Tequila'],
  ['agricole', 'rum', 'Agricole'],
  ['cachaca', 'rum', 'Cachaça'],
  ['clairin', 'rum', 'Clairin'],
  ['overproof', 'rum', 'Overproof', 'style'],
  ['spiced', 'rum', 'Spiced', 'style'],
  ['white|blanco?', 'rum', 'White', 'style'],
  ['rum|rhum|^ron', 'rum'],
  ['cognac', 'brandy', 'Cognac'],
  ['armagnac', 'brandy', 'Armagnac'],
  ['calvados', 'brandy', 'Calvados'],
  ['pisco', 'brandy', 'Pisco'],
  ['grappa', 'brandy', 'Grappa'],
  ['brandy', 'brandy'],
  ['london dry', 'gin', 'London dry'],
  ['old tom', 'gin', 'Old Tom', 'style'],
  ['navy strength', 'gin', 'Navy strength', 'style'],
  ['[gj]enever', 'gin', 'Genever'],
  ['gin', 'gin'],
  ['single malt', 'whisky', 'Single malt'],
  ['blended malt', 'whisky', 'Blended malt'],
  ['single grain', 'whisky', 'Single grain'],
  ['single pot still', 'whisky', 'Single pot still'],
  ['bourbon', 'whisky', 'Bourbon'],
  ['rye', 'whisky', 'Rye'],
  ['tennessee', 'whisky', 'Tennessee'],
  ['blend|blended', 'whisky', 'Blend', 'style'],
  [BOURBONS, 'whisky', 'Bourbon', 'style'],
  ['whiske?y|scotch', 'whisky'],
];

const RULES = WORDS.map(([words, spiritType, style, tells]) => ({
  pattern: new RegExp(`\\b(?:${words})\\b`),
  spiritType,
  style,
  tellsSpirit: !tells,
}));

/** Most names have none of these words, and a whole cellar is read at a time. */
const ANY_WORD = new RegExp(`\\b(?:${WORDS.map(([words]) => words).join('|')})\\b`);

const FILLING = '(?:bourbon|rye|whiske?y|rh?um|cognac|armagnac|calvados|brandy|mezcal|tequila|gin)';

/** "Rum cask" and "ex-bourbon" say what a cask held. "Bourbon, barrel proof" does not. */
const CASK = new RegExp(
  `\\b(?:ex|in|fill|refill)(?: [a-z]+)?? ${FILLING}\\b|` +
    `\\b${FILLING}(?: (?:and )?(?:${FILLING}|sherry|port|wine))? ` +
    '(?:(?:casks?|barrels?)(?! (?:strength|proof|select|no\\b|\\d))|hogsheads?|wood|oak|finish(?:ed)?(?! in)|matured)\\b',
  'g',
);

/**
 * The spirit and style that a name tells, by its words or else by its maker.
 * @param {string[]} words Of the name.
 * @param {Maker} [maker]
 * @returns {{spiritType?: SpiritType, style?: string}}
 */
export function spiritInName(words, maker) {
  const name = words.join(' ');
  if (!ANY_WORD.test(name)) return { spiritType: maker?.spiritType };
  const text = name.replace(CASK, '|');
  // Outside America, a whisky maker's "Rum" or "Bourbon" is a cask too. Many do make a gin.
  const namesCasks = maker?.spiritType === 'whisky' && maker.country !== 'USA';
  const found = RULES.filter(({ pattern }) => pattern.test(text)).filter(
    ({ spiritType, style }) =>
      !namesCasks || spiritType === 'gin' || (spiritType === 'whisky' && style !== 'Bourbon'),
  );
  const spiritType = found.find(({ tellsSpirit }) => tellsSpirit)?.spiritType ?? maker?.spiritType;
  return { spiritType, style: found.find((rule) => rule.spiritType === spiritType)?.style };
}
