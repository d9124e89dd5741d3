import { screen } from '@testing-library/react-native'
import { SAMPLE_LIBRARY } from '@dev/sample-data/sampleData'
import { renderApp } from './renderApp'

it('starts past onboarding', async () => {
  await renderApp()

  expect(screen.getByRole('tab', { name: 'Talk' })).toBeSelected()
})

it('seeds the library before it applies a fault state', async () => {
  const { services } = await renderApp({
    ...SAMPLE_LIBRARY,
    disk: { isFull: true },
  })

  expect(services.fileStorage.files.size).toBe(SAMPLE_LIBRARY.recordings.length)
})

it('mounts the app again on the same services', async () => {
  const { restartApp } = await renderApp()

  await restartApp()

  expect(screen.getByRole('tab', { name: 'Talk' })).toBeSelected()
})
