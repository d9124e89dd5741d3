import type { OutputListener } from '@/services/audio-output/AudioOutput'
import type { StoragePath } from '@/services/file-storage/FileStorage'
import { scheduleEvents, type CancelOutput } from './scheduleEvents'
import { parseSyntheticAudio } from './syntheticAudio'

export interface AudioFile {
  path: StoragePath
  bytes: Uint8Array<ArrayBuffer>
}

export interface AudioDecoder {
  getDurationSec: (file: AudioFile) => Promise<number>
  playAudio: (
    file: AudioFile,
    volume: number,
    listener: OutputListener
  ) => CancelOutput
}

function usesAacDecoder(nameOrFormat: string): boolean {
  return /(m4a|aac)$/.test(nameOrFormat)
}

/** As on a phone, a file fails when its extension selects the wrong decoder. */
function decodeDurationSec({ path, bytes }: AudioFile): number | null {
  const audio = parseSyntheticAudio(bytes)
  return audio && usesAacDecoder(audio.format) === usesAacDecoder(path)
    ? audio.durationSec
    : null
}

/** Decodes the files of `createAudioBytes`, and plays them on timers. */
export const simulatedAudioDecoder: AudioDecoder = {
  getDurationSec: (file) => {
    const durationSec = decodeDurationSec(file)
    return durationSec === null
      ? Promise.reject(new Error(`Cannot decode path=${file.path}`))
      : Promise.resolve(durationSec)
  },
  playAudio: (file, _volume, listener) => {
    const durationSec = decodeDurationSec(file)
    return scheduleEvents(
      durationSec === null
        ? [{ delayMs: 0, emit: () => listener.onError('fileUnreadable') }]
        : [
            { delayMs: 0, emit: listener.onStart },
            { delayMs: durationSec * 1000, emit: listener.onFinish },
          ]
    )
  },
}
