import { AppRegistry } from 'react-native'
import { initialWindowMetrics } from 'react-native-safe-area-context'
import { createPhoneServices } from '@/platform/createPhoneServices'
import App from './App'
import { name as appName } from './app.json'

const { services, AudioOutputHost } = createPhoneServices()

function PhoneRoot() {
  return (
    <>
      <App services={services} safeAreaMetrics={initialWindowMetrics} />
      <AudioOutputHost />
    </>
  )
}

AppRegistry.registerComponent(appName, () => PhoneRoot)
