import type { Timestamp } from '../calendar/calendar_date'

const MAX_FRAME_COUNT = 15

export interface CrashReport {
  occurredAt: Timestamp
  appVersion: string
  errorName: string
  stackFrames: string[]
}

/** Drops the error's message, which can quote record content. */
export function toCrashReport(
  error: unknown,
  occurredAt: Timestamp,
  appVersion: string,
): CrashReport {
  if (!(error instanceof Error)) {
    return { occurredAt, appVersion, errorName: 'Error', stackFrames: [] }
  }

  const lines = (error.stack ?? '').replace(error.message, '').split('\n')
  const stackFrames = lines.map((line) => line.trim()).filter((line) => line.startsWith('at '))
  return {
    occurredAt,
    appVersion,
    errorName: error.name,
    stackFrames: stackFrames.slice(0, MAX_FRAME_COUNT),
  }
}

export function formatCrashReport({
  occurredAt,
  appVersion,
  errorName,
  stackFrames,
}: CrashReport): string {
  const heading = `${new Date(occurredAt).toISOString()} Tailkeep ${appVersion} ${errorName}`
  return [heading, ...stackFrames].join('\n  ')
}
