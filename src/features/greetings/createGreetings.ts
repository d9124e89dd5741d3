import { createStore, type StoreApi } from 'zustand/vanilla'
import type { LibraryItem } from '@/features/library/LibraryItem'
import type { Phrases } from '@/features/phrases/createPhrases'
import { getItemContent } from '@/features/playback/getItemContent'
import { combineSubscriptions, type Unsubscribe } from '@/utils/subscriptions'
import { createAutoPlay, type AutoPlayDependencies } from './createAutoPlay'
import { createSlots } from './createSlots'
import type { GreetingSlot } from './GreetingSlot'

export interface GreetingsState {
  greeting: LibraryItem | null
  goodbye: LibraryItem | null
  /** True from joining until the automatic Greeting plays or is cancelled. */
  isGreetingPending: boolean
}

export interface Greetings {
  store: StoreApi<GreetingsState>
  /** Null clears the slot; the item stays in the library. */
  setSlotItem: (slot: GreetingSlot, item: LibraryItem | null) => void
  /** Fills the slot with a phrase of `text`. Rejects as `savePhrase` does. */
  saveSlotText: (slot: GreetingSlot, text: string) => Promise<void>
  /** Speaks the slot's item, with its id as `sourceId`. A repeated tap is ignored. */
  playSlot: (slot: GreetingSlot) => void
  cancelPendingGreeting: () => void
  start: () => Unsubscribe
}

interface GreetingsDependencies extends AutoPlayDependencies {
  phrases: Phrases
}

export function createGreetings(
  dependencies: GreetingsDependencies
): Greetings {
  const { library, phrases, playback, settings } = dependencies
  const store = createStore<GreetingsState>(() => ({
    greeting: null,
    goodbye: null,
    isGreetingPending: false,
  }))
  const slots = createSlots(settings, library)
  const autoPlay = createAutoPlay(dependencies, slots, {
    onPendingChange: (isGreetingPending) =>
      store.setState({ isGreetingPending }),
    onPlay: () => playSlot('greeting'),
  })

  function playSlot(slot: GreetingSlot): void {
    const item = slots.getItem(slot)
    if (item) playback.enqueueLine(getItemContent(item), item.id)
  }

  async function saveSlotText(slot: GreetingSlot, text: string): Promise<void> {
    // A duplicate, as after Clear, would use up one of the free phrases.
    const existingPhrase = library.store
      .getState()
      .phrases.find((phrase) => phrase.text === text.trim())
    const input = {
      text,
      label: '',
      category: slot,
      voiceId: null,
      favourite: false,
    }
    slots.setItem(slot, existingPhrase ?? (await phrases.savePhrase(input)))
  }

  function updateItems(): void {
    store.setState({
      greeting: slots.getItem('greeting'),
      goodbye: slots.getItem('goodbye'),
    })
  }

  return {
    store,
    setSlotItem: slots.setItem,
    saveSlotText,
    playSlot,
    cancelPendingGreeting: autoPlay.cancelGreeting,
    start: () => {
      updateItems()
      return combineSubscriptions(
        library.store.subscribe(updateItems),
        settings.store.subscribe(updateItems),
        library.subscribeToEdits(slots.applyEdit),
        autoPlay.start()
      )
    },
  }
}
