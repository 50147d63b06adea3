import { Column, Entity, ForeignKey, Index, PrimaryColumn, VirtualColumn } from 'typeorm';
import { Household } from '../../households/entities/household.entity';
import type { Branch } from '../../stores/entities/branch.entity';
import { User } from '../../users/entities/user.entity';

export type ListBranch = Omit<Branch, 'pricesUpdatedAt'> & { pricesUpdatedAt: string };

export interface CheapestTotal {
  branchId: string;
  totalCents: number;
  missingCount: number;
}

function getBranchesQuery(alias: string): string {
  return `
    SELECT coalesce(json_agg(json_build_object(
      'id', id, 'chain', chain, 'name', name, 'region', region,
      'catalogVersion', catalog_version, 'pricesUpdatedAt', prices_updated_at
    ) ORDER BY array_position(${alias}.branch_ids, id)), '[]')
    FROM branches WHERE id = ANY(${alias}.branch_ids)`;
}

@Entity('lists')
export class List {
  @PrimaryColumn('uuid')
  id!: string;

  /** The owner's household. A private list has one too, because its people's restrictions apply. */
  @Index()
  @Column('uuid')
  @ForeignKey(() => Household, { onDelete: 'CASCADE' })
  householdId!: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  ownerId!: string;

  @Column('text')
  name!: string;

  @Column('boolean')
  isPrivate!: boolean;

  /** The list's own branches, or a copy of the defaults that apply to it. */
  @Column('text', { array: true })
  branchIds!: string[];

  @Column('boolean')
  hasOwnBranches!: boolean;

  @VirtualColumn({ type: 'json', query: getBranchesQuery })
  branches!: ListBranch[];

  /** The catalogue version, by branch id, at which every row is matched. An edit that affects prices empties it. */
  @Column('json')
  matchedCatalogVersions!: Record<string, number>;

  @Column('json', { nullable: true })
  cheapestTotal!: CheapestTotal | null;

  /** The list has a confirmed row that is not matched until the list is priced. */
  @Column('boolean')
  hasUnpricedRows!: boolean;

  /** The `ITEM_CLASSIFIER_VERSION` of every unremoved item's food and conflicts. Empty when they can differ. */
  @Column('text', { default: '' })
  classifierVersion!: string;

  @Column('integer')
  version!: number;

  @Column('timestamptz')
  updatedAt!: Date;

  /** A deleted list stays, so that a replayed creation cannot revive it and its checked items remain past items. */
  @Column('boolean')
  isDeleted!: boolean;
}
