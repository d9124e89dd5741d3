import type { FilePicker, PickedFile } from '@/services/file-picker/FilePicker'
import {
  AUDIO_FORMATS,
  createAudioBytes,
  type SyntheticAudioFormat,
} from './audio/syntheticAudio'
import { createFakeFileStorage } from './createFakeFileStorage'
import { createFaultInjector, type FaultControls } from './createFaultInjector'

export interface FileSelection {
  name: string | null
  mimeType?: string | null
  /** The content. When omitted, synthetic audio is generated from the fields below. */
  bytes?: Uint8Array
  /** Defaults to the extension of `name`, or to m4a. */
  format?: SyntheticAudioFormat
  durationSec?: number
  sizeBytes?: number
  /** False for a provider that does not report the size. */
  isSizeReported?: boolean
}

/** Resolves to null when the user cancels. */
export type FileDialog = () => Promise<FileSelection | null>

export interface FakeFilePicker
  extends FilePicker, FaultControls<keyof FilePicker> {
  /** Sets the file that the user chooses the next time the picker opens. */
  setNextFile: (selection: FileSelection) => void
}

function getFileContent({
  name,
  bytes,
  format,
  durationSec = 5,
  sizeBytes,
}: FileSelection): Uint8Array<ArrayBuffer> {
  if (bytes) return new Uint8Array(bytes)
  const formatOfName = AUDIO_FORMATS.find((extension) =>
    name?.toLowerCase().endsWith(extension)
  )
  return createAudioBytes({
    format: format ?? formatOfName,
    durationSec,
    sizeBytes,
  })
}

export function createFakeFilePicker(
  fileStorage = createFakeFileStorage(),
  openFileDialog: FileDialog = () => Promise.resolve(null)
): FakeFilePicker {
  const { faultControls, runOperation } =
    createFaultInjector<keyof FilePicker>()
  const contentByUri = new Map<string, Uint8Array<ArrayBuffer>>()
  let nextSelection: FileSelection | null = null

  function registerFile(selection: FileSelection): PickedFile {
    const { name, mimeType = null, isSizeReported = true } = selection
    const uri = `content://picker/${contentByUri.size}`
    const content = getFileContent(selection)
    contentByUri.set(uri, content)
    return {
      uri,
      name,
      mimeType,
      sizeBytes: isSizeReported ? content.length : null,
    }
  }

  return {
    ...faultControls,
    setNextFile: (selection) => {
      nextSelection = selection
    },
    pickAudioFile: () =>
      runOperation('pickAudioFile', async () => {
        const selection = nextSelection ?? (await openFileDialog())
        nextSelection = null
        return selection && registerFile(selection)
      }),
    copyPickedFile: ({ uri }, destination) =>
      runOperation('copyPickedFile', () => {
        const content = contentByUri.get(uri)
        if (!content) throw new Error(`No picked file has uri=${uri}`)
        fileStorage.writeFile(destination, content)
      }),
  }
}
