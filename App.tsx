import { useEffect, useState } from 'react'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context'
import { ThemeProvider } from '@/components/ThemeProvider'
import { ToastProvider } from '@/components/toast/ToastProvider'
import { createStores } from '@/features/createStores'
import { mountStores } from '@/features/mountStores'
import { StoresContext } from '@/features/StoresContext'
import { RootNavigator } from '@/screens/RootNavigator'
import type { Services } from '@/services/Services'

type AppProps = { services: Services; safeAreaMetrics?: Metrics | null }

export default function App({ services, safeAreaMetrics }: AppProps) {
  const [stores] = useState(() => createStores(services))

  useEffect(() => mountStores(stores), [stores])

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={safeAreaMetrics}>
        <I18nextProvider i18n={stores.i18n}>
          <StoresContext value={stores}>
            <ToastProvider store={stores.toasts}>
              <ThemeProvider>
                <RootNavigator />
              </ThemeProvider>
            </ToastProvider>
          </StoresContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
