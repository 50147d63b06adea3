/** A comma or conjunction before one of these words starts a new request; before any other it continues a list. */
const CLAUSE_START_WORDS =
  `make swap switch replace change substitute sub use add include put throw remove omit skip leave
  take drop ditch hold lose no without more extra less fewer double triple halve reduce increase cut go milder spicier
  cheaper lighter healthier i we
  my its cook bake fry turn convert scale rewrite`.split(/\s+/);

const CLAUSE_BOUNDARY = new RegExp(
  String.raw`[;!?\n]|\.(?!\d)|(?:,|\b(?:and|but|then|also|so|plus)\b)(?= (?:${CLAUSE_START_WORDS.join('|')})\b)`,
);

const POLITE_WORDS =
  /\b(please|pls|thanks|thank you|just|also|maybe|a (little )?bit( of)?|a little|slightly|a lot|way|(?<!(too|so|as) )much)\b/g;
const LEADING_WORDS =
  /^((and|but|then|can|could|would|will|you|we|i|id|lets|like|want|need|prefer|to|how about|what about|try)\b ?)+(?=\S)/;
const TRAILING_REASON =
  / (for (the|my|our) (kids?|children|son|daughter|family|guests?)|because .*|as well|too|this time)$/;

function cleanClause(clause: string): string {
  return clause
    .replace(POLITE_WORDS, '')
    .replace(/\s+/g, ' ')
    .replace(/^[ ,]+|[ ,]+$/g, '')
    .replace(LEADING_WORDS, '')
    .replace(TRAILING_REASON, '');
}

/** Splits `request` into lower-case clauses of one change each, without polite words, apostrophes or hyphens. */
export function splitClauses(request: string): string[] {
  return request
    .toLowerCase()
    .replace(/['’\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Cf}\p{Variation_Selector}]/gu, '')
    .replace(/(?<=\p{L})-|-(?=>)/gu, ' ')
    .replaceAll('&', 'and')
    .split(CLAUSE_BOUNDARY)
    .map(cleanClause)
    .filter(Boolean);
}
