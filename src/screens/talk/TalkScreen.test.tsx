import { act, screen } from '@testing-library/react-native'
import { SAMPLE_LIBRARY } from '@dev/sample-data/sampleData'
import { advanceTime } from '@dev/testing/appActions'
import { renderApp } from '@dev/testing/renderApp'
import {
  fillDraft,
  focusDraftInput,
  joinCall,
  sendLine,
} from '@dev/testing/talkActions'

const SECTION_IDS = ['call-banner', 'composer', 'transcript-line']

function getSectionId(element): string {
  if (!element) return 'other'
  return SECTION_IDS.includes(element.props.testID)
    ? element.props.testID
    : getSectionId(element.parent)
}

/** A host element receives a new props object whenever its component renders. */
async function findRenderedSections(action: () => unknown) {
  const getHostElements = () =>
    screen.root.findAll(({ type }) => typeof type === 'string')
  const previousProps = new Set(getHostElements().map(({ props }) => props))
  await action()
  const renderedElements = getHostElements().filter(
    ({ props }) => !previousProps.has(props)
  )
  return [...new Set(renderedElements.map(getSectionId))]
}

async function renderCall() {
  const { services } = await renderApp(SAMPLE_LIBRARY)
  await joinCall(services)
  await sendLine('Hello there')
  await focusDraftInput()
  await advanceTime(2000)
  return services
}

beforeEach(() => jest.useFakeTimers())

it('renders only the composer on a keystroke', async () => {
  await renderCall()

  expect(await findRenderedSections(() => fillDraft('I'))).toEqual(['composer'])
})

it('renders only the banner on a timer tick', async () => {
  await renderCall()

  expect(await findRenderedSections(() => advanceTime(1000))).toEqual([
    'call-banner',
  ])
})

it('renders only its line on a spoken word', async () => {
  const { speechSynthesizer } = await renderCall()
  const emitWord = () =>
    act(() => speechSynthesizer.emitWord({ start: 0, end: 5 }))

  expect(await findRenderedSections(emitWord)).toEqual(['transcript-line'])
})
