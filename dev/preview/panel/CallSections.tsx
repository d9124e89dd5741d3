import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import type { ObservedCall } from '@/services/call-observer/CallObserver'
import type { PreviewDevice } from '../device/PreviewDevice'
import { Buttons, Section, StateCheckbox, StateSelect } from './controls'

function describeCall({ isConnected, isOnHold }: ObservedCall): string {
  if (!isConnected) return 'Ringing'
  return isOnHold ? 'On hold' : 'Connected'
}

export function CallSection({
  services: { callObserver },
}: PreviewDevice): ReactNode {
  const { calls } = useStore(callObserver)
  return (
    <Section title="Calls">
      <p>{calls.map(describeCall).join(' · ') || 'No calls'}</p>
      <Buttons
        actions={{
          [calls.length === 0 ? 'Ring' : 'Ring another']: callObserver.ringCall,
          Connect: callObserver.connectCall,
          End: callObserver.endCall,
          Hold: callObserver.holdCall,
          Resume: callObserver.resumeCall,
          'Repeat event': callObserver.repeatEvent,
        }}
      />
    </Section>
  )
}

export function CallAudioSection({
  services: { callAudio },
}: PreviewDevice): ReactNode {
  return (
    <Section title="Call audio">
      <StateSelect
        label="Route"
        store={callAudio}
        field="route"
        options={['speaker', 'earpiece', 'headphones', 'bluetooth', 'unknown']}
      />
      <StateSelect
        label="System volume"
        store={callAudio}
        field="systemVolume"
        options={[0, 0.2, 0.8, 1]}
      />
      <StateSelect
        label="Injection permission"
        store={callAudio}
        field="injectionPermission"
        options={[
          'unsupported',
          'serviceDisabled',
          'undetermined',
          'denied',
          'granted',
        ]}
      />
      <StateSelect
        label="Answer to its prompt"
        store={callAudio}
        field="promptResponse"
        options={['granted', 'denied']}
      />
      <StateCheckbox
        label="Call accepts injection"
        store={callAudio}
        field="isInjectionAccepted"
      />
      <Buttons actions={{ 'Interrupt audio': callAudio.emitInterruption }} />
    </Section>
  )
}
