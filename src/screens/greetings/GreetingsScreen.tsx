import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { FormScreen } from '@/components/FormScreen'
import { RepeatedTapBlocker } from '@/components/RepeatedTapBlocker'
import { Screen } from '@/components/Screen'
import { Section } from '@/components/Section'
import {
  GREETING_SLOTS,
  type GreetingSlot,
} from '@/features/greetings/GreetingSlot'
import { useRuntime } from '@/runtime/RuntimeContext'
import { LoadStatus } from '@/screens/shared/library/LoadStatus'
import { PlaybackFailureNotice } from '@/screens/shared/PlaybackFailureNotice'
import { SaveErrorNotice } from '@/screens/shared/SaveErrorNotice'
import { useDiscardGuard } from '@/screens/shared/useDiscardGuard'
import { useSetting } from '@/screens/shared/useSetting'
import { AutoPlaySetting } from './AutoPlaySetting'
import { EmptySlotCard } from './EmptySlotCard'
import { FilledSlotCard } from './FilledSlotCard'

export function GreetingsScreen(): ReactElement {
  const { t } = useTranslation()
  const { greetings, library } = useRuntime()
  const items = useStore(greetings.store)
  const libraryStatus = useStore(library.store, ({ status }) => status)
  const saveFailure = useSetting('saveFailure')
  const suggestions = {
    greeting: t('greetings.greeting.suggestion'),
    goodbye: t('greetings.goodbye.suggestion'),
  }
  const [drafts, setDrafts] = useState(suggestions)
  const { discardDialog } = useDiscardGuard(
    GREETING_SLOTS.some(
      (slot) => !items[slot] && drafts[slot] !== suggestions[slot]
    )
  )

  function renderSlot(slot: GreetingSlot): ReactElement {
    const item = items[slot]
    if (item) return <FilledSlotCard slot={slot} item={item} />

    const setDraft = (text: string): void =>
      setDrafts((currentDrafts) => ({ ...currentDrafts, [slot]: text }))
    return (
      <EmptySlotCard
        slot={slot}
        text={drafts[slot]}
        onChangeText={setDraft}
        onSaved={() => setDraft(suggestions[slot])}
      />
    )
  }

  if (libraryStatus !== 'ready') {
    return (
      <Screen variant="stack">
        <LoadStatus status={libraryStatus} />
      </Screen>
    )
  }
  return (
    <>
      <FormScreen footer={saveFailure && <SaveErrorNotice />}>
        <PlaybackFailureNotice />
        <Section title={t('greetings.greeting.title')}>
          {renderSlot('greeting')}
          <AutoPlaySetting hasGreeting={items.greeting !== null} />
        </Section>
        <Section
          title={t('greetings.goodbye.title')}
          footnote={t('greetings.goodbyeFootnote')}
        >
          {renderSlot('goodbye')}
        </Section>
      </FormScreen>
      {/* A change to a slot moves other controls under the finger. */}
      <RepeatedTapBlocker key={`${items.greeting?.id}:${items.goodbye?.id}`} />
      {discardDialog}
    </>
  )
}
