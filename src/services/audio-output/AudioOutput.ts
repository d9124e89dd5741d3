/**
 * How audio leaves the app.
 * - `local`: the phone's current output only.
 * - `injection`: also added to the call's microphone signal (iOS 18.2+).
 * - `uplink`: speech is also mixed into the telephony uplink (iOS). Files play
 *   as `local`.
 */
export type AudioDelivery = 'local' | 'injection' | 'uplink'

export type OutputFailure =
  | 'engineMissing'
  | 'engineError'
  | 'audioUnavailable'
  | 'fileMissing'
  | 'fileUnreadable'

/**
 * Progress of one utterance or file. Callbacks are never synchronous. As on a
 * phone, any of them may be omitted, and `onFinish` may follow a stop.
 */
export interface OutputListener {
  onStart: () => void
  onFinish: () => void
  onError: (failure: OutputFailure) => void
}
