import type { BranchMatchDto } from '../dto/list-item.dto';
import type { OptionalAmount } from './row-amounts';

/** Everything about a row that its matches depend on. */
export interface RowRequest extends OptionalAmount {
  name: string;
  /** Set when the row has an amount and also an item without one. */
  includesDefaultAmount?: true;
  acceptedConflicts: string[];
  selectedProductIds: Record<string, string>;
  purchaseQuantities: Record<string, number>;
  /** False for a row of plain items until the list is priced. */
  isMatchable: boolean;
}

export interface StoredMatch extends BranchMatchDto {
  /** The branch's catalogue version when it was matched; null when the match has no result. */
  catalogVersion: number | null;
}

export interface RowState {
  request: RowRequest;
  /** One entry for each of the list's branches, in their order. */
  matches: StoredMatch[];
}
