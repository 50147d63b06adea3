import { getMergeKey } from '../../../foods/attributes';
import { isKindOf } from '../../../foods/lexicon';
import { getCanonicalWord } from '../../../foods/text';
import { isAdjective } from '../../adjectives';
import { findUnit } from '../../amounts/unit-names';
import { joinTokens, tokenize } from '../../tokens';
import type { NameSpan } from '../spans/span.types';
import type { Entry } from './entry.types';

/** A correction refers to something recent, and the bound keeps the stage linear. */
const MAX_LOOKBACK_COUNT = 30;
const FREE_FROM_TERM_PATTERN = /^((tree |pea)?nuts|gluten|dairy|sesame|soya?)$/i;

function isSameName(left: NameSpan, right: NameSpan): boolean {
  return left.food === right.food && getMergeKey(joinTokens(left.tokens)) === getMergeKey(joinTokens(right.tokens));
}

function isRelatedName(left: NameSpan, right: NameSpan): boolean {
  const [leftWord, rightWord] = [left, right].map(({ tokens }) => getCanonicalWord(tokens.at(-1)?.word ?? ''));
  const isSameKind =
    left.food && right.food && (isKindOf(left.food.id, right.food.id) || isKindOf(right.food.id, left.food.id));
  return Boolean(isSameKind) || leftWord === rightWord;
}

function findEntryIndex(entries: readonly Entry[], name: NameSpan | undefined, isMatch: typeof isSameName): number {
  const start = Math.max(0, entries.length - MAX_LOOKBACK_COUNT);
  const offset = entries.slice(start).findLastIndex(entry => name && entry.name && isMatch(entry.name, name));
  return offset === -1 ? -1 : start + offset;
}

/** "White bread, I mean brown" replaces only the adjective. */
function correctName(previousName: NameSpan | undefined, name: NameSpan | undefined): NameSpan | undefined {
  if (!name || !previousName?.food || !name.tokens.every(({ word }) => isAdjective(word))) return name ?? previousName;
  const nounTokens = previousName.tokens.filter(({ word }) => !isAdjective(word));
  return { ...previousName, tokens: tokenize(`${joinTokens(name.tokens)} ${joinTokens(nounTokens)}`) };
}

/** Returns `target` with the parts that `correction` restates. */
function correctEntry(target: Entry, restatement: Entry): Entry {
  // In "one loaf of bread, sorry, two loaves" the name is only the unit again.
  const isUnitOnly = target.amount?.unit && findUnit(joinTokens(restatement.name?.tokens ?? [])) === target.amount.unit;
  const correction = isUnitOnly ? { ...restatement, name: undefined } : restatement;
  const isNumberOnly = !correction.name && !correction.meals && correction.amount?.unit === null;
  const quantity = correction.amount?.quantity ?? 0;
  if (isNumberOnly && target.servings)
    return { ...target, servings: { ...target.servings, servings: Math.ceil(quantity) } };
  if (isNumberOnly && target.meals) return { ...target, meals: { ...target.meals, count: Math.ceil(quantity) } };
  const keepsUnit = !correction.name || !target.name;
  const amount = correction.amount && {
    ...correction.amount,
    unit: correction.amount.unit ?? (keepsUnit ? (target.amount?.unit ?? null) : null),
  };
  return {
    ...target,
    name: correction.meals ? undefined : correctName(target.name, correction.name),
    meals: correction.name ? undefined : (correction.meals ?? target.meals),
    amount: correction.meals ? undefined : (amount ?? target.amount),
    servings: correction.servings ?? target.servings,
    cue: correction.cue ?? target.cue,
    notes: [...target.notes, ...correction.notes],
  };
}

function isDishEntry({ name, servings, cue }: Entry): boolean {
  return name !== undefined && (servings !== undefined || cue === 'cook' || (name.isDish && !name.food));
}

/** "Muesli bars, no nuts" restricts the bars, whereas "muesli bars, no, apples" replaces them. */
function isFreeFromRequest(target: NameSpan, foodText: string): boolean {
  return FREE_FROM_TERM_PATTERN.test(foodText) && !isKindOf(target.food?.id ?? '', 'nuts');
}

/** Applies "no onions" to a dish or a meal request, and "no nuts" to an item too. Otherwise returns null. */
function omitFood(target: Entry, { name, amount, servings }: Entry): Entry | null {
  if (!name || amount) return null;
  const foodText = joinTokens(name.tokens);
  const entry = { ...target, servings: servings ?? target.servings };
  if (target.meals)
    return { ...entry, meals: { ...target.meals, excludedFoods: [...target.meals.excludedFoods, foodText] } };
  if (!target.name || (name.isDish && (!name.food || servings))) return null;
  if (!isDishEntry(entry) && !isFreeFromRequest(target.name, foodText)) return null;
  return {
    ...entry,
    name: { ...target.name, tokens: tokenize(`${joinTokens(target.name.tokens)} without ${foodText}`) },
  };
}

function applyReplacement(entries: Entry[], entry: Entry): void {
  if (!entry.name && !entry.meals && !entry.amount && !entry.servings) return;
  const sameIndex = findEntryIndex(entries, entry.name, isSameName);
  if (sameIndex !== -1 && !entry.amount && !entry.servings && entry.correctionWord === 'no') {
    entries.splice(sameIndex, 1);
    return;
  }
  // "Beer and wine, no, just beer" withdraws what followed the beer, and "wine and beer, no, just beer" the wine.
  if (sameIndex !== -1 && !entry.amount && !entry.servings && entry.correctionWord === 'just') {
    if (sameIndex < entries.length - 1) entries.splice(sameIndex + 1);
    else if (entries[sameIndex]?.isCoordinated && sameIndex > 0) entries.splice(sameIndex - 1, 1);
    return;
  }
  const relatedIndex = sameIndex === -1 ? findEntryIndex(entries, entry.name, isRelatedName) : sameIndex;
  const index = relatedIndex === -1 ? entries.length - 1 : relatedIndex;
  const target = entries[index];
  // With nothing to replace, "no milk, no bread" says what has run out.
  const isAlsoLacking =
    target?.correctionWord === 'no' && entry.correctionWord === 'no' && relatedIndex === -1 && entry.name;
  if (!target || isAlsoLacking) entries.push(entry);
  else entries[index] = (entry.correctionWord === 'no' && omitFood(target, entry)) || correctEntry(target, entry);
}

function applyRemoval(entries: Entry[], entry: Entry): void {
  const sameIndex = findEntryIndex(entries, entry.name, isSameName);
  const index =
    sameIndex === -1 && entry.correction === 'remove' ? findEntryIndex(entries, entry.name, isRelatedName) : sameIndex;
  if (index !== -1) {
    entries.splice(index, 1);
    return;
  }
  const target = entries.at(-1);
  // With nothing to contrast it with, "not a drop of milk" and "plenty of rice but no milk" ask for milk.
  if (!target && ['not', 'no'].includes(entry.correctionWord ?? '')) entries.push(entry);
  if (!target || !entry.name) return;
  const notes =
    entry.correction === 'contrast' ? [...target.notes, `not ${joinTokens(entry.name.tokens)}`] : target.notes;
  entries[entries.length - 1] = (entry.name.food && omitFood(target, entry)) ?? { ...target, notes };
}

function isRepetition(entries: readonly Entry[], { name, amount, correction, isCoordinated }: Entry): boolean {
  return isCoordinated === true && !correction && !amount && findEntryIndex(entries, name, isSameName) !== -1;
}

/** Applies the self-corrections among the entries of one line, in the order in which they were said. */
export function applyCorrections(lineEntries: readonly Entry[]): Entry[] {
  const entries: Entry[] = [];
  let isRemoving = false;
  for (const lineEntry of lineEntries) {
    // "Forget the milk and the cheese" withdraws both.
    const continuesRemoval: boolean = isRemoving && isRepetition(entries, lineEntry);
    const entry: Entry = continuesRemoval ? { ...lineEntry, correction: 'remove' } : lineEntry;
    isRemoving = entry.correction === 'remove';
    const hasSubject = entry.name !== undefined || entry.meals !== undefined;
    const restatesNumber = !hasSubject && (entry.amount !== undefined || entry.servings !== undefined);
    if (entry.correction === 'replace' || (entry.correction === 'retract' && restatesNumber))
      applyReplacement(entries, entry);
    else if (entry.correction === 'remove' || entry.correction === 'contrast') applyRemoval(entries, entry);
    else {
      if (entry.correction) entries.splice(entry.correction === 'reset' ? 0 : -1);
      if (!entry.correction || hasSubject) entries.push(entry);
    }
  }
  return entries;
}
