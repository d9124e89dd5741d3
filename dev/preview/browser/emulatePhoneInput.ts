/** On a phone, tapping a button does not take the focus from a text field. */
function keepInputFocus(event: MouseEvent): void {
  const isButton = (event.target as Element).closest('[role="button"]')
  if (isButton && document.activeElement instanceof HTMLTextAreaElement) {
    event.preventDefault()
  }
}

/** On a phone, the Enter that confirms an input method's text never reaches the app. */
function stopCompositionKey(event: KeyboardEvent): void {
  if (event.isComposing) event.stopPropagation()
}

/** page.css reads this to draw focus rings only for keyboard navigation. */
function recordInputType(event: Event): void {
  document.documentElement.dataset.lastInput = event.type
}

export function emulatePhoneInput(): void {
  document.addEventListener('mousedown', keepInputFocus)
  document.addEventListener('keydown', stopCompositionKey, { capture: true })
  document.addEventListener('keydown', recordInputType, { capture: true })
  document.addEventListener('pointerdown', recordInputType, { capture: true })
}
