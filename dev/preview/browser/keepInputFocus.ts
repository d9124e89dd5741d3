/** On a phone, tapping a button does not take the focus from a text field. */
export function keepInputFocus(): void {
  document.addEventListener('mousedown', (event) => {
    const isButton = (event.target as Element).closest('[role="button"]')
    if (isButton && document.activeElement instanceof HTMLTextAreaElement) {
      event.preventDefault()
    }
  })
}
