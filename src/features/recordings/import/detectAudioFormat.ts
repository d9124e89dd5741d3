import type { AudioFormat } from '@/features/library/LibraryItem'
import type { PickedFile } from '@/services/file-picker/FilePicker'

type ReadBytes = (offset: number, byteCount: number) => Promise<Uint8Array>
type FileMetadata = Pick<PickedFile, 'name' | 'mimeType'>

/** `mp4` is a container that may hold audio, video or an image. */
type Signature = AudioFormat | 'mp4' | 'unsupported' | 'unknown'

const HEADER_BYTES = 12
const ID3_HEADER_BYTES = 10

const MIME_TYPES: [AudioFormat, RegExp][] = [
  ['m4a', /^audio\/(x-)?(mp4|m4a)$/i],
  ['mp3', /^audio\/(x-)?(mpeg|mp3)$/i],
  ['wav', /^audio\/(x-|vnd\.)?wave?$/i],
  ['aac', /^audio\/(x-)?aac(-adts)?$/i],
]

const TEXT_SIGNATURES: [Signature, RegExp][] = [
  ['m4a', /^.{4}ftypM4A /s],
  ['mp4', /^.{4}ftyp/s],
  ['wav', /^(RIFF|RF64).{4}WAVE/s],
  // Ogg, FLAC, AIFF, CAF, AMR, MIDI, other RIFF files, WMA and WebM.
  ['unsupported', /^(OggS|fLaC|FORM|caff|#!AMR|MThd|RIFF|0&\xb2u|.E\xdf\xa3)/s],
]

function decodeLatin1(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes)
}

/** An ID3 tag can precede mp3, aac or FLAC, so it identifies none of them. */
async function readAudioHeader(readBytes: ReadBytes): Promise<Uint8Array> {
  const header = await readBytes(0, HEADER_BYTES)
  if (!decodeLatin1(header).startsWith('ID3')) return header
  const tagBytes = header
    .slice(6, ID3_HEADER_BYTES)
    .reduce((size, byte) => (size << 7) | (byte & 0x7f), 0)
  return readBytes(ID3_HEADER_BYTES + tagBytes, HEADER_BYTES)
}

function getSignature(header: Uint8Array): Signature {
  const [firstByte, secondByte = 0] = header
  // Both start with a frame sync word, and differ in the two layer bits.
  if (firstByte === 0xff && (secondByte & 0xf6) === 0xf0) return 'aac'
  if (firstByte === 0xff && (secondByte & 0xe6) === 0xe2) return 'mp3'

  const text = decodeLatin1(header)
  const match = TEXT_SIGNATURES.find(([, pattern]) => pattern.test(text))
  return match?.[0] ?? 'unknown'
}

function getDeclaredFormat({
  name,
  mimeType,
}: FileMetadata): AudioFormat | null {
  const match =
    MIME_TYPES.find(([format]) => name?.toLowerCase().endsWith(`.${format}`)) ??
    MIME_TYPES.find(([, pattern]) => pattern.test(mimeType ?? ''))
  return match?.[0] ?? null
}

/**
 * Returns null for an unsupported file. The content takes precedence over the
 * name and MIME type, because the stored extension selects the decoder.
 */
export async function detectAudioFormat(
  metadata: FileMetadata,
  readBytes: ReadBytes
): Promise<AudioFormat | null> {
  const signature = getSignature(await readAudioHeader(readBytes))
  const declaredFormat = getDeclaredFormat(metadata)
  const isVisualMedia = /^(video|image)\//i.test(metadata.mimeType ?? '')

  switch (signature) {
    case 'unsupported':
      return null
    case 'mp4':
      return isVisualMedia && !declaredFormat ? null : 'm4a'
    case 'unknown':
      // An mp3 may have padding before its first frame; the decoder decides.
      return declaredFormat
    default:
      return signature
  }
}
