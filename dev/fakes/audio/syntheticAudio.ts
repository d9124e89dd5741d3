export type SyntheticAudioFormat = 'm4a' | 'mp3' | 'wav' | 'aac'

interface SyntheticAudio {
  format: SyntheticAudioFormat
  durationSec: number
}

export const AUDIO_FORMATS: SyntheticAudioFormat[] = [
  'm4a',
  'mp3',
  'wav',
  'aac',
]

/** The first bytes of a real file of each format, as Latin-1 text. */
const FILE_HEADERS: Record<SyntheticAudioFormat, string> = {
  m4a: '\0\0\0\x18ftypM4A \0\0\0\0M4A isom',
  mp3: '\xff\xfb\x90\x64',
  wav: 'RIFF\0\0\0\0WAVEfmt ',
  aac: '\xff\xf1\x50\x80',
}
const HEADER_BYTES = 64

// Trailer layout: uint32 magic number, uint32 format index, float64 duration.
const TRAILER_BYTES = 16
const TRAILER_MAGIC_NUMBER = 0x5a71a0d1

/**
 * Returns a file with a real signature and no samples. Its duration is stored
 * in its last bytes, so it survives a copy, a sync and a reload.
 */
export function createAudioBytes({
  format = 'm4a',
  durationSec,
  sizeBytes = HEADER_BYTES + TRAILER_BYTES,
}: {
  format?: SyntheticAudioFormat
  durationSec: number
  sizeBytes?: number
}): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(sizeBytes)
  bytes.set(
    [...FILE_HEADERS[format]].map((character) => character.charCodeAt(0))
  )
  const trailer = new DataView(bytes.buffer, sizeBytes - TRAILER_BYTES)
  trailer.setUint32(0, TRAILER_MAGIC_NUMBER)
  trailer.setUint32(4, AUDIO_FORMATS.indexOf(format))
  trailer.setFloat64(8, durationSec)
  return bytes
}

/** Returns null unless `bytes` is a complete result of `createAudioBytes`. */
export function parseSyntheticAudio(bytes: Uint8Array): SyntheticAudio | null {
  if (bytes.length < TRAILER_BYTES) return null
  const trailer = new DataView(
    bytes.buffer,
    bytes.byteOffset + bytes.length - TRAILER_BYTES
  )
  const format = AUDIO_FORMATS[trailer.getUint32(4)]
  return format && trailer.getUint32(0) === TRAILER_MAGIC_NUMBER
    ? { format, durationSec: trailer.getFloat64(8) }
    : null
}
