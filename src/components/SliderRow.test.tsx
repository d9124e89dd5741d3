import { fireEvent, render, screen } from '@testing-library/react-native'
import { I18nextProvider } from 'react-i18next'
import { createI18n } from '@/i18n/createI18n'
import { SliderRow } from './SliderRow'

function renderSliderRow(value) {
  const onValueChange = jest.fn()
  render(
    <I18nextProvider i18n={createI18n(['en'])}>
      <SliderRow
        label="Speed"
        value={value}
        minimumValue={0.5}
        maximumValue={2}
        step={0.1}
        formatValue={String}
        onValueChange={onValueChange}
      />
    </I18nextProvider>
  )
  return onValueChange
}

describe('SliderRow', () => {
  it.each([
    ['Increase Speed', 1.2],
    ['Decrease Speed', 1],
  ])('steps without floating-point error on %s', (name, expectedValue) => {
    const onValueChange = renderSliderRow(1.1)

    fireEvent.press(screen.getByRole('button', { name }))

    expect(onValueChange).toHaveBeenCalledWith(expectedValue)
  })

  it.each([
    ['Increase Speed', 2],
    ['Decrease Speed', 0.5],
  ])('disables %s at %d', (name, value) => {
    renderSliderRow(value)

    expect(screen.getByRole('button', { name })).toBeDisabled()
  })

  it.each([
    ['increment', 1, 1.1],
    ['increment', 2, 2],
    ['decrement', 1, 0.9],
    ['decrement', 0.5, 0.5],
  ])(
    'applies the %s action to %d within the range',
    (actionName, value, expectedValue) => {
      const onValueChange = renderSliderRow(value)

      fireEvent(
        screen.getByRole('adjustable', { name: 'Speed' }),
        'accessibilityAction',
        { nativeEvent: { actionName } }
      )

      expect(onValueChange).toHaveBeenCalledWith(expectedValue)
    }
  )
})
