import { useSyncExternalStore, type ReactNode } from 'react'
import { useStore } from 'zustand'
import type { Unsubscribe } from '@/utils/subscriptions'
import { getLocalBrowserVoices } from '../browser/speakInBrowser'
import type { PreviewDevice } from '../device/PreviewDevice'
import { Section } from './controls'

const MAX_VISIBLE_UTTERANCES = 50

function subscribeToBrowserVoices(listener: () => void): Unsubscribe {
  speechSynthesis.addEventListener('voiceschanged', listener)
  return () => speechSynthesis.removeEventListener('voiceschanged', listener)
}

export function OutputSection({ services }: PreviewDevice): ReactNode {
  const { activeUtterance } = useStore(services.speechSynthesizer)
  const { activePlayback } = useStore(services.audioPlayer)
  const hasBrowserVoices = useSyncExternalStore(
    subscribeToBrowserVoices,
    () => getLocalBrowserVoices().length > 0
  )
  const utterances = services.speechSynthesizer.utterances
    .slice(-MAX_VISIBLE_UTTERANCES)
    .reverse()

  return (
    <Section title="Spoken">
      {!hasBrowserVoices && (
        <p className="notice">
          This browser has no voices, so speech is silent and its timing is
          simulated.
        </p>
      )}
      <ol className="output" tabIndex={0}>
        {activePlayback && (
          <li aria-current>
            Playing a recording<small>{activePlayback.delivery}</small>
          </li>
        )}
        {utterances.map((utterance, index) => (
          <li key={index} aria-current={utterance === activeUtterance}>
            {utterance.text}
            <small>
              {utterance.voiceId ?? 'default voice'} · rate {utterance.rate} ·{' '}
              {utterance.delivery}
            </small>
          </li>
        ))}
      </ol>
    </Section>
  )
}
