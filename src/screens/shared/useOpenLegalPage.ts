import { useNavigation } from '@react-navigation/native'
import { config } from '@/config'
import type { RootStackParamList } from '@/navigation/types'
import { useRuntime } from '@/runtime/RuntimeContext'

type LegalPage = RootStackParamList['Legal']['page']

/** Opens the configured URL, or the built-in copy if there is none or it fails. */
export function useOpenLegalPage(): (page: LegalPage) => void {
  const navigation = useNavigation()
  const { device } = useRuntime().services

  return (page) => {
    const url = page === 'terms' ? config.termsUrl : config.privacyUrl
    const openBuiltInPage = (): void => navigation.navigate('Legal', { page })
    if (url === null) openBuiltInPage()
    else device.openUrl(url).catch(openBuiltInPage)
  }
}
