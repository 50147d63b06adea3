import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreatePurchases1798000005000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE purchases (
        store text NOT NULL,
        purchase_id text NOT NULL,
        household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        status text NOT NULL,
        plan text NOT NULL,
        expires_at timestamptz NOT NULL,
        will_renew boolean NOT NULL,
        verified_at timestamptz NOT NULL,
        next_check_at timestamptz,
        PRIMARY KEY (store, purchase_id)
      );
      CREATE INDEX ON purchases (household_id);
      CREATE INDEX ON purchases (user_id);
      CREATE INDEX ON purchases (next_check_at);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE purchases');
  }
}
