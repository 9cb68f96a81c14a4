import { createContext, use } from 'react'
import type { Ports } from '@/ports/ports'
import type { Services } from '@/services/services'

export interface AppContextValue {
  ports: Ports
  services: Services
}

export const AppContext = createContext<AppContextValue | null>(null)

function useAppContext(): AppContextValue {
  const value = use(AppContext)
  if (!value) throw new Error('AppContext has no provider above this component')
  return value
}

export function usePorts(): Ports {
  return useAppContext().ports
}

export function useServices(): Services {
  return useAppContext().services
}
