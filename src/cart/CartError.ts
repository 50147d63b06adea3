import type { CartFailureReason } from '../services/generated';

/** `signInRequired` is recoverable: the fill checks the sign-in again and resumes. */
export type CartErrorReason = CartFailureReason | 'signInRequired';

export class CartError extends Error {
  constructor(
    readonly reason: CartErrorReason,
    message: string,
  ) {
    super(message);
  }
}

export function hasReason(error: unknown, reason: CartErrorReason): boolean {
  return error instanceof CartError && error.reason === reason;
}
