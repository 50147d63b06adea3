import { diffArrays } from 'diff';

export type ChangeKind = 'unchanged' | 'added' | 'removed';

export interface TextPart {
  text: string;
  kind: ChangeKind;
}

export interface LineChange {
  kind: ChangeKind | 'edited';
  /** The line's index in the new text, or null when it was removed. */
  newIndex: number | null;
  parts: TextPart[];
}

function diffSequences(
  oldValues: string[],
  newValues: string[],
  ignoresCase = false,
): { values: string[]; kind: ChangeKind }[] {
  const comparator = (first: string, second: string) => first.toLowerCase() === second.toLowerCase();
  return diffArrays(oldValues, newValues, ignoresCase ? { comparator } : {}).map(({ value, added, removed }) => ({
    values: value,
    kind: added ? 'added' : removed ? 'removed' : 'unchanged',
  }));
}

/** Compares word by word, ignoring case. A punctuation mark is compared apart from the word before it. */
export function diffWords(oldText: string, newText: string): TextPart[] {
  const tokenize = (text: string) => ` ${text}`.split(/(?= )|(?=[.,;:!?](?: |$))/);
  return diffSequences(tokenize(oldText), tokenize(newText), true).map(({ values, kind }, index) => ({
    text: index === 0 ? values.join('').trimStart() : values.join(''),
    kind,
  }));
}

/** Compares line by line. Removed lines that are directly followed by added ones are paired as edits. */
export function diffLines(oldLines: string[], newLines: string[]): LineChange[] {
  const groups = diffSequences(oldLines, newLines);
  let nextIndex = 0;
  return groups.flatMap(({ values, kind }, groupIndex): LineChange[] => {
    if (kind === 'removed') {
      const next = groups[groupIndex + 1];
      const unpairedLines = values.slice(
        0,
        Math.max(values.length - (next?.kind === 'added' ? next.values.length : 0), 0),
      );
      return unpairedLines.map(text => ({ kind, newIndex: null, parts: [{ text, kind }] }));
    }
    const previous = groups[groupIndex - 1];
    const replacedLines = kind === 'added' && previous?.kind === 'removed' ? previous.values.slice(-values.length) : [];
    return values.map((text, index) => {
      const oldText = replacedLines[index];
      const newIndex = nextIndex++;
      return oldText === undefined
        ? { kind, newIndex, parts: [{ text, kind }] }
        : { kind: 'edited', newIndex, parts: diffWords(oldText, text) };
    });
  });
}

export function getOldText(parts: TextPart[]): string {
  return parts
    .filter(part => part.kind !== 'added')
    .map(part => part.text)
    .join('')
    .trimStart();
}

export function getNewText(parts: TextPart[]): string {
  return parts
    .filter(part => part.kind !== 'removed')
    .map(part => part.text)
    .join('')
    .trimStart();
}
