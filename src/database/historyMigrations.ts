import type { Migration } from './openMigratedDatabase'

export const HISTORY_MIGRATIONS: readonly Migration[] = [
  {
    version: 1,
    statements: [
      `CREATE TABLE call_session (
        id TEXT PRIMARY KEY NOT NULL,
        joinMode TEXT NOT NULL CHECK (joinMode IN ('manual', 'auto')),
        startedAt TEXT NOT NULL,
        endedAt TEXT NOT NULL,
        lineCount INTEGER NOT NULL DEFAULT 0,
        firstText TEXT,
        firstTypedText TEXT
      )`,
      'CREATE INDEX call_session_started ON call_session (startedAt, id)',
      `CREATE TABLE spoken_line (
        sequenceNumber INTEGER PRIMARY KEY,
        id TEXT NOT NULL,
        sessionId TEXT NOT NULL REFERENCES call_session (id),
        kind TEXT NOT NULL CHECK (kind IN ('typed', 'phrase', 'recording')),
        text TEXT NOT NULL,
        recordingId TEXT,
        voiceId TEXT,
        spokenAt TEXT NOT NULL
      )`,
      'CREATE INDEX spoken_line_session ON spoken_line (sessionId)',
    ],
  },
]
