import type { Token } from '../../tokens';
import type { NameIndex } from './find-names';
import type { Span } from './span.types';

/** What a span reader knows about the line that is being labelled. */
export interface LineState {
  tokens: readonly Token[];
  names: NameIndex;
  previousSpans: readonly Span[];
}
