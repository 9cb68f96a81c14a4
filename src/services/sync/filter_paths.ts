import type { Clock } from '@/ports/device/clock'
import { createTimeSlicer } from '../common/time_slicer'

/** Filters without blocking the UI, for a `predicate` that makes synchronous file system calls. */
export async function filterPaths(
  clock: Clock,
  paths: readonly string[],
  predicate: (path: string) => boolean,
): Promise<string[]> {
  const timeSlicer = createTimeSlicer(clock)
  const matchingPaths: string[] = []
  for (const path of paths) {
    if (predicate(path)) matchingPaths.push(path)
    await timeSlicer.yieldIfDue()
  }
  return matchingPaths
}
