// class-transformer runs before any size is validated. It recurses without a limit, copies every value, and takes
// quadratic time in an object's keys. No valid request comes near these limits.
const MAX_NESTING_DEPTH = 20;
const MAX_VALUE_COUNT = 50_000;
const MAX_KEY_COUNT = 100;

function isContainer(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

function hasTooManyKeys(container: object): boolean {
  return !Array.isArray(container) && Object.keys(container).length > MAX_KEY_COUNT;
}

export function isTooComplex(body: object): boolean {
  let containers = [body];
  let valueCount = 0;
  for (let depth = 0; containers.length > 0; depth++) {
    const values = containers.flatMap(container => Object.values(container));
    valueCount += values.length;
    if (depth === MAX_NESTING_DEPTH || valueCount > MAX_VALUE_COUNT || containers.some(hasTooManyKeys)) return true;
    containers = values.filter(isContainer);
  }
  return false;
}
