import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { User } from '../../users/entities/user.entity';
import { Household } from './household.entity';

@Entity('invites')
export class Invite {
  /** Stored in clear text, because the owner can share the same link again. */
  @PrimaryColumn('text')
  token!: string;

  @Column('uuid')
  @ForeignKey(() => Household, { onDelete: 'CASCADE' })
  @Index()
  householdId!: string;

  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  @Index()
  createdBy!: string;

  @Column('timestamptz')
  expiresAt!: Date;

  @Column('boolean', { default: false })
  revoked!: boolean;
}
