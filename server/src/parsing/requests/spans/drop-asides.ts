import { isValidWord } from '../../../foods/spelling';
import { isAdjective } from '../../adjectives';
import { createWordSet } from '../../phrases';
import { isPlural } from '../plurals';
import { isKnownName } from './compound-names';
import type { Span } from './span.types';

const REQUEST_KINDS = ['filler', 'shop', 'destination'];
/** The word before one of these is a subject: "twine needs to go on the list". */
const PREDICATE_WORDS = createWordSet('is are was needs should must has goes please too');
const MIN_SENTENCE_WORD_COUNT = 4;

function isArticle(span: Span | undefined): boolean {
  return span?.kind === 'amount' && span.tokens.length === 1 && /^an?$/.test(span.tokens[0]?.word ?? '');
}

/** Tells whether a verb, an amount or a neighbouring item makes the word at `index` something to buy. */
function isRequested(spans: readonly Span[], index: number): boolean {
  const precedingSpans = spans
    .slice(Math.max(0, index - 4), index)
    .filter(span => span.kind !== 'filler' && !isArticle(span));
  const [previousKind, earlierKind] = [precedingSpans.at(-1)?.kind, precedingSpans.at(-2)?.kind];
  const [nextKind, laterKind] = [spans[index + 1]?.kind, spans[index + 2]?.kind];
  const followsItem = previousKind === 'and' || (previousKind === 'separator' && earlierKind === 'name');
  const precedesItem =
    (nextKind === 'and' || nextKind === 'separator') && (laterKind === 'name' || laterKind === 'amount');
  const isObject = ['shop', 'cook', 'amount', 'addition', 'replace'].includes(previousKind ?? '');
  const isBeforeDestination = nextKind === 'destination' && /^(to|on|in)/.test(spans[index + 1]?.tokens[0]?.word ?? '');
  const isSubject = PREDICATE_WORDS.has(spans[index + 1]?.tokens[0]?.word ?? '');
  return isSubject || isObject || followsItem || precedesItem || isBeforeDestination || nextKind === 'amount';
}

function isAside(spans: readonly Span[], index: number): boolean {
  const span = spans[index];
  const [token, secondToken] = span?.tokens ?? [];
  if (span?.kind !== 'name' || isKnownName(span) || !token || secondToken) return false;
  if (isAdjective(token.word))
    return REQUEST_KINDS.includes(spans[index + 1]?.kind ?? '') && spans[index - 1]?.kind !== 'replace';
  return isValidWord(token.word) && !isPlural(token) && !isRequested(spans, index);
}

/**
 * In a sentence that asks for a known food, a lone dictionary word that nothing asks for is conversation: "pal" in
 * "be a pal and put beer on the list".
 */
export function dropAsides(spans: readonly Span[]): Span[] {
  const requestWordCount = spans
    .filter(({ kind }) => REQUEST_KINDS.includes(kind))
    .flatMap(({ tokens }) => tokens).length;
  const isSentence =
    requestWordCount >= MIN_SENTENCE_WORD_COUNT && spans.some(span => span.kind === 'name' && span.food);
  return spans.map((span, index) =>
    isSentence && isAside(spans, index) ? { kind: 'filler', tokens: span.tokens } : span,
  );
}
