import { addSeconds } from 'date-fns/addSeconds'
import { subMinutes } from 'date-fns/subMinutes'
import { v4 as createUuid } from 'uuid'
import type { FakeServices } from '@dev/fakes/FakeServices'
import { createHistoryConnection } from '@/features/history/createHistoryConnection'
import type { SpokenLine } from '@/features/history/HistorySession'
import {
  createEndStatement,
  createLineStatements,
  createSessionStatement,
} from '@/features/history/historyStatements'
import type { SqlStatement } from '@/services/database/Database'

/** A string is a typed line in the system default voice. */
export type LineSeed = string | (Partial<SpokenLine> & Pick<SpokenLine, 'text'>)

export interface SessionSeed {
  lines: LineSeed[]
  /** How long ago the session started. By default, an hour more than the previous seed. */
  ageMinutes?: number
  durationSec?: number
}

function createLine(seed: LineSeed, spokenAt: Date): SpokenLine {
  return {
    id: createUuid(),
    kind: 'typed',
    recordingId: null,
    voiceId: null,
    spokenAt: spokenAt.toISOString(),
    ...(typeof seed === 'string' ? { text: seed } : seed),
  }
}

function createStatements(seed: SessionSeed, index: number): SqlStatement[] {
  const { lines, ageMinutes = (index + 1) * 60, durationSec = 240 } = seed
  const id = createUuid()
  const startDate = subMinutes(Date.now(), ageMinutes)
  const startedAt = startDate.toISOString()
  const intervalSec = durationSec / lines.length
  return [
    createSessionStatement({ id, startedAt, joinMode: 'manual' }),
    ...lines.flatMap((line, lineIndex) =>
      createLineStatements(
        id,
        createLine(line, addSeconds(startDate, lineIndex * intervalSec))
      )
    ),
    createEndStatement(id, addSeconds(startDate, durationSec).toISOString()),
  ]
}

/** Stores ended sessions, with their lines spread evenly over each duration. */
export async function seedHistory(
  { databaseProvider }: FakeServices,
  seeds: SessionSeed[] = []
): Promise<void> {
  if (seeds.length === 0) return
  await createHistoryConnection(databaseProvider).runOperation((database) =>
    database.executeBatch(seeds.flatMap(createStatements))
  )
}
