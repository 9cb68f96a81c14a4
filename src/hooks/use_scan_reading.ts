import { useEffect, useState } from 'react'
import type { ScanResult } from '@/domain/scan/scan_result'
import type { StagingArea } from '@/services/documents/staging_area'
import { useServices } from './app_context'

type ScanReading =
  | { status: 'reading'; readPageCount: number }
  | { status: 'finished'; result: ScanResult }
  | { status: 'failed'; error: unknown }

/** Adds `pickedUris` to `area`, then reads its pages. Unmounting cancels the reading. */
export function useScanReading(area: StagingArea, pickedUris?: readonly string[]): ScanReading {
  const { scan, reportError } = useServices()
  const [reading, setReading] = useState<ScanReading>({ status: 'reading', readPageCount: 0 })

  useEffect(() => {
    const controller = new AbortController()
    async function readPages(): Promise<void> {
      if (pickedUris) await area.addImages(pickedUris)
      const result = await scan.readScan(area, {
        signal: controller.signal,
        onProgress: (readPageCount) => setReading({ status: 'reading', readPageCount }),
      })
      if (result) setReading({ status: 'finished', result })
    }

    readPages().catch((error) => {
      // Leaving the screen erases the page that the reader has open.
      if (controller.signal.aborted) return
      reportError(error)
      setReading({ status: 'failed', error })
    })
    return () => controller.abort()
  }, [area, pickedUris, scan, reportError])

  return reading
}
