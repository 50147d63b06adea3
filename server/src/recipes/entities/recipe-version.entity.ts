import { Column, CreateDateColumn, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import type { RecipeContent } from '../../recipe-changes/recipe-content.types';
import { Recipe } from './recipe.entity';

/** A superseded version. The current one is the `Recipe` row. */
@Entity('recipe_versions')
export class RecipeVersion {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Recipe, { onDelete: 'CASCADE' })
  recipeId!: string;

  @PrimaryColumn('integer')
  version!: number;

  @Column('jsonb')
  snapshot!: RecipeContent;

  @Column('text')
  reason!: string;

  @CreateDateColumn({ type: 'timestamptz' })
  createdAt!: Date;
}
