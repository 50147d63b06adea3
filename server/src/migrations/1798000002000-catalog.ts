import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Catalog1798000002000 implements MigrationInterface {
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
        CONSTRAINT products_chain_details_hash_key UNIQUE (chain, details_hash)
      );
      CREATE INDEX products_brand_key_idx ON products (brand_key);

      CREATE TABLE offers (
        branch_id text NOT NULL CONSTRAINT offers_branch_id_fkey REFERENCES branches ON DELETE CASCADE,
        product_row_id integer NOT NULL CONSTRAINT offers_product_row_id_fkey REFERENCES products,
        price_cents integer NOT NULL,
        promo_price_cents integer,
        promo_text text,
        aisle_label text,
        available boolean NOT NULL,
        PRIMARY KEY (branch_id, product_row_id)
      );
      CREATE INDEX offers_product_row_id_idx ON offers (product_row_id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE offers, products, branches');
  }
}
