import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { Household } from '../../households/entities/household.entity';
import { Branch } from '../../stores/entities/branch.entity';

/** The product that a household last kept or swapped to for a food at a branch. */
@Entity('remembered_products')
export class RememberedProduct {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Household, { onDelete: 'CASCADE' })
  householdId!: string;

  @PrimaryColumn('text')
  @ForeignKey(() => Branch, { onDelete: 'CASCADE' })
  branchId!: string;

  @PrimaryColumn('text')
  mergeKey!: string;

  /** Null once the household has returned to automatic matching. */
  @Column('text', { nullable: true })
  productId!: string | null;
}
