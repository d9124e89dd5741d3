import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import type { PreviewDevice } from '../device/PreviewDevice'
import { createPageUrl, getUrlOption, URL_OPTIONS } from '../urlOptions'
import { Buttons, Section, Select, StateCheckbox } from './controls'

export function DeviceSection({
  services,
  loadSampleData,
  restartApp,
  resetDevice,
}: PreviewDevice): ReactNode {
  const { openedSystemScreens } = useStore(services.device)
  return (
    <Section title="Device">
      <Buttons
        actions={{
          'Load sample data': loadSampleData,
          'Restart app': restartApp,
          'Reset device': resetDevice,
        }}
      />
      <p>Each load adds a copy of the samples. Their recordings are silent.</p>
      <Select
        label="Platform"
        options={URL_OPTIONS.platform}
        value={getUrlOption('platform')}
        onChange={(platform) => location.assign(createPageUrl({ platform }))}
      />
      <Select
        label="Language"
        options={URL_OPTIONS.language}
        value={getUrlOption('language')}
        onChange={(language) => location.assign(createPageUrl({ language }))}
      />
      <StateCheckbox
        label="App in foreground"
        store={services.appLifecycle}
        field="isInForeground"
      />
      <p>Last system screen opened: {openedSystemScreens.at(-1) ?? 'none'}</p>
    </Section>
  )
}

export function StorageSection({
  services,
  restartApp,
}: PreviewDevice): ReactNode {
  const { databaseProvider, fileStorage, keyValueStorage, disk } = services
  const databases = [databaseProvider.library, databaseProvider.history]

  async function deleteAudioFiles(): Promise<void> {
    fileStorage.clearFaults()
    const paths = await fileStorage.listFiles('recordings')
    await Promise.all(paths.map(fileStorage.deleteFile))
  }

  return (
    <Section title="Storage faults">
      <StateCheckbox label="Disk full" store={disk} field="isFull" />
      <Buttons
        actions={{
          'Fail database open': () => {
            for (const database of databases)
              database.failAllCalls('openDatabase')
            return restartApp()
          },
          'Fail database writes': () => {
            for (const database of databases)
              database.failAllCalls('executeBatch')
          },
          'Fail files': fileStorage.failAllCalls,
          'Fail settings': keyValueStorage.failAllCalls,
          'Delete audio files': deleteAudioFiles,
          'Clear faults': () => {
            for (const fake of [...databases, fileStorage, keyValueStorage])
              fake.clearFaults()
          },
        }}
      />
    </Section>
  )
}
