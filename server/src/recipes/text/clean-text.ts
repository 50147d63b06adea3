const INVISIBLE_CHARACTERS = /[\p{Cf}\p{Cs}\p{Co}\uFE0F]/gu;
const WHITESPACE = /[\s\p{Cc}]+/gu;
const BULLET = /^(?:[•·▪▫◦‣⁃●○■□▢☐☑✓✔►▶➤→»]|[*+–—-](?![*-])|\[[ x]?\]|\p{Extended_Pictographic})+\s*/u;
const STEP_NUMBER =
  /^(?:step\s*\d{1,2}\b(?: ?(?:of|\/) ?\d{1,2}\b)?\s*[.):–—-]?|\(?\d{1,2}\s?[.):](?!\d)|[①-⑳❶-❿])\s*/i;
const BARE_STEP_NUMBER = /^\d{1,2}(?: (?=[A-Z][a-z])|$)/;

/** Removes invisible characters and collapses whitespace to single spaces. */
export function cleanText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(WHITESPACE, ' ').trim();
}

export function splitLines(text: string): string[] {
  return text.split(/\r\n|[\n\r\u2028\u2029]/).map(cleanText);
}

export function hasBullet(line: string): boolean {
  return BULLET.test(line);
}

export function removeBullet(line: string): string {
  return line.replace(BULLET, '');
}

/** True for "1.", "2)" and "Step 3", but not for the amounts "1.5" and "2 eggs". */
export function hasListNumber(line: string): boolean {
  return STEP_NUMBER.test(line);
}

export function removeListNumber(line: string): string {
  return line.replace(STEP_NUMBER, '');
}

/** Removes a bullet and any form of step number, including the bare one in "3 Bake for an hour". */
export function removeStepMarker(step: string): string {
  const unbulleted = removeBullet(step);
  return hasListNumber(unbulleted) ? removeListNumber(unbulleted) : unbulleted.replace(BARE_STEP_NUMBER, '');
}

export function countWords(text: string): number {
  return text.split(' ').length;
}

/** Splits "1. Mix. 2. Bake." at its consecutive step numbers. Other text is returned whole. */
export function splitNumberedSteps(text: string): string[] {
  const startIndexes = [0];
  for (const match of text.matchAll(/(?<=[.!)] ?)(?:step )?(\d{1,2})[.):] ?(?=[A-Z])/gi)) {
    if (Number(match[1]) === startIndexes.length + 1) startIndexes.push(match.index);
  }
  return startIndexes.map((startIndex, index) => text.slice(startIndex, startIndexes[index + 1]).trim());
}

/** Joins the two parts of a wrapped line, removing the hyphen of a divided word. */
export function joinBrokenLine(start: string, rest: string): string {
  return /\p{Ll}-$/u.test(start) && /^\p{Ll}/u.test(rest) ? start.slice(0, -1) + rest : `${start} ${rest}`;
}
