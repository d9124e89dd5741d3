import type { Recording } from '@/features/library/LibraryItem'
import { getLimits } from '@/features/premium/limits'

const TOLERANCE_SEC: Record<Recording['source'], number> = {
  // JavaScript stops the native recorder, so a busy thread stops it late.
  recorded: 5,
  // Encoders pad a file to whole frames.
  imported: 0.25,
}

export function isDurationAllowed(
  isPremium: boolean,
  durationSec: number,
  source: Recording['source']
): boolean {
  const { recordingDurationSec } = getLimits(isPremium)
  return durationSec <= recordingDurationSec + TOLERANCE_SEC[source]
}
