import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateRecipes1798000004000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE recipes (
        id uuid PRIMARY KEY,
        household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
        owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        is_private boolean NOT NULL DEFAULT false,
        name text NOT NULL,
        servings integer NOT NULL,
        ingredients jsonb NOT NULL,
        steps text[] NOT NULL,
        illustration text NOT NULL,
        source_type text NOT NULL,
        source_url text,
        current_version integer NOT NULL,
        updated_at timestamptz NOT NULL
      );
      CREATE INDEX ON recipes (household_id);
      CREATE INDEX ON recipes (owner_id);

      CREATE TABLE recipe_versions (
        recipe_id uuid NOT NULL REFERENCES recipes ON DELETE CASCADE,
        version integer NOT NULL,
        snapshot jsonb NOT NULL,
        reason text NOT NULL,
        created_at timestamptz NOT NULL DEFAULT now(),
        PRIMARY KEY (recipe_id, version)
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE recipe_versions, recipes');
  }
}
