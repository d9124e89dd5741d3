import { fireEvent, render, screen } from '@testing-library/react-native'
import { I18nextProvider } from 'react-i18next'
import { createI18n } from '@/i18n/createI18n'
import { SwitchRow } from './SwitchRow'

function renderSwitchRow(overrides = {}) {
  const onValueChange = jest.fn()
  render(
    <I18nextProvider i18n={createI18n(['en'])}>
      <SwitchRow
        title="Auto-Join"
        value={false}
        onValueChange={onValueChange}
        {...overrides}
      />
    </I18nextProvider>
  )
  return onValueChange
}

function pressTitle() {
  fireEvent.press(
    screen.getByText('Auto-Join', { includeHiddenElements: true })
  )
}

describe('SwitchRow', () => {
  it('toggles when the title is pressed', () => {
    const onValueChange = renderSwitchRow()

    pressTitle()

    expect(onValueChange.mock.calls).toEqual([[true]])
  })

  it('ignores presses while disabled', () => {
    const onValueChange = renderSwitchRow({ disabled: true })

    pressTitle()

    expect(onValueChange).not.toHaveBeenCalled()
  })

  it('exposes one accessible element', () => {
    renderSwitchRow({ caption: 'Joins each call' })

    expect(screen.getAllByRole(/.+/)).toHaveLength(1)
  })

  it('includes Premium in the name while locked', () => {
    renderSwitchRow({ isLocked: true })

    expect(screen.getByRole('switch')).toHaveAccessibleName(
      'Auto-Join, Premium'
    )
  })
})
