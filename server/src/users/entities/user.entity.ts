import { Column, CreateDateColumn, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { Household } from '../../households/entities/household.entity';

@Entity('users')
export class User {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text', { unique: true })
  email!: string;

  @Column('text', { nullable: true })
  displayName!: string | null;

  @Column('uuid')
  @ForeignKey(() => Household)
  @Index()
  householdId!: string;

  @Column('timestamptz', { nullable: true })
  aiConsentAt!: Date | null;

  @CreateDateColumn({ type: 'timestamptz' })
  createdAt!: Date;
}
