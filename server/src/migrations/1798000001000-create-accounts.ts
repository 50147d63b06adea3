import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAccounts1798000001000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE households (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        owner_id uuid NOT NULL,
        name text NOT NULL,
        default_servings integer NOT NULL DEFAULT 2,
        subscription_status text NOT NULL DEFAULT 'none',
        plan text,
        trial_ends_at timestamptz,
        lapsed_at timestamptz,
        created_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX ON households (owner_id);

      CREATE TABLE users (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        email text NOT NULL UNIQUE,
        display_name text,
        household_id uuid NOT NULL REFERENCES households,
        ai_consent_at timestamptz,
        created_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX ON users (household_id);
      ALTER TABLE households ADD FOREIGN KEY (owner_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED;

      CREATE TABLE sessions (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        token_hash text NOT NULL UNIQUE,
        expires_at timestamptz NOT NULL,
        created_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX ON sessions (user_id);

      CREATE TABLE sign_in_codes (
        id uuid PRIMARY KEY,
        email_hash text NOT NULL,
        code_hash text NOT NULL,
        attempt_count integer NOT NULL DEFAULT 0,
        is_used boolean NOT NULL DEFAULT false,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON sign_in_codes (email_hash);

      CREATE TABLE people (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
        display_label text NOT NULL,
        allergies text[] NOT NULL,
        diets text[] NOT NULL,
        dislikes text[] NOT NULL,
        created_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX ON people (household_id);

      CREATE TABLE invites (
        token text PRIMARY KEY,
        household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
        created_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        expires_at timestamptz NOT NULL,
        revoked boolean NOT NULL DEFAULT false
      );
      CREATE INDEX ON invites (household_id);
      CREATE INDEX ON invites (created_by);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE invites, people, sign_in_codes, sessions, users, households');
  }
}
