import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Household } from '../../households/entities/household.entity';
import type { RecipeIngredient } from '../../recipe-changes/recipe-content.types';
import { User } from '../../users/entities/user.entity';
import type { SourceType } from '../recipe.types';

@Entity('recipes')
export class Recipe {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => Household, { onDelete: 'CASCADE' })
  @Index()
  householdId!: string;

  @Column('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  @Index()
  ownerId!: string;

  @Column('boolean', { default: false })
  isPrivate!: boolean;

  @Column('text')
  name!: string;

  @Column('integer')
  servings!: number;

  @Column('jsonb')
  ingredients!: RecipeIngredient[];

  @Column('text', { array: true })
  steps!: string[];

  @Column('text')
  illustration!: string;

  @Column('text')
  sourceType!: SourceType;

  @Column('text', { nullable: true })
  sourceUrl!: string | null;

  @Column('integer')
  currentVersion!: number;

  @Column('timestamptz')
  updatedAt!: Date;
}
