import { act, render, screen } from '@testing-library/react-native'
import { I18nextProvider } from 'react-i18next'
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler'
import { createI18n } from '@/i18n/createI18n'
import { SwipeToDelete } from './SwipeToDelete'
import { ThemedText } from './ThemedText'

const i18n = createI18n(['en'])

jest.useFakeTimers()

function SwipeableRow(props) {
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <SwipeToDelete {...props}>
          <ThemedText>Address</ThemedText>
        </SwipeToDelete>
      </I18nextProvider>
    </GestureHandlerRootView>
  )
}

async function emitGestureEvent(callbackName, event) {
  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props
  gesture.config[callbackName](event)
  await act(() => jest.advanceTimersByTimeAsync(500))
}

async function startSwipe(...translations) {
  const callbacks = { onDelete: jest.fn(), onThresholdReached: jest.fn() }
  render(<SwipeableRow itemId="first" {...callbacks} />)
  await emitGestureEvent('onActivate')
  for (const translationX of translations) {
    await emitGestureEvent('onUpdate', { translationX })
  }
  return callbacks
}

it.each([
  [-80, false, 1],
  [-60, false, 0],
  [-80, true, 0],
])(
  'at offset %d with canceled=%s, calls onDelete %d times',
  async (translationX, canceled, expectedCount) => {
    const { onDelete } = await startSwipe(translationX)

    await emitGestureEvent('onDeactivate', { canceled })

    expect(onDelete).toHaveBeenCalledTimes(expectedCount)
  }
)

it('reports the threshold once for each crossing', async () => {
  const { onThresholdReached } = await startSwipe(-80, -90, -40, -80)

  expect(onThresholdReached).toHaveBeenCalledTimes(2)
})

it('discards the swipe when the row is recycled for another item', async () => {
  const callbacks = await startSwipe(-80)

  screen.rerender(<SwipeableRow itemId="second" {...callbacks} />)
  await emitGestureEvent('onDeactivate', { canceled: false })

  expect(callbacks.onDelete).not.toHaveBeenCalled()
})
