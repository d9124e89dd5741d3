import { fireEvent, render, screen } from '@testing-library/react-native'
import { I18nextProvider } from 'react-i18next'
import { createI18n } from '@/i18n/createI18n'
import { Button } from './Button'
import { ConfirmDialog } from './ConfirmDialog'
import { useModal } from './useModal'

function DeleteControl({ onConfirm }) {
  const dialog = useModal()
  return (
    <I18nextProvider i18n={createI18n(['en'])}>
      <Button label="Open" onPress={() => dialog.open()} />
      <ConfirmDialog
        modal={dialog}
        title="Delete this phrase?"
        confirmLabel="Delete"
        onConfirm={onConfirm}
      />
    </I18nextProvider>
  )
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }))
}

beforeEach(() => {
  jest.useFakeTimers()
})

afterEach(() => {
  jest.useRealTimers()
})

describe('ConfirmDialog', () => {
  it.each(['Delete', 'Cancel'])('closes on %s', (name) => {
    render(<DeleteControl onConfirm={jest.fn()} />)
    pressButton('Open')

    pressButton(name)

    expect(screen.queryByText('Delete this phrase?')).toBeNull()
  })

  it.each([
    ['Delete', 1],
    ['Cancel', 0],
  ])('on %s, calls onConfirm %d times', (name, expectedCallCount) => {
    const onConfirm = jest.fn()
    render(<DeleteControl onConfirm={onConfirm} />)
    pressButton('Open')

    pressButton(name)
    jest.runOnlyPendingTimers()

    expect(onConfirm).toHaveBeenCalledTimes(expectedCallCount)
  })
})
