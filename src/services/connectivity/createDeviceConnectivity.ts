import { addEventListener, configure } from '@react-native-community/netinfo'
import type { Connectivity } from './Connectivity'

export function createDeviceConnectivity(): Connectivity {
  // By default the library requests a Google URL every minute on iOS.
  configure({ reachabilityShouldRun: () => false })

  return {
    subscribeToConnectivity: (listener) => {
      let wasOnline: boolean | null = null
      return addEventListener(({ isConnected }) => {
        // An unknown state counts as online, so that a request is attempted.
        const isOnline = isConnected !== false
        if (isOnline === wasOnline) return
        wasOnline = isOnline
        listener(isOnline)
      })
    },
  }
}
