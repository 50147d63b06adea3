import { getNoteContents, getTextContents } from '../../../avoidance/text-contents';
import { findAttributes } from '../../../foods/attributes';
import { findFoodByName } from '../../../foods/lexicon';
import { tokenize } from '../../tokens';
import { isPlural } from '../plurals';

const MAX_QUALIFIER_LENGTH = 3;
/** A note that starts so says nothing about what the item contains. */
const UNRELATED_NOTE_PATTERN = /^(not|or|for|from|to|if|any|so|because|since|as)\b/i;

/** Tells whether `note` says which kind of `name` is meant: "basmati", "gluten free", "peanut butter". */
function isQualifier(note: string, name: string): boolean {
  const tokens = tokenize(note);
  if (tokens.length > MAX_QUALIFIER_LENGTH || UNRELATED_NOTE_PATTERN.test(note)) return false;
  if (/^(the|with)\b|[,;\p{Sc}]/iu.test(note)) return false;
  const isFlavour = findFoodByName(note) !== null && !isPlural(tokens.at(-1));
  return isFlavour || findAttributes(note).length > 0 || findFoodByName(`${note} ${name}`) !== null;
}

/** "The walnut one" selects by "walnut". */
function unwrapChoice(note: string): string {
  return note.replace(/^the (.+) (?:ones?|kind|sort)$/i, '$1');
}

/** Tells whether `note` adds an allergen or an animal origin that `name` lacks: "with walnuts" after "brownies". */
function isAddition(note: string, name: string): boolean {
  if (UNRELATED_NOTE_PATTERN.test(note) || /^(no|without|the(?! \w+ with))\b/i.test(note)) return false;
  return [...getNoteContents(note, name).properties].some(property => !getTextContents(name).properties.has(property));
}

/** Moves the notes that select a product or add to its contents into the name, where matching reads them. */
export function qualifyName(name: string, notes: readonly string[]): { name: string; notes: string[] } {
  const qualifiers = notes.filter(note => isQualifier(unwrapChoice(note), name));
  const additions = notes.filter(note => !qualifiers.includes(note) && isAddition(note, name));
  const suffixes = additions.map(note => `with ${note.replace(/^(the \w+ )?with /i, '')}`);
  return {
    name: [...qualifiers.map(unwrapChoice), name, ...suffixes].join(' '),
    notes: notes.filter(note => !qualifiers.includes(note) && !additions.includes(note)),
  };
}
