import {
  simulatedAudioDecoder,
  type AudioDecoder,
  type AudioFile,
} from '@dev/fakes/audio/simulatedAudioDecoder'
import { parseSyntheticAudio } from '@dev/fakes/audio/syntheticAudio'

/** The lowest rate that every browser accepts, which bounds the decoded size. */
const PROBE_SAMPLE_RATE = 8000

const mediaDecoder: AudioDecoder = {
  // An audio element reports no duration for the output of MediaRecorder.
  getDurationSec: async ({ bytes }) => {
    const context = new OfflineAudioContext(1, 1, PROBE_SAMPLE_RATE)
    const { duration } = await context.decodeAudioData(bytes.slice().buffer)
    return duration
  },
  playAudio: ({ bytes }, volume, listener) => {
    const audio = new Audio(URL.createObjectURL(new Blob([bytes])))
    const controller = new AbortController()
    const options = { once: true, signal: controller.signal }
    audio.addEventListener('playing', listener.onStart, options)
    audio.addEventListener('ended', listener.onFinish, options)
    audio.addEventListener(
      'error',
      () => listener.onError('fileUnreadable'),
      options
    )
    audio.volume = volume
    audio.play().catch(() => {
      if (!controller.signal.aborted) listener.onError('audioUnavailable')
    })

    return () => {
      controller.abort()
      audio.pause()
      URL.revokeObjectURL(audio.src)
    }
  },
}

/** Sample recordings are synthetic, so no browser can decode them. */
function selectDecoder({ bytes }: AudioFile): AudioDecoder {
  return parseSyntheticAudio(bytes) ? simulatedAudioDecoder : mediaDecoder
}

export const browserAudioDecoder: AudioDecoder = {
  getDurationSec: (file) => selectDecoder(file).getDurationSec(file),
  playAudio: (file, volume, listener) =>
    selectDecoder(file).playAudio(file, volume, listener),
}
