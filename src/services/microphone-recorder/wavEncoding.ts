export const WAV_SAMPLE_RATE = 24_000
export const WAV_HEADER_BYTES = 44

const BYTES_PER_SAMPLE = 2
const MAX_SAMPLE_VALUE = 0x7fff

export const WAV_BYTES_PER_SEC = WAV_SAMPLE_RATE * BYTES_PER_SAMPLE

/** Converts samples from -1..1 to 16-bit PCM. Phones are little-endian. */
export function encodeWavSamples(samples: Float32Array): Uint8Array {
  const pcmSamples = Int16Array.from(
    samples,
    (sample) => Math.max(-1, Math.min(1, sample)) * MAX_SAMPLE_VALUE
  )
  return new Uint8Array(pcmSamples.buffer)
}

/** Returns the header of a mono, 16-bit PCM file. */
export function encodeWavHeader(dataByteCount: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(WAV_HEADER_BYTES))
  view.setUint32(0, 0x52494646) // "RIFF"
  view.setUint32(4, WAV_HEADER_BYTES - 8 + dataByteCount, true)
  view.setUint32(8, 0x57415645) // "WAVE"
  view.setUint32(12, 0x666d7420) // "fmt "
  view.setUint32(16, 16, true) // Format chunk size
  view.setUint16(20, 1, true) // PCM
  view.setUint16(22, 1, true) // Channel count
  view.setUint32(24, WAV_SAMPLE_RATE, true)
  view.setUint32(28, WAV_BYTES_PER_SEC, true)
  view.setUint16(32, BYTES_PER_SAMPLE, true)
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true)
  view.setUint32(36, 0x64617461) // "data"
  view.setUint32(40, dataByteCount, true)
  return new Uint8Array(view.buffer)
}
