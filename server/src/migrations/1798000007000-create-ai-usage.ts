import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAiUsage1798000007000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE ai_usage (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        month text NOT NULL,
        request_count integer NOT NULL,
        tokens_in bigint NOT NULL,
        tokens_out bigint NOT NULL,
        PRIMARY KEY (user_id, month)
      )
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE ai_usage');
  }
}
