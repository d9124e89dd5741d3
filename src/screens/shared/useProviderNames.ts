import { useTranslation } from 'react-i18next'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useCloudName } from './useCloudName'

/** Returns the interpolation values that name this platform's cloud and store. */
export function useProviderNames(): { cloudName: string; storeName: string } {
  const { t } = useTranslation()
  const { platform } = useRuntime().services.device

  return {
    cloudName: useCloudName(),
    storeName: t(`about.storeName.${platform}`),
  }
}
