type PhraseEntry<Value> = readonly [words: readonly string[], value: Value];

/** Entries by their first word. */
type PhraseIndex<Value> = ReadonlyMap<string, PhraseEntry<Value>[]>;

export function indexPhrases<Value>(entries: readonly PhraseEntry<Value>[]): PhraseIndex<Value> {
  const index = new Map<string, PhraseEntry<Value>[]>();
  for (const entry of entries) {
    const [firstWord = ''] = entry[0];
    index.set(firstWord, [...(index.get(firstWord) ?? []), entry]);
  }
  return index;
}

/** Returns every occurrence of an indexed phrase in `words`, including overlapping ones. `end` is exclusive. */
export function findPhrases<Value>(
  index: PhraseIndex<Value>,
  words: readonly string[],
): { value: Value; start: number; end: number }[] {
  return words.flatMap((firstWord, start) =>
    (index.get(firstWord) ?? [])
      .filter(([phrase]) => phrase.every((word, offset) => words[start + offset] === word))
      .map(([phrase, value]) => ({ value, start, end: start + phrase.length })),
  );
}
