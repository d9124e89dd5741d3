import type { Migration } from './openMigratedDatabase'

export const LIBRARY_MIGRATIONS: readonly Migration[] = [
  {
    version: 1,
    statements: [
      `CREATE TABLE phrase (
        id TEXT PRIMARY KEY NOT NULL,
        label TEXT,
        text TEXT NOT NULL,
        category TEXT NOT NULL CHECK (category IN ('general', 'greeting', 'goodbye')),
        voiceId TEXT,
        favourite INTEGER NOT NULL,
        sortIndex INTEGER NOT NULL,
        createdAt TEXT NOT NULL,
        updatedAt TEXT NOT NULL
      )`,
      'CREATE INDEX phrase_favourite ON phrase (favourite)',
      `CREATE TABLE recording (
        id TEXT PRIMARY KEY NOT NULL,
        title TEXT NOT NULL,
        audioFormat TEXT NOT NULL CHECK (audioFormat IN ('m4a', 'mp3', 'wav', 'aac')),
        sha256 TEXT NOT NULL,
        durationSec REAL NOT NULL,
        source TEXT NOT NULL CHECK (source IN ('recorded', 'imported')),
        mediaState TEXT NOT NULL CHECK (mediaState IN ('available', 'downloading', 'missing')),
        category TEXT NOT NULL CHECK (category IN ('general', 'greeting', 'goodbye')),
        favourite INTEGER NOT NULL,
        sortIndex INTEGER NOT NULL,
        createdAt TEXT NOT NULL,
        updatedAt TEXT NOT NULL
      )`,
      'CREATE INDEX recording_favourite ON recording (favourite)',
      `CREATE TABLE tombstone (
        id TEXT PRIMARY KEY NOT NULL,
        type TEXT NOT NULL CHECK (type IN ('phrase', 'recording')),
        updatedAt TEXT NOT NULL
      )`,
      `CREATE TABLE sync_outbox (
        recordId TEXT PRIMARY KEY NOT NULL,
        updatedAt TEXT NOT NULL,
        rejectionCode TEXT
      )`,
      `CREATE TABLE sync_account (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        keyPrefix TEXT NOT NULL,
        syncAccountId TEXT,
        cursor TEXT
      )`,
    ],
  },
]
