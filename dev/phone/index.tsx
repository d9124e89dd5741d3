// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values'
import { use, type ReactNode } from 'react'
import { AppRegistry } from 'react-native'
import { createDeviceServices } from '@/services/createDeviceServices'
import { App } from '../../App'
import { name as appName } from '../../app.json'
import { replaceAccountServices } from './replaceAccountServices'

const servicesPromise = replaceAccountServices(createDeviceServices())

function DebugApp(): ReactNode {
  return <App services={use(servicesPromise)} />
}

AppRegistry.registerComponent(appName, () => DebugApp)
