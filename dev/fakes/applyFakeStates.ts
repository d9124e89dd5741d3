import type { ExtractState } from 'zustand/vanilla'
import type { FakeServices } from './FakeServices'

const STATEFUL_FAKE_NAMES = [
  'appLifecycle',
  'audioPlayer',
  'billing',
  'callAudio',
  'callObserver',
  'cloudSync',
  'connectivity',
  'disk',
  'httpTransport',
  'microphoneRecorder',
  'permissions',
  'personalVoice',
  'speechSynthesizer',
] as const

/** For example `{ callAudio: { route: 'earpiece' } }`. */
export type FakeStates = {
  [Name in (typeof STATEFUL_FAKE_NAMES)[number]]?: Partial<
    ExtractState<FakeServices[Name]>
  >
}

export function applyFakeStates(
  services: FakeServices,
  states: FakeStates
): void {
  for (const name of STATEFUL_FAKE_NAMES) {
    const setState: (state: object) => void = services[name].setState
    if (states[name]) setState(states[name])
  }
}

export function omitFakeStates<Options extends FakeStates>(
  options: Options
): Options {
  const remainingOptions = { ...options }
  for (const name of STATEFUL_FAKE_NAMES) delete remainingOptions[name]
  return remainingOptions
}
