import { findAttributes } from '../../../foods/attributes';
import { findFoodByName } from '../../../foods/lexicon';
import { tokenize } from '../../tokens';
import { isPlural } from '../plurals';

const MAX_QUALIFIER_LENGTH = 3;

/** Tells whether `note` says which kind of `name` is meant: "basmati", "gluten free", "peanut butter". */
function isQualifier(note: string, name: string): boolean {
  const tokens = tokenize(note);
  if (tokens.length > MAX_QUALIFIER_LENGTH || /^(not|or|for|from|to|if|the|any)\b|[,;\p{Sc}]/iu.test(note))
    return false;
  const isFlavour = findFoodByName(note) !== null && !isPlural(tokens.at(-1));
  return isFlavour || findAttributes(note).length > 0 || findFoodByName(`${note} ${name}`) !== null;
}

/** Moves the notes that select a product into the name, where matching and the avoidance check read them. */
export function qualifyName(name: string, notes: readonly string[]): { name: string; notes: string[] } {
  const qualifiers = notes.filter(note => isQualifier(note, name));
  return { name: [...qualifiers, name].join(' '), notes: notes.filter(note => !isQualifier(note, name)) };
}
