// With named imports, Metro evaluates the file on first use and not at launch.
import { entries, paragraphs } from '@/assets/licenses.json'
import type { LicenseCatalog, LicenseEntry } from './types'

export function loadLicenseCatalog(): LicenseCatalog {
  return { entries: entries as LicenseEntry[], paragraphs }
}
