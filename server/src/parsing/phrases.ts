import { getWord, tokenize, type Token } from './tokens';

/** Phrases as word arrays, keyed by first word, longest first. */
export type PhraseIndex = ReadonlyMap<string, readonly (readonly string[])[]>;

/** Expands the first "(a|b)" group of `template`, recursively. An empty alternative makes the group optional. */
function expandTemplate(template: string): string[] {
  const match = /\(([^()]*)\)/.exec(template);
  if (!match) return [template];
  return (match[1] ?? '').split('|').flatMap(alternative => expandTemplate(template.replace(match[0], alternative)));
}

/** Indexes comma-separated phrase templates, such as "never mind, (scratch|cancel) that". */
export function indexPhrases(templates: string): PhraseIndex {
  const phrases = templates
    .split(',')
    .flatMap(expandTemplate)
    .map(phrase => tokenize(phrase).map(({ word }) => word))
    .sort((left, right) => right.length - left.length);
  const phraseIndex = new Map<string, string[][]>();
  for (const phrase of phrases) {
    const [firstWord] = phrase;
    if (firstWord) phraseIndex.set(firstWord, [...(phraseIndex.get(firstWord) ?? []), phrase]);
  }
  return phraseIndex;
}

/** Returns the index after the longest phrase that starts at `index`, or `index` when none does. */
export function skipPhrase(tokens: readonly Token[], index: number, phrases: PhraseIndex): number {
  const phrase = phrases
    .get(getWord(tokens, index))
    ?.find(words => words.every((word, offset) => word === getWord(tokens, index + offset)));
  return index + (phrase?.length ?? 0);
}

export function hasPhraseAt(tokens: readonly Token[], index: number, phrases: PhraseIndex): boolean {
  return skipPhrase(tokens, index, phrases) > index;
}

/** Creates a set from words separated by white space. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}
