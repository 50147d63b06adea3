import { Column, CreateDateColumn, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import type { Plan, SubscriptionStatus } from '../household.types';

@Entity('households')
export class Household {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  /** Deferred, because a household and its first user reference each other. */
  @Column('uuid')
  @ForeignKey('User', { deferrable: 'INITIALLY DEFERRED' })
  @Index()
  ownerId!: string;

  @Column('text')
  name!: string;

  @Column('integer', { default: 2 })
  defaultServings!: number;

  @Column('text', { default: 'none' })
  subscriptionStatus!: SubscriptionStatus;

  @Column('text', { nullable: true })
  plan!: Plan | null;

  @Column('timestamptz', { nullable: true })
  trialEndsAt!: Date | null;

  @Column('timestamptz', { nullable: true })
  lapsedAt!: Date | null;

  @CreateDateColumn({ type: 'timestamptz' })
  createdAt!: Date;
}
