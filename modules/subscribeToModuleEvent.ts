import type { CodegenTypes } from 'react-native'

type ObservableModule<EventName extends string, Event> = {
  startObserving: () => void
} & Record<EventName, CodegenTypes.EventEmitter<Event>>

/** Adds the listener before the module starts, so that no event is missed. */
export function subscribeToModuleEvent<EventName extends string, Event>(
  nativeModule: ObservableModule<NoInfer<EventName>, NoInfer<Event>>,
  eventName: EventName,
  listener: (event: Event) => void
): () => void {
  const subscription = nativeModule[eventName](listener)
  nativeModule.startObserving()
  return () => subscription.remove()
}
