import type { HouseholdRecipe } from '../../dishes/dish.types';
import { tokenizeWords } from '../../foods/text';
import { MAX_NAME_LENGTH } from '../limits';
import { joinTokens, tokenize } from '../tokens';
import { correctTypos } from './correct-typos';
import { applyCorrections } from './entries/apply-corrections';
import { attachFragments } from './entries/attach-fragments';
import { classifyEntries } from './entries/classify-entries';
import { groupEntries } from './entries/group-entries';
import { shareServings } from './entries/share-servings';
import type { ParsedRequest, RequestedItem } from './request.types';
import { dropAsides } from './spans/drop-asides';
import { findNames, indexRecipeNames } from './spans/find-names';
import { joinSnackFlavours } from './spans/flavour-pairs';
import { joinListedModifiers } from './spans/join-listed-modifiers';
import { joinNames } from './spans/join-names';
import { labelSpans } from './spans/label-spans';
import { refineMarkers } from './spans/refine-markers';
import { reorderAmountChanges } from './spans/reorder-amount-changes';
import { shareAmounts } from './spans/share-amounts';
import { shareHeadNouns } from './spans/share-head-nouns';
import { splitLines } from './split-lines';

const NAME_CHUNK_PATTERN = new RegExp(String.raw`\S.{0,${MAX_NAME_LENGTH - 1}}(?!\S)|\S{1,${MAX_NAME_LENGTH}}`, 'gu');

/** Splits a name that is too long for one item over several, so that no text is lost. */
function splitLongItem(item: RequestedItem): RequestedItem[] {
  return (item.name.match(NAME_CHUNK_PATTERN) ?? []).map(name => ({ ...item, name }));
}

/** "Is milk on the list? If not, add milk" asks for it once. Stated amounts are left for the list to sum. */
function removeRepeatedItems(items: readonly RequestedItem[]): RequestedItem[] {
  const getKey = ({ name, note }: RequestedItem) => `${tokenizeWords(name).join(' ') || name}\n${note}`;
  const seenKeys = new Set(items.filter(({ quantity }) => quantity !== null).map(getKey));
  return items.filter(item => {
    const key = getKey(item);
    const isRepeated = item.quantity === null && seenKeys.has(key);
    seenKeys.add(key);
    return !isRepeated;
  });
}

function createPlainItem(text: string): RequestedItem {
  return { name: joinTokens(tokenize(text)), quantity: null, unit: null, note: null, alternativeDish: null };
}

/** Reads typed, pasted or dictated text as single items, dishes and meal requests. docs/input.md describes the stages. */
export function parseRequestText(text: string, householdRecipes: readonly HouseholdRecipe[] = []): ParsedRequest {
  const recipeNames = indexRecipeNames(householdRecipes);
  const recipeWords = new Set([...recipeNames.values()].flat(2));
  const lines = splitLines(text);
  const entriesByLine = lines.map(line => {
    const tokens = correctTypos(tokenize(line), recipeWords);
    const spans = labelSpans(tokens, findNames(tokens, recipeNames));
    const namedSpans = joinListedModifiers(joinNames(joinSnackFlavours(spans), lines.length > 1));
    const refinedSpans = refineMarkers(dropAsides(shareHeadNouns(namedSpans)));
    return groupEntries(shareAmounts(reorderAmountChanges(refinedSpans)));
  });
  const entries = shareServings(attachFragments(entriesByLine.flatMap(applyCorrections)));
  const request = classifyEntries(entries, householdRecipes);

  const isUnderstood = entriesByLine.flat().some(({ name, meals }) => name ?? meals) || request.items.length > 0;
  const items = isUnderstood ? removeRepeatedItems(request.items) : [createPlainItem(text)];
  return { ...request, items: items.flatMap(splitLongItem) };
}
