import type { z } from 'zod';

export interface TokenCounts {
  tokensIn: number;
  tokensOut: number;
}

export interface CompletionRequest<Output> {
  /** A fixed prompt that is the same for every user. */
  instructions: string;
  /** List or recipe text. It must hold no account or household detail. */
  text: string;
  schema: z.ZodType<Output>;
}

export interface Completion<Output> extends TokenCounts {
  /** Null when the answer was truncated or does not satisfy the schema. */
  output: Output | null;
}

export abstract class LanguageModel {
  /** Rejects when the model is unreachable, refuses the request or exceeds its timeout. */
  abstract complete<Output>(request: CompletionRequest<Output>): Promise<Completion<Output>>;
}
