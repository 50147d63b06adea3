import { removeStepMarker, splitNumberedSteps } from '../text/clean-text';
import { listValues, MAX_VALUE_COUNT, readLines, readText } from './json-values';
import { isJsonObject, type JsonObject } from './page-json';

/** Prefixes the first of `steps` with `title`, unless the title only numbers or repeats it. */
function addTitle(title: string, steps: string[]): string[] {
  const [firstStep, ...laterSteps] = steps;
  const label = removeStepMarker(title).replace(/[.:…\s]{1,5}$/, '');
  if (firstStep === undefined) return label ? [title] : [];
  const isRedundant = firstStep.toLowerCase().includes(label.toLowerCase().slice(0, 40)) && label.length > 20;
  if (!label || isRedundant || firstStep.startsWith(label) || /^(?:instructions|directions|method)$/i.test(label))
    return steps;
  return [`${label}: ${firstStep}`, ...laterSteps];
}

/** Reads strings, `HowToStep`s and `HowToSection`s. `objectsById` holds the targets of `{"@id": …}` references. */
export function readSteps(
  instructions: unknown,
  recipeName: string,
  objectsById: ReadonlyMap<unknown, JsonObject>,
): string[] {
  const visitedSteps = new Set<JsonObject>();
  function readValue(value: unknown): string[] {
    return listValues(value).flatMap(entry => {
      if (!isJsonObject(entry) || '@value' in entry)
        return readLines(entry).flatMap(splitNumberedSteps).map(removeStepMarker);
      const step = objectsById.get(entry['@id']);
      return readStep(step && Object.keys(entry).length === 1 ? step : entry);
    });
  }
  // References can form cycles, so each object is read once.
  function readStep(step: JsonObject): string[] {
    if (visitedSteps.has(step) || visitedSteps.size >= MAX_VALUE_COUNT) return [];
    visitedSteps.add(step);
    const content =
      step.itemListElement ?? step.steps ?? step.item ?? (step.text || step.description || step.instruction);
    const title = readText(step.name);
    // Some sites name every step after the recipe: "Dal - step 2".
    const isRecipeName = content && recipeName !== '' && title.startsWith(recipeName);
    return addTitle(isRecipeName ? '' : title, readValue(content).filter(Boolean));
  }
  return readValue(instructions);
}
