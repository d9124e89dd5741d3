import NativePersonalVoice from '@modules/specs/NativePersonalVoice'
import { createDevicePersonalVoice } from './createDevicePersonalVoice'

jest.mock('@modules/specs/NativePersonalVoice', () => ({
  getAuthorization: jest.fn(),
  requestAuthorization: jest.fn(),
  openSettings: jest.fn(),
  startObserving: jest.fn(),
  onVoicesChange: jest.fn(),
}))

beforeEach(() => jest.resetAllMocks())

it('reads the authorization without prompting', async () => {
  NativePersonalVoice.getAuthorization.mockResolvedValue('undetermined')

  const authorization = await createDevicePersonalVoice().getAuthorization()

  expect(authorization).toBe('undetermined')
  expect(NativePersonalVoice.requestAuthorization).not.toHaveBeenCalled()
})

it('resolves a request with the answer to the prompt', async () => {
  NativePersonalVoice.requestAuthorization.mockResolvedValue('denied')

  const authorization = await createDevicePersonalVoice().requestAuthorization()

  expect(authorization).toBe('denied')
})

it('opens the Personal Voice settings', async () => {
  await createDevicePersonalVoice().openSettings()

  expect(NativePersonalVoice.openSettings).toHaveBeenCalledTimes(1)
})

it('reports a change of the voice list', () => {
  const listener = jest.fn()
  createDevicePersonalVoice().subscribeToVoiceChanges(listener)
  const [emitVoicesChange] = NativePersonalVoice.onVoicesChange.mock.lastCall

  emitVoicesChange()

  expect(listener).toHaveBeenCalledTimes(1)
})
