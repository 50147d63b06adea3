import { isAdjective } from '../../adjectives';
import { getWord } from '../../tokens';
import { isCompound, isCoordinatedCompound, isFlavourPairOf, isKnownName, type NameContext } from './compound-names';
import type { NameSpan, Span } from './span.types';

const MAX_NAME_SPAN_COUNT = 24;
const MAX_DELIMITED_FOOD_COUNT = 3;
const CONNECTOR_KINDS = ['and', 'link'];

function isName(span: Span | undefined): span is NameSpan {
  return span?.kind === 'name';
}

/** "The" connects only unknown words: "walk the dog". */
function isConnector(spans: readonly Span[], index: number): boolean {
  const [previousSpan, span, nextSpan] = [spans[index - 1], spans[index], spans[index + 1]];
  if (!span || !isName(previousSpan) || !isName(nextSpan)) return false;
  // In "replace the butter with margarine" the names are two items.
  if (span.kind === 'link' && spans[index - 2]?.kind === 'remove') return false;
  return CONNECTOR_KINDS.includes(span.kind) || (span.tokens[0]?.word === 'the' && !isKnownName(previousSpan));
}

export function mergeSpans(spans: readonly Span[]): NameSpan {
  const names = spans.filter(isName);
  return {
    kind: 'name',
    tokens: spans.flatMap(({ tokens }) => tokens),
    food: names.findLast(({ food }) => food)?.food ?? null,
    isBrand: false,
    isDish: names.some(({ isDish }) => isDish),
  };
}

/** The names before the first preposition: "tuna" of "tuna in olive oil". */
function getHeadNames(group: readonly Span[]): NameSpan[] {
  const linkIndex = group.findIndex(({ kind }) => kind === 'link');
  return group.slice(0, linkIndex === -1 ? undefined : linkIndex).filter(isName);
}

function endsFlavourPair(run: readonly Span[], index: number, product: NameSpan): boolean {
  const [first, connector, second] = [run[index - 2], run[index - 1], run[index]];
  return isName(first) && connector?.kind === 'and' && isName(second) && isFlavourPairOf(first, second, product);
}

function belongsToGroup(run: readonly Span[], index: number, group: readonly Span[], context: NameContext): boolean {
  const span = run[index];
  if (group.length >= MAX_NAME_SPAN_COUNT) return false;
  if (isName(span))
    return !isName(group[0]) || endsFlavourPair(run, index, group[0]) || isCompound(span, getHeadNames(group), context);
  const left = run[index - 1];
  if (span?.kind !== 'and' || !isName(left)) return true;
  // In "white bread, I mean brown and milk" the adjective corrects the previous item.
  if (
    index === 1 &&
    context.followsCorrection &&
    !isKnownName(left) &&
    !isAdjective(getWord(group[0]?.tokens ?? [], 0))
  )
    return false;
  const continuesVariation =
    context.isCooked && run[index - 2]?.kind === 'link' && !getHeadNames(group).some(({ isDish }) => isDish);
  return continuesVariation || isCoordinatedCompound(left, getHeadNames(group), context);
}

/** Groups a run of names and connectors from the right, because the head of an English compound comes last. */
function joinRun(run: readonly Span[], context: NameContext): Span[] {
  const reversedSpans: Span[] = [];
  let group: Span[] = [];
  for (const [index, span] of [...run.entries()].reverse()) {
    if (group.length === 0 || belongsToGroup(run, index, group, context)) {
      group.unshift(span);
      continue;
    }
    reversedSpans.push(mergeSpans(group), ...(isName(span) ? [] : [span]));
    group = isName(span) ? [span] : [];
  }
  return [...reversedSpans, mergeSpans(group)].reverse();
}

function getContext(spans: readonly Span[], start: number, end: number, isList: boolean): NameContext {
  const lead = spans
    .slice(Math.max(0, start - 3), start)
    .findLast(({ kind }) => kind !== 'filler' && kind !== 'amount');
  const nextSpan = spans[end];
  const isCooked = lead?.kind === 'cook' || (nextSpan?.kind === 'servings' && !nextSpan.isAmbiguous);
  const run = spans.slice(start, end);
  const foodCount = run.filter(span => isName(span) && isKnownName(span)).length;
  const isWholeRequest = spans.length < run.length + 6 && spans.filter(isName).length === run.length && foodCount <= 2;
  const hasConjunction = run.some(({ kind }) => kind === 'and');
  const isDelimited =
    lead?.kind === 'cook' || isWholeRequest || (isList && foodCount <= MAX_DELIMITED_FOOD_COUNT && !hasConjunction);
  return { isCooked, isDelimited, followsCorrection: lead?.kind === 'replace' || lead?.kind === 'contrast' };
}

/** Merges the name spans of one line into whole names, and so decides where dictated items end. */
export function joinNames(lineSpans: readonly Span[], isMultiline: boolean): Span[] {
  const spans = lineSpans.filter(({ kind }) => kind !== 'hesitation');
  const isList =
    isMultiline || spans.some(({ tokens }, index) => /^[,;]$/.test(tokens[0]?.text ?? '') && isName(spans[index - 1]));
  const joinedSpans: Span[] = [];
  for (let start = 0; start < spans.length;) {
    let end = start;
    while (isName(spans[end]) || isConnector(spans, end)) end++;
    const isRun = end > start;
    joinedSpans.push(
      ...(isRun ? joinRun(spans.slice(start, end), getContext(spans, start, end, isList)) : spans.slice(start, ++end)),
    );
    start = end;
  }
  return joinedSpans;
}
