import { createAudioBytes } from './syntheticAudio'

export interface AudioCapture {
  /** From 0 to 1. */
  getLevel: (elapsedSec: number) => number
  /** Returns the encoded file. */
  stopCapture: (elapsedSec: number) => Promise<Uint8Array<ArrayBuffer>>
}

export interface Microphone {
  startCapture: () => Promise<AudioCapture>
}

export const simulatedMicrophone: Microphone = {
  startCapture: () =>
    Promise.resolve({
      // Two frequencies give the level meter the irregular shape of speech.
      getLevel: (elapsedSec) =>
        Math.abs(Math.sin(elapsedSec * 11) * Math.sin(elapsedSec * 1.7)),
      stopCapture: (durationSec) =>
        Promise.resolve(createAudioBytes({ durationSec })),
    }),
}
