import { createStore, type StoreApi } from 'zustand/vanilla'
import type {
  AudioPlayer,
  FilePlayback,
} from '@/services/audio-player/AudioPlayer'
import {
  createOutputChannel,
  type OutputControls,
  type OutputMode,
} from './audio/createOutputChannel'
import { simulatedAudioDecoder } from './audio/simulatedAudioDecoder'
import { createFakeFileStorage } from './createFakeFileStorage'

export interface AudioPlayerState {
  mode: OutputMode
  activePlayback: FilePlayback | null
}

export interface FakeAudioPlayer
  extends AudioPlayer, OutputControls, StoreApi<AudioPlayerState> {
  /** Every `playFile` request, in order. */
  readonly playbacks: FilePlayback[]
}

export function createFakeAudioPlayer(
  fileStorage = createFakeFileStorage(),
  decoder = simulatedAudioDecoder
): FakeAudioPlayer {
  const playbacks: FilePlayback[] = []
  const store = createStore<AudioPlayerState>(() => ({
    mode: 'manual',
    activePlayback: null,
  }))
  const channel = createOutputChannel('audioUnavailable', () =>
    store.setState({ activePlayback: null })
  )

  return {
    ...store,
    ...channel.controls,
    playbacks,
    playFile: (playback, listener) => {
      const { path, volume } = playback
      channel.startOutput({
        mode: store.getState().mode,
        listener,
        failure: fileStorage.files.has(path) ? undefined : 'fileMissing',
        playTimed: (channelListener) =>
          decoder.playAudio(
            { path, bytes: fileStorage.readFile(path) },
            volume,
            channelListener
          ),
      })
      playbacks.push(playback)
      store.setState({ activePlayback: playback })
    },
    stopFile: channel.stopOutput,
    getDurationSec: async (path) =>
      decoder.getDurationSec({ path, bytes: fileStorage.readFile(path) }),
  }
}
