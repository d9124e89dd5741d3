import { act, fireEvent, screen } from '@testing-library/react-native'
import { advanceTime, pressButton } from '@dev/testing/appActions'
import { renderApp } from '@dev/testing/renderApp'
import { joinCall, sendLine } from '@dev/testing/talkActions'

function getLine(index: number) {
  return screen.getAllByTestId('transcript-line')[index]
}

beforeEach(() => jest.useFakeTimers())

it('shows which line is speaking and which is next', async () => {
  const { services } = await renderApp()
  await sendLine('First')
  await sendLine('Second')

  act(() => services.speechSynthesizer.emitStart())

  expect(getLine(0)).toHaveTextContent(/First.*Speaking/)
  expect(getLine(1)).toHaveTextContent(/Second.*Up next/)
})

it('stops the first line of a call and never plays the second', async () => {
  const { services } = await renderApp()
  await joinCall(services)
  await sendLine('First')
  await sendLine('Second')

  await pressButton('Stop')
  act(() => services.speechSynthesizer.emitFinish())

  expect(services.speechSynthesizer.spokenTexts).toEqual(['First'])
  expect(screen.getAllByText('Stopped')).toHaveLength(2)
})

it('says why a line failed', async () => {
  await renderApp({ speechSynthesizer: { mode: 'neverCompletes' } })
  await sendLine('Hello')

  await advanceTime(20_000)

  expect(getLine(0)).toHaveTextContent(/Failed. The sound stopped responding./)
})

it('retries a failed line', async () => {
  const { services } = await renderApp({
    speechSynthesizer: { mode: 'failing' },
  })
  await sendLine('Hello')

  await pressButton('Retry: Hello')

  expect(services.speechSynthesizer.spokenTexts).toEqual(['Hello', 'Hello'])
})

it.each(['longPress', 'accessibilityAction'])(
  'repeats a line on %s',
  async (eventName) => {
    const { services } = await renderApp({
      speechSynthesizer: { mode: 'instant' },
    })
    await sendLine('Hello')

    fireEvent(screen.getByText('Hello'), eventName)

    expect(services.speechSynthesizer.spokenTexts).toEqual(['Hello', 'Hello'])
  }
)

it('ignores a repeated tap that lands on the Repeat button of the new line', async () => {
  await renderApp()
  await sendLine('Hello')

  fireEvent.press(screen.getByRole('button', { name: 'Repeat: Hello' }))
  await pressButton('Repeat: Hello')

  expect(screen.getAllByTestId('transcript-line')).toHaveLength(2)
})

it('shows only the spoken part of a 100,000-character line', async () => {
  const { services } = await renderApp()
  await sendLine('word '.repeat(80) + 'target' + ' word'.repeat(20_000))

  act(() => services.speechSynthesizer.emitWord({ start: 400, end: 406 }))

  expect(screen.getByTestId('spoken-word')).toHaveTextContent('target')
  expect(getLine(0)).toHaveTextContent(/^….{1,400}$/)
})

describe('speech text', () => {
  it('reads codes digit by digit and shows the line as typed', async () => {
    const text = 'Code 481902, call 202-555-0147. It costs $1,250.'
    const { services } = await renderApp({
      speechSynthesizer: { mode: 'instant' },
    })

    await sendLine(text)

    expect(services.speechSynthesizer.spokenTexts).toEqual([
      'Code 4 8 1, 9 0 2, call 2 0 2, 5 5 5, 0 1 4 7.',
      'It costs $1,250.',
    ])
    expect(screen.getByText(text)).toBeOnTheScreen()
  })

  it('applies a pronunciation to the whole word, for the engine only', async () => {
    const { services } = await renderApp({
      pronunciations: [{ word: 'Zoë', spokenText: 'Zo-ee' }],
    })

    await sendLine('Zoë and Zoëlle')

    expect(services.speechSynthesizer.spokenTexts).toEqual(['Zo-ee and Zoëlle'])
    expect(screen.getByText('Zoë and Zoëlle')).toBeOnTheScreen()
  })

  it('highlights the typed word after a pronunciation', async () => {
    const { services } = await renderApp({
      pronunciations: [{ word: 'Zoë', spokenText: 'Zo-ee' }],
    })
    await sendLine('Zoë and Zoëlle')

    act(() => services.speechSynthesizer.emitWord({ start: 6, end: 9 }))

    expect(screen.getByTestId('spoken-word')).toHaveTextContent('and')
  })
})

describe('above a landscape keyboard', () => {
  async function renderCompactLine() {
    const { services } = await renderApp()
    fireEvent(screen.getByTestId('talk-content'), 'layout', {
      nativeEvent: { layout: { width: 616, height: 165 } },
    })
    await sendLine('Hello')
    return services
  }

  it('shows the state of a line as a labelled icon', async () => {
    await renderCompactLine()

    await pressButton('Stop')

    expect(screen.getByRole('img', { name: 'Stopped' })).toBeOnTheScreen()
  })

  it('still says why a line failed', async () => {
    const services = await renderCompactLine()

    await act(async () => services.speechSynthesizer.emitError())

    expect(screen.getByText(/^Failed\. /)).toBeOnTheScreen()
  })
})
