import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { Conflict } from '../../avoidance/avoidance.types';
import type { Aisle } from '../../foods/food.types';
import { User } from '../../users/entities/user.entity';
import type { ItemStatus } from '../list.types';
import type { RowState } from '../rows/row.types';
import { List } from './list.entity';

@Entity('list_items')
@Index(['listId', 'version'])
@Index(['listId', 'mergeKey'], { where: "status <> 'removed'" })
export class ListItem {
  /** Part of the primary key, so that an item id reaches no other list's item. */
  @PrimaryColumn('uuid')
  @ForeignKey(() => List, { onDelete: 'CASCADE' })
  listId!: string;

  @PrimaryColumn('uuid')
  id!: string;

  @Column('text')
  text!: string;

  @Column('text')
  name!: string;

  @Column('double precision', { nullable: true })
  quantity!: number | null;

  @Column('text', { nullable: true })
  unit!: string | null;

  @Column('text', { nullable: true })
  note!: string | null;

  @Column('text', { nullable: true })
  dishName!: string | null;

  @Column('boolean')
  checked!: boolean;

  @Column('text')
  status!: ItemStatus;

  @Column('boolean')
  isPlain!: boolean;

  /** The list was priced while it held this item, which makes a plain item eligible for matching. */
  @Column('boolean')
  isPriceRequested!: boolean;

  @Column('text', { nullable: true })
  foodId!: string | null;

  @Column('text')
  mergeKey!: string;

  @Column('text')
  foodAisle!: Aisle;

  /** The aisle that a person moved the item to. */
  @Column('text', { nullable: true })
  customAisle!: Aisle | null;

  /** The conflicts of `text` and `note`. */
  @Column('json')
  textConflicts!: Conflict[];

  /** The conflicts of the products in `selectedProductIds`. */
  @Column('json')
  productConflicts!: Conflict[];

  @Column('json')
  acceptedConflicts!: string[];

  /** By branch id. */
  @Column('json')
  selectedProductIds!: Record<string, string>;

  /** By branch id. */
  @Column('json')
  purchaseQuantities!: Record<string, number>;

  @Column('uuid')
  rowId!: string;

  /** Set on the first item of a row only. */
  @Column('json', { nullable: true })
  rowState!: RowState | null;

  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => User, { onDelete: 'SET NULL' })
  addedBy!: string | null;

  @Column('integer')
  position!: number;

  @Column('integer')
  version!: number;

  @Column('timestamptz')
  updatedAt!: Date;

  /** The time of the winning write to each field, in milliseconds since the epoch. */
  @Column('json')
  fieldTimestamps!: Record<string, number>;

  /** The most recent operations on the item, by which a replay is recognised. */
  @Column('json')
  operationIds!: string[];
}
