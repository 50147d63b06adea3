import type { RecipeIngredient } from './recipe-content.types';
import { findStepMentions, type TextMention } from './text-mentions';

/** Returns the names that take the place of a mention: its own text to keep it, none to delete it. */
export type MentionRewriter = (mention: TextMention) => string[];

/** Marks a list of foods that lost all of its members. It is a private-use character, absent from recipes. */
const GAP = '\uE000';

/** The amount and the adjectives before a food's name: "2 tbsp of melted ", "extra ". */
const MODIFIERS = String.raw`(?:[\d/½¼¾⅓⅔.]+ ?(?:[a-z]+ )?(?:of )?)?(?:(?:\w+ed|extra|more|some|remaining|fresh|a little) )?`;
const LIST_SEPARATOR = new RegExp(`^(?:, and|,| and| &) (?:the )?(?<modifiers>${MODIFIERS})$`);
const MODIFIERS_AFTER_ARTICLE = new RegExp(`(?<=\\b(?:the|with|in|[Aa]dd) )${MODIFIERS}$`);
const SENTENCE_BOUNDARY = /(?<=[.!?]) +/;

const VERBS = `add arrange bake beat blend boil bring brown brush chill chop coat combine cook cover cut dice dip drain
  drizzle dust fill finish fold fry garnish glaze grate grill heat layer leave let marinate mash melt mix place pour put
  reduce remove rest return roast roll rub saute sauté scatter sear season serve set shape simmer slice soften spoon
  spread sprinkle squeeze stir toast top toss transfer whisk wilt wrap`.split(/\s+/);

const CLAUSE_BOUNDARY = new RegExp(`((?:,? and then|,? then|, and|,| and|;) )(?=(?:${VERBS.join('|')})\\b)`);
const GAP_PHRASE = new RegExp(` (?:with|in|into|on|over|to) (?:[\\w/½¼¾]+ ){0,4}?${GAP}`, 'g');

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function joinNames(names: readonly string[]): string {
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : (names[0] ?? '');
}

/** Groups the mentions that form one list, such as "onion, carrot and the garlic". */
function groupIntoLists(text: string, mentions: readonly TextMention[]): TextMention[][] {
  const lists: TextMention[][] = [];
  for (const mention of mentions) {
    const list = lists.at(-1);
    const previous = list?.at(-1);
    if (previous && LIST_SEPARATOR.test(text.slice(previous.endOffset, mention.startOffset))) list?.push(mention);
    else lists.push([mention]);
  }
  return lists;
}

function rewriteList(text: string, list: readonly TextMention[], rewriteMention: MentionRewriter): string {
  const nameLists = list.map(rewriteMention);
  const separators = list.map(({ startOffset }, index) =>
    text.slice(list[index - 1]?.endOffset ?? startOffset, startOffset),
  );
  const names = nameLists.flat();
  const isSameShape = nameLists.every(({ length }) => length === 1) && new Set(names).size === names.length;
  if (isSameShape) return names.map((name, index) => `${separators[index]}${name}`).join('');
  const phrases = nameLists.flatMap((memberNames, index) => {
    const modifiers = LIST_SEPARATOR.exec(separators[index] ?? '')?.groups?.modifiers ?? '';
    return memberNames.map((name, nameIndex) => (nameIndex === 0 ? modifiers + name : name));
  });
  return joinNames(phrases.filter((_, index) => names.indexOf(names[index] ?? '') === index)) || GAP;
}

function replaceMentions(text: string, mentions: readonly TextMention[], rewriteMention: MentionRewriter): string {
  let result = '';
  let offset = 0;
  for (const list of groupIntoLists(text, mentions)) {
    const precedingText = text.slice(offset, list[0]?.startOffset);
    const isFirstDeleted = list.slice(0, 1).flatMap(rewriteMention).length === 0;
    result += isFirstDeleted ? precedingText.replace(MODIFIERS_AFTER_ARTICLE, '') : precedingText;
    result += rewriteList(text, list, rewriteMention);
    offset = list.at(-1)?.endOffset ?? offset;
  }
  return result + text.slice(offset);
}

/** Returns `clause` without its gaps, or null when it was only about the deleted foods. */
function repairClause(clause: string, ingredients: readonly RecipeIngredient[]): string | null {
  if (!clause.includes(GAP)) return clause;
  if (!findStepMentions(clause, ingredients).some(({ ingredient }) => ingredient)) return null;
  return clause.replaceAll(`${GAP} and `, '').replace(GAP_PHRASE, '').replaceAll(GAP, 'other ingredients');
}

function repairSentence(sentence: string, ingredients: readonly RecipeIngredient[]): string {
  if (!sentence.includes(GAP)) return capitalize(sentence);
  const parts = sentence.replace(/[.!?]$/, '').split(CLAUSE_BOUNDARY);
  let result = '';
  for (let index = 0; index < parts.length; index += 2) {
    const clause = repairClause(parts[index] ?? '', ingredients);
    if (clause) result += (result ? parts[index - 1] : '') + clause;
  }
  return result && `${capitalize(result)}.`;
}

/** Rewrites the foods that `step` names. The result is empty when the step was only about deleted foods. */
export function rewriteStep(
  step: string,
  ingredients: readonly RecipeIngredient[],
  rewriteMention: MentionRewriter,
): string {
  const rewrittenStep = replaceMentions(step, findStepMentions(step, ingredients), rewriteMention);
  if (rewrittenStep === step) return step;
  const sentences = rewrittenStep.split(SENTENCE_BOUNDARY).map(sentence => repairSentence(sentence, ingredients));
  return sentences.filter(Boolean).join(' ');
}

export function rewriteTitle(title: string, mentions: readonly TextMention[], rewriteMention: MentionRewriter): string {
  const words = replaceMentions(title, mentions, rewriteMention).replace(GAP_PHRASE, '').replaceAll(GAP, '').split(' ');
  return capitalize(words.filter(Boolean).join(' ')) || title;
}
