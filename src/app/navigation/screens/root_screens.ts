import type { RootRoutes } from '@/presentation/navigation/routes'
import type { ScreenRegistry } from '../screen_registry'
import { CORE_SCREENS } from './core_screens'

export const ROOT_SCREENS: Partial<ScreenRegistry<RootRoutes>> = {
  ...CORE_SCREENS,
}
