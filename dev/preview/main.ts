import { createRoot } from 'react-dom/client'
import { emulatePhoneInput } from './browser/emulatePhoneInput'
import './page.css'

const MIN_PANEL_WINDOW_WIDTH = 760

const parameters = new URLSearchParams(location.search)
const root = createRoot(document.getElementById('root')!, {
  // An error that a boundary catches must still fail a browser test.
  onCaughtError: (error) => reportError(error),
})

emulatePhoneInput()

if (parameters.has('harness')) {
  const { installTestHarness } = await import('./device/installTestHarness')
  await installTestHarness(root)
} else if (parameters.has('app') || innerWidth < MIN_PANEL_WINDOW_WIDTH) {
  const { startPreviewDevice } = await import('./device/startPreviewDevice')
  await startPreviewDevice(root)
} else {
  const { renderPreviewPage } = await import('./panel/renderPreviewPage')
  renderPreviewPage(root)
}
