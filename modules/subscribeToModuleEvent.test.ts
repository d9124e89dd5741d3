import { createEmitter } from '@/utils/subscriptions'
import { subscribeToModuleEvent } from './subscribeToModuleEvent'

function createModule() {
  const emitter = createEmitter()
  return {
    onChange: (listener) => ({ remove: emitter.subscribe(listener) }),
    startObserving: jest.fn(),
    emitChange: emitter.emit,
  }
}

it('delivers an event that the module emits as it starts', () => {
  const nativeModule = createModule()
  nativeModule.startObserving.mockImplementation(() =>
    nativeModule.emitChange('first')
  )
  const listener = jest.fn()

  subscribeToModuleEvent(nativeModule, 'onChange', listener)

  expect(listener).toHaveBeenCalledWith('first')
})

it('delivers nothing after unsubscribing', () => {
  const nativeModule = createModule()
  const listener = jest.fn()
  const unsubscribe = subscribeToModuleEvent(nativeModule, 'onChange', listener)

  unsubscribe()
  nativeModule.emitChange('late')

  expect(listener).not.toHaveBeenCalled()
})
