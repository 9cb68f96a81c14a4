import { StatusBar } from 'expo-status-bar'
import { useState, type ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { AppContext } from '@/hooks/app_context'
import type { Ports } from '@/ports/ports'
import { ToastHost } from '@/presentation/components/feedback/toast'
import { createServices } from '@/services/services'
import { ErrorBoundary } from './error_boundary'
import { LaunchGate } from './launch_gate'
import { RootNavigator } from './navigation/root_navigator'

export function App({ ports }: { ports: Ports }): ReactElement {
  const [context] = useState(() => ({ ports, services: createServices(ports) }))
  return (
    <AppContext value={context}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="light" />
            <ToastHost>
              <LaunchGate>
                <ErrorBoundary onError={context.services.reportError}>
                  <RootNavigator />
                </ErrorBoundary>
              </LaunchGate>
            </ToastHost>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  )
}
