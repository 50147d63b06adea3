import { distance } from 'fastest-levenshtein';
import pluralize from 'pluralize';
import { createWordSet, hasPhraseAt, indexPhrases } from '../phrases';
import { getWord, type Token } from '../tokens';

export interface UnitMatch {
  unit: string;
  end: number;
}

const ALIASES_BY_UNIT = {
  g: 'gram gramme gm gms gr grm',
  mg: 'milligram',
  kg: 'kilogram kilogramme kilo kgs',
  oz: 'ounce ozs',
  lb: 'pound lbs',
  ml: 'millilitre milliliter mls mil mils',
  cl: 'centilitre centiliter',
  dl: 'decilitre deciliter',
  l: 'litre liter ltr lt leter',
  tsp: 'teaspoon teaspoonful tspn ts teasp',
  dsp: 'dessertspoon dstspn',
  tbsp: 'tablespoon tablespoonful tbs tbl tbls tblsp tb tbspn',
  cup: 'c cupful',
  'fl oz': 'floz',
  pint: 'pt',
  quart: 'qt',
  gallon: 'gal galon',
  can: 'tin',
  pack: 'package packet multipack pkg pkt pk pck',
  piece: 'pc pcs',
  bottle: 'btl botle bottel',
  bunch: 'bnch bunchs',
  loaf: 'loafs loave',
};
const CONTAINER_UNITS = createWordSet(`can pack bottle jar bag box carton tub pot tube punnet tray case crate container
  sachet envelope pouch jug block bar loaf sack net roll slab pottle`);
const PORTION_UNITS = `bunch head bulb clove stalk stick sprig rib ear spear slice rasher strip sheet leaf knob pinch dash
  splash drop handful scoop wedge ball cube glass shot drizzle sprinkle dollop glug squeeze pair rack link stem chunk`;
/** Names that start with a unit word. */
const NAME_PHRASES =
  indexPhrases(`pound (cake|cakes), cup (noodles|noodle|a soup|cakes|of soup), (can|bottle|tin) (opener|openers),
  tin foil, head (and|&) shoulders, bag clips, bottle brush, loaf (tin|tins|pan|cake), sheet (mask|masks|pan), bar soap,
  pot (noodle|noodles|roast|pie|pies|plant|plants|stickers|scourers), rib (eye|eyes|roast|steak|steaks|fillet), stem ginger,
  strip (steak|steaks|loin), ear (plugs|buds|drops), roll (on|ups), link sausages, cube (steak|steaks), leaf tea, glass (noodles|cleaner),
  (rack|racks) of, c batteries, t (-|) (bone|shirt|shirts), head lice, bottle (teats|gourd), pot barley, shot glasses, tray (bake|bakes), chunk light, clove (oil|powder)`);

const MIN_CORRECTED_LENGTH = 5;

const UNIT_BY_WORD = new Map(
  [
    ...[...CONTAINER_UNITS, ...createWordSet(PORTION_UNITS)].map(unit => ({ unit, alias: unit })),
    ...Object.entries(ALIASES_BY_UNIT).flatMap(([unit, aliases]) =>
      [unit, ...aliases.split(' ')].map(alias => ({ unit, alias })),
    ),
  ].flatMap(({ unit, alias }) => [[alias, unit] as const, [pluralize.plural(alias), unit] as const]),
);
const CORRECTABLE_UNIT_WORDS = [...UNIT_BY_WORD.keys()].filter(word => word.length >= MIN_CORRECTED_LENGTH);

export function findUnit(word: string): string | null {
  return UNIT_BY_WORD.get(word) ?? null;
}

/** Returns the unit word that is one edit away from `word`: "packets" for "pakets". */
export function findSimilarUnitWord(word: string): string | undefined {
  return CORRECTABLE_UNIT_WORDS.find(
    unitWord => Math.abs(unitWord.length - word.length) <= 1 && distance(word, unitWord) === 1,
  );
}

export function isContainerUnit(unit: string): boolean {
  return CONTAINER_UNITS.has(unit);
}

function skipPeriod(tokens: readonly Token[], index: number): number {
  const isAbbreviation = getWord(tokens, index - 1).length <= 4;
  return isAbbreviation && getWord(tokens, index) === '.' ? index + 1 : index;
}

/** Reads the unit at `index` as its canonical singular name. */
export function readUnit(tokens: readonly Token[], index: number): UnitMatch | null {
  if (hasPhraseAt(tokens, index, NAME_PHRASES)) return null;
  const word = getWord(tokens, index);
  const end = skipPeriod(tokens, index + 1);
  if (word === 'fl' || word === 'fluid') {
    return findUnit(getWord(tokens, end)) === 'oz' ? { unit: 'fl oz', end: skipPeriod(tokens, end + 1) } : null;
  }
  if (word === 't') return { unit: tokens[index]?.text === 'T' ? 'tbsp' : 'tsp', end };
  const unit = findUnit(word);
  return unit ? { unit, end } : null;
}
