import { createDeviceFakes } from './device_fakes'

/** `options` may hold `today`, `hour` and a partial `locale`. */
export function createFakePorts(options = {}) {
  const device = createDeviceFakes(options)
  return { ...device }
}
