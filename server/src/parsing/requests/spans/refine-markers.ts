import { isKindOf } from '../../../foods/lexicon';
import { getWord, joinTokens } from '../../tokens';
import type { Span } from './span.types';

function getText({ tokens }: Span): string {
  return joinTokens(tokens).toLowerCase();
}

function isNarrowedBy(general: Span | undefined, specific: Span | undefined): boolean {
  if (general?.kind !== 'name' || specific?.kind !== 'name' || !general.food || !specific.food) return false;
  return isKindOf(specific.food.id, general.food.id);
}

/** Tells whether the span at `index` is the "have" of "we have eggs but we need bacon". */
function statesStock(spans: readonly Span[], index: number): boolean {
  const [subject, verb, name, conjunction] = [-1, 0, 1, 2].map(offset => spans[index + offset]);
  if (!subject || !verb || name?.kind !== 'name' || !conjunction) return false;
  return (
    /^(we|i|weve|ive) (have|got) but$/.test(
      [subject, verb, conjunction].map(({ tokens }) => getWord(tokens, 0)).join(' '),
    ) && verb.kind === 'filler'
  );
}

function refineKind(span: Span, index: number, spans: readonly Span[]): Span {
  const [previousSpan, nextSpan] = [spans[index - 1], spans[index + 1]];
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
  if (statesStock(spans, index)) return { kind: 'remove', tokens };
  // A negation that is not inside a name: "tacos for four without onions".
  if (kind === 'link' && /^(without|with no)$/.test(getText(span))) return { kind: 'contrast', tokens };
  // The dishes of a meal request: "dinner for six: lasagne".
  if (getText(span) === ':' && (previousKind === 'meals' || previousKind === 'servings'))
    return { kind: 'include', tokens };
  return span;
}

/** Relabels the spans whose meaning depends on their neighbours, once whole names are known. */
export function refineMarkers(spans: readonly Span[]): Span[] {
  return spans.map(refineKind);
}
