export type MicrophonePermission = 'undetermined' | 'denied' | 'granted'

export interface Permissions {
  /** Android reports a permanent denial as `undetermined` until requested. */
  getMicrophonePermission: () => Promise<MicrophonePermission>
  /** Resolves to `denied` or `granted`. */
  requestMicrophonePermission: () => Promise<MicrophonePermission>
  openAppSettings: () => Promise<void>
}
