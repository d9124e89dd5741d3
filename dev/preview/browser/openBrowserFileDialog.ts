import type { FileSelection } from '@dev/fakes/createFakeFilePicker'

export async function openBrowserFileDialog(): Promise<FileSelection | null> {
  const input = document.createElement('input')
  input.type = 'file'
  input.accept = 'audio/*'
  await new Promise((resolve) => {
    input.addEventListener('change', resolve)
    input.addEventListener('cancel', resolve)
    input.click()
  })

  const file = input.files?.[0]
  if (!file) return null
  return {
    name: file.name,
    mimeType: file.type || null,
    bytes: new Uint8Array(await file.arrayBuffer()),
  }
}
