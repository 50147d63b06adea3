import type { Token } from '../tokens';

export interface BracketSplit {
  outsideTokens: Token[];
  /** The content of each outermost pair of brackets. An unclosed bracket runs to the end. */
  groups: Token[][];
}

export function splitBrackets(tokens: readonly Token[]): BracketSplit {
  const outsideTokens: Token[] = [];
  const groups: Token[][] = [];
  let depth = 0;
  for (const token of tokens) {
    const isOpening = '(['.includes(token.text);
    if (depth > 0 && ')]'.includes(token.text)) {
      depth--;
      if (depth === 0) continue;
    }
    if (depth > 0) groups.at(-1)?.push(token);
    else if (isOpening) groups.push([]);
    else outsideTokens.push(token);
    if (isOpening) depth++;
  }
  return { outsideTokens, groups };
}
