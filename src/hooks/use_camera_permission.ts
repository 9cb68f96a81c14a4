import { useEffect, useState } from 'react'
import { usePorts, useServices } from './app_context'

type PermissionStatus = 'pending' | 'granted' | 'denied'

/** Asks on mount, and notices a change that the user makes in the system's settings. */
export function useCameraPermission(): PermissionStatus {
  const { cameraPermission, lifecycle } = usePorts()
  const { reportError } = useServices()
  const [status, setStatus] = useState<PermissionStatus>('pending')

  useEffect(() => {
    function publishStatus(check: Promise<boolean>): void {
      void check.catch(reportError).then((isGranted) => setStatus(isGranted ? 'granted' : 'denied'))
    }
    publishStatus(cameraPermission.request())
    // A request here would loop on Android, where each one takes the app out of the foreground.
    return lifecycle.onForeground(() => publishStatus(cameraPermission.isGranted()))
  }, [cameraPermission, lifecycle, reportError])

  return status
}
