import { fireEvent, screen } from '@testing-library/react-native'
import { Keyboard } from 'react-native'
import { advanceTime, pressButton } from '@dev/testing/appActions'
import { renderApp } from '@dev/testing/renderApp'
import {
  fillDraft,
  focusDraftInput,
  getDraftInput,
  sendLine,
} from '@dev/testing/talkActions'

function emitNativeEdit(text: string, eventCount: number, timeStamp: number) {
  fireEvent(getDraftInput(), 'change', {
    nativeEvent: { text, eventCount },
    timeStamp,
  })
  fireEvent.changeText(getDraftInput(), text)
}

function pressEnter(timeStamp: number) {
  fireEvent(getDraftInput(), 'submitEditing', { timeStamp })
}

beforeEach(() => jest.useFakeTimers())

describe('Send', () => {
  it('speaks in the default voice and adds the line to the transcript', async () => {
    const { services } = await renderApp()

    await sendLine('Hello, can you hear me?')

    expect(services.speechSynthesizer.utterances).toMatchObject([
      { text: 'Hello, can you hear me?', voiceId: null },
    ])
    expect(screen.getByText('Hello, can you hear me?')).toBeOnTheScreen()
  })

  it('does nothing for blank text', async () => {
    const { services } = await renderApp()

    await sendLine('  ')

    expect(screen.queryByTestId('transcript-line')).toBeNull()
    expect(services.haptics.triggeredFeedback).toEqual([])
  })

  it('gives haptic feedback, as does Stop', async () => {
    const { services } = await renderApp()

    await sendLine('Hello')
    await pressButton('Stop')

    expect(services.haptics.triggeredFeedback).toEqual(['send', 'stop'])
  })

  it('is required by default, even after a finished sentence', async () => {
    const { services } = await renderApp()

    await fillDraft('I want. ')
    await advanceTime(10_000)

    expect(services.speechSynthesizer.spokenTexts).toEqual([])
  })
})

describe('Enter', () => {
  it('keeps exactly the text typed while the input was being cleared', async () => {
    const { services } = await renderApp()
    emitNativeEdit('Hello', 5, 1000)

    pressEnter(1100)
    emitNativeEdit('Helloa', 6, 1110)
    emitNativeEdit('Helloag', 7, 1120)
    emitNativeEdit('again', 10, 1200)

    expect(services.speechSynthesizer.spokenTexts).toEqual(['Hello'])
    expect(getDraftInput()).toHaveDisplayValue('again')
  })

  it('speaks the visible text, not the autocorrection that it commits', async () => {
    const { services } = await renderApp()
    emitNativeEdit('This is Siobhan', 15, 1000)

    emitNativeEdit('This is Siberian', 16, 2000)
    pressEnter(2001)

    expect(services.speechSynthesizer.spokenTexts).toEqual(['This is Siobhan'])
  })
})

describe('the draft', () => {
  it('omits the character that iOS inserts for the Escape key', async () => {
    await renderApp()

    emitNativeEdit('I need\u001B', 7, 1000)

    expect(getDraftInput().props.value).toBe('I need')
  })

  it('survives a rotation and a change of tab', async () => {
    await renderApp()
    await fillDraft('My address is')

    fireEvent(screen.getByTestId('talk-content'), 'layout', {
      nativeEvent: { layout: { width: 616, height: 180 } },
    })
    fireEvent.press(screen.getByRole('tab', { name: 'Library' }))
    fireEvent.press(screen.getByRole('tab', { name: 'Talk' }))

    expect(getDraftInput()).toHaveDisplayValue('My address is')
  })

  it.each([
    ['Yes', 'Yes'],
    ['Repeat: Hello', 'Hello'],
  ])('stays when %j is tapped', async (name, expectedText) => {
    const { services } = await renderApp({
      speechSynthesizer: { mode: 'instant' },
    })
    await sendLine('Hello')
    await fillDraft('I need')

    await pressButton(name)

    expect(services.speechSynthesizer.spokenTexts).toEqual([
      'Hello',
      expectedText,
    ])
    expect(getDraftInput()).toHaveDisplayValue('I need')
  })
})

describe('suggestions', () => {
  it('offers three words', async () => {
    await renderApp()
    await focusDraftInput()

    await fillDraft('Can I ')

    expect(screen.getAllByRole('button', { name: /^Insert / })).toHaveLength(3)
  })

  it('fills the input without speaking', async () => {
    const { services } = await renderApp()
    await focusDraftInput()
    await fillDraft('Thank y')

    await pressButton('Insert you')

    expect(getDraftInput().props.value).toBe('Thank you ')
    expect(services.speechSynthesizer.spokenTexts).toEqual([])
  })

  it('offers an earlier line whole', async () => {
    await renderApp()
    await focusDraftInput()
    await sendLine('Is it ready yet?')
    await fillDraft('Is it')

    await pressButton('Complete as: Is it ready yet?')

    expect(getDraftInput()).toHaveDisplayValue('Is it ready yet?')
  })

  it('can be turned off', async () => {
    await renderApp({ settings: { showSuggestions: false } })
    await focusDraftInput()

    await fillDraft('Can I ')

    expect(screen.queryByRole('button', { name: /^Insert / })).toBeNull()
  })
})

it('hides the keyboard from a visible button', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss')
  await renderApp({ settings: { showSuggestions: false } })
  await focusDraftInput()

  await pressButton('Hide keyboard')

  expect(dismissKeyboard).toHaveBeenCalled()
})
