import { fireEvent, render, screen } from '@testing-library/react-native'
import { Button } from './Button'

describe('Button', () => {
  it('is named by its label alone when it has an icon', () => {
    render(<Button label="Import" icon="file-up" />)

    expect(screen.getByRole('button')).toHaveAccessibleName('Import')
  })

  it('ignores presses while loading', () => {
    const onPress = jest.fn()
    render(<Button label="Save" isLoading onPress={onPress} />)

    fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }))

    expect(onPress).not.toHaveBeenCalled()
  })
})
