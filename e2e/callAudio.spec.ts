import { clickButton } from './support/appActions'
import { findAccessibilityViolations } from './support/findAccessibilityViolations'
import { expect, test } from './support/fixtures'
import { openCallAudio } from './support/settingsActions'

test('is ready after the system switch and the permission', async ({
  page,
  openApp,
}) => {
  const app = await openApp({
    callAudio: { injectionPermission: 'serviceDisabled' },
  })
  await openCallAudio(page)

  await clickButton(page, 'Open Settings')
  await app.evaluate(({ callAudio }) =>
    callAudio.setState({ injectionPermission: 'undetermined' })
  )
  await clickButton(page, 'Ask for permission')

  await expect(page.getByText('Ready for calls')).toBeVisible()
})

test('has no accessibility violation', async ({ page, openApp }) => {
  await openApp({ callAudio: { route: 'earpiece' } })
  await openCallAudio(page)

  expect(await findAccessibilityViolations(page)).toEqual([])
})
