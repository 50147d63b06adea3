export interface Token {
  kind: 'word' | 'number' | 'symbol';
  /** The source characters. */
  text: string;
  /** `text` in lower case, without accents or apostrophes. */
  word: string;
  /** No white space separates this token from the previous one. */
  isAttached: boolean;
}

const NUMBER_PATTERN = String.raw`\d+[/⁄]\d{1,2}(?!\d)|\d+(?:[.,]\d+)?|(?<![\p{L}\d.])\.\d+|[¼-¾⅐-⅞]`;
const MULTIPLICATION_SIGN_PATTERN = String.raw`x(?=\d)`;
// An ampersand stays inside a word only after one letter or before one letter: "M&Ms", "L&P".
const WORD_PATTERN = String.raw`(?:\p{L}&(?=\p{L}))?\p{L}(?:[\p{L}\p{M}\d]|['’‘-](?=\p{L}))*`;
const TOKEN_PATTERN = new RegExp(
  String.raw`(?<number>${NUMBER_PATTERN})|(?<word>${MULTIPLICATION_SIGN_PATTERN}|${WORD_PATTERN})|\S`,
  'giu',
);
const INVISIBLE_CHARACTER_PATTERN = /(?!\s)[\p{Cc}\p{Cf}\p{Cs}\p{Variation_Selector}]/gu;

function normalizeWord(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\p{M}'’‘]/gu, '')
    .toLowerCase();
}

function getKind({ groups }: RegExpExecArray): Token['kind'] {
  if (groups?.number) return 'number';
  return groups?.word ? 'word' : 'symbol';
}

/** Splits `text` into words, numbers and single symbols: "2x400g" gives 2, x, 400 and g. */
export function tokenize(text: string): Token[] {
  const visibleText = text.replace(INVISIBLE_CHARACTER_PATTERN, '');
  return Array.from(visibleText.matchAll(TOKEN_PATTERN), match => ({
    kind: getKind(match),
    text: match[0],
    word: normalizeWord(match[0]),
    isAttached: /\S/.test(visibleText.charAt(match.index - 1)),
  }));
}

/** Restores the source text of `tokens`, with single spaces. */
export function joinTokens(tokens: readonly Token[]): string {
  return tokens.map(({ text, isAttached }, index) => (isAttached || index === 0 ? text : ` ${text}`)).join('');
}

export function getWord(tokens: readonly Token[], index: number): string {
  return tokens[index]?.word ?? '';
}

/** Removes the leading and trailing tokens for which `isRemovable` is true. */
export function trimTokens(tokens: readonly Token[], isRemovable: (token: Token) => boolean): Token[] {
  const start = tokens.findIndex(token => !isRemovable(token));
  return start === -1 ? [] : tokens.slice(start, tokens.findLastIndex(token => !isRemovable(token)) + 1);
}

export function isPunctuation({ kind, text }: Token): boolean {
  return kind === 'symbol' && !"%®™+'’".includes(text);
}
