import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateCartRuns1798000006000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE cart_runs (
        id uuid PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        list_id uuid NOT NULL REFERENCES lists ON DELETE CASCADE,
        branch_id text NOT NULL,
        store_id text NOT NULL,
        state text NOT NULL,
        expected_cents bigint NOT NULL,
        cart_cents bigint,
        lines jsonb NOT NULL,
        omitted_rows jsonb NOT NULL,
        skipped_lines jsonb NOT NULL,
        differences jsonb NOT NULL,
        errors text[] NOT NULL,
        created_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX ON cart_runs (user_id);
      CREATE INDEX ON cart_runs (list_id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE cart_runs');
  }
}
