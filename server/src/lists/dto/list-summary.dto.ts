import { ListDto } from './list-delta.dto';

export class ListMemberDto {
  id!: string;

  displayName!: string | null;
}

export class ListSummaryDto extends ListDto {
  /** The number of rows. */
  itemCount!: number;

  /** The number of unchecked rows. */
  remainingCount!: number;

  /** The number of rows with an unaccepted conflict. */
  pendingCount!: number;

  /** Up to four distinct illustration keys, unchecked rows first. */
  illustrations!: string[];

  /** The users who can read the list. */
  members!: ListMemberDto[];
}

export class ListSummariesDto {
  /** Most recently edited first. */
  lists!: ListSummaryDto[];

  /** ISO 8601, for correcting the client's clock. */
  serverTime!: string;
}
