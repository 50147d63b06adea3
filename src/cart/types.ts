import type { CartLineDto, CartRunDto, SkipReason } from '../services/generated';
import type { SiteCart, SiteLine } from './adapters/types';

export type LineStatus = 'waiting' | 'adding' | 'added' | 'failed' | SkipReason;

/** By product id. A line without an entry is waiting. */
export type LineStatuses = Record<string, LineStatus>;

/** A line whose product the cart already holds in another quantity. */
export interface QuantityConflict {
  line: CartLineDto;
  cartQuantity: number;
}

/** By product id. */
export type QuantityDecisions = Record<string, 'keep' | 'replace'>;

export interface ConfirmationStep {
  name: 'confirming';
  conflicts: QuantityConflict[];
  /** The cart's products that are not on the list. */
  otherLines: SiteLine[];
  isStoreChanging: boolean;
}

export type FillStep =
  | { name: 'connecting' }
  | { name: 'signingIn'; hasExpired: boolean }
  | ConfirmationStep
  | { name: 'filling' }
  | { name: 'verifying' }
  | { name: 'finished'; cart: SiteCart }
  | { name: 'failed'; error: unknown };

export interface FillState {
  step: FillStep;
  /** Null until the server has created it. */
  run: CartRunDto | null;
  lineStatuses: LineStatuses;
  decisions: QuantityDecisions;
}
