import { screen } from '@testing-library/react-native'
import { openTab, pressButton } from '@dev/testing/appActions'
import { renderApp } from '@dev/testing/renderApp'
import { fillDraft, joinCall, sendLine } from '@dev/testing/talkActions'

jest.useFakeTimers()

const renderError = new Error('Injected render error')

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined)
})
afterEach(() => jest.restoreAllMocks())

/** Settings reads `device.platform` while it renders. */
async function triggerRenderError({ device }) {
  const descriptor = Object.getOwnPropertyDescriptor(device, 'platform')
  Object.defineProperty(device, 'platform', {
    get: () => {
      throw renderError
    },
  })
  await openTab('Settings')
  Object.defineProperty(device, 'platform', descriptor)
}

it('reports a render error once', async () => {
  const { services } = await renderApp()

  await triggerRenderError(services)

  expect(services.crashReporter.reportedErrors).toEqual([renderError])
})

it('keeps speaking the current line', async () => {
  const { services } = await renderApp()
  await sendLine('Hello')

  await triggerRenderError(services)

  expect(services.speechSynthesizer.getState().activeUtterance).not.toBeNull()
})

it('stops speech from the error screen', async () => {
  const { services } = await renderApp()
  await sendLine('Hello')
  await triggerRenderError(services)

  await pressButton('Stop')

  expect(services.speechSynthesizer.getState().activeUtterance).toBeNull()
})

it('returns to Talk with the draft', async () => {
  const { services } = await renderApp()
  await fillDraft('My number is')
  await triggerRenderError(services)

  await pressButton('Back to Talk')

  expect(screen.getByDisplayValue('My number is')).toBeOnTheScreen()
})

it('returns to Talk with the call still joined', async () => {
  const { services } = await renderApp()
  await joinCall(services)
  await triggerRenderError(services)

  await pressButton('Back to Talk')

  expect(screen.getByRole('button', { name: 'Leave' })).toBeOnTheScreen()
})
