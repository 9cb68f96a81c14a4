import * as SplashScreen from 'expo-splash-screen'
import { useEffect, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { useServices } from '@/hooks/app_context'
import { RecoveryPage } from '@/presentation/recovery/pages/recovery_page'
import { useAppFonts } from './use_app_fonts'

void SplashScreen.preventAutoHideAsync()

/** Keeps the splash screen up until the vault has loaded, and shows recovery when it has not. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const { launcher, vault } = useServices()
  const launchStatus = useStore(launcher.store)
  const vaultFailure = useStore(vault.store, ({ failure }) => failure)
  const isLoaded = useAppFonts() && launchStatus !== 'loading'

  useEffect(() => {
    void launcher.launch()
    return launcher.stop
  }, [launcher])

  useEffect(() => {
    if (isLoaded) SplashScreen.hide()
  }, [isLoaded])

  if (!isLoaded) return null
  if (launchStatus === 'failed') {
    return <RecoveryPage failure={{ reason: 'storageError', hasSnapshot: false }} />
  }
  return vaultFailure ? <RecoveryPage failure={vaultFailure} /> : children
}
