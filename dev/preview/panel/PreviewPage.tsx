import { useState, type ReactNode } from 'react'
import type { PreviewDevice } from '../device/PreviewDevice'
import { URL_OPTIONS } from '../urlOptions'
import { BillingSection, SyncSection } from './AccountSections'
import { CallAudioSection, CallSection } from './CallSections'
import { Select } from './controls'
import { DeviceFrame } from './DeviceFrame'
import { DeviceSection, StorageSection } from './DeviceSections'
import { RecordingSection, SpeechSection } from './MediaSections'
import { OutputSection } from './OutputSection'

export function PreviewPage(): ReactNode {
  const [firstDevice, setFirstDevice] = useState<PreviewDevice>()
  const [secondDevice, setSecondDevice] = useState<PreviewDevice>()
  const [isSecondDeviceOpen, setIsSecondDeviceOpen] = useState(false)
  const [selectedDeviceId, setSelectedDeviceId] = useState('1')
  const device =
    isSecondDeviceOpen && selectedDeviceId === '2' ? secondDevice : firstDevice

  return (
    <div className="preview-page">
      <main className="devices">
        <DeviceFrame deviceId="1" onReady={setFirstDevice} />
        {isSecondDeviceOpen && (
          <DeviceFrame deviceId="2" onReady={setSecondDevice} />
        )}
      </main>
      <aside className="panel" aria-label="Control panel">
        <header>
          <h1>Sayline preview</h1>
          {isSecondDeviceOpen && (
            <Select
              label="Control device"
              options={URL_OPTIONS.device}
              value={selectedDeviceId}
              onChange={setSelectedDeviceId}
            />
          )}
          <button onClick={() => setIsSecondDeviceOpen(!isSecondDeviceOpen)}>
            {isSecondDeviceOpen ? 'Close second device' : 'Open second device'}
          </button>
        </header>
        {!device && <p>Starting the app…</p>}
        {device && (
          <div className="sections">
            <CallSection {...device} />
            <OutputSection {...device} />
            <DeviceSection {...device} />
            <CallAudioSection {...device} />
            <BillingSection {...device} />
            <SpeechSection {...device} />
            <RecordingSection {...device} />
            <SyncSection {...device} />
            <StorageSection {...device} />
          </div>
        )}
      </aside>
    </div>
  )
}
