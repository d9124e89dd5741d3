import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { createI18n } from '@/i18n/createI18n'
import { AppText } from './AppText'
import { SwipeToDelete } from './SwipeToDelete'

const i18n = createI18n(['en'])

function SwipeableRow({ itemId, onDelete }) {
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <SwipeToDelete
          itemId={itemId}
          onDelete={onDelete}
          onThresholdReached={jest.fn()}
        >
          <AppText>Address</AppText>
        </SwipeToDelete>
      </I18nextProvider>
    </GestureHandlerRootView>
  )
}

function startSwipe() {
  fireEvent(screen.getByText('Address'), 'swipeableOpenStartDrag')
}

function releasePastThreshold() {
  fireEvent(screen.getByText('Address'), 'swipeableWillOpen')
  act(() => jest.runAllTimers())
}

beforeEach(() => {
  jest.useFakeTimers()
})

afterEach(() => {
  jest.useRealTimers()
})

describe('SwipeToDelete', () => {
  it('calls onDelete on release past the threshold', () => {
    const onDelete = jest.fn()
    render(<SwipeableRow itemId="first" onDelete={onDelete} />)

    startSwipe()
    releasePastThreshold()

    expect(onDelete).toHaveBeenCalledTimes(1)
  })

  it('discards the swipe when the row is recycled for another item', () => {
    const onDelete = jest.fn()
    render(<SwipeableRow itemId="first" onDelete={onDelete} />)

    startSwipe()
    screen.rerender(<SwipeableRow itemId="second" onDelete={onDelete} />)
    releasePastThreshold()

    expect(onDelete).not.toHaveBeenCalled()
  })
})
