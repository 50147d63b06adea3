import { isKindOf } from '../../../foods/lexicon';
import { joinTokens } from '../../tokens';
import type { Span } from './span.types';

function getText({ tokens }: Span): string {
  return joinTokens(tokens).toLowerCase();
}

function isNarrowedBy(general: Span | undefined, specific: Span | undefined): boolean {
  if (general?.kind !== 'name' || specific?.kind !== 'name' || !general.food || !specific.food) return false;
  return isKindOf(specific.food.id, general.food.id);
}

function refineKind(span: Span, previousSpan: Span | undefined, nextSpan: Span | undefined): Span {
  const { kind, tokens } = span;
  const previousKind = previousSpan?.kind;
  // An article that no name follows: "do me a solid".
  if (kind === 'amount' && /^(an?|another)$/.test(getText(span)) && nextSpan?.kind !== 'name')
    return { kind: 'filler', tokens };
  // A pause for thought: "milk and, hang on, bread".
  if (kind === 'replace' && previousKind === 'and' && !/^(no$|make|change)/.test(getText(span)))
    return { kind: 'filler', tokens };
  // A more exact name for the same item: "cheese, maybe brie".
  if (/^(maybe|like|perhaps|probably)$/.test(getText(span)) && isNarrowedBy(previousSpan, nextSpan))
    return { kind: 'replace', tokens };
  // A negation that is not inside a name: "tacos for four without onions".
  if (kind === 'link' && /^(without|with no)$/.test(getText(span))) return { kind: 'contrast', tokens };
  // The dishes of a meal request: "dinner for six: lasagne".
  if (getText(span) === ':' && (previousKind === 'meals' || previousKind === 'servings'))
    return { kind: 'include', tokens };
  return span;
}

/** Relabels the spans whose meaning depends on their neighbours, once whole names are known. */
export function refineMarkers(spans: readonly Span[]): Span[] {
  return spans.map((span, index) => refineKind(span, spans[index - 1], spans[index + 1]));
}
