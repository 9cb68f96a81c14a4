import { createStore } from 'zustand/vanilla'

const MAX_ENTRY_COUNT = 70

/** What the stand-ins were asked to do, newest first. The dev panel shows it. */
export const activityLog = createStore<string[]>(() => [])

export function logActivity(entry: string): void {
  activityLog.setState((entries) => [entry, ...entries].slice(0, MAX_ENTRY_COUNT), true)
}
