import type { Diagnostics } from '@/ports/device/diagnostics'

export const globalErrorDiagnostics: Diagnostics = {
  logError: (error) => console.warn(error),

  onUncaughtError(listener) {
    const defaultHandler = ErrorUtils.getGlobalHandler()
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      void listener(error)
        .catch(console.warn)
        .then(() => defaultHandler(error, isFatal))
    })
    return () => ErrorUtils.setGlobalHandler(defaultHandler)
  },
}
