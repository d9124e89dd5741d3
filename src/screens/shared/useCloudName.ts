import { useTranslation } from 'react-i18next'
import { useRuntime } from '@/runtime/RuntimeContext'

export function useCloudName(): string {
  const { t } = useTranslation()
  return t(`sync.cloudName.${useRuntime().services.device.platform}`)
}
