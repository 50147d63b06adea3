import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Household } from '../../households/entities/household.entity';
import type { Plan } from '../../households/household.types';
import { User } from '../../users/entities/user.entity';
import type { StoreName, StorePurchase } from '../billing-store';

/** A store subscription. Its primary key binds it to one household. */
@Entity('purchases')
export class Purchase {
  @PrimaryColumn('text')
  store!: StoreName;

  @PrimaryColumn('text')
  purchaseId!: string;

  @Column('uuid')
  @ForeignKey(() => Household, { onDelete: 'CASCADE' })
  @Index()
  householdId!: string;

  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  @Index()
  userId!: string;

  @Column('text')
  status!: StorePurchase['status'];

  @Column('text')
  plan!: Plan;

  @Column('timestamptz')
  expiresAt!: Date;

  @Column('boolean')
  willRenew!: boolean;

  /** When the store last answered. */
  @Column('timestamptz')
  verifiedAt!: Date;

  /** Null once the purchase can no longer recover. */
  @Column('timestamptz', { nullable: true })
  @Index()
  nextCheckAt!: Date | null;
}
