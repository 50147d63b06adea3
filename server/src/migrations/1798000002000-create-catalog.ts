import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateCatalog1798000002000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE branches (
        id text PRIMARY KEY,
        chain text NOT NULL,
        name text NOT NULL,
        region text NOT NULL,
        catalog_version integer NOT NULL,
        prices_updated_at timestamptz NOT NULL
      );

      CREATE TABLE products (
        id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
        chain text NOT NULL,
        details_hash text NOT NULL,
        details json NOT NULL,
        classification json NOT NULL,
        brand_key text NOT NULL,
        classifier_version text NOT NULL,
        UNIQUE (chain, details_hash)
      );
      CREATE INDEX ON products (brand_key);

      CREATE TABLE offers (
        branch_id text NOT NULL REFERENCES branches ON DELETE CASCADE,
        product_row_id integer NOT NULL REFERENCES products,
        price_cents integer NOT NULL,
        promo_price_cents integer,
        promo_text text,
        aisle_label text,
        available boolean NOT NULL,
        PRIMARY KEY (branch_id, product_row_id)
      );
      CREATE INDEX ON offers (product_row_id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE offers, products, branches');
  }
}
