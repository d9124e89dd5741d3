import type { ReactNode } from 'react'
import { OUTPUT_MODES } from '@dev/fakes/audio/createOutputChannel'
import type { PreviewDevice } from '../device/PreviewDevice'
import { Buttons, Section, StateCheckbox, StateSelect } from './controls'

export function SpeechSection({
  services: { appLifecycle, speechSynthesizer, personalVoice },
  restartApp,
}: PreviewDevice): ReactNode {
  return (
    <Section title="Speech and voices">
      <StateCheckbox
        label="Engine installed"
        store={speechSynthesizer}
        field="isEngineInstalled"
      />
      <StateSelect
        label="Engine"
        store={speechSynthesizer}
        field="mode"
        options={OUTPUT_MODES}
      />
      <StateSelect
        label="Personal Voice"
        store={personalVoice}
        field="authorization"
        options={['unsupported', 'undetermined', 'denied', 'authorized']}
      />
      <StateSelect
        label="Answer to its prompt"
        store={personalVoice}
        field="promptResponse"
        options={['authorized', 'denied']}
      />
      <StateCheckbox
        label="Personal Voice created"
        store={personalVoice}
        field="hasVoice"
      />
      <Buttons
        actions={{
          'Standard voices': () => speechSynthesizer.setVoiceCount(0),
          '500 voices': () => speechSynthesizer.setVoiceCount(500),
          'Free voices only': () =>
            speechSynthesizer.setState(({ voices }) => ({
              voices: voices.filter(({ quality }) => quality === 'default'),
            })),
          'Suspend voice list': () => {
            speechSynthesizer.suspendCalls()
            return restartApp()
          },
          'Fail voice list': () => {
            speechSynthesizer.failAllCalls()
            return restartApp()
          },
          'Clear voice faults': speechSynthesizer.clearFaults,
          'Return to the app': () => {
            appLifecycle.enterBackground()
            appLifecycle.enterForeground()
          },
        }}
      />
      <p>The app reads the voices again on each return.</p>
    </Section>
  )
}

export function RecordingSection({ services }: PreviewDevice): ReactNode {
  const { permissions, microphoneRecorder, audioPlayer, filePicker } = services
  return (
    <Section title="Recordings">
      <StateSelect
        label="Microphone"
        store={permissions}
        field="microphonePermission"
        options={['undetermined', 'denied', 'granted']}
      />
      <StateSelect
        label="Answer to its prompt"
        store={permissions}
        field="promptResponse"
        options={['granted', 'denied']}
      />
      <StateSelect
        label="Player"
        store={audioPlayer}
        field="mode"
        options={OUTPUT_MODES}
      />
      <Buttons
        actions={{
          'Interrupt recording': microphoneRecorder.emitInterruption,
          'Fail next start': () =>
            microphoneRecorder.failNextCall('startRecording'),
        }}
      />
      <p>Instead of a real file, the next import picks:</p>
      <Buttons
        actions={{
          '25 MB': () =>
            filePicker.setNextFile({
              name: 'Large.mp3',
              sizeBytes: 25_000_000,
            }),
          '45 seconds': () =>
            filePicker.setNextFile({ name: 'Long.m4a', durationSec: 45 }),
          '0 seconds': () =>
            filePicker.setNextFile({ name: 'Empty.wav', durationSec: 0 }),
          Unreadable: () =>
            filePicker.setNextFile({
              name: 'Corrupt.mp3',
              bytes: new Uint8Array(100),
            }),
          'No metadata': () =>
            filePicker.setNextFile({ name: null, isSizeReported: false }),
        }}
      />
    </Section>
  )
}
