import type { Library } from '@/features/library/createLibrary'
import type { Premium } from '@/features/premium/createPremium'
import type { Services } from '@/services/Services'

export interface RecordingsDependencies {
  services: Pick<
    Services,
    | 'appLifecycle'
    | 'audioPlayer'
    | 'filePicker'
    | 'fileStorage'
    | 'microphoneRecorder'
  >
  library: Library
  premium: Premium
}
