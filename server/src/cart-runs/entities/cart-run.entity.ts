import { Column, CreateDateColumn, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { List } from '../../lists/entities/list.entity';
import { User } from '../../users/entities/user.entity';
import type { CartRunState } from '../cart-run.types';
import type { SkippedLineDto } from '../dto/cart-run-request.dto';
import type { CartLineDto, LineDifferenceDto, OmittedRowDto } from '../dto/cart-run.dto';

/** `bigint` columns arrive as strings. */
const BIGINT_TRANSFORMER = {
  to: (value: number | null) => value,
  from: (value: string | null) => (value === null ? null : Number(value)),
};

/** One attempt to fill a cart. Its lines are a snapshot: later edits and price imports do not change them. */
@Entity('cart_runs')
export class CartRun {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  @Index()
  userId!: string;

  @Column('uuid')
  @ForeignKey(() => List, { onDelete: 'CASCADE' })
  @Index()
  listId!: string;

  @Column('text')
  branchId!: string;

  @Column('text')
  storeId!: string;

  @Column('text')
  state!: CartRunState;

  @Column('bigint', { transformer: BIGINT_TRANSFORMER })
  expectedCents!: number;

  @Column('bigint', { nullable: true, transformer: BIGINT_TRANSFORMER })
  cartCents!: number | null;

  @Column('jsonb')
  lines!: CartLineDto[];

  @Column('jsonb')
  omittedRows!: OmittedRowDto[];

  @Column('jsonb')
  skippedLines!: SkippedLineDto[];

  @Column('jsonb')
  differences!: LineDifferenceDto[];

  @Column('text', { array: true })
  errors!: string[];

  @CreateDateColumn({ type: 'timestamptz' })
  createdAt!: Date;
}
