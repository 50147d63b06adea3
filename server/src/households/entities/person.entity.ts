import { Column, CreateDateColumn, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { Household } from './household.entity';

@Entity('people')
export class Person {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => Household, { onDelete: 'CASCADE' })
  @Index()
  householdId!: string;

  @Column('text')
  displayLabel!: string;

  @Column('text', { array: true })
  allergies!: string[];

  @Column('text', { array: true })
  diets!: string[];

  @Column('text', { array: true })
  dislikes!: string[];

  @CreateDateColumn({ type: 'timestamptz' })
  createdAt!: Date;
}
