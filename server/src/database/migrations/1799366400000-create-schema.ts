import type { MigrationInterface, QueryRunner } from 'typeorm'

const RECORD_COLUMNS = `
  account_id uuid NOT NULL REFERENCES sync_account ON DELETE CASCADE,
  id uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  server_updated_at timestamptz NOT NULL,
  created_at timestamptz,
  sort_index integer,
  deleted boolean NOT NULL,
  favourite boolean,
  category text`

export class CreateSchema1799366400000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE sync_account (
        id uuid PRIMARY KEY,
        key_hash bytea NOT NULL UNIQUE,
        server_updated_at timestamptz NOT NULL,
        record_count integer NOT NULL,
        created_at timestamptz NOT NULL DEFAULT now()
      );

      CREATE TABLE phrase (
        ${RECORD_COLUMNS},
        label text,
        text text,
        voice_id text,
        PRIMARY KEY (account_id, id),
        CONSTRAINT phrase_tombstone_check CHECK (deleted = (text IS NULL))
      );
      CREATE INDEX phrase_cursor_idx ON phrase (account_id, server_updated_at);

      CREATE TABLE recording (
        ${RECORD_COLUMNS},
        title text,
        duration_sec double precision,
        source text,
        audio_format text,
        sha256 text,
        PRIMARY KEY (account_id, id),
        CONSTRAINT recording_tombstone_check CHECK (deleted = (title IS NULL))
      );
      CREATE INDEX recording_cursor_idx ON recording (account_id, server_updated_at);

      CREATE TABLE media_upload (
        id uuid PRIMARY KEY,
        account_id uuid NOT NULL REFERENCES sync_account ON DELETE CASCADE,
        recording_id uuid,
        byte_length integer,
        sha256 text,
        expires_at timestamptz,
        CONSTRAINT media_upload_recording_key UNIQUE (account_id, recording_id)
      );
      CREATE INDEX media_upload_expires_at_idx ON media_upload (expires_at)
        WHERE expires_at IS NOT NULL;

      CREATE TABLE media_chunk (
        upload_id uuid NOT NULL REFERENCES media_upload ON DELETE CASCADE,
        byte_offset integer NOT NULL,
        data bytea NOT NULL,
        PRIMARY KEY (upload_id, byte_offset)
      );
      -- Most audio is already compressed, so compressing it again only costs CPU time.
      ALTER TABLE media_chunk ALTER COLUMN data SET STORAGE EXTERNAL;
    `)
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE media_chunk, media_upload, recording, phrase, sync_account'
    )
  }
}
