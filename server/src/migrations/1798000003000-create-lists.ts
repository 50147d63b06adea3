import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateLists1798000003000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE lists (
        id uuid PRIMARY KEY,
        household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
        owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        name text NOT NULL,
        is_private boolean NOT NULL,
        branch_ids text[] NOT NULL,
        has_own_branches boolean NOT NULL,
        matched_catalog_versions json NOT NULL,
        cheapest_total json,
        has_unpriced_rows boolean NOT NULL,
        version integer NOT NULL,
        updated_at timestamptz NOT NULL,
        is_deleted boolean NOT NULL
      );
      CREATE INDEX ON lists (household_id);
      CREATE INDEX ON lists (owner_id);

      -- An item with three matches is just over the default size at which each write would compress it.
      CREATE TABLE list_items (
        list_id uuid NOT NULL REFERENCES lists ON DELETE CASCADE,
        id uuid NOT NULL,
        text text NOT NULL,
        name text NOT NULL,
        quantity double precision,
        unit text,
        note text,
        dish_name text,
        checked boolean NOT NULL,
        status text NOT NULL,
        is_plain boolean NOT NULL,
        is_price_requested boolean NOT NULL,
        food_id text,
        merge_key text NOT NULL,
        food_aisle text NOT NULL,
        custom_aisle text,
        text_conflicts json NOT NULL,
        product_conflicts json NOT NULL,
        accepted_conflicts json NOT NULL,
        selected_product_ids json NOT NULL,
        purchase_quantities json NOT NULL,
        row_id uuid NOT NULL,
        row_state json,
        added_by uuid REFERENCES users ON DELETE SET NULL,
        position integer NOT NULL,
        version integer NOT NULL,
        updated_at timestamptz NOT NULL,
        field_timestamps json NOT NULL,
        operation_ids json NOT NULL,
        PRIMARY KEY (list_id, id)
      ) WITH (toast_tuple_target = 8160);
      CREATE INDEX ON list_items (list_id, version);
      CREATE INDEX ON list_items (list_id, merge_key) WHERE status <> 'removed';
      CREATE INDEX ON list_items (added_by);

      CREATE TABLE store_sets (
        user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
        branch_ids text[] NOT NULL
      );

      CREATE TABLE aisle_orders (
        household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
        branch_id text NOT NULL REFERENCES branches ON DELETE CASCADE,
        aisles text[] NOT NULL,
        is_manual boolean NOT NULL,
        PRIMARY KEY (household_id, branch_id)
      );

      CREATE TABLE remembered_products (
        household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
        branch_id text NOT NULL REFERENCES branches ON DELETE CASCADE,
        merge_key text NOT NULL,
        product_id text,
        PRIMARY KEY (household_id, branch_id, merge_key)
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE remembered_products, aisle_orders, store_sets, list_items, lists');
  }
}
