import fc from 'fast-check'

const SEED = 20270109

/** Checks `property` with a fixed seed, so that a failure can be reproduced. */
export function assertProperty(property, runCount = 200) {
  return fc.assert(property, { seed: SEED, numRuns: runCount })
}
