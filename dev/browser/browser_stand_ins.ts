import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web'
import type { Ports } from '@/ports/ports'
import type { StandIns } from '../panel/dev_controls'
import { createBrowserDevice } from './browser_device'

export async function createStandIns(): Promise<StandIns<Ports>> {
  const [device] = await Promise.all([
    createBrowserDevice(),
    LoadSkiaWeb({ locateFile: (name) => `/${name}` }),
  ])
  return device
}
