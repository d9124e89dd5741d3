// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values'
import { AppRegistry } from 'react-native'
import { createDeviceServices } from '@/services/createDeviceServices'
import { App } from './App'
import { name as appName } from './app.json'

const services = createDeviceServices()

function ReleaseApp() {
  return <App services={services} />
}

AppRegistry.registerComponent(appName, () => ReleaseApp)
