import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddListClassifierVersion1798000008000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query("ALTER TABLE lists ADD COLUMN classifier_version text NOT NULL DEFAULT ''");
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE lists DROP COLUMN classifier_version');
  }
}
