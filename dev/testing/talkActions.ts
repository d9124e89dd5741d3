import { fireEvent, screen } from '@testing-library/react-native'
import type { FakeServices } from '@dev/fakes/FakeServices'
import { advanceTime, fillField, pressButton } from './appActions'

const DRAFT_LABEL = 'Type what to say'

export function getDraftInput(): ReturnType<typeof screen.getByLabelText> {
  return screen.getByLabelText(DRAFT_LABEL)
}

export function fillDraft(text: string): Promise<void> {
  return fillField(DRAFT_LABEL, text)
}

export async function sendLine(text: string): Promise<void> {
  await fillDraft(text)
  await pressButton('Send')
}

export async function focusDraftInput(): Promise<void> {
  fireEvent(getDraftInput(), 'focus')
  await advanceTime(100)
}

export async function joinCall(services: FakeServices): Promise<void> {
  services.callObserver.connectCall()
  await advanceTime(0)
  await pressButton(/Call detected – Join/)
}
