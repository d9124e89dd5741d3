import { act, renderHook } from '@testing-library/react-native'
import { KeyboardController } from 'react-native-keyboard-controller'
import { useModal } from './useModal'

function renderOpenModal({ isKeyboardVisible = false } = {}) {
  jest
    .mocked(KeyboardController.isVisible)
    .mockReturnValueOnce(isKeyboardVisible)
  const { result } = renderHook(() => useModal())
  act(() => result.current.open('line-1'))
  return result
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.clearAllMocks()
})

afterEach(() => {
  jest.useRealTimers()
})

describe('useModal', () => {
  it('retains the value after closing', () => {
    const modal = renderOpenModal()

    act(() => modal.current.close())

    expect(modal.current).toMatchObject({ isOpen: false, value: 'line-1' })
  })

  it('does not run the callback before dismissal', () => {
    const modal = renderOpenModal()
    const callback = jest.fn()

    act(() => modal.current.closeAndRun(callback))

    expect(callback).not.toHaveBeenCalled()
  })

  it('runs the callback on the dismissal event', () => {
    const modal = renderOpenModal()
    const callback = jest.fn()

    act(() => modal.current.closeAndRun(callback))
    modal.current.handleDismiss()

    expect(callback).toHaveBeenCalledTimes(1)
  })

  it('runs the callback once after a double tap with no dismissal event', () => {
    const modal = renderOpenModal()
    const callback = jest.fn()

    act(() => modal.current.closeAndRun(callback))
    act(() => modal.current.closeAndRun(callback))
    jest.runAllTimers()

    expect(callback).toHaveBeenCalledTimes(1)
  })

  it('restores the keyboard that it hid', () => {
    const modal = renderOpenModal({ isKeyboardVisible: true })

    act(() => modal.current.close())
    jest.runAllTimers()

    expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('current')
  })

  it('does not show a keyboard that was already hidden', () => {
    const modal = renderOpenModal()

    act(() => modal.current.close())
    jest.runAllTimers()

    expect(KeyboardController.setFocusTo).not.toHaveBeenCalled()
  })
})
